import { node, symbol, variablesOf, type Expr } from '../expr/tree';
import type { Reader } from './atoms';
import { readExpression } from './expression';
import { holds, spell, splitAt, Unreadable, type Token } from './tokens';

export type Relation = '=' | '\\approx' | '\\ne' | '<' | '>' | '\\le' | '\\ge';
const RELATIONS: readonly string[] = ['=', '\\approx', '\\ne', '<', '>', '\\le', '\\ge'];

/** `a = b = c`, `-1 < x < 3`, or a lone expression. There is one relation fewer than sides. */
export interface Part {
  sides: [Expr, ...Expr[]];
  relations: Relation[];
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

export const isRelation = (token: Token): boolean => token.type === 'sign' && RELATIONS.includes(token.text);
export const isEquality = (relation: Relation): boolean => relation === '=' || relation === '\\approx';
export const lastSide = (part: Part): Expr => part.sides.at(-1) ?? part.sides[0];
export const sidesOf = (statement: Statement): Expr[] => statement.parts.flatMap((part) => part.sides);
export const unknownsOf = (statement: Statement): string[] => variablesOf(...sidesOf(statement));
export const relationsOf = (statement: Statement): Relation[] =>
  statement.parts.flatMap((part) => part.relations);
export const isEquation = (statement: Statement): boolean =>
  statement.parts.every(({ relations }) => relations.length > 0 && relations.every(isEquality));
export const isInequality = (statement: Statement): boolean =>
  relationsOf(statement).some((relation) => !isEquality(relation) && relation !== '\\ne');
export const equation = (left: Expr, right: Expr): Part => ({ sides: [left, right], relations: ['='] });
export const statementOf = (part: Part): Statement => ({ parts: [part], joiner: 'or' });
/** Zero where the part's first and last sides are equal. */
export const residualOf = (part: Part): Expr => node('sub', part.sides[0], lastSide(part));

export function linksOf({ sides, relations }: Part): { left: Expr; right: Expr; relation: Relation }[] {
  return relations.map((relation, at) => ({
    relation,
    left: sides[at] ?? sides[0],
    right: sides[at + 1] ?? sides[0],
  }));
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

type Options = Omit<Reader, 'read' | 'sign'>;

const isComma = (token: Token): boolean => token.text === ',';
const listIn = (token: Token | undefined): Token[][] =>
  token?.type === 'group' ? splitAt(token.tokens, isComma) : [];

/** Intervals, sets and `(x, y) = (3, 4)`. */
function readCollection(
  tokens: readonly Token[],
  read: (tokens: readonly Token[]) => Expr,
): Part[] | undefined {
  const last = tokens.at(-1);
  const items = listIn(last);
  const [first, relation] = tokens;
  if (!last || !first || (items.length < 2 && last.text !== '\\{\\}')) return undefined;
  if (tokens.length === 3 && relation?.text === '=' && listIn(first).length === items.length) {
    return listIn(first).map((name, at) => equation(read(name), read(items[at] ?? [])));
  }
  const named = tokens.length === 3 && relation?.text === '\\in';
  if (!named && tokens.length > 1) return undefined;
  const variable = named ? read([first]) : symbol(UNNAMED);
  if (last.text === '\\{\\}') return items.map((item) => equation(variable, read(item)));
  const [lower = [], upper = []] = items;
  if (items.length > 2) return undefined;
  const part: Part = { sides: [variable], relations: [] };
  if (spell(lower) !== '-\\infty') {
    part.sides.unshift(read(lower));
    part.relations.push(last.text.startsWith('[') ? '\\le' : '<');
  }
  if (!/^\+?\\infty$/.test(spell(upper))) {
    part.sides.push(read(upper));
    part.relations.push(last.text.endsWith(']') ? '\\le' : '<');
  }
  return [part];
}

/** Words on the left of `=` name a quantity: "Area = 3 × 4". */
function nameIn(tokens: readonly Token[]): Expr | undefined {
  const text = spell(tokens);
  const isName = tokens.every((token) => token.type === 'words') || /^(?:[KP]E|[LR]HS)$/.test(text);
  return isName && text ? symbol(`\\text{${text.replace(/[^\p{L}]/gu, '')}}`) : undefined;
}

function readParts(tokens: readonly Token[], options: Options): Part[] {
  const signs = holds(tokens, ({ text }) => text === '\\pm' || text === '\\mp')
    ? ([1, -1] as const)
    : ([1] as const);
  return signs.flatMap((sign) => {
    const read = (side: readonly Token[]): Expr => readExpression(side, { ...options, sign });
    const relations = tokens.filter(isRelation).map((token) => token.text as Relation);
    const side = (run: Token[], at: number): Expr =>
      (at === 0 && relations.length > 0 && nameIn(run)) || read(run);
    return (
      readCollection(tokens, read) ?? [
        { sides: splitAt(tokens, isRelation).map(side) as Part['sides'], relations },
      ]
    );
  });
}

export const isJoiner = (token: Token): boolean =>
  isComma(token) || (token.type === 'words' && /^(?:or|and)$/i.test(token.text));

export function readStatement(tokens: readonly Token[], options: Options): Statement {
  const lead = tokens[0] && isRelation(tokens[0]) ? (tokens[0].text as Relation) : undefined;
  const runs = splitAt(tokens.slice(lead ? 1 : 0), isJoiner).filter((run) => run.length > 0);
  const [first, ...others] = runs.flatMap((run) => readParts(run, options));
  if (!first) throw new Unreadable();
  const inherit = (part: Part): Part => {
    // In "x = 2 or -3" the second value belongs to x too.
    if (part.relations.length === 0 && first.relations[0] && isEquality(first.relations[0])) {
      return { sides: [first.sides[0], part.sides[0]], relations: [first.relations[0]] };
    }
    const named = first.sides.find((side) => side.op === 'symbol');
    const sides = part.sides.map((side) =>
      named && side.op === 'symbol' && side.name === UNNAMED ? named : side,
    );
    return { ...part, sides: sides as Part['sides'] };
  };
  const word = tokens.find((token) => isJoiner(token) && !isComma(token))?.text.toLowerCase();
  const joiner = word === 'or' || word === 'and' ? word : runs.length > 1 ? 'comma' : 'or';
  return { parts: [first, ...others.map(inherit)], joiner, lead };
}
