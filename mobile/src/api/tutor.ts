import {
  doneSchema,
  tutorReplySchema,
  type RecheckRequest,
  type ReportRequest,
  type TutorReply,
  type TutorRequest,
} from '@whiteboard/contract';
import { callAi } from './aiCall';

export function askTutor(body: TutorRequest, signal: AbortSignal): Promise<TutorReply> {
  return callAi({ method: 'POST', path: '/tutor', body, reply: tutorReplySchema, signal, charged: true });
}

export function recheckLines(
  requestId: string,
  body: RecheckRequest,
  signal: AbortSignal,
): Promise<TutorReply> {
  return callAi({
    method: 'POST',
    path: `/tutor/${requestId}/recheck`,
    // It is free, but the check is given back if the exchange ends with nothing decided.
    charged: true,
    body,
    signal,
    reply: tutorReplySchema,
  });
}

export async function reportFeedback(body: ReportRequest): Promise<void> {
  await callAi({ method: 'POST', path: '/reports', body, reply: doneSchema });
}
