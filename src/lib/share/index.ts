import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { namedCopy } from './namedCopy';
import type { Sharing } from './types';

// Android refuses a second share while one is open.
const inTurn = pLimit(1);

export const sharing: Sharing = {
    verb: 'Share',
    share: (file) =>
        inTurn(async () =>
            shareAsync(await namedCopy(file), {
                mimeType: file.mimeType,
                UTI: file.uti,
                dialogTitle: file.name,
            }),
        ),
};
