import { Directory, File, Paths } from 'expo-file-system';
import { files } from '../files';
import type { NamedFile } from './types';

/**
 * Phones pass on a file under the name that it has on disk. The receiving app may read the copy
 * long after the sheet has closed, so it stays in the cache until the next one is made.
 */
export async function namedCopy({ path, name }: NamedFile): Promise<string> {
    const folder = new Directory(Paths.cache, 'shared');
    if (folder.exists) folder.delete();
    folder.create();
    const copy = new File(folder, name);
    await new File(await files.uri(path)).copy(copy);
    return copy.uri;
}
