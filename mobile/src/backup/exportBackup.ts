import { ImageFormat } from '@shopify/react-native-skia';
import { pageToSvg, type SvgPage } from '@whiteboard/ink';
import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';
import { loadBackground } from '../canvas/background';
import { database } from '../storage/database';
import { files } from '../storage/files';
import { loadStrokes } from '../storage/strokes';
import { archives } from './archives';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  checksumOf,
  DATABASE_PATH,
  FILES_FOLDER,
  MANIFEST_PATH,
  PAGES_FOLDER,
  type Manifest,
} from './format';

interface PageRow {
  id: string;
  position: number;
  backgroundImagePath: string | null;
  sessionId: string;
  title: string;
}

const PHOTO_QUALITY = 85;
const TITLE_IN_FOLDER_NAME = 40;

/** A name that every file system takes. The id keeps sessions of one title apart. */
function svgPath({ title, sessionId, position }: PageRow): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  const name = Array.from(words).slice(0, TITLE_IN_FOLDER_NAME).join('').trim();
  return `${PAGES_FOLDER}${`${name} ${sessionId.slice(0, 8)}`.trim()}/page-${position + 1}.svg`;
}

/** A picture that cannot be read must not stop the rest of the work from being backed up. */
async function embeddedPhoto(path: string | null): Promise<SvgPage['background']> {
  const image = path ? (await loadBackground(path).catch(() => undefined))?.image : undefined;
  if (!image) return undefined;
  const href = `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, PHOTO_QUALITY)}`;
  const photo = { href, width: image.width(), height: image.height() };
  image.dispose();
  return photo;
}

/** Builds the backup zip and hands it to the user. Progress runs from 0 to 1. */
export async function exportBackup(onProgress: (share: number) => void): Promise<void> {
  const archive = archives.create();
  const now = new Date();
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    checksums: {},
  };
  async function addChecked(path: string, bytes: Uint8Array): Promise<void> {
    manifest.checksums[path] = await checksumOf(bytes);
    await archive.add(path, bytes);
  }

  await addChecked(DATABASE_PATH, await database.serialize());
  const paths = await files.list();
  const pages = await database.all<PageRow>(
    'SELECT pages.id, position, backgroundImagePath, sessionId, title FROM pages JOIN sessions ON sessions.id = sessionId',
  );
  let done = 0;
  const advance = (): void => onProgress(++done / (paths.length + pages.length + 1));

  for (const path of paths) {
    await addChecked(FILES_FOLDER + path, await files.read(path));
    advance();
  }
  const inkOf = (page?: PageRow) => page && loadStrokes(page.id);
  let upcoming = inkOf(pages[0]);
  for (const [index, page] of pages.entries()) {
    const strokes = (await upcoming)?.strokes ?? [];
    // The database reads the next page on its own thread while this one is drawn.
    upcoming = inkOf(pages[index + 1]);
    await archive.add(
      svgPath(page),
      strToU8(pageToSvg({ strokes, background: await embeddedPhoto(page.backgroundImagePath) })),
    );
    advance();
  }
  await archive.add(MANIFEST_PATH, strToU8(JSON.stringify(manifest, null, 2)));
  await archive.share(`study-whiteboard-${format(now, 'yyyy-MM-dd')}.zip`);
}
