import type { Annotation, TutorReply } from '@whiteboard/contract';
import type { Stroke } from '@whiteboard/ink';
import { placeMarks, type WantedMark } from '@whiteboard/ink/marks';
import { newId } from '../../lib/ids';
import type { Snapshot, TutorMark } from '../../storage/tutorRequests';

/** An error's note gets a pin too. A line gets each kind of mark once, however often it is named. */
function wantedMarks(annotations: readonly Annotation[], { pageId, lines }: Snapshot): WantedMark[] {
  const wanted = new Map<string, WantedMark>();
  for (const { kind, note, lineId, ...annotation } of annotations) {
    const line = annotation.pageId === pageId ? lines[lineId - 1] : undefined;
    if (!line) continue;
    for (const each of kind === 'error' && note ? [kind, 'note' as const] : [kind]) {
      wanted.set(`${lineId} ${each}`, { kind: each, line, number: lineId });
    }
  }
  return [...wanted.values()].sort((a, b) => a.number - b.number);
}

/** Marks point at the lines that the tutor saw, and also keep clear of ink that has been added since. */
export async function drawMarks(
  reply: TutorReply,
  snapshots: readonly Snapshot[],
  currentInk: (pageId: string) => Promise<readonly Stroke[]>,
): Promise<TutorMark[]> {
  if ('refusal' in reply) return [];
  const marks: TutorMark[] = [];
  for (const snapshot of snapshots) {
    const { pageId, ink } = snapshot;
    const wanted = wantedMarks(reply.annotations, snapshot);
    if (wanted.length === 0) continue;
    const obstacles = [...new Set([...ink, ...(await currentInk(pageId))])];
    for (const {
      shape,
      strokes,
      wanted: { number },
    } of placeMarks(obstacles, wanted, newId)) {
      marks.push({ pageId, lineId: number, shape, strokes });
    }
  }
  return marks;
}
