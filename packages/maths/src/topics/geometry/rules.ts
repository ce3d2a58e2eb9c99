import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { exact, minus, negate, over } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import { evaluate } from '../../expr/evaluate';
import { vectorOf } from '../../expr/matrices';
import { constant, isConstant, node, num, symbol, variablesOf, type Expr } from '../../expr/tree';
import { solveAll } from '../../numeric/solveAll';
import { equation, residualOf } from '../../read/statement';
import { equationsOf, numberAfter, pointsOf } from '../core/givens';
import { lineJudge, lineModel } from '../core/lines';
import type { Model, Rule } from '../core/model';
import { called, quantityModel, questionOf, type Quantity } from '../core/quantities';
import { solutionsTarget } from '../core/solutions';
import { equationTarget } from '../core/targets';

const SLOPE = 'gradient|slope';

const planePoints = (context: Context): { name?: string; x: number; y: number }[] =>
  pointsOf(context)
    .filter(({ at }) => at.args.length === 2 && isConstant(at))
    .map(({ name, at }) => ({ name, x: evaluate(at.args[0]), y: evaluate(at.args[1] ?? at) }));

const inXAndY = (context: Context): Expr[] =>
  equationsOf(context)
    .map(residualOf)
    .filter((residual) => variablesOf(residual).join() === 'x,y');

function withLine(
  context: Context,
  point: readonly number[],
  slope: number,
  quantities: Quantity[],
  base = slope,
): Model {
  const [own, other] = [slope, base].map((m) => lineModel(point.map(exact), exact(m)));
  const model = quantityModel(context, new Formulas(), quantities);
  const question = questionOf(context);
  const asksForLine =
    /equation|\bline\b|bisector/i.test(question) &&
    !/(?:gradient|slope|length|midpoint) of|where|cross|meet|area/i.test(question.replace(/equation.*/i, ''));
  const lines = [...(own?.scenes ?? []), ...(other?.scenes.slice(1) ?? [])];
  if (asksForLine && own)
    return { scenes: [...model.scenes, ...lines], targets: [own.target], judge: lineJudge(context, lines) };
  const crossing =
    /x-axis|x-intercept/i.test(question) && own ? solveAll([equation(own.height, num(0))]).cases : [];
  return {
    scenes: [
      ...model.scenes,
      ...lines.map((scene) => ({ ...scene, fixes: undefined })),
      { formulas: new Formulas(), cases: crossing },
    ],
    targets:
      crossing.length > 0 && !/perpendicular|parallel|area/i.test(context.source)
        ? [solutionsTarget(['x'], crossing, { axes: ['x', 'y'] })]
        : model.targets,
  };
}

function twoPoints(context: Context): Model | undefined {
  const [a, b, more] = planePoints(context);
  if (
    !a ||
    !b ||
    more ||
    inXAndY(context).length > 0 ||
    /vector|circle|\\vec|\\mathbf|angle|force/i.test(context.source) ||
    /^[a-z]/.test(a.name ?? '')
  )
    return undefined;
  const slope = (b.y - a.y) / (b.x - a.x);
  const middle = [(a.x + b.x) / 2, (a.y + b.y) / 2];
  const pair = `${a.name ?? 'A'}${b.name ?? 'B'}`;
  const isTurned = /perpendicular|normal/i.test(context.prose);
  const of = '(?: of \\w \\w)?';
  const quantities: Quantity[] = [
    {
      asked: /gradient|slope/i,
      names: called(`m m_${pair}`, `(?:${SLOPE})${of}`),
      value: exact(slope),
      sure: !isTurned,
    },
    {
      asked: /mid-?point/i,
      names: called('M', `mid ?point${of}`),
      value: vectorOf(middle.map(exact)),
      sure: true,
    },
    {
      asked: /distance|length|how (?:long|far)/i,
      names: called(`d ${pair}`, `(?:distance|length)${of}`),
      value: node('root', exact((b.x - a.x) ** 2 + (b.y - a.y) ** 2), num(2)),
    },
  ];
  if (/bisector/i.test(context.ask)) return withLine(context, middle, -1 / slope, quantities, slope);
  const model = withLine(context, [a.x, a.y], slope, quantities);
  return /perpendicular|parallel|normal/i.test(context.ask)
    ? { scenes: model.scenes.map((scene) => ({ ...scene, fixes: undefined })), targets: [] }
    : model;
}

