// Released in 0.1.0, so it never changes. To change a table, add a migration.
export const toVersion1 = `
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

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    sessionId TEXT REFERENCES sessions (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    title TEXT,
    subject TEXT
  );

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL,
    fetchedAt INTEGER NOT NULL
  );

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

  CREATE TABLE tutorRequests (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    state TEXT NOT NULL,
    -- JSON: what was sent, less its pictures.
    asked TEXT NOT NULL,
    -- JSON: the feedback or the refusal.
    reply TEXT,
    errorCode TEXT,
    errorMessage TEXT,
    marks TEXT NOT NULL DEFAULT 'shown',
    createdAt INTEGER NOT NULL,
    -- A base64 JPEG.
    photo TEXT
  );
  CREATE INDEX tutorRequestsBySession ON tutorRequests (sessionId, createdAt);

  -- pageId is no foreign key, since feedback outlives its page.
  CREATE TABLE tutorSnapshots (
    requestId TEXT NOT NULL REFERENCES tutorRequests (id) ON DELETE CASCADE,
    pageId TEXT NOT NULL,
    -- A base64 PNG or JPEG.
    picture TEXT,
    -- JSON: the positions in ink of each line's strokes.
    lines TEXT NOT NULL,
    ink BLOB NOT NULL,
    PRIMARY KEY (requestId, pageId)
  );

  -- The tutor's layer. Nothing that edits a page reads or writes this table.
  CREATE TABLE tutorMarks (
    requestId TEXT NOT NULL REFERENCES tutorRequests (id) ON DELETE CASCADE,
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    lineId INTEGER NOT NULL,
    shape TEXT NOT NULL,
    ink BLOB NOT NULL
  );
  CREATE INDEX tutorMarksByRequest ON tutorMarks (requestId, pageId);
  CREATE INDEX tutorMarksByPage ON tutorMarks (pageId);

  CREATE TABLE typedLines (
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    lineKey TEXT NOT NULL,
    text TEXT NOT NULL,
    ignored INTEGER NOT NULL,
    PRIMARY KEY (pageId, lineKey)
  );
`;
