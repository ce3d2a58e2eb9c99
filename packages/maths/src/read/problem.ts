import { MATHS_LIMITS, spend } from '../limits';
import { splitText } from '../typed';
import { write, type Written } from './line';

export type Task = 'solve' | 'simplify' | 'differentiate' | 'integrate' | 'rearrange';

export interface ProblemText {
  maths: Written[];
  prose: string;
  task?: Task;
  /** The letter in "solve for x", "make r the subject" or "with respect to t". */
  letter?: string;
  /** Only an instruction and its maths, so the working must start from that maths. */
  direct: boolean;
  /** About lengths, times and the like, where a negative root may be dropped without a word. */
  physical: boolean;
  /** Boolean, binary, modular or matrix algebra, where the rules of real numbers prove nothing. */
  otherAlgebra: boolean;
}

const TASKS: [Task, RegExp][] = [
  ['differentiate', /differentiate|derivative/i],
  ['integrate', /integrate|antiderivative|integral/i],
  ['rearrange', /rearrange|the subject|in terms of|transpose/i],
  ['solve', /\bsolve|roots? of the|solutions?\b|find (?:the values? of )?[a-z]\b/i],
  ['simplify', /simplify|expand|factori[sz]e|factor\b|evaluate|work out|calculate|compute|reduce|what is/i],
];
const INSTRUCTION_WORDS = new Set(
  `solve simplify expand factor factorise factorize evaluate work out calculate compute reduce find what is the a an
  differentiate integrate derivative integral antiderivative rearrange transpose make subject of for in terms to with
  respect and if when where given that following this these equation equations inequality expression formula function
  fraction value values all real solution solutions completely fully show your working step steps by simultaneous
  simultaneously system give answer as its simplest form lowest each line then check linear quadratic exact exactly
  brackets it write express factoring factorising completing square using use rule product quotient chain`.split(
    /\s+/,
  ),
);
const LETTER =
  /(?:\bfor|\bmake|\bfind(?: the values? of)?|respect to|\bexpress) ([A-Za-z])\b(?! [a-z]{2,} of)/i;
const LONE_DERIVATIVE = /^(?:\\frac\{d[a-z]\}\{d[a-z]\}|[a-z]'(?:\([a-z]\))?)[.,]?$/;
const PRECISION = /(?:correct |rounded )?to \w+ (?:decimal places?|significant figures?|[sd]\.?[fp]\.?)/gi;
const PHYSICAL =
  /length|width|height|\bsides?\b|hypotenuse|triangle|radius|diameter|distance|speed|velocity|\btime|how (?:long|far|fast|many|much|high|old)|area|volume|\bmass|current|\bage\b|positive|\bmet(?:re|er)|seconds|\bfeet|foot\b|\bcm\b|thrown|dropped|falls|\blands?\b|deviation|magnitude|acute/i;
const OTHER_ALGEBRA =
  /boolean|binary|hexadecimal|octal|\bbase[ -](?:2|8|16|two)\b(?! log)|modulo|\bmod\b|congruen|matri(?:x|ces)|vectors?\b|logic|truth table|karnaugh|de morgan|two's complement|big[- ]o\b/i;

export function readProblemText(problem = ''): ProblemText {
  const text = problem.length > MATHS_LIMITS.textLength ? '' : problem;
  spend(20 * text.length);
  const segments = splitText(text);
  const isLetter = (latex: string): boolean => /^[A-Za-z][.,:]?$/.test(latex.trim());
  const prose = segments
    .map((segment) => {
      if (segment.kind === 'prose') return segment.source;
      return segment.kind === 'maths' && isLetter(segment.latex) ? segment.latex : ' ';
    })
    .join('');
  const maths = segments
    .flatMap((segment) => (segment.kind === 'maths' && !isLetter(segment.latex) ? [segment.source] : []))
    .slice(0, MATHS_LIMITS.reach)
    .map((source) => write(source.replace(/^(?:\$\$?|\\[([])|(?:\$\$?|\\[)\]])$/g, '')));
  const words =
    prose
      .replace(PRECISION, '')
      .toLowerCase()
      .match(/[\p{L}\d]+|[ⓐ-ⓩ]|\([a-h]\)/gu) ?? [];
  const direct =
    maths.length > 0 &&
    segments.every((segment) => segment.kind !== 'code') &&
    words.every((word) => INSTRUCTION_WORDS.has(word) || /^[a-z]$/.test(word));
  return {
    maths,
    prose,
    task: maths.some(({ latex }) => LONE_DERIVATIVE.test(latex[0] ?? ''))
      ? 'differentiate'
      : TASKS.find(([, pattern]) => pattern.test(prose))?.[0],
    letter: LETTER.exec(prose)?.[1],
    direct,
    physical: !direct && PHYSICAL.test(prose),
    otherAlgebra: OTHER_ALGEBRA.test(prose),
  };
}
