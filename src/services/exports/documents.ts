import { layOutPage, type Page } from '@/core/export/pageLayout';
import { files } from '@/lib/files';
import { makePdf } from '@/lib/print';
import { loadFonts } from '@/lib/typefaces';
import { paintStep } from '../painting';
import { contentOf, textShaper, wrap } from './lettering';
import { blame, type Run } from './run';
import { wait } from './wait';

// Nearly any screen keeps its own pixels: scaling one down takes longer than all the rest.
const PICTURE_LONG_SIDE = 2880;
const LAYOUT_SHARE = 0.05;

async function pagesOf({ job, steps, signal, report }: Run): Promise<Page[]> {
    // Painting never yields by itself, so the screen gets its turn between pages.
    async function breathe(progress: number): Promise<void> {
        report('Building', progress);
        await wait(0, signal);
    }

    await loadFonts([job.title]);
    const pages: Page[] = [];
    const count = steps.length;
    for (const [index, step] of steps.entries()) {
        await breathe((LAYOUT_SHARE * index) / count);
        const number = index + 1;
        const heading = { title: job.title, number, count, isVideo: step.type === 'video' };
        pages.push({
            items: layOutPage(wrap, { ...(await contentOf(step)), ...heading }),
            description: step.caption || `Step ${number}`,
            async paint() {
                await breathe(LAYOUT_SHARE + ((1 - LAYOUT_SHARE) * index) / count);
                try {
                    return (await paintStep(step, { longSide: PICTURE_LONG_SIDE, format: 'jpeg' }))
                        .bytes;
                } catch (error) {
                    throw blame(step, error);
                }
            },
        });
    }
    return pages;
}

export async function buildPdf(run: Run): Promise<void> {
    await files.write(run.target, await makePdf(run.job.title, await pagesOf(run), textShaper));
}

export async function buildDeck(run: Run): Promise<void> {
    const { writeDeck } = await import('@/core/export/deck');
    const pages = await pagesOf(run);
    const file = await files.openToWrite(run.target);
    try {
        await writeDeck(run.job.title, pages, (bytes) => file.write(bytes));
    } finally {
        await file.close();
    }
}
