import { entitlementSchema, type Entitlement } from '@whiteboard/contract';
import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../lib/queryClient';
import { cacheEntitlement, clearCachedEntitlement, readCachedEntitlement } from '../storage/entitlementCache';
import { callApi } from './session';

export const entitlementQuery = queryOptions({
  queryKey: ['entitlement'],
  async queryFn(): Promise<Entitlement | null> {
    const entitlement = await callApi({ method: 'GET', path: '/entitlement', reply: entitlementSchema });
    await cacheEntitlement(entitlement);
    return entitlement;
  },
  gcTime: Infinity,
});

export async function loadCachedEntitlement(): Promise<void> {
  const cached = await readCachedEntitlement();
  queryClient.setQueryData(entitlementQuery.queryKey, cached?.entitlement ?? null, {
    updatedAt: cached?.fetchedAt ?? 0,
  });
}

/** When this fails, the cached figures stay. */
export async function refreshEntitlement(): Promise<void> {
  // A fetch that is already under way may have read the figures from before the change.
  await queryClient.cancelQueries(entitlementQuery);
  await queryClient.prefetchQuery(entitlementQuery);
}

export async function forgetEntitlement(): Promise<void> {
  await queryClient.cancelQueries(entitlementQuery);
  await clearCachedEntitlement();
  await loadCachedEntitlement();
}
