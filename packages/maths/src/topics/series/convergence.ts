import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact } from '../../expr/build';
import { evaluate, near } from '../../expr/evaluate';
import { mentions, node, num, replace, symbol, type Expr } from '../../expr/tree';
import { isSolvedInequality } from '../../numeric/inequalities';
import { excused } from '../../numeric/outcome';
import { isInequality, statementOf } from '../../read/statement';
import { definitionsOf, expressionsOf } from '../core/givens';
import type { Judge, Model } from '../core/model';
import { called, quantityModel } from '../core/quantities';
import { rangeTarget, wordTarget } from '../core/targets';

/** The general term of the problem's series, and the letter that counts. */
function termOf(context: Context): { term: Expr; counter: string } | undefined {
  const sum = expressionsOf(context).find(({ op }) => op === 'sum');
  if (sum?.op === 'sum' && sum.args[1]?.op === 'symbol')
    return { term: sum.args[0], counter: sum.args[1].name };
  const named = definitionsOf(context).find(({ name }) => name.endsWith('_n'));
  return named && /series|sum/i.test(context.prose) ? { term: named.value, counter: 'n' } : undefined;
}

/** From how fast the terms shrink. Undefined in the narrow band where that does not tell. */
function converges(term: Expr, counter: string): boolean | undefined {
  const at = (index: number): number => evaluate(term, { [counter]: index });
  const far = Number.isNaN(at(4000) + at(8000)) || at(8000) === 0 ? 40 : 4000;
  const decay = Math.log2(Math.abs(at(far) / at(2 * far)));
  const alternates = at(far) * at(far + 1) < 0;
  if (decay > 1.3 || (alternates && decay > 0.2)) return true;
  return decay < (alternates ? 0.01 : 1.003) ? false : undefined;
}

/** The ratio of each term to the one before is |x - centre| / radius in the end. */
function powerSeriesModel(
  context: Context,
  formulas: Formulas,
  term: Expr,
  counter: string,
  ratio: Expr,
): Model {
  const size = (x: number, index: number): number => Math.abs(evaluate(ratio, { x, [counter]: index }));
  // Extrapolated from early terms, since later ones overflow.
  const limit = (x: number): number => (8 * size(x, 80) - 6 * size(x, 40) + size(x, 20)) / 3;
  const [first = NaN, second = NaN, third = NaN] = [20, 21, 22].map(limit);
  const radius = Math.round(60 / (second - first)) / 60;
  const centre = Number((20 - first / (second - first)).toFixed(4));
  const rounded: Judge = ({ readings: [line] }) =>
    isInequality(line) && isSolvedInequality(line) ? excused('one boundary') : undefined;
  if (!(Math.abs(third - 2 * second + first) < 1e-4 / radius && near(radius, 1 / (second - first), 2e-3)))
    return { scenes: [{ formulas }], targets: [], judge: rounded };
  const model = quantityModel(context, formulas, [
    { asked: /radius/i, names: called('R', 'radius(?: of convergence)?'), value: exact(radius), sure: true },
  ]);
  const ends = [centre - radius, centre + radius].map(exact) as [Expr, Expr];
  const closed = ends.map((end) => converges(replace(term, 'x', end), counter));
  const interval = statementOf({
    sides: [ends[0], symbol('x'), ends[1]],
    relations: closed.map((isIn) => (isIn ? '\\le' : '<')),
  });
  const targets = /radius/i.test(context.ask)
    ? model.targets.map((target) => ({ ...target, start: undefined }))
    : [];
  const wantsInterval = /interval|values of|which x/i.test(context.ask);
  return {
    scenes: model.scenes,
    judge: rounded,
    targets: !wantsInterval
      ? targets
      : closed.includes(undefined)
        ? []
        : [...targets, rangeTarget(interval, 'x')],
  };
}

export function convergence(context: Context): Model | undefined {
  const { term, counter = 'n' } = (/converge|diverge|ratio test/i.test(context.ask) && termOf(context)) || {};
  if (!term) return undefined;
  const next = replace(term, counter, node('add', symbol(counter), num(1)));
  const indexed = (name: string): Expr | undefined =>
    /^[au]_[nk]$/.test(name) ? term : /^[au]_[nk]\+1$/.test(name) ? next : undefined;
  const formulas = new Formulas(undefined, [indexed]);
  if (mentions(term, 'x')) return powerSeriesModel(context, formulas, term, counter, node('div', next, term));
  const verdict = converges(term, counter);
  const [yes, no] = [/converge(?:s|nt)/i, /diverge(?:s|nt)/i];
  const asksMore = /sum|absolute|conditional|value/i.test(context.ask);
  return {
    scenes: [{ formulas, fixes: formulas.has }],
    targets: verdict === undefined || asksMore ? [] : [verdict ? wordTarget(yes, no) : wordTarget(no, yes)],
  };
}
