export const tutorTables = `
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
