export const EXPORTS = `
CREATE TABLE export_jobs (
    id TEXT PRIMARY KEY,
    guideId TEXT NOT NULL REFERENCES guides ON DELETE CASCADE,
    title TEXT NOT NULL,
    format TEXT NOT NULL CHECK (format IN ('ppt', 'pdf', 'gif', 'video')),
    options TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'rendering', 'done', 'failed')),
    fileUri TEXT,
    fileBytes INTEGER,
    error TEXT,
    -- Which revisions of its steps the job's uploads show, and the server's name for that attempt.
    revisions TEXT,
    renderKey TEXT,
    createdAt INTEGER NOT NULL
);
CREATE INDEX export_jobs_by_guide ON export_jobs (guideId, createdAt);
CREATE INDEX export_jobs_by_status ON export_jobs (status, createdAt);

-- The guide as it was when the export was asked for. A step that has gone since is skipped.
CREATE TABLE export_steps (
    jobId TEXT NOT NULL REFERENCES export_jobs ON DELETE CASCADE,
    stepId TEXT NOT NULL,
    position INTEGER NOT NULL,
    caption TEXT NOT NULL,
    uploaded TEXT,
    PRIMARY KEY (jobId, stepId)
);

-- What this device has put on the server. Once no job needs it, it is deleted there.
CREATE TABLE remote_files (
    address TEXT PRIMARY KEY,
    jobId TEXT REFERENCES export_jobs ON DELETE SET NULL
);
CREATE INDEX remote_files_by_job ON remote_files (jobId);
`;
