import { entitlementQuery } from '../../api/entitlement';
import { owePurge } from '../../api/purge';
import { useConsent } from '../../app/consent';
import { queryClient } from '../../lib/queryClient';
import { cacheEntitlement, clearCachedEntitlement } from '../../storage/entitlementCache';
import { flushAllSaves } from '../notebook/autosave';

/** Runs a wipe or a restore, and brings everything that remembers the old workspace up to date. */
export async function replaceWorkspace(replace: () => Promise<void>): Promise<void> {
  await flushAllSaves();
  try {
    await replace();
    // The server's copies belong to the old workspace. Sources that are still wanted are sent again for free.
    if (useConsent.getState().aiAllowed) owePurge();
    // The allowance belongs to this device's account, whatever the backup held.
    const entitlement = queryClient.getQueryData(entitlementQuery.queryKey);
    await (entitlement ? cacheEntitlement(entitlement) : clearCachedEntitlement());
  } finally {
    await queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey[0] !== entitlementQuery.queryKey[0],
    });
  }
}
