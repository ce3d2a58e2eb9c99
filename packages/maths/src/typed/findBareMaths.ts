import type { Found } from './segment';
import { toLatex } from '../syntax/parse';
import { toKeyboardForm } from '../syntax/unicode';
import { unitAt } from '../syntax/units';
import { FUNCTIONS } from '../syntax/vocabulary';
import { readLetters } from '../syntax/words';

/**
 * What a stretch without spaces could be. A formula is maths by itself (x^2). An operand (3, x) and
 * letters (ma, which might be a word) are maths only beside an operator.
 */
type Role = 'formula' | 'operand' | 'letters' | 'function' | 'operator' | 'prose';

interface Chunk {
  start: number;
  end: number;
  text: string;
  role: Role;
  /** Punctuation or a line break parts it from the chunk before. */
  parted: boolean;
  /** It is inside the bracket of P(...), where "and" and "or" are maths. */
  inEvent: boolean;
  /** An operator comes before it. */
  inFormula: boolean;
  /** It is the last factor of an integrand. */
  beforeDifferential: boolean;
}

const OPERATOR =
  /^(?:[-+*/^=<>×÷·⋅±≤≥≠≈≡→⇒∝∈∩∪∘]|[<>!~=]=|\+\/?-|[-=]>|\*\*|\\(?:times|cdot|div|pm|[lgn]eq?))$/;
const MATHS_CHARACTERS = /^[\w\\.,'!%|°()[\]{}+\-*/^=<>~×÷·⋅±∓≤≥≠≈≡→⇒∝∈√∛∫∑∏∞∂∇∩∪∠∘;Α-ω]+$/;
const SURELY_MATHS =
  /[\w)}\]|Α-ω'][_^=<>≤≥≠≈]|[=≤≥≠≈][-\w(]|[×÷±√∛∫∑∏∂]|\d∠|\\[a-zA-Z]{2}|[\w)Α-ω][+*·⋅]+[-\w(Α-ω]|\)\(|\d\(|\d!$|\)\/|\/\(/;
