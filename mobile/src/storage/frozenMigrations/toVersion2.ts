export const toVersion2 = `
  -- The book's answer, as the student entered it.
  ALTER TABLE sessions ADD COLUMN answerKey TEXT;

  -- searchText is up to date while editsRead equals edits.
  ALTER TABLE pages ADD COLUMN searchText TEXT NOT NULL DEFAULT '';
  ALTER TABLE pages ADD COLUMN edits INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE pages ADD COLUMN editsRead INTEGER NOT NULL DEFAULT 0;
  UPDATE pages SET edits = 1
  WHERE EXISTS (SELECT 1 FROM strokes WHERE inkKey = pages.inkKey)
     OR EXISTS (SELECT 1 FROM typedLines WHERE pageId = pages.id);
  CREATE INDEX pagesToRead ON pages (updatedAt) WHERE edits <> editsRead;

  -- A cache: any row can be made again from the ink.
  CREATE TABLE lineReadings (
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    inkKey TEXT NOT NULL,
    -- A hash of what the reader was told beside the ink.
    contextHash INTEGER NOT NULL,
    -- JSON: what the reader gave.
    reading TEXT NOT NULL,
    PRIMARY KEY (pageId, inkKey)
  );

  -- The student's own symbols, from lines that they confirmed. They outlive those lines' pages.
  CREATE TABLE symbolSamples (
    id INTEGER PRIMARY KEY,
    lineKey TEXT NOT NULL,
    label TEXT NOT NULL,
    shape TEXT NOT NULL
  );
`;
