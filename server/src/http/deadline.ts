import type { FastifyReply } from 'fastify';
import type { Settings } from '../config/settings';
import { ApiError, cancelled } from './ApiError';

/** Gives `work` a signal that aborts, with an ApiError, at the request's deadline or when its caller leaves. */
export async function withDeadline<Result>(
  { settings }: { settings: Settings },
  response: FastifyReply,
  work: (signal: AbortSignal, abort: (reason: ApiError) => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (reason: ApiError) => controller.abort(reason);
  const onDisconnect = () => abort(cancelled());
  const timer = setTimeout(
    () => abort(new ApiError('timeout', 'The request took too long. Nothing was charged.')),
    Math.max(0, settings.deadlineMs - response.elapsedTime),
  );
  if (response.raw.destroyed) onDisconnect();
  response.raw.once('close', onDisconnect);
  try {
    return await work(controller.signal, abort);
  } catch (error) {
    // Libraries wrap an abort in errors of their own.
    throw controller.signal.aborted ? controller.signal.reason : error;
  } finally {
    clearTimeout(timer);
    response.raw.off('close', onDisconnect);
  }
}

/** Rejects as soon as the signal aborts, even if `work` ignores it. */
export function untilAborted<Result>(
  signal: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const onAbort = () => reject(signal.reason);
    signal.addEventListener('abort', onAbort, { once: true });
    work(signal)
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', onAbort));
  });
}
