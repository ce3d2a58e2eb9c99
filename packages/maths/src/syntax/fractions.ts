import { braced, command, compound, contentOf, isSignOfNumber, isValue, type Piece } from './pieces';
import type { Doubt } from './tokens';

const DERIVATIVE = /^(?:d|\\partial)(?:\^\{\d\})?$/;
const isOperand = (piece: Piece | undefined): boolean => isValue(piece) || piece?.kind === 'word';

/** Turns slashes into fractions. A slash between spaces binds last, so 1/2 / 3/4 divides two fractions. */
export function bindFractions(pieces: readonly Piece[], doubt: Doubt): Piece[] {
  if (!pieces.some((piece) => piece.latex === '/')) return [...pieces];
  const applied = applyFunctions(pieces, doubt);
  return bindSlashes(bindSlashes(applied, false, doubt), true, doubt);
}

/** Where the product that is written without spaces from `start` ends. */
function endOfProduct(pieces: readonly Piece[], start: number): number {
  if (!isOperand(pieces[start])) return start;
  let end = start + 1;
  while (isValue(pieces[end]) && !pieces[end]?.spaced) end++;
  return end;
}

/** Makes one operand of sin x, so that sin x / cos x divides the sines. In sin pi/6 the angle is divided. */
function applyFunctions(pieces: readonly Piece[], doubt: Doubt): Piece[] {
  const result: Piece[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    const bracketed = pieces[at + 1]?.kind === 'group';
    const end = piece.kind !== 'function' ? at + 1 : bracketed ? at + 2 : endOfProduct(pieces, at + 1);
    const overNumber =
      pieces[end]?.latex === '/' && !pieces[end]?.spaced && pieces[end + 1]?.kind === 'number';
    if (end === at + 1 || piece.latex.startsWith('\\lim') || (!bracketed && overNumber && !doubt())) {
      result.push(piece);
    } else {
      result.push(compound(pieces.slice(at, end), piece));
      at = end - 1;
    }
  }
  return result;
}

function takeNumerator(before: Piece[]): Piece[] {
  let start = before.length - 1;
  while (isValue(before[start - 1]) && !before[start]?.spaced) start--;
  return before.splice(start);
}

function endOfDenominator(pieces: readonly Piece[], start: number, top: Piece[], doubt: Doubt): number {
  const end = endOfProduct(pieces, start);
  if (end - start < 2) return end;
  if (DERIVATIVE.test(top[0]?.latex ?? '') && DERIVATIVE.test(pieces[start]?.latex ?? '')) return start + 2;
  // 1/2x is half of x, while (a+b)/2a is over all of 2a.
  const isCoefficient = top.length === 1 && top[0]?.kind === 'number' && pieces[start]?.kind === 'number';
  return doubt() !== isCoefficient ? start + 1 : end;
}

function bindSlashes(pieces: readonly Piece[], spaced: boolean, doubt: Doubt): Piece[] {
  const result: Piece[] = [];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at] as Piece;
    const start = isSignOfNumber(pieces[at + 1]) ? at + 2 : at + 1;
    const divides = piece.latex === '/' && isOperand(result[result.length - 1]) && isOperand(pieces[start]);
    if (!divides || (piece.spaced && !spaced)) {
      result.push(piece);
      continue;
    }
    const top = takeNumerator(result);
    const [number, ...unit] = pieces[start]?.parts ?? [];
    const isWhole = (one: Piece | undefined): boolean => one?.kind === 'number' && !one.latex.includes('.');
    // 2/3 h is two thirds of an hour.
    if (
      number &&
      top.length === 1 &&
      isWhole(top[0]) &&
      isWhole(number) &&
      unit[0]?.kind === 'unit' &&
      !doubt()
    ) {
      result.push(compound([command('\\frac'), braced(top), braced([number]), ...unit], top[0] ?? piece));
      at = start;
      continue;
    }
    const end = endOfDenominator(pieces, start, top, doubt);
    const halves = [top, pieces.slice(at + 1, end)].map((half) => braced(contentOf(half)));
    result.push(compound([command('\\frac'), ...halves], top[0] ?? piece));
    at = end - 1;
  }
  return result;
}
