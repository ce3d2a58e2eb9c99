import type { Box, Stroke } from '../types';
import { digitHeight } from './digitHeight';
import { sortIntoLines, type LineKind } from './kinds';
import { byOrder, extentOf, measure, type Extent, type Piece } from './pieces';
import { inReadingOrder } from './readingOrder';
import { sheetOf } from './sheet';
import { splitAtGaps } from './spatial';

export interface InkLine {
  kind: LineKind;
  /** Positions in the array given to `findLines`, ascending. */
  strokeIndices: number[];
  /** Those of `strokeIndices` that are not to be read: an underline, a box, or a part that was scribbled out. */
  leftOut: number[];
  /** Bounds of the strokes' centre lines, without the pen's width. */
  box: Box;
}

const OTHER_SIZE_RATIO = 1.7;
const MIN_STROKES_TO_SIZE = 8;
const DOT_PEN_WIDTHS = 2;

const isWriting = ({ tool, points }: Stroke): boolean => tool === 'pen' && points.length > 1;

function levelled({ minX, minY, maxX, maxY, x }: Piece, slant: number): Extent {
  const drop = x * Math.tan(slant);
  return { minX, maxX, minY: minY - drop, maxY: maxY - drop };
}

/** The usual writing first, then each band that is much larger or smaller, as after a change of zoom. */
function splitBySize(pieces: readonly Piece[], unit: number): Piece[][] {
  const usual: Piece[][] = [];
  const others: Piece[][] = [];
  for (const band of splitAtGaps(pieces, 'Y', unit)) {
    const ratio = band.length < MIN_STROKES_TO_SIZE ? 1 : digitHeight(band.sort(byOrder)) / unit;
    (Math.max(ratio, 1 / ratio) > OTHER_SIZE_RATIO ? others : usual).push(band);
  }
  return [usual.flat(), ...others].map((part) => part.sort(byOrder));
}

/** Groups a page's pen strokes, given in the order of writing, into lines in reading order. */
export function findLines(strokes: readonly Stroke[]): InkLine[] {
  const pieces = strokes
    .flatMap((stroke, index) => (isWriting(stroke) ? [measure(stroke, index, 1, 0)] : []))
    .filter((piece) => Number.isFinite(piece.width + piece.height));
  const unit = digitHeight(pieces);

  const lines = splitBySize(pieces, unit).flatMap((part) => {
    const partStrokes = part.map((piece) => strokes[piece.order]!);
    const sheet = sheetOf(partStrokes, digitHeight(part));
    const onPage = (measured: readonly Piece[]): Piece[] =>
      measured.map((piece) => part[piece.order]!).sort(byOrder);
    return sortIntoLines(sheet).map((line) => {
      const members = onPage(line.pieces);
      return {
        kind: line.kind,
        leftOut: onPage(line.leftOut),
        members,
        begun: members[0]!.order,
        ...extentOf(members.map((piece) => levelled(piece, sheet.slant))),
      };
    });
  });

  return inReadingOrder(lines, unit / 2).map(({ kind, leftOut, members }) => {
    const { minX, minY, maxX, maxY } = extentOf(members);
    const isDot = Math.max(maxX - minX, maxY - minY) <= DOT_PEN_WIDTHS * strokes[members[0]!.order]!.width;
    return {
      kind: isDot ? 'stray' : kind,
      strokeIndices: members.map((piece) => piece.order),
      leftOut: kind === 'writing' ? leftOut.map((piece) => piece.order) : [],
      box: { x: minX, y: minY, width: maxX - minX, height: maxY - minY },
    };
  });
}
