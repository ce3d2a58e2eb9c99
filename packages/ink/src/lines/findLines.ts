import type { Box, Stroke } from '../types';
import { joinFractions } from './fractions';
import { Groups } from './groups';
import { indexPieces } from './neighbours';
import { digitHeight, extentOf, measure } from './pieces';
import { inReadingOrder } from './readingOrder';
import { joinRows } from './rows';
import { joinStrays } from './strays';

export interface InkLine {
  /** Positions in the array given to `findLines`, ascending. */
  strokeIndices: number[];
  /** Bounds of the strokes' centre lines, without the pen's width. */
  box: Box;
}

/** Groups a page's pen strokes, given in the order of writing, into lines in reading order. */
export function findLines(strokes: readonly Stroke[]): InkLine[] {
  const indices = [...strokes.keys()].filter(
    (at) => strokes[at]!.tool === 'pen' && strokes[at]!.points.length > 1,
  );
  const onPage = indices.map((at, order) => measure(strokes[at]!, order, 1, 0));
  const unit = digitHeight(onPage);
  const pieces = indices.map((at, order) => measure(strokes[at]!, order, unit, 0));
  const find = indexPieces(pieces);
  const groups = new Groups(pieces);
  joinFractions(pieces, find, groups);
  joinRows(pieces, find, groups);
  joinStrays(find, groups);

  const lines = groups.all().map((group) => ({ ...extentOf(group.pieces), pieces: group.pieces }));
  return inReadingOrder(lines).map((line) => {
    const { minX, minY, maxX, maxY } = extentOf(line.pieces.map((piece) => onPage[piece.order]!));
    return {
      strokeIndices: line.pieces.map((piece) => indices[piece.order]!).sort((a, b) => a - b),
      box: { x: minX, y: minY, width: maxX - minX, height: maxY - minY },
    };
  });
}