const LIKELY_MATHS = [
  /^[-(]*[\dΑ-ω.]*[a-zΑ-ω]?\/[\dΑ-ω.]*[a-zΑ-ω]?\)?$/,
  /^d[a-z]?\/d[a-z]/,
  /^[a-zA-Z]\d\/?[a-zA-Z]\d$|^[fgh]{2}\(/,
  /^[A-Za-z]'+$|^\|\w{1,3}\|$|^-?\d*π$|^[A-Za-z]\^?[*]$/,
  /^[-(|]*\d*[a-z]-\d*[a-z\d][)|]?$/,
  /^-?\d*(?:[a-zA-Z]'*|[a-z]{2,6}\d{0,2})\((?!s\))/,
];
const NOT_MATHS =
  /^(?:\(?[a-h]\)|\([ivx]{1,4}\)|[A-Za-z]\+\+|[a-z]\.[a-z]|w\/o?|[a-z]{2,}_[a-z]{2,}.*|<\/?\w+\/?>.*)$/;
const NUMBERED = /^(?:question|problem|exercise|example|part|step|line|page)$/i;
/** After one of these a dash is a minus sign. */
const INSTRUCTION = /^(?:solve|simplify|evaluate|calculate|compute|expand|factori[sz]e)$/i;
const DOTS = /^(?:\.\.\.|…)$/;
const RAISED_FUNCTION = /(?:sin|cos|tan|sec|csc|cot|ln|log)(?:[_^]\S{1,5})?$/;
/** A point, a vector, an interval or a matrix. */
const TUPLE = /^[A-Z]?[([<]+-?[\w.π√/∞ +-]{1,12}[,;] ?[-\w.π√/∞ +,;()[\]]*[)\]>]$/;
const LONGEST_CHUNK = 400;

function roleOf(text: string): Role {
  if (OPERATOR.test(text)) return 'operator';
  if (DOTS.test(text)) return 'operand';
  if (text.length > LONGEST_CHUNK || !MATHS_CHARACTERS.test(text) || NOT_MATHS.test(text)) return 'prose';
  if (/__|^_|_$|^\*|(?<![zw]\d?)\*$|\]\(|\w\\\w+\\\w+\./.test(text)) return 'prose';
  const names = text
    .replace(/[A-Z]e\^|\\(?:text|mathrm)\{[^}]*\}|\\[A-Za-z]+|_\{?[A-Za-z]+/g, ' ')
    .match(/[A-Za-z]+/g);
  if (names?.some((name) => !readLetters(name) && !unitAt(name, 0))) return 'prose';
  if (FUNCTIONS.has(text) || text === 'sqrt') return 'function';
  if (/^[A-Za-z]{2,}$/.test(text)) return readLetters(text)?.length === 1 ? 'operand' : 'letters';
  if (/^(?![fgh]{2}\()[a-z]{2,}\((?!s\))/.test(text) && readLetters(names?.[0] ?? '')?.length !== 1)
    return 'operand';
  const isUnit = unitAt(text, 0)?.length === text.length && !text.includes('^');
  if (!isUnit && (SURELY_MATHS.test(text) || LIKELY_MATHS.some((shape) => shape.test(text))))
    return 'formula';
  return /[\wΑ-ω∞()[\]|]/.test(text) ? 'operand' : 'prose';
}

/** Leaves out the quotes, emphasis marks and punctuation around a stretch. */
function trimmed(typed: string): [from: number, to: number] {
  if (OPERATOR.test(typed) || DOTS.test(typed)) return [0, typed.length];
  const from = /^(?:["“‘'*]|\([a-h]\)(?=\w)|[A-Za-z]{4,12}:(?=[\w(-]))*/.exec(typed)?.[0].length ?? 0;
  let to = typed.length;
  const endsInConjugate = (): boolean => /(?<![A-Za-z*])[zw]{1,2}\d?\*$/.test(typed.slice(0, to));
  while (to > from && /[.,;:?"”*]/.test(typed.charAt(to - 1)) && !endsInConjugate()) to--;
  if (from > 0 && /['’]/.test(typed.charAt(to - 1))) to--;
  return [from, Math.max(from, to)];
}

function chunksOf(text: string): Chunk[] {
  let previousEnd = 0;
  return [...text.matchAll(/\S+/g)].map((match) => {
    const [from, to] = trimmed(match[0]);
    const start = match.index + from;
    const end = match.index + to;
    const plain = toKeyboardForm(text.slice(start, end));
    const parted = /[\S\n]| {3}/.test(text.slice(previousEnd, start));
    previousEnd = end;
    const recent = text.slice(Math.max(0, end - 30), end);
    const inFormula = /[-+=] \S+$/.test(recent);
    return {
      start,
      end,
      text: plain,
      role: roleOf(plain),
      parted,
      inEvent: /\bP\([^()]*$/.test(recent),
      inFormula,
      beforeDifferential: /∫/.test(recent) && /^ d[a-z]\b/.test(text.slice(end, end + 4)),
    };
  });
}

function balanceOf(text: string): number {
  const brackets = text.replace(/^<(?=-?\w)/, '(').replace(/(?<=\w)>$/, ')');
  return brackets.replace(/[^([{]/g, '').length - brackets.replace(/[^)\]}]/g, '').length;
}

const isUnitAfter = (before: Chunk, chunk: Chunk): boolean =>
  /[\d}]$/.test(before.text) && (unitAt(chunk.text, 0)?.length ?? 0) >= chunk.text.replace(/\)$/, '').length;

/** Whether `chunk` carries on the formula that ends with `before`. */
function continues(
  before: Chunk,
  chunk: Chunk,
  next: Chunk | undefined,
  gap: string,
  depth: number,
): boolean {
  if (depth > 0 && !chunk.parted && /^[a-h]\)$/.test(chunk.text)) return true;
  if (chunk.role === 'prose')
    return depth > 0 && !chunk.parted && /^(?:and|or|given|not)$/.test(chunk.text) && before.inEvent;
  if (chunk.parted) return depth > 0 && /^[,;] ?$/.test(gap);
  if (chunk.role === 'operator' || before.role === 'operator') return true;
  if (DOTS.test(chunk.text) || DOTS.test(before.text)) return false;
  if (/[-+*/^=<>×÷±≤≥(]$/.test(before.text) || /^[+*/^=<>×÷±≤≥)]/.test(chunk.text)) return true;
  // The unit after a formula, as in "v = 3t - 2t^2 m/s", is not one of its factors.
  const endsFormula =
    /(?:[a-z)]|\^\d)$/.test(before.text) &&
    before.role !== 'function' &&
    (!next || next.parted || next.role === 'prose');
  if (
    endsFormula &&
    !/10\^/.test(before.text) &&
    /^(?:[ck]?m(?:\/s\S*)?|[NVAJW])$/.test(chunk.text) &&
    !RAISED_FUNCTION.test(before.text)
  )
    return false;
  if (isUnitAfter(before, chunk) || /^d[a-zθ]$/.test(chunk.text) !== (chunk.text === 'do')) return true;
  if (chunk.beforeDifferential) return true;
  if (chunk.role === 'letters' || before.role === 'letters')
    return (
      depth > 0 ||
      (before.role === 'function' && chunk.text.length === 2) ||
      (/^[A-Za-z]{2}$/.test(before.text) &&
        (chunk.role === 'function' || chunk.text.startsWith('e^')) &&
        before.inFormula) ||
      (/^[A-Z]{2,3}$/.test(before.text) && chunk.role === 'function')
    );
  if (before.role === 'function' || RAISED_FUNCTION.test(before.text) || depth > 0) return true;
  const isEnglish = (candidate: Chunk): boolean => /^[aAI]$/.test(candidate.text);
  if (isEnglish(before)) return false;
  if (isEnglish(chunk)) return next?.role === 'operator' && !next.parted && next.text !== '-';
  // The bracket of "x = 3 (2 marks)" is not a factor.
  return !/^\(\d+$/.test(chunk.text) || next?.role === 'operator';
}

/** In "for x 2x = 4" and "In 2020 x = 5", what came first is not a factor. */
function standsAlone(run: readonly Chunk[], chunk: Chunk): boolean {
  const only = run.length === 1 ? (run[0]?.text ?? '') : '';
  return /^[A-Za-z]$/.test(only)
    ? /^\d/.test(chunk.text)
    : /^(?:19|20)\d\d$/.test(only) && /^[a-z]$/.test(chunk.text);
}

function isMaths(run: readonly Chunk[]): boolean {
  if (run.some((chunk) => chunk.role === 'formula')) return true;
  if (run[0]?.role === 'function' && run[1]?.role === 'operand' && !/^(?:min|max|sec)$/.test(run[0].text))
    return true;
  const signs = run.filter(
    (chunk, at) =>
      chunk.role === 'operator' || (chunk.text === 'x' && /^\d/.test(run[at + 1]?.text ?? '') && at),
  );
  // A dash between two short words is punctuation.
  return signs.some((sign) => sign.text !== '-' || run.every((chunk) => chunk.role !== 'letters'));
}

function toFound(text: string, chunks: readonly Chunk[]): Found[] {
  let last = chunks.length - 1;
  while (chunks[last]?.role === 'operator' || chunks[last]?.role === 'function') last--;
  const run = chunks.slice(0, last + 1);
  let start = run[0]?.start ?? 0;
  let end = run[last]?.end ?? 0;
  const whole = toKeyboardForm(text.slice(start, end));
  if (!isMaths(run) && !(TUPLE.test(whole) && /\d/.test(whole) && !/^\(\d{1,3}(?:,\d{3})+\)$/.test(whole)))
    return [];
  // A bracket of the sentence is not part of the formula.
  const balance = balanceOf(text.slice(start, end));
  if (balance > 0 && text[start] === '(' && text[end - 1] !== ']') start++;
  if (balance < 0 && text[end - 1] === ')') end--;
  const source = text.slice(start, end);
  return [{ start, segment: { kind: 'maths', source, latex: toLatex(source), display: false } }];
}

/** Maths that stands in prose with nothing to mark it: "Solve x^2 + 3x = 10 for x". */
export function findBareMaths(text: string): Found[] {
  const chunks = chunksOf(text);
  const runs: Chunk[][] = [];
  let run: Chunk[] = [];
  let depth = 0;
  chunks.forEach((chunk, at) => {
    const before = run[run.length - 1];
    if (
      !before ||
      standsAlone(run, chunk) ||
      !continues(before, chunk, chunks[at + 1], text.slice(before.end, chunk.start), depth)
    ) {
      run = [];
      depth = 0;
      const isLabel = /^\d+\)$/.test(chunk.text) || NUMBERED.test(chunks[at - 1]?.text ?? '');
      const instructed = !chunk.parted && INSTRUCTION.test(chunks[at - 1]?.text ?? '');
      if (instructed && /^-?[\d.]+(?:[-/]+[\d.]+)+$/.test(chunk.text)) chunk.role = 'formula';
      const isMinusSign = text[chunk.start] === '−' || (instructed && chunk.text === '-');
      if (chunk.role === 'prose' || (chunk.role === 'operator' && !isMinusSign)) return;
      if (isLabel && /^[\d.]+\)?$/.test(chunk.text)) return;
      runs.push(run);
    }
    run.push(chunk);
    depth += balanceOf(chunk.text);
  });
  return runs.flatMap((chunksOfRun) => toFound(text, chunksOfRun));
}
