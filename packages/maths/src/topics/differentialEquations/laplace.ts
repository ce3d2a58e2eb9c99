import type { Context } from '../../context/context';
import { evaluate } from '../../expr/evaluate';
import {
  constant,
  hasOp,
  node,
  num,
  sameNames,
  symbol,
  termsOf,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { lastSide } from '../../read/statement';
import { constantsJudge } from '../core/constants';
import { definitionsOf, expressionsOf } from '../core/givens';
import type { Assessment, Model, Said, Scene } from '../core/model';
import { assertionsIn, OPEN } from '../core/targets';

/** Far enough to the right for the transform of any ordinary function to exist. */
const PLACES = [9.3, 11.7, 14.1];

const transformOf = (body: Expr): Expr =>
  node(
    'integral',
    node('mul', body, node('pow', constant('e'), node('neg', node('mul', symbol('s'), symbol('t'))))),
    symbol('t'),
    num(0),
    constant('infinity'),
  );

/** Either way round, a pair is checked by working out the integral. */
export function laplaceTransform(context: Context): Model | undefined {
  const [given, other] = /laplace transform of/i.test(context.ask)
    ? [...definitionsOf(context).map(({ value }) => value), ...expressionsOf(context)].filter(
        (expr) => !hasOp(expr, 'call'),
      )
    : [];
  const [own, theirs] = /inverse/i.test(context.ask) ? ['t', 's'] : ['s', 't'];
  if (!given || other || !sameNames(variablesOf(given), [theirs])) return undefined;
  const assess = (working: readonly Said[]): Assessment => {
    const last = assertionsIn(working).at(-1);
    const answer = last && lastSide(last.claim.readings[0].parts[0]);
    if (!last || !answer || !sameNames(variablesOf(answer), [own])) return OPEN;
    const [integral, image] = own === 's' ? [transformOf(given), answer] : [transformOf(answer), given];
    const gaps = PLACES.map((s) => Math.abs(evaluate(integral, { s }) / evaluate(image, { s }) - 1));
    if (gaps.every((gap) => gap < 1e-5)) return { state: 'met', by: [last] };
    return gaps.every((gap) => gap > 1e-3) && termsOf(answer).length >= termsOf(given).length
      ? { state: 'missed', by: last }
      : OPEN;
  };
  const scenes: Scene[] = [];
  return { scenes, targets: [{ assess }], judge: constantsJudge(scenes, 's') };
}
