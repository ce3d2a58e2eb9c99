import { Formulas } from '../../context/formulas';
import { hasOp, mentions, num, replace, variablesOf, within, type Expr } from '../../expr/tree';
import { FOLLOWS } from '../../numeric/outcome';
import { solveAll, type Solved } from '../../numeric/solveAll';
import { equation, lastSide, type Part } from '../../read/statement';
import type { Judge, Scene } from './model';

const PLACES = [0.37, 1.29, 2.61, 3.83, -0.59, 5.3, -2.77, 0.83];

/** The constants that make two sides equal for every value of `variable`. */
export function matchingConstants(left: Expr, right: Expr, variable: string, scale = 1): Solved {
  const count = variablesOf(left, right).length;
  const at = (x: number): Part =>
    equation(replace(left, variable, num(x * scale)), replace(right, variable, num(x * scale)));
  return solveAll(PLACES.slice(0, count + 1).map(at));
}

/** Learns the A and B of partial fractions from the line that brings them in, as a scene for the lines after it. */
export function constantsJudge(scenes: Scene[], variable: string): Judge {
  let known: string[] = [];
  return ({ readings: [statement] }, _, head) => {
    const [part] = statement.parts;
    const [left, right] = [head ?? part.sides[0], lastSide(part)];
    const letters = variablesOf(left, right).filter((name) => name !== variable);
    const isNew =
      letters.length > 1 && letters.every((name) => /^[A-E]$/.test(name)) && !within(letters, known);
    if (!isNew || !mentions(left, variable) || hasOp(left, 'integral', 'call') || hasOp(right, 'integral'))
      return undefined;
    const { cases, complete } = matchingConstants(left, right, variable);
    const [only, other] = cases;
    if (!complete || !only || other) return undefined;
    known = letters;
    scenes.push(
      { formulas: new Formulas(variable).with(Object.fromEntries(only)) },
      { formulas: new Formulas(), cases, firm: true },
    );
    return FOLLOWS;
  };
}

/** The first judge that has something to say. Every one is asked, since each keeps track of the working. */
export const firstOf =
  (...judges: (Judge | undefined)[]): Judge =>
  (claim, leeway, head) =>
    judges.map((judge) => judge?.(claim, leeway, head)).find(Boolean);
