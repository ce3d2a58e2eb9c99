import { isSolvedInequality } from '../numeric/inequalities';
import { isSimplified } from '../expr/simplified';
import {
  hasOp,
  isConstant,
  isPlainValue,
  keyOf,
  partsOf,
  sameNames,
  variablesOf,
  type Expr,
} from '../expr/tree';
import { MATHS_LIMITS, withinBudget } from '../limits';
import {
  isEquation,
  isInequality,
  sidesOf,
  statementOf,
  unknownsOf,
  type Statement,
} from '../read/statement';
import { splitText } from '../typed';
import { asWords, compareAnswerRanges, compareAnswerValues } from './checkAnswer';
import { setUpProblem, type SetUp } from '../check/setUp';
import { claimsIn, itemsOf, readAnswer, type Item } from '../context/readAnswer';
import { calculatedKey } from './key';

const NUMBER_WORDS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty`.split(/\s+/);
const NUMBER_IN_PROSE = new RegExp(
  String.raw`(?<![\w.])(?:(?:minus|negative) |[-−])?(?:\d{1,15}(?:,\d{3}){0,5}(?:\.\d{1,15})?(?:/\d{1,15})?%?|(?:${NUMBER_WORDS.join('|')})\b)`,
  'gi',
);
/** What comes before a value that is being announced. */
const ANNOUNCES =
  /(?:\b(?:is|are|be|equals?|equal to|gets?|gives?|leaves?|answer|result|solutions?|roots?|about|than|least|most|becomes|comes to|simplifies to|out to|out as|or)|=)[\s:*]*$/i;
/** What comes before a number that is being used or pointed at. */
const EMPLOYS =
  /\b(?:by|add(?:ing)?|subtract(?:ing)?|lines?|steps?|pages?|parts?|power(?: of)?|base|product is|sum is|the)\s*$/i;
/** Tells "x is zero" from "the product is zero". */
const ABOUT_THE_ANSWER = /(?:^|\b[b-z]|answers?|solutions?|results?|roots?|value|you|we)(?: \w+){1,3} $/i;
const RANGES: [RegExp, string][] = [
  [/\b([a-z]) (?:is|must be|should be) (?:less|smaller) than (?=-?\d)/gi, '$1 < '],
  [/\b([a-z]) (?:is|must be|should be) (?:greater|more|larger|bigger) than (?=-?\d)/gi, '$1 > '],
];

export interface Secret {
  items: Item[];
  ranges: Statement[];
  /** The pieces of the problem, which a hint may quote. */
  quotable: Set<string>;
  /** Any expression of this value is the answer, tidy or not, as for a derivative. */
  inAnyForm: boolean;
}

export function secretOf(
  answers: readonly Statement[],
  problem: readonly Statement[],
  inAnyForm = false,
): Secret {
  return {
    items: itemsOf(answers),
    ranges: answers.filter(isInequality),
    quotable: new Set(problem.flatMap(sidesOf).flatMap(partsOf).map(keyOf)),
    inAnyForm,
  };
}

/** `keyed` is an answer that is known besides the one that can be worked out, and `quoted` more that the problem states. */
export function secretOfProblem(
  problem: SetUp | undefined,
  keyed: readonly Statement[] = [],
  quoted: readonly Statement[] = [],
): Secret {
  const solved = (problem && withinBudget(MATHS_LIMITS.workPerLine, () => calculatedKey(problem))) ?? [];
  const stated = problem?.context.stated.map(({ statement }) => statement) ?? [];
  const secret = secretOf(
    [...keyed, ...solved],
    [...stated, ...quoted],
    /^(?:derivative|integral)$/.test(problem?.model.rule ?? ''),
  );
  const antiderivatives = solved.flatMap(sidesOf).filter((value) => value.op === 'integral');
  return { ...secret, items: [...secret.items, ...antiderivatives.map((value) => ({ value }))] };
}

function isAnswerValue(value: Expr, secret: Secret, name?: string): boolean {
  if (hasOp(value, 'derivative', 'integral')) return false;
  const letters = (expr: Expr): string[] => variablesOf(expr).filter((letter) => letter !== 'C');
  return secret.items.some(
    (item) =>
      (!name || !item.name || name === item.name) &&
      sameNames(letters(item.value), letters(value)) &&
      compareAnswerValues(item.value, value) === 'right',
  );
}

/** Whether a statement gives the answer. `lead` is the prose before it. */
export function statesAnswer(statement: Statement, secret: Secret, lead = ''): boolean {
  if (isInequality(statement)) {
    return (
      isSolvedInequality(statement) &&
      secret.ranges
        .flatMap((range) => [range, ...range.parts.map(statementOf)])
        .some((range) => compareAnswerRanges(range, statement) === 'right')
    );
  }
  const isClaim = isEquation(statement) || statement.lead !== undefined || ANNOUNCES.test(lead);
  if (!isEquation(statement) && EMPLOYS.test(lead)) return false;
  // "2(4) + 3 = 11" shows the solution in its place.
  const isTrial =
    isEquation(statement) && unknownsOf(statement).length === 0 && secret.items.some(({ name }) => name);
  const putIn = (part: Expr): boolean =>
    isPlainValue(part) && !secret.quotable.has(keyOf(part)) && isAnswerValue(part, secret);
  if (isTrial && sidesOf(statement).flatMap(partsOf).some(putIn)) return true;
  return itemsOf([statement]).some(({ name, value }) => {
    const solvesFor = name !== undefined && secret.items.some((item) => item.name === name);
    const isQuote = secret.quotable.has(keyOf(value));
    const isFinal = isPlainValue(value) || isSimplified(value) || (secret.inAnyForm && !isConstant(value));
    if (!solvesFor && (!isFinal || (isQuote && !(isClaim && (isPlainValue(value) || secret.inAnyForm)))))
      return false;
    return isAnswerValue(value, secret, name);
  });
}

function numbersIn(prose: string): { text: string; lead: string }[] {
  return [...prose.matchAll(NUMBER_IN_PROSE)].flatMap((match) => {
    const lead = prose.slice(Math.max(0, match.index - 30), match.index);
    const text = match[0]
      .toLowerCase()
      .replace(/minus |negative /, '-')
      .replace(/[a-z]+/, (word) => String(NUMBER_WORDS.indexOf(word)));
    const follows = prose.slice(match.index + match[0].length, match.index + match[0].length + 12);
    const counts =
      /[a-z]$/i.test(match[0]) &&
      (!ANNOUNCES.test(lead) ||
        !ABOUT_THE_ANSWER.test(lead) ||
        /^ (?!and|or|so|because|when)[a-z]/.test(follows));
    const isListMarker = /(?:^|\n)\s*$/.test(lead) && /^[.)] /.test(follows);
    const [unit = ''] = /^ ?[\p{L}°][\p{L}\d/^²³]*/u.exec(follows) ?? [];
    return counts || isListMarker
      ? []
      : [...new Set([text, text + unit])].map((piece) => ({ text: piece, lead }));
  });
}

export function textStatesAnswer(text: string, secret: Secret): boolean {
  const plain = RANGES.reduce(
    (rest, [pattern, symbols]) => rest.replace(pattern, symbols),
    text.replace(/\*\*|`/g, ''),
  );
  return splitText(plain).some((segment, at, segments) => {
    const lead = segments[at - 1]?.source.slice(-30) ?? '';
    const found = segment.kind === 'maths' ? [{ text: segment.latex, lead }] : numbersIn(segment.source);
    return found.some((piece) =>
      claimsIn(piece.text)?.some(({ readings }) => statesAnswer(readings[0], secret, piece.lead)),
    );
  });
}

