import type { Context } from '../../context/context';
import { minus, times } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import { evaluate } from '../../expr/evaluate';
import { polynomialOf } from '../../expr/polynomial';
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
import { equation, lastSide, residualOf, statementOf, type Part } from '../../read/statement';
import { equationModel, lettersOf } from '../core/equations';
import { expressionModel } from '../core/expressions';
import {
  definitionIn,
  definitionsOf,
  equationsOf,
  expressionsOf,
  givensOf,
  NUMBER,
  valueOfWord,
} from '../core/givens';
import type { Model, Rule } from '../core/model';
import { called, quantityModel } from '../core/quantities';
import { anyOf, equationTarget, rangeTarget } from '../core/targets';
import { intercepts, range, wave } from './graphs';
import { percentage, standardForm } from './inWords';
import { division, namedRoots, proportion } from './polynomials';
import { curveThroughPoints, knownRoot, matchedForm } from './unknownConstants';

function rearrangement(context: Context): Model | undefined {
  const { formulas, equations } = givensOf(context);
  const [formula, other] = equations;
  const { letter } = context;
  const letters = lettersOf(equations);
  if (!formula || other || !letter || letters.length < 2 || !letters.includes(letter)) return undefined;
  if (context.task !== 'rearrange' && !context.direct) return undefined;
  return { scenes: [{ formulas }], targets: [equationTarget(formula, { subject: letter })] };
}

function inverse(context: Context): Model | undefined {
  const name = /(\w)\^[{(]?-1[})]?\(x\)|(\w)⁻¹\(x\)/.exec(context.source)?.slice(1).find(Boolean);
  const curves = definitionsOf(context).filter(({ value }) => variablesOf(value).join() === 'x');
  const curve = curves.find((one) => one.name === name) ?? curves[0];
  if (!curve || !(name || /inverse(?! of the matrix)/i.test(context.ask))) return undefined;
  const targetFor = (subject: string): ReturnType<typeof equationTarget> =>
    equationTarget(equation(symbol('x'), replace(curve.value, 'x', symbol(subject))), {
      subject,
      certain: subject !== 'y',
    });
  const { formulas } = givensOf(context);
  return {
    scenes: [{ formulas, fixes: formulas.has }],
    targets: [anyOf(targetFor(`${curve.name === 'y' ? 'f' : curve.name}^{-1}`), targetFor('y'))],
  };
}

/** The one polynomial of the problem, however it is introduced. */
function polynomialIn(context: Context): Expr | undefined {
  const isCurved = (expr: Expr): boolean =>
    !isConstant(differentiate(differentiate(expr, 'x'), 'x')) ||
    evaluate(differentiate(differentiate(expr, 'x'), 'x')) !== 0;
  const { formulas, equations } = givensOf(context);
  const candidates = [
    ...definitionsOf(context).map(({ value }) => value),
    ...equations.map(residualOf),
    ...expressionsOf(context),
  ];
  return candidates
    .map((expr) => formulas.expand(expr))
    .find((expr) => !hasOp(expr, 'matrix') && variablesOf(expr).includes('x') && isCurved(expr));
}

function remainderTheorem(context: Context): Model | undefined {
  if (!/remainder|is a factor|are factors|has a factor|divisible/i.test(context.prose)) return undefined;
  const body = polynomialIn(context);
  const divisors = context.stated.flatMap(({ statement, place }) => {
    const [constant = 0, slope, more] = polynomialOf(lastSide(statement.parts[0]), 'x') ?? [];
    return slope && more === undefined && statement.parts[0].sides.length === 1
      ? [{ place, root: num(-constant / slope) }]
      : [];
  });
  if (!body || divisors.length === 0) return undefined;
  const given = givensOf(context);
  const formulas =
    given.formulas.names().length > 0
      ? given.formulas
      : given.formulas.with({ f: body, p: body, P: body }, undefined, 'x');
  const at = (root: Expr): Expr => replace(body, 'x', root);
  if (variablesOf(body).length === 1) {
    const value = at(divisors[0]?.root ?? body);
    const remainder = { asked: /remainder/i, names: called('R', 'remainder'), value };
    return divisors.length === 1 && /remainder/i.test(context.ask) && !/quotient|divide\b/i.test(context.ask)
      ? quantityModel(context, formulas, [remainder])
      : undefined;
  }
  const remainders = [
    ...context.prose.matchAll(new RegExp(`remainder (?:is |of )?(${NUMBER})|⟨\\d+⟩ is (${NUMBER})`, 'gi')),
  ].map((match) => valueOfWord(match[1] ?? match[2], context));
  const isFactor = (place: number): boolean =>
    new RegExp(
      `⟨${place}⟩(?: and ⟨\\d+⟩)? (?:is a|are(?: both)?) factor|(?:factors?|divisible by) (?:of )?⟨${place}⟩(?! is)`,
    ).test(context.prose);
  const equations = divisors.flatMap(({ place, root }): Part[] => {
    const value = isFactor(place) ? num(0) : remainders.shift();
    return value ? [equation(at(root), value)] : [];
  });
  return equations.length === divisors.length
    ? equationModel(context, { formulas, equations, understood: true })
    : undefined;
}

