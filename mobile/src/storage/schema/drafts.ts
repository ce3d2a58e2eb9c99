export const draftTables = `
  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    sessionId TEXT REFERENCES sessions (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    title TEXT,
    subject TEXT
  );
`;
