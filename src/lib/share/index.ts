import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { namedCopy } from './namedCopy';
import type { Sharing } from './types';

// Android refuses a second share while one is open. On iOS a sheet that could not be shown never
// answers, so waiting for it would block every later one.
const inTurn = pLimit(Platform.OS === 'android' ? 1 : Infinity);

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