const ROOT_COUNTS: [RegExp, '=' | '<' | '>' | '\\ge'][] = [
  [
    /is (?:a )?tangent to|touches|equal (?:real )?roots|repeated (?:real )?root|double root|(?:exactly|only) one (?:real )?(?:root|solution)/i,
    '=',
  ],
  [/no real (?:roots?|solutions?)/i, '<'],
  [/(?:distinct|different) (?:real )?(?:roots|solutions)/i, '>'],
  [/has real roots/i, '\\ge'],
];

function discriminant(context: Context): Model | undefined {
  const relation = ROOT_COUNTS.find(([pattern]) => pattern.test(context.prose))?.[1];
  const [line, curve] = equationsOf(context).map(definitionIn);
  const touches =
    /tangent to|touches/i.test(context.prose) && line?.name === 'y' && curve?.name === 'y'
      ? minus(line.value, curve.value)
      : undefined;
  const body = touches ?? (relation && polynomialIn(context));
  const [letter, other] = body ? variablesOf(body).filter((name) => name !== 'x') : [];
  if (!relation || !body || !letter || other) return undefined;
  const slope = differentiate(body, 'x');
  if (mentions(differentiate(slope, 'x'), 'x')) return undefined;
  const [c, b, twiceA] = [body, slope, differentiate(slope, 'x')].map((expr) =>
    replace(expr, 'x', num(0)),
  ) as [Expr, Expr, Expr];
  const value = minus(node('pow', b, num(2)), times(times(num(2), twiceA), c));
  const formulas = givensOf(context).formulas.with({}, (name) =>
    called('D \\Delta', 'discriminant').test(name) ? value : undefined,
  );
  if (relation === '=') {
    const model = equationModel(context, {
      formulas,
      equations: [equation(value, num(0))],
      understood: true,
    });
    // A value that leaves no quadratic may fairly be kept or dropped.
    return isConstant(twiceA) ? model : model && { ...model, targets: [] };
  }
  const wanted = statementOf({ sides: [value, num(0)], relations: [relation] });
  return { scenes: [{ formulas }], targets: isConstant(twiceA) ? [rangeTarget(wanted, letter)] : [] };
}

export const ALGEBRA_RULES: Rule[] = [
  {
    name: 'curve through points',
    example: ['y = ax^2 + bx passes through (2, 2) and (-1, 8). Find a and b.', '$a = 3$, $b = -5$'],
    read: curveThroughPoints,
    early: true,
  },
  {
    name: 'known root',
    example: ['Given that x = 2 is a root of x^2 + kx - 14 = 0, find k.', '$k = 5$'],
    read: knownRoot,
    early: true,
  },
  {
    name: 'matching a form',
    example: ['Find A and B such that 5x + 7 ≡ A(x + 2) + B(x - 1)', '$A = 4$, $B = 1$'],
    read: matchedForm,
    early: true,
  },
  {
    name: 'named roots',
    example: ['The roots of 2x^2 - 6x + 1 = 0 are α and β. Find α^2 + β^2.', '$8$'],
    read: namedRoots,
    early: true,
  },
  {
    name: 'proportion',
    example: ['y is proportional to x^2, and y = 12 when x = 2. Find y when x = 5.', '$75$'],
    read: proportion,
    early: true,
  },
  {
    name: 'intercepts',
    example: ['Find the x-intercepts of y = x^2 - x - 6', '$x = -2$ or $x = 3$'],
    read: intercepts,
    byKeyword: true,
  },
  { name: 'range', example: ['Find the range of f(x) = x^2 - 4x + 7'], read: range, byKeyword: true },
  {
    name: 'amplitude and period',
    example: ['State the amplitude of y = 3 sin(2x)', '$3$'],
    read: wave,
    byKeyword: true,
  },
  { name: 'division', example: ['Divide x^3 - 2x^2 - 5x + 6 by x - 3'], read: division },
  { name: 'standard form', example: ['Write 0.000345 in standard form'], read: standardForm },
  { name: 'percentage', example: ['Work out 35% of 240', '$84$'], read: percentage, byKeyword: true },
  { name: 'inverse function', example: ['Find the inverse of f(x) = 2x + 3'], read: inverse },
  {
    name: 'remainder theorem',
    example: ['(x - 2) is a factor of x^3 + kx - 14. Find k.', '$k = 3$'],
    read: remainderTheorem,
  },
  {
    name: 'discriminant',
    example: ['x^2 + kx + 9 = 0 has equal roots. Find k.', '$k = -6$ or $k = 6$'],
    read: discriminant,
    early: true,
  },
  { name: 'rearrange a formula', example: ['Make t the subject of v = u + at'], read: rearrangement },
  {
    name: 'solve an equation',
    example: ['Solve 3(x - 2) = 2x + 5', '$x = 11$'],
    read: (context) => equationModel(context),
  },
  {
    name: 'rewrite an expression',
    example: ['Expand (x + 2)(x + 3)', '$x^{2} + 5x + 6$'],
    read: expressionModel,
  },
];
