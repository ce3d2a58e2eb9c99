import { unitAt } from './units';
import { FUNCTIONS, GREEK_LETTERS, SIGNS, SUBSCRIPT_WORDS, VERBATIM_COMMANDS } from './vocabulary';
import { readLetters } from './words';

export type TokenKind =
  'number' | 'scientific' | 'letter' | 'function' | 'unit' | 'word' | 'command' | 'sign';

export interface Token {
  kind: TokenKind;
  latex: string;
  /** A space came before it, which tells 1/2 x from 1/2x. */
  spaced: boolean;
}

/** Called where the text can fairly be read in two ways. True asks for the less likely one. */
export type Doubt = () => boolean;

const NUMBER = /(?:[1-9]\d{0,2}(?:(?:,|\{,\}|\\,)\d{3})+(?!\d)|\d+)(?:\.\d+)?|\.\d+/y;
const POWER_OF_TEN = /[eE]([+-]?)(\d{1,3})(?![\d.A-Za-z^])/y;
const LETTERS = /[A-Za-z]+/y;
const COMMAND = /\\(?:[A-Za-z]+|[^])?/y;
const DEGREES = /°|deg(?:rees?)?\b/y;
const LETTER_COMMANDS = new Set(GREEK_LETTERS.values());
const ROOTS: Record<string, string> = { '√': '\\sqrt', '∛': '\\cbrt' };

/** Splits one line, in keyboard form, into tokens that each hold their LaTeX. */
export function tokenise(text: string, doubt: Doubt): Token[] {
  return new Scanner(text, doubt).scan();
}

class Scanner {
  private readonly tokens: Token[] = [];
  private readonly hasCertainUnit: boolean;
  private readonly hasVariables: boolean;
  private at = 0;
  private spaced = false;
  private lettersAreUnits: boolean | undefined;

  constructor(
    private readonly text: string,
    private readonly doubt: Doubt,
  ) {
    this.hasVariables = /[a-wyzA-Z√]|x(?!\d)/.test(text);
    this.hasCertainUnit = [...text.matchAll(/\d {0,3}(?=[^\d ])/g)].some(
      (match) => unitAt(text, match.index + match[0].length)?.certain,
    );
  }

  scan(): Token[] {
    while (this.at < this.text.length) {
      if (this.text[this.at] === ' ') {
        this.spaced = true;
        this.at++;
      } else if (!(this.number() || this.unit() || this.degrees() || this.letters() || this.command())) {
        this.sign();
      }
    }
    return this.tokens;
  }

  private match(pattern: RegExp, from = this.at): RegExpExecArray | null {
    pattern.lastIndex = from;
    return pattern.exec(this.text);
  }

  private push(kind: TokenKind, latex: string, length: number): true {
    this.tokens.push({ kind, latex, spaced: this.spaced });
    this.spaced = false;
    this.at += length;
    return true;
  }

  private back(steps: number): Token | undefined {
    return this.tokens[this.tokens.length - steps];
  }

  private number(): boolean {
    const digits = this.match(NUMBER)?.[0];
    if (!digits) return false;
    const end = this.at + digits.length;
    const power = this.match(POWER_OF_TEN, end);
    // 2e-1 is as likely to be Euler's number, less one.
    const couldBeEuler = power && /^\d$/.test(digits) && /^e[+-]\d$/.test(power[0]);
    if (power && !(couldBeEuler && this.doubt() !== (power[1] === '+' || power[2] === '1'))) {
      const exponent = `${power[1] === '-' ? '-' : ''}${Number(power[2])}`;
      return this.push('scientific', `{${digits}\\times 10^{${exponent}}}`, digits.length + power[0].length);
    }
    if (this.isSubscript(digits, end)) this.push('sign', '_', 0);
    return this.push('number', digits, digits.length);
  }

