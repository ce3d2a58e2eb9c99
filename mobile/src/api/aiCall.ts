import { RECIPIENT_HEADER } from '@whiteboard/contract';
import { hasConsent, learnRecipient, useConsent } from '../storage/consent';
import { refreshEntitlement } from './entitlement';
import { ApiFailure, mayHaveBeenAnswered } from './failure';
import type { Call } from './http';
import { settlePurge } from './purge';
import { callApi } from './session';

export interface AiCall<Reply> extends Call<Reply> {
  /** The call can cost a credit, so the allowance is fetched again after it. */
  charged?: boolean;
}

/** The only way out for a student's work: it needs consent, and withdrawing consent cancels it. */
export async function callAi<Reply>(call: AiCall<Reply>): Promise<Reply> {
  if (!hasConsent()) throw new ApiFailure('no_consent');
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  if (call.signal?.aborted) abort();
  call.signal?.addEventListener('abort', abort);
  const stopWatching = useConsent.subscribe(({ aiAllowed }) => aiAllowed || abort());
  try {
    // A purge that ran later would take this request's work with it.
    await settlePurge();
    const recipient = useConsent.getState().agreedRecipient ?? '';
    const reply = await callApi({ ...call, signal: controller.signal }, { [RECIPIENT_HEADER]: recipient });
    if (call.charged) void refreshEntitlement();
    return reply;
  } catch (error) {
    if (error instanceof ApiFailure) {
      if (error.code === 'limit_reached') await refreshEntitlement();
      if (call.charged && mayHaveBeenAnswered(error.code) && hasConsent()) void refreshEntitlement();
      if (error.code === 'recipient_changed' && error.reply?.recipient) learnRecipient(error.reply.recipient);
    }
    throw error;
  } finally {
    stopWatching();
    call.signal?.removeEventListener('abort', abort);
  }
}
