import type { Chain, Entry } from '../check/chain';
import { followWorking } from '../check/checkWorking';
import { plugIn } from '../check/definitions';
import { hasOp, isConstant, variablesOf, type Expr } from '../expr/tree';
import { derivativeNamed } from '../read/notation';
import { isEquation, subjectOf, unknownsOf, type Part, type Statement } from '../read/statement';

/** What a problem asks for. */
export type Goal =
  | { kind: 'equation'; statement: Statement; variable: string; conditions: Statement[] }
  | { kind: 'inequality'; statement: Statement; variable: string }
  | { kind: 'system'; equations: Part[] }
  | { kind: 'formula'; part: Part; letter: string }
  /** `value` is `written` with derivatives worked out and given values put in. */
  | { kind: 'value' | 'derivative' | 'integral'; written: Expr; value: Expr };

function expressionGoal(entry: Entry, chain: Chain): Goal {
  const written = entry.written.parts[0].sides[0];
  let value = entry.readings[0].parts[0].sides[0];
  for (const name of variablesOf(value)) {
    const [given] = chain.definitions.valuesOf(name);
    if (given) value = plugIn(value, name, given);
  }
  const kind = hasOp(written, 'integral')
    ? 'integral'
    : hasOp(written, 'derivative')
      ? 'derivative'
      : 'value';
  return { kind, written, value };
}

/** The goal that some stated entries of a chain set, if they set just one. */
export function goalOf(stated: readonly Entry[], chain: Chain): Goal | undefined {
  const of = (kind: Entry['kind']): Entry[] => stated.filter((entry) => entry.kind === kind);
  const [expressions, equations, inequalities] = [of('expression'), of('equation'), of('inequality')];
  const { task, letter } = chain.problem;
  const expression = expressions.at(-1);
  if (expression) {
    const isCalculus = task === 'differentiate' || task === 'integrate';
    const onlyOne = expressions.length === 1 || (isCalculus && expressions.length === 2);
    const givesValues = equations.every(({ readings }) => subjectOf(readings[0].parts[0]));
    return onlyOne && givesValues && inequalities.length === 0
      ? expressionGoal(expression, chain)
      : undefined;
  }
  const [first, second] = equations.length > 0 ? equations : inequalities;
  if (!first) return undefined;
  const [statement] = first.readings;
  const unknowns = unknownsOf(statement);
  const [variable = '', other] = unknowns;
  if (second) {
    const equationsOnly =
      inequalities.length === 0 && equations.every(({ readings }) => readings[0].parts.length === 1);
    return equationsOnly
      ? { kind: 'system', equations: equations.map(({ readings }) => readings[0].parts[0]) }
      : undefined;
  }
  if (!isEquation(statement)) return other ? undefined : { kind: 'inequality', statement, variable };
  if (!other) {
    const subject = subjectOf(statement.parts[0]);
    if (subject && isConstant(subject.value) && statement.parts.length === 1 && task !== 'solve') {
      return { kind: 'value', written: subject.value, value: subject.value };
    }
    return {
      kind: 'equation',
      statement,
      variable,
      conditions: inequalities.map(({ readings }) => readings[0]),
    };
  }
  const wanted = letter && unknowns.includes(letter) && !unknowns.some(derivativeNamed);
  return wanted ? { kind: 'formula', part: statement.parts[0], letter } : undefined;
}

export const problemEntries = (chain: Chain): Entry[] =>
  chain.entries.filter(({ source }) => source === 'problem');

/** A problem read by itself. Its goal is certain only where the problem is a plain instruction. */
export function readProblem(problem: string | undefined): { chain: Chain; goal?: Goal } | undefined {
  const { chain } = followWorking({ problem, lines: [] });
  return chain && { chain, goal: chain.problem.otherAlgebra ? undefined : goalOf(chain.entries, chain) };
}
