import type { Annotation } from '@/core/markup/annotation';
import type { Db } from './database';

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
const ROW_PLACES = `(?, ?, ?${', ?'.repeat(COLUMNS.length)})`;

// Well under SQLite's limit on the values in one statement.
const ROWS_PER_INSERT = 200;

type Cell = string | number | null;
type Row = Record<(typeof COLUMNS)[number], Cell> & { details: string };

function fromRow({ details, ...cells }: Row): Annotation {
    const present = Object.entries(cells).filter(([, cell]) => cell !== null);
    return { ...Object.fromEntries(present), ...JSON.parse(details) };
}

function toCells(annotation: Annotation): Cell[] {
    const details: Record<string, unknown> = { ...annotation };
    const cells = COLUMNS.map((column) => (details[column] ?? null) as Cell);
    COLUMNS.forEach((column) => delete details[column]);
    return [JSON.stringify(details), ...cells];
}

/** A step's annotations, back to front. */
export async function selectAnnotations(db: Db, stepId: string): Promise<Annotation[]> {
    const rows = await db.getAllAsync<Row>(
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
    const rows = await db.getAllAsync<Row & { stepId: string }>(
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
    for (let first = 0; first < annotations.length; first += ROWS_PER_INSERT) {
        const batch = annotations.slice(first, first + ROWS_PER_INSERT);
        await db.runAsync(
            `INSERT INTO annotations (stepId, layer, details, ${COLUMN_LIST})
             VALUES ${batch.map(() => ROW_PLACES).join(', ')}`,
            batch.flatMap((annotation, index) => [stepId, first + index, ...toCells(annotation)]),
        );
    }
}
