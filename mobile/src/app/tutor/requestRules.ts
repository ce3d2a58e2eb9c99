import { checksWorking, type Feedback, type HintLevel, type Refusal } from '@whiteboard/contract';
import type { Asked, AskedPage, StoredRequest } from '../../storage/tutorRequests';
import type { NotebookPage } from '../notebook/types';

type LivePage = Pick<NotebookPage, 'id' | 'revision'>;

export const feedbackOf = ({ reply }: StoredRequest): Feedback | undefined =>
  reply && 'text' in reply ? reply : undefined;

export const refusalOf = ({ reply }: StoredRequest): Refusal | undefined =>
  reply && 'refusal' in reply ? reply : undefined;

/** The tutor has asked what some lines say, and gives its verdict once they are answered. */
export const awaitsAnswers = (request: StoredRequest): boolean =>
  Boolean(feedbackOf(request)?.confirm?.length);

/** Well within the day for which the server keeps an exchange. */
const OPEN_FOR_MS = 12 * 3_600_000;

/** Sending the same thing again would spend a check on the question that is waiting for an answer. */
export function isStillOpen(last: StoredRequest, asked: Asked): boolean {
  const isRecent = Date.now() - last.createdAt < OPEN_FOR_MS;
  return isRecent && awaitsAnswers(last) && JSON.stringify(last.asked) === JSON.stringify(asked);
}

export const isUnderWay = ({ state }: StoredRequest): boolean => state === 'sending';

export const askedPageOf = ({ asked }: StoredRequest, pageId: string): AskedPage | undefined =>
  asked.pageRefs.find((ref) => ref.pageId === pageId);

export interface PageStanding {
  /** The page's number today. A deleted page has none. */
  number?: number;
  outdated: boolean;
}

export function standingOf({ pageId, revision }: AskedPage, pages: readonly LivePage[]): PageStanding {
  const index = pages.findIndex(({ id }) => id === pageId);
  return index < 0 ? { outdated: false } : { number: index + 1, outdated: pages[index]!.revision > revision };
}

export function isOutdated({ asked }: StoredRequest, pages: readonly LivePage[]): boolean {
  return asked.pageRefs.some((ref) => standingOf(ref, pages).outdated);
}

/** The last hint that was given on the page as it is now. */
export function lastHint(newestFirst: readonly StoredRequest[], page: LivePage): StoredRequest | undefined {
  return newestFirst.find(
    (request) =>
      request.asked.mode === 'hint' &&
      feedbackOf(request) &&
      !awaitsAnswers(request) &&
      askedPageOf(request, page.id)?.revision === page.revision,
  );
}

/** Hints climb while the page stays as it is, and start again from a nudge once the work has moved on. */
export function nextHintLevel(newestFirst: readonly StoredRequest[], page: LivePage): HintLevel {
  const last = lastHint(newestFirst, page);
  if (!last) return 1;
  return last.asked.hintLevel === 1 ? 2 : 3;
}

/**
 * Whose marks a page shows. It is one request at a time, so marks never cover each other: the one that
 * is open, else the newest. A hint with nothing to point at leaves the last check's marks in place.
 */
export function markingRequest(
  newestFirst: readonly StoredRequest[],
  pageId: string,
  openId?: string,
): StoredRequest | undefined {
  const marking = newestFirst.filter((request) => {
    const feedback = feedbackOf(request);
    if (!feedback || !askedPageOf(request, pageId)) return false;
    return checksWorking(request.asked.mode) || feedback.annotations.some((mark) => mark.pageId === pageId);
  });
  return marking.find(({ id }) => id === openId) ?? marking[0];
}
