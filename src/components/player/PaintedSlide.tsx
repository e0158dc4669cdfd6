import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { Size } from '@/core/geometry';
import { centeredIn } from '@/core/markup/rect';
import { paintSceneInto } from '@/core/paint/painter';
import { CanvasLayer } from '@/lib/canvasLayer';
import type { Layer } from '@/lib/canvasLayer/types';
import { paintKit } from '@/services/painting';
import type { OpenSlide } from '@/services/slides';

interface Props {
    slide: OpenSlide;
    room: Size;
    /** How many tooltips show. */
    revealed: number;
}

export function PaintedSlide({ slide, room, revealed }: Props): ReactNode {
    const layer = useRef<Layer>(null);
    useLayoutEffect(() => {
        const { scene, backdrop } = slide;
        const target = centeredIn(scene.view, room);
        const opened = scene.tooltips[revealed - 1]?.annotation.id;
        layer.current?.paint({ ...target, left: target.x, top: target.y }, (canvas) =>
            paintSceneInto(paintKit, canvas, scene, backdrop, target, { revealed, opened }),
        );
    }, [slide, room, revealed]);
    return <CanvasLayer ref={layer} />;
}
