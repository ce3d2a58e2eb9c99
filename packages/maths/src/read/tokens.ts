import type { UnitNode } from '../expr/tree';
import { readUnit } from '../expr/units';
import { MATHS_LIMITS, spend } from '../limits';
import type { Tree } from '../syntax/parse';
import type { Piece } from '../syntax/pieces';

// The parser's tree keeps what the renderer needs. This leaves only what bears on the meaning, with one spelling for each thing.

export type Token =
  | { type: 'number' | 'letter' | 'sign' | 'words'; text: string }
  | { type: 'unit'; text: string; unit: UnitNode }
  /** `text` is the opening and the closing bracket, or "matrix". */
  | { type: 'group'; text: string; tokens: Token[] };

/** A place where one line can be read in two ways. Each names the less usual way. */
export type Doubt =
  | 'listing comma'
  | 'whole number times a fraction'
  | 'division before juxtaposition'
  | 'wide argument'
  | 'narrow argument'
  | 'other angle unit'
  | 'natural log'
  | 'other meaning of i'
  | 'other meaning of a bracket'
  | 'other meaning of the last letters'
  | 'percentage change'
  | 'absolute temperature';
export type Choose = (doubt: Doubt) => boolean;

export class Unreadable extends Error {}

const GREEK =
  /^\\(?:var)?(?:alpha|beta|gamma|delta|epsilon|zeta|eta|theta|kappa|lambda|mu|nu|xi|rho|sigma|tau|phi|chi|psi|omega|Delta|Phi|Omega|Sigma|ell|hbar)$/;
const SILENT = /^(?:\\[,;:! $]|\\q?quad|\\boxed|\\checkmark|[£€✓✔])$/;
const WRAPPED = /^(?:\\,)?\\(text\w*|mbox|mathrm|operatorname|mathbf|mathit|mathbb) ?\{(.*)\}$/s;
const NAMED_FUNCTION = /^(?:(?:arc)?(?:sin|cos|tan)h?|sec|csc|cot|ln|log|exp|det|arg|lim)$/;
const SPELLINGS = new Map(
  Object.entries({
    '\\frac': ['\\dfrac', '\\tfrac', '\\cfrac'],
    '\\le': ['\\leq', '\\leqslant'],
    '\\ge': ['\\geq', '\\geqslant'],
    '\\ne': ['\\neq'],
    '<': ['\\lt'],
    '>': ['\\gt'],
    '=': ['\\equiv'],
    '\\approx': ['\\simeq'],
    '\\cdot': ['\\bullet'],
    '*': ['\\ast'],
    '|': ['\\mid'],
    '\\to': ['\\rightarrow', '\\longrightarrow'],
    '\\ldots': ['\\dots', '\\cdots'],
    '\\overline': ['\\bar'],
    '\\vec': ['\\overrightarrow', '\\boldsymbol', '\\underline', '\\bm'],
    '\\phi': ['\\varphi'],
    '\\epsilon': ['\\varepsilon'],
    '\\csc': ['\\cosec'],
    d: ['\\partial'],
  }).flatMap(([spelling, others]) => others.map((other) => [other, spelling] as const)),
);
const JOINING_SIGNS = new Map([
  ...['\\lor', '\\vee'].map((sign) => [sign, 'or'] as const),
  ...['\\land', '\\wedge'].map((sign) => [sign, 'and'] as const),
]);

export const sign = (text: string): Token => ({ type: 'sign', text });
export const letter = (text: string): Token => ({ type: 'letter', text });
export const grouped = (text: string, tokens: Token[]): Token => ({ type: 'group', text, tokens });

function unitOf(latex: string): Token | undefined {
  const unit = readUnit(latex);
  return unit && { type: 'unit', text: unit.name, unit };
}

