export const GUIDES = `
CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    userId TEXT NOT NULL,
    name TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
);

CREATE TABLE guides (
    id TEXT PRIMARY KEY,
    categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
    title TEXT NOT NULL,
    titleKey TEXT NOT NULL,
    description TEXT NOT NULL DEFAULT '',
    words TEXT NOT NULL,
    stepCount INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
);
CREATE INDEX guides_by_category ON guides (categoryId, updatedAt);
CREATE INDEX guides_by_edit ON guides (updatedAt);
CREATE UNIQUE INDEX guides_by_title ON guides (categoryId, titleKey);

CREATE TABLE steps (
    id TEXT PRIMARY KEY,
    guideId TEXT NOT NULL REFERENCES guides ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('image', 'video')),
    caption TEXT NOT NULL DEFAULT '',
    sourceRecordingId TEXT REFERENCES recordings ON DELETE SET NULL,
    imageUri TEXT NOT NULL,
    frameTimeMs INTEGER,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    crop TEXT,
    videoUri TEXT,
    trimStartMs INTEGER,
    trimEndMs INTEGER,
    muted INTEGER NOT NULL DEFAULT 0,
    thumbnailUri TEXT,
    revision INTEGER NOT NULL DEFAULT 0,
    remoteUrl TEXT,
    uploadState TEXT NOT NULL DEFAULT 'local'
        CHECK (uploadState IN ('local', 'uploading', 'uploaded', 'failed'))
);
CREATE INDEX steps_by_guide ON steps (guideId, "order");
CREATE INDEX steps_by_recording ON steps (sourceRecordingId);
CREATE INDEX steps_by_image ON steps (imageUri);
CREATE INDEX steps_by_video ON steps (videoUri);
CREATE INDEX steps_by_thumbnail ON steps (thumbnailUri);

-- A step's caption and markup text, folded for search. Its own table keeps the scan short.
CREATE TABLE step_words (
    guideId TEXT NOT NULL,
    stepId TEXT NOT NULL UNIQUE REFERENCES steps ON DELETE CASCADE,
    words TEXT NOT NULL,
    PRIMARY KEY (guideId, stepId)
) WITHOUT ROWID;
`;
