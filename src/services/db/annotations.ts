import type { Annotation } from '@/core/markup/annotation';
import type { Db } from './database';
import { insertRows, type Row } from './rows';

// What a kind holds beyond these is kept as JSON in `details`.
const COLUMNS = [
    'id',
    'kind',
    'x',
    'y',
    'w',
    'h',
    'color',
    'strokeWidth',
    'text',
    'tooltipPlacement',
    'order',
] as const;

const COLUMN_LIST = COLUMNS.map((column) => `"${column}"`).join(', ');

type AnnotationRow = Row & { readonly details: string };

function fromRow({ details, ...cells }: AnnotationRow): Annotation {
    const present = Object.entries(cells).filter(([, cell]) => cell !== null);
    return { ...Object.fromEntries(present), ...JSON.parse(details) };
}

function toRow(annotation: Annotation): AnnotationRow {
    const details: Record<string, unknown> = { ...annotation };
    const cells = Object.fromEntries(COLUMNS.map((column) => [column, details[column] ?? null]));
    COLUMNS.forEach((column) => delete details[column]);
    return { ...(cells as Row), details: JSON.stringify(details) };
}

/** A step's annotations, back to front. */
export async function selectAnnotations(db: Db, stepId: string): Promise<Annotation[]> {
    const rows = await db.getAllAsync<AnnotationRow>(
        `SELECT details, ${COLUMN_LIST} FROM annotations WHERE stepId = ? ORDER BY layer`,
        stepId,
    );
    return rows.map(fromRow);
}

/** The annotations of every step in a guide that has any, by step id. */
export async function selectGuideAnnotations(
    db: Db,
    guideId: string,
): Promise<Map<string, Annotation[]>> {
    const rows = await db.getAllAsync<AnnotationRow & { stepId: string }>(
        `SELECT stepId, details, ${COLUMN_LIST} FROM annotations
         WHERE stepId IN (SELECT id FROM steps WHERE guideId = ?) ORDER BY layer`,
        guideId,
    );
    const byStep = new Map<string, Annotation[]>();
    for (const { stepId, ...row } of rows) {
        const annotations = byStep.get(stepId) ?? [];
        annotations.push(fromRow(row));
        byStep.set(stepId, annotations);
    }
    return byStep;
}

export async function replaceAnnotations(
    db: Db,
    stepId: string,
    annotations: readonly Annotation[],
): Promise<void> {
    await db.runAsync('DELETE FROM annotations WHERE stepId = ?', stepId);
    const rows = annotations.map((annotation, layer) => ({ ...toRow(annotation), stepId, layer }));
    await insertRows(db, 'annotations', rows);
}
