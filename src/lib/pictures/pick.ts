import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PickedPicture } from './types';

/** Opens the system's photo picker, which needs no permission. Backing out gives no pictures. */
export async function pickPictures({ several }: { several: boolean }): Promise<PickedPicture[]> {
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
