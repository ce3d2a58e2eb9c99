import { LIMITS } from '@whiteboard/contract';
import { eq } from 'drizzle-orm';
import { PDFDocument } from 'pdf-lib';
import { PNG } from 'pngjs';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer, type TestStudent } from '../../test/harness';
import { drawLesson, drawPdf, drawScan, makeScanPdf, makeTextPdf } from '../../test/makePdf';
import { addSource, upload } from '../../test/sourceClient';
import { sourceChunks, sources } from '../sources/schema';
import { deleteAbandonedSources, readPart, saveSource } from '../sources/store';

let server: TestServer;
let student: TestStudent;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (student = await server.signIn()));
afterAll(() => server.close());

const chunksOf = (id: string) => server.services.db.$count(sourceChunks, eq(sourceChunks.sourceId, id));

/** Its encryption dictionary matches no empty password. */
async function lockedPdf(): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(await makeTextPdf(1));
  const plain = Buffer.from(await pdf.save({ useObjectStreams: false })).toString('latin1');
  const key = `<${'ab'.repeat(32)}>`;
  const lock = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >> /ID [<01> <01>]`;
  return Buffer.from(plain.replace(/trailer\s*<</, `$& ${lock}`), 'latin1');
}

describe('POST /sources', () => {
  it('counts the pages of a PDF and the paragraphs of a text, whatever the case of the extension', async () => {
    expect((await upload(student, 'Notes.PDF', await makeTextPdf(10))).body).toEqual({
      remoteId: expect.any(String),
      pages: 10,
    });
    expect((await upload(student, 'NOTES.MD', '# Title\n\nOne.\n\nTwo.')).body).toEqual({
      remoteId: expect.any(String),
      paragraphs: 2,
    });
  });

  it('says which pages of a partly scanned file were skipped', async () => {
    const mixed = await drawPdf([
      (page) => drawLesson(page, 1),
      drawScan,
      () => {},
      (page) => drawLesson(page, 4),
    ]);
    expect((await upload(student, 'mixed.pdf', mixed)).body).toMatchObject({ pages: 4, skippedPages: [2] });
  });

  it.each<[string, string, string, () => Promise<string | Uint8Array>]>([
    [
      'no_readable_text',
      'No readable text',
      'scan.pdf',
      () => makeScanPdf(3, 'Scanned with the free edition'),
    ],
    ['no_readable_text', 'No readable text', 'empty.txt', async () => ' \n\n'],
    ['too_many_pages', '300 pages', 'book.pdf', () => drawPdf(Array(LIMITS.sourcePages + 1).fill(() => {}))],
    ['too_large', '20 MB', 'just-over.txt', async () => new Uint8Array(LIMITS.sourceBytes + 1)],
    ['too_large', '20 MB', 'far-over.pdf', async () => new Uint8Array(LIMITS.sourceBytes + 2 ** 20)],
    ['too_large', '20 MB', 'just-over.pdf', async () => new Uint8Array(LIMITS.sourceBytes + 1)],
    ['too_large', 'lines', 'list.txt', async () => 'a\n'.repeat(800_001)],
    ['password_protected', 'password', 'locked.pdf', lockedPdf],
    ['unreadable_file', 'damaged', 'cut.pdf', async () => (await makeTextPdf(3)).subarray(0, 400)],
    ['unsupported_type', 'Only PDF', 'essay.docx', async () => 'PK'],
    ['unsupported_type', 'not of the type', 'page.pdf', async () => '<html>Sign in</html>'],
    ['unsupported_type', 'not of the type', 'renamed.txt', () => makeTextPdf(1)],
  ])('answers %s, saying "%s", to %s and charges nothing', async (code, words, name, make) => {
    const kept = await server.services.db.$count(sources);
    const { body } = await upload(student, name, await make());
    expect(await server.services.db.$count(sources)).toBe(kept);
    expect(body).toEqual({ code, message: expect.stringContaining(words) });
    expect((await student.entitlement()).creationsUsed).toBe(0);
  });

  it('names the missing field of a request that is no upload', async () => {
    const form = new FormData();
    form.append('name', 'notes.txt');
    for (const body of [form, { file: 'notes' }]) {
      expect((await student.post('/sources', body)).body).toMatchObject({
        code: 'invalid_request',
        message: expect.stringContaining('file'),
      });
    }
  });

  it('keeps the name and text of a file out of the log', async () => {
    await addSource(student, 'zebra-notes.txt', 'The quagga is extinct.');
    expect(server.logs.join('')).not.toMatch(/zebra|quagga/);
  });
});

describe('a stored source', () => {
  it('gives each of its pages as a picture, to its owner only', async () => {
    const id = await addSource(
      student,
      'notes.pdf',
      await drawPdf([(page) => drawLesson(page, 1), () => {}]),
    );
    const darkPixels = async (page: number) => {
      const { body } = await student.get(`/sources/${id}/pages/${page}`);
      const { width, height, data } = PNG.sync.read(Buffer.from(body.image, 'base64'));
      expect({ width, height }).toEqual({ width: body.width, height: body.height });
      return data.filter((value) => value < 100).length;
    };
    expect(await darkPixels(1)).toBeGreaterThan(1000);
    expect(await darkPixels(2)).toBe(0);
    expect((await student.get(`/sources/${id}/pages/3`)).status).toBe(404);
    expect((await (await server.signIn()).get(`/sources/${id}/pages/1`)).status).toBe(404);
  });

  it('is deleted by its owner and by a purge, and by nobody else', async () => {
    const [first, second] = [
      await addSource(student, 'a.txt', 'One.'),
      await addSource(student, 'b.txt', 'Two.'),
    ];
    expect((await (await server.signIn()).delete(`/sources/${first}`)).body.code).toBe('not_found');
    expect((await student.delete(`/sources/${first}`)).body).toEqual({ ok: true });
    expect([await chunksOf(first), await chunksOf(second)]).toEqual([0, 1]);
    await student.delete('/account/content');
    expect(await chunksOf(second)).toBe(0);
  });

  it('comes back byte for byte, makes room by dropping the oldest, and is swept if left unfinished', async () => {
    const { db } = server.services;
    const oldest = await addSource(student, 'a.txt', 'One.');
    const rowOf = async (id: string) => (await db.select().from(sources).where(eq(sources.id, id)))[0];
    const { lockerId } = (await rowOf(oldest))!;
    await db
      .update(sources)
      .set({ storedBytes: 200 * 2 ** 20 })
      .where(eq(sources.id, oldest));

    const file = Buffer.from(Array.from({ length: 512 * 1024 }, (_, index) => index % 251));
    const id = await saveSource(
      db,
      { lockerId, createdAt: new Date(), file, reading: Promise.resolve({ passages: file.subarray(1) }) },
      new AbortController().signal,
    );
    expect(file.equals(await readPart(db, id, 'file'))).toBe(true);
    expect(file.subarray(1).equals(await readPart(db, id, 'passages'))).toBe(true);
    expect(await rowOf(oldest)).toBeUndefined();

    await db.update(sources).set({ complete: false }).where(eq(sources.id, id));
    await deleteAbandonedSources(db, new Date(Date.now() + 2 * 3600_000));
    expect(await chunksOf(id)).toBe(0);
  });
});
