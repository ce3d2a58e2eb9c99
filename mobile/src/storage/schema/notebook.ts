export const notebookTables = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    subject TEXT NOT NULL,
    -- Before the text, so that a search need not read past it.
    searchText TEXT NOT NULL DEFAULT '',
    problemText TEXT,
    origin TEXT NOT NULL,
    questionId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX sessionsByEdit ON sessions (updatedAt DESC);
  CREATE INDEX sessionsByQuestion ON sessions (questionId);

  CREATE TABLE pages (
    -- What strokes refer to: a UUID in each of their rows would cost a byte for every sample.
    inkKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 1,
    referenced INTEGER NOT NULL DEFAULT 0,
    backgroundImagePath TEXT,
    viewX REAL NOT NULL DEFAULT 0,
    viewY REAL NOT NULL DEFAULT 0,
    zoom REAL NOT NULL DEFAULT 1,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX pagesBySession ON pages (sessionId, position);

  CREATE TABLE strokes (
    inkKey INTEGER NOT NULL REFERENCES pages (inkKey) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    createdRevision INTEGER NOT NULL,
    -- The id, tool, colour, width and samples, from encodeStroke.
    ink BLOB NOT NULL,
    PRIMARY KEY (inkKey, position)
  ) WITHOUT ROWID;
`;
