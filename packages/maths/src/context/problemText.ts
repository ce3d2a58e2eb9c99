import { MATHS_LIMITS, spend } from '../limits';
import { write, type Written } from '../read/line';
import { toKeyboardForm } from '../syntax/unicode';
import { unitAt } from '../syntax/units';
import { splitText } from '../typed';

/** A problem, or one part of it, with its maths set apart from its words. */
export interface ProblemText {
  source: string;
  /** The words, with `⟨0⟩` for the first piece of maths, and so on. A lone letter stays as it is. */
  prose: string;
  maths: Written[];
  hasCode: boolean;
}

const QUESTION_NUMBER =
  /^\s*(?:[A-Z][\w ,.#]{0,28}\d[a-h]?:|(?:Q|Question|Problem|Exercise|Ex|No)\.? ?\d[\d.]*[a-h]?[.:)]?|\d{1,3}[.)](?=\s))\s*/i;
const MARKS = /[([]\d+ (?:marks?|points?|pts)[)\]]/gi;
const DELIMITERS = /^(?:\$\$?|\\[([])|(?:\$\$?|\\[)\]])$/g;
const LONE_LETTER = /^\s*(?:[A-Za-z]|\\(?!pi|infty|int|sum)[a-z]+)[.,:]?\s*$/;

/** The unit in "$y = 60$ mm" belongs to the value. */
const withUnitsInside = (text: string): string =>
  text.replace(
    /(= ?-?[\d.]+(?: ?\\times ?10\^\{?-?\d+\}?)?)\$ (?!in\b|as\b|at\b)([^$]{1,14})(?=(\$\^)?)/g,
    (whole, value: string, words: string, power?: string) => {
      const rest = toKeyboardForm(words);
      const length = unitAt(rest, 0)?.length ?? 0;
      const isWhole = length > 0 && !(power && length === rest.length) && !/^[\^/]/.test(rest.slice(length));
      return isWhole ? `${value} ${rest.slice(0, length)}$${rest.slice(length)}` : whole;
    },
  );

/** `first` is the number of the first piece of maths. */
export function readProblemText(problem = '', first = 0): ProblemText {
  const source =
    problem.length > MATHS_LIMITS.textLength
      ? ''
      : withUnitsInside(problem)
          .replace(/\$\$(?=\d[\d,.]*\$(?!\$))/g, () => '$')
          .replace(QUESTION_NUMBER, '')
          .replace(MARKS, '');
  spend(20 * source.length);
  const segments = splitText(source);
  const maths: Written[] = [];
  const prose = segments.map((segment) => {
    if (segment.kind !== 'maths') return segment.kind === 'prose' ? toKeyboardForm(segment.source) : ' ';
    if (LONE_LETTER.test(segment.latex)) return segment.latex;
    if (maths.length === MATHS_LIMITS.reach) return '⟨⟩';
    return `⟨${first + maths.push(write(segment.source.replace(DELIMITERS, ''))) - 1}⟩`;
  });
  return { source, prose: prose.join(''), maths, hasCode: segments.some(({ kind }) => kind === 'code') };
}
