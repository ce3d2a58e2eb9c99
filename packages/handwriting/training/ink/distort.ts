import {
  boundsOfPaths,
  distance,
  heightOf,
  lengthOf,
  middleX,
  middleY,
  resample,
  sizeOf,
  widthOf,
  type Bounds,
  type Path,
} from '../../src/geometry/trace';
import type { Dice } from '../random/dice';

/** One symbol's strokes. */
export type Shape = Path[];

export const longestStroke = (shape: Shape): Path =>
  shape.reduce((a, b) => (lengthOf(b) > lengthOf(a) ? b : a));

export function mapPoints(shape: Shape, move: (x: number, y: number) => [number, number]): Shape {
  return shape.map((path) => {
    const moved: Path = [];
    for (let i = 0; i < path.length; i += 2) {
      const [x, y] = move(path[i]!, path[i + 1]!);
      moved.push(x, y);
    }
    return moved;
  });
}

export function fitInto(shape: Shape, box: Bounds): Shape {
  const from = boundsOfPaths(shape);
  const across = widthOf(box) / (widthOf(from) || 1);
  const down = heightOf(box) / (heightOf(from) || 1);
  return mapPoints(shape, (x, y) => [box.left + (x - from.left) * across, box.top + (y - from.top) * down]);
}

/** A Catmull-Rom curve through the points. */
export function curveThrough(points: Path): Path {
  const last = points.length / 2 - 1;
  const curve = points.slice(0, 2);
  for (let at = 0; at < last; at++) {
    for (const t of [0.25, 0.5, 0.75, 1]) {
      for (const axis of [0, 1]) {
        const value = (index: number): number => points[2 * Math.max(0, Math.min(last, index)) + axis]!;
        const [a, b, c, d] = [value(at - 1), value(at), value(at + 1), value(at + 2)];
        curve.push(b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a))));
      }
    }
  }
  return curve;
}

export function drawForm(dice: Dice, form: string): Shape {
  const unsteadiness = dice.between(0.2, 0.9);
  return form.split('|').map((stroke) => {
    const places = new Map<string, Path>();
    const place = (point: string): Path => {
      if (!places.has(point))
        places.set(
          point,
          [...point].map((digit) => parseInt(digit, 36) + dice.normal(unsteadiness)),
        );
      return places.get(point)!;
    };
    return stroke.split(';').flatMap((part) => curveThrough(part.split(' ').flatMap(place)));
  });
}

export function reversed(path: Path): Path {
  return path.map((_, at) => path[path.length - 2 - at + 2 * (at % 2)]!);
}

/** The flick that a pen leaves as it lands or lifts. */
function hooked(dice: Dice, path: Path, size: number): Path {
  const reach = size * 0.06 * dice.factor(0.6);
  const angle = dice.between(0, 2 * Math.PI);
  const [dx, dy] = [reach * Math.cos(angle), reach * Math.sin(angle)];
  return dice.chance(0.5)
    ? [path[0]! + dx, path[1]! + dy, ...path]
    : [...path, path.at(-2)! + dx, path.at(-1)! + dy];
}

/** The sharpest turn away from a path's ends, where a pen is likeliest to lift. */
function sharpestTurn(path: Path): number {
  const chord = (at: number): number =>
    distance(path[at + 4]! - path[at - 4]!, path[at + 5]! - path[at - 3]!);
  let sharpest = 10;
  for (let at = 12; at < path.length - 10; at += 2) if (chord(at) < chord(sharpest)) sharpest = at;
  return sharpest;
}

/** The strokes into and out of a letter that people keep from joined-up writing. */
export function withTails(dice: Dice, shape: Shape): Shape {
  const bounds = boundsOfPaths(shape);
  const [first, ...rest] = shape as [Path, ...Shape];
  const reach = (): number => dice.between(0.12, 0.4) * sizeOf(bounds);
  const tail = (x: number, y: number, dx: number, dy: number): Path =>
    curveThrough([x, y, x + 0.5 * dx, y + 0.3 * dy, x + dx, y + dy]);
  const [startsLeft, endsRight] = [first[0]! < middleX(bounds), first.at(-2)! > middleX(bounds)];
  const into =
    startsLeft && dice.chance(0.6)
      ? reversed(tail(first[0]!, first[1]!, -reach(), reach() * dice.between(0.3, 1.8)))
      : [];
  const out =
    endsRight && dice.chance(0.6)
      ? tail(first.at(-2)!, first.at(-1)!, reach(), -reach() * dice.between(0, 0.8))
      : [];
  return [[...into, ...first, ...out], ...rest];
}

