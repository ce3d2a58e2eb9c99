import type { Token, TokenKind } from './tokens';

/** A token, or several that have been joined into one operand. */
export interface Piece extends Omit<Token, 'kind'> {
  kind: TokenKind | 'group' | 'compound';
  /** Of a group: its opening bracket, and what it holds. */
  bracket?: string;
  inner?: string;
}

const VALUES: readonly Piece['kind'][] = ['number', 'letter', 'group', 'compound'];

export function isValue(piece: Piece | undefined): boolean {
  return piece !== undefined && VALUES.includes(piece.kind);
}

export function isSignOfNumber(piece: Piece | undefined): boolean {
  return piece?.latex === '-' || piece?.latex === '+';
}

export function compound(latex: string, first: Piece): Piece {
  return { kind: 'compound', latex, spaced: first.spaced };
}

function spell(piece: Piece, before: Piece | undefined, after: Piece | undefined): string {
  if (piece.kind === 'word') {
    const lead = before && piece.spaced && before.kind !== 'word' ? ' ' : '';
    return `\\text{${lead}${piece.latex}${after?.spaced ? ' ' : ''}}`;
  }
  if (piece.latex !== '*') return piece.latex;
  return /^[-\d.{]/.test(after?.latex ?? '') || before?.kind === 'number' ? '\\times' : '\\cdot';
}

/** The LaTeX of pieces in a row, with a space only where TeX needs one. */
export function join(pieces: readonly Piece[]): string {
  let previous = '';
  return pieces
    .map((piece, at) => {
      const latex = spell(piece, pieces[at - 1], pieces[at + 1]);
      const tail = previous.slice(-20);
      previous = latex;
      if (/\\[A-Za-z]+$/.test(tail) && /^[A-Za-z\d]/.test(latex)) return ` ${latex}`;
      return piece.spaced && /\d$/.test(tail) && /^\d/.test(latex) ? `\\,${latex}` : latex;
    })
    .join('');
}

/** As an argument, which needs no round brackets of its own. */
export function asArgument(pieces: readonly Piece[]): string {
  const only = pieces.length === 1 ? pieces[0] : undefined;
  return only?.inner !== undefined && /[({]$/.test(only.bracket ?? '') ? only.inner : join(pieces);
}
