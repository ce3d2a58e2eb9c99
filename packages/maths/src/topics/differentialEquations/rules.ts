import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { FINDS } from '../../context/wording';
import { negate } from '../../expr/build';
import {
  isConstant,
  mentions,
  num,
  replace,
  substitute,
  symbol,
  variablesOf,
  within,
  type Expr,
} from '../../expr/tree';
import { solveAll } from '../../numeric/solveAll';
import { isIdentity } from '../../numeric/values';
import { derivativeNamed } from '../../read/notation';
import { equation, lastSide, residualOf, subjectOf, unknownsOf, type Part } from '../../read/statement';
import { askedExpressions, askedLetters, definitionIn, definitionsOf } from '../core/givens';
import type { Assessment, Model, Rule, Said } from '../core/model';
import { solutionsTarget } from '../core/solutions';
import { assertionsIn, OPEN, valueTarget } from '../core/targets';
import { eulersMethod } from './euler';
import { laplaceTransform } from './laplace';
import { differentialEquationOf, type DifferentialEquation } from './problem';
import { Solution } from './Solution';
import { constantsIn, fitTrial, leftOver, vanishes } from './substitution';

/** The problem gives the form of the solution, and asks for its constants. */
function withOfferedForm(context: Context, ode: DifferentialEquation, form: Expr): Model | undefined {
  const letters = constantsIn(ode, form);
  const { cases, complete } = fitTrial(ode, form);
  if (!complete || cases.length === 0 || letters.length === 0 || ode.parameters.length > 0) return undefined;
  const formulas = new Formulas(ode.variable).define(ode.name, form);
  const [only, other] = cases;
  const byValues = solutionsTarget(letters, cases, { certain: true });
  return {
    scenes: [
      { formulas, cases, firm: true, fixes: (name) => derivativeNamed(name) !== undefined },
      ...(only && !other ? [{ formulas: formulas.with(Object.fromEntries(only)) }] : []),
    ],
    targets: /general|hence/i.test(context.ask) ? [] : [byValues],
  };
}

/** A given function is put into the equation, whose two sides must come to the same. */
function verification(context: Context): Model | undefined {
  const parts = /verify|show/i.test(context.ask)
    ? context.stated.map(({ statement }) => statement.parts[0])
    : [];
  const curve = parts
    .map(definitionIn)
    .find((one) => one && !derivativeNamed(one.name) && !isConstant(one.value));
  const posed = parts.find(
    (part) =>
      part.sides.length > 1 &&
      variablesOf(...part.sides).some((name) => derivativeNamed(name)?.of === curve?.name),
  );
  const variable = curve && variablesOf(curve.value).find((name) => /^[xt]$/.test(name));
  if (!curve || !posed || !variable || /\b(?:find|solve|determine)\b/i.test(context.ask)) return undefined;
  const given = new Formulas(variable).define(curve.name, curve.value);
  const [left, right] = [given.expand(posed.sides[0]), given.expand(lastSide(posed))];
  if (!isIdentity(left, right)) return undefined;
  const formulas = given.with({ LHS: left, RHS: right });
  const assess = (working: readonly Said[]): Assessment => {
    const steps = assertionsIn(working);
    const last = steps.at(-1);
    const end = last?.claim.readings[0].parts[0].sides.at(-1);
    return last &&
      end &&
      steps.length > 1 &&
      steps.every(({ traced, sound }) => traced || sound) &&
      isIdentity(formulas.expand(end), right)
      ? { state: 'met', by: [last] }
      : OPEN;
  };
  return {
    scenes: [{ formulas, fixes: (name) => name !== curve.name }],
    targets: [{ assess }],
    subject: curve.value,
  };
}

