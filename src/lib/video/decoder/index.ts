import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import {
    ImageManipulator,
    SaveFormat,
    type ImageResult,
    type SaveOptions,
} from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';
import type { Pixels, Size } from '@/core/geometry';
import { Cancelled } from '@/core/work';
import { files } from '../../files';
import { secondsOf } from '../frameIndex';
import { cutOff } from '../media';
import { FRAME_QUALITY, THUMBNAIL_QUALITY, type OpenDecoder } from './types';

// A call returns its pictures all at once, and a full-size one takes 12 MB.
const SMALL_PER_CALL = 8;
const FULL_PER_CALL = 3;

/** iOS returns no pictures until the player has loaded its file. Android reads the file itself. */
function whenLoaded(player: VideoPlayer): Promise<void> {
    return new Promise((resolve, reject) => {
        const settle = ({ status }: Pick<VideoPlayer, 'status'>): void => {
            if (status === 'readyToPlay') resolve();
            if (status === 'error') reject(cutOff());
        };
        player.addListener('statusChange', settle);
        settle(player);
    });
}

async function encode(picture: VideoThumbnail, options: SaveOptions): Promise<ImageResult> {
    const context = ImageManipulator.manipulate(picture);
    try {
        const image = await context.renderAsync();
        return await image.saveAsync(options).finally(() => image.release());
    } finally {
        context.release();
    }
}

// A native picture has no way to hand over its pixels other than through a file.
async function pixelsOf(picture: VideoThumbnail): Promise<Pixels> {
    const { uri, width, height } = await encode(picture, { format: SaveFormat.PNG });
    const file = new File(uri);
    const data = Skia.Data.fromBytes(await file.bytes());
    file.delete();
    const image = Skia.Image.MakeImageFromEncoded(data);
    const layout = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const rgba = image?.readPixels(0, 0, { width, height, ...layout });
    image?.dispose();
    data.dispose();
    if (!rgba) throw cutOff();
    return { width, height, rgba: rgba as Uint8Array };
}

export const openDecoder: OpenDecoder = (path) => {
    const thumbnailUris: string[] = [];
    let player: VideoPlayer | undefined;
    let closed = false;

    async function loadedPlayer(): Promise<VideoPlayer> {
        const uri = await files.uri(path);
        if (closed) throw new Cancelled();
        player ??= createVideoPlayer(uri);
        if (Platform.OS === 'ios') await whenLoaded(player);
        return player;
    }

    async function* pictures(
        timesMs: readonly number[],
        size?: Size,
    ): AsyncGenerator<VideoThumbnail> {
        const perCall = size ? SMALL_PER_CALL : FULL_PER_CALL;
        const limit = size && { maxWidth: size.width, maxHeight: size.height };
        for (let first = 0; first < timesMs.length; first += perCall) {
            const seconds = timesMs.slice(first, first + perCall).map(secondsOf);
            const batch = await (await loadedPlayer()).generateThumbnailsAsync(seconds, limit);
            try {
                if (batch.length < seconds.length) throw cutOff();
                yield* batch;
            } finally {
                batch.forEach((picture) => picture.release());
            }
        }
    }

    function removeThumbnails(): void {
        for (const file of thumbnailUris.splice(0).map((uri) => new File(uri))) {
            if (file.exists) file.delete();
        }
    }

    function keptUntilClose({ uri }: { uri: string }): string {
        thumbnailUris.push(uri);
        if (closed) removeThumbnails();
        return uri;
    }

    return {
        // A phone has few hardware decoders, and the preview needs one.
        lanes: 1,

        async *pixels(timesMs, size) {
            for await (const picture of pictures(timesMs, size)) yield await pixelsOf(picture);
        },

        async *thumbnails(timesMs, size) {
            const options = { format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY };
            for await (const picture of pictures(timesMs, size)) {
                yield keptUntilClose(await encode(picture, options));
            }
        },

        // On Android this library gives only key frames.
        async keyFrameThumbnail(time) {
            const options = { time, quality: THUMBNAIL_QUALITY };
            return keptUntilClose(await getThumbnailAsync(await files.uri(path), options));
        },

        async *save(frames) {
            const options = { format: SaveFormat.JPEG, compress: FRAME_QUALITY };
            const paths = frames.map((frame) => frame.path);
            for await (const picture of pictures(frames.map((frame) => frame.timeMs))) {
                const { uri, width, height } = await encode(picture, options);
                await files.adopt(uri, paths.shift() as string);
                yield { width, height };
            }
        },

        close() {
            closed = true;
            player?.release();
            removeThumbnails();
        },
    };
};
