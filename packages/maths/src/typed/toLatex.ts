import { bindFractions } from './fractions';
import { isValue, join, type Piece } from './pieces';
import { bindScripts } from './scripts';
import { tokenise, type Doubt, type Token } from './tokens';
import { toKeyboardForm } from './unicode';

const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '{': '}', '|': '|', '\\{': '\\}' };
const TYPED_LIMIT = /\blim ?\(?([a-z]) ?(?:->|→) ?(-?[\w∞.]+[+-]?)\)?(?= )/g;
const DEEPEST = 40;

interface OpenGroup {
  opener?: Token;
  pieces: Piece[];
}

/** The LaTeX for one line of maths, whether it was typed plainly, pasted as Unicode or written in LaTeX. */
export function toLatex(line: string): string {
  return read(line, () => false);
}

/** Every fair reading of a line such as 1/2x, the likeliest first. */
export function readingsOf(line: string): string[] {
  let doubts = 0;
  const likeliest = read(line, () => ++doubts < 0);
  if (doubts === 0) return [likeliest];
  const withOneChanged = Array.from({ length: Math.min(doubts, 3) }, (_, changed) => {
    let seen = 0;
    return read(line, () => seen++ === changed);
  });
  return [...new Set([likeliest, ...withOneChanged, read(line, () => true)])];
}

function read(line: string, doubt: Doubt): string {
  const text = withoutDelimiters(toKeyboardForm(line)).replace(TYPED_LIMIT, 'lim_{$1->$2} ').trim();
  if (text.includes('\\begin')) return text;
  return nest(tokenise(text, doubt), doubt, !text.includes('\\'));
}

function withoutDelimiters(text: string): string {
  const bare = text.replace(/\\\\|\\[()[\]]/g, (mark) => (mark === '\\\\' ? mark : ' '));
  const isMoney = /(?:^|[^\\$\w})])\$\d[^$]*[^$\w})]\$\d/.test(bare) || bare.split('$').length === 2;
  return isMoney ? bare : bare.replace(/\\?\$/g, (mark) => (mark === '$' ? ' ' : mark));
}

function closes(token: Token, { opener, pieces }: OpenGroup): boolean {
  if (!opener) return false;
  if (opener.latex.startsWith('\\left')) return /^\\right(?![a-z])/.test(token.latex);
  if (token.latex === '|') return opener.latex === '|' && isValue(pieces[pieces.length - 1]);
  return CLOSERS[opener.latex] === token.latex;
}

/** Binds the innermost brackets first. One that is never closed stays as a plain sign. */
function nest(tokens: readonly Token[], doubt: Doubt, bracesAreSets: boolean): string {
  const outer: OpenGroup[] = [];
  let group: OpenGroup = { pieces: [] };
  const finish = (pieces: Piece[]): string => join(bindFractions(bindScripts(pieces, doubt), doubt));
  const leave = (closer?: Token): void => {
    const { opener, pieces } = group;
    group = outer.pop() ?? group;
    if (!opener) return;
    const isScript = /^[_^]$/.test(group.pieces[group.pieces.length - 1]?.latex ?? '');
    if (closer) group.pieces.push(bracketed(opener, finish(pieces), closer, bracesAreSets && !isScript));
    else group.pieces = group.pieces.concat(opener, pieces);
  };

  for (const token of tokens) {
    const isSign = token.kind === 'sign' || token.kind === 'command';
    // The bar of P(A|B) opens nothing.
    const parent = outer[outer.length - 1];
    if (group.opener?.latex === '|' && token.latex !== '|' && parent && closes(token, parent)) leave();
    const opens = Object.hasOwn(CLOSERS, token.latex) || /^\\left(?![a-z])/.test(token.latex);
    if (isSign && closes(token, group)) leave(token);
    else if (isSign && opens && outer.length < DEEPEST) {
      outer.push(group);
      group = { opener: token, pieces: [] };
    } else group.pieces.push(token);
  }
  while (outer.length > 0) leave();
  return finish(group.pieces);
}

function bracketed(opener: Token, inner: string, closer: Token, bracesAreSets: boolean): Piece {
  const { latex: bracket, spaced } = opener;
  if (bracket === '{' && bracesAreSets) return { kind: 'compound', latex: `\\{${inner}\\}`, spaced };
  const stretches = /^[([|]$/.test(bracket) && inner.includes('\\frac');
  const gap = /[a-z]$/.test(bracket) ? ' ' : '';
  const latex = stretches
    ? `\\left${bracket}${inner}\\right${closer.latex}`
    : `${bracket}${gap}${inner}${closer.latex}`;
  return { kind: 'group', latex, spaced, bracket: bracket.endsWith('\\{') ? undefined : bracket, inner };
}
