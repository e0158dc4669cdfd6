export const PICKS = `
CREATE TABLE picks (
    id TEXT PRIMARY KEY,
    recordingId TEXT REFERENCES recordings ON DELETE CASCADE,
    stepId TEXT REFERENCES steps ON DELETE CASCADE,
    basis TEXT NOT NULL,
    content TEXT NOT NULL
);
CREATE INDEX picks_by_recording ON picks (recordingId);
CREATE INDEX picks_by_step ON picks (stepId);
`;
