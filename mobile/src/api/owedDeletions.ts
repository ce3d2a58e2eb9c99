import pLimit from 'p-limit';
import { persistedStore } from '../lib/persistedStore';
import { useConsent } from '../storage/consent';
import { failureCodeOf } from './failure';
import { deleteAsOwner } from './session';

/** Sources and sets that the server has yet to delete. Kept outside the database, to outlive "Delete local data". */
export const useOwedDeletions = persistedStore<{ paths: string[] }>('owedDeletions', { paths: [] });

const inTurn = pLimit(1);

async function settle(): Promise<void> {
  for (const path of useOwedDeletions.getState().paths) {
    // Without consent, the purge that withdrawing it set off has taken everything or still will.
    if (useConsent.getState().aiAllowed) {
      await deleteAsOwner(path).catch((error: unknown) => {
        if (failureCodeOf(error) !== 'not_found') throw error;
      });
    }
    useOwedDeletions.setState(({ paths }) => ({ paths: paths.filter((owed) => owed !== path) }));
  }
}

/** Never rejects: what fails stays owed. */
export function tryOwedDeletions(): Promise<void> {
  return inTurn(settle).catch(() => undefined);
}

export function oweDeletion(collection: 'sources' | 'sets', remoteId: string): void {
  useOwedDeletions.setState(({ paths }) => ({ paths: [...paths, `/${collection}/${remoteId}`] }));
  void tryOwedDeletions();
}
