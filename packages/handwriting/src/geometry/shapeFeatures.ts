import { addInk, logSize, toBytes, type Features } from './features';
import { around, distance, heightOf, middleX, middleY, widthOf, type Path, type Trace } from './trace';

const SLOPES = 4;
const SLOPE_SIDE = 8;
const END_SIDE = 5;
const PEN_POINTS = 28;
const PEN_VALUES = 5;

const SLOPE_CELLS = SLOPE_SIDE ** 2;
const ENDS_AT = SLOPES * SLOPE_CELLS;
const PEN_AT = ENDS_AT + END_SIDE ** 2;
const MEASURES_AT = PEN_AT + PEN_POINTS * PEN_VALUES;
export const SHAPE_FEATURES = MEASURES_AT + 8;

/** Fits the ink to the unit square. A thin shape is widened only in part, and a dot is not blown up. */
function normalised(traces: readonly Trace[], unit: number): Path[] {
  const bounds = around(traces);
  const size = Math.max(widthOf(bounds), heightOf(bounds), 0.2 * unit);
  const span = (side: number): number => Math.sqrt(size * (0.88 * side + 0.12 * size));
  const [x, y, width, height] = [
    middleX(bounds),
    middleY(bounds),
    span(widthOf(bounds)),
    span(heightOf(bounds)),
  ];
  return traces.map(({ path }) => {
    const fitted: Path = [];
    for (let i = 0; i < path.length; i += 2)
      fitted.push(0.5 + (path[i]! - x) / width, 0.5 + (path[i + 1]! - y) / height);
    return fitted;
  });
}

/** What the ink looks like, whatever the order and direction of its strokes. */
function drawMaps(values: Float64Array, paths: readonly Path[]): void {
  for (const path of paths) {
    for (let i = 2; i < path.length; i += 2) {
      const dx = path[i]! - path[i - 2]!;
      const dy = path[i + 1]! - path[i - 1]!;
      const slope = ((Math.atan2(dy, dx) / Math.PI + 1) * SLOPES) % SLOPES;
      const lower = slope | 0;
      const ink = distance(dx, dy) * SLOPE_SIDE;
      const x = path[i]! - dx / 2;
      const y = path[i + 1]! - dy / 2;
      addInk(values, lower * SLOPE_CELLS, SLOPE_SIDE, x, y, ink * (1 - slope + lower));
      addInk(values, ((lower + 1) % SLOPES) * SLOPE_CELLS, SLOPE_SIDE, x, y, ink * (slope - lower));
    }
    addInk(values, ENDS_AT, END_SIDE, path[0]!, path[1]!, 1);
    addInk(values, ENDS_AT, END_SIDE, path[path.length - 2]!, path[path.length - 1]!, 1);
  }
  for (let cell = 0; cell < PEN_AT; cell++)
    values[cell] = values[cell]! < 0.02 ? 0 : 1.5 * Math.sqrt(values[cell]!);
}

/** How the pen moved: its place and heading at even steps, and whether it was lifted. Returns the length. */
function followPen(values: Float64Array, paths: readonly Path[]): number {
  const moves: { x: number; y: number; dx: number; dy: number; lifted: boolean; weight: number }[] = [];
  let x = paths[0]![0]!;
  let y = paths[0]![1]!;
  let total = 0;
  for (const path of paths) {
    for (let i = 0; i < path.length; i += 2) {
      const dx = path[i]! - x;
      const dy = path[i + 1]! - y;
      const weight = distance(dx, dy) * (i === 0 ? 0.4 : 1);
      if (weight > 0) moves.push({ x, y, dx, dy, lifted: i === 0, weight });
      total += weight;
      x += dx;
      y += dy;
    }
  }
  let point = 0;
  let passed = 0;
  for (const move of moves) {
    const length = distance(move.dx, move.dy);
    for (; point < PEN_POINTS; point++) {
      const share = (((point + 0.5) * total) / PEN_POINTS - passed) / move.weight;
      if (share > 1) break;
      const at = PEN_AT + point * PEN_VALUES;
      values[at] = 2 * (move.x + share * move.dx) - 1;
      values[at + 1] = 2 * (move.y + share * move.dy) - 1;
      values[at + 2] = (0.7 * move.dx) / length;
      values[at + 3] = (0.7 * move.dy) / length;
      values[at + 4] = move.lifted ? 1 : 0;
    }
    passed += move.weight;
  }
  return total;
}

const scratch = new Float64Array(SHAPE_FEATURES);

export function shapeFeatures(traces: readonly Trace[], unit: number, into?: Features): Features {
  const values = scratch.fill(0);
  const paths = normalised(traces, unit);
  const bounds = around(traces);
  const [width, height] = [widthOf(bounds) / unit, heightOf(bounds) / unit];
  drawMaps(values, paths);
  values[MEASURES_AT] = Math.log(followPen(values, paths) + 0.3);
  values[MEASURES_AT + 1] = logSize(width) - logSize(height);
  values[MEASURES_AT + 2] = logSize(width);
  values[MEASURES_AT + 3] = logSize(height);
  values[MEASURES_AT + 3 + Math.min(traces.length, 4)] = 1;
  return toBytes(values, into);
}
