import type { Context } from '../../context/context';
import { ratioOf } from '../../expr/build';
import { polynomialOf } from '../../expr/polynomial';
import { rootsOf } from '../../expr/roots';
import { isSimplified } from '../../expr/simplified';
import {
  contains,
  factorsOf,
  hasOp,
  isComplex,
  isConstant,
  keyOf,
  node,
  operands,
  partsOf,
  termsOf,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { constantsJudge } from './constants';
import { askedExpressions, definitionsOf, givensOf } from './givens';
import type { Model, Scene } from './model';
import { hasValue } from './quantities';
import { isWorkedOut, valueTarget } from './targets';

const unsigned = (expr: Expr): Expr => (expr.op === 'neg' ? expr.args[0] : expr);
const isSum = (expr: Expr): boolean => termsOf(expr).length > 1;

function isFactorised(expr: Expr): boolean {
  const whole = unsigned(expr);
  const factors = factorsOf(whole).map((factor) => (factor.op === 'pow' ? factor.args[0] : factor));
  const splits = (factor: Expr): boolean => {
    const [variable, other] = variablesOf(factor);
    const degree = variable && !other ? (polynomialOf(factor, variable)?.length ?? 0) - 1 : 0;
    return degree > 1 && rootsOf(factor, variable ?? '').some((root) => ratioOf(root));
  };
  return !isSum(whole) && factors.some(isSum) && !factors.some(splits);
}

const isExpanded = (expr: Expr): boolean =>
  isSimplified(expr) &&
  !contains(
    expr,
    (part) =>
      (part.op === 'mul' || part.op === 'pow') && part.args.some((arg) => isSum(arg) && !isConstant(arg)),
  );

function cancels(expr: Expr): boolean {
  const whole = unsigned(expr);
  const [above = [], below = []] =
    whole.op === 'div'
      ? operands(whole).map((half) =>
          factorsOf(unsigned(half)).map((factor) => keyOf(factor.op === 'pow' ? factor.args[0] : factor)),
        )
      : [];
  return above.some((factor) => factor !== '1' && below.includes(factor));
}

const isTidy = (expr: Expr): boolean => isSimplified(expr) && !cancels(expr);
const logsIn = (expr: Expr): number => partsOf(expr).filter(({ op }) => op === 'log' || op === 'ln').length;

const FORMS: [RegExp, (answer: Expr) => boolean][] = [
  [/partial fractions/i, (answer) => isSum(answer) && hasOp(answer, 'div')],
  [
    /complet\w+ the square|vertex form/i,
    (answer) => isSimplified(answer) && contains(answer, (part) => part.op === 'pow' && isSum(part.args[0])),
  ],
  [/factori[sz]|factor\b|product of/i, isFactorised],
  [/single log/i, (answer) => logsIn(answer) <= 1],
  [/single fraction/i, (answer) => unsigned(answer).op === 'div' && isTidy(answer)],
  [
    /rationali[sz]e/i,
    (answer) =>
      isSimplified(answer) &&
      !contains(answer, (part) => part.op === 'div' && hasOp(operands(part)[1], 'root')),
  ],
  [/(?:expand|multiply out)(?!.*(?:log|ln))/i, isExpanded],
  [/cartesian|rectangular/i, (answer) => isWorkedOut(answer) && !hasOp(answer, 'polar', 'cos', 'pow')],
  [
    /in the form|\bas an? /i,
    (answer) => !isConstant(answer) || isWorkedOut(answer) || hasOp(answer, 'pow', 'log', 'ln'),
  ],
];

const OPERATIONS: [RegExp, (a: Expr, b: Expr) => Expr][] = [
  [/multiply ⟨\d+⟩ (?:by|and) ⟨|product of ⟨\d+⟩ and ⟨/i, (a, b) => node('mul', a, b)],
  [/divide ⟨\d+⟩ by ⟨/i, (a, b) => node('div', a, b)],
  [/add (?:\w+ ){0,2}⟨\d+⟩ (?:and|to) ⟨|sum of ⟨\d+⟩ and ⟨/i, (a, b) => node('add', a, b)],
  [/subtract ⟨\d+⟩ from ⟨/i, (a, b) => node('sub', b, a)],
];

/** "Multiply ... by ...". */
function combinedInWords({ ask }: Context, [first, second, more]: readonly Expr[]): Expr | undefined {
  return first && second && !more
    ? OPERATIONS.find(([pattern]) => pattern.test(ask))?.[1](first, second)
    : undefined;
}

/** An expression to work out, or to put in another form. */
export function expressionModel(context: Context): Model | undefined {
  const { formulas, equations } = givensOf(context);
  const named = definitionsOf(context).filter(({ value }) => !isConstant(value) || isComplex(value));
  const asked = askedExpressions(context);
  const combined = combinedInWords(context, asked);
  if (combined)
    return {
      scenes: [],
      targets: [
        valueTarget(combined, {
          start: combined,
          alone: true,
          form: (answer) => isWorkedOut(answer) && isTidy(answer),
        }),
      ],
    };
  const starts = asked.length > 0 ? asked : named.length === 1 ? named.map(({ value }) => value) : [];
  const scenes: Scene[] = [{ formulas, fixes: formulas.has }];
  const form = FORMS.find(([pattern]) => pattern.test(context.ask))?.[1];
  const isAsked =
    (form && !/approx|series|terms/i.test(context.ask)) ||
    ((context.direct || /^\W*(?:⟨\d+⟩\W*)+$/.test(context.ask)) &&
      asked.length > 0 &&
      (context.task ?? 'simplify') === 'simplify');
  const isJoined =
    starts.length > 1 &&
    /\b(?:by|from|to|sum|difference|product|add|subtract|multiply|divide|ratio|of) ⟨/i.test(
      context.ask.replace(/values? of/g, ''),
    );
  if (
    !isAsked ||
    isJoined ||
    (asked.length > 0 && equations.length > 0 && starts.every((start) => !isConstant(start)) && !form)
  )
    return formulas.names().length > 0 ? { scenes, targets: [] } : undefined;
  const values = starts.map((start) => formulas.expand(start));
  if (!values.every(hasValue)) return undefined;
  const names =
    named.length > 0 && asked.length === 0
      ? new RegExp(`^${named[0]?.name.replace(/\W/g, '.')}$`)
      : undefined;
  return {
    scenes,
    judge: /partial fractions/i.test(context.ask)
      ? constantsJudge(scenes, variablesOf(...starts)[0] ?? 'x')
      : undefined,
    targets: starts.map((start, at) =>
      valueTarget(values[at] ?? start, {
        start,
        names,
        alone: starts.length === 1,
        form: form ?? ((answer) => isWorkedOut(answer) && isTidy(answer)),
      }),
    ),
  };
}
