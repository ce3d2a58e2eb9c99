import { encloses, type Drawing } from './drawings';
import { InkGrid } from './inkGrid';
import {
  byOrder,
  coveredWidth,
  extentOf,
  grow,
  holds,
  overlapX,
  overlapY,
  pointExtent,
  sizeOf,
  widthOf,
  type Extent,
  type Piece,
} from './pieces';
import type { Sheet } from './sheet';
import { hasEqualsSign, isEqualsSign } from './signs';
import { indexPieces } from './spatial';

const TOUCHING = 0.1;
const REACH = 1.3;
/** A name, or a value with its unit. */
const NAME_WIDTH = 3.6;
const NAME_STROKES = 9;
/** Something like F = 10 N or y = x². */
const CAPTION_WIDTH = 7;
const PHRASE_GAP = 1.4;
const SIGN_GAP = 3;
const RECENT_STROKES = 6;
const CAPTION_REACH = 0.7;
const LINE_GAP = 1.6;

/** Strokes of one line that were written in one go, without a wide space. */
interface Phrase extends Extent {
  pieces: Piece[];
  isEquation: boolean;
}

function phrasesOf(line: readonly Piece[]): Phrase[] {
  const runs: Piece[][] = [];
  const written = [...line].sort(byOrder);
  for (const [at, piece] of written.entries()) {
    const recent = runs[runs.length - 1]?.slice(-RECENT_STROKES) ?? [];
    const isAtSign = isEqualsSign(written, at) || isEqualsSign(written, at - 2);
    const isClose = (last: Piece): boolean =>
      overlapX(last, piece) > (isAtSign && piece.x > last.x ? -SIGN_GAP : -PHRASE_GAP) &&
      overlapY(last, piece) > -PHRASE_GAP;
    if (written[at - 1]?.order === piece.order - 1 && recent.some(isClose))
      runs[runs.length - 1]!.push(piece);
    else runs.push([piece]);
  }
  return runs.map((pieces) => ({ ...extentOf(pieces), pieces, isEquation: hasEqualsSign(pieces) }));
}

/**
 * Adds to each drawing its arrowheads, ticks and labels, out of the lines that the other strokes make.
 * An equation is a label only if it stands alone, and lies inside or against the drawing, or was written before it was finished.
 */
export function addLabels(drawings: readonly Drawing[], lines: readonly Piece[][], { traceOf }: Sheet): void {
  const grid = new InkGrid<Drawing>();
  for (const drawing of drawings) for (const piece of drawing.pieces) grid.add(traceOf(piece), drawing);
  const phrases = lines.flatMap(phrasesOf);
  const findPhrases = indexPieces(phrases);
  const taken = new Set<Phrase>();

  const isWorking = (phrase: Phrase): boolean => phrase.isEquation && phrase.pieces.length > 3;
  const isInColumn = (phrase: Phrase): boolean =>
    findPhrases(grow(phrase, 0, LINE_GAP)).some(
      (other) =>
        other !== phrase &&
        isWorking(other) &&
        overlapY(other, phrase) < 0.3 &&
        overlapX(other, phrase) > 0.5 &&
        follows(phrase, other),
    );

  for (const drawing of drawings) {
    const isNear = (piece: Piece, reach: number): boolean =>
      grid.near(sizeOf(piece) < CAPTION_WIDTH ? piece : pointExtent(piece), reach).has(drawing);
    const nearby = findPhrases(grow(drawing.extent, REACH, REACH)).filter((phrase) => !taken.has(phrase));
    const isInside = (phrase: Phrase): boolean =>
      encloses(drawing) &&
      phrase.pieces.filter((piece) => holds(drawing.extent, piece)).length > 0.6 * phrase.pieces.length;
    const begun = drawing.pieces.reduce((first, piece) => Math.min(first, piece.order), Infinity);
    const isName = (phrase: Phrase): boolean => {
      const { pieces } = phrase;
      if (pieces.every((piece) => isNear(piece, TOUCHING))) return true;
      if (isWorking(phrase)) return false;
      if (pieces[0]!.order < begun && !isInside(phrase) && !pieces.some((piece) => isNear(piece, TOUCHING)))
        return false;
      const isShort = widthOf(phrase) < NAME_WIDTH && pieces.length <= NAME_STROKES;
      const isClose = isShort
        ? isInside(phrase) || pieces.some((piece) => isNear(piece, REACH))
        : pieces.every((piece) => piece.isDash || isNear(piece, REACH)) ||
          (widthOf(phrase) < CAPTION_WIDTH && pieces.some((piece) => isNear(piece, TOUCHING)));
      return (
        isClose &&
        (!isInColumn(phrase) ||
          pieces.some((piece) => isNear(piece, TOUCHING)) ||
          coveredWidth(pieces) < Math.max(1.9, 0.5 * widthOf(phrase)))
      );
    };
    const names = new Set(nearby.filter(isName));
    const finished = [...drawing.pieces, ...[...names].map((name) => name.pieces[0]!)].reduce(
      (last, piece) => Math.max(last, piece.order),
      0,
    );
    const isCaption = (phrase: Phrase): boolean => {
      if (widthOf(phrase) > CAPTION_WIDTH || phrase.pieces[0]!.order < begun || isInColumn(phrase))
        return false;
      if (isEqualsSign(phrase.pieces, phrase.pieces.length - 2) && !isInside(phrase)) return false;
      const isMeanwhile =
        phrase.pieces[0]!.order < finished && phrase.pieces.some((piece) => isNear(piece, REACH));
      const isBeside =
        overlapY(phrase, drawing.extent) > 0.5 && phrase.pieces.some((piece) => isNear(piece, CAPTION_REACH));
      return isMeanwhile || isBeside || isInside(phrase) || isNear(phrase.pieces[0]!, TOUCHING);
    };
    for (const phrase of nearby.filter((phrase) => names.has(phrase) || isCaption(phrase))) {
      taken.add(phrase);
      for (const piece of phrase.pieces) drawing.pieces.push(piece);
    }
  }
}

/** Whether the lower phrase was written straight after the upper one, as the next line of working is. */
function follows(a: Phrase, b: Phrase): boolean {
  const [upper, lower] = a.minY < b.minY ? [a, b] : [b, a];
  const steps = lower.pieces[0]!.order - upper.pieces[upper.pieces.length - 1]!.order;
  return steps === 1;
}
