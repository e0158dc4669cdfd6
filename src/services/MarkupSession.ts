import type { SkImage } from '@shopify/react-native-skia';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { fitInside, type Pixels } from '@/core/geometry';
import type { MarkedStep } from '@/core/guide/model';
import { Editor } from '@/core/markup/editor/Editor';
import { sameMarks } from '@/core/markup/editor/edits';
import { record, startHistory, type History } from '@/core/markup/editor/history';
import type { EditorState, Marks } from '@/core/markup/editor/state';
import { FIT_LONG_SIDE } from '@/core/markup/fit/fitControl';
import type { Markup, Replacement } from '@/core/markup/markup';
import { FIRST_STROKE_WIDTH, FIRST_TEXT_SIZE } from '@/core/markup/sizes';
import { explain, Problem } from '@/core/problem';
import { hapticTick } from '@/lib/haptics';
import { newId } from '@/lib/ids';
import { fontShelf, loadFonts } from '@/lib/typefaces';
import { keptHistories, useWorkbench } from '@/stores/markupSession';
import { usePreferences } from '@/stores/preferences';
import { showToast } from '@/stores/prompts';
import {
    discardDraft,
    getDraft,
    getMarkedStep,
    saveDraft,
    saveMarkup,
    type AlsoCovered,
} from './markup';
import { loadPicture, paintKit, pixelsOf, textsOf } from './painting';

/** Keystrokes come too fast to store one by one. A finished gesture is stored at once. */
const TYPING_PAUSE_MS = 400;

const report = (error: unknown): void => showToast(explain(error));

function smallPixels(image: SkImage): Pixels {
    const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
    const side = Math.min(FIT_LONG_SIDE, Math.max(whole.width, whole.height));
    const fitted = fitInside(whole, { width: side, height: side });
    const size = { width: Math.ceil(fitted.width), height: Math.ceil(fitted.height) };
    // Skia's FilterMode.Linear and MipmapMode.Nearest.
    const small = paintKit.rasterize(size, (canvas) =>
        canvas.drawImageRectOptions(image, whole, { x: 0, y: 0, ...size }, 1, 1),
    );
    const pixels = pixelsOf(small);
    small.dispose();
    return pixels;
}

/** What changed elsewhere, and then the draft, each become an action that can be undone. */
function historyOf(step: MarkedStep, draft: Markup | null): History<Marks> {
    const marksOf = ({ annotations, crop }: Marks): Marks => ({ annotations, crop });
    return [step, draft ?? step].reduce(
        (history, next) =>
            sameMarks(history.present, next) ? history : record(history, marksOf(next)),
        keptHistories.get(step.id) ?? startHistory(marksOf(step)),
    );
}

function toolAndStyle(step: MarkedStep): Pick<EditorState, 'tool' | 'style'> {
    const { held } = useWorkbench.getState();
    const style = held?.style ?? {
        color: usePreferences.getState().markupColor,
        strokeWidth: FIRST_STROKE_WIDTH,
        filled: false,
        textSize: FIRST_TEXT_SIZE,
        plate: true,
        tooltipPlacement: 'bottom',
    };
    if (step.type === 'video') return { tool: 'redact', style };
    return { tool: held && held.tool !== 'crop' ? held.tool : 'select', style };
}

interface SessionState {
    readonly caption: string;
    /** Why the step opened with unsaved changes, until they are saved. */
    readonly resumed: 'draft' | 'replacement' | null;
}

/** One step while it is open in Annotate: its editor, its picture, and its draft on disk. */
export class MarkupSession {
    readonly editor: Editor;
    readonly store: StoreApi<SessionState>;
    /** A new picture or clip that Save will put in the step. */
    replacement: Replacement | undefined;
    private saved: Markup;
    private pixels: Pixels | undefined;
    private draftTimer: ReturnType<typeof setTimeout> | undefined;
    private discarded = false;
    private closed = false;

    constructor(
        readonly step: MarkedStep,
        draft: Markup | null,
        readonly image: SkImage,
    ) {
        const { width, height } = draft?.picture ?? step;
        const setup = {
            picture: { width, height },
            type: paintKit.type,
            newId,
            pixels: () => (this.pixels ??= smallPixels(image)),
            onSnap: hapticTick,
            onMiss: () => showToast('Nothing to fit there. Drag to draw it by hand.'),
        };
        this.saved = step;
        this.replacement = draft?.picture;
        this.editor = new Editor(setup, { history: historyOf(step, draft), ...toolAndStyle(step) });
        this.store = createStore<SessionState>(() => ({
            caption: (draft ?? step).caption,
            resumed: draft && (draft.picture ? 'replacement' : 'draft'),
        }));
        this.editor.store.subscribe((now, before) => {
            const { typing } = now;
            if (now.history.present !== before.history.present) this.storeDraft();
            else if (typing !== before.typing) this.storeDraftSoon();
            if (typing?.text && typing.text !== before.typing?.text) this.fetchFonts(typing.text);
        });
    }

    get unsaved(): boolean {
        const { saved, markup } = this;
        const same = sameMarks(markup, saved) && markup.caption === saved.caption;
        return !this.discarded && (!same || this.replacement !== undefined);
    }

    private get markup(): Markup {
        const { caption } = this.store.getState();
        return { ...this.editor.markup, caption, picture: this.replacement };
    }

    setCaption(caption: string): void {
        this.store.setState({ caption });
        this.storeDraftSoon();
    }

    async save(): Promise<AlsoCovered> {
        this.editor.finishTyping();
        if (!this.unsaved) return { clips: 0, frames: 0 };
        this.cancelDraft();
        const { markup } = this;
        const { history } = this.editor.state;
        const covered = await saveMarkup(this.step.id, markup).catch((error: unknown) => {
            this.storeDraft();
            throw error;
        });
        this.saved = markup;
        this.replacement = undefined;
        this.store.setState({ resumed: null });
        keptHistories.set(this.step.id, history);
        return covered;
    }

    async discard(): Promise<void> {
        this.cancelDraft();
        await discardDraft(this.step.id);
        this.discarded = true;
    }

    close(): void {
        if (this.draftTimer) this.storeDraft();
        const { history } = this.editor.state;
        if (sameMarks(history.present, this.saved)) keptHistories.set(this.step.id, history);
        this.closed = true;
        this.image.dispose();
    }

    private fetchFonts(text: string): void {
        const { version } = fontShelf;
        loadFonts([text]).then(() => {
            if (fontShelf.version !== version && !this.closed) this.editor.layOutAgain();
        }, report);
    }

    private cancelDraft(): void {
        clearTimeout(this.draftTimer);
        this.draftTimer = undefined;
    }

    private storeDraftSoon(): void {
        this.draftTimer ??= setTimeout(() => this.storeDraft(), TYPING_PAUSE_MS);
    }

    private storeDraft(): void {
        this.cancelDraft();
        const { id } = this.step;
        (this.unsaved ? saveDraft(id, this.markup) : discardDraft(id)).catch(report);
    }
}

export async function openMarkupSession(stepId: string): Promise<MarkupSession> {
    const [step, draft] = await Promise.all([getMarkedStep(stepId), getDraft(stepId)]);
    if (!step) throw new Problem('This step is no longer here.');
    // Without a fallback font the step can still be edited, so its absence is only reported.
    await loadFonts(textsOf((draft ?? step).annotations)).catch(report);
    return new MarkupSession(step, draft, await loadPicture((draft?.picture ?? step).imageUri));
}
