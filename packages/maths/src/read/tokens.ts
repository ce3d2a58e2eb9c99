import type { UnitNode } from '../expr/tree';
import { readUnit } from '../expr/units';
import { MATHS_LIMITS, spend } from '../limits';

export type Token =
  | { type: 'number' | 'letter' | 'sign' | 'words'; text: string }
  | { type: 'unit'; text: string; unit: UnitNode }
  /** `text` is the opening and the closing bracket. */
  | { type: 'group'; text: string; tokens: Token[] };

/** A place where one line can be read in two ways. Each names the less usual way. */
export type Doubt =
  | 'decimal comma'
  | 'listing comma'
  | 'whole number times a fraction'
  | 'division before juxtaposition'
  | 'wide argument'
  | 'narrow argument'
  | 'degrees'
  | 'natural log'
  | 'other meaning of i'
  | 'percentage change'
  | 'absolute temperature';
export type Choose = (doubt: Doubt) => boolean;

export class Unreadable extends Error {}

const GREEK =
  /^\\(?:var)?(?:alpha|beta|gamma|delta|epsilon|zeta|eta|theta|kappa|lambda|mu|nu|xi|rho|sigma|tau|phi|chi|psi|omega|Delta|Phi|Omega|ell|hbar)$/;

const RESPELLINGS: [RegExp, string][] = [
  [
    /\\(?:left|right)\.|\\(?:left|right|[bB]igg?[lr]?|displaystyle|limits|boxed)(?![A-Za-z])|\\?[$&]|[£€✓✔]/g,
    '',
  ],
  [/\\checkmark/g, ''],
  [/\\[dtc]frac/g, '\\frac'],
  [/\\[lr]?vert(?![A-Za-z])/g, '|'],
  [/\\([lg])eq(?:slant)?(?![A-Za-z])/g, '\\$1e '],
  [/\\neq(?![A-Za-z])/g, '\\ne '],
  [/\\lt(?![A-Za-z])/g, '<'],
  [/\\gt(?![A-Za-z])/g, '>'],
  [/\\equiv/g, '='],
  [/\\(?:lor|vee|cup)(?![A-Za-z])/g, '\\text{or}'],
  [/\\(?:land|wedge)(?![A-Za-z])/g, '\\text{and}'],
  [/\\partial/g, 'd'],
  [/\\degree/g, '^{\\circ}'],
  [/\^\{?\\prime\}?/g, "'"],
  [/\\(?:operatorname|mathrm|text)\{((?:arc)?(?:sin|cos|tan)|sec|csc|cot|ln|log)\}/g, '\\$1 '],
  [/\\(?:operatorname|mathrm|text)\{cosec\}/g, '\\csc '],
  [/\\mathrm\{([dei])\}/g, ' $1'],
  [/(?:\{\})?\^\{?\\circ\}?(?:\\,| )?(?:\\(?:mathrm|text)\{([CF])\}|([CF])\b)/g, '\\mathrm{°$1$2}'],
  [/\^(?:\\circ|\{\\circ\})(?![CF]\})/g, '°'],
  // In \text{m/s}^2 the exponent belongs to the last unit alone.
  [/(\\(?:mathrm|text)\{[^{}]{0,20}[A-Za-z])\}\^(\{-?\d\}|\d)/g, '$1^$2}'],
  [/\\mu\s?(?:\\,)?\\(?:mathrm|text)\{/g, '\\mathrm{μ'],
  [/\\(?:mathrm|text)\{ ?([kM])\}\\Omega/g, '\\mathrm{$1Ω}'],
  [/(?<=[\d}])(?:\\[,; ]|\s)?([kM]?)\\Omega/g, '\\mathrm{$1Ω}'],
  [/(?<=\d)\{,\}(?=\d)/g, ','],
  [/(?<=\d)(?:\\[, ]| )(?=\d{3}(?!\d))/g, ''],
];

const TOKEN =
  /\\(?<wrapper>text(?:rm|it|bf)?|mbox|mathrm)\s?\{(?<inside>(?:[^{}]|\{[^{}]*\})*)\}|(?<space>\s|~|\\[,;:! ]|\\q?quad)|(?<number>\d*\.\d*\\(?:overline|bar|dot)\{\d+\}|\d*\.\d+|\d+)|\\[A-Za-z]+|\\.|./gsu;
