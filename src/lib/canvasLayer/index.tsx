import {
    Skia,
    SkiaPictureView,
    type ISkiaViewApi,
    type SkCanvas,
    type SkPicture,
} from '@shopify/react-native-skia';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CanvasLayerProps, Layer } from './types';

export type { Layer } from './types';

// Skia installs this on the global object. It sets a view's picture without a render.
declare const SkiaViewApi: ISkiaViewApi;

function recorded(draw: (canvas: SkCanvas) => void): SkPicture {
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording());
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
}

export function CanvasLayer({ ref }: CanvasLayerProps): ReactElement {
    const view = useRef<SkiaPictureView>(null);
    const drawing = useRef<SkPicture | null>(null);

    useImperativeHandle(ref, (): Layer => {
        // The native view takes its own reference to the picture.
        const show = (picture: SkPicture): void => {
            if (view.current) SkiaViewApi.setJsiProperty(view.current.nativeId, 'picture', picture);
        };
        const replace = (draw: (canvas: SkCanvas) => void): void => {
            drawing.current?.dispose();
            drawing.current = recorded(draw);
            show(drawing.current);
        };
        return {
            paint: (_area, draw) => replace(draw),
            clear: () => replace(() => undefined),
            move({ left, top }, scale = 1) {
                const moved = recorded((canvas) => {
                    canvas.translate(left, top);
                    canvas.scale(scale, scale);
                    if (drawing.current) canvas.drawPicture(drawing.current);
                });
                show(moved);
                moved.dispose();
            },
        };
    }, []);

    useEffect(
        () => () => {
            drawing.current?.dispose();
            drawing.current = null;
        },
        [],
    );

    return <SkiaPictureView ref={view} pointerEvents="none" style={StyleSheet.absoluteFill} />;
}
