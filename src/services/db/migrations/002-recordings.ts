export const RECORDINGS = `
CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    guideId TEXT NOT NULL REFERENCES guides ON DELETE CASCADE,
    localUri TEXT NOT NULL,
    durationMs INTEGER NOT NULL DEFAULT 0,
    hasAudio INTEGER NOT NULL DEFAULT 0,
    width INTEGER NOT NULL DEFAULT 0,
    height INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('recording', 'ready', 'failed')),
    awayFromMs INTEGER,
    awayToMs INTEGER,
    kind TEXT NOT NULL DEFAULT 'image' CHECK (kind IN ('image', 'video')),
    narrated INTEGER NOT NULL DEFAULT 1,
    unseen INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX recordings_by_guide ON recordings (guideId, createdAt);
`;