function differentialEquation(context: Context): Model | undefined {
  const ode = differentialEquationOf(context);
  if (!ode || /stationary|tangent|normal|euler|increasing|rate at which|how fast|rate of/i.test(context.ask))
    return undefined;
  const solution = new Solution(ode);
  const offered = definitionsOf(context).find(
    ({ name, value }) => name === ode.name && mentions(value, ode.variable),
  )?.value;
  if (offered && !/substitut/i.test(context.ask)) return withOfferedForm(context, ode, offered);
  const [written] = askedExpressions(context).filter((expr) => expr.op === 'call' && isConstant(expr));
  const when = context.stated.findLast(
    ({ statement, before }) =>
      subjectOf(statement.parts[0])?.name === ode.variable &&
      new RegExp(`${FINDS}.* (?:when|at) $`, 'i').test(before),
  );
  const place = written?.op === 'call' ? written.args[0] : when && lastSide(when.statement.parts[0]);
  const atPlace = (working: readonly Said[]): Assessment =>
    solution.particular && place
      ? valueTarget(replace(solution.particular, ode.variable, place)).assess(working)
      : OPEN;
  const asksMore =
    /value of|how (?:long|many|much)|\btime\b|after \d|particular integral|complementary|integrating factor(?! (?:method|to))/i.test(
      context.ask.replace(/us(?:e|ing) (?:an|the) integrating factor/i, ''),
    );
  const anySolution = (working: readonly Said[]): Assessment => {
    const last = assertionsIn(working).at(-1);
    const value = last && lastSide(last.claim.readings[0].parts[0]);
    return last && value && constantsIn(ode, value).length === 0 && vanishes(leftOver(ode, value))
      ? { state: 'met', by: [last] }
      : OPEN;
  };
  const parameter = ode.parameters.find((name) => askedLetters(context).includes(name));
  const level = /empty|reach(?:es)? zero/i.test(context.ask) ? 0 : undefined;
  const fromWorking = (working: readonly Said[]): Assessment => {
    const { name, variable } = ode;
    const relation = assertionsIn(working).findLast(
      ({ traced, claim }) =>
        traced &&
        within([name, variable], unknownsOf(claim.readings[0])) &&
        !unknownsOf(claim.readings[0]).some(derivativeNamed),
    );
    const part = relation?.claim.readings[0].parts[0];
    const holdsAt = (x: Expr, y: Expr): Part =>
      equation(
        substitute(
          residualOf(part as Part),
          new Map([
            [variable, x],
            [name, y],
          ]),
        ),
        num(0),
      );
    const facts = part
      ? [
          ...ode.conditions.map(({ at, value }) => holdsAt(at, value)),
          ...(level === undefined ? [] : [holdsAt(symbol('\\tau'), num(level))]),
        ]
      : [];
    const value = facts.length > 0 ? solveAll(facts).cases[0]?.get(parameter ?? '\\tau') : undefined;
    return value ? valueTarget(value).assess(working) : OPEN;
  };
  if (parameter ?? level !== undefined)
    return {
      scenes: solution.scenes,
      targets: [{ assess: fromWorking }],
      judge: (claim, _, head) => solution.judge(claim, head),
    };
  const wantsAnyOne =
    /(?:a|the) particular integral|a particular solution|steady/i.test(context.ask) &&
    ode.conditions.length === 0 &&
    !/general/i.test(context.ask);
  return {
    scenes: solution.scenes,
    targets: wantsAnyOne
      ? [{ assess: anySolution }]
      : place
        ? [{ assess: atPlace }]
        : asksMore
          ? []
          : [{ assess: (working) => solution.assess(working) }],
    judge: (claim, _, head) => solution.judge(claim, head),
    subject: ode.order === 1 ? ode.highest : negate(ode.residual),
  };
}

export const DIFFERENTIAL_EQUATION_RULES: Rule[] = [
  {
    name: 'Laplace transform',
    example: ['Find the Laplace transform of 3t + e^(2t)'],
    read: laplaceTransform,
  },
  {
    name: 'verify a solution',
    example: ["Verify that y = e^(2x) is a solution of y'' - 3y' + 2y = 0"],
    read: verification,
    early: true,
  },
  {
    name: "Euler's method",
    example: ["Use Euler's method with h = 0.5 to estimate y(1), if y' = x + 2y and y(0) = 3", '$12.25$'],
    read: eulersMethod,
  },
  {
    name: 'differential equation',
    example: ['Solve dy/dx = 6xy given y(0) = 4'],
    read: differentialEquation,
  },
];
