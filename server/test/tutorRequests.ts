import { randomUUID } from 'node:crypto';
import type { Feedback, PageLine, PageRef, TutorMode, TutorRequest } from '@whiteboard/contract';
import { PNG } from 'pngjs';

export const PROBLEM = 'Solve $2x + 3 = 11$.';

export const blankPng = (width = 8, height = 8) =>
  PNG.sync.write(new PNG({ width, height })).toString('base64');

/** A page with one line of ink for each entry: typed by the student, or only written when it is null. */
export function pageOf(texts: (string | null)[], pageId = 'p1'): PageRef {
  const lines = texts.map((text, index): PageLine => ({
    id: index + 1,
    box: { x: 100, y: 100 + 80 * index, width: 300, height: 50 },
    text: text ?? undefined,
  }));
  return { pageId, revision: 1, lines };
}

export const inkPage = (lineCount: number, pageId?: string) => pageOf(Array(lineCount).fill(null), pageId);

export function tutorRequest(
  mode: TutorMode,
  pages: PageRef | PageRef[],
  rest: Partial<TutorRequest> = {},
): TutorRequest {
  const image = Array.isArray(pages) ? pages.map(() => blankPng()) : blankPng();
  return { id: randomUUID(), mode, text: PROBLEM, image, pageRefs: [pages].flat(), ...rest };
}

export const verdictsOf = ({ lines }: Feedback) =>
  lines.map(({ verdict, by }) => (by === 'model' ? `${verdict}?` : verdict));

export const marksOf = ({ annotations }: Feedback) =>
  annotations.map(({ lineId, kind }) => `${lineId} ${kind}`);

export const askedOf = ({ confirm = [] }: Feedback) => confirm.map(({ id }) => id);

/** A page as the device read it: each line's reading, with its confidence unless that is high. */
export function readPage(readings: (string | [string, number])[], pageId?: string): PageRef {
  const page = inkPage(readings.length, pageId);
  readings.forEach((reading, index) => {
    const [text, confidence] = typeof reading === 'string' ? [reading, 0.99] : reading;
    page.lines![index]!.reading = { text, confidence };
  });
  return page;
}
