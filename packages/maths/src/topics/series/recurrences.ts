import type { Context } from '../../context/context';
import { Formulas, type Lookup } from '../../context/formulas';
import { FINDS } from '../../context/wording';
import { exact } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import { evaluate, near } from '../../expr/evaluate';
import { print } from '../../expr/print';
import {
  isConstant,
  mentions,
  node,
  num,
  replace,
  rewrite,
  sameNames,
  symbol,
  variablesOf,
  within,
  type Expr,
} from '../../expr/tree';
import { residualOf } from '../../read/statement';
import { toKeyboardForm } from '../../syntax/unicode';
import { askedExpressions, definitionsOf, equationsOf, givensOf } from '../core/givens';
import type { Model } from '../core/model';
import { called, hasValue } from '../core/quantities';
import { valueTarget } from '../core/targets';

const MOST_STEPS = 30;

/** The terms that a rule makes, each from the one before, as names such as u_4. */
function iterationModel(
  context: Context,
  name: string,
  first: number,
  start: number,
  next: (value: number, index: number) => number,
  steps?: number,
): Model {
  const terms = [start];
  for (let at = 0; at < MOST_STEPS; at++) terms.push(next(terms[at] ?? NaN, first + at));
  const termAt = (index: number): Expr | undefined =>
    Number.isFinite(terms[index - first]) ? num(terms[index - first] ?? NaN) : undefined;
  const lookup: Lookup = (other, argument) =>
    argument
      ? other === name
        ? termAt(evaluate(argument))
        : undefined
      : other.startsWith(`${name}_`)
        ? termAt(Number(other.slice(name.length + 1)))
        : undefined;
  const question = context.source.slice(Math.max(0, context.source.search(new RegExp(FINDS, 'i'))));
  const named = [
    ...toKeyboardForm(question).matchAll(new RegExp(`\\b${name}[_({]*(\\d+)[)}]?(?! ?=)`, 'g')),
  ].map(([, index]) => Number(index));
  const asked = (named.length > 0 ? named : steps ? [first + steps] : []).flatMap(
    (index) => termAt(index) ?? [],
  );
  const { formulas } = givensOf(context);
  return {
    scenes: [
      { formulas: formulas.with({}, lookup), fixes: (other) => other !== name || !formulas.has(other) },
    ],
    targets: /sum|limit|Σ|\\sum/i.test(question) ? [] : asked.map((value) => valueTarget(value)),
  };
}

function startOf(context: Context): { name: string; first: number; start: number } | undefined {
  const { name = '', value } =
    definitionsOf(context).find((one) => /^[a-z]_[01]$/.test(one.name) && isConstant(one.value)) ?? {};
  return value && { name: name.charAt(0), first: Number(name.charAt(2)), start: evaluate(value) };
}

export function recurrence(context: Context): Model | undefined {
  const { name = '', first = 0, start } = startOf(context) ?? {};
  const asTerm = (expr: Expr): Expr =>
    rewrite(expr, (part) =>
      part.op === 'call' && part.name === name
        ? symbol(`${name}_${print(part.args[0]).replaceAll(' ', '')}`)
        : part,
    );
  const rules = equationsOf(context).map(
    ({ sides: [left, right = left] }) => [asTerm(left), asTerm(right)] as const,
  );
  const [left, body] = rules.find(([side]) => side.op === 'symbol' && /^\w_n(?:\+1)?$/.test(side.name)) ?? [];
  const isAhead = left?.op === 'symbol' && left.name.endsWith('+1');
  const before = `${name}_${isAhead ? 'n' : 'n-1'}`;
  if (start === undefined || !body || !mentions(body, before) || !within(variablesOf(body), [before, 'n']))
    return undefined;
  return iterationModel(context, name, first, start, (value, index) =>
    evaluate(body, { [before]: value, n: isAhead ? index : index + 1 }),
  );
}

export function newtonsMethod(context: Context): Model | undefined {
  const { name = 'x', first = 0, start } = (/newton/i.test(context.prose) && startOf(context)) || {};
  const { formulas, equations } = givensOf(context);
  const posed = equations.map(residualOf).find((residual) => sameNames(variablesOf(residual), ['x']));
  const body = formulas.has('f') ? formulas.expand(symbol('f')) : posed && formulas.expand(posed);
  if (start === undefined || !body) return undefined;
  const slope = differentiate(body, 'x');
  const steps = /\b(?:once|one|1) /i.test(context.ask)
    ? 1
    : /twice|\b(?:two|2) (?!d|s[i.f])/i.test(context.ask)
      ? 2
      : undefined;
  return iterationModel(
    context,
    name,
    first,
    start,
    (x) => x - evaluate(body, { x }) / evaluate(slope, { x }),
    steps,
  );
}

/** A sum that is written out with Σ, whose partial sums go by S_n. */
export function writtenSum(context: Context): Model | undefined {
  const [start, other] = askedExpressions(context);
  if (start?.op !== 'sum' || other || equationsOf(context).length > 0 || context.task === 'prove')
    return undefined;
  const [term, counter = term, from = term] = start.args;
  const upTo = (name: string): Expr | undefined => {
    const index = /^S_([nN]|\d+)$/.exec(name)?.[1];
    const top = index && (/\d/.test(index) ? num(Number(index)) : symbol(index));
    const own = symbol('\\iota');
    return top ? node('sum', replace(term, variablesOf(counter)[0] ?? '', own), own, from, top) : undefined;
  };
  const names = called('S S_infty', 'sum');
  const formulas = new Formulas(undefined, [upTo, (name) => (names.test(name) ? start : undefined)]);
  const at = (step: number): number =>
    evaluate(term, { [variablesOf(counter)[0] ?? '']: evaluate(from) + step });
  const isGeometric = near(at(1) / at(0), at(2) / at(1)) && !variablesOf(start).length;
  const parameters = isGeometric ? { a: exact(at(0)), r: exact(at(1) / at(0)) } : {};
  const isKnown = hasValue(start) || !isConstant(start);
  return {
    scenes: [
      { formulas, fixes: formulas.has },
      { formulas: new Formulas().with(parameters), fixes: () => true, reuses: /./ },
    ],
    targets: isKnown ? [valueTarget(start, { start, names, alone: true })] : [],
  };
}
