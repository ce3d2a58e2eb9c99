import { randomUUID } from 'node:crypto';
import type { Entitlement, SessionReply } from '@whiteboard/contract';

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

export interface CallOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on the reply's shape themselves
type Json = any;

/** Calls the server at `url` over HTTP. A FormData body goes as multipart, and any other as JSON. */
export function apiClient(url: string, accessToken?: string) {
  async function call<Body>(method: string, path: string, body: unknown, options: CallOptions = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      signal: options.signal,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...options.headers,
      },
    });
    const { status, headers } = response;
    return { status, headers, body: await response.json() } as Answer<Body>;
  }
  return {
    get: <Body = Json>(path: string, options?: CallOptions) => call<Body>('GET', path, undefined, options),
    post: <Body = Json>(path: string, body?: unknown, options?: CallOptions) =>
      call<Body>('POST', path, body, options),
    delete: <Body = Json>(path: string, options?: CallOptions) =>
      call<Body>('DELETE', path, undefined, options),
    entitlement: async () => (await call<Entitlement>('GET', '/entitlement', undefined)).body,
  };
}

/** Signs in as a new student, or as the one who holds `deviceKey`. */
export async function signIn(url: string, deviceKey: string = randomUUID()) {
  const { status, body } = await apiClient(url).post<SessionReply>('/auth/session', { deviceKey });
  if (status !== 200) throw new Error(`Sign-in answered ${status}: ${JSON.stringify(body)}`);
  return { ...body, ...apiClient(url, body.accessToken), deviceKey };
}

export type TestStudent = Awaited<ReturnType<typeof signIn>>;