  /** R1 and log2(8). */
  private isSubscript(digits: string, end: number): boolean {
    const previous = this.back(1);
    if (this.spaced || !previous || !/^\d{1,2}$/.test(digits)) return false;
    if (previous.latex === '\\log') return this.text[end] === '(';
    const isScript = /^[_^]$/.test(this.back(2)?.latex ?? '');
    // The j8 of an impedance is a product, and so is the i5π of an exponent.
    if (previous.latex === 'i' && (Number(digits) > 3 || /^(?:π|\\?pi)/.test(this.text.slice(end, end + 3))))
      return false;
    return /^[A-Za-ik-z]$/.test(previous.latex) && !isScript && !/^\.\d/.test(this.text.slice(end, end + 2));
  }

  private followsNumber(): boolean {
    const before = this.text.slice(Math.max(0, this.at - 12), this.at).replace(/ +$/, ' ');
    if (/10\^[{(]?-?\d+[})]? ?$/.test(before)) return true;
    return /\d ?$/.test(before) && !/[_^]-?[\d.]+ ?$|[A-DF-Za-df-z]\d+ ?$/.test(before.replace(/\dx\d/, '0'));
  }

  private unit(): boolean {
    if (!this.followsNumber()) return false;
    const unit = unitAt(this.text, this.at);
    if (!unit) return false;
    // Handwriting has no spaces, but nobody multiplies 6.63 × 10^{-34} or 12.0 by the letters J/C.
    const isMeasured = /(?:\.\d+|10\^\{-?\d+\})$/.test(this.text.slice(Math.max(0, this.at - 12), this.at));
    const endsStandardForm =
      /\.\d+ ?\\times ?10\^\{-?\d+\}$/.test(this.text.slice(Math.max(0, this.at - 24), this.at)) &&
      /^[)}]?$/.test(this.text.charAt(this.at + unit.length)) &&
      this.tokens.some(({ kind }) => kind === 'unit');
    if (!unit.certain && !(isMeasured && /\/|\\cdot/.test(unit.latex)) && !endsStandardForm) {
      const inProduct = this.match(/ [A-Za-z](?![A-Za-z])(?! \d)/y, this.at + unit.length);
      if (inProduct || !(this.spaced || this.hasCertainUnit)) return false;
      this.lettersAreUnits ??= this.hasCertainUnit || !this.doubt();
      if (!this.lettersAreUnits) return false;
    }
    return this.push('unit', unit.latex, unit.length);
  }

  private degrees(): boolean {
    const typed = this.match(DEGREES)?.[0];
    if (!typed || (typed !== '°' && this.back(1)?.kind !== 'number')) return false;
    this.push('sign', '^', 0);
    return this.push('command', '\\circ', typed.length);
  }

  /** The x of 3 x 10^8 and 4x5. */
  private isTimesSign(): boolean {
    const previous = this.back(1);
    const afterValue = previous?.kind === 'number' || previous?.kind === 'unit' || previous?.latex === ')';
    if (!afterValue) return false;
    if (this.spaced) return this.match(/[xX] (?:\d|\(-?[\d.]+[^A-Za-z)]{0,30}\))|x10\^/y) !== null;
    return this.match(/x10\^/y) !== null || (this.match(/x\d/y) !== null && !this.hasVariables);
  }

  private letters(): boolean {
    const run = this.match(LETTERS)?.[0];
    if (!run) return false;
    if (run.length === 1 && this.isTimesSign()) return this.push('sign', '\\times', 1);
    // The "as" of 2as is no word.
    const isFactors = /^(?:as|an|be|is|it)$/.test(run) && !this.spaced && this.back(1)?.kind === 'number';
    const isOperand =
      /^[-+=]$/.test(this.back(1)?.latex ?? '') &&
      this.match(/[A-Za-z]{2} ?(?:[-+=/]|$)/y) &&
      !/^(?:no|or|so)$/.test(run);
    const isRaised = run.length === 2 && /[_^]/.test(this.text.charAt(this.at + 2));
    const parts =
      (isFactors || isOperand || isRaised) && !/^(?:ln|pi|mu|oo)$/i.test(run) ? [...run] : readLetters(run);
    const isLabel = run.length > 2 ? !LETTER_COMMANDS.has(parts?.[0] ?? '') : SUBSCRIPT_WORDS.has(run);
    if (this.back(1)?.latex === '_' && isLabel) return this.push('letter', `\\mathrm{${run}}`, run.length);
    if (!parts) return this.push('word', /^(or|and)$/i.test(run) ? run.toLowerCase() : run, run.length);
    for (const part of parts) this.push(part.length === 1 ? 'letter' : kindOfCommand(part), part, 0);
    this.at += run.length;
    return true;
  }

  private command(): boolean {
    const name = this.match(COMMAND)?.[0];
    if (!name) return false;
    if (VERBATIM_COMMANDS.has(name.slice(1))) {
      const whole = this.text.slice(this.at, this.endOfBraces(this.at + name.length));
      return this.push(this.kindOfVerbatim(name, whole), whole, whole.length);
    }
    if (name === '\\begin' || name === '\\end') {
      const whole = this.text.slice(this.at, this.endOfBraces(this.at + name.length));
      return this.push('sign', whole, whole.length);
    }
    if (name === '\\,' && this.match(/ ?\\(?:mathrm|text)\{/y, this.at + 2) && this.followsNumber()) {
      const whole = this.text.slice(this.at, this.endOfBraces(this.text.indexOf('{', this.at)));
      return this.push('unit', whole, whole.length);
    }
    if (name === '\\left' || name === '\\right') {
      const bracket = this.match(/ ?(\\[A-Za-z]+|\\?[^])/y, this.at + name.length);
      return this.push('sign', name + (bracket?.[1] ?? ''), name.length + (bracket?.[0].length ?? 0));
    }
    return this.push(kindOfCommand(name), name, name.length);
  }

  private kindOfVerbatim(name: string, whole: string): TokenKind {
    if (name === '\\operatorname') return 'function';
    if (name === '\\mathrm' && this.followsNumber()) return 'unit';
    return name.startsWith('\\math') || !whole.includes(' ') ? 'letter' : 'sign';
  }

  private endOfBraces(from: number): number {
    const start = this.text[from] === ' ' ? from + 1 : from;
    if (this.text[start] !== '{') return from;
    let depth = 0;
    for (let index = start; index < this.text.length; index++) {
      if (this.text[index] === '\\') index++;
      else if (this.text[index] === '{') depth++;
      else if (this.text[index] === '}' && --depth === 0) return index + 1;
    }
    return this.text.length;
  }

  private sign(): true {
    const character = String.fromCodePoint(this.text.codePointAt(this.at) ?? 0);
    const letter = GREEK_LETTERS.get(character);
    if (letter) return this.push('letter', letter, 1);
    const root = ROOTS[character];
    if (root) return this.push('command', root, 1);
    if (this.text.startsWith('**', this.at)) return this.push('sign', '^', 2);
    if (character === '%') return this.push('sign', '\\%', 1);
    const sign = SIGNS.find(([typed]) => this.text.startsWith(typed, this.at));
    if (sign && !this.isTwoSigns(sign[0])) return this.push('sign', sign[1], sign[0].length);
    return this.push('sign', character, character.length);
  }

  /** 5!=120 holds a factorial, and 5+-3 may add a negative number. */
  private isTwoSigns(typed: string): boolean {
    const previous = this.back(1);
    if (typed === '!=') return !this.spaced && previous?.kind === 'number' && this.back(2)?.latex !== '^';
    if (typed !== '+-' || !previous || (previous.kind === 'sign' && previous.latex !== ')')) return false;
    if (this.text[this.at + 2] === ' ') return false;
    return this.doubt() === this.hasVariables;
  }
}

function kindOfCommand(name: string): TokenKind {
  if (FUNCTIONS.has(name.slice(1))) return 'function';
  return LETTER_COMMANDS.has(name) ? 'letter' : 'command';
}
