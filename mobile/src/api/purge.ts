import { persistedStore } from '../lib/persistedStore';
import { deleteAsOwner } from './session';

/** Kept outside the database, so that it outlives "Delete local data". */
export const usePurge = persistedStore('purge', { owed: false });

let attempt: Promise<void> | undefined;

/** Has the server delete all that it holds of the student's work, if that is owed. */
export async function settlePurge(): Promise<void> {
  if (!usePurge.getState().owed) return;
  attempt ??= deleteAsOwner('/account/content')
    .then(() => void usePurge.setState({ owed: false }))
    .finally(() => (attempt = undefined));
  return attempt;
}

/** A failure leaves the purge owed, and Settings says so. */
export function tryPurge(): void {
  settlePurge().catch(() => undefined);
}

export function owePurge(): void {
  usePurge.setState({ owed: true });
  tryPurge();
}
