import { boundsOfPaths, type Path } from '../../src/geometry/trace';
import type { LineKind } from '../../src/notation/labels';
import { NO_PARENT, type LinkedSymbol, type Row } from '../../src/notation/tree';
import type { Dice } from '../random/dice';
import { mapPoints } from './distort';
import { Hand } from './hand';
import { Layout, type Glyph } from './layOut';
import type { Library } from './library';

export interface ComposedLine {
  paths: Path[];
  symbols: (LinkedSymbol & { strokes: number[] })[];
}

const DIGIT_HEIGHT = 35;
const FINISHED_LATE: Record<string, number> = { i: 0.15, j: 0.1, t: 0.15, '\\sqrt': 0.6, '-': 0.7 };

/** Strokes as the pen makes them: a dot, a bar or a roof may wait, and a forgotten symbol is added afterwards. */
function inOrderOfWriting(dice: Dice, glyphs: readonly Glyph[]): { path: Path; glyph: number }[] {
  const forgotten = dice.chance(0.05) ? dice.whole(0, glyphs.length - 1) : -1;
  return glyphs
    .flatMap(({ label, shape }, glyph) => {
      const turn = glyph === forgotten ? glyph + dice.whole(1, 8) + 0.7 : glyph;
      const isLate = shape.length === 2 && dice.chance(FINISHED_LATE[label] ?? 0.004);
      return shape.map((path, at) => ({
        path,
        glyph,
        turn: turn + (isLate && at === 1 ? dice.whole(1, 3) + 0.5 : 0),
      }));
    })
    .sort((a, b) => a.turn - b.turn);
}

/** Writes a row out in a new hand. `roughness` is about 1, and more for a hand that is harder to read. */
export function compose(dice: Dice, library: Library, row: Row, kind: LineKind, roughness = 1): ComposedLine {
  const { glyphs } = new Layout(new Hand(dice, library, roughness), kind === 'prose').row(row);
  const strokes = inOrderOfWriting(dice, glyphs);
  const written = strokes.map(({ path }) => path);
  const { right } = boundsOfPaths(written);
  const [slant, slope, bend] = [dice.normal(0.11) + 0.03, dice.normal(0.04), dice.normal(0.002)];
  const shrinking = dice.normal(0.1) / Math.max(right, 5);
  const paths = mapPoints(written, (x, y) => [
    DIGIT_HEIGHT * (x - slant * y - slope * y),
    DIGIT_HEIGHT * (y * Math.exp(shrinking * x) + slope * x + bend * (x - right / 2) ** 2),
  ]);
  const symbols = glyphs.map(({ label, spaced, parent, place }, index) => ({
    label,
    spaced,
    place,
    parent: parent === NO_PARENT ? NO_PARENT : glyphs.indexOf(parent),
    strokes: strokes.flatMap(({ glyph }, stroke) => (glyph === index ? [stroke] : [])),
  }));
  return { paths, symbols };
}