/** Rounds the corners, as a quick hand does. */
export function hurried(path: Path, passes: number): Path {
  if (passes === 0) return path;
  const isEnd = (at: number): boolean => at < 2 || at >= path.length - 2;
  return hurried(
    path.map((value, at) => (isEnd(at) ? value : (path[at - 2]! + 2 * value + path[at + 2]!) / 4)),
    passes - 1,
  );
}

/** Other habits of the pen: another order or direction, a lift more or fewer, a stroke gone over twice. */
export function varyPen(dice: Dice, original: Shape): Shape {
  const size = sizeOf(boundsOfPaths(original));
  const shape = original.map((path) => (dice.chance(0.035) ? reversed(path) : path));
  if (shape.length > 1 && dice.chance(0.1)) shape.push(...shape.splice(dice.whole(0, shape.length - 2), 1));
  const at = dice.whole(0, shape.length - 1);
  const [path, next] = [shape[at]!, shape[at + 1]];
  if (next) {
    const jump = distance(next[0]! - path.at(-2)!, next[1]! - path.at(-1)!) / size;
    if (dice.chance(jump < 0.25 ? 0.25 : 0.015)) shape.splice(at, 2, [...path, ...next]);
  } else if (shape.length < 3 && lengthOf(path) > 1.3 * size && dice.chance(0.035)) {
    const even = resample(path, 30);
    const cut = dice.chance(0.7) ? sharpestTurn(even) : 2 * dice.whole(6, 23);
    shape.splice(
      at,
      1,
      even.slice(0, cut + 2),
      dice.chance(0.3) ? reversed(even.slice(cut)) : even.slice(cut),
    );
  } else if (shape.length < 3 && dice.chance(0.006))
    shape.push(path.map((value) => value + dice.normal(0.015 * size)));
  if (shape.length < 3 && dice.chance(0.008))
    shape.unshift(shape[0]!.slice(0, 2).map((value) => value + dice.normal(0.08 * size)));
  return shape.map((stroke) => (dice.chance(0.16) ? hooked(dice, stroke, size) : stroke));
}

/** Bends, leans and turns a shape, and lets each stroke land a little off. */
export function warp(dice: Dice, shape: Shape, strength: number): Shape {
  const bounds = boundsOfPaths(shape);
  const size = sizeOf(bounds) || 1;
  const thin = (side: number): number => 0.3 + (0.7 * side) / size;
  const wave = (side: number): ((u: number, v: number) => number) => {
    const [height, p, q, phase] = [
      dice.normal(0.055 * strength * thin(side)),
      dice.normal(3),
      dice.normal(3),
      dice.between(0, 6.3),
    ];
    return (u, v) => height * Math.sin(p * u + q * v + phase);
  };
  const [a, b, c, d] = [
    wave(widthOf(bounds)),
    wave(widthOf(bounds)),
    wave(heightOf(bounds)),
    wave(heightOf(bounds)),
  ];
  const [lean, turn] = [dice.normal(0.08 * strength), dice.normal(0.06 * strength)];
  const haste = dice.chance(0.25) ? dice.whole(1, 5) : 0;
  return shape.flatMap((path) => {
    const slip = shape.length > 1 ? 0.04 * strength : 0;
    const [across, down] = [dice.factor(3 * slip), dice.factor(3 * slip)];
    const own = boundsOfPaths([path]);
    const [dx, dy] = [dice.normal(slip), dice.normal(slip)];
    const count = Math.min(56, 4 + Math.round((12 * lengthOf(path)) / size));
    return mapPoints([hurried(resample(path, count), haste)], (x, y) => {
      const u = (middleX(own) + (x - middleX(own)) * across - bounds.left) / size + dx;
      const v = (middleY(own) + (y - middleY(own)) * down - bounds.top) / size + dy;
      return [u + a(u, v) + b(u, v) + (lean - turn) * v, v + c(u, v) + d(u, v) + turn * u];
    });
  });
}
