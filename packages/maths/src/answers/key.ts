import type { SetUp } from '../check/setUp';
import { exactExpression, exactRoots, exactValue, roundedValue } from '../exact/forms';
import type { Question } from '../exact/library';
import { ratioOf } from '../expr/build';
import { evaluate } from '../expr/evaluate';
import { isPeriodic } from '../expr/roots';
import { isConstant, node, num, ONE_DEGREE, symbol, variablesOf, type Expr } from '../expr/tree';
import { boundariesOf, testValues, truthOf } from '../numeric/inequalities';
import {
  equation,
  isInequality,
  lastSide,
  residualOf,
  statementOf,
  subjectOf,
  unknownsOf,
  type Part,
  type Statement,
} from '../read/statement';
import { isolate } from '../topics/algebra/isolate';
import { equationsOf } from '../topics/core/givens';

type Problem = Pick<SetUp, 'context' | 'model'>;

const FORMS: [RegExp, Question][] = [
  [/partial fractions/i, 'partfrac'],
  [/factor/i, 'factor'],
  [/expand|multiply out/i, 'expand'],
];

function solvedInequality(statement: Statement): Statement | undefined {
  const [variable = ''] = unknownsOf(statement);
  const edges = boundariesOf(statement, { variable });
  const holds = (value: number): boolean => Boolean(truthOf(statement, { [variable]: value }));
  const stretches = testValues(edges).slice(0, edges.length + 1);
  const [first, ...others] = stretches.flatMap((inside, at): Part[] => {
    const [from, to] = [edges[at - 1], edges[at]];
    const below = (edge: number): '<' | '\\le' => (holds(edge) ? '\\le' : '<');
    if (!holds(inside)) return [];
    if (from === undefined)
      return to === undefined ? [] : [{ sides: [symbol(variable), num(to)], relations: [below(to)] }];
    if (to === undefined)
      return [{ sides: [symbol(variable), num(from)], relations: [holds(from) ? '\\ge' : '>'] }];
    return [{ sides: [num(from), symbol(variable), num(to)], relations: [below(from), below(to)] }];
  });
  return first && { parts: [first, ...others], joiner: 'or' };
}

function withSubject(statement: Statement, letter: string | undefined): Statement | undefined {
  const [part] = statement.parts;
  if (
    part.relations.length === 0 ||
    (subjectOf(part) && (!letter || subjectOf(part)?.name === letter || unknownsOf(statement).length === 1))
  )
    return statement;
  const value = letter && isolate(part.sides[0], lastSide(part), letter);
  return letter && value ? statementOf(equation(symbol(letter), value)) : undefined;
}

/** The answer with its values as they were calculated. Undefined unless every part of it is known. */
export function calculatedKey({ context, model }: Problem): Statement[] | undefined {
  const keys = model.targets.flatMap(({ key }) => key ?? [undefined]);
  const solved = keys.map(
    (key) => key && (isInequality(key) ? solvedInequality(key) : withSubject(key, context.letter)),
  );
  return solved.length > 0 && !solved.includes(undefined) ? (solved as Statement[]) : undefined;
}

function exactPart(part: Part, { context, model }: Problem): (Part & { isRounded: boolean }) | undefined {
  const equations = equationsOf(context).map(residualOf);
  const [letter] = variablesOf(part.sides[0]);
  const [only] = equations.length === 1 && letter ? equations : [];
  const isAngle =
    context.notation.angleUnit === 'degrees' &&
    letter &&
    equations.some((residual) => isPeriodic(residual, letter));
  const inDecimals = /\d\.\d/.test(context.source);
  let isRounded = false;
  const sides = part.sides.map((side): Expr | undefined => {
    if (side.op === 'symbol') return side;
    if (!isConstant(side)) {
      if (part.sides.length > 1) return side;
      const question = FORMS.find(([pattern]) => pattern.test(context.ask))?.[1];
      return model.topic === 'differentiation' && !question
        ? (exactExpression(side, 'simplify') ?? side)
        : exactExpression(side, question ?? 'simplify');
    }
    const value = evaluate(side);
    const ends = inDecimals && 10_000 % (ratioOf(value)?.[1] ?? 3) === 0 && Math.abs(value) < 1e9;
    const found = ends
      ? num(Number(value.toPrecision(12)))
      : exactValue(side, () => (only && letter ? exactRoots(only, letter) : []));
    isRounded ||= !found;
    const written = found ?? (Number.isNaN(value) ? undefined : roundedValue(value));
    return written && isAngle ? node('mul', written, ONE_DEGREE) : written;
  });
  if (sides.includes(undefined)) return undefined;
  const relations = part.relations.map((relation) => (relation === '=' && isRounded ? '\\approx' : relation));
  return { sides: sides as Part['sides'], relations, isRounded };
}

/** The answer as a key would give it: exact wherever an exact form is found, and otherwise marked as rounded. */
export function exactKey(problem: Problem): Statement[] | undefined {
  const statements = calculatedKey(problem)?.map((statement) => {
    const parts = statement.parts.map((part) => exactPart(part, problem));
    const isRounded = parts.some((part) => part?.isRounded && part.sides.length === 1);
    return parts.includes(undefined)
      ? undefined
      : {
          ...statement,
          parts: parts as Part[] as Statement['parts'],
          lead: isRounded ? ('\\approx' as const) : undefined,
        };
  });
  return statements?.includes(undefined) ? undefined : (statements as Statement[] | undefined);
}
