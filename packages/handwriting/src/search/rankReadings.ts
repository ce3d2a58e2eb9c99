import type { Group } from '../geometry/groups';
import type { LayoutOutput } from '../networks/layoutNetwork';
import { logSumExp } from '../networks/vectors';
import { LABELS } from '../notation/labels';
import { oddness } from '../notation/oddness';
import type { Reading } from '../notation/reading';
import { toLatex } from '../notation/toLatex';
import { PLACES, toRow } from '../notation/tree';
import { byScore } from './byScore';
import { bestCovers } from './covers';
import { bestLabellings, bestTrees, parentOf, placeOf, rankLabels, type Option } from './trees';

export interface RankedReading extends Reading {
  /** The log of its probability. */
  score: number;
  members: number[];
}

/** One slip in grouping shows in two or three groups' scores, so each counts for less. */
const GROUPING_WEIGHT = 0.5;
const ODDNESS_COST = 3;
const MOST_COVERS = 4;
const MOST_WEIGHED = 48;
const OUT_OF_REACH = 9;

/** Whole readings, best first: a grouping of the strokes, a label for each group, and a tree over them. */
export function* rankReadings(
  groups: readonly Group[],
  strokes: number,
  layout: LayoutOutput,
  expectation: (latex: string) => number,
): Generator<void, RankedReading[]> {
  const labels: Option[][] = [];
  for (const group of layout.groups) {
    labels.push(rankLabels(group.labels));
    yield;
  }
  const covers = yield* bestCovers(
    groups,
    layout.groups.map(({ whole }) => GROUPING_WEIGHT * whole),
    strokes,
  );
  const allCovers = logSumExp(covers.map(({ score }) => score));

  const drafts: { members: number[]; picks: number[]; slots: number[]; score: number }[] = [];
  for (const { members, score } of covers.slice(0, MOST_COVERS)) {
    if (score < allCovers - OUT_OF_REACH) break;
    const trees = yield* bestTrees(layout, members);
    for (const labelling of yield* bestLabellings(members.map((member) => labels[member]!))) {
      for (const tree of trees) {
        drafts.push({
          members,
          picks: labelling.picks,
          slots: tree.picks,
          score: score - allCovers + labelling.score + tree.score,
        });
      }
    }
    drafts.sort(byScore).splice(MOST_WEIGHED);
    yield;
  }

  const readings = new Map<string, RankedReading>();
  let best = -Infinity;
  for (const { members, picks, slots, score: drafted } of drafts) {
    if (drafted < best - OUT_OF_REACH && readings.size > 3) break;
    const symbols = members.map((member, at) => ({
      label: LABELS[picks[at]!]!,
      spaced: layout.groups[member]!.spaced > 0,
      parent: parentOf(slots[at]!),
      place: PLACES[placeOf(slots[at]!)]!,
      strokes: groups[member]!.strokes,
      rivals: labels[member]!.filter(({ pick }) => pick !== picks[at]).map(({ pick }) => LABELS[pick]!),
    }));
    const row = toRow(symbols);
    const latex = toLatex(row);
    const score = drafted - ODDNESS_COST * oddness(row) + expectation(latex);
    const same = readings.get(latex);
    const likelier = same && same.score > score ? same : { latex, symbols, members };
    readings.set(latex, { ...likelier, score: same ? logSumExp([same.score, score]) : score });
    best = Math.max(best, score);
    yield;
  }
  return [...readings.values()].sort(byScore);
}