function lineThroughPoint(context: Context): Model | undefined {
  const [point, other] = planePoints(context);
  const [line, second] = inXAndY(context);
  if (!point || other || second) return undefined;
  const ratio = line && negate(over(differentiate(line, 'x'), differentiate(line, 'y')));
  const base = ratio ? evaluate(ratio) : numberAfter(`(?:${SLOPE})(?: of| is)?`, context);
  const isTurned = /perpendicular/i.test(context.ask);
  if (base === undefined || Number.isNaN(base) || (line && isTurned === /parallel/i.test(context.ask)))
    return undefined;
  return withLine(context, [point.x, point.y], isTurned ? -1 / base : base, [], base);
}

function circle(context: Context): Model | undefined {
  const [residual, other] = inXAndY(context);
  if (
    !residual ||
    other ||
    !(
      /centre|center|radius/i.test(questionOf(context)) ||
      (/circle/i.test(context.prose) && /area|square|standard form/i.test(questionOf(context)))
    )
  )
    return undefined;
  const at = (x: number, y: number): number => evaluate(residual, { x, y });
  const scale = (at(1, 0) + at(-1, 0)) / 2 - at(0, 0);
  const [x, y] = [(at(-1, 0) - at(1, 0)) / (4 * scale), (at(0, -1) - at(0, 1)) / (4 * scale)];
  const squared = -at(x, y) / scale;
  if (!(Math.abs(at(x + 3, y + 4) / scale - 25 + squared) < 1e-9)) return undefined;
  if (
    /complet\w+[- ](?:the )?square|standard form/i.test(questionOf(context)) &&
    !/centre|center|radius/i.test(questionOf(context))
  )
    return { scenes: [], targets: [equationTarget(equation(residual, num(0)))] };
  return quantityModel(context, new Formulas(), [
    { asked: /area/i, names: called('A', 'area'), value: node('mul', exact(squared), constant('pi')) },
    { asked: /centre|center/i, names: called('C', 'cent(?:re|er)'), value: vectorOf([x, y].map(exact)) },
    { asked: /radius/i, names: called('r', 'radius'), value: node('root', exact(squared), num(2)) },
  ]);
}

function circleEquation(context: Context): Model | undefined {
  const [a, b, more] =
    /equation of (?:the|a|this) circle/i.test(context.ask) && inXAndY(context).length === 0
      ? planePoints(context)
      : [];
  const isDiameter = b && /diameter/i.test(context.prose);
  const centre = isDiameter && a ? { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 } : a;
  const radius =
    b && centre ? Math.hypot(b.x - centre.x, b.y - centre.y) : numberAfter('radius(?: of| is)?', context);
  if (!centre || !radius || more || (b && !isDiameter && !/cent(?:re|er)[^⟨]*⟨0⟩/.test(context.prose)))
    return undefined;
  const square = (name: string, from: number): Expr => node('pow', minus(symbol(name), exact(from)), num(2));
  const { scenes } = quantityModel(context, new Formulas(), [
    { names: called('r', 'radius'), value: node('root', exact(radius ** 2), num(2)), sure: true },
    { names: called('C', 'cent(?:re|er)'), value: vectorOf([centre.x, centre.y].map(exact)), sure: true },
  ]);
  return {
    scenes,
    targets: [
      equationTarget(equation(node('add', square('x', centre.x), square('y', centre.y)), exact(radius ** 2))),
    ],
  };
}

export const GEOMETRY_RULES: Rule[] = [
  {
    name: 'equation of a circle',
    example: ['Find the equation of the circle with centre (2, -4) and radius 3'],
    read: circleEquation,
    byKeyword: true,
  },
  {
    name: 'two points',
    example: ['Find the gradient of the line through (2, 3) and (6, 11)', '$2$'],
    read: twoPoints,
    byKeyword: true,
  },
  {
    name: 'line through a point',
    example: ['Find the line parallel to y = 2x + 7 through (3, 10)', '$y = 2x + 4$'],
    read: lineThroughPoint,
    byKeyword: true,
  },
  {
    name: 'circle',
    example: ['Find the radius of x^2 + y^2 - 6x + 8y = 0', '$5$'],
    read: circle,
    byKeyword: true,
  },
];