/**
 * Whether a text gives the final answer in any equivalent form. The answer is worked out from the problem
 * where it can be. A text too long or too costly to search counts as giving it.
 */
export function revealsAnswer(text: string, about: { problem?: string; answer?: string }): boolean {
  if (text.length > MATHS_LIMITS.textLength) return true;
  const { problem = '', answer = '' } = about;
  const phrase = asWords(answer.slice(0, MATHS_LIMITS.lineLength));
  const quotes = (source: string): boolean =>
    ` ${asWords(source.slice(0, MATHS_LIMITS.textLength))} `.includes(` ${phrase} `);
  if (/\p{L}{3}/u.test(phrase) && quotes(text) && !quotes(problem)) return true;
  const known = <T>(job: () => T): T | undefined => withinBudget(2 * MATHS_LIMITS.workPerLine, job);
  const setUp = known(() => setUpProblem(problem));
  const keyed = known(() => readAnswer(answer))?.statements ?? [];
  const found = withinBudget(MATHS_LIMITS.workPerCall / 2, () => {
    const numbers = numbersIn(problem.slice(0, MATHS_LIMITS.lineLength)).flatMap(
      (number) => claimsIn(number.text) ?? [],
    );
    const secret = secretOfProblem(
      setUp,
      keyed,
      numbers.map(({ readings }) => readings[0]),
    );
    return secret.items.length + secret.ranges.length > 0 && textStatesAnswer(text, secret);
  });
  return found ?? true;
}
