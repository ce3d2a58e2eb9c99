import { nibRadius, type StrokeShape } from './stroke';
import { POINT_STRIDE } from './types';

/** Skia's numbering, so that commands go to it as they are. */
export const VERB = { move: 0, line: 1, quad: 2, close: 5 } as const;
/** A verb and its coordinates. */
export type OutlineCommand = number[];

/** Below a turn of about 25°, a mitre is within 2.5% of the nib's radius from a round join. */
const GENTLE_TURN_COSINE = 0.9;
/** Where the nib swells faster than this for each unit travelled, the two edges alone would look lumpy. */
const STEEPEST_SWELL = 0.35;
const LONGEST_ARC = Math.PI / 3;

/** Every arc turns the same way, so that overlaps add up under the non-zero rule instead of cancelling. */
function addArc(to: OutlineCommand[], x: number, y: number, fromX: number, fromY: number, angle: number) {
  const pieces = Math.ceil(angle / LONGEST_ARC);
  const cos = Math.cos(angle / pieces);
  const sin = Math.sin(angle / pieces);
  for (let piece = 0; piece < pieces; piece++) {
    const toX = fromX * cos - fromY * sin;
    const toY = fromX * sin + fromY * cos;
    to.push([VERB.quad, x + (fromX + toX) / (1 + cos), y + (fromY + toY) / (1 + cos), x + toX, y + toY]);
    fromX = toX;
    fromY = toY;
  }
}

function addDisc(to: OutlineCommand[], x: number, y: number, radius: number) {
  to.push([VERB.move, x + radius, y]);
  addArc(to, x, y, radius, 0, 2 * Math.PI);
  to.push([VERB.close]);
}

/** The x, y and radius of each distinct position. Swells that the edges cannot follow go to `discs`. */
function spineOf(stroke: StrokeShape, discs: OutlineCommand[]): number[] {
  const { points } = stroke;
  let x = points[0]!;
  let y = points[1]!;
  let radius = nibRadius(stroke, points[2]!);
  let widestHere = radius;
  const spine = [x, y, radius];
  for (let i = POINT_STRIDE; i < points.length; i += POINT_STRIDE) {
    const nextX = points[i]!;
    const nextY = points[i + 1]!;
    const nextRadius = nibRadius(stroke, points[i + 2]!);
    const travel = Math.abs(nextX - x) + Math.abs(nextY - y);
    if (travel === 0) {
      if (nextRadius > widestHere) addDisc(discs, x, y, (widestHere = nextRadius));
      continue;
    }
    if (nextRadius - radius > travel * STEEPEST_SWELL) addDisc(discs, nextX, nextY, nextRadius);
    else if (radius - nextRadius > travel * STEEPEST_SWELL) addDisc(discs, x, y, radius);
    spine.push((x = nextX), (y = nextY), (widestHere = radius = nextRadius));
  }
  return spine;
}

/** One edge of the stroke, from `first` to `last`, and the round cap at its end. */
function addEdge(to: OutlineCommand[], spine: number[], first: number, last: number) {
  const step = last > first ? POINT_STRIDE : -POINT_STRIDE;
  let normalX = 0;
  let normalY = 0;
  for (let i = first; i !== last; i += step) {
    const x = spine[i]!;
    const y = spine[i + 1]!;
    const radius = spine[i + 2]!;
    const dx = spine[i + step]! - x;
    const dy = spine[i + step + 1]! - y;
    const length = Math.sqrt(dx * dx + dy * dy);
    const nextX = dy / length;
    const nextY = -dx / length;
    const cos = normalX * nextX + normalY * nextY;
    if (i === first) {
      if (step > 0) to.push([VERB.move, x + nextX * radius, y + nextY * radius]);
    } else if (cos > GENTLE_TURN_COSINE) {
      const reach = radius / (1 + cos);
      to.push([VERB.line, x + (normalX + nextX) * reach, y + (normalY + nextY) * reach]);
    } else {
      to.push([VERB.line, x + normalX * radius, y + normalY * radius]);
      const sin = normalX * nextY - normalY * nextX;
      if (sin >= 0) addArc(to, x, y, normalX * radius, normalY * radius, Math.atan2(Math.abs(sin), cos));
      // The inner edge goes through the corner itself, which leaves no hole however short the segments.
      else to.push([VERB.line, x, y], [VERB.line, x + nextX * radius, y + nextY * radius]);
    }
    normalX = nextX;
    normalY = nextY;
  }
  const x = spine[last]!;
  const y = spine[last + 1]!;
  const radius = spine[last + 2]!;
  to.push([VERB.line, x + normalX * radius, y + normalY * radius]);
  addArc(to, x, y, normalX * radius, normalY * radius, Math.PI);
}

/**
 * The shape that the nib sweeps through the samples, to be filled once under the non-zero rule.
 * Nothing is smoothed: the line passes through every sample, and a later sample never moves earlier ink.
 */
export function strokeOutline(stroke: StrokeShape): OutlineCommand[] {
  const commands: OutlineCommand[] = [];
  if (stroke.points.length === 0) return commands;
  const spine = spineOf(stroke, commands);
  const last = spine.length - POINT_STRIDE;
  if (last === 0) {
    addDisc(commands, spine[0]!, spine[1]!, spine[2]!);
  } else {
    addEdge(commands, spine, 0, last);
    addEdge(commands, spine, last, 0);
    commands.push([VERB.close]);
  }
  return commands;
}
