import type { Stroke } from '../types';
import { joinBrackets } from './brackets';
import { joinFractions } from './fractions';
import { Groups } from './groups';
import { joinLimits } from './limits';
import { joinInterlocked, joinOnward } from './onward';
import { measure, type Piece } from './pieces';
import { findLinks, joinRows } from './rows';
import { slantOf } from './slant';
import { indexPieces, thinOut } from './spatial';
import { joinStrays } from './strays';

function group(measured: readonly Piece[]): Piece[][] {
  const groups = new Groups(measured);
  const pieces = thinOut(measured, groups);
  const find = indexPieces(pieces);
  const links = findLinks(pieces, find);
  joinRows(links.sure, groups);
  joinFractions(pieces, find, groups);
  joinBrackets(pieces, find, groups);
  joinLimits(pieces, find, groups);
  joinOnward(pieces, find, groups);
  joinRows(links.doubtful, groups);
  joinOnward(pieces, find, groups);
  joinInterlocked(pieces, find, groups);
  joinStrays(pieces, find, groups);
  return groups.all().map(({ pieces }) => pieces);
}

/** Groups strokes written at one size into lines, as positions in `strokes`, and says how the writing slants. */
export function groupIntoLines(
  strokes: readonly Stroke[],
  unit: number,
): { lines: number[][]; slant: number } {
  const asWritten = strokes.map((stroke, order) => measure(stroke, order, unit, 0));
  const slant = slantOf(asWritten);

  const lines = group(
    slant === 0 ? asWritten : strokes.map((stroke, order) => measure(stroke, order, unit, slant)),
  );
  return { lines: lines.map((line) => line.map((piece) => piece.order)), slant };
}
