import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { CanvasLayerProps, Layer } from './types';
import { GlLayer } from './web/GlLayer';

// Skia's own web view leaks a graphics context with each layout. These are reused instead, which
// also keeps their compiled shaders.
const spare: GlLayer[] = [];

export function CanvasLayer({ ref }: CanvasLayerProps): ReactElement {
    const host = useRef<HTMLDivElement>(null);
    const taken = useRef<GlLayer | null>(null);

    useLayoutEffect(() => {
        const layer = spare.shift() ?? new GlLayer();
        taken.current = layer;
        host.current?.append(layer.element);
        return () => {
            taken.current = null;
            layer.release();
            spare.push(layer);
        };
    }, []);

    useImperativeHandle(
        ref,
        (): Layer => ({
            paint: (area, draw) => taken.current?.paint(area, draw),
            move: (shift, scale) => taken.current?.move(shift, scale),
            clear: () => taken.current?.clear(),
        }),
        [],
    );

    return (
        <div
            ref={host}
            style={{ position: 'absolute', inset: 0, contain: 'strict', pointerEvents: 'none' }}
        />
    );
}
