import type { MediaPath, Step } from '@/core/guide/model';
import type { Db } from './database';

/** False when the step has changed or gone since its thumbnail was painted. */
export async function setThumbnail(
    db: Db,
    { id, revision }: Pick<Step, 'id' | 'revision'>,
    path: MediaPath,
): Promise<boolean> {
    const sql = 'UPDATE steps SET thumbnailUri = ? WHERE id = ? AND revision = ?';
    return (await db.runAsync(sql, path, id, revision)).changes > 0;
}
