import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { CHROME_COLOR } from '@/core/markup/editor/chrome';
import type { Editor } from '@/core/markup/editor/Editor';
import type { Finger } from '@/core/markup/editor/Fingers';
import { NO_GUIDES } from '@/core/markup/editor/snapping';
import { areaOf } from '@/core/markup/editor/state';
import { boxOnScreen, toScreen } from '@/core/markup/editor/viewport';
import { counted } from '@/core/text';
import { CanvasLayer, type Layer } from '@/lib/canvasLayer';
import { onWheel } from '@/lib/wheel';
import type { MarkupSession } from '@/services/MarkupSession';
import { DARK } from '../ui/look';
import { LayerPainter, LOUPE_SIDE } from './LayerPainter';

const OUT_OF_SIGHT = -1000;
const LOUPE_INSET = 8;
const WHEEL_REST_MS = 160;

const fingersOf = ({ changedTouches }: GestureTouchEvent): Finger[] =>
    changedTouches.map(({ id, x, y }) => ({ id, left: x, top: y }));

/** The editor tells taps, drags and pinches apart itself, so this only hands it the touches. */
function touchesTo({ fingers }: Editor): ReturnType<typeof Gesture.Pan> {
    return Gesture.Pan()
        .withTestId('markup')
        .runOnJS(true)
        .minDistance(0)
        .onTouchesDown((event) => fingers.press(fingersOf(event)))
        .onTouchesMove((event) => fingers.move(fingersOf(event)))
        .onTouchesUp((event) => fingers.lift(fingersOf(event)))
        .onTouchesCancelled(() => fingers.cancel())
        .onFinalize(() => fingers.cancel());
}

function useShift(
    along: 'x' | 'y',
): [SharedValue<number>, ReturnType<typeof useAnimatedStyle<ViewStyle>>] {
    const shift = useSharedValue(OUT_OF_SIGHT);
    const style = useAnimatedStyle<ViewStyle>(() => ({
        // This gives it a layer of its own in a browser, so moving it repaints nothing.
        backfaceVisibility: 'hidden',
        transform: [along === 'x' ? { translateX: shift.get() } : { translateY: shift.get() }],
    }));
    return [shift, style];
}

/** Stands where the picture is, for a screen reader. */
function PictureLabel({ editor }: { editor: Editor }): ReactNode {
    const view = useStore(editor.store, (state) => state.view);
    const scene = useStore(editor.store, (state) => state.scene);
    return (
        <View
            accessible
            role="img"
            testID="markup-picture"
            aria-label={`Picture with ${counted(scene.items.length, 'object')}`}
            pointerEvents="none"
            style={[DARK.tw`absolute`, boxOnScreen(view, areaOf(scene))]}
        />
    );
}

/** A gesture here renders nothing in React: it goes from the editor straight to the layers. */
export function MarkupCanvas({ session }: { session: MarkupSession }): ReactNode {
    const { tw } = DARK;
    const { editor, image } = session;
    const surface = useRef<View>(null);
    const still = useRef<Layer>(null);
    const live = useRef<Layer>(null);
    const loupe = useRef<Layer>(null);
    const [upright, uprightStyle] = useShift('x');
    const [level, levelStyle] = useShift('y');
    const [loupeLeft, loupeStyle] = useShift('x');

    useEffect(() => {
        if (!still.current || !live.current) return;
        const painter = new LayerPainter(editor, image, still.current, live.current);
        function show(): void {
            const { motion, state } = editor;
            painter.paint();
            const { x, y } = (motion?.kind === 'shape' && motion.guides) || NO_GUIDES;
            const guides = toScreen(state.view, { x: x ?? 0, y: y ?? 0 });
            upright.set(x === null ? OUT_OF_SIGHT : guides.left);
            level.set(y === null ? OUT_OF_SIGHT : guides.top);

            const focus = motion?.kind === 'view' ? undefined : motion?.focus;
            if (!focus || !loupe.current) return loupeLeft.set(OUT_OF_SIGHT);
            painter.paintLoupe(loupe.current, focus);
            const { left, top } = toScreen(state.view, focus);
            const inTheWay = left < state.room.width / 2 && top < 1.6 * LOUPE_SIDE;
            loupeLeft.set(inTheWay ? state.room.width - LOUPE_SIDE - LOUPE_INSET : LOUPE_INSET);
        }
        show();
        const stops = [editor.store.subscribe(show), editor.motions.subscribe(show)];
        return () => stops.forEach((stop) => stop());
    }, [editor, image, upright, level, loupeLeft]);

    useEffect(() => {
        if (!surface.current) return;
        let rest: ReturnType<typeof setTimeout> | undefined;
        const stop = onWheel(surface.current, (at, zoom, pan) => {
            editor.zoomAt(at, zoom, pan);
            clearTimeout(rest);
            rest = setTimeout(
                () => editor.motion?.kind === 'view' && editor.finishMotion(),
                WHEEL_REST_MS,
            );
        });
        return () => {
            clearTimeout(rest);
            stop();
        };
    }, [editor]);

    const guide = { backgroundColor: CHROME_COLOR };
    return (
        <View ref={surface} style={tw`flex-1 overflow-hidden`}>
            <CanvasLayer ref={still} />
            <CanvasLayer ref={live} />
            <Animated.View style={[tw`absolute inset-y-0 left-0 w-px`, guide, uprightStyle]} />
            <Animated.View style={[tw`absolute inset-x-0 top-0 h-px`, guide, levelStyle]} />
            <Animated.View
                testID="loupe"
                style={[
                    tw`absolute left-0 overflow-hidden rounded-full bg-black`,
                    { top: LOUPE_INSET, width: LOUPE_SIDE, height: LOUPE_SIDE },
                    loupeStyle,
                ]}>
                <CanvasLayer ref={loupe} />
                <View style={[tw`absolute inset-y-0 left-1/2 w-px`, guide]} />
                <View style={[tw`absolute inset-x-0 top-1/2 h-px`, guide]} />
                <View
                    style={[
                        tw`absolute inset-0 rounded-full border-2`,
                        { borderColor: CHROME_COLOR },
                    ]}
                />
            </Animated.View>
            <PictureLabel editor={editor} />
            <GestureDetector gesture={touchesTo(editor)}>
                <View
                    testID="markup-canvas"
                    collapsable={false}
                    onLayout={({ nativeEvent: { layout } }) =>
                        editor.setRoom({ width: layout.width, height: layout.height })
                    }
                    style={tw`absolute inset-0`}
                />
            </GestureDetector>
        </View>
    );
}
