import { symbol, type Expr } from '../expr/tree';
import { readUnit } from '../expr/units';
import { readExpression } from './expression';
import type { Reader } from './reader';
import { equation, isEquality, UNNAMED, type Part, type Relation, type Statement } from './statement';
import { holds, isComma, isLetter, isWords, sign, spell, splitAt, Unreadable, type Token } from './tokens';

type Options = Omit<Reader, 'read' | 'sign'>;
type Read = (tokens: readonly Token[]) => Expr;

const RELATIONS: readonly string[] = ['=', '\\approx', '\\ne', '<', '>', '\\le', '\\ge'];
/** Put before a value that the line rejects. */
export const REJECTED = 'rejected';

export const isRelation = (token: Token): boolean => token.type === 'sign' && RELATIONS.includes(token.text);
const isOr = ({ text }: Token): boolean => /^(?:or|\\cup)$/i.test(text);
const isAnd = (token: Token): boolean => isWords(token) && /^and$/i.test(token.text);
export const isJoiner = (token: Token): boolean => isComma(token) || isOr(token) || isAnd(token);

/** Intervals, and sets of values. */
function readCollection(tokens: readonly Token[], read: Read, { notation }: Options): Part[] | undefined {
  const [first, relation] = tokens;
  const last = tokens.at(-1);
  if (!first || last?.type !== 'group') return undefined;
  const items = splitAt(last.tokens, isComma);
  const isSet = last.text === '\\{\\}';
  const named = tokens.length === 3 && (relation?.text === '\\in' || (isSet && relation?.text === '='));
  if (!named && tokens.length > 1) return undefined;
  const variable = named ? read([first]) : symbol(UNNAMED);
  if (isSet)
    return named || items.length > 1 ? items.map((item) => equation(variable, read(item))) : undefined;
  const [lower = [], upper = []] = items;
  const isPair = /^(?:\(\)|\[\])$/.test(last.text) && !spell(last.tokens).includes('\\infty');
  if (items.length !== 2 || (isPair && !named && (!notation.intervals || holds(lower, isComma))))
    return undefined;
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

/** Handwriting has no upright letters and no spaces, so the N of 6N may be a unit or a variable. */
function withTrailingUnit(sides: readonly Token[][], { notation, choose }: Options): Token[][] {
  const side = sides.at(-1) ?? [];
  const end = side.length - (side.at(-2)?.text === '^' ? 2 : 0);
  const start = side.slice(0, end).findLastIndex((token) => !isLetter(token)) + 1;
  const [value, letters] = [side.slice(0, start), side.slice(start, end)];
  const isVariable = (token: Token): boolean =>
    isLetter(token) && !['e', notation.imaginary].includes(token.text);
  const before = value.at(-1);
  if (!before || letters.length === 0 || holds(value, isVariable)) return [...sides];
  if (before.type === 'sign' && !/^(?:\\pi|°)$/.test(before.text)) return [...sides];
  const name = spell(letters);
  const unit = /^(?:[NJWVAKCFHTLmsgh]|[a-zA-Z\\]{2,})$/.test(name) && readUnit(spell(side.slice(start)));
  if (!unit) return [...sides];
  const others = sides.slice(0, -1);
  const afterNumbers = others.length > 1 && !holds(others.at(-1) ?? [], isVariable);
  const besideUnits = others.some(
    (other) => holds(other, ({ type }) => type === 'unit') && !holds(other, isVariable),
  );
  const standsAlone = letters.every(({ text }) => notation.variables.has(text));
  const likely =
    besideUnits ||
    name === 'rad' ||
    (Boolean(notation.physical) && name !== 'g' && (afterNumbers || !standsAlone));
  if (!likely && !notation.physical && (others[0]?.length ?? 0) > 3) return [...sides];
  return likely === choose('other meaning of the last letters')
    ? [...sides]
    : [...others, [...value, { type: 'unit', text: unit.name, unit }]];
}

/** A(1, 2) names a point. */
function withPointNamed(tokens: readonly Token[], { notation }: Options): readonly Token[] {
  const [name, place, more] = tokens;
  const isPoint = place?.type === 'group' && place.text === '()' && place.tokens.some(isComma);
  const isChoice = notation.counts && /^[CP]$/.test(name?.text ?? '');
  return name && /^[A-Z]$/.test(name.text) && isPoint && !more && !isChoice
    ? [name, sign('='), place]
    : tokens;
}

function readParts(run: readonly Token[], options: Options): Part[] {
  const rejected = run[0]?.text === REJECTED;
  const tokens = withPointNamed(run.slice(rejected ? 1 : 0), options);
  const [only, more] = tokens;
  if (only?.type === 'group' && !more && only.tokens.some(isRelation)) {
    // {x : x > 3}, or a bracket round some relations.
    const { parts, joiner } = readStatement(
      splitAt(only.tokens, ({ text }) => /^[:|]$/.test(text)).at(-1) ?? [],
      options,
    );
    return joiner === 'or' ? parts : [conjunction(parts)];
  }
  const signs = holds(tokens, ({ text }) => text === '\\pm' || text === '\\mp')
    ? ([1, -1] as const)
    : ([1] as const);
  return signs.flatMap((half) => {
    const read: Read = (side) => readExpression(side, { ...options, sign: half });
    const relations = tokens.filter(isRelation).map((token) => token.text as Relation);
    const parts = readCollection(tokens, read, options) ?? [
      { sides: withTrailingUnit(splitAt(tokens, isRelation), options).map(read) as Part['sides'], relations },
    ];
    return rejected ? parts.map((part) => ({ ...part, rejected })) : parts;
  });
}

export function conjunction(parts: readonly Part[]): Part {
  if (parts.length === 0 || parts.some(({ relations }) => relations.length === 0)) throw new Unreadable();
  return parts.reduce((all, next) => ({
    sides: [...all.sides, ...next.sides],
    relations: [...all.relations, 'and', ...next.relations],
  }));
}

/** In "x = 2 or -3" the second value belongs to x too, and so does the second interval of a union. */
function withSubjects(parts: readonly Part[]): Part[] {
  let [source] = parts;
  return parts.map((part) => {
    const relation = source?.relations[0];
    if (source && part.relations.length === 0 && relation && isEquality(relation))
      return { ...part, sides: [source.sides[0], part.sides[0]], relations: [relation] };
    const named = source?.sides.find((side) => side.op === 'symbol');
    const sides = part.sides.map((side) =>
      named && side.op === 'symbol' && side.name === UNNAMED ? named : side,
    );
    source = { ...part, sides: sides as Part['sides'] };
    return source;
  });
}

export function readStatement(line: readonly Token[], options: Options): Statement {
  const lead = line[0] && isRelation(line[0]) ? (line[0].text as Relation) : undefined;
  const tokens = line.slice(lead ? 1 : 0);
  const partsOf = (some: readonly Token[]): Part[] =>
    splitAt(some, isJoiner).flatMap((run) => (run.length > 0 ? readParts(run, options) : []));
  const isNested = tokens.some(isOr) && tokens.some(isAnd) && !tokens.some(({ text }) => text === '=');
  const [first, ...others] = withSubjects(
    isNested ? splitAt(tokens, isOr).map((some) => conjunction(partsOf(some))) : partsOf(tokens),
  );
  if (!first) throw new Unreadable();
  const joiner = tokens.some(isOr)
    ? 'or'
    : tokens.some(isAnd)
      ? 'and'
      : tokens.some(isComma)
        ? 'comma'
        : 'or';
  return { parts: [first, ...others], joiner, lead };
}
