// A made-up hand for tests: pen paths that curve, lean and wobble as writing does.

export type PenPath = [x: number, y: number][];

/**
 * In digit heights, with the baseline at y = 100. Strokes are separated by `|`. A stroke is a curve through
 * its points, with a sharp corner at each `/`.
 */
const GLYPHS: Record<string, string> = {
  '0': '34,2 10,18 2,58 16,96 42,94 56,52 50,12 28,3',
  '1': '0,26 14,16 26,2/26,2 25,50 24,100|2,100 24,100 48,99',
  '2': '4,24 18,4 42,4 52,28 34,64 2,98/2,98 30,97 60,98',
  '3': '6,12 28,1 48,12 44,34 22,47/22,47 48,56 54,80 32,99 2,90',
  '4': '36,2 18,36 0,68/0,68 30,68 62,66|44,26 43,64 42,102',
  '5': '14,3 10,24 7,46/7,46 32,38 53,56 50,86 26,100 2,90|14,3 36,2 58,2',
  '6': '46,2 20,20 4,60 12,94 38,98 52,74 36,54 6,68',
  '7': '0,4 28,3 56,2/56,2 36,50 20,100',
  '8': '48,14 30,1 8,14 16,38 42,58 50,84 28,100 4,86 14,60 40,38 48,14',
  '9': '48,12 26,1 4,18 8,42 32,44 50,14/50,14 48,58 44,102',
  // A hurried 6, whose loop climbs so high that it looks like a 0.
  ø: '38,0 12,18 2,58 16,96 42,94 55,56 46,20 22,14',
  x: '2,40 26,70 52,100|50,40 26,70 0,100',
  y: '2,40 14,68 28,94|54,40 32,92 8,142',
  t: '16,8 14,60 17,94 36,96|0,42 18,41 38,40',
  a: '44,48 24,40 4,62 6,94 28,92 45,46/45,46 45,82 56,100',
  '(': '24,-10 6,22 2,58 9,88 25,112',
  ')': '0,-10 18,20 23,56 16,88 0,112',
  '+': '0,60 26,59 54,59|27,32 27,60 26,88',
  '-': '0,61 24,60 50,59',
  '=': '0,48 27,47 54,47|1,74 28,73 56,73',
};
const SLANT = 0.12;
const SAMPLES_BETWEEN_POINTS = 5;
const GAP = 20;
const POWER = { size: 0.55, rise: 28 };

/** A Catmull-Rom curve. */
function curveThrough(points: PenPath): PenPath {
  const at = (index: number) => points[Math.max(0, Math.min(points.length - 1, index))]!;
  return Array.from({ length: (points.length - 1) * SAMPLES_BETWEEN_POINTS + 1 }, (_, sample) => {
    const index = Math.floor(sample / SAMPLES_BETWEEN_POINTS);
    const t = sample / SAMPLES_BETWEEN_POINTS - index;
    const along = (axis: 0 | 1) => {
      const [a, b, c, d] = [at(index - 1)[axis], at(index)[axis], at(index + 1)[axis], at(index + 2)[axis]];
      return b + (t / 2) * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
    };
    return [along(0), along(1)];
  });
}

const pointsOf = (text: string): PenPath =>
  text.split(' ').map((point) => point.split(',').map(Number) as PenPath[number]);

/** Writes a line from its top left corner, in page units. `^` raises the next character. */
export function handwrite(text: string, left: number, top: number, height = 40): PenPath[] {
  const paths: PenPath[] = [];
  let x = 0;
  for (const [token] of text.matchAll(/\^?./g)) {
    if (token === ' ') {
      x += GAP * 0.7;
      continue;
    }
    const [size, rise] = token.length > 1 ? [POWER.size, POWER.rise * 0.5] : [1, 0];
    // No two copies of a symbol are the same, yet every run draws the same page.
    const wobble = (phase: number) => Math.sin(x * 0.37 + top * 0.11 + phase);
    const strokes = GLYPHS[token.at(-1)!]!.split('|').map((stroke) =>
      stroke.split('/').flatMap((part) => curveThrough(pointsOf(part))),
    );
    for (const stroke of strokes) {
      paths.push(
        stroke.map(([u, v]) => {
          const across = x + size * (u + 1.5 * wobble(v / 25) + SLANT * (100 - v));
          const down = size * (v * (1 + 0.03 * wobble(1)) + 1.5 * wobble(u / 20)) + 2.5 * wobble(2) - rise;
          return [left + (across * height) / 100, top + (down * height) / 100];
        }),
      );
    }
    x += size * Math.max(...strokes.flat().map(([u]) => u)) + GAP + 3 * wobble(3);
  }
  return paths;
}