function unwrapped(wrapper: string, inside: string, before: Token | undefined, inBraces: boolean): Token[] {
  const text = inside
    .trim()
    .replace('cosec', 'csc')
    .replace(/^a(?=sin|cos|tan)/, 'arc');
  if (NAMED_FUNCTION.test(text)) return [sign(`\\${text}`)];
  if (wrapper === 'mathbb') return [sign('\\mathbb')];
  if (/^(?:mathbf|mathit|operatorname)$/.test(wrapper) || /^(?:[deij]|Re|Im|Var|adj|cis|[LR]HS)$/.test(text))
    return /^[A-Za-z]{1,4}$/.test(text) ? [...text].map(letter) : [{ type: 'words', text }];
  const followsValue =
    before &&
    before.type !== 'words' &&
    (before.type !== 'sign' || /^\\(?:pi|cdot)$|^[/°]$/.test(before.text));
  const unit = followsValue || (inBraces && !before) ? unitOf(inside) : undefined;
  if (unit) return [unit];
  // Numbers and commas inside \text{...} mean what they would outside it.
  return (inside.match(/\([^()]*\)|[,:;]|\d*\.?\d+|[^\s,:;\d~]+/g) ?? []).map((word): Token => {
    if (/^[,:;]$/.test(word)) return sign(word);
    if (word.startsWith('(')) return grouped('()', [{ type: 'words', text: word }]);
    return { type: /^[\d.]*\d$/.test(word) ? 'number' : 'words', text: word.replace(/\.$/, '') };
  });
}

function numberTokens({ kind, latex }: Piece, choose: Choose): Token[] {
  const digits = latex.replace(/\\times 10\^/, 'e').replace(/[{}]|\\,/g, '');
  if (kind === 'scientific' || !/,[1-9]/.test(digits) || !choose('listing comma'))
    return [{ type: 'number', text: digits.replaceAll(',', '') }];
  return digits.split(/(,)/).map((text) => ({ type: text === ',' ? 'sign' : 'number', text }));
}

/** Adds a token, joining it to those before where they spell one thing: 12 000, °C, μF, s². */
function append(tokens: Token[], token: Token): void {
  const [last, earlier] = [tokens.at(-1), tokens.at(-2)];
  const replaceLast = (count: number, joined: Token | undefined): boolean =>
    joined !== undefined && tokens.splice(-count, count, joined).length > 0;
  const afterValue = earlier !== undefined && (earlier.type === 'number' || earlier.type === 'group');
  if (token.type === 'number' && last?.type === 'number' && /^\d+ \d{3}$/.test(`${last.text} ${token.text}`))
    return void replaceLast(1, { type: 'number', text: last.text + token.text });
  if (token.type === 'group' && last?.text === '^') {
    const script = spell(token.tokens);
    if (script === '\\circ') return void tokens.splice(earlier && !spell([earlier]) ? -2 : -1, 2, sign('°'));
    if (/^(?:\\prime)+$/.test(script)) return void tokens.splice(-1, 1, ...token.tokens.map(() => sign("'")));
    // In \text{m/s}^2 the exponent belongs to the last unit alone.
    if (earlier?.type === 'unit' && /^-?\d$/.test(script) && /[A-Za-z]$/.test(earlier.text))
      if (replaceLast(2, unitOf(`${earlier.text}^{${script}}`))) return;
  }
  if (last?.text === '°' && /^[CF]$/.test(token.text) && replaceLast(1, unitOf(`°${token.text}`))) return;
  const isPrefix = afterValue && (last?.text === '\\mu' ? token.type === 'unit' : token.text === '\\Omega');
  if (isPrefix && /^(?:\\mu|[kM])$/.test(last?.text ?? '') && replaceLast(1, unitOf(last?.text + token.text)))
    return;
  const isOhms = token.text === '\\Omega' && (last?.type === 'number' || last?.type === 'group');
  tokens.push((isOhms && unitOf(token.text)) || token);
}

