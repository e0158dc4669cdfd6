import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** What the share sheet has been given, oldest first. */
export const sharedFiles: { uri: string; path: string; mimeType: string }[] = [];

export async function shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
    const path = fileURLToPath(uri);
    statSync(path);
    sharedFiles.push({ uri, path, mimeType });
}
