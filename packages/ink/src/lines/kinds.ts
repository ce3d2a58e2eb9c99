import { deletedBy } from './crossingOut';
import { findDrawings } from './drawings';
import { findFrames, type Emphasis } from './frames';
import { groupIntoLines } from './grouping';
import { addLabels } from './labels';
import { extentOf, grow, heightOf, holds, sizeOf, widthOf, type Piece } from './pieces';
import type { Sheet } from './sheet';
import { findStrikes, type Strike } from './strikes';
import { findUnderlines } from './underlines';

/** Only writing is meant to be read. A stray is a lone dot, a scribble or shading. */
export type LineKind = 'writing' | 'diagram' | 'crossed_out' | 'stray';

export interface SortedLine {
  kind: LineKind;
  pieces: Piece[];
  leftOut: Piece[];
}

const DOT_SIZE = 0.2;
/** Strokes to a digit's square. Writing has two or three. */
const SHADING_DENSITY = 6;
const SHADING_MIN_STROKES = 20;
const MAX_STRIKES_A_LINE = 40;

function without(pieces: readonly Piece[], parts: readonly { pieces: readonly Piece[] }[]): Piece[] {
  const taken = new Set(parts.flatMap((part) => part.pieces));
  return pieces.filter((piece) => !taken.has(piece));
}

function isStray(pieces: readonly Piece[]): boolean {
  const extent = extentOf(pieces);
  const squares = Math.max(1, widthOf(extent)) * Math.max(1, heightOf(extent));
  const isShading = pieces.length > Math.max(SHADING_MIN_STROKES, SHADING_DENSITY * squares);
  return isShading || pieces.every((piece) => sizeOf(piece) < DOT_SIZE);
}

/** Gives each mark to the line that it was made on, and settles what the strikes delete. */
function applyMarks(
  lines: SortedLine[],
  strikes: readonly Strike[],
  emphases: readonly Emphasis[],
  sheet: Sheet,
): void {
  const lineOf = new Map<Piece, SortedLine>();
  for (const line of lines) for (const piece of line.pieces) lineOf.set(piece, line);
  const linesOf = (pieces: readonly Piece[]): SortedLine[] => [
    ...new Set(pieces.flatMap((piece) => lineOf.get(piece) ?? [])),
  ];

  const struckBy = new Map<SortedLine, Strike[]>();
  const hosts = strikes.map((strike) => {
    const isTall = strike.form === 'slash' && heightOf(strike.extent) > 2;
    const under = isTall
      ? sheet
          .findSmall(strike.extent)
          .filter((piece) => piece.order < strike.pieces[0]!.order && holds(strike.extent, piece))
      : [];
    for (const line of linesOf([...strike.struck, ...under]))
      struckBy.set(line, [...(struckBy.get(line) ?? []).slice(-MAX_STRIKES_A_LINE), strike]);
    return linesOf(strike.struck);
  });
  for (const [line, over] of struckBy) {
    if (line.kind !== 'writing') continue;
    const deleted = deletedBy(over, line.pieces);
    if (deleted === 'all') line.kind = 'crossed_out';
    else line.leftOut = deleted;
  }

  const attach = (pieces: readonly Piece[], candidates: readonly SortedLine[]): void => {
    const host =
      candidates.find((line) => line.kind !== 'writing') ??
      candidates[0] ??
      lines[lines.push({ kind: 'stray', pieces: [], leftOut: [] }) - 1]!;
    for (const piece of pieces) {
      host.pieces.push(piece);
      host.leftOut.push(piece);
    }
  };
  const drawings = lines
    .filter((line) => line.kind === 'diagram')
    .map((line) => ({ line, extent: grow(extentOf(line.pieces), 0.3, 0.3) }));
  strikes.forEach(({ pieces }, at) => {
    const shaded =
      hosts[at]!.length > 0 ? undefined : drawings.find(({ extent }) => holds(extent, pieces[0]!));
    attach(pieces, shaded ? [shaded.line] : hosts[at]!);
  });
  for (const { pieces, writing } of emphases) attach(pieces, linesOf(writing.slice(-1)));
}

/** Sets aside what is not writing, groups the rest, and gives every piece to one line of some kind. */
export function* sortIntoLines(sheet: Sheet): Generator<void, SortedLine[]> {
  const clear = sheet.pieces.filter((piece) => !sheet.tangle.has(piece));
  const framing = findFrames(clear, sheet);
  const strikes = findStrikes(without(clear, framing), sheet);
  yield;
  const unstruck = without(clear, strikes);
  const underlining = findUnderlines(without(unstruck, framing), sheet);
  const drawings = findDrawings(without(unstruck, underlining), framing, sheet);
  const drawn = new Set(drawings.flatMap((drawing) => drawing.pieces));
  const emphases = [
    ...framing.filter((frame) => !frame.pieces.some((piece) => drawn.has(piece))),
    ...underlining,
  ];

  yield;
  const plain = without(unstruck, emphases);
  if (drawings.length > 0) addLabels(drawings, yield* groupIntoLines(without(plain, drawings)), sheet);
  const lines = [
    ...drawings.map(({ pieces }): SortedLine => ({ kind: 'diagram', pieces, leftOut: [] })),
    ...(yield* groupIntoLines(without(plain, drawings))).map((pieces): SortedLine => ({
      kind: isStray(pieces) ? 'stray' : 'writing',
      pieces,
      leftOut: [],
    })),
  ];
  if (strikes.length + emphases.length > 0) applyMarks(lines, strikes, emphases, sheet);
  if (sheet.tangle.size > 0) lines.push({ kind: 'stray', pieces: [...sheet.tangle], leftOut: [] });
  return lines;
}
