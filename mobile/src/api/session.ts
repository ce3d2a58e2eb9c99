import { doneSchema, sessionReplySchema, type SessionReply, type SessionRequest } from '@whiteboard/contract';
import { newId } from '../lib/ids';
import { persistedStore } from '../lib/persistedStore';
import { secrets } from '../storage/secrets';
import { ApiFailure, failureCodeOf } from './failure';
import { exchange, type Call } from './http';

/** `new` has never needed the server: its first call signs in without asking. */
export type SignInStatus = 'new' | 'signed_in' | 'signed_out';

export const useSignIn = persistedStore<{ status: SignInStatus }>('signIn', { status: 'new' });

let renewal: Promise<string> | undefined;

function openSession(body: SessionRequest): Promise<SessionReply> {
  return exchange({ method: 'POST', path: '/auth/session', body, reply: sessionReplySchema });
}

async function deviceKey(): Promise<string> {
  const known = await secrets.get('deviceKey');
  if (known) return known;
  const key = `${newId()}-${newId()}`;
  await secrets.set('deviceKey', key);
  return key;
}

async function dropTokens(): Promise<void> {
  useSignIn.setState({ status: 'signed_out' });
  await Promise.all([secrets.remove('accessToken'), secrets.remove('refreshToken')]);
}

async function obtainTokens(): Promise<string> {
  const refreshToken = await secrets.get('refreshToken');
  const session = await openSession(refreshToken ? { refreshToken } : { deviceKey: await deviceKey() });
  await secrets.set('refreshToken', session.refreshToken);
  await secrets.set('accessToken', session.accessToken);
  useSignIn.setState({ status: 'signed_in' });
  return session.accessToken;
}

/** A refresh token works once, so calls that meet a 401 together share one renewal. */
async function tokenOtherThan(rejected?: string): Promise<string> {
  const stored = await secrets.get('accessToken');
  if (stored && stored !== rejected) return stored;
  renewal ??= obtainTokens().finally(() => (renewal = undefined));
  return renewal;
}

const bearer = (token: string): Record<string, string> => ({ authorization: `Bearer ${token}` });
const isUnauthorized = (error: unknown): boolean => failureCodeOf(error) === 'unauthorized';

/** Calls the server as the signed-in student. After a 401 it refreshes once, then signs out. */
export async function callApi<Reply>(
  call: Call<Reply>,
  headers: Record<string, string> = {},
): Promise<Reply> {
  if (useSignIn.getState().status === 'signed_out') throw new ApiFailure('signed_out');
  const send = (token: string): Promise<Reply> => exchange(call, { ...headers, ...bearer(token) });
  try {
    const token = await tokenOtherThan();
    return await send(token).catch(async (error: unknown) => {
      if (!isUnauthorized(error)) throw error;
      return send(await tokenOtherThan(token));
    });
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
    await dropTokens();
    throw new ApiFailure('signed_out');
  }
}

/** For deletions, which must reach the server whether or not the student is signed in. */
export async function deleteAsOwner(path: string): Promise<void> {
  const key = await secrets.get('deviceKey');
  if (!key) return;
  const { accessToken, refreshToken } = await openSession({ deviceKey: key });
  await exchange({ method: 'DELETE', path, reply: doneSchema }, bearer(accessToken));
  await revoke(accessToken, refreshToken);
}

/** The tokens are gone from the device either way, so a failure here needs no message. */
async function revoke(accessToken: string, refreshToken: string): Promise<void> {
  await exchange(
    { method: 'POST', path: '/auth/sign-out', body: { refreshToken }, reply: doneSchema },
    bearer(accessToken),
  ).catch(() => undefined);
}

export async function signIn(): Promise<void> {
  await tokenOtherThan().catch((error: unknown) => {
    throw isUnauthorized(error) ? new ApiFailure('signed_out') : error;
  });
  useSignIn.setState({ status: 'signed_in' });
}

export async function signOut(): Promise<void> {
  await renewal?.catch(() => undefined);
  const [accessToken, refreshToken] = await Promise.all([
    secrets.get('accessToken'),
    secrets.get('refreshToken'),
  ]);
  await dropTokens();
  if (accessToken && refreshToken) await revoke(accessToken, refreshToken);
}

/** After the server has erased the account: the next call starts a new one. */
export async function forgetAccount(): Promise<void> {
  await dropTokens();
  await secrets.remove('deviceKey');
  useSignIn.setState({ status: 'new' });
}
