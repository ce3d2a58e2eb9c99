import { decodeStroke, encodeStroke } from '@whiteboard/ink';
import { savePages, type PageUpdate } from '../../storage/pages';
import { currentWorkspace } from './workspace';

const KEY = 'unsavedInk';

type Packed = Omit<PageUpdate, 'written'> & {
  written: { order: number; createdRevision: number; ink: number[] }[];
};

const pack = ({ written, ...page }: PageUpdate): Packed => ({
  ...page,
  written: written.map((stroke) => ({
    order: stroke.order,
    createdRevision: stroke.createdRevision,
    ink: [...encodeStroke(stroke)],
  })),
});

const unpack = ({ written, ...page }: Packed): PageUpdate => ({
  ...page,
  written: written.flatMap(({ ink, ...place }) => {
    const stroke = decodeStroke(Uint8Array.from(ink));
    return stroke ? [{ ...stroke, ...place }] : [];
  }),
});

/** A closing tab does not wait for the database, but local storage is written there and then. */
function setAside() {
  const updates = currentWorkspace().notebooks.unsavedUpdates();
  if (updates.length > 0) localStorage.setItem(KEY, JSON.stringify(updates.map(pack)));
}

async function takeBack() {
  const text = localStorage.getItem(KEY);
  // Removed first: if it were replayed at some later start, it would overwrite newer work.
  localStorage.removeItem(KEY);
  if (text) await savePages((JSON.parse(text) as Packed[]).map(unpack));
}

const saveIfHidden = () => document.hidden && void currentWorkspace().notebooks.saveAll();
const dropIfResumed = ({ persisted }: PageTransitionEvent) => persisted && localStorage.removeItem(KEY);

/** Stores what the last tab left unsaved. From now on, saves at once when this one is hidden or closed. */
export async function guardInk(): Promise<void> {
  document.addEventListener('visibilitychange', saveIfHidden);
  addEventListener('pagehide', setAside);
  addEventListener('pageshow', dropIfResumed);
  // The rest of the workspace must open even if these last strokes cannot be stored.
  await takeBack().catch(() => undefined);
}
