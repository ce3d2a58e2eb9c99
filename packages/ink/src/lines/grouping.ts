import type { Stroke } from '../types';
import { joinBrackets } from './brackets';
import { joinFractions } from './fractions';
import { Groups } from './groups';
import { measure, type Piece } from './pieces';
import { findLinks, joinRows } from './rows';
import { slantOf } from './slant';
import { indexPieces, thinOut } from './spatial';
import { joinStrays } from './strays';

function group(strokes: readonly Stroke[], unit: number, slant: number): Piece[][] {
  const measured = strokes.map((stroke, order) => measure(stroke, order, unit, slant));
  const groups = new Groups(measured);
  const pieces = thinOut(measured, groups);
  const find = indexPieces(pieces);
  const links = findLinks(pieces, find);
  joinRows(links.sure, groups);
  joinFractions(pieces, find, groups);
  joinBrackets(pieces, find, groups);
  joinRows(links.doubtful, groups);
  joinStrays(find, groups);
  return groups.all().map(({ pieces }) => pieces);
}

/** Groups strokes written at one size into lines, as positions in `strokes`, and says how the writing slants. */
export function groupIntoLines(
  strokes: readonly Stroke[],
  unit: number,
): { lines: number[][]; slant: number } {
  const asWritten = group(strokes, unit, 0);
  const slant = slantOf(asWritten);
  const lines = slant !== 0 ? group(strokes, unit, slant) : asWritten;
  return { lines: lines.map((line) => line.map((piece) => piece.order)), slant };
}
