import { clamp } from '../box';
import type { Groups } from './groups';
import { extentOf, grow, overlapY, type Piece } from './pieces';
import type { FindPieces } from './spatial';
import { hasEqualsSign, isEqualsSign, startsWithOperator } from './signs';

/** Enough strokes to hold a fraction or a long exponent. */
const TERM_STROKES = 12;
const SYMBOL_STROKES = 3;
const RUN_STROKES = 40;
const SCRIPT_SPACE = 1.6;
const SCRIPT_RISE = 0.8;
const PLAIN_SPACE = 3;
/** Nobody stops at an equals sign, so the space beside one can be far wider than a gutter. */
const OPEN_SPACE = 7;
const PHRASE_SPACE = 4.5;
/** How much of each side faces the space between them. */
const FACING = 2.5;

/** The pieces of one group that were written without a break, going from `start` in a direction. */
function runFrom(pieces: readonly Piece[], start: number, step: 1 | -1, groups: Groups): Piece[] {
  const group = groups.of(pieces[start]!);
  const run: Piece[] = [];
  for (let at = start; pieces[at] && groups.of(pieces[at]!) === group && run.length < RUN_STROKES; at += step)
    run.push(pieces[at]!);
  return run;
}

/** The widest level space that the line can go on after. Both runs start at the pen's move between them. */
function widestSpace(before: readonly Piece[], after: readonly Piece[]): number {
  if (isEqualsSign(before, 0) || startsWithOperator(before)) return OPEN_SPACE;
  const isComplete = hasEqualsSign(before);
  if (isEqualsSign(after, 0)) return isComplete ? PLAIN_SPACE : OPEN_SPACE;
  return isComplete && (hasEqualsSign(after) || !startsWithOperator(after)) ? PLAIN_SPACE : PHRASE_SPACE;
}

function carriesOn(before: readonly Piece[], after: readonly Piece[]): boolean {
  const [end, start] = [extentOf(before).maxX, extentOf(after).minX];
  const space = start - end;
  if (space < -0.5 || space > OPEN_SPACE) return false;
  const tail = extentOf(before.filter((piece) => piece.maxX > end - FACING));
  const head = extentOf(after.filter((piece) => piece.minX < start + FACING));
  if (head.maxX <= end || tail.minX >= start) return false;
  const rise = -overlapY(tail, head);
  const scale = clamp(Math.max(before[0]!.height, after[0]!.height), 1, 1.5);
  if (space < SCRIPT_SPACE * scale && rise < SCRIPT_RISE * scale)
    return rise < 0 || !hasEqualsSign(before) || !hasEqualsSign(after.slice(2));
  // After a long script the line goes on at the level of the base.
  const isLevel =
    rise < 0.2 || (space < PLAIN_SPACE && overlapY(extentOf(before.slice(0, TERM_STROKES)), head) > 0);
  return isLevel && space < widestSpace(before, after);
}

/** Whether the pen dropped from an exponent or an upper limit to the foot of the same base. */
function isSecondScript(before: readonly Piece[], script: Piece): boolean {
  return before.slice(1, SYMBOL_STROKES + 2).some((base, at) => {
    const raised = extentOf(before.slice(0, at + 1));
    const isAtFoot = script.x > base.x && script.minX < base.maxX + 1 && script.minY < base.maxY + 0.3;
    return (
      isAtFoot &&
      script.height < base.height &&
      script.y > base.y &&
      raised.minX > base.x &&
      raised.maxY < base.y + 0.1
    );
  });
}

/**
 * Joins what the pen went straight on to, further right. That is a script, or the line going on after
 * one or after a wide space, because a new line starts with a move back to the left.
 */
export function joinOnward(pieces: readonly Piece[], find: FindPieces, groups: Groups): void {
  for (let at = 1; at < pieces.length; at++) {
    const [a, b] = [pieces[at - 1]!, pieces[at]!];
    if (groups.of(a) === groups.of(b)) continue;
    const [before, after] = [runFrom(pieces, at - 1, -1, groups), runFrom(pieces, at, 1, groups)];
    if (!isSecondScript(before, b) && (groups.areStacked(a, b) || !carriesOn(before, after))) continue;
    const mendsEarlierLine = (run: Piece[], other: Piece): boolean =>
      run.length <= SYMBOL_STROKES &&
      find(grow(run[0]!, 1.3, 0)).some(
        (old) =>
          old.order < a.order - SYMBOL_STROKES &&
          Math.abs(old.y - run[0]!.y) < 0.35 &&
          groups.of(old) !== groups.of(other),
      );
    if (!mendsEarlierLine(before, b) && !mendsEarlierLine(after, a)) groups.join(a, b);
  }
}
