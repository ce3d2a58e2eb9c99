import type { Context } from '../context/context';
import { changesItsMaths } from '../context/wording';
import { isConstant, keyOf, literalOf, type Expr } from '../expr/tree';
import {
  equation,
  isEquation,
  isInequality,
  lastSide,
  mapParts,
  statementOf,
  unknownsOf,
  UNNAMED,
  type Statement,
} from '../read/statement';
import { Chain, type Entry } from './chain';

function kindOf(statement: Statement): Entry['kind'] | undefined {
  const unknowns = unknownsOf(statement);
  if (statement.parts.every(({ relations }) => relations.length === 0)) {
    return statement.parts.length === 1 && statement.parts[0].sides[0].op !== 'symbol'
      ? 'expression'
      : undefined;
  }
  if (unknowns.length === 0 || unknowns.includes(UNNAMED)) return undefined;
  return isEquation(statement) ? 'equation' : isInequality(statement) ? 'inequality' : undefined;
}

const twoSided = (reading: Statement): Statement =>
  mapParts(reading, (part) => equation(part.sides[0], lastSide(part)));

/** A chain that holds the maths of the problem, and then the expressions that it asks to have worked out. */
export function startChain(problem: Context, starts: readonly Expr[] = [], isSure = true): Chain {
  const chain = new Chain(problem, problem.notation);
  const add = (readings: Entry['readings'], binding: boolean, more?: Partial<Entry>): Entry | undefined => {
    const resolved = readings.map((reading) => chain.definitions.resolve(reading)) as Entry['readings'];
    const kind = kindOf(resolved[0]);
    if (!kind) return undefined;
    const entry: Entry = {
      source: 'problem',
      kind,
      readings: kind === 'equation' ? (resolved.map(twoSided) as Entry['readings']) : resolved,
      written: readings[0],
      head: readings[0].parts[0].sides[0],
      given: true,
      binding,
      standing: 'traced',
      ...more,
    };
    chain.add(entry);
    return entry;
  };
  // "Given log 2 = 0.3010" hands out a rounded value to work with.
  for (const { statement } of problem.stated) {
    const [left, right] = statement.parts[0].sides;
    if (right && isConstant(left) && literalOf(right)?.digits?.includes('.')) chain.noteRounding(right);
  }
  for (const condition of problem.conditions) add([condition], false, { assumed: true });
  const isStart = ({ parts: [{ sides }] }: Statement): boolean =>
    sides.length === 1 && starts.some((start) => keyOf(start) === keyOf(sides[0]));
  const expressions = problem.stated.filter(({ statement }) => statement.parts[0].sides.length === 1).length;
  for (const { readings, statement, before } of problem.stated) {
    // What is to be shown, and a form to put the answer in, are no premises.
    const isPremise =
      !/\b(?:form|that|prove|as|identity) $/i.test(before) || /given that $|such that $/i.test(before);
    // One of several expressions may be a mere ingredient, as in "multiply ... by ...".
    const isWhole = statement.parts[0].sides.length > 1 || expressions === 1;
    const binding = isStart(statement)
      ? starts.length === 1 && !changesItsMaths(problem.ask)
      : problem.direct && problem.task !== 'prove' && isWhole;
    const entry = isPremise || isStart(statement) ? add(readings, binding) : undefined;
    if (
      entry?.kind === 'expression' &&
      problem.task === 'differentiate' &&
      statement.parts[0].sides[0].op !== 'derivative'
    )
      for (const name of ['y', 'f'])
        chain.definitions.define(name, lastSide(entry.readings[0].parts[0]), entry);
  }
  for (const start of starts) {
    const statement = statementOf({ sides: [start], relations: [] });
    if (
      !problem.stated.some(
        (one) => isStart(one.statement) && keyOf(one.statement.parts[0].sides[0]) === keyOf(start),
      )
    )
      add([statement], starts.length === 1 && isSure);
  }
  return chain;
}
