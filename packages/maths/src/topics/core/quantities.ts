import type { Context } from '../../context/context';
import type { Formulas } from '../../context/formulas';
import { FINDS } from '../../context/wording';
import { evaluateComplex } from '../../expr/evaluate';
import { isConstant, keyOf, variablesOf, type Expr } from '../../expr/tree';
import { askedExpressions } from './givens';
import type { Model, Scene, Target } from './model';
import { valueTarget, type ValueOptions } from './targets';

/** Something that a problem may ask for in words, such as a determinant or a mean. */
export interface Quantity extends Pick<ValueOptions, 'or' | 'form'> {
  /** The words that ask for it. Without any it only helps on the way. */
  asked?: RegExp;
  /** The names that it goes by in working. */
  names: RegExp;
  value: Expr;
  /** Its names can mean nothing else, even where it is not asked for. */
  sure?: boolean;
}

/** Matches the given letters, and the given words where they name a quantity. */
export function called(letters: string, words = ''): RegExp {
  const escaped = letters
    .split(' ')
    .filter(Boolean)
    .map((name) => name.replace(/[\\{}()^+|]/g, '\\$&').replace('~', ' '));
  return new RegExp(
    `^(?:${[...escaped, ...(words ? [String.raw`\\text\{(?:${words})\}`] : [])].join('|')})$`,
  );
}

/** The words from the first "find" on, or all of them. */
export const questionOf = ({ ask }: Context): string =>
  ask.slice(
    Math.max(
      0,
      ask.search(new RegExp(`${FINDS}|\\bhow\\b|\\bwhere\\b(?= do)|express|write|put\\b|convert`, 'i')),
    ),
  );

export function hasValue(expr: Expr): boolean {
  if (expr.op === 'matrix') return expr.args.every(hasValue);
  const point = Object.fromEntries(variablesOf(expr).map((name, at) => [name, 0.37 + at]));
  return [point, Object.fromEntries(Object.keys(point).map((name, at) => [name, 11.3 - at]))].some((at) =>
    Number.isFinite(evaluateComplex(expr, at).re),
  );
}

/** A target for each expression that the part asks for, with the problem's names put in. */
export function expressionTargets(
  context: Context,
  formulas: Formulas,
  options: ValueOptions = {},
): Target[] {
  const asked = askedExpressions(context);
  return asked.flatMap((start) => {
    const value = formulas.expand(start);
    const isMerelyWritten = start.op === 'matrix' || (keyOf(value) === keyOf(start) && !isConstant(value));
    return isMerelyWritten || !hasValue(value)
      ? []
      : [valueTarget(value, { start, alone: asked.length === 1, formulas, ...options })];
  });
}

/** The quantities that are asked for become targets, and all of them can confirm a line that names them. */
export function quantityModel(
  context: Context,
  given: Formulas,
  all: readonly Quantity[],
  scene: Partial<Scene> = {},
): Model {
  const question = questionOf(context);
  const quantities = all.filter(({ value }) => hasValue(value));
  const asked = quantities.filter((one) => one.asked?.test(question));
  const known = new Set(given.names());
  const named = (name: string): Quantity | undefined =>
    known.has(name) ? undefined : [...asked, ...quantities].find(({ names }) => names.test(name));
  const formulas = given.with({}, (name, argument) => (argument ? undefined : named(name)?.value));
  const fixes = (name: string): boolean => {
    const quantity = named(name);
    return quantity
      ? !quantity.or && (quantity.sure ?? asked.includes(quantity))
      : given.has(name) || /^(?:E|Var)$/.test(name);
  };
  const alternatives = quantities.flatMap(({ names, or = [] }) =>
    or.map((value): Scene => ({
      formulas: given.with({}, (name) => (names.test(name) ? value : undefined)),
    })),
  );
  const inWords = asked.map(({ value, names, or, form }) =>
    valueTarget(value, {
      names,
      or,
      form,
      alone: asked.length === 1,
      start: asked.length === 1 && !or ? value : undefined,
    }),
  );
  return {
    scenes: [{ formulas, fixes, ...scene }, ...alternatives],
    targets: inWords.length > 0 ? inWords : expressionTargets(context, formulas),
  };
}
