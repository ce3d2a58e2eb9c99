import { errorReplySchema, LIMITS } from '@whiteboard/contract';
import { getNetworkStateAsync } from 'expo-network';
import type { ZodType } from 'zod';
import type { FailureCode } from '../lib/failureCode';
import { apiUrl } from '../lib/serverSettings';
import { ApiFailure } from './failure';

export interface Outgoing {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

/** Puts a request on the wire. An upload brings its own, to report progress. */
export type Transport = (outgoing: Outgoing) => Promise<{ status: number; text: string }>;

export interface Call<Reply> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  reply: ZodType<Reply>;
  signal?: AbortSignal;
  timeoutMs?: number;
  transport?: Transport;
}

const fetchTransport: Transport = async ({ url, ...init }) => {
  const response = await fetch(url, init);
  return { status: response.status, text: await response.text() };
};

/** For replies that are not ours, such as a proxy's error page. */
const CODES_BY_STATUS: Record<number, FailureCode> = {
  401: 'unauthorized',
  429: 'rate_limited',
  502: 'unavailable',
  503: 'unavailable',
  504: 'timeout',
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One exchange with the server. It fails only with an `ApiFailure`. */
export async function exchange<Reply>(
  call: Call<Reply>,
  headers: Record<string, string> = {},
): Promise<Reply> {
  if ((await getNetworkStateAsync()).isConnected === false) throw new ApiFailure('offline');
  if (call.signal?.aborted) throw new ApiFailure('cancelled');

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, call.timeoutMs ?? LIMITS.appTimeoutMs);
  call.signal?.addEventListener('abort', abort);
  const body = call.body === undefined ? undefined : JSON.stringify(call.body);
  const { status, text } = await (call.transport ?? fetchTransport)({
    url: apiUrl + call.path,
    method: call.method,
    headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
    body,
    signal: controller.signal,
  })
    .catch(() => {
      if (call.signal?.aborted) throw new ApiFailure('cancelled');
      throw new ApiFailure(controller.signal.aborted ? 'timeout' : 'unreachable');
    })
    .finally(() => {
      clearTimeout(timer);
      call.signal?.removeEventListener('abort', abort);
    });

  if (status >= 400) {
    const reply = errorReplySchema.safeParse(parseJson(text)).data;
    throw new ApiFailure(reply?.code ?? CODES_BY_STATUS[status] ?? 'internal', reply);
  }
  const parsed = call.reply.safeParse(parseJson(text));
  if (!parsed.success) throw new ApiFailure('internal');
  return parsed.data;
}
