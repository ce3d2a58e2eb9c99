import { compareFormulas } from '../numeric/formulas';
import { compareInequalities, isSolvedInequality } from '../numeric/inequalities';
import type { Outcome } from '../numeric/outcome';
import { areAntiderivatives, compareAntiderivatives, compareValues } from '../numeric/values';
import { isSimplified } from '../expr/simplified';
import { factorsOf, hasOp, keyOf, sameNames, termsOf, variablesOf, within, type Expr } from '../expr/tree';
import { MATHS_LIMITS, withinBudget } from '../limits';
import { isEquation, isInequality, named, unknownsOf, UNNAMED, type Statement } from '../read/statement';
import { followWorking } from '../check/checkWorking';
import { printStatement } from '../read/printStatement';
import { itemsOf, readAnswer, type Answer, type Item } from '../context/readAnswer';

export type AnswerVerdict = 'right' | 'wrong' | 'undecided';

const VERDICTS: Record<Outcome['verdict'], AnswerVerdict> = {
  follows: 'right',
  wrong: 'wrong',
  unchecked: 'undecided',
};

/** Either may be the rounded one. */
export function compareAnswerValues(key: Expr, given: Expr): AnswerVerdict {
  if (keyOf(key) === keyOf(given)) return 'right';
  const compare = areAntiderivatives(key, key, true) ? compareAntiderivatives : compareValues;
  const { verdict } = compare(key, given, {});
  if (verdict !== 'wrong') return VERDICTS[verdict];
  if (compare(given, key, {}).verdict === 'follows') return 'right';
  return within(variablesOf(given), [...variablesOf(key), 'C', 'c']) ? 'wrong' : 'undecided';
}

export function compareAnswerRanges(key: Statement, given: Statement): AnswerVerdict {
  const variable = [key, given].flatMap(unknownsOf).find((name) => name !== UNNAMED) ?? UNNAMED;
  const [from, to] = [named(key, variable), named(given, variable)];
  if (![from, to].every((statement) => sameNames(unknownsOf(statement), [variable]))) return 'undecided';
  const verdicts = [
    compareInequalities(from, to, { variable }, {}),
    compareInequalities(to, from, { variable }, {}),
  ].map(({ verdict }) => VERDICTS[verdict]);
  return verdicts.includes('right') ? 'right' : (verdicts[0] ?? 'undecided');
}

function compareItems(keys: Item[], givens: Item[]): AnswerVerdict {
  const byName = new Set(keys.map(({ name }) => name)).size > 1;
  const [keyNames, givenNames] = [keys, givens].map((items) => [
    ...new Set(items.map(({ name }) => name ?? '')),
  ]);
  if (byName ? !within(givenNames ?? [], keyNames ?? []) : (givenNames?.length ?? 0) > 1) return 'undecided';
  const table = keys.map((key) =>
    givens.map((given) =>
      byName && key.name !== given.name ? 'wrong' : compareAnswerValues(key.value, given.value),
    ),
  );
  const lines = [...table, ...givens.map((_, column) => table.map((row) => row[column]))];
  if (lines.every((line) => line.includes('right'))) return 'right';
  return lines.some((line) => line.every((verdict) => verdict === 'wrong')) ? 'wrong' : 'undecided';
}

function compareAnswers(key: readonly Statement[], given: readonly Statement[]): AnswerVerdict {
  const [keyLast, givenLast] = [key.at(-1), given.at(-1)];
  if (!keyLast || !givenLast) return 'undecided';
  if (isInequality(keyLast) || isInequality(givenLast)) {
    const comparable = [keyLast, givenLast].every(
      (statement) => isInequality(statement) && isSolvedInequality(statement),
    );
    return comparable ? compareAnswerRanges(keyLast, givenLast) : 'undecided';
  }
  const [keys, givens] = [itemsOf(key), itemsOf(given)];
  if (keys.length > 0 && givens.length > 0) return compareItems(keys, givens);
  const areFormulas =
    isEquation(keyLast) &&
    isEquation(givenLast) &&
    unknownsOf(keyLast).length > 1 &&
    sameNames(unknownsOf(keyLast), unknownsOf(givenLast));
  return areFormulas && keys.length === 0
    ? VERDICTS[compareFormulas(keyLast, givenLast, {}).verdict]
    : 'undecided';
}

const isFactorised = (expr: Expr): boolean =>
  factorsOf(expr.op === 'pow' ? expr.args[0] : expr).some(
    (factor) => factor !== expr && termsOf(factor).length > 1,
  );

/** Copying out the question has the right value too, so the form must be as finished as the key's. */
function isInKeyForm(key: Answer, given: Answer): boolean {
  const [keys, givens] = [key, given].map(({ statements }) => itemsOf(statements).map(({ value }) => value));
  if (!keys || !givens || givens.some((value) => hasOp(value, 'derivative', 'integral'))) return false;
  return (
    (givens.every(isSimplified) || !keys.every(isSimplified)) &&
    keys.some(isFactorised) === givens.some(isFactorised)
  );
}

export const asWords = (text: string): string => (text.toLowerCase().match(/[\p{L}\d]+/gu) ?? []).join(' ');

const decided = (job: () => AnswerVerdict): AnswerVerdict =>
  withinBudget(MATHS_LIMITS.workPerCall, job) ?? 'undecided';

/** Whether a student's answer is the key's, in any equivalent finished form. Prose is never called wrong. */
export function checkAnswer(answer: string, key: string): AnswerVerdict {
  return decided(() => {
    const [given, wanted] = [readAnswer(answer), readAnswer(key)];
    const isProse = (text: string): boolean => /^[\p{L}\s.,'’-]+$/u.test(text) && /\p{L}{3}/u.test(text);
    if (isProse(key) || isProse(answer) || !given || !wanted) {
      const same = isProse(key)
        ? asWords(answer) === asWords(key)
        : answer.trim() === key.trim() && key.trim() !== '';
      return same ? 'right' : 'undecided';
    }
    const verdict = compareAnswers(wanted.statements, given.statements);
    if (verdict === 'wrong') return given.unsure || wanted.unsure ? 'undecided' : 'wrong';
    return verdict === 'right' && isInKeyForm(wanted, given) ? 'right' : 'undecided';
  });
}

/** Whether a key answers its question, where one of the topics can work the question out. */
export function verifyAnswerKey(prompt: string, key: string): AnswerVerdict {
  return decided(() => {
    const claimed = readAnswer(key);
    const lines = claimed?.statements.map((statement) => ({ text: `so ${printStatement(statement)}` })) ?? [];
    const { result, last } = followWorking({ problem: prompt, lines });
    if (!claimed || !last || last.check.setUp.model.targets.length === 0) return 'undecided';
    if (result.answer === 'right') return 'right';
    const isRefuted = result.answer === 'wrong' || result.firstWrong !== undefined;
    return isRefuted && !claimed.unsure && !last.check.setUp.context.doubtful ? 'wrong' : 'undecided';
  });
}
