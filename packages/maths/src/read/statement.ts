import { node, replace, symbol, variablesOf, type Expr } from '../expr/tree';

/** "and" joins two relations inside one alternative of an "or". */
export type Relation = '=' | '\\approx' | '\\ne' | '<' | '>' | '\\le' | '\\ge' | 'and';

/** `a = b = c`, `-1 < x < 3`, or a lone expression. There is one relation fewer than sides. */
export interface Part {
  sides: [Expr, ...Expr[]];
  relations: Relation[];
  /** The line says that this value will not do. */
  rejected?: boolean;
}

export interface Statement {
  /** Each half of a ± is a part of its own. */
  parts: [Part, ...Part[]];
  joiner: 'or' | 'and' | 'comma';
  /** The relation that the line starts with, when it carries on from the line above. */
  lead?: Relation;
}

/** Stands for the variable in bare interval notation. */
export const UNNAMED = '?';

export const isOrder = (relation: Relation): boolean => ['<', '>', '\\le', '\\ge'].includes(relation);
export const isEquality = (relation: Relation): boolean => relation === '=' || relation === '\\approx';
export const lastSide = (part: Part): Expr => part.sides.at(-1) ?? part.sides[0];
export const sidesOf = (statement: Statement): Expr[] => statement.parts.flatMap((part) => part.sides);
export const unknownsOf = (statement: Statement): string[] => variablesOf(...sidesOf(statement));
export const relationsOf = (statement: Statement): Relation[] =>
  statement.parts.flatMap((part) => part.relations);
export const isEquation = (statement: Statement): boolean =>
  statement.parts.every(({ relations }) => relations.length > 0 && relations.every(isEquality));
export const isInequality = (statement: Statement): boolean => relationsOf(statement).some(isOrder);
export const equation = (left: Expr, right: Expr): Part => ({ sides: [left, right], relations: ['='] });
export const statementOf = (part: Part): Statement => ({ parts: [part], joiner: 'or' });
/** Zero where the part's first and last sides are equal. */
export const residualOf = (part: Part): Expr => node('sub', part.sides[0], lastSide(part));

export function linksOf({ sides, relations }: Part): { left: Expr; right: Expr; relation: Relation }[] {
  return relations
    .map((relation, at) => ({
      relation,
      left: sides[at] ?? sides[0],
      right: sides[at + 1] ?? sides[0],
    }))
    .filter(({ relation }) => relation !== 'and');
}

export function mapParts(statement: Statement, change: (part: Part) => Part): Statement {
  return { ...statement, parts: statement.parts.map(change) as Statement['parts'] };
}

export function mapSides(statement: Statement, change: (side: Expr) => Expr): Statement {
  return mapParts(statement, (part) => ({ ...part, sides: part.sides.map(change) as Part['sides'] }));
}

/** The letter that stands alone on one side of `x = ...` and is not on the other, with what it equals. */
export function subjectOf(part: Part): { name: string; value: Expr } | undefined {
  const ends = [part.sides[0], lastSide(part)] as const;
  for (const [alone, value] of [ends, [ends[1], ends[0]] as const]) {
    if (alone.op === 'symbol' && !variablesOf(value).includes(alone.name)) return { name: alone.name, value };
  }
  return undefined;
}

/** Gives bare interval notation its variable. */
export const named = (statement: Statement, variable: string): Statement =>
  mapSides(statement, (side) => replace(side, UNNAMED, symbol(variable)));
