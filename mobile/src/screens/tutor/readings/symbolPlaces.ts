import type { ReadSymbol } from '@whiteboard/handwriting';
import { boundsOfStrokes, type Point, type Stroke } from '@whiteboard/ink';
import { toReadable } from '@whiteboard/maths/typed';
import type { Glyph } from '../../../components/richText/typeset';

const FACES: Record<string, string> = {
  '\\sqrt': '√',
  '\\circ': '°',
  '\\rightarrow': '→',
  '\\Rightarrow': '⇒',
  '-': '−',
};
const GLYPH_SPELLINGS: Record<string, string> = { '∘': '°', '′': "'", '⋅': '·' };
/** Further than any two points of a line, so that a like character always wins over a near one. */
const UNLIKE = 10;

/** A symbol's label as a character. */
export const faceOf = (label: string): string => FACES[label] ?? toReadable(label);

export const strokesOf = (symbol: ReadSymbol, writing: readonly Stroke[]): Stroke[] =>
  symbol.strokes.flatMap((at) => writing[at] ?? []);

function leastAt(costs: readonly number[]): number {
  return costs.indexOf(Math.min(...costs));
}

/** Each symbol's middle, from 0 to 1 across the line. */
function middlesOf(symbols: readonly ReadSymbol[], writing: readonly Stroke[]): Point[] {
  const line = boundsOfStrokes(writing);
  return symbols.map((symbol) => {
    const box = boundsOfStrokes(strokesOf(symbol, writing));
    if (!line || !box) return { x: Infinity, y: Infinity };
    return {
      x: (box.x + box.width / 2 - line.x) / line.width,
      y: (box.y + box.height / 2 - line.y) / line.height,
    };
  });
}

/** A line is far wider than tall, so its height counts for less. */
const apart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, (a.y - b.y) / 4);

function mismatch(symbol: ReadSymbol, middle: Point, glyph: Glyph): number {
  const isLike = faceOf(symbol.label).includes(GLYPH_SPELLINGS[glyph.character] ?? glyph.character);
  return apart(middle, glyph) + (isLike ? 0 : UNLIKE);
}

/** The symbol whose middle is closest to a point of the page. */
export function symbolAtInk(
  symbols: readonly ReadSymbol[],
  writing: readonly Stroke[],
  { x, y }: Point,
): number {
  return leastAt(
    symbols.map((symbol) => {
      const box = boundsOfStrokes(strokesOf(symbol, writing));
      return box ? Math.hypot(box.x + box.width / 2 - x, box.y + box.height / 2 - y) : Infinity;
    }),
  );
}

/** The typesetter does not know the symbols, so one is matched to a glyph by its character and its place. */
export function symbolAtGlyph(
  symbols: readonly ReadSymbol[],
  writing: readonly Stroke[],
  glyph: Glyph,
): number {
  const middles = middlesOf(symbols, writing);
  return leastAt(symbols.map((symbol, index) => mismatch(symbol, middles[index]!, glyph)));
}

export function glyphsOfSymbol(
  symbols: readonly ReadSymbol[],
  writing: readonly Stroke[],
  glyphs: readonly Glyph[],
  index: number,
): number[] {
  return glyphs.flatMap((glyph, at) => (symbolAtGlyph(symbols, writing, glyph) === index ? at : []));
}

/** In formulas of different lengths, those between the start and the end that they share. */
export function glyphsThatDiffer(glyphs: readonly Glyph[], others: readonly Glyph[]): number[] {
  const isSame = (a?: Glyph, b?: Glyph) =>
    a !== undefined && a.character === b?.character && a.size === b.size;
  if (glyphs.length === others.length)
    return glyphs.flatMap((glyph, at) => (isSame(glyph, others[at]) ? [] : at));
  let start = 0;
  let end = 0;
  while (isSame(glyphs[start], others[start])) start++;
  while (
    start + end < Math.min(glyphs.length, others.length) &&
    isSame(glyphs.at(-1 - end), others.at(-1 - end))
  )
    end++;
  return glyphs.slice(start, glyphs.length - end).map((_, offset) => start + offset);
}
