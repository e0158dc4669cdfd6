import type { OnWheel } from './types';

// A trackpad's pinch comes as a wheel with Control held, in much smaller steps.
const ZOOM_RATE = { wheel: 0.002, pinch: 0.01 };

export const onWheel: OnWheel = (view, listener) => {
    const element = view as unknown as HTMLElement;
    const report = (turn: WheelEvent): void => {
        turn.preventDefault();
        const { left, top } = element.getBoundingClientRect();
        const at = { left: turn.clientX - left, top: turn.clientY - top };
        if (turn.shiftKey || Math.abs(turn.deltaX) > Math.abs(turn.deltaY)) {
            return listener(at, 1, { left: -turn.deltaX, top: -turn.deltaY });
        }
        const rate = turn.ctrlKey ? ZOOM_RATE.pinch : ZOOM_RATE.wheel;
        listener(at, Math.exp(-turn.deltaY * rate), { left: 0, top: 0 });
    };
    element.addEventListener('wheel', report, { passive: false });
    return () => element.removeEventListener('wheel', report);
};
