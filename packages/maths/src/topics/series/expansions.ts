import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact } from '../../expr/build';
import { evaluate, near } from '../../expr/evaluate';
import { polynomialOf, quotientOf } from '../../expr/polynomial';
import { isSimplified } from '../../expr/simplified';
import {
  hasOp,
  isConstant,
  mentions,
  node,
  num,
  replace,
  sameNames,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { excused, FOLLOWS, worstOf, wrong, type Outcome } from '../../numeric/outcome';
import { isIdentity } from '../../numeric/values';
import type { Claim } from '../../read/line';
import { derivativeNamed } from '../../read/notation';
import { MORE_TERMS } from '../../read/operators';
import { lastSide } from '../../read/statement';
import { definitionsOf, expressionsOf, numberAfter } from '../core/givens';
import type { Assessment, Model, Said } from '../core/model';
import { called, quantityModel } from '../core/quantities';
import { assertionsIn, OPEN } from '../core/targets';

/** The largest expression in one letter: the function, and not the x³ of "up to x³". */
function functionOf(context: Context): { body: Expr; variable: string } | undefined {
  const all = [...definitionsOf(context).map(({ value }) => value), ...expressionsOf(context)];
  const [body, other] = all.filter(
    (expr) =>
      variablesOf(expr).length === 1 &&
      !hasOp(expr, 'call') &&
      expr.op !== 'symbol' &&
      !(
        expr.op === 'pow' &&
        expr.args[0].op === 'symbol' &&
        isConstant(expr.args[1] ?? expr) &&
        Number.isInteger(evaluate(expr.args[1] ?? expr))
      ),
  );
  // Of two functions, one is a tool and one is asked for, and the words do not always tell which.
  return body && (!other || isIdentity(body, other))
    ? { body, variable: variablesOf(body)[0] ?? 'x' }
    : undefined;
}

export function coefficient(context: Context): Model | undefined {
  const power = /coefficient of (?:the )?(?:term in )?\$?\w(?:\^\{?(\d+)|([²³⁴⁵⁶]))?/i.exec(context.source);
  const { body, variable = '' } =
    ((power || /constant term|independent of/i.test(context.ask)) && functionOf(context)) || {};
  const [above, below = []] = (body && quotientOf(body, variable)) ?? [];
  if (!above || below.filter(Boolean).length !== 1) return undefined;
  const degree = power ? Number((power[1] ?? power[2] ?? '1').normalize('NFKC')) : 0;
  const value = exact((above[degree + below.length - 1] ?? 0) / (below.at(-1) ?? 1));
  const model = quantityModel(context, new Formulas(), [
    { asked: /./, names: called('', 'coefficient(?: of .*)?|constant term'), value },
  ]);
  return { ...model, targets: model.targets.map((target) => ({ ...target, start: undefined })) };
}

export function powerSeries(context: Context): Model | undefined {
  if (
    !/maclaurin|taylor|ascending powers|up to|first \w+ (?:non-?zero )?terms|series (?:expansion|for)/i.test(
      context.ask,
    )
  )
    return undefined;
  const { body, variable = '' } = functionOf(context) ?? {};
  if (!body || /descending/i.test(context.ask)) return undefined;
  const centre = numberAfter('about|around|cent(?:e?red) (?:at|on)|\\bat', context) ?? 0;
  /** What is left over shrinks faster than the last term as the step is halved. */
  const judgeSide = (side: Expr, of = body): Outcome | undefined => {
    const sum = replace(side, MORE_TERMS, num(0));
    const degree = (polynomialOf(sum, variable)?.length ?? 0) - 1;
    const step = degree > 4 ? 0.06 : 0.004;
    const [far = NaN, close = NaN] = [step, step / 2].map((h) =>
      Math.abs(evaluate(node('sub', of, sum), { [variable]: centre + h })),
    );
    if (degree < 1 || degree > 8 || Number.isNaN(far + close)) return undefined;
    if (
      far < 1e-13 * (1 + Math.abs(evaluate(of, { [variable]: centre }))) ||
      close < far / 2 ** (degree + 0.8)
    )
      return FOLLOWS;
    const isRounded = /\.\d{3}/.test(JSON.stringify(side));
    return close > far / 2 ** (degree + 0.35) && !isRounded
      ? wrong({ rule: 'differs from the problem', subject: 'the series' })
      : undefined;
  };
  const startsAlike = (side: Expr): boolean =>
    near(
      ...([body, replace(side, MORE_TERMS, num(0))].map((expr) =>
        evaluate(expr, { [variable]: centre + 1e-3 }),
      ) as [number, number]),
      1e-4,
    );
  const isOfIt = (side: Expr): boolean =>
    isIdentity(side, body) ||
    ((side.op === 'symbol' || side.op === 'call') &&
      /^(?:[fy]|[PT](?:_\d)?)$/.test(side.name) &&
      variablesOf(side).length === 1);
  const judge = (
    {
      readings: [
        {
          parts: [part],
          lead,
        },
      ],
    }: Claim,
    _: unknown,
    head?: Expr,
  ): Outcome | undefined => {
    const isOwn = head ? isOfIt(head) : part.sides.length === 1 || isOfIt(part.sides[0]);
    const outcomes = part.sides.filter((side) => !isOfIt(side)).map((side) => judgeSide(side));
    if (isOwn && outcomes.length > 0 && !outcomes.includes(undefined))
      return (
        outcomes.find(
          (one) => one?.verdict === 'wrong' && (lead || part.sides.length > 1 || startsAlike(part.sides[0])),
        ) ?? (outcomes.every((one) => one === FOLLOWS) ? FOLLOWS : undefined)
      );
    const [piece = body, ...sums] = head ? [head, ...part.sides] : part.sides;
    const isPiece =
      !isOwn &&
      centre === 0 &&
      sameNames(variablesOf(piece), [variable]) &&
      !polynomialOf(piece, variable) &&
      !hasOp(piece, 'call');
    const pieces =
      isPiece && sums.some((side) => mentions(side, MORE_TERMS))
        ? sums.map((side) => judgeSide(side, piece))
        : [];
    if (pieces.length > 0 && !pieces.includes(undefined)) return worstOf(pieces as Outcome[]);
    const isSeries = part.sides.some(
      (side) =>
        mentions(side, MORE_TERMS) || (polynomialOf(side, variablesOf(side)[0] ?? '')?.length ?? 0) > 2,
    );
    return isSeries && !variablesOf(...part.sides).some(derivativeNamed) && !hasOp(part.sides[0], 'call')
      ? excused('estimate')
      : undefined;
  };
  const assess = (working: readonly Said[]): Assessment => {
    const last = assertionsIn(working).at(-1);
    const sum = last && lastSide(last.claim.readings[0].parts[0]);
    return last && sum && judgeSide(sum) === FOLLOWS && isSimplified(sum)
      ? { state: 'met', by: [last] }
      : OPEN;
  };
  const formulas = new Formulas(variable).define('f', body).define('y', body);
  const asksMore = /estimate|approximate (?:the )?value|valid|hence/i.test(context.ask);
  return {
    scenes: [{ formulas, fixes: (name) => name.startsWith("f'") }],
    targets: asksMore ? [] : [{ assess }],
    judge,
    subject: body,
  };
}
