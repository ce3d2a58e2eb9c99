import { calculateWithout, type Calculation, type StepCheck } from './calculation';
import { isSameReading } from './sameReading';
import type { TutorTask } from './task';
import { isMaths, isReadable, type ModelContext, type Work } from './work';

/** Each page that is tried as a fresh start costs up to two more runs of the checker. */
const PAGES_TRIED_AFRESH = 12;

/** The index of the first line of working on each of the last pages. */
function pageOpenings({ lines }: Work): number[] {
  const openings = new Map<string, number>();
  lines.forEach((line, index) => {
    if (isReadable(line) && isMaths(line) && !openings.has(line.pageId)) openings.set(line.pageId, index);
  });
  return [...openings.values()].slice(-PAGES_TRIED_AFRESH);
}

/** The latest slip before a line or, if that one rests on others, the first of them. */
function slipBefore({ steps, abandoned }: Calculation, opening: number): number | undefined {
  let slip: number | undefined;
  let at: StepCheck['against'] = steps.findLastIndex(
    ({ verdict }, index) => index < opening && verdict === 'wrong' && !abandoned.has(index),
  );
  for (; typeof at === 'number' && at >= 0; at = steps[at]?.against) {
    if (steps[at]?.verdict === 'wrong') slip = at;
  }
  return slip;
}

const continuesChain = (text: string): boolean => text.trimStart().startsWith('=');

/** Whether the page makes better sense without the earlier lines than as their sequel. */
function standsBetter(afresh: Calculation, whole: Calculation, page: number[], slip: number): boolean {
  const isWrong = ({ steps }: Calculation, at: number): boolean => steps[at]?.verdict === 'wrong';
  if (page.some((at) => isWrong(afresh, at) && !isWrong(whole, at))) return false;
  const opening = page[0]!;
  const { verdict, against } = afresh.steps[opening]!;
  const redoesSlip = verdict === 'follows' && against !== undefined && against === whole.steps[slip]?.against;
  return verdict === 'right' || redoesSlip || (isWrong(whole, opening) && !isWrong(afresh, opening));
}

/** The calculation of a page that starts again, from the top or from just before an earlier page's slip. */
async function freshStart(
  task: TutorTask,
  whole: Calculation,
  opening: number,
  context?: ModelContext,
): Promise<Calculation | undefined> {
  const { lines } = task.work;
  const { pageId, text } = lines[opening]!;
  const slip = slipBefore(whole, opening);
  const labels = whole.parts.map(({ label }) => label);
  const isNewPart =
    labels.length > 1 && new Set(labels).size === labels.length && whole.steps[opening]?.verdict !== 'wrong';
  if (slip === undefined || isNewPart) return undefined;
  const top = lines.findIndex((line, at) => isReadable(line) && isMaths(line) && !whole.abandoned.has(at));
  if (continuesChain(text) && !continuesChain(lines[top]!.text)) return undefined;

  const page = [...lines.keys()].filter((at) => at >= opening && lines[at]!.pageId === pageId);
  for (const from of new Set([top, slip])) {
    const dropped = [...lines.keys()].slice(from, opening).filter((at) => lines[at]!.pageId !== pageId);
    const afresh = await calculateWithout(task, new Set([...whole.abandoned, ...dropped]), context);
    if (isSameReading(text, lines[from]!.text) || standsBetter(afresh, whole, page, slip)) return afresh;
  }
  return undefined;
}

/** Checks the work, taking a page that starts again after a slip as a new attempt. */
export async function calculateAttempts(task: TutorTask, context?: ModelContext): Promise<Calculation> {
  let whole = await calculateWithout(task, new Set(), context);
  for (const opening of pageOpenings(task.work)) {
    const afresh = await freshStart(task, whole, opening, context);
    if (afresh)
      whole = { ...afresh, steps: [...whole.steps.slice(0, opening), ...afresh.steps.slice(opening)] };
  }
  return whole;
}
