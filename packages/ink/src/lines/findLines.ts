import { finish } from '../finish';
import type { Box, Stroke } from '../types';
import { digitHeight } from './digitHeight';
import { sortIntoLines, type LineKind, type SortedLine } from './kinds';
import { byOrder, extentOf, measure, quantile, sizeOf, type Extent, type Piece } from './pieces';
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
    // A diagram's lines are large, but its labels are not.
    const isLarger = ratio > OTHER_SIZE_RATIO && quantile(band.map(sizeOf), 0.3)! > 0.9 * unit;
    (isLarger || 1 / ratio > OTHER_SIZE_RATIO ? others : usual).push(band);
  }
  return [usual.flat(), ...others].map((part) => part.sort(byOrder));
}

interface PlacedLine extends Extent {
  begun: number;
  line: InkLine;
}

/** Takes a line from its sheet's measure back to the page's. `part` has the sheet's pieces as they lie on the page. */
function placed(
  sorted: SortedLine,
  part: readonly Piece[],
  slant: number,
  strokes: readonly Stroke[],
): PlacedLine {
  const onPage = (pieces: readonly Piece[]): Piece[] =>
    pieces.map((piece) => part[piece.order]!).sort(byOrder);
  const members = onPage(sorted.pieces);
  const begun = members[0]!.order;
  const { minX, minY, maxX, maxY } = extentOf(members);
  const isDot = Math.max(maxX - minX, maxY - minY) <= DOT_PEN_WIDTHS * strokes[begun]!.width;
  const kind = isDot ? 'stray' : sorted.kind;
  const line = {
    kind,
    strokeIndices: members.map((piece) => piece.order),
    leftOut: kind === 'writing' ? onPage(sorted.leftOut).map((piece) => piece.order) : [],
    box: { x: minX, y: minY, width: maxX - minX, height: maxY - minY },
  };
  return { line, begun, ...extentOf(members.map((piece) => levelled(piece, slant))) };
}

/** The work of `findLines`, which yields between its stages so that the caller can pause it or drop it. */
export function* findingLines(strokes: readonly Stroke[]): Generator<void, InkLine[]> {
  const pieces = strokes
    .flatMap((stroke, index) => (isWriting(stroke) ? [measure(stroke, index, 1, 0)] : []))
    .filter((piece) => Number.isFinite(piece.width + piece.height));
  const unit = digitHeight(pieces);
  const lines: PlacedLine[] = [];
  for (const part of splitBySize(pieces, unit)) {
    yield;
    const sheet = sheetOf(
      part.map((piece) => strokes[piece.order]!),
      digitHeight(part),
    );
    yield;
    for (const sorted of yield* sortIntoLines(sheet)) lines.push(placed(sorted, part, sheet.slant, strokes));
  }
  return inReadingOrder(lines, unit / 2).map(({ line }) => line);
}

/** Groups a page's pen strokes, given in the order of writing, into lines in reading order. */
export function findLines(strokes: readonly Stroke[]): InkLine[] {
  return finish(findingLines(strokes));
}
