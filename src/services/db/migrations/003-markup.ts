export const MARKUP = `
CREATE TABLE annotations (
    id TEXT NOT NULL,
    stepId TEXT NOT NULL REFERENCES steps ON DELETE CASCADE,
    kind TEXT NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    w REAL NOT NULL,
    h REAL NOT NULL,
    color TEXT NOT NULL,
    strokeWidth INTEGER NOT NULL,
    text TEXT,
    tooltipPlacement TEXT,
    "order" INTEGER NOT NULL,
    layer INTEGER NOT NULL,
    details TEXT NOT NULL,
    PRIMARY KEY (stepId, id)
);

CREATE TABLE markup_drafts (
    stepId TEXT PRIMARY KEY REFERENCES steps ON DELETE CASCADE,
    imageUri TEXT,
    videoUri TEXT,
    markup TEXT NOT NULL
);
`;
