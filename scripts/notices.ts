// Writes THIRD-PARTY-NOTICES.md, and the full licence texts that go into the published package.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { HANDWRITING_NOTICE } from './handwritingNotice';
import { ROOT } from './shell';

const NOTICES = 'THIRD-PARTY-NOTICES.md';
const FULL_TEXTS = 'server/dist/THIRD-PARTY-LICENSES.txt';
const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;

interface LockEntry {
  license?: string;
  dev?: boolean;
  link?: boolean;
  dependencies?: Record<string, string>;
}

interface Library {
  name: string;
  licence: string;
  folder: string;
}

const lock: [string, LockEntry][] = Object.entries(
  JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8')).packages,
);
const isInstalledPath = (path: string) => path.includes('node_modules/');

const libraries: Library[] = lock
  .filter(([path, { dev, link }]) => isInstalledPath(path) && !dev && !link)
  .map(([path, { license }]) => ({
    name: path.split('node_modules/').at(-1) ?? path,
    licence: license ?? 'See its licence file',
    folder: join(ROOT, path),
  }));

function summary(): string {
  const ours = lock.filter(([path]) => !isInstalledPath(path));
  const direct = new Set(ours.flatMap(([, { dependencies = {} }]) => Object.keys(dependencies)));
  const rows = libraries
    .filter(({ name }) => direct.has(name))
    .map(({ name, licence }) => `| ${name} | ${licence} |`);
  return `# Third-party notices

The app and the server use the libraries below, each under its own licence. The published package holds
the licence and copyright texts of these, and of every library that they depend on, in
\`${FULL_TEXTS}\`. \`npm run notices\` writes both files.

Some of them carry other projects inside, under those projects' licences: Skia in CanvasKit (BSD-3-Clause),
PDFium in @embedpdf/pdfium (BSD-3-Clause), PostgreSQL in PGlite (PostgreSQL License), SQLite in expo-sqlite
(public domain) and the Figtree typeface (SIL Open Font License 1.1).

| Library | Licence |
| --- | --- |
${[...new Set(rows)].sort().join('\n')}

${HANDWRITING_NOTICE}`;
}

function licenceText({ folder, licence }: Library): string {
  const texts = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE.test(entry.name))
    .map(({ name }) => readFileSync(join(folder, name), 'utf8').trim());
  return texts.join('\n\n') || `${licence}. The package includes no licence file.`;
}

function fullTexts(): string {
  const namesByText = new Map<string, Set<string>>();
  // Binaries for other platforms are in the lock file without being installed.
  for (const library of libraries.filter(({ folder }) => existsSync(folder))) {
    const text = licenceText(library);
    namesByText.set(text, (namesByText.get(text) ?? new Set<string>()).add(library.name));
  }
  return [...namesByText]
    .map(([text, names]) => `${'='.repeat(80)}\n${[...names].join(', ')}\n\n${text}\n`)
    .join('\n');
}

const filepath = join(ROOT, NOTICES);
writeFileSync(filepath, await format(summary(), { ...(await resolveConfig(filepath)), filepath }));
mkdirSync(dirname(join(ROOT, FULL_TEXTS)), { recursive: true });
writeFileSync(join(ROOT, FULL_TEXTS), fullTexts());
