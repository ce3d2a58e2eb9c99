import type { Context } from '../../context/context';
import { asksForAnother } from '../../context/wording';
import { Formulas } from '../../context/formulas';
import { plus, times } from '../../expr/build';
import { evaluate } from '../../expr/evaluate';
import { rootsOf } from '../../expr/roots';
import { isSimplified } from '../../expr/simplified';
import {
  constant,
  hasConstant,
  hasOp,
  isComplex,
  isConstant,
  node,
  num,
  replace,
  sameNames,
  substitute,
  symbol,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { FOLLOWS } from '../../numeric/outcome';
import { solveAll } from '../../numeric/solveAll';
import { equation, lastSide, residualOf, sidesOf, unknownsOf } from '../../read/statement';
import { equationModel, expandedBy, lettersOf } from '../core/equations';
import { expressionModel } from '../core/expressions';
import {
  askedExpressions,
  definitionsOf,
  equationsOf,
  expressionsOf,
  givensOf,
  valueOfWord,
} from '../core/givens';
import type { Assessment, Model, Rule, Said, Scene } from '../core/model';
import { called, quantityModel } from '../core/quantities';
import { matches } from '../core/scenes';
import { solutionsTarget } from '../core/solutions';
import { assertionsIn, follows, OPEN } from '../core/targets';

const isAbout = ({ notation, stated }: Context): boolean =>
  Boolean(notation.complex) || stated.some(({ statement }) => sidesOf(statement).some(isComplex));

/** The letters that a student may give the real and imaginary parts. */
const partScenes = (roots: readonly Expr[], firm: boolean): Scene[] =>
  [
    ['a', 'b'],
    ['x', 'y'],
    ['p', 'q'],
  ].map(([re = '', im = '']) => ({
    formulas: new Formulas(),
    cases: roots.map(
      (root) =>
        new Map([
          [re, num(evaluate(node('re', root)))],
          [im, num(evaluate(node('im', root)))],
        ]),
    ),
    firm,
  }));

function roots(context: Context): Model | undefined {
  const index =
    ['square', 'cube', 'fourth', 'fifth', 'sixth'].indexOf(/(\w+) roots of/i.exec(context.ask)?.[1] ?? '') +
    2;
  const number =
    [...expressionsOf(context), ...definitionsOf(context).map(({ value }) => value)].find(isConstant) ??
    valueOfWord(/roots of (-?\d+|unity)/.exec(context.ask)?.[1]?.replace('unity', '1'), context);
  if (index < 2 || !number || !(isAbout(context) || index > 2)) return undefined;
  const { cases } = solveAll([equation(node('pow', symbol('z'), num(index)), number)], { complex: true });
  const values = cases.flatMap((one) => one.get('z') ?? []);
  return {
    scenes: [
      ...partScenes(values, index === 2),
      ...['z', 'w'].map((name) => ({
        formulas: new Formulas(),
        cases: values.map((value) => new Map([[name, value]])),
      })),
    ],
    targets: [solutionsTarget(['z'], cases, { certain: true, anyName: true })],
  };
}

function complexEquation(context: Context): Model | undefined {
  const { formulas, equations: written } = givensOf(context);
  const equations = expandedBy(formulas, written);
  if (!isAbout(context) || equations.length === 0 || /locus|loci|sketch|region/i.test(context.prose))
    return undefined;
  const [unknown, other] = lettersOf(equations);
  if (
    !unknown ||
    other ||
    !equations.some(({ sides }) => sides.some((side) => hasOp(side, 'conj', 'abs', 're', 'im')))
  ) {
    const model = equationModel(context);
    const values = other
      ? []
      : (model?.scenes[0]?.cases?.flatMap((one) => one.get(unknown ?? '') ?? []) ?? []);
    return model && { ...model, scenes: [...model.scenes, ...partScenes(values, false)] };
  }
  const z = plus(symbol('x'), times(symbol('y'), constant('i')));
  const solved = solveAll(
    equations.map((part) =>
      equation(replace(part.sides[0], unknown, z), replace(lastSide(part), unknown, z)),
    ),
  );
  const values = solved.complete ? solved.cases.map((one) => substitute(z, one)) : [];
  const cases = values.map((value) => new Map([[unknown, value]]));
  return values.length > 0 && values.every(isConstant)
    ? {
        scenes: [{ formulas, cases }, ...partScenes(values, true)],
        targets: [solutionsTarget([unknown], cases, { certain: true })],
      }
    : undefined;
}

function polarForm(context: Context): Model | undefined {
  const { formulas: given } = givensOf(context);
  if (
    !isAbout(context) ||
    !/modulus|argument|\barg\b|polar|exponential form|trigonometric form/i.test(
      context.source.replace(context.prose === context.ask ? '' : /^$/, ''),
    )
  )
    return undefined;
  const asked = askedExpressions(context)
    .filter((expr) => !hasOp(expr, 'abs', 'arg'))
    .map((expr) => given.expand(expr))
    .filter((expr) => isConstant(expr));
  const numbers = asked.length > 0 ? asked : given.names().map((name) => given.expand(symbol(name)));
  const [z, other] = numbers;
  if (!z || other || context.physical) return undefined;
  const inUnit = (angle: Expr): Expr =>
    context.notation.angleUnit === 'degrees' ? node('div', angle, constant('degree')) : angle;
  const angle = node('arg', z);
  const turned =
    /principal|-π|-\\pi|-180/i.test(context.source) || evaluate(angle) >= 0
      ? undefined
      : [inUnit(node('add', angle, times(num(2), constant('pi'))))];
  const isPolar = (answer: Expr): boolean => hasOp(answer, 'polar', 'cos') || hasConstant(answer, 'e');
  const formulas = given.names().length === 0 ? given.with({ z }) : given;
  const model = quantityModel(
    context,
    formulas,
    [
      {
        asked: /modulus(?!.{1,5}argument form)/i,
        names: called('r', 'modulus'),
        value: node('abs', z),
        sure: given.names().length < 2 && !hasOp(z, 'pow', 'div') && z.op !== 'mul',
      },
      {
        asked: /argument(?! form)/i,
        names: called('\\theta', 'arg|argument'),
        value: inUnit(angle),
        or: turned,
        sure: true,
      },
      { asked: /(?:polar|exponential|trigonometric|argument) form/i, names: /^$/, value: z, form: isPolar },
    ],
    { reuses: /theta/ },
  );
  return {
    ...model,
    judge(
      {
        readings: [
          {
            parts: [part],
          },
        ],
      },
      leeway,
    ) {
      const isOwnAngle = hasOp(part.sides[0], 'arg') && variablesOf(part.sides[0]).every(formulas.has);
      return isOwnAngle && turned?.[0] && follows(matches(turned[0], lastSide(part), leeway))
        ? FOLLOWS
        : undefined;
    },
  };
}

/** The points x + iy that fit an equation between moduli. */
function locus(context: Context): Model | undefined {
  const [part] = /locus|loci|cartesian equation/i.test(context.prose)
    ? equationsOf(context).filter(({ sides }) => sides.some((side) => hasOp(side, 'abs')))
    : [];
  const z = plus(symbol('x'), times(symbol('y'), constant('i')));
  const wanted = part && equation(replace(part.sides[0], 'z', z), replace(lastSide(part), 'z', z));
  if (!wanted || !sameNames(lettersOf([wanted]), ['x', 'y'])) return undefined;
  const cases = [0.43, 1.19, 2.31, -0.77, 3.7, -2.9, 5.3].flatMap((x) =>
    rootsOf(residualOf(wanted), 'y', { x })
      .slice(-1)
      .map(
        (y) =>
          new Map([
            ['x', num(x)],
            ['y', num(y)],
          ]),
      ),
  );
  const scenes = [
    { formulas: new Formulas().define('z', z), cases: cases.slice(0, 4), sampled: true, firm: true },
  ];
  const assess = (working: readonly Said[]): Assessment => {
    const last = assertionsIn(working).findLast(({ claim }) =>
      sameNames(unknownsOf(claim.readings[0]), ['x', 'y']),
    );
    return last?.traced &&
      sidesOf(last.claim.readings[0]).every((side) => isSimplified(side) && !hasOp(side, 'abs', 'root'))
      ? { state: 'met', by: [last] }
      : OPEN;
  };
  return { scenes, targets: /centre|center|radius/i.test(context.ask) ? [] : [{ assess }] };
}

/** The real letter that makes a number real, or purely imaginary. */
function onePart(context: Context): Model | undefined {
  const vanishing = /purely imaginary|pure imaginary/i.test(context.ask)
    ? 're'
    : /(?:is|be|⟩) (?:purely |a )?real\b(?! and|,)/i.test(context.ask)
      ? 'im'
      : undefined;
  const { formulas } = givensOf(context);
  const number = [...expressionsOf(context), ...definitionsOf(context).map(({ value }) => value)]
    .map((expr) => formulas.expand(expr))
    .find((expr) => isComplex(expr) && variablesOf(expr).length === 1);
  const solved = vanishing && number ? solveAll([equation(node(vanishing, number), num(0))]) : undefined;
  if (!number || !solved?.complete || solved.cases.length === 0) return undefined;
  return {
    scenes: [{ formulas, cases: solved.cases, firm: true }],
    targets: [solutionsTarget(variablesOf(number), solved.cases, { certain: true })],
  };
}

export const COMPLEX_RULES: Rule[] = [
  { name: 'locus', example: ['Find the Cartesian equation of the locus |z - 4| = |z + 2i|'], read: locus },
  {
    name: 'real or imaginary',
    example: ['For which real k is (k + 6i)(1 - 3i) purely imaginary?', '$k = -18$'],
    read: onePart,
  },
  { name: 'complex roots', example: ['Find the square roots of 21 + 20i'], read: roots },
  {
    name: 'complex equation',
    example: ['Find real x and y with (x + iy)(2 + i) = 7 + 11i', '$x = 5$, $y = 3$'],
    read: complexEquation,
  },
  {
    name: 'modulus and argument',
    example: ['Find the modulus of z = -7 + 24i', '$25$'],
    read: polarForm,
    byKeyword: true,
  },
  {
    name: 'complex arithmetic',
    example: ['Simplify (5 + 2i)(3 - 4i)', '$23 - 14i$'],
    read: (context) =>
      isAbout(context)
        ? expressionModel({
            ...context,
            direct:
              !context.physical && !asksForAnother(context.ask) && !/argand|angle|point/i.test(context.ask),
          })
        : undefined,
  },
];
