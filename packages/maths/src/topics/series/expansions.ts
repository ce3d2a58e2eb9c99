import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact } from '../../expr/build';
import { boundOf, evaluate } from '../../expr/evaluate';
import { polynomialOf, quotientOf } from '../../expr/polynomial';
import {
  hasOp,
  isConstant,
  mentions,
  node,
  num,
  replace,
  symbol,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { excused, FOLLOWS, wrong, type Outcome } from '../../numeric/outcome';
import { isIdentity } from '../../numeric/values';
import type { Claim } from '../../read/line';
import { derivativeNamed } from '../../read/notation';
import { MORE_TERMS } from '../../read/operators';
import { lastSide } from '../../read/statement';
import { definitionsOf, expressionsOf, numberAfter } from '../core/givens';
import type { Assessment, Model, Said } from '../core/model';
import { called, quantityModel } from '../core/quantities';
import { assertionsIn, OPEN, wordTarget } from '../core/targets';
import { isSimplified } from '../../expr/simplified';

/** The largest expression in one letter: the function, and not the x³ of "up to x³". */
function functionOf(context: Context): { body: Expr; variable: string } | undefined {
  const all = [...definitionsOf(context).map(({ value }) => value), ...expressionsOf(context)];
  const body = all.find(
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
  return body && { body, variable: variablesOf(body)[0] ?? 'x' };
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
  const judgeSide = (side: Expr): Outcome | undefined => {
    const sum = replace(side, MORE_TERMS, num(0));
    const degree = (polynomialOf(sum, variable)?.length ?? 0) - 1;
    const step = degree > 4 ? 0.06 : 0.004;
    const [far = NaN, close = NaN] = [step, step / 2].map((h) =>
      Math.abs(evaluate(node('sub', body, sum), { [variable]: centre + h })),
    );
    if (degree < 1 || degree > 8 || Number.isNaN(far + close)) return undefined;
    if (
      far < 1e-13 * (1 + Math.abs(evaluate(body, { [variable]: centre }))) ||
      close < far / 2 ** (degree + 0.8)
    )
      return FOLLOWS;
    const isRounded = /\.\d{3}/.test(JSON.stringify(side));
    return close > far / 2 ** (degree + 0.35) && !isRounded
      ? wrong({ rule: 'differs from the problem', subject: 'the series' })
      : undefined;
  };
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
    const outcomes = part.sides.filter((side) => !isOfIt(side)).map(judgeSide);
    if (isOwn && outcomes.length > 0 && !outcomes.includes(undefined))
      return (
        outcomes.find((one) => one?.verdict === 'wrong' && (lead || part.sides.length > 1)) ??
        (outcomes.every((one) => one === FOLLOWS) ? FOLLOWS : undefined)
      );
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

/** The general term of the problem's series, and the letter that counts. */
function termOf(context: Context): { term: Expr; counter: string } | undefined {
  const sum = expressionsOf(context).find(({ op }) => op === 'sum');
  if (sum?.op === 'sum' && sum.args[1]?.op === 'symbol')
    return { term: sum.args[0], counter: sum.args[1].name };
  const named = definitionsOf(context).find(({ name }) => name.endsWith('_n'));
  return named && /series|sum/i.test(context.prose) ? { term: named.value, counter: 'n' } : undefined;
}

export function convergence(context: Context): Model | undefined {
  const { term, counter = 'n' } = (/converge|diverge|ratio test/i.test(context.ask) && termOf(context)) || {};
  if (!term) return undefined;
  const n = symbol(counter);
  const next = replace(term, counter, node('add', n, num(1)));
  const indexed = (name: string): Expr | undefined =>
    /^[au]_[nk]$/.test(name) ? term : /^[au]_[nk]\+1$/.test(name) ? next : undefined;
  const formulas = new Formulas(undefined, [indexed]);
  const ratio = (x: number): number =>
    boundOf(
      node(
        'limit',
        node('abs', node('div', next, term)),
        n,
        { op: 'constant', name: 'infinity', value: Infinity },
        num(0),
      ),
      { x },
    );
  if (mentions(term, 'x')) {
    const radius = 1 / Math.abs(ratio(21) - ratio(20));
    const isLinear = Math.abs(ratio(22) - 2 * ratio(21) + ratio(20)) < 1e-4 / radius;
    const value = isLinear ? exact(Number(radius.toPrecision(5))) : num(NaN);
    const model = quantityModel(context, formulas, [
      { asked: /radius/i, names: called('R', 'radius(?: of convergence)?'), value },
    ]);
    return {
      scenes: model.scenes,
      targets:
        /interval/i.test(context.ask) || !isLinear
          ? []
          : model.targets.map((target) => ({ ...target, start: undefined })),
    };
  }
  const at = (index: number): number => evaluate(term, { [counter]: index });
  const far = Number.isNaN(at(4000) + at(8000)) || at(8000) === 0 ? 40 : 4000;
  const decay = Math.log2(Math.abs(at(far) / at(2 * far)));
  const alternates = at(far) * at(far + 1) < 0;
  const converges =
    decay > 1.3 || (alternates && decay > 0.2)
      ? true
      : decay < (alternates ? 0.01 : 1.005) && (far > 40 || decay < 0)
        ? false
        : undefined;
  const [yes, no] = [/converge(?:s|nt)/i, /diverge(?:s|nt)/i];
  const asksMore = /sum|absolute|conditional|value/i.test(context.ask.replace(/⟨\d+⟩/g, ''));
  return {
    scenes: [{ formulas, fixes: formulas.has }],
    targets:
      converges === undefined || asksMore ? [] : [converges ? wordTarget(yes, no) : wordTarget(no, yes)],
  };
}
