import { hasOp, node, symbol, variablesOf, type Expr } from '../expr/tree';
import { readLine } from '../read/line';
import type { Notation } from '../read/notation';
import type { ProblemText } from '../read/problem';
import {
  equation,
  isEquation,
  isInequality,
  lastSide,
  mapParts,
  statementOf,
  subjectOf,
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

/** "Differentiate x^2" asks for the value of d/dx(x^2). */
function askedFor(entry: Entry, { task, letter }: ProblemText): Expr | undefined {
  const [part] = entry.written.parts;
  const body =
    entry.kind === 'expression' || part.sides[0].op === 'call' || subjectOf(part)
      ? lastSide(part)
      : undefined;
  const variables = body ? variablesOf(body) : [];
  const variable =
    letter && variables.includes(letter)
      ? letter
      : variables.length === 1
        ? variables[0]
        : variables.find((name) => name === 'x');
  if (!body || !variable || hasOp(body, 'derivative', 'integral')) return undefined;
  if (task === 'differentiate') return node('derivative', body, symbol(variable));
  return task === 'integrate' ? node('integral', body, symbol(variable)) : undefined;
}

/** A chain that holds the maths of the problem. Working is only held to it if `binding`. */
export function startChain(problem: ProblemText, notation: Notation, binding: boolean): Chain {
  const chain = new Chain(problem, notation);
  const add = (readings: Entry['readings']): Entry | undefined => {
    const resolved = readings.map((reading) => chain.definitions.resolve(reading)) as Entry['readings'];
    const kind = kindOf(resolved[0]);
    if (!kind) return undefined;
    const twoSided = (reading: Statement): Statement =>
      mapParts(reading, (part) => equation(part.sides[0], lastSide(part)));
    const entry: Entry = {
      source: 'problem',
      kind,
      readings: kind === 'equation' ? (resolved.map(twoSided) as Entry['readings']) : resolved,
      written: readings[0],
      given: true,
      binding,
    };
    chain.add(entry);
    return entry;
  };
  for (const claim of problem.maths.flatMap((written) => readLine(written, notation) ?? [])) {
    const entry = add(claim.readings);
    const asked = entry && askedFor(entry, problem);
    if (!entry || !asked) continue;
    if (entry.kind === 'expression' && problem.task === 'differentiate') {
      for (const name of ['y', 'f'])
        chain.definitions.define(name, lastSide(entry.readings[0].parts[0]), entry);
    }
    add([statementOf({ sides: [asked], relations: [] })]);
  }
  return chain;
}
