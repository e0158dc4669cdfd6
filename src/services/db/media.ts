import type { MediaPath } from '@/core/guide/model';
import type { Db } from './database';
import { IN_LIST, selectColumn, type Row } from './rows';

interface FileColumn {
    readonly table: string;
    readonly column: string;
    /** SQL for the guide that a row belongs to. */
    readonly guideId: string;
}

const GUIDE_OF_STEP = '(SELECT guideId FROM steps WHERE id = stepId)';

/** Every column that names a file. A file that none of them names is deleted. */
const FILE_COLUMNS: readonly FileColumn[] = [
    { table: 'steps', column: 'imageUri', guideId: 'guideId' },
    { table: 'steps', column: 'videoUri', guideId: 'guideId' },
    { table: 'steps', column: 'thumbnailUri', guideId: 'guideId' },
    { table: 'recordings', column: 'localUri', guideId: 'guideId' },
    { table: 'markup_drafts', column: 'imageUri', guideId: GUIDE_OF_STEP },
    { table: 'markup_drafts', column: 'videoUri', guideId: GUIDE_OF_STEP },
    { table: 'export_jobs', column: 'fileUri', guideId: 'guideId' },
];

function selectFiles(
    db: Db,
    keyOf: (source: FileColumn) => string,
    keys: readonly string[],
): Promise<MediaPath[]> {
    const queries = FILE_COLUMNS.map(
        (source) => `SELECT ${source.column} FROM ${source.table}
                     WHERE ${keyOf(source)} ${IN_LIST} AND ${source.column} IS NOT NULL`,
    );
    const list = JSON.stringify(keys);
    return selectColumn(db, queries.join(' UNION '), ...queries.map(() => list));
}

export function selectNamedFiles(db: Db, paths: readonly MediaPath[]): Promise<MediaPath[]> {
    return selectFiles(db, ({ column }) => column, paths);
}

export function selectFilesOfGuides(db: Db, guideIds: readonly string[]): Promise<MediaPath[]> {
    return selectFiles(db, ({ guideId }) => guideId, guideIds);
}

export function filesInRows(table: string, rows: readonly Row[]): MediaPath[] {
    return FILE_COLUMNS.filter((source) => source.table === table)
        .flatMap(({ column }) => rows.map((row) => row[column]))
        .filter((path) => typeof path === 'string');
}
