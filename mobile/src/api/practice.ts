import {
  answerCheckReplySchema,
  doneSchema,
  followUpReplySchema,
  setReplySchema,
  sourcePageReplySchema,
  sourceReplySchema,
  type AnswerCheckReply,
  type FollowUpReply,
  type RestoreSetRequest,
  type SetReply,
  type SetRequest,
  type SourcePageReply,
  type SourceReply,
} from '@whiteboard/contract';
import type { FollowUp } from '../storage/practice';
import type { Source } from '../storage/sources';
import { callAi } from './aiCall';
import { formWithFile } from './filePart';
import { uploadTransport } from './uploadTransport';

/** Enough for the largest source on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

/** The file's own name stays on the device: the server needs only its type. */
export async function postSource(
  { localPath, kind }: Source,
  onProgress: (share: number) => void,
  signal: AbortSignal,
): Promise<SourceReply> {
  return callAi({
    method: 'POST',
    path: '/sources',
    reply: sourceReplySchema,
    transport: uploadTransport(await formWithFile(localPath, `source.${kind}`), onProgress),
    timeoutMs: UPLOAD_TIMEOUT_MS,
    signal,
  });
}

export function getSourcePage(
  remoteId: string,
  page: number,
  signal?: AbortSignal,
): Promise<SourcePageReply> {
  return callAi({
    method: 'GET',
    path: `/sources/${remoteId}/pages/${page}`,
    reply: sourcePageReplySchema,
    signal,
  });
}

export function postSet(body: SetRequest, signal?: AbortSignal): Promise<SetReply> {
  return callAi({ method: 'POST', path: '/sets', body, reply: setReplySchema, charged: true, signal });
}

export async function postSetCopy(body: RestoreSetRequest, signal?: AbortSignal): Promise<void> {
  await callAi({ method: 'POST', path: '/sets/restore', body, reply: doneSchema, signal });
}

export function postFollowUp(
  questionId: string,
  relation: FollowUp,
  id: string,
  signal?: AbortSignal,
): Promise<FollowUpReply> {
  const path = `/questions/${questionId}/${relation}`;
  return callAi({ method: 'POST', path, body: { id }, reply: followUpReplySchema, charged: true, signal });
}

export function postAnswer(answer: string, answerKey: string): Promise<AnswerCheckReply> {
  return callAi({
    method: 'POST',
    path: '/answers/check',
    body: { answer, answerKey },
    reply: answerCheckReplySchema,
  });
}
