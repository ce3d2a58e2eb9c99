import { asArgument, compound, isSignOfNumber, isValue, join, type Piece } from './pieces';
import type { Doubt } from './tokens';
import { ONE_ARGUMENT_COMMANDS, TWO_ARGUMENT_COMMANDS } from './vocabulary';

const POSTFIX = ['!', "'", '\\%'];
const DEEPEST = 40;

/** Joins commands to their arguments, and values to their powers, subscripts and units. */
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
      return compound(`${piece.latex}{${this.texArgument()}}{${this.texArgument()}}`, piece);
    }
    if (ONE_ARGUMENT_COMMANDS.has(name)) return compound(`${piece.latex}{${this.texArgument()}}`, piece);
    if (name === 'abs') return compound(`\\left|${this.operand(depth)}\\right|`, piece);
    if (name === 'cbrt') return compound(`\\sqrt[3]{${this.operand(depth)}}`, piece);
    if (name === 'sqrt') return this.root(piece, depth);
    // An unknown command keeps its braces.
    let latex = piece.latex;
    while (this.peek()?.bracket === '{' && !this.peek()?.spaced && /^\\[a-z]{3}/i.test(latex)) {
      latex += join(this.take());
    }
    return { ...piece, latex };
  }

  private root(piece: Piece, depth: number): Piece {
    const index = this.peek()?.bracket === '[' && isValue(this.peek(1)) ? `[${this.take()[0]?.inner}]` : '';
    const next = this.peek(1);
    const runsOn = this.peek()?.kind === 'number' && next?.kind === 'letter' && !next.spaced;
    const radicand = runsOn && this.doubt() ? join(this.take(2)) : this.operand(depth);
    return compound(`\\sqrt${index}{${radicand}}`, piece);
  }

  /** TeX takes one digit for an argument without braces: \frac12. */
  private texArgument(): string {
    const [piece] = this.take();
    if (!piece) return '';
    if (piece.kind !== 'number' || piece.latex.length === 1) return asArgument([piece]);
    this.rest.push({ ...piece, latex: piece.latex.slice(1), spaced: false });
    return piece.latex.charAt(0);
  }

  private operand(depth: number): string {
    const sign = isSignOfNumber(this.peek()) && isValue(this.peek(1)) ? this.take() : [];
    const value = this.take().map((piece) => this.withArguments(piece, depth + 1));
    if (value[0]?.kind === 'function' && this.peek()?.kind === 'group') value.push(...this.take());
    return asArgument([...sign, ...value]);
  }

  private exponent(base: Piece | undefined, depth: number): string {
    const digits = this.peek(isSignOfNumber(this.peek()) ? 1 : 0);
    let latex = this.operand(depth);
    if (digits?.kind === 'number' && base?.kind !== 'function') latex += this.restOfExponent(base, latex);
    if (this.peek()?.latex !== '^' || depth > DEEPEST) return latex;
    this.take();
    return `${latex}^{${this.exponent(undefined, depth + 1)}}`;
  }

  /** e^2x is e^{2x} where x^2y is x^{2}y; and nobody raises to the power 1 to halve. */
  private restOfExponent(base: Piece | undefined, digits: string): string {
    const next = this.peek();
    if (!base || !next || next.spaced) return '';
    if (next.kind === 'letter' && (base.latex === 'e' || base.kind === 'number')) {
      return this.doubt() !== (base.latex === 'e') ? join(this.take()) : '';
    }
    const isFraction = next.latex === '/' && this.peek(1)?.kind === 'number' && !this.peek(1)?.spaced;
    return isFraction && this.doubt() !== /^-?1$/.test(digits) ? join(this.take(2)) : '';
  }

  private withScripts(base: Piece): Piece {
    let latex = '';
    for (let next = this.peek(); next; next = this.peek()) {
      if (next.latex === '^' || next.latex === '_') {
        this.take();
        // A script with nothing in it stays broken, so that it is shown as typed.
        if (!this.peek()) latex += next.latex;
        else latex += `${next.latex}{${next.latex === '^' ? this.exponent(base, 0) : this.operand(0)}}`;
      } else if (isValue(base) && (next.kind === 'unit' || POSTFIX.includes(next.latex))) {
        latex += join(this.take());
      } else break;
    }
    if (!latex) return base;
    const kind = isValue(base) || base.kind === 'word' ? 'compound' : base.kind;
    return { kind, latex: join([base]) + latex, spaced: base.spaced };
  }
}
