import { LIMITS, type TutorRequest } from '@whiteboard/contract';
import type { StoredRequest } from '../../storage/tutorRequests';
import { replyText } from './feedbackLines';

type Thread = NonNullable<TutorRequest['thread']>;

/** The conversation up to and including a request's reply, or as much of its end as the server takes. */
export function threadThrough(request: StoredRequest): Thread {
  const { thread = [], ask = '' } = request.asked;
  const turns: Thread = [
    ...thread,
    { from: 'student', text: ask },
    { from: 'tutor', text: replyText(request) },
  ];
  return turns
    .filter(({ text }) => text.trim())
    .slice(-LIMITS.threadTurns)
    .map(({ from, text }) => ({ from, text: text.slice(0, LIMITS.threadTurnLength) }));
}
