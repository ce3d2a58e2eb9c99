/** Longer than a reloading page takes to let go. */
const PATIENCE_MS = 1500;

let claim: Promise<void> | undefined;

/** Only one tab can hold the database's files. This waits its turn, and keeps it until the tab closes. */
export async function claimStorage(onWaiting: () => void): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    navigator.locks.request('workspace', () => new Promise(() => resolve())).catch(reject);
  });
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  await claim.finally(() => clearTimeout(timer));
  // Without this a browser that runs short of space may evict the student's work.
  void navigator.storage.persist();
}
