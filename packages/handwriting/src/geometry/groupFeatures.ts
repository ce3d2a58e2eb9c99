import { addInk, logSize, squash, toBytes, type Features } from './features';
import type { Group } from './groups';
import type { TracedLine } from './line';
import { SHAPE_FEATURES, shapeFeatures } from './shapeFeatures';
import { gapAcross, gapDown, heightOf, middleX, middleY, sizeOf, widthOf, type Bounds } from './trace';

const NEARBY_SIDE = 7;
const NEIGHBOUR_VALUES = 14;
export const GROUP_FEATURES = SHAPE_FEATURES + NEARBY_SIDE ** 2 + 3 * NEIGHBOUR_VALUES + 7;

const scratch = new Float64Array(NEARBY_SIDE ** 2);
const closeness = (gap: number): number => 2 / (1 + 8 * gap);

function nearbyInk({ traces, unit }: TracedLine, group: Group, others: readonly number[]): Float64Array {
  const map = scratch.fill(0);
  const margin = 0.45 * unit + 0.15 * Math.min(sizeOf(group), 2 * unit);
  const [width, height] = [widthOf(group) + 2 * margin, heightOf(group) + 2 * margin];
  for (const other of others) {
    const { path, length } = traces[other]!;
    const ink = (4 * length + 0.4 * unit) / unit / (path.length / 2);
    for (let i = 0; i < path.length; i += 2) {
      const x = (path[i]! - group.left + margin) / width;
      const y = (path[i + 1]! - group.top + margin) / height;
      if (x > 0 && x < 1 && y > 0 && y < 1) addInk(map, 0, NEARBY_SIDE, x, y, ink);
    }
  }
  for (let cell = 0; cell < map.length; cell++) map[cell] = Math.sqrt(map[cell]!);
  return map;
}

const gapTo = (line: TracedLine, strokes: readonly number[], other: number): number =>
  Math.min(...strokes.map((stroke) => line.gap(stroke, other)));

function neighbour(line: TracedLine, group: Group, other: number | undefined): number[] {
  const trace = other === undefined ? undefined : line.traces[other];
  if (!trace) return new Array<number>(NEIGHBOUR_VALUES).fill(0);
  const { path } = trace;
  const half = 2 * (path.length >> 2);
  const offsets = [
    trace.left - group.left,
    trace.right - group.right,
    trace.top - group.top,
    trace.bottom - group.bottom,
    gapAcross(trace, group),
    gapDown(trace, group),
    path[half]! - middleX(trace),
    path[half + 1]! - middleY(trace),
    path[path.length - 2]! - path[0]!,
    path[path.length - 1]! - path[1]!,
  ];
  return [
    1,
    closeness(gapTo(line, group.strokes, other!)),
    logSize(widthOf(trace) / line.unit),
    logSize(heightOf(trace) / line.unit),
    ...offsets.map((offset) => squash(offset / line.unit)),
  ];
}

/** How well the group's own strokes hold together. */
function cohesion(line: TracedLine, { strokes }: Group): number[] {
  const isLate = strokes.at(-1)! - strokes[0]! >= strokes.length;
  if (strokes.length === 1) return [0, 0, 0, 0, 0, 0];
  const gaps = strokes.map((stroke) =>
    gapTo(
      line,
      strokes.filter((other) => other !== stroke),
      stroke,
    ),
  );
  const sizes = strokes.map((stroke) => logSize(sizeOf(line.traces[stroke]!) / line.unit));
  const across = strokes
    .slice(1)
    .map((stroke, at) => gapAcross(line.traces[stroke]!, line.traces[strokes[at]!]!));
  return [
    closeness(Math.max(...gaps)),
    closeness(gaps[0]!),
    closeness(gaps.at(-1)!),
    squash((2 * Math.max(...across)) / line.unit),
    Math.max(...sizes) - Math.min(...sizes),
    isLate ? 2 : 0,
  ];
}

/** A group's shape, and then the ink about it: what tells a whole symbol from a part of one or parts of two. */
export function groupFeatures(line: TracedLine, group: Group): Features {
  const { traces, unit } = line;
  const { strokes } = group;
  const isNear = (trace: Bounds): boolean =>
    gapAcross(trace, group) < 0.7 * unit && gapDown(trace, group) < unit;
  const others: number[] = [];
  for (let at = 0; at < traces.length; at++)
    if (isNear(traces[at]!) && !strokes.includes(at)) others.push(at);
  const before = strokes[0]! - 1;
  let after = strokes[0]!;
  while (strokes.includes(after)) after++;
  const [nearest] = others
    .filter((other) => other !== before && other !== after)
    .map((other) => ({ other, gap: gapTo(line, strokes, other) }))
    .sort((a, b) => a.gap - b.gap);

  const members = strokes.map((stroke) => traces[stroke]!);
  const surroundings = [
    nearbyInk(line, group, others),
    neighbour(line, group, before),
    neighbour(line, group, after),
    neighbour(line, group, nearest?.other),
    cohesion(line, group),
    [squash(line.spacing)],
  ];
  const features = shapeFeatures(members, unit, new Int8Array(GROUP_FEATURES));
  let start = SHAPE_FEATURES;
  for (const part of surroundings) {
    toBytes(part, features, start);
    start += part.length;
  }
  return features;
}
