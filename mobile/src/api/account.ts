import { entitlementSchema, type Entitlement, type PurchaseRequest } from '@whiteboard/contract';
import { queryClient } from '../lib/queryClient';
import { cacheEntitlement } from '../storage/entitlementCache';
import { entitlementQuery, forgetEntitlement } from './entitlement';
import { callApi, deleteAsOwner, forgetAccount, signIn } from './session';

/** Has the server verify a purchase and put this account on its plan. */
export async function redeemPurchase(proof: PurchaseRequest): Promise<Entitlement> {
  await signIn();
  const entitlement = await callApi({
    method: 'POST',
    path: '/purchases',
    body: proof,
    reply: entitlementSchema,
  });
  await queryClient.cancelQueries(entitlementQuery);
  await cacheEntitlement(entitlement);
  queryClient.setQueryData(entitlementQuery.queryKey, entitlement);
  return entitlement;
}

export async function eraseAccount(): Promise<void> {
  await deleteAsOwner('/account');
  await forgetAccount();
  await forgetEntitlement();
}
