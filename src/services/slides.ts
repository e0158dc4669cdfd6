import type { MarkedStep } from '@/core/guide/model';
import { layOutScene, type Scene } from '@/core/markup/scene';
import type { Backdrop } from '@/core/paint/painter';
import { loadFonts } from '@/lib/typefaces';
import { read } from './db/database';
import { selectGuide } from './db/guides';
import { getMarkedStep, selectMarkedSteps } from './markup';
import { loadBackdrop, MediaUnavailable, paintKit, textsOf } from './painting';

export interface PlayedGuide {
    readonly title: string;
    readonly steps: readonly MarkedStep[];
}

export function getPlayedGuide(id: string): Promise<PlayedGuide | null> {
    return read(async (db) => {
        const guide = await selectGuide(db, id);
        return guide && { title: guide.title, steps: await selectMarkedSteps(db, id) };
    });
}

/** A step that is ready to be painted for a viewer. */
export interface OpenSlide {
    readonly scene: Scene;
    readonly backdrop: Backdrop;
    close(): void;
}

export async function openSlide(stepId: string): Promise<OpenSlide> {
    const step = await getMarkedStep(stepId);
    if (!step) throw new MediaUnavailable();
    // A font that a browser cannot fetch offline must not keep the picture from the viewer.
    await loadFonts(textsOf(step.annotations)).catch(() => undefined);
    const scene = layOutScene(paintKit.type, step);
    const backdrop = await loadBackdrop(step.imageUri, scene);
    return { scene, backdrop, close: () => backdrop.image.dispose() };
}
