import { logSize, squash, toBytes, type Features } from './features';
import type { Group } from './groups';
import type { TracedLine } from './line';
import { around, gapAcross, heightOf, middleX, middleY, quantile, widthOf } from './trace';

export const PLACE_FEATURES = 12;
export const PAIR_FEATURES = 20;

/** Each group's size and place in its line, with the log-odds that it is a whole symbol. */
export function placeFeatures(
  line: TracedLine,
  groups: readonly Group[],
  wholeness: readonly number[],
): Features[] {
  const { traces, unit } = line;
  const whole = around(traces);
  const middle = quantile(traces.map(middleY), 0.5);
  return groups.map((group, index) =>
    toBytes([
      logSize(widthOf(group) / unit),
      logSize(heightOf(group) / unit),
      squash((group.top - middle) / unit),
      squash((group.bottom - middle) / unit),
      2 / (1 + (group.left - whole.left) / unit),
      2 / (1 + (whole.right - group.right) / unit),
      group.strokes[0] === 0 ? 1 : 0,
      group.strokes.at(-1) === traces.length - 1 ? 1 : 0,
      group.strokes.length - 1,
      Math.tanh(wholeness[index]! / 5) * 2,
      squash(line.spacing),
      Math.log(traces.length) - 2,
    ]),
  );
}

/** Where `other` stands as seen from `group`. */
export function pairFeatures({ unit }: TracedLine, group: Group, other: Group): Features {
  const height = (Math.min(heightOf(group), 2 * unit) + Math.min(heightOf(other), 2 * unit) + unit) / 3;
  const overlap = Math.min(Math.max(0, -gapAcross(group, other)), widthOf(group), widthOf(other));
  const order = other.strokes[0]! - group.strokes[0]!;
  return toBytes([
    squash((other.left - group.right) / unit),
    squash((other.right - group.left) / unit),
    squash((other.left - group.left) / unit),
    squash((other.right - group.right) / unit),
    squash((middleX(other) - middleX(group)) / unit) / 2,
    squash((2 * (other.top - group.top)) / height),
    squash((2 * (other.bottom - group.bottom)) / height),
    squash((2 * (middleY(other) - middleY(group))) / height),
    squash((other.top - group.bottom) / height),
    squash((other.bottom - group.top) / height),
    2 * (logSize(heightOf(other) / unit) - logSize(heightOf(group) / unit)),
    logSize(widthOf(other) / unit) - logSize(widthOf(group) / unit),
    (2 * overlap) / (widthOf(group) + 0.02 * unit),
    (2 * overlap) / (widthOf(other) + 0.02 * unit),
    3 / (1 + Math.max(0, gapAcross(group, other)) / unit),
    other === group ? 2 : 0,
    other !== group && other.strokes.some((stroke) => group.strokes.includes(stroke)) ? 2 : 0,
    other.strokes[0] === group.strokes.at(-1)! + 1 ? 2 : 0,
    group.strokes[0] === other.strokes.at(-1)! + 1 ? 2 : 0,
    squash(order / 2) / 2,
  ]);
}
