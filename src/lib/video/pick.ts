import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

/** Opens the system's picker, which needs no permission, for its own copy of one video. */
export async function pickVideo(): Promise<{ uri: string; bytes: number } | null> {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['videos'],
        // Otherwise iOS re-encodes the video, which is slow and softens its text.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    const [video] = assets ?? [];
    return video ? { uri: video.uri, bytes: video.fileSize ?? 0 } : null;
}
