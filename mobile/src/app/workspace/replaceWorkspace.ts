import { entitlementQuery } from '../../api/entitlement';
import { owePurge } from '../../api/purge';
import { queryClient } from '../../lib/queryClient';
import { useConsent } from '../../storage/consent';
import { cacheEntitlement, clearCachedEntitlement } from '../../storage/entitlementCache';
import { currentWorkspace, startNewWorkspace } from './workspace';

/**
 * Runs a wipe or a restore, with the old workspace closed. `replace` calls back once the database has
 * changed: a failure before that leaves the old workspace as it was.
 */
export async function replaceWorkspace(replace: (onReplaced: () => void) => Promise<void>): Promise<void> {
  const old = currentWorkspace();
  let replaced = false;
  await old.close();
  try {
    await replace(() => (replaced = true));
    // The server's copies belong to the old workspace. Sources that are still wanted are sent again for free.
    if (useConsent.getState().aiAllowed) owePurge();
    // The allowance belongs to this device's account, whatever the backup held.
    const entitlement = queryClient.getQueryData(entitlementQuery.queryKey);
    await (entitlement ? cacheEntitlement(entitlement) : clearCachedEntitlement());
  } finally {
    if (replaced) startNewWorkspace();
    else old.reopen();
    await queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey[0] !== entitlementQuery.queryKey[0],
    });
  }
}
