import { entitlementSchema, type Entitlement } from '@whiteboard/contract';
import { database } from './database';

export async function readCachedEntitlement(): Promise<
  { entitlement: Entitlement; fetchedAt: number } | undefined
> {
  const row = await database.first<{ json: string; fetchedAt: number }>(
    'SELECT json, fetchedAt FROM entitlement WHERE json_valid(json)',
  );
  const entitlement = row && entitlementSchema.safeParse(JSON.parse(row.json)).data;
  return entitlement ? { entitlement, fetchedAt: row.fetchedAt } : undefined;
}

export async function cacheEntitlement(entitlement: Entitlement): Promise<void> {
  await database.run('INSERT OR REPLACE INTO entitlement (id, json, fetchedAt) VALUES (1, ?, ?)', [
    JSON.stringify(entitlement),
    Date.now(),
  ]);
}

export async function clearCachedEntitlement(): Promise<void> {
  await database.run('DELETE FROM entitlement');
}
