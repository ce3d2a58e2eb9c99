import { bindFractions } from './fractions';
import { compound, group, isValue, join, type Piece } from './pieces';
import { bindScripts } from './scripts';
import { tokenise, type Doubt, type Token } from './tokens';
import { toKeyboardForm } from './unicode';

const CLOSERS: Record<string, string> = {
  '(': ')',
  '[': ']',
  '{': '}',
  '|': '|',
  '\\|': '\\|',
  '\\{': '\\}',
  '\\langle': '\\rangle',
};
/** Notation that keyboards lack, as it is commonly spelled out. */
const SPELLED_OUT: [RegExp, string][] = [
  [
    /\blim(?:it)? ?(?:as )?[({]?([a-zθ]) ?(?:->|→) ?(-?[\wπ∞./]+(?:\^?[+-])?)[)}]?(?: of)?(?=[ ([])/g,
    'lim_{$1->$2} ',
  ],
  [/(?:[Σ∑]|\bsum) ?\(([a-z]) ?= ?(\d+) (?:to|\.\.) ([\w∞+]+)\)/g, '∑_{$1=$2}^{$3} '],
  [/(?:Σ|(?<!\\)\bsum)(?=_[({]?[a-z] ?=)/g, '∑'],
  [/(?<=(?<![A-Za-z]{2})[zw]\d?)\*(?= ?(?:[-+=/),]|$))/g, '^*'],
  [/<(-?[\w./]{1,12}(?:, ?-?[\w./]{1,12}){1,3})>/g, '⟨$1⟩'],
];
const DEEPEST = 40;

/** One way to read a line. */
export type Tree = readonly Piece[];

interface OpenGroup {
  opener?: Token;
  pieces: Piece[];
}

/** The LaTeX for one line of maths, whether it was typed plainly, pasted as Unicode or written in LaTeX. */
export function toLatex(line: string): string {
  const text = keyboardText(line);
  // An environment has options and columns that only TeX can lay out.
  return text.includes('\\begin') ? text : join(treeOf(text, () => false));
}

/** Every fair reading of a line such as 1/2x, the likeliest first. `toLatex` shows the first. */
export function parse(line: string): Tree[] {
  const text = keyboardText(line);
  let doubts = 0;
  const likeliest = treeOf(text, () => ++doubts < 0);
  if (doubts === 0) return [likeliest];
  const withOneChanged = Array.from({ length: Math.min(doubts, 3) }, (_, changed) => {
    let seen = 0;
    return treeOf(text, () => seen++ === changed);
  });
  const trees = [likeliest, ...withOneChanged, treeOf(text, () => true)];
  return [...new Map(trees.map((tree) => [join(tree), tree])).values()];
}

const treeOf = (text: string, doubt: Doubt): Tree => nest(tokenise(text, doubt), doubt, !text.includes('\\'));

function keyboardText(line: string): string {
  const bare = toKeyboardForm(line).replace(/\\\\|\\[()[\]]/g, (mark) => (mark === '\\\\' ? mark : ' '));
  const isMoney = /(?:^|[^\\$\w})])\$\d[^$]*[^$\w})]\$\d/.test(bare) || bare.split('$').length === 2;
  const undelimited = isMoney ? bare : bare.replace(/\\?\$/g, (mark) => (mark === '$' ? ' ' : mark));
  return SPELLED_OUT.reduce((text, [typed, meant]) => text.replace(typed, meant), undelimited).trim();
}

function closes(token: Token, { opener, pieces }: OpenGroup): boolean {
  if (!opener) return false;
  if (opener.latex.startsWith('\\left')) return /^\\right(?![a-z])/.test(token.latex);
  if (opener.latex.startsWith('\\begin')) return token.latex.startsWith('\\end');
  if (token.latex.endsWith('|')) {
    const last = pieces[pieces.length - 1];
    return opener.latex === token.latex && (isValue(last) || /^(?:[!']|\\circ)$/.test(last?.latex ?? ''));
  }
  const isInterval =
    /^[([][)\]]$/.test(opener.latex + token.latex) && pieces.some(({ latex }) => latex === ',');
  return isInterval || CLOSERS[opener.latex] === token.latex;
}

/** Binds the innermost brackets first. One that is never closed stays as a plain sign. */
function nest(tokens: readonly Token[], doubt: Doubt, bracesAreSets: boolean): Tree {
  const outer: OpenGroup[] = [];
  let open: OpenGroup = { pieces: [] };
  const finish = (pieces: Piece[]): Piece[] => bindFractions(bindScripts(pieces, doubt), doubt);
  const leave = (closer?: Token): void => {
    const { opener, pieces } = open;
    open = outer.pop() ?? open;
    if (!opener) return;
    const isScript = /^[_^]$/.test(open.pieces[open.pieces.length - 1]?.latex ?? '');
    if (!closer) open.pieces = open.pieces.concat(opener, pieces);
    else if (opener.latex === '{' && bracesAreSets && !isScript)
      open.pieces.push(compound([group('\\{', finish(pieces), '\\}')], opener));
    else open.pieces.push(group(opener.latex, finish(pieces), closer.latex, opener.spaced));
  };

  for (const token of tokens) {
    const isSign = token.kind === 'sign' || token.kind === 'command';
    // The bar of P(A|B) opens nothing.
    const parent = outer[outer.length - 1];
    if (open.opener?.latex === '|' && token.latex !== '|' && parent && closes(token, parent)) leave();
    const opens = Object.hasOwn(CLOSERS, token.latex) || /^\\(?:left|begin)(?![a-z])/.test(token.latex);
    if (isSign && closes(token, open)) leave(token);
    else if (isSign && opens && outer.length < DEEPEST) {
      outer.push(open);
      open = { opener: token, pieces: [] };
    } else open.pieces.push(token);
  }
  while (outer.length > 0) leave();
  return finish(open.pieces);
}
