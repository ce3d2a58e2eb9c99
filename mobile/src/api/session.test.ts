import { entitlementSchema, feedbackSchema, LIMITS } from '@whiteboard/contract';
import type { StandIn } from '@whiteboard/contract/stand-in';
import { getNetworkStateAsync } from 'expo-network';
import { answerConsent, withdrawConsent } from '../app/consent/consent';
import { hasConsent, learnRecipient } from '../storage/consent';
import { readCachedEntitlement } from '../storage/entitlementCache';
import { connectStandIn, freshWorkspace } from '../testing/harness';
import { callAi } from './aiCall';
import { settlePurge, usePurge } from './purge';
import { callApi, forgetAccount, signIn, signOut, useSignIn } from './session';

let standIn: StandIn;
const paths = () => standIn.calls.map(({ method, path }) => `${method} ${path}`);
const readPlan = () => callApi({ method: 'GET', path: '/entitlement', reply: entitlementSchema });
const askHint = (timeoutMs: number = LIMITS.appTimeoutMs) =>
  callAi({
    method: 'POST',
    path: '/tutor',
    body: { id: 'r', mode: 'hint', pageRefs: [{ pageId: 'p', revision: 1 }] },
    reply: feedbackSchema,
    timeoutMs,
  });
const until = async (done: () => boolean) => {
  while (!done()) await new Promise((resolve) => setTimeout(resolve, 1));
};

beforeEach(async () => {
  await freshWorkspace();
  await forgetAccount();
  standIn = connectStandIn();
  withdrawConsent();
  await settlePurge();
});

it('sends nothing without consent', async () => {
  await expect(askHint()).rejects.toMatchObject({ code: 'no_consent' });
  expect(paths()).toEqual([]);
});

it('sends nothing offline', async () => {
  answerConsent(true);
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });
  await expect(askHint()).rejects.toMatchObject({ code: 'offline' });
  expect(paths()).toEqual([]);
});

it('signs in once for calls made together', async () => {
  await Promise.all([readPlan(), readPlan(), readPlan()]);
  expect(paths().filter((path) => path === 'POST /auth/session')).toHaveLength(1);
});

it('refreshes once after a 401, then is signed out until the student signs in to the same account', async () => {
  standIn.fault = 'unauthorized';
  await expect(readPlan()).rejects.toMatchObject({ code: 'signed_out' });
  await expect(readPlan()).rejects.toMatchObject({ code: 'signed_out' });
  expect(paths()).toEqual([
    'POST /auth/session',
    'GET /entitlement',
    'POST /auth/session',
    'GET /entitlement',
  ]);
  expect(standIn.calls[2].body).toHaveProperty('refreshToken');

  standIn.fault = undefined;
  await signIn();
  expect(standIn.calls[4].body).toEqual(standIn.calls[0].body);
  await expect(readPlan()).resolves.toMatchObject({ plan: 'free' });
});

it('times out', async () => {
  answerConsent(true);
  standIn.fault = 'timeout';
  await expect(askHint(20)).rejects.toMatchObject({ code: 'timeout' });
});

it('fetches and caches the allowance before it reports a spent one', async () => {
  answerConsent(true);
  standIn.entitlement.checksUsed = 20;
  await expect(askHint()).rejects.toMatchObject({ code: 'limit_reached' });
  expect((await readCachedEntitlement())?.entitlement.checksUsed).toBe(20);
});

it('cancels a request in flight and purges when consent is withdrawn', async () => {
  answerConsent(true);
  standIn.fault = 'timeout';
  const request = askHint();
  await until(() => paths().includes('POST /tutor'));
  withdrawConsent();
  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  await settlePurge();
  expect(paths()).toContain('DELETE /account/content');
});

it('keeps a purge owed while offline and signed out, and settles it before any new request', async () => {
  answerConsent(true);
  await askHint();
  await signOut();
  standIn.fault = 'offline';
  withdrawConsent();
  await expect(settlePurge()).rejects.toMatchObject({ code: 'unreachable' });
  expect(usePurge.getState().owed).toBe(true);

  standIn.fault = undefined;
  standIn.calls.length = 0;
  answerConsent(true);
  await expect(askHint()).rejects.toMatchObject({ code: 'signed_out' });
  expect(paths()).toContain('DELETE /account/content');
  expect(usePurge.getState().owed).toBe(false);
  expect(useSignIn.getState().status).toBe('signed_out');
});

it('needs consent again when the recipient changes', () => {
  answerConsent(true);
  learnRecipient('Anthropic');
  expect(hasConsent()).toBe(false);
  answerConsent(true);
  expect(hasConsent()).toBe(true);
});
