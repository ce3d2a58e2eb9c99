import type { LineShape } from './lineShape';
import { arc, resample, type Path, type Point } from './paths';
import type { Side } from './spots';

const slanted = (path: Path, slope: number): Point[] => path.map(([x, y]) => [x, y + slope * x]);

/** A loop as a hand draws it: bowed sides, round ends, and a tail that passes outside its start. */
export function loopAround({ level, slope }: LineShape, gap: number): Path {
  const [left, right] = [level.x, level.x + level.width];
  const middle = level.y + level.height / 2;
  const radius = level.height / 2 + gap;
  const cap = Math.min(radius, 2.5 * gap + 8);
  const bow = Math.min(gap / 2, level.width / 40);
  const side = (from: number, to: number, lift: (along: number) => number): Point[] =>
    Array.from({ length: 17 }, (_, i) => [from + ((to - from) * i) / 16, middle + lift(i / 16)]);
  const bowed = (along: number): number => radius + bow * Math.sin(Math.PI * along);
  const tail = Math.min(level.width, 2 * radius);
  return slanted(
    [
      ...side(right, left, (along) => -bowed(along)),
      ...arc([left, middle], cap, radius, 270, 90),
      ...side(left, right, bowed),
      ...arc([right, middle - gap / 5], cap, radius + gap / 5, 90, -90),
      ...side(right, right - tail, (along) => -radius - gap * (0.4 + 0.5 * along)),
    ],
    slope,
  );
}

/** The closest convex ring, for a line whose neighbours leave no room for a loop. */
export function ringHugging({ points }: LineShape, gap: number): Path {
  const corners = convexHull(points);
  const outwardsAfter = (i: number): number => {
    const [from, to] = [corners.at(i)!, corners[(i + 1) % corners.length]!];
    return (Math.atan2(from[0] - to[0], to[1] - from[1]) * 180) / Math.PI;
  };
  const ring = corners.flatMap((corner, i) => {
    const from = outwardsAfter(i - 1);
    const turn = (outwardsAfter(i) - from + 360) % 360;
    return arc(corner, gap, gap, from, from + (corners.length === 1 ? 360 : turn));
  });
  return [...ring, ring[0]!];
}

/** Andrew's monotone chain; the corners run clockwise on the page. */
function convexHull(points: Path): Path {
  const sorted = [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  const half = (ordered: Path): Point[] => {
    const chain: Point[] = [];
    for (const [x, y] of ordered) {
      while (chain.length > 1) {
        const [a, b] = [chain.at(-2)!, chain.at(-1)!];
        if ((b[0] - a[0]) * (y - a[1]) > (b[1] - a[1]) * (x - a[0])) break;
        chain.pop();
      }
      chain.push([x, y]);
    }
    return chain.slice(0, -1);
  };
  const corners = [...half(sorted), ...half(sorted.reverse())];
  return corners.length > 0 ? corners : points;
}

/** A square bracket as tall as the line, in the margin on one side. */
export function bracketBeside({ level, slope }: LineShape, side: Side, gap: number, share: number): Path {
  const outwards = side === 'left' ? -1 : 1;
  const tips = (side === 'left' ? level.x : level.x + level.width) + outwards * gap;
  const half = Math.max(12, (level.height / 2) * share);
  const back = tips + outwards * Math.min(14, Math.max(8, half / 2));
  const middle = level.y + level.height / 2 + slope * tips;
  return [
    [tips, middle - half],
    [back, middle - half],
    [back, middle + half],
    [tips, middle + half],
  ];
}

export function wave([x, y]: Point, length: number, height: number, slope = 0): Path {
  const flat = resample(
    [
      [0, 0],
      [length, 0],
    ],
    2,
  );
  return flat.map(([along]) => [x + along, y + slope * along + height * Math.sin(along / (1.6 * height))]);
}

export function underline({ level, slope }: LineShape, gap: number, waveHeight: number): Path {
  const length = Math.max(level.width, 12 * waveHeight);
  return wave([level.x, level.y + level.height + gap + slope * level.x], length, waveHeight, slope);
}

/** One unit across, centred on the origin. */
export const TICK: Path = [
  [-0.5, 0.04],
  [-0.34, 0.2],
  [-0.21, 0.4],
  [-0.04, 0.11],
  [0.2, -0.17],
  [0.5, -0.42],
];

export const DOWN_ARROW: Path[] = [
  [
    [0, -0.5],
    [0, 0.5],
  ],
  [
    [-0.3, 0.18],
    [0, 0.5],
    [0.3, 0.18],
  ],
];
