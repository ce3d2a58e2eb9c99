import type { Stroke } from '../types';
import { FIGURES, type Drafting } from './figures.fixture';
import type { InkLine } from './findLines';
import type { LineKind } from './kinds';
import { Pen, type Spot } from './pen.fixture';
import { Random } from './random.fixture';
import { column, fraction, root, row, WORKING, written, type Ink, type Path } from './working.fixture';

/** What should come back as one line. */
interface Part {
  kind: LineKind;
  paths: Path[];
  leftOut: Path[];
}

/** Where a scene's writing comes from. */
export interface Hand {
  line(random: Random): Ink;
  text(text: string, random: Random): Ink;
}

interface Studio extends Drafting {
  line(): Ink;
  text(text: string): Ink;
}

const LINES = [...WORKING, row('2x+5=17'), row('y=', root(row('x+12'))), row('7y-x=10')];
const NEAT_HAND: Hand = { line: (random) => random.pick(LINES), text: (text) => row(text) };

function boundsOf(paths: readonly Path[]): [left: number, top: number, right: number, bottom: number] {
  const [xs, ys] = [paths.flat().map(([x]) => x), paths.flat().map(([, y]) => y)];
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

const part = (kind: LineKind, paths: Path[], leftOut: Path[] = []): Part => ({ kind, paths, leftOut });

function working({ random, line }: Studio, x: number, y: number): Part[] {
  const lines = Array.from({ length: random.whole(1, 3) }, line);
  return column(lines, { x, y, gap: random.between(0.5, 1.2) }).map((paths) => part('writing', paths));
}

/** A marked line between lines of plain working. */
const amidWorking =
  (mark: (studio: Studio) => Part) =>
  (studio: Studio): Part[] => {
    const marked = mark(studio);
    const [left, top, , bottom] = boundsOf(marked.paths);
    const gap = studio.random.between(0.4, 1.2);
    const [before] = column([studio.line()]);
    const lift = top - gap - boundsOf(before!)[3];
    const moved = before!.map((path) => path.map(([x, y]): Spot => [x + left, y + lift]));
    return [
      part('writing', moved),
      marked,
      ...(studio.random.chance(0.7) ? working(studio, left, bottom + gap) : []),
    ];
  };

type Marker = (studio: Studio, ...bounds: ReturnType<typeof boundsOf>) => Path[];

const struck = (strike: Marker) =>
  amidWorking((studio) => {
    const { paths } = studio.line();
    return part('crossed_out', [...paths, ...strike(studio, ...boundsOf(paths))]);
  });

const setOff = (mark: Marker) =>
  amidWorking((studio) => {
    const { paths } = studio.text(studio.random.pick(['x=5', 'y=12', 'x=-0.75', '2x=7y+1']));
    const marks = mark(studio, ...boundsOf(paths));
    return part('writing', [...paths, ...marks], marks);
  });

function level({ pen, random }: Studio, left: number, right: number, y: number): Path {
  const off = (most: number): number => random.between(-most, most);
  return pen.through([left + off(0.4), y + off(0.12)], [right + off(0.4), y + off(0.12)]);
}

function corrected(studio: Studio): Part {
  const { pen, random, text } = studio;
  const [start, slip] = [text('2x+5='), text(random.pick(['7', '12', '2y+1']))];
  const { paths } = row(start, slip, { paths: [], width: 0.3 }, text('17'));
  const end = start.paths.length + slip.paths.length;
  const wrong = paths.slice(start.paths.length, end);
  const [left, top, right, bottom] = boundsOf(wrong);
  const scribble = pen.zigzag(left, top, right, bottom, Math.ceil(random.between(3, 5) * (right - left)) + 6);
  return part('writing', [...paths.slice(0, end), scribble, ...paths.slice(end)], [...wrong, scribble]);
}

function cancelled({ pen, text }: Studio): Part {
  const [start, factor, over, under] = [text('y='), text('x+1'), text('2'), text('5')];
  const { paths } = row(start, fraction(row(over, factor), row(under, factor)));
  const first = start.paths.length + over.paths.length;
  const slashes = [paths.slice(first, first + factor.paths.length), paths.slice(-factor.paths.length)].map(
    (ink) => {
      const [left, top, right, bottom] = boundsOf(ink);
      return pen.through([left, bottom], [right, top]);
    },
  );
  return part('writing', [...paths, ...slashes], slashes);
}

const withWorking =
  (kind: LineKind, draw: (studio: Studio) => Path[]) =>
  (studio: Studio): Part[] => {
    const paths = draw(studio);
    const [left, top, right, bottom] = boundsOf(paths);
    const { random } = studio;
    const beside = (): Part[] => working(studio, right + random.between(1.5, 4), top + random.between(0, 2));
    const under = (): Part[] =>
      working(studio, left + random.between(-1, 1), bottom + random.between(0.8, 2));
    return [part(kind, paths), ...random.pick([beside, beside, under, under, (): Part[] => []])()];
  };

const SCENES: Record<string, (studio: Studio) => Part[]> = {
  ...Object.fromEntries(Object.entries(FIGURES).map(([name, draw]) => [name, withWorking('diagram', draw)])),
  'one strike': struck((studio, left, _, right) => [level(studio, left, right, 0.1)]),
  'two strikes': struck((studio, left, _, right) => [-0.1, 0.25].map((y) => level(studio, left, right, y))),
  zigzag: struck(({ pen, random }, left, _, right) => [
    pen.zigzag(left, -0.5, right, 0.5, Math.ceil(random.between(1.5, 4) * (right - left))),
  ]),
  cross: struck(({ pen }, left, top, right, bottom) => [
    pen.through([left, top], [right, bottom]),
    pen.through([right, top], [left, bottom]),
  ]),
  underline: setOff((studio, left, _, right, bottom) =>
    [0.3, 0.55].slice(0, studio.random.whole(1, 2)).map((drop) => level(studio, left, right, bottom + drop)),
  ),
  box: setOff(({ pen }, left, top, right, bottom) =>
    pen.box(left - 0.4, top - 0.4, right + 0.4, bottom + 0.4),
  ),
  ring: setOff(({ pen }, left, top, right, bottom) => [
    pen.ring(
      [(left + right) / 2, (top + bottom) / 2],
      0.62 * (right - left) + 0.3,
      0.8 * (bottom - top) + 0.2,
    ),
  ]),
  correction: amidWorking(corrected),
  cancelling: amidWorking(cancelled),
  scribble: withWorking('stray', ({ pen, random }) => [
    pen.zigzag(0, 0, random.between(1, 4), random.between(1, 3), random.whole(16, 40)),
  ]),
  shading: withWorking('stray', ({ pen, random }) =>
    Array.from({ length: random.whole(10, 40) }, (_, at) => pen.through([0.15 * at, 2], [0.15 * at + 1, 0])),
  ),
};

export const SCENE_NAMES = Object.keys(SCENES);

/** A seeded page with something on it that is not plain writing, and the lines that it should give. */
export function scene(
  name: string,
  seed: number,
  hand = NEAT_HAND,
): { strokes: Stroke[]; lines: Labelled[] } {
  const random = new Random(seed);
  const text = (characters: string): Ink => hand.text(characters, random);
  const label = (characters: string, [x, y]: Spot, [dx, dy]: Spot = [0, 0]): Path[] => {
    const { paths, width } = text(characters);
    const gap = random.between(0.2, 0.6);
    return paths.map((path) =>
      path.map(([u, v]) => [u - width / 2 + x + dx * (width / 2 + gap), v + y + dy * (0.5 + gap)]),
    );
  };
  const parts = SCENES[name]!({ pen: new Pen(random), random, label, text, line: () => hand.line(random) });
  const look = { size: random.between(25, 60), slant: random.between(-0.06, 0.06) };
  const { strokes, expected } = written(
    parts.map(({ paths }) => paths),
    look,
  );
  const lines = parts.map(({ kind, paths, leftOut }, at) => ({
    kind,
    strokeIndices: expected[at]!,
    leftOut: expected[at]!.filter((_, position) => leftOut.includes(paths[position]!)),
  }));
  return { strokes, lines };
}

type Labelled = Omit<InkLine, 'box'>;

/** Whether the same lines were found, in any order. */
export function isFoundIn(found: readonly Labelled[], expected: readonly Labelled[]): boolean {
  const described = (lines: readonly Labelled[]): string =>
    lines
      .map(({ kind, strokeIndices, leftOut }) => [kind, strokeIndices, leftOut].join(' '))
      .sort()
      .join('\n');
  return described(found) === described(expected);
}
