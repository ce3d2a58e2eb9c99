export const practiceTables = `
  CREATE TABLE sources (
    id TEXT PRIMARY KEY,
    filename TEXT NOT NULL,
    kind TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    localPath TEXT NOT NULL,
    uploadState TEXT NOT NULL DEFAULT 'local',
    remoteId TEXT,
    pages INTEGER,
    paragraphs INTEGER,
    skippedPages TEXT NOT NULL DEFAULT '[]',
    errorCode TEXT,
    errorMessage TEXT,
    createdAt INTEGER NOT NULL
  );
  CREATE TABLE studySets (
    id TEXT PRIMARY KEY,
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    difficulty TEXT NOT NULL,
    firstPage INTEGER,
    lastPage INTEGER,
    notice TEXT,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX studySetsBySource ON studySets (sourceId);
  CREATE TABLE questions (
    id TEXT PRIMARY KEY,
    setId TEXT NOT NULL REFERENCES studySets (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    parentQuestionId TEXT,
    relation TEXT NOT NULL,
    prompt TEXT NOT NULL,
    answerKey TEXT,
    reference TEXT NOT NULL,
    engine TEXT NOT NULL,
    solved INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX questionsBySet ON questions (setId, number);
  -- Charged requests that were sent and whose reply has not been saved.
  CREATE TABLE creationRequests (
    target TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    options TEXT NOT NULL
  );
`;
