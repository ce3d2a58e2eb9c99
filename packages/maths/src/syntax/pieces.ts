import type { Token, TokenKind } from './tokens';

/** A node of the tree as it is written: a token, a bracket with what it holds, or several pieces bound into one operand. */
export interface Piece extends Omit<Token, 'kind'> {
  kind: TokenKind | 'group' | 'compound';
  parts?: readonly Piece[];
  /** Of a group. */
  brackets?: [opener: string, closer: string];
}

const VALUES: readonly Piece['kind'][] = ['number', 'scientific', 'letter', 'group', 'compound'];

export function isValue(piece: Piece | undefined): boolean {
  return piece !== undefined && VALUES.includes(piece.kind);
}

export function isSignOfNumber(piece: Piece | undefined): boolean {
  return piece?.latex === '-' || piece?.latex === '+';
}

export const openerOf = (piece: Piece | undefined): string | undefined => piece?.brackets?.[0];

export const command = (latex: string): Piece => ({ kind: 'command', latex, spaced: false });

export function compound(parts: readonly Piece[], first: Piece): Piece {
  return { kind: 'compound', latex: join(parts), spaced: first.spaced, parts };
}

export function group(opener: string, parts: readonly Piece[], closer: string, spaced = false): Piece {
  const inner = join(parts);
  const stretches = /^[([|]$/.test(opener) && inner.includes('\\frac');
  const gap = /[a-z]$/.test(opener) ? ' ' : '';
  const latex = stretches ? `\\left${opener}${inner}\\right${closer}` : `${opener}${gap}${inner}${closer}`;
  return { kind: 'group', latex, spaced, parts, brackets: [opener, closer] };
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

/** What pieces hold as an argument, which needs no round brackets of its own. A tuple keeps them. */
export function contentOf(pieces: readonly Piece[]): readonly Piece[] {
  const only = pieces.length === 1 ? pieces[0] : undefined;
  const opener = openerOf(only) ?? '';
  const isTuple = opener.endsWith('(') && only?.parts?.some(({ latex }) => latex === ',');
  return only?.parts && /\($|^\{$/.test(opener) && !isTuple ? only.parts : pieces;
}

export const braced = (parts: readonly Piece[]): Piece => group('{', parts, '}');
