import type { Context } from '../../context/context';
import type { Formulas } from '../../context/formulas';
import { differentiate } from '../../expr/differentiate';
import { evaluate } from '../../expr/evaluate';
import { vectorOf, workOutMatrices } from '../../expr/matrices';
import {
  constant,
  contains,
  isConstant,
  node,
  num,
  substitute,
  symbol,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { solveAll } from '../../numeric/solveAll';
import { equation, residualOf } from '../../read/statement';
import { equationModel } from '../core/equations';
import { askedExpressions, definitionIn, givensOf, pointsOf } from '../core/givens';
import type { Model } from '../core/model';
import { called, quantityModel, type Quantity } from '../core/quantities';
import { equationTarget, valueTarget } from '../core/targets';

const AXES = ['x', 'y', 'z'];
const product = (sign: 'dot' | 'cross', a: Expr, b: Expr): Expr =>
  workOutMatrices({ op: 'mul', sign, args: [a, b] });
const work = (...args: Parameters<typeof node>): Expr => workOutMatrices(node(...args));

/** AB is the way from A to B, and OA is A itself. */
function withJourneys(formulas: Formulas): Formulas {
  const place = (name: string): Expr | undefined =>
    formulas.names().includes(name) ? formulas.expand(symbol(name)) : undefined;
  const position = (name: string): Expr | undefined => place(name) ?? place(`O${name}`);
  return formulas.with({}, (name) => {
    const [from, to] = /^[A-Z]{2}$/.test(name) ? [...name].map(position) : [];
    return to && name.startsWith('O') && !from ? to : from && to && work('sub', to, from);
  });
}

function lineMeetsPlane(context: Context, line: Expr, plane: Expr, formulas: Formulas): Model | undefined {
  const coordinates = new Map(
    (line.op === 'matrix' ? line.args : []).map((entry, at) => [AXES[at] ?? '', entry]),
  );
  const { cases } = solveAll([equation(substitute(plane, coordinates), num(0))]);
  const [only, other] = cases;
  if (!only || other || /angle|distance/i.test(context.ask)) return undefined;
  const target = valueTarget(substitute(line, only), {
    names: called('P r', 'point(?: of intersection)?|intersection'),
    alone: true,
  });
  return {
    scenes: [{ formulas: formulas.with(Object.fromEntries(coordinates)), cases, firm: true }],
    targets: [target],
  };
}

function planeThrough(point: Expr, normal: Expr): ReturnType<typeof equationTarget> {
  return equationTarget(
    equation(product('dot', normal, vectorOf(AXES.map(symbol))), product('dot', normal, point)),
  );
}

export function vectors(context: Context): Model | undefined {
  const given = givensOf(context);
  const formulas = withJourneys(given.formulas);
  const found = pointsOf(context);
  const all = found.map(({ at }) => at);
  const [first, second, third] = all;
  const isAboutThem =
    context.notation.vectors ||
    context.notation.basis ||
    all.some(({ args }) => args.length > 2) ||
    found.some(({ name }) => name && /^[a-z]/.test(name));
  const plane = given.equations
    .map(residualOf)
    .find(
      (residual) =>
        variablesOf(residual).length > 1 && variablesOf(residual).every((name) => AXES.includes(name)),
    );
  if (!first || !isAboutThem || (plane && first.args.length < 3)) return undefined;
  if (plane && !isConstant(first)) return lineMeetsPlane(context, first, plane, formulas);
  if (!all.every(isConstant)) {
    const square =
      second && !third && /perpendicular|orthogonal|right angles/i.test(context.prose)
        ? [equation(product('dot', first, second), num(0))]
        : [];
    const meeting =
      second && /intersect|meet/i.test(context.prose) && variablesOf(first, second).length === 2
        ? [equation(first, second)]
        : [];
    if (square.length + meeting.length === 0 && given.equations.every(definitionIn))
      return { scenes: [{ formulas: formulas.with({}, undefined, 't') }], targets: [] };
    const model = equationModel(context, {
      formulas,
      equations: [...given.equations, ...square, ...meeting],
      understood: true,
    });
    const [only] = model?.scenes[0]?.cases ?? [];
    return model && meeting.length > 0
      ? { ...model, targets: only ? [valueTarget(substitute(first, only), { alone: true })] : [] }
      : model;
  }
  const arePoints =
    found.every(({ name }) => /^[A-Z]$/.test(name ?? 'P')) &&
    /\bpoints?\b|vertices|triangle|[A-Z]\(/.test(context.source) &&
    all.length > 1;
  const vertex = /angle (?:at (\w)\b|\w(\w)\w\b(?<![a-z]))/.exec(context.ask)?.slice(1).find(Boolean);
  const origin = found.find(({ name }) => name === vertex && vertex)?.at ?? first;
  const axis = AXES.indexOf(/\b([xyz])[- ]axis/.exec(context.ask)?.[1] ?? '');
  const sides = arePoints ? all.filter((one) => one !== origin).map((one) => work('sub', one, origin)) : all;
  const [
    a = first,
    b = axis < 0 ? undefined : vectorOf(first.args.map((_, at) => num(at === axis ? 1 : 0))),
  ] = sides;
  const isPlain =
    askedExpressions(context).every(
      (expr) =>
        (isConstant(expr) &&
          !contains(expr, (part) => part.op === 'mul' && part.sign !== undefined) &&
          expr.op !== 'abs') ||
        expr.op === 'symbol' ||
        (expr.op === 'abs' && expr.args[0].op === 'symbol'),
    ) && !/resultant|sum|line|plane/i.test(context.ask);
  const ifPlain = (pattern: RegExp, count: number): RegExp | undefined =>
    isPlain && (sides.length === count || (count === 2 && axis >= 0)) ? pattern : undefined;
  const size = work('abs', a);
  const quantities: Quantity[] = [
    {
      asked: ifPlain(/magnitude|length|how (?:long|far)|distance|modulus|norm\b/i, 1),
      names: called('d', 'magnitude|length|distance'),
      value: size,
    },
    {
      asked: ifPlain(/unit vector/i, 1),
      names: /^\\hat|^\\text\{unit vector\}$/,
      value: work('div', a, size),
      form: () => true,
    },
  ];
  if (second && arePoints)
    quantities.push({
      asked: ifPlain(/mid-?point/i, 1),
      names: called('M', 'mid ?point'),
      value: work('div', work('add', first, second), num(2)),
    });
  if (b) {
    const [dot, cross] = [product('dot', a, b), product('cross', a, b)];
    const angle = node('arccos', node('div', dot, node('mul', size, work('abs', b))));
    const inUnit = (radians: Expr): Expr =>
      context.notation.angleUnit === 'degrees' ? node('div', radians, constant('degree')) : radians;
    const acute = /acute/i.test(context.ask) && evaluate(dot) < 0;
    const area =
      a.op === 'matrix' && a.args.length === 3
        ? work('abs', cross)
        : node(
            'root',
            node('sub', node('mul', product('dot', a, a), product('dot', b, b)), node('pow', dot, num(2))),
            num(2),
          );
    quantities.push(
      {
        asked: ifPlain(/^(?!.*angle).*(?:dot|scalar) product/i, 2),
        names: called('', '(?:dot|scalar) product'),
        value: dot,
      },
      {
        asked: ifPlain(/^(?!.*area).*(?:cross|vector) product/i, 2),
        names: called('', '(?:cross|vector) product'),
        value: cross,
      },
      {
        asked: !arePoints || vertex ? ifPlain(/\bangle/i, 2) : undefined,
        names: called('\\theta', 'angle'),
        value: inUnit(acute ? node('sub', constant('pi'), angle) : angle),
        or: acute ? [] : undefined,
      },
      {
        asked: ifPlain(/(?<!scalar )projection/i, 2),
        names: called('', 'proj(?:ection)?'),
        value: work('mul', node('div', dot, product('dot', b, b)), b),
        or: /vector proj/i.test(context.ask) ? undefined : [node('div', dot, work('abs', b))],
        form: () => true,
      },
      {
        asked: ifPlain(/scalar projection|component of/i, 2),
        names: called('', 'component'),
        value: node('div', dot, work('abs', b)),
      },
      {
        asked: ifPlain(/\barea/i, 2),
        names: called('', 'area'),
        value: /triangle/i.test(context.prose) ? node('div', area, num(2)) : area,
      },
    );
  }
  if (plane && !second) {
    const normal = vectorOf(AXES.map((name) => differentiate(plane, name)));
    const height = node(
      'abs',
      substitute(plane, new Map(first.args.map((entry, at) => [AXES[at] ?? '', entry]))),
    );
    quantities.push({
      asked: /distance|how far/i,
      names: called('d D', 'distance'),
      value: node('div', height, work('abs', normal)),
    });
  }
  const model = quantityModel(context, formulas, quantities);
  const [combined, more] = askedExpressions(context)
    .filter((expr) => expr.op !== 'matrix')
    .map((expr) => formulas.expand(expr));
  if (combined?.op === 'matrix' && !more && /its (?:length|magnitude)/i.test(context.ask))
    return { ...model, targets: [valueTarget(combined), valueTarget(work('abs', combined))] };
  if (!/equation of the plane/i.test(context.ask) || plane) return model;
  const normalFirst =
    context.stated.find(({ before }) => /normal|perpendicular/.test(before)) === context.stated[0];
  const target =
    third && b
      ? planeThrough(first, product('cross', a, b))
      : second && /normal|perpendicular/.test(context.prose)
        ? normalFirst
          ? planeThrough(second, first)
          : planeThrough(first, second)
        : undefined;
  return { ...model, targets: target ? [target] : [] };
}
