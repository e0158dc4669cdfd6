export const EXPORTS = `
CREATE TABLE export_jobs (
    id TEXT PRIMARY KEY,
    guideId TEXT NOT NULL REFERENCES guides ON DELETE CASCADE,
    format TEXT NOT NULL CHECK (format IN ('ppt', 'pdf', 'gif', 'video')),
    options TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'rendering', 'done', 'failed')),
    fileUri TEXT,
    error TEXT,
    createdAt INTEGER NOT NULL
);
CREATE INDEX export_jobs_by_guide ON export_jobs (guideId, createdAt);
`;