/** What P(...) holds where it is a probability: an event or a random variable, and not a factor or a point. */
function isEvent(tokens: readonly Token[]): boolean {
  return (
    tokens.some(({ type, text }) => type === 'words' || /^(?:[=<>|]|\\(?:[lg]e|cap|cup))$/.test(text)) ||
    /^(?:\\overline)?[A-Z]+\d?(?:_\d)?(?:'|\^c)?$|^[a-z]{3}$/.test(spell(tokens))
  );
}

function groupTokens({ brackets = ['', ''], parts = [] }: Piece, choose: Choose, depth: number): Token[] {
  if (depth >= MATHS_LIMITS.bracketDepth) throw new Unreadable();
  const [opener = '', closer = ''] = brackets.map((bracket) =>
    bracket
      .replace(/^\\(?:left|right)/, '')
      .replace(/^\\(?:\||[lr]?[vV]ert)$/, '|')
      .replace('\\langle', '(')
      .replace('\\rangle', ')'),
  );
  const environment = /^\\begin\{(\w+)/.exec(opener)?.[1];
  const tokens = tokensOf(environment === 'array' ? parts.slice(1) : parts, choose, depth + 1, opener);
  if (environment && /matrix|array/.test(environment)) {
    const matrix = grouped('matrix', tokens);
    return [environment === 'vmatrix' ? grouped('||', [matrix]) : matrix];
  }
  if (environment)
    return tokens.map((token) => (token.text === '\\\\' && environment === 'cases' ? sign(',') : token));
  if (closer === '.') return tokens;
  return [grouped(opener === '.' ? '[]' : opener + closer, tokens)];
}

/** Throws Unreadable where brackets are nested past the limit. */
export function tokensOf(tree: Tree, choose: Choose, depth = 0, opener = ''): Token[] {
  const tokens: Token[] = [];
  const visit = (piece: Piece): void => {
    spend(10);
    const text = SPELLINGS.get(piece.latex) ?? piece.latex;
    const [, wrapper, inside = ''] = (!piece.parts && WRAPPED.exec(text)) || [];
    const last = tokens.at(-1);
    const add = (more: Token[]): void => more.forEach((token) => append(tokens, token));
    if (piece.brackets) {
      const [group, ...others] = groupTokens(piece, choose, depth);
      if (last?.text === 'P' && group?.type === 'group' && group.text === '()' && isEvent(group.tokens))
        tokens.splice(-1, 1, letter(`P(${spellEvent(group.tokens)})`));
      else add(group ? [group, ...others] : []);
    } else if (piece.parts) piece.parts.forEach(visit);
    else if (wrapper) add(unwrapped(wrapper, inside, last, opener === '{'));
    else if (piece.kind === 'number' || piece.kind === 'scientific') add(numberTokens(piece, choose));
    else if (piece.kind === 'word') add(unwrapped('text', text, last, false));
    else if (JOINING_SIGNS.has(text)) add([{ type: 'words', text: JOINING_SIGNS.get(text) ?? '' }]);
    else if (text === '|' && opener !== '(' && last) {
      // The bar that carries the limits of an antiderivative closes all of its side.
      const start = tokens.findLastIndex((token) => token.text === '=') + 1;
      add(piece === tree.at(-1)?.parts?.[0] ? [grouped('[]', tokens.splice(start))] : [sign(text)]);
    } else if (text === '\\&' ? /matrix|array/.test(opener) : !SILENT.test(text))
      add([/^[A-Za-z]$/.test(text) || GREEK.test(text) ? letter(text) : sign(text)]);
  };
  tree.forEach(visit);
  return tokens;
}

const EVENT_SIGNS: Record<string, string> = { and: '\\cap', or: '\\cup', given: '|' };

/** One spelling for an event, as LaTeX with spaces between its tokens. */
function spellEvent(tokens: readonly Token[]): string {
  const spelled = tokens.map((token) => {
    if (token.type === 'group')
      return token.text === '()' ? `( ${spellEvent(token.tokens)} )` : spellEvent(token.tokens);
    return token.type === 'words' ? (EVENT_SIGNS[token.text] ?? `\\text{${token.text}}`) : token.text;
  });
  return spelled
    .join(' ')
    .replace(/\^ [cC]/g, "'")
    .replace(/\\overline (\w)/g, "$1 '");
}

/** What a token holds as an argument: the inside of braces, or the token itself. */
export function contentOf(token: Token | undefined): Token[] {
  if (!token) throw new Unreadable();
  return token.type === 'group' && token.text === '{}' ? token.tokens : [token];
}

export function spell(tokens: readonly Token[]): string {
  return tokens.map((token) => (token.type === 'group' ? spell(token.tokens) : token.text)).join('');
}

export function holds(tokens: readonly Token[], test: (token: Token) => boolean): boolean {
  return tokens.some((token) => test(token) || (token.type === 'group' && holds(token.tokens, test)));
}

export const isComma = (token: Token): boolean => token.text === ',';
export const isWords = (token: Token | undefined): boolean => token?.type === 'words';
export const isLetter = (token: Token): boolean => token.type === 'letter';

/** The runs of tokens between separators. */
export function splitAt(
  tokens: readonly Token[],
  isSeparator: (token: Token, at: number) => boolean,
): Token[][] {
  const runs: Token[][] = [[]];
  tokens.forEach((token, at) => (isSeparator(token, at) ? runs.push([]) : runs.at(-1)?.push(token)));
  return runs;
}
