import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { evaluate } from '../../expr/evaluate';
import {
  contains,
  factorsOf,
  hasOp,
  isConstant,
  node,
  num,
  replace,
  sameNames,
  symbol,
  termsOf,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { isIdentity } from '../../numeric/values';
import { lastSide, sidesOf, unknownsOf } from '../../read/statement';
import { askedExpressions, goalOf, numberAfter } from '../core/givens';
import type { Assessment, Model, Said, Scene } from '../core/model';
import { assertionsIn, OPEN } from '../core/targets';
import { goalPart } from './goal';

const isSound = (working: readonly Said[]): boolean =>
  assertionsIn(working).every(({ traced, sound }) => traced || sound);

const hasBaseCase = (working: readonly Said[]): boolean =>
  working.some(({ text }) => /n ?= ?[012]\b|base|[SPf]_?\(?\{?1\b/i.test(text));

/** The next case is rewritten, by sound steps, until the divisor stands outside a bracket. */
function showsMultiple(working: readonly Said[], divisor: number): Assessment {
  const steps = assertionsIn(working).filter(
    ({ claim, head }) =>
      unknownsOf(claim.readings[0]).length > 0 &&
      variablesOf(head ?? claim.readings[0].parts[0].sides[0]).includes('k'),
  );
  const last = steps.at(-1);
  const isMultiple = (term: Expr): boolean =>
    factorsOf(term).some((factor) => evaluate(factor) % divisor === 0);
  return last &&
    hasBaseCase(working) &&
    isSound(steps) &&
    termsOf(lastSide(last.claim.readings[0].parts[0])).every(isMultiple)
    ? { state: 'met', by: working.filter(({ line }) => line >= last.line) }
    : OPEN;
}

/** A formula for a sum, or any other identity in n. */
export function induction(context: Context): Model | undefined {
  if (!/induction/i.test(context.prose)) return undefined;
  const [left, right] = goalPart(context)?.sides ?? [];
  const divisor = numberAfter('multiple of|divisible by', context);
  if (divisor) return { scenes: [], targets: [{ assess: (working) => showsMultiple(working, divisor) }] };
  if (!left || !right || !sameNames(variablesOf(left, right), ['n']) || !isIdentity(left, right))
    return { scenes: [], targets: [] };
  const next = node('add', symbol('k'), num(1));
  const caseOf = (name: string): Expr | undefined => {
    const index = /^[ST]_(k|k\+1|n|\d+)$/.exec(name)?.[1];
    return index
      ? replace(right, 'n', index === 'k+1' ? next : /\d/.test(index) ? num(Number(index)) : symbol(index))
      : undefined;
  };
  const formulas = new Formulas(undefined, [caseOf]);
  const aim = replace(right, 'n', next);
  const sides = [aim, replace(right, 'n', num(1))].map((value): Scene => ({
    formulas: formulas.with({ LHS: value, RHS: value }),
  }));
  const assess = (working: readonly Said[]): Assessment => {
    const steps = assertionsIn(working).filter(({ claim }) => unknownsOf(claim.readings[0]).includes('k'));
    const last = steps.at(-1);
    const end = last?.claim.readings[0].parts[0].sides.findLast((side) => side.op !== 'symbol');
    const reaches =
      end && isIdentity(end, aim) && !hasOp(end, 'sum') && termsOf(end).length <= termsOf(right).length;
    const takesSteps = steps.flatMap(({ claim }) => sidesOf(claim.readings[0])).length > 2;
    return last && hasBaseCase(working) && reaches && takesSteps && isSound(steps)
      ? { state: 'met', by: [last] }
      : OPEN;
  };
  return { scenes: [{ formulas, fixes: formulas.has }, ...sides], targets: [{ assess }] };
}

/** "Show that ... is a multiple of 8", or is even, odd or always positive: the expression is rewritten until it shows. */
export function property(context: Context): Model | undefined {
  const [start, other] = context.task === 'prove' && !goalOf(context) ? askedExpressions(context) : [];
  const divisor = /\b(?:even|odd)\b/.test(context.ask) ? 2 : numberAfter('multiple of|divisible by', context);
  if (!start || other || isConstant(start) || !(divisor || /positive/.test(context.ask))) return undefined;
  const shows = (expr: Expr): boolean => {
    const [main = expr, rest] = termsOf(expr);
    if (!divisor)
      return (
        contains(main, (part) => part.op === 'pow') &&
        termsOf(expr).length === 2 &&
        evaluate(rest ?? expr) > 0
      );
    return (
      Boolean(rest) === /\bodd\b/.test(context.ask) &&
      factorsOf(main).some((factor) => evaluate(factor) % divisor === 0)
    );
  };
  const assess = (working: readonly Said[]): Assessment => {
    const last = assertionsIn(working).findLast(
      ({ traced, claim }) => traced && shows(lastSide(claim.readings[0].parts[0])),
    );
    return last && isSound(working.filter(({ line }) => line <= last.line))
      ? { state: 'met', by: working.filter(({ line }) => line >= last.line) }
      : OPEN;
  };
  return { scenes: [], targets: [{ assess, start }], subject: start };
}
