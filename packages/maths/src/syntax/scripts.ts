import {
  braced,
  command,
  compound,
  contentOf,
  group,
  isSignOfNumber,
  isValue,
  openerOf,
  type Piece,
} from './pieces';
import type { Doubt } from './tokens';
import { ONE_ARGUMENT_COMMANDS, TWO_ARGUMENT_COMMANDS } from './vocabulary';

const POSTFIX = ['!', "'", '\\%'];
const DEEPEST = 40;
const THREE: Piece = { kind: 'number', latex: '3', spaced: false };

/** Joins commands to their arguments, and values to their powers, subscripts, units and polar angles. */
export function bindScripts(pieces: readonly Piece[], doubt: Doubt): Piece[] {
  return new Binder(pieces, doubt).bind();
}

class Binder {
  /** Reversed, so that the next piece is the cheap one to take. */
  private readonly rest: Piece[];

  constructor(
    pieces: readonly Piece[],
    private readonly doubt: Doubt,
  ) {
    this.rest = [...pieces].reverse();
  }

  bind(): Piece[] {
    const bound: Piece[] = [];
    for (let piece = this.rest.pop(); piece; piece = this.rest.pop()) {
      const isPlainSign = piece.kind === 'sign' && /^[-+=<>*/(,]$/.test(piece.latex);
      bound.push(isPlainSign ? piece : this.withScripts(this.withArguments(piece, 0)));
    }
    return bound;
  }

  private peek(ahead = 0): Piece | undefined {
    return this.rest[this.rest.length - 1 - ahead];
  }

  private take(count = 1): Piece[] {
    return this.rest.splice(-count).reverse();
  }

  private withArguments(piece: Piece, depth: number): Piece {
    if (piece.kind !== 'command' || depth > DEEPEST) return piece;
    const name = piece.latex.slice(1);
    if (TWO_ARGUMENT_COMMANDS.has(name) && this.peek(0)) {
      return compound([piece, this.texArgument(), this.texArgument()], piece);
    }
    if (ONE_ARGUMENT_COMMANDS.has(name)) return compound([piece, this.texArgument()], piece);
    if (name === 'abs') return compound([group('\\left|', this.operand(depth), '\\right|')], piece);
    if (name === 'cbrt')
      return compound([command('\\sqrt'), group('[', [THREE], ']'), braced(this.operand(depth))], piece);
    if (name === 'sqrt') return this.root(piece, depth);
    // An unknown command keeps its braces.
    const parts = [piece];
    while (openerOf(this.peek()) === '{' && !this.peek()?.spaced && /^\\[a-z]{3}/i.test(piece.latex)) {
      parts.push(...this.take());
    }
    return parts.length > 1 ? { ...compound(parts, piece), kind: 'command' } : piece;
  }

  private root(piece: Piece, depth: number): Piece {
    const hasIndex = openerOf(this.peek()) === '[' && isValue(this.peek(1)) && !this.peek(1)?.spaced;
    const index = hasIndex ? this.take() : [];
    const next = this.peek(1);
    const runsOn = this.peek()?.kind === 'number' && next?.kind === 'letter' && !next.spaced;
    const radicand = runsOn && this.doubt() ? this.take(2) : this.operand(depth);
    return compound([piece, ...index, braced(radicand)], piece);
  }

  /** TeX takes one digit for an argument without braces: \frac12. */
  private texArgument(): Piece {
    const [piece] = this.take();
    if (!piece) return braced([]);
    if (piece.kind !== 'number' || piece.latex.length === 1) return braced(contentOf([piece]));
    this.rest.push({ ...piece, latex: piece.latex.slice(1), spaced: false });
    return braced([{ ...piece, latex: piece.latex.charAt(0) }]);
  }

  private operand(depth: number): readonly Piece[] {
    const sign = isSignOfNumber(this.peek()) && isValue(this.peek(1)) ? this.take() : [];
    const value = this.take().map((piece) => this.withArguments(piece, depth + 1));
    if (value[0]?.kind === 'function' && this.peek()?.kind === 'group') value.push(...this.take());
    return contentOf([...sign, ...value]);
  }

  private exponent(base: Piece | undefined, depth: number): Piece {
    const digits = this.peek(isSignOfNumber(this.peek()) ? 1 : 0);
    const parts = [...this.operand(depth)];
    if (digits?.kind === 'number' && base?.kind !== 'function')
      parts.push(...this.restOfExponent(base, digits));
    if (this.peek()?.latex === '^' && depth <= DEEPEST)
      parts.push(...this.take(), this.exponent(undefined, depth + 1));
    return braced(parts);
  }

  /** e^2x is e^{2x} where x^2y is x^{2}y; and nobody raises to the power 1 to halve. */
  private restOfExponent(base: Piece | undefined, digits: Piece): Piece[] {
    const next = this.peek();
    if (!base || !next || next.spaced) return [];
    if (next.kind === 'letter' && (base.latex === 'e' || base.kind === 'number')) {
      return this.doubt() !== (base.latex === 'e') ? this.take() : [];
    }
    const isFraction = next.latex === '/' && this.peek(1)?.kind === 'number' && !this.peek(1)?.spaced;
    return isFraction && this.doubt() !== (digits.latex === '1') ? this.take(2) : [];
  }

  private withScripts(base: Piece): Piece {
    const parts = [base];
    for (let next = this.peek(); next; next = this.peek()) {
      if (next.latex === '^' || next.latex === '_') {
        parts.push(...this.take());
        // A script with nothing in it stays broken, so that it is shown as typed.
        if (this.peek()) parts.push(next.latex === '^' ? this.exponent(base, 0) : braced(this.operand(0)));
      } else if (isValue(base) && (next.kind === 'unit' || POSTFIX.includes(next.latex))) {
        parts.push(...this.take());
      } else if (base.kind === 'number' && next.latex === '\\angle' && this.peek(1)?.kind !== 'letter') {
        parts.push(...this.take(isSignOfNumber(this.peek(1)) ? 3 : 2));
      } else break;
    }
    if (parts.length === 1) return base;
    const kind = isValue(base) || base.kind === 'word' ? 'compound' : base.kind;
    return { ...compound(parts, base), kind };
  }
}
