import { Platform } from 'react-native';
import {
    closest,
    savePicture,
    decodeFrames,
    inspectVideo,
    lastAtOrBefore,
} from './native/pictures';

/** Android gives the closest key frame, and iOS the exact frame. Both are full size. */
export async function getThumbnailAsync(uri: string, { time = 0 } = {}) {
    const video = inspectVideo(uri);
    const place =
        Platform.OS === 'android'
            ? closest(video, time / 1000, true)
            : lastAtOrBefore(video, time / 1000);
    const [png] = decodeFrames(video, [place]);
    return {
        uri: savePicture(png, 'jpeg'),
        width: png.readUInt32BE(16),
        height: png.readUInt32BE(20),
    };
}
