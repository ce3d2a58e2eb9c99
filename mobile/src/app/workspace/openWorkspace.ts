import { loadCachedEntitlement } from '../../api/entitlement';
import { i18n } from '../../lib/i18n';
import { persistedStoresLoaded } from '../../lib/persistedStore';
import { database } from '../../storage/database';
import { migrate } from '../../storage/migrations';
import { createSession } from '../../storage/sessions';
import { guardInk } from './guardInk';

/** Readies the device's data. On the first launch it returns the id of the welcome problem. */
export async function openWorkspace(): Promise<string | undefined> {
  const [foundVersion] = await Promise.all([migrate(database), persistedStoresLoaded()]);
  await guardInk();
  await loadCachedEntitlement();
  if (foundVersion > 0) return undefined;
  return createSession({
    title: i18n.t('welcome.title'),
    problemText: i18n.t('welcome.problem'),
    subject: 'maths',
    origin: 'welcome',
  });
}
