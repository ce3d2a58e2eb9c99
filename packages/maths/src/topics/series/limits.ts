import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact } from '../../expr/build';
import { boundOf } from '../../expr/evaluate';
import { distinct } from '../../expr/roots';
import {
  hasConstant,
  hasOp,
  isConstant,
  mentions,
  node,
  num,
  replace,
  symbol,
  variablesOf,
  type Expr,
  type Operation,
} from '../../expr/tree';
import { boundariesOf } from '../../numeric/inequalities';
import { FOLLOWS } from '../../numeric/outcome';
import { readLine, write } from '../../read/line';
import { equation, lastSide } from '../../read/statement';
import { equationModel } from '../core/equations';
import { definitionsOf, expressionsOf, givensOf } from '../core/givens';
import type { Assessment, Model, Said } from '../core/model';
import { called } from '../core/quantities';
import { matches } from '../core/scenes';
import { follows, OPEN, valueTarget } from '../core/targets';

const APPROACH =
  /\b([a-z]|θ)\$? ?(?:-+>|→|\\to|\\rightarrow|approaches|tends to(?:wards)?|goes to) ?\$?(-? ?(?:[\w.π∞/\\{}]*[\wπ∞}]))(\^?\{?[+-])?/;

function limitIn(context: Context): Operation | undefined {
  const all = [...expressionsOf(context), ...definitionsOf(context).map(({ value }) => value)];
  const written = all.filter((expr): expr is Operation => expr.op === 'limit');
  if (written.length > 0) return written.length === 1 ? written[0] : undefined;
  const [, letter = '', point = '', side] =
    APPROACH.exec(context.source) ?? (/limit of the sequence/i.test(context.prose) ? ['', 'n', '∞'] : []);
  const variable = letter.replace('θ', '\\theta');
  const body = all.find(
    (expr) => variablesOf(expr).includes(variable) && expr.op !== 'symbol' && !hasOp(expr, 'call'),
  );
  const at = readLine(write(point), context.notation)?.[0]?.readings[0].parts[0].sides[0];
  if (!body || !at || !/limit|happens|behav|tend|approach|converge/i.test(context.prose)) return undefined;
  const direction =
    side?.includes('+') || /from (?:above|the right)/.test(context.prose)
      ? 1
      : side || /from (?:below|the left)/.test(context.prose)
        ? -1
        : 0;
  return { op: 'limit', args: [body, symbol(variable), at, num(direction)] };
}

export function limit(context: Context): Model | undefined {
  const start = limitIn(context);
  if (!start) return undefined;
  const given = givensOf(context).formulas;
  const whole = given.expand(start);
  const value = boundOf(whole);
  const names = called('L \\text{lim}', 'limit');
  const formulas = given.with({}, (name) => (names.test(name) ? whole : undefined));
  const [, variable = start, ...where] = start.args;
  /** Students drop the "lim", and a side is still sound if it tends to the same value. */
  const tendsToIt = (side: Expr): boolean => {
    const expanded = formulas.expand(side);
    const own = isConstant(expanded) ? expanded : node('limit', expanded, variable, ...where);
    return Number.isFinite(value) ? follows(matches(whole, own, {})) : boundOf(own) === value;
  };
  const infinite = (working: readonly Said[]): Assessment => {
    const last = working.at(-1);
    const said = last?.claim && lastSide(last.claim.readings[0].parts[0]);
    return last && said && hasConstant(said, 'infinity') && !hasOp(said, 'limit') && boundOf(said) === value
      ? { state: 'met', by: [last] }
      : OPEN;
  };
  return {
    scenes: [{ formulas, fixes: (name) => names.test(name) }],
    targets: Number.isNaN(value)
      ? []
      : [Number.isFinite(value) ? valueTarget(whole, { start, names, alone: true }) : { assess: infinite }],
    judge({ readings, tending }) {
      const isSound = readings.some(({ parts: [{ sides }], lead }) => {
        const reachesValue =
          tending ||
          sides.some((side) => hasOp(side, 'limit')) ||
          ((lead || sides.length > 1) && isConstant(sides.at(-1) as Expr));
        return (
          reachesValue &&
          !sides.some((side) => side.op === 'symbol' && !names.test(side.name)) &&
          sides.every(tendsToIt)
        );
      });
      return isSound && !Number.isNaN(value) ? FOLLOWS : undefined;
    },
    subject: start,
  };
}

/** Two pieces of a function must meet where one gives way to the other. */
export function continuity(context: Context): Model | undefined {
  const pieces = /continuous/i.test(context.ask)
    ? [...definitionsOf(context).map(({ value }) => value), ...expressionsOf(context)].filter(
        (expr) => !hasOp(expr, 'call') && expr.op !== 'symbol',
      )
    : [];
  const [first, second, more] = pieces;
  const [join, other] = distinct(
    context.conditions.flatMap((condition) => boundariesOf(condition, { variable: 'x' })),
  );
  if (
    !first ||
    !second ||
    more ||
    join === undefined ||
    other !== undefined ||
    /differentiable/i.test(context.ask)
  )
    return undefined;
  const atJoin = (piece: Expr): Expr =>
    variablesOf(piece).length === 1 && mentions(piece, 'x')
      ? num(Number(boundOf(node('limit', piece, symbol('x'), exact(join), num(0))).toPrecision(7)))
      : replace(piece, 'x', exact(join));
  const equations = [equation(atJoin(first), atJoin(second))];
  return equationModel(
    { ...context, stated: [], conditions: [], domains: {} },
    { formulas: new Formulas(), equations, understood: true },
  );
}
