import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import { evaluate } from '../../expr/evaluate';
import { polynomialOf } from '../../expr/polynomial';
import { isPeriodic } from '../../expr/roots';
import {
  isConstant,
  mentions,
  num,
  partsOf,
  replace,
  rewrite,
  symbol,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { equation, statementOf } from '../../read/statement';
import { solveWithin } from '../core/equations';
import { definitionsOf, equationsOf } from '../core/givens';
import type { Model, Target } from '../core/model';
import { called, quantityModel, questionOf } from '../core/quantities';
import { solutionsTarget } from '../core/solutions';
import { anyOf, rangeTarget, valueTarget } from '../core/targets';

// What can be read from the graph of one formula.

function graphOf(context: Context): { name: string; body: Expr; formulas: Formulas } | undefined {
  const [curve, other] = definitionsOf(context).filter(({ value }) => !isConstant(value));
  if (!curve || other || equationsOf(context).length > 1 || variablesOf(curve.value).length !== 1)
    return undefined;
  const body = replace(curve.value, variablesOf(curve.value)[0] ?? 'x', symbol('x'));
  return mentions(curve.value, 'x') || isPeriodic(body, 'x')
    ? { name: curve.name, body, formulas: new Formulas('x').define(curve.name, curve.value, curve.parameter) }
    : undefined;
}

export function intercepts(context: Context): Model | undefined {
  const question = questionOf(context);
  const [onX, onY] = ['x', 'y'].map((axis) =>
    new RegExp(`\\b${axis}[- ](?:axis|intercept)|intercepts|\\baxes`, 'i').test(
      question.replace(/\b[xy]-intercepts/, (words) => words.slice(0, -1)),
    ),
  );
  const wantsZeros = onX || /\b(?:zeroe?s|roots) of/i.test(question);
  const { body, formulas } = ((wantsZeros || onY) && graphOf(context)) || {};
  if (!body || !formulas || /gradient|slope|vertex|sketch|asymptote|turning/i.test(question))
    return undefined;
  const { cases, complete } = solveWithin(context, [equation(body, num(0))]);
  const height = replace(body, 'x', num(0));
  const places = cases.map((one) => new Map([...one, ['y', num(0)]]));
  return {
    scenes: [
      { formulas, cases, firm: complete && wantsZeros && !onY && cases.length > 0 },
      { formulas, cases: [new Map([['x', num(0)]])] },
    ],
    targets:
      !complete && wantsZeros
        ? []
        : [
            ...(wantsZeros
              ? [solutionsTarget(['x'], places, { certain: !onY, axes: onY ? undefined : ['x', 'y'] })]
              : []),
            ...(onY ? [valueTarget(height, { coordinate: 1 })] : []),
          ],
  };
}

/** Of a quadratic, whose one turning point is the end of its range. */
export function range(context: Context): Model | undefined {
  const {
    name = 'y',
    body,
    formulas,
  } = (/range of ⟨|the range\b(?! of values)/i.test(questionOf(context)) && graphOf(context)) || {};
  const [c = 0, b = 0, a, more] = (body && polynomialOf(body, 'x')) ?? [];
  if (
    !a ||
    more !== undefined ||
    !formulas ||
    context.conditions.length > 0 ||
    /domain/i.test(questionOf(context))
  )
    return undefined;
  const from = (letter: string): Target =>
    rangeTarget(
      statementOf({
        sides: [symbol(letter), exact(c - (b * b) / (4 * a))],
        relations: [a > 0 ? '\\ge' : '\\le'],
      }),
      letter,
    );
  return { scenes: [{ formulas, fixes: formulas.has }], targets: [anyOf(from(name), from('y'))] };
}

export function wave(context: Context): Model | undefined {
  const { body } = (/amplitude|period/i.test(questionOf(context)) && graphOf(context)) || {};
  const [ratio, other] = body ? partsOf(body).filter(({ op }) => op === 'sin' || op === 'cos') : [];
  if (
    !body ||
    !ratio ||
    other ||
    !('args' in ratio) ||
    /phase|shift|midline|max|min|range/i.test(questionOf(context))
  )
    return undefined;
  const rate = Math.abs(evaluate(differentiate(ratio.args[0], 'x')));
  const withRatio = (value: number): number =>
    evaluate(rewrite(body, (part) => (part.op === ratio.op ? num(value) : part)));
  const period = num((2 * Math.PI) / rate);
  return quantityModel(context, new Formulas(), [
    {
      asked: /amplitude/i,
      names: called('', 'amplitude'),
      value: exact(Math.abs(withRatio(1) - withRatio(0))),
    },
    { asked: /period/i, names: called('T', 'period'), value: period },
  ]);
}
