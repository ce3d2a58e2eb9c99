import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { database, withCopy } from '../storage/database';
import { files } from '../storage/files';
import { listPages, savePages } from '../storage/pages';
import { createSession } from '../storage/sessions';
import { wipeWorkspace } from '../storage/wipe';
import { freshWorkspace } from '../testing/harness';
import { exportBackup } from './exportBackup';
import { BackupRefused, checksumOf } from './format';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let zip: Uint8Array;
let original: unknown;
const progress: number[] = [];

async function everything() {
  const paths = (await files.list()).sort();
  return {
    rows: await Promise.all(
      ['sessions', 'pages', 'strokes'].map((table) => database.all(`SELECT * FROM ${table}`)),
    ),
    files: await Promise.all(paths.map(async (path) => [path, strFromU8(await files.read(path))])),
  };
}

function read(bytes: Uint8Array) {
  const picked = new File(Paths.cache, 'picked.zip');
  picked.write(bytes);
  return readBackup(picked.uri);
}

function withManifest(
  entries: Unzipped,
  change: (manifest: { version: number; checksums: Record<string, string> }) => void,
) {
  const manifest = JSON.parse(strFromU8(entries['manifest.json']));
  change(manifest);
  return zipSync({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) });
}

/** A backup whose database was changed, with checksums that agree. */
async function withDatabase(sql: string) {
  const entries = unzipSync(zip);
  const changed = await withCopy(entries['workspace.db'], (copy) => copy.exec(sql).then(copy.serialize));
  const checksum = await checksumOf(changed);
  return withManifest(
    { ...entries, 'workspace.db': changed },
    ({ checksums }) => (checksums['workspace.db'] = checksum),
  );
}

beforeAll(async () => {
  await freshWorkspace();
  const id = await createSession({
    title: 'Forces: a/b <ü>?',
    subject: 'physics',
    origin: 'image',
    backgroundImagePath: 'sessions/a/photo.jpg',
  });
  const [page] = await listPages(id);
  const stroke = {
    id: 's',
    tool: 'pen' as const,
    color: '#111827',
    width: 3,
    points: new Float32Array([10, 20, 0.5]),
    order: 0,
    createdRevision: 1,
  };
  await savePages([{ ...page, written: [stroke], deleted: [] }]);
  await files.write('sessions/a/photo.jpg', strToU8('not a picture'));
  await files.write('sources/b/notes.md', strToU8('# Notes'));
  original = await everything();
  await exportBackup((share) => progress.push(share));
  zip = await new File(jest.mocked(shareAsync).mock.calls[0][0]).bytes();
});

it('shares a zip with the database, the files and a picture of each page, and reports progress', () => {
  expect(Object.keys(unzipSync(zip)).sort()).toEqual([
    'files/sessions/a/photo.jpg',
    'files/sources/b/notes.md',
    'manifest.json',
    expect.stringMatching(/^pages\/Forces a b ü \w{8}\/page-1\.svg$/),
    'workspace.db',
  ]);
  expect(progress).toEqual([0.25, 0.5, 0.75]);
});

it.each([
  ['as exported', () => zip],
  ['unpacked and zipped again', () => zipSync({ 'My backup': unzipSync(zip), '__MACOSX/._x': strToU8('x') })],
])('restores a backup %s, replacing what was there', async (_name, bytes) => {
  await wipeWorkspace();
  expect(await everything()).toEqual({ rows: [[], [], []], files: [] });
  await createSession({ title: 'Later', subject: 'other', origin: 'drawn' });
  await files.write('sessions/later/photo.jpg', strToU8('later'));
  await restoreBackup(await read(bytes()));
  expect(await everything()).toEqual(original);
});

it.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
  ['some other zip', 'notABackup', () => zipSync({ 'essay.txt': strToU8('hello') })],
  ['a cut-off zip', 'damaged', () => zip.slice(0, -40)],
  [
    'a changed file',
    'damaged',
    () => zipSync({ ...unzipSync(zip), 'files/sources/b/notes.md': strToU8('# Nodes') }),
  ],
  [
    'a missing file',
    'damaged',
    () => withManifest(unzipSync(zip), ({ checksums }) => (checksums['files/gone'] = '0')),
  ],
  ['a missing table', 'damaged', () => withDatabase('DROP TABLE strokes')],
  ['a newer format', 'newer', () => withManifest(unzipSync(zip), (manifest) => (manifest.version += 1))],
  ['a newer database', 'newer', () => withDatabase('PRAGMA user_version = 99')],
  [
    'an entry above its folder',
    'unsafe',
    () => zipSync({ ...unzipSync(zip), 'files/../../x': strToU8('x') }),
  ],
  ['an absolute entry', 'unsafe', () => zipSync({ ...unzipSync(zip), '/tmp/x': strToU8('x') })],
  [
    'a stored path above its folder',
    'unsafe',
    () => withDatabase("UPDATE pages SET backgroundImagePath = '../x'"),
  ],
])('refuses %s', async (_name, fault, make) => {
  await expect(read(await make())).rejects.toMatchObject({ fault });
  expect(await everything()).toEqual(original);
});

it('leaves the workspace as it was when a restore fails part-way', async () => {
  const backup = await read(zip);
  const failing = {
    ...backup,
    filePaths: ['sessions/new/a', 'sessions/new/b'],
    readFile: jest.fn().mockResolvedValueOnce(strToU8('a')).mockRejectedValue(new Error('Disk full')),
  };
  await expect(restoreBackup(failing)).rejects.toThrow('Disk full');
  expect(await everything()).toEqual(original);
});

it('refuses a randomly damaged backup, or reads exactly what was saved', async () => {
  // Most of the zip is the database. Its last bytes hold the manifest and the zip's own directory.
  const place = fc.oneof(fc.nat(zip.length - 1), fc.integer({ min: zip.length - 1000, max: zip.length - 1 }));
  await fc.assert(
    fc.asyncProperty(place, fc.integer({ min: 1, max: 255 }), async (at, flip) => {
      const damaged = zip.slice();
      damaged[at] ^= flip;
      const outcome = await read(damaged).catch((error: unknown) => error);
      if (!(outcome instanceof BackupRefused))
        await restoreBackup(outcome as Awaited<ReturnType<typeof read>>);
      expect(await everything()).toEqual(original);
    }),
    { seed: 7, numRuns: 60 },
  );
});
