export const notebookTables = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    subject TEXT NOT NULL,
    problemText TEXT,
    origin TEXT NOT NULL,
    questionId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    searchText TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX sessionsByEdit ON sessions (updatedAt DESC);
  CREATE INDEX sessionsByQuestion ON sessions (questionId);

  CREATE TABLE pages (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 1,
    backgroundImagePath TEXT,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX pagesBySession ON pages (sessionId, position);
`;
