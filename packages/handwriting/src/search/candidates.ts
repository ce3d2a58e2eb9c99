import type { Features } from '../geometry/features';
import { groupFeatures } from '../geometry/groupFeatures';
import { groupsEndingAt, type Group } from '../geometry/groups';
import type { TracedLine } from '../geometry/line';
import { SHAPE_FEATURES } from '../geometry/shapeFeatures';
import type { Perceptron } from '../networks/perceptron';
import { bestCovers } from './covers';

export interface Candidate extends Group {
  shape: Features;
  /** The log-odds that it is one whole symbol, from its own ink and what touches it. */
  wholeness: number;
}

/** Groupings this far behind the best, in log-odds, are dropped. */
const OUT_OF_REACH = 11;
/** Rival groups stop being added at this many for each of the best grouping's, since the layout's time grows with their square. */
const SPARE_SHARE = 0.6;

export function* scoreGroup(
  line: TracedLine,
  group: Group,
  grouping: Perceptron,
): Generator<void, Candidate> {
  const features = groupFeatures(line, group);
  yield;
  const { scores } = yield* grouping.run(features);
  return { ...group, shape: features.subarray(0, SHAPE_FEATURES), wholeness: scores[0]! };
}

/** The groups worth a closer look. Some choice of them always takes in each stroke once. */
export function* findCandidates(line: TracedLine, grouping: Perceptron): Generator<void, Candidate[]> {
  const all: Candidate[] = [];
  for (let last = 0; last < line.traces.length; last++) {
    for (const group of groupsEndingAt(line, last)) all.push(yield* scoreGroup(line, group, grouping));
  }
  yield;
  const covers = yield* bestCovers(
    all,
    all.map(({ wholeness }) => wholeness),
    line.traces.length,
  );
  const close = covers.filter(({ score }) => score > covers[0]!.score - OUT_OF_REACH);
  const most = covers[0]!.members.length * (1 + SPARE_SHARE) + 4;
  const kept = new Set<number>();
  for (const { members } of close) if (kept.size < most) members.forEach((member) => kept.add(member));
  return all.filter((_, index) => kept.has(index));
}