const THOUSANDS = /(?<![\d.,])[1-9]\d{0,2}(?:,\d{3})+(?!\d)/g;
const CLOSERS = new Map([
  ['(', ')]'],
  ['[', '])'],
  ['{', '}'],
  ['\\{', '\\}'],
]);

function respell(latex: string, choose: Choose): string {
  const plain = RESPELLINGS.reduce((text, [pattern, spelling]) => text.replace(pattern, spelling), latex);
  if (/\d,\d/.test(plain) && choose('decimal comma')) return plain.replace(/(?<=\d),(?=\d)/g, '.');
  return plain.replace(THOUSANDS, (number) =>
    choose('listing comma') ? number : number.replaceAll(',', ''),
  );
}

function wrapped(inside: string, before: Token | undefined, inBraces: boolean): Token[] {
  const followsValue =
    before && before.type !== 'words' && (before.type !== 'sign' || /^\\(pi|cdot)$|^\/$/.test(before.text));
  const unit = followsValue || (inBraces && !before) ? readUnit(inside) : undefined;
  // The "as" of 2as is a product.
  if (before?.type === 'number' && /^(?:as|an|be|is|it)$/.test(inside))
    return [...inside].map((text) => ({ type: 'letter', text }));
  if (unit) return [{ type: 'unit', text: unit.name, unit }];
  // Numbers and commas inside \text{...} mean what they would outside it.
  return (inside.match(/\([^()]*\)|[,:;]|\d*\.?\d+|[^\s,:;\d]+/g) ?? []).flatMap((text): Token[] => {
    if (/^[,:;]$/.test(text)) return [{ type: 'sign', text }];
    if (text.startsWith('(')) return [{ type: 'group', text: '()', tokens: [{ type: 'words', text }] }];
    return [{ type: /^[\d.]*\d$/.test(text) ? 'number' : 'words', text }];
  });
}

/** Splits LaTeX into tokens, with brackets of every shape gathered into groups. */
export function tokenize(latex: string, choose: Choose): Token[] {
  spend(200 + 10 * latex.length);
  const open: { opener: string; tokens: Token[] }[] = [];
  let tokens: Token[] = [];
  for (const match of respell(latex, choose).matchAll(TOKEN)) {
    const [text] = match;
    const { inside, space, number } = match.groups ?? {};
    const last = tokens.at(-1);
    const outer = open.at(-1);
    const afterOperand = last && (last.type !== 'sign' || /^(?:!|\\pi)$/.test(last.text));
    const closesBars = text === '|' && outer?.opener === '|' && afterOperand;
    const isBarWithLimits = text === '|' && !closesBars && /[_^]/.test(match.input.charAt(match.index + 1));
    if (space) continue;
    if (inside !== undefined) tokens.push(...wrapped(inside, last, outer?.opener === '{'));
    else if (
      outer &&
      (closesBars || (/^\\?[)\]}]$/.test(text) && CLOSERS.get(outer.opener)?.includes(text)))
    ) {
      outer.tokens.push({ type: 'group', text: outer.opener + text, tokens });
      tokens = outer.tokens;
      open.pop();
    } else if (isBarWithLimits) {
      const start = tokens.findLastIndex((token) => token.text === '=') + 1;
      tokens.push({ type: 'group', text: '[]', tokens: tokens.splice(start) });
    } else if (CLOSERS.has(text) || text === '|') {
      if (open.push({ opener: text, tokens }) > MATHS_LIMITS.bracketDepth) throw new Unreadable();
      tokens = [];
    } else if (number) tokens.push({ type: 'number', text });
    else tokens.push({ type: /^[A-Za-z]$/.test(text) || GREEK.test(text) ? 'letter' : 'sign', text });
  }
  if (open.length > 0) throw new Unreadable();
  return tokens;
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

/** The runs of tokens between separators. */
export function splitAt(tokens: readonly Token[], isSeparator: (token: Token) => boolean): Token[][] {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    if (isSeparator(token)) runs.push([]);
    else runs.at(-1)?.push(token);
  }
  return runs;
}
