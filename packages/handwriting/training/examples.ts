import { finish } from '@whiteboard/ink';
import { groupFeatures } from '../src/geometry/groupFeatures';
import { groupOf, groupsEndingAt, type Group } from '../src/geometry/groups';
import { TracedLine } from '../src/geometry/line';
import { pairFeatures, placeFeatures } from '../src/geometry/placeFeatures';
import { shapeFeatures } from '../src/geometry/shapeFeatures';
import type { Perceptron } from '../src/networks/perceptron';
import { LABEL_INDEX, LABELS, LINE_KINDS } from '../src/notation/labels';
import { NO_PARENT, PLACES } from '../src/notation/tree';
import { findCandidates, scoreGroup } from '../src/search/candidates';
import { writeJumble, writeLine } from './grammar/writeLine';
import { compose, type ComposedLine } from './ink/compose';
import type { Library } from './ink/library';
import type { Dice } from './random/dice';

/** Each function gives the bytes of one composed line's examples, laid out as `scripts/train/fit.py` reads them. */
export type Examples = (dice: Dice, library: Library) => ArrayLike<number>[];

const NOT_A_SYMBOL = LABELS.length;
const allGroups = (line: TracedLine): Group[] => line.traces.flatMap((_, last) => groupsEndingAt(line, last));
const symbolAt = ({ symbols }: ComposedLine, group: Group): number =>
  symbols.findIndex(({ strokes }) => strokes.join() === group.strokes.join());

/** Features, then whether the group is a symbol. */
export const groupExamples: Examples = (dice, library) => {
  const { row, kind } = writeLine(dice);
  const composed = compose(dice, library, row, kind);
  const line = new TracedLine(composed.paths);
  return allGroups(line).flatMap((group) => [
    groupFeatures(line, group),
    [symbolAt(composed, group) < 0 ? 0 : 1],
  ]);
};

/** Features, then the label. Half the lines are jumbles, so that rare symbols are seen often. */
export const shapeExamples: Examples = (dice, library) => {
  const { row, kind } = dice.chance(0.5) ? writeJumble(dice) : writeLine(dice);
  const composed = compose(dice, library, row, kind);
  const line = new TracedLine(composed.paths);
  const example = (strokes: readonly number[], label: number): ArrayLike<number>[] => [
    shapeFeatures(
      strokes.map((stroke) => line.traces[stroke]!),
      line.unit * dice.factor(0.2),
    ),
    [label],
  ];
  const mixed = groupsEndingAt(line, dice.whole(0, line.traces.length - 1)).filter(
    (group) =>
      !composed.symbols.some(({ strokes }) => group.strokes.every((stroke) => strokes.includes(stroke))),
  );
  return [
    ...composed.symbols.flatMap(({ strokes, label }) => example(strokes, LABEL_INDEX.get(label)!)),
    ...(mixed.length > 0 ? example(mixed[0]!.strokes, NOT_A_SYMBOL) : []),
  ];
};

/** The number of candidates and the line's kind; each one's shape, place and truth; then every pair. */
export function layoutExamples(grouping: Perceptron): Examples {
  return (dice, library) => {
    const { row, kind } = writeLine(dice);
    const composed = compose(dice, library, row, kind);
    const line = new TracedLine(composed.paths);
    const candidates = finish(findCandidates(line, grouping));
    const positions = composed.symbols.map(({ strokes }) => {
      const found = candidates.findIndex((candidate) => candidate.strokes.join() === strokes.join());
      return found >= 0
        ? found
        : candidates.push(finish(scoreGroup(line, groupOf(line, strokes), grouping))) - 1;
    });
    const places = placeFeatures(
      line,
      candidates,
      candidates.map(({ wholeness }) => wholeness),
    );
    const truths = candidates.map((_, index) => {
      const symbol = composed.symbols[positions.indexOf(index)];
      if (!symbol) return [NOT_A_SYMBOL, 0, 0, 0];
      const parent = symbol.parent === NO_PARENT ? index : positions[symbol.parent]!;
      return [LABEL_INDEX.get(symbol.label)!, parent, PLACES.indexOf(symbol.place), Number(symbol.spaced)];
    });
    return [
      [candidates.length, LINE_KINDS.indexOf(kind)],
      ...candidates.flatMap(({ shape }, index) => [shape, places[index]!, truths[index]!]),
      ...candidates.flatMap((group) => candidates.map((other) => pairFeatures(line, group, other))),
    ];
  };
}
