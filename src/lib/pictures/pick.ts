import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { pause } from '@/core/work';
import type { PickedPicture } from './types';

// iOS would present the picker on the sheet that is closing, and close it with the sheet.
const SHEET_CLOSING_MS = 300;

/** Opens the system's photo picker, which needs no permission. Backing out gives no pictures. */
export async function pickPictures({ several }: { several: boolean }): Promise<PickedPicture[]> {
    if (Platform.OS === 'ios') await pause(SHEET_CLOSING_MS);
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: several,
        orderedSelection: several,
        // These two make phones copy each file undecoded, so one bad picture cannot fail the rest.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, width, height, fileName, fileSize, mimeType }, index) => ({
        uri,
        width,
        height,
        name: fileName ?? `Picture ${index + 1}`,
        bytes: fileSize ?? 0,
        mimeType: mimeType ?? '',
    }));
}
