import { vectorOf } from '../expr/matrices';
import { constant, isConstant, node, num, symbol, type Expr } from '../expr/tree';
import { takeIf, type Atom, type Reader, type Rest } from './reader';
import { contentOf, holds, isComma, isLetter, spell, splitAt, Unreadable, type Token } from './tokens';

const SPELLED_FUNCTIONS = { Re: 're', Im: 'im', adj: 'adj', cis: 'cis', Arg: 'arg' } as const;
const BASIS = ['i', 'j', 'k'];

export function binomial(n: Expr, k: Expr, ordered = false): Expr {
  const count = k.op === 'number' && !isConstant(n) && k.value < 6 ? k.value : 0;
  const falling = Array.from({ length: count }, (_, at) => node('sub', n, num(at)));
  // As a polynomial, an equation in it can be solved.
  if (count > 0)
    return node(
      'div',
      falling.reduce((a, b) => node('mul', a, b)),
      ordered ? num(1) : node('factorial', k),
    );
  const others = node('factorial', node('sub', n, k));
  return node('div', node('factorial', n), ordered ? others : node('mul', node('factorial', k), others));
}

const isRoundBracket = (token: Token | undefined): token is Token & { type: 'group' } =>
  token?.type === 'group' && token.text === '()';

/** Takes the longest run of letters that is one name on this page, such as KE or Σfx. */
function takeName(first: string, rest: Rest, { notation }: Reader): string {
  const end = rest.findIndex((token) => !isLetter(token));
  const run = rest.slice(0, Math.min(end < 0 ? rest.length : end, 3));
  for (let length = run.length; length > 0; length--) {
    const name = first + spell(run.slice(0, length));
    const isFunction = name in SPELLED_FUNCTIONS && (name.length > 2 || notation.imaginary !== undefined);
    const isJoined = first === '\\Sigma' || (length === 1 && first === '\\Delta');
    const isDifferential = length === 1 && first === 'd' && notation.hasIntegrals;
    if (
      notation.names.has(name) ||
      isFunction ||
      isJoined ||
      isDifferential ||
      /^(?:[LR]HS|Var)$/.test(name)
    ) {
      const others = spell(rest.splice(0, length));
      return first.startsWith('\\') || isDifferential ? `${first} ${others}` : name;
    }
  }
  return first;
}

/** Whether the bracket after a letter holds its argument. */
function takesArgument(base: string, name: string, rest: Rest, { notation, choose }: Reader): boolean {
  const [bracket, next] = rest;
  if (!isRoundBracket(bracket)) return false;
  if (notation.functions.has(base)) return true;
  const { tokens } = bracket;
  if (/^(?:E|Var)$/.test(base) && holds(tokens, ({ text }) => /^[X-Z]$/.test(text))) return true;
  if (!notation.dependents.has(base) && !notation.subjects.has(base)) return false;
  const isPoint = !holds(tokens, isLetter) && !tokens.slice(1).some(({ text }) => /^[+-]$/.test(text));
  const isVariable = tokens.length === 1 && notation.dependents.has(base);
  if (!isPoint && !isVariable) return false;
  const likely = name !== base || notation.dependents.has(base) || (!next && notation.hasCalculus);
  return likely !== choose('other meaning of a bracket');
}

function call(name: string, tokens: Token[], reader: Reader): Expr {
  const items = splitAt(tokens, isComma);
  const [only = [], second] = items;
  // f(x, y) is the function itself.
  if (second && items.every((item) => item.length === 1 && item.every(isLetter))) return symbol(name);
  return { op: 'call', name, args: [second ? vectorOf(items.map(reader.read)) : reader.read(only)] };
}

/** fg(x) and (f ∘ g)(x), given the names outermost first. */
export function compose(names: readonly string[], bracket: Token[], reader: Reader): Expr {
  const [inner = '', ...outer] = names.toReversed();
  return outer.reduce(
    (argument, name): Expr => ({ op: 'call', name, args: [argument] }),
    call(inner, bracket, reader),
  );
}

function constantNamed(name: string, { notation, choose }: Reader): Expr | undefined {
  if (name === 'e' && !notation.eIsVariable) return constant('e');
  if (notation.basis && BASIS.includes(name))
    return vectorOf(BASIS.slice(0, notation.basis).map((axis) => num(axis === name ? 1 : 0)));
  if (name !== 'i' && name !== 'j') return undefined;
  const isImaginary = name === notation.imaginary;
  return isImaginary !== choose('other meaning of i') ? constant('i') : undefined;
}

export function takeLetter(first: string, rest: Rest, reader: Reader): Atom {
  const { notation } = reader;
  const base = takeName(first, rest, reader);
  if (base in SPELLED_FUNCTIONS) return { prefix: SPELLED_FUNCTIONS[base as keyof typeof SPELLED_FUNCTIONS] };
  let name = base;
  if (name === 'n' && notation.counts && /^[CP]_/.test(spell(rest.slice(0, 2)))) {
    const [kind, , k] = rest.splice(0, 3);
    return { expr: binomial(symbol(name), reader.read(contentOf(k)), kind?.text === 'P') };
  }
  if (takeIf(rest, '_')) {
    const subscript = spell(contentOf(rest.shift())).replace(/[^\w+-]/g, '');
    const isRoot = name === notation.numberedRoots && /^[1-4]+$/.test(subscript);
    if (!isRoot) name += `_${subscript}`;
  }
  while (takeIf(rest, "'")) name += "'";
  if (notation.functions.has(base) && spell(rest.slice(0, 2)) === '^-1') {
    name += `^{-1}`;
    rest.splice(0, 2);
  }
  if (notation.imaginary && spell(rest.slice(0, 2)) === '^*') {
    rest.splice(0, 2);
    return { expr: node('conj', symbol(name)) };
  }
  const [next, second] = rest;
  if (notation.functions.has(base) && notation.functions.has(next?.text ?? '') && isRoundBracket(second)) {
    rest.splice(0, 2);
    return { expr: compose([name, next?.text ?? ''], second.tokens, reader) };
  }
  if (isRoundBracket(next)) {
    const [n, k, more] = splitAt(next.tokens, isComma);
    if (/^[CP]$/.test(name) && notation.counts && n && k && !more && rest.shift())
      return { expr: binomial(reader.read(n), reader.read(k), name === 'P') };
    if (takesArgument(base, name, rest, reader) && rest.shift())
      return { expr: call(name, next.tokens, reader) };
  }
  return { expr: constantNamed(name, reader) ?? symbol(name) };
}

/** A letter under an arrow, a hat, a bar or dots. */
export function takeAccented(accent: string, rest: Rest, reader: Reader): Atom {
  const tokens = contentOf(rest.shift());
  if (accent === '\\overline' && reader.notation.imaginary)
    return { expr: node('conj', reader.read(tokens)) };
  const text = spell(tokens);
  if (!/^[A-Za-z]{1,2}(?:_\w)?$|^\\[a-z]+$/.test(text)) throw new Unreadable();
  if (accent === '\\vec' || BASIS.includes(text)) return takeLetter(text, rest, reader);
  if (accent === '\\dot' || accent === '\\ddot') {
    rest.unshift(
      ...Array.from({ length: accent === '\\dot' ? 1 : 2 }, (): Token => ({ type: 'sign', text: "'" })),
    );
    return takeLetter(text, rest, reader);
  }
  return { expr: symbol(`${accent}{${text}}`) };
}
