import { logSoftmax, logSumExp } from '../networks/vectors';
import type { LayoutOutput } from '../networks/layoutNetwork';
import { NO_PARENT, PLACES } from '../notation/tree';
import { byScore } from './byScore';

/** A parent and a place on it, as one number. The line's start is the slot before all others. */
export type Slot = number;
const START: Slot = NO_PARENT * PLACES.length;
export const parentOf = (slot: Slot): number => Math.floor(slot / PLACES.length);
export const placeOf = (slot: Slot): number => slot - parentOf(slot) * PLACES.length;

export interface Choice {
  /** What each symbol was given: a label or a slot. */
  picks: number[];
  score: number;
}

export interface Option {
  pick: number;
  score: number;
}

const BEAM = 16;
const BRANCHES = 4;
const TOO_UNLIKELY = 11;

/** Settles the surest symbols first, so that a doubtful one takes what they leave. */
function* choose(
  options: readonly Option[][],
  isAllowed: (picks: readonly (number | undefined)[], symbol: number, pick: number) => boolean,
): Generator<void, Choice[]> {
  const order = options
    .map((_, symbol) => symbol)
    .sort((a, b) => options[b]![0]!.score - options[a]![0]!.score);
  let beam: Choice[] = [{ picks: new Array<number>(options.length), score: 0 }];
  for (const symbol of order) {
    const next: Choice[] = [];
    for (const { picks, score } of beam) {
      let taken = 0;
      let best = 0;
      for (const option of options[symbol]!) {
        if (taken === BRANCHES || (taken > 0 && option.score < best - TOO_UNLIKELY)) break;
        if (!isAllowed(picks, symbol, option.pick)) continue;
        if (taken++ === 0) best = option.score;
        const more = picks.slice();
        more[symbol] = option.pick;
        next.push({ picks: more, score: score + option.score });
      }
    }
    beam = next.sort(byScore).slice(0, BEAM);
    yield;
  }
  return beam;
}

function keepsATree(slots: readonly (Slot | undefined)[], symbol: number, slot: Slot): boolean {
  if (slots.includes(slot)) return false;
  for (
    let above: Slot | undefined = slot;
    above !== undefined && above !== START;
    above = slots[parentOf(above)]
  ) {
    if (parentOf(above) === symbol) return false;
  }
  return true;
}

/** The likeliest ways to hang these groups from each other as one tree. */
export function* bestTrees(
  { groups, link }: LayoutOutput,
  members: readonly number[],
): Generator<void, Choice[]> {
  const options: Option[][] = [];
  for (const child of members) {
    const own: Option[] = [{ pick: START, score: groups[child]!.first }];
    for (const [symbol, parent] of members.entries()) {
      if (parent === child) continue;
      const scores = link(child, parent);
      for (let place = 0; place < PLACES.length; place++)
        own.push({ pick: symbol * PLACES.length + place, score: scores[place]! });
      if (symbol % 16 === 0) yield;
    }
    const total = logSumExp(own.map(({ score }) => score));
    for (const option of own) option.score -= total;
    options.push(own.sort(byScore));
  }
  return yield* choose(options, keepsATree);
}

const RIVALS = 7;

export function rankLabels(scores: number[]): Option[] {
  const ranked: Option[] = [];
  logSoftmax(scores).forEach((score, pick) => {
    if (ranked.length > RIVALS && score <= ranked[RIVALS]!.score) return;
    const after = ranked.findIndex((option) => option.score < score);
    ranked.splice(after < 0 ? ranked.length : after, 0, { pick, score });
  });
  return ranked.slice(0, RIVALS + 1);
}

export const bestLabellings = (ranked: readonly Option[][]): Generator<void, Choice[]> =>
  choose(ranked, () => true);
