import type { Stroke } from '../types';

export type Path = [x: number, y: number][];

/** Ink for an expression, in digit heights. It starts at x = 0, and y = 0 is the level of a minus sign. */
export interface Ink {
  paths: Path[];
  width: number;
}

/** Strokes are separated by `|`, points by spaces. */
const GLYPHS: Record<string, string> = {
  '0': '.3,-.5 0,0 .3,.5 .6,0 .3,-.5',
  '1': '.1,-.2 .4,-.5 .4,.5',
  '2': '0,-.3 .3,-.5 .6,-.3 0,.5 .6,.5',
  '5': '.1,-.5 0,0 .6,.1 .5,.5 0,.5|.1,-.5 .7,-.5',
  '7': '0,-.5 .6,-.5 .2,.5|.1,0 .7,0',
  x: '0,-.15 .55,.5|.55,-.15 0,.5',
  y: '0,-.15 .3,.45|.6,-.15 .1,.85',
  i: '.2,-.15 .2,.5|.2,-.45',
  l: '.1,-.6 .1,.5',
  m: '0,-.1 0,.5 0,0 .4,-.1 .4,.5 .4,0 .8,-.1 .8,.5',
  T: '0,-.7 1.6,-.7|.8,-.68 .8,.5',
  '→': '0,.15 .7,.15|.5,-.1 .75,.15 .5,.4',
  Σ: '1.3,-.8 0,-.8 .7,0 0,.8 1.3,.8',
  '∫': '.7,-1.1 .5,-1.2 .2,1.2 0,1.1',
  '√': '0,.1 .2,.55 .4,-.75',
  '.': '.1,.5',
  '-': '0,0 .6,0',
  '+': '0,0 .6,0|.3,-.3 .3,.3',
  '±': '0,-.2 1,-.2|.5,-.6 .5,.2|0,.5 1,.5',
  '=': '0,-.13 .6,-.13|0,.13 .6,.13',
};
const SPACING = 0.25;

const moved = (paths: Path[], dx: number, dy: number, scale = 1): Path[] =>
  paths.map((path) => path.map(([x, y]) => [x * scale + dx, y * scale + dy]));
const levels = (ink: Ink): number[] => ink.paths.flat().map(([, y]) => y);
const top = (ink: Ink): number => Math.min(...levels(ink));
const bottom = (ink: Ink): number => Math.max(...levels(ink));

function traced(outline: string): Ink {
  const paths = outline
    .split('|')
    .map((stroke) => stroke.split(' ').map((point) => point.split(',').map(Number) as Path[number]));
  return { paths, width: Math.max(...paths.flat().map(([x]) => x)) };
}

export function row(...parts: (Ink | string)[]): Ink {
  const inks = parts.flatMap((part) =>
    typeof part === 'string' ? [...part].map((c) => traced(GLYPHS[c]!)) : part,
  );
  let width = -SPACING;
  const paths = inks.flatMap((ink) => {
    const placed = moved(ink.paths, width + SPACING, 0);
    width += SPACING + ink.width;
    return placed;
  });
  return { paths, width };
}

export function exponent(text: string): Ink {
  const { paths, width } = row(text);
  return { paths: moved(paths, -0.1, -0.7, 0.6), width: 0.6 * width - 0.1 };
}

export function subscript(text: string): Ink {
  const { paths, width } = row(text);
  return { paths: moved(paths, -0.1, 0.9, 0.8), width: 0.8 * width - 0.1 };
}

export const space = (width: number): Ink => ({ paths: [], width });

/** An operator such as Σ or lim, then the limit under it, then any limit over it. */
export function withLimits(operator: string, under: string, over?: string): Ink {
  const sign = row(operator);
  const centred = (ink: Ink, y: number): Path[] =>
    moved(ink.paths, (sign.width - 0.8 * ink.width) / 2, y, 0.8);
  const limits = [
    ...centred(row(under), bottom(sign) + 0.8),
    ...(over ? centred(row(over), top(sign) - 0.7) : []),
  ];
  return { paths: [...sign.paths, ...limits], width: sign.width + 0.5 };
}

/** The sign and its bar are two strokes. */
export function root(inside: Ink): Ink {
  const { paths, width } = row('√', inside);
  return { paths: [paths[0]!, ...traced(`.4,-.75 ${width + 0.2},-.75`).paths, ...paths.slice(1)], width };
}

export function fraction(above: Ink, below: Ink): Ink {
  const width = Math.max(above.width, below.width) + 0.4;
  const paths = [
    ...moved(above.paths, (width - above.width) / 2, -0.25 - bottom(above)),
    ...traced(`0,0 ${width},0`).paths,
    ...moved(below.paths, (width - below.width) / 2, 0.25 - top(below)),
  ];
  return { paths, width };
}

export function matrix(...rows: string[]): Ink {
  const inks = rows.map((text) => row(text));
  const half = 0.75 * rows.length;
  const body = {
    paths: inks.flatMap((ink, at) => moved(ink.paths, 0, 1.5 * at + 0.75 - half)),
    width: inks[0]!.width,
  };
  return row(traced(`.4,${-half} 0,0 .4,${half}`), body, traced(`0,${-half} .4,0 0,${half}`));
}

/** Each line's paths, one line under another with `gap` between their ink. */
export function column(lines: readonly Ink[], { x = 0, y = 0, gap = 0.5, scale = 1 } = {}): Path[][] {
  let reached = y;
  return lines.map((ink) => {
    const placed = moved(ink.paths, x, reached - top(ink) * scale, scale);
    reached += (bottom(ink) - top(ink) + gap) * scale;
    return placed;
  });
}

/** The strokes of the lines in turn, and which of them make up each line. */
export function written(
  lines: readonly Path[][],
  { size = 32, slant = 0 } = {},
): { strokes: Stroke[]; expected: number[][] } {
  const [cos, sin] = [size * Math.cos(slant), size * Math.sin(slant)];
  const strokes: Stroke[] = [];
  const write = (path: Path): number => {
    const points = Float32Array.from(path.flatMap(([x, y]) => [x * cos - y * sin, x * sin + y * cos, 0.5]));
    return strokes.push({ id: String(strokes.length), tool: 'pen', color: '#000000', width: 3, points }) - 1;
  };
  return { expected: lines.map((paths) => paths.map(write)), strokes };
}

export const WORKING: readonly Ink[] = [
  row('2x', exponent('2'), '-5x+1=0'),
  row('y=', fraction(row('x+7'), row('2x', exponent('2'))), '-1'),
  row('x-i=0.75'),
  row('=', fraction(fraction(row('1'), row('2')), row('57')), '+2', exponent('x+1')),
  row('x=5'),
];

/** Columns of working with at least `count` strokes in all. */
export function workingOf(count: number): Path[][] {
  const lines = Array.from({ length: 4 }, () => WORKING).flat();
  const perColumn = lines.reduce((sum, ink) => sum + ink.paths.length, 0);
  return Array.from({ length: Math.ceil(count / perColumn) }, (_, at) =>
    column(lines, { x: 14 * at }),
  ).flat();
}
