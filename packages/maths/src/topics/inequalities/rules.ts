import type { Context } from '../../context/context';
import { evaluate, near } from '../../expr/evaluate';
import { quotientOf } from '../../expr/polynomial';
import {
  hasOp,
  isConstant,
  num,
  operands,
  partsOf,
  sameNames,
  variablesOf,
  type Expr,
} from '../../expr/tree';
import { boundariesOf, compareInequalities, isSolvedInequality, truthOf } from '../../numeric/inequalities';
import { wrong } from '../../numeric/outcome';
import { conjunction } from '../../read/relations';
import {
  isEquation,
  isInequality,
  mapSides,
  sidesOf,
  statementOf,
  unknownsOf,
  type Part,
  type Relation,
  type Statement,
} from '../../read/statement';
import { definitionsOf, expressionsOf, givensOf } from '../core/givens';
import type { Judge, Model, Rule, Target } from '../core/model';
import { questionOf } from '../core/quantities';
import { solutionsTarget } from '../core/solutions';
import { follows, rangeTarget } from '../core/targets';

/** All that the problem's inequalities and conditions ask of their one letter. */
export function inequalityOf(context: Context): { wanted: Statement; variable: string } | undefined {
  const { formulas, equations } = givensOf(context);
  const stated = context.stated
    .map(({ statement }) => statement)
    .filter(isInequality)
    .map((one) => mapSides(one, (side) => formulas.expand(side)));
  const [variable, other] = [...new Set(stated.flatMap(unknownsOf))];
  const [first, second] = stated;
  if (!first || !variable || other || equations.length > 0 || context.task === 'prove') return undefined;
  const parts = stated.flatMap((one) => one.parts) as Statement['parts'];
  const isUnion = second ? /⟩,? or ⟨/.test(context.prose) : first.joiner === 'or';
  if (second && !isUnion && stated.some((one) => one.parts.length > 1 && one.joiner === 'or'))
    return undefined;
  return { variable, wanted: { parts: isUnion ? parts : [conjunction(parts)], joiner: 'or' } };
}

function wholeNumbers(context: Context, wanted: Statement, variable: string): Target[] {
  const edges = boundariesOf(wanted, { variable });
  const [from, to] = [Math.floor(Math.min(...edges, 0)) - 2, Math.ceil(Math.max(...edges, 0)) + 2];
  const tried =
    to - from < 200
      ? Array.from({ length: to - from + 1 }, (_, at) => from + at)
      : [from, 0, 1, to, ...edges.flatMap((edge) => [-1, 0, 1].map((step) => Math.round(edge) + step))];
  const fitting = [...new Set(tried)]
    .sort((a, b) => a - b)
    .filter((value) => [wanted, ...context.conditions].every((one) => truthOf(one, { [variable]: value })));
  const extreme = /least|smallest|minimum|lowest|first/i.test(context.ask)
    ? fitting.slice(0, 1)
    : /greatest|largest|maximum|highest/i.test(context.ask)
      ? fitting.slice(-1)
      : undefined;
  const values = extreme ?? (to - from < 200 ? fitting : []);
  if (
    values.length === 0 ||
    values.includes(from) ||
    values.includes(to) ||
    /how many|number of|sum/i.test(context.ask)
  )
    return [];
  return [
    solutionsTarget(
      [variable],
      values.map((value) => new Map([[variable, num(value)]])),
      { certain: true },
    ),
  ];
}

/** Between polynomials and their quotients, a line can only change its truth where the problem does. */
function boundaryJudge({ conditions }: Context, wanted: Statement, variable: string): Model['judge'] {
  const isRational = (statement: Statement): boolean =>
    sidesOf(statement).every((side) => quotientOf(side, variable));
  if (!isRational(wanted)) return undefined;
  const edges = [wanted, ...conditions].flatMap((one) => boundariesOf(one, { variable }));
  const isStray = (reading: Statement): boolean =>
    boundariesOf(reading, { variable }).some(
      (edge) => edge !== 0 && !edges.some((other) => near(edge, other, 0.02)),
    );
  return ({ readings, lead }) => {
    const [first] = readings;
    const namesEdges = isInequality(first)
      ? !isSolvedInequality(first)
      : isEquation(first) && (first.parts.length > 1 || /critical/.test(lead ?? ''));
    return namesEdges &&
      sameNames(unknownsOf(first), [variable]) &&
      isRational(first) &&
      readings.every(isStray)
      ? wrong({ rule: 'differs from the problem', subject: 'the place where the two sides are equal' })
      : undefined;
  };
}

function inequality(context: Context): Model | undefined {
  const { wanted, variable } = inequalityOf(context) ?? {};
  if (!wanted || !variable) return undefined;
  const scenes = [{ formulas: givensOf(context).formulas }];
  const judge = boundaryJudge(context, wanted, variable);
  if (/integer|whole number/i.test(context.prose))
    return { scenes, targets: wholeNumbers(context, wanted, variable) };
  return {
    scenes,
    judge,
    targets: /how many|greatest|least|maximum|minimum|largest|smallest/i.test(questionOf(context))
      ? []
      : [rangeTarget(wanted, variable, !context.physical)],
  };
}

/** What must hold for an expression to have a value. */
function needsOf(part: Expr): Part[] {
  const [first, second] = 'args' in part ? operands(part) : [];
  const need = (side: Expr | undefined, relation: Relation): Part[] =>
    side && !isConstant(side) ? [{ sides: [side, num(0)], relations: [relation] }] : [];
  if (part.op === 'div') return need(second, '\\ne');
  if (part.op === 'ln' || part.op === 'log') return need(first, '>');
  return part.op === 'root' && evaluate(second ?? part) % 2 === 0 ? need(first, '\\ge') : [];
}

function domain(context: Context): Model | undefined {
  const bodies = [...definitionsOf(context).map(({ value }) => value), ...expressionsOf(context)].filter(
    (expr) => !isConstant(expr) && !hasOp(expr, 'call'),
  );
  const [body, other] =
    /domain|\bdefined\b/i.test(questionOf(context)) && !/range|inverse|-1/i.test(context.ask) ? bodies : [];
  const [variable, second] = body ? variablesOf(body) : [];
  const needs = body ? partsOf(body).flatMap(needsOf) : [];
  if (!body || other || !variable || second || needs.length === 0 || hasOp(body, 'arcsin', 'arccos', 'tan'))
    return undefined;
  const wanted = statementOf(conjunction(needs));
  const isSingle = needs.length === 1;
  const judge: Judge = ({ readings: [statement] }, leeway) => {
    const isRange = isInequality(statement) && sameNames(unknownsOf(statement), [variable]);
    const outcomes = isRange
      ? [...needs.map(statementOf), wanted].map((need) =>
          compareInequalities(need, statement, { variable }, leeway),
        )
      : [];
    return (
      outcomes.find(follows) ??
      (isSingle && statement.parts.length === 1 && !isSolvedInequality(statement) ? outcomes[0] : undefined)
    );
  };
  return { scenes: [], judge, targets: [rangeTarget(wanted, variable)] };
}

export const INEQUALITY_RULES: Rule[] = [
  { name: 'domain', example: ['State the domain of f(x) = sqrt(15 - 3x)', '$x \\le 5$'], read: domain },
  { name: 'solve an inequality', example: ['Solve -2x + 1 < 7', '$x > -3$'], read: inequality },
];
