import { sameShape } from '../expr/matrices';
import { isConstant, keyOf } from '../expr/tree';
import { MATHS_LIMITS, spend } from '../limits';
import { parse, type Tree } from '../syntax/parse';
import { clausesOf, type Remarks } from './clauses';
import { removeLabels, type Unlabelled } from './labels';
import { notationOf, type Notation, type Setting } from './notation';
import { isRelation, readStatement } from './relations';
import {
  equation,
  isEquality,
  sidesOf,
  statementOf,
  unknownsOf,
  type Part,
  type Statement,
} from './statement';
import { holds, isLetter, tokensOf, Unreadable, type Choose, type Doubt, type Token } from './tokens';

/** One claim of a line. */
export interface Claim extends Remarks {
  /** The likeliest first. */
  readings: [Statement, ...Statement[]];
  numbered?: boolean;
  /** Some other maths on its line could not be read. */
  besideUnread?: boolean;
}

/** A line as it is parsed, before the page's notation is known. */
export interface Written extends Unlabelled {
  trees: Tree[];
  /** Those of the likeliest tree. */
  tokens: Token[];
}

/** A division with a remainder, a time of day or a congruence: nothing in them is read as it looks. */
const NOT_ALGEBRA = /\d ?[rR] ?\d|\d:\d\d|\\(?:prod|[pb]?mod|cancel)|\bmod\b/;
const TYPOGRAPHY: [RegExp, string][] = [
  [/\\(?:[bB]igg?[lr]?|displaystyle|limits)(?![A-Za-z])/g, ''],
  [/\\[lr]?vert(?![A-Za-z])/g, '|'],
  [/\\degree/g, '°'],
  [/(?<=\d)\{,\}(?=\d)/g, ','],
  [/\|\|([^|]{1,30})\|\|/g, '|$1|'],
];
const RECURRING = /(\d*\.\d*)\\(?:overline|bar|dot)\{(\d+)\}/g;
/** 2,5 or 0,125, but neither 1,200 nor the list 1,2,3. */
const DECIMAL_COMMA = /(?<![\d.,(])(?:0,\d+|\d+,(?:\d{1,2}|\d{4,}))(?![\d.,)\]])/;

function tokensOrNone(tree: Tree | undefined, choose: Choose = () => false): Token[] {
  try {
    return tree ? tokensOf(tree, choose) : [];
  } catch (error) {
    if (error instanceof Unreadable) return [];
    throw error;
  }
}

export function write(line: string): Written {
  if (line.length > MATHS_LIMITS.lineLength) return { ...removeLabels(''), trees: [], tokens: [] };
  spend(100 + 30 * line.length);
  const unlabelled = removeLabels(line);
  const text = TYPOGRAPHY.reduce(
    (rest, [pattern, plain]) => rest.replace(pattern, plain),
    unlabelled.text,
  ).replace(RECURRING, (_, start: string, cycle: string) => start + cycle.repeat(18));
  const texts = /\d,\d/.test(text) ? [text, text.replace(/(?<=\d),(?=\d)/g, '.')] : [text];
  const isList = /^[a-zθ] ?= ?-?\d,\d$|\d\.\d/.test(text);
  if (DECIMAL_COMMA.test(text) && !isList)
    texts.reverse().splice(/[\w)] ?[+*×÷:·-] ?\d|\d\(/.test(text) ? 1 : 2);
  const trees = NOT_ALGEBRA.test(text) ? [] : texts.flatMap(parse);
  return { ...unlabelled, trees, tokens: tokensOrNone(trees[0]) };
}

export const notationFor = (lines: readonly (Written | undefined)[], setting?: Setting): Notation =>
  notationOf(
    lines.map((line) => line?.tokens ?? []),
    setting,
  );

const isUnit = (token: Token): boolean => token.type === 'unit';

/** "2 m + 3 = 7" has a variable where the page solves for m, while "s = 5 m" ends in a unit. */
function weighUnits({ trees, tokens }: Written, notation: Notation): Tree[] {
  const isVariable = (token: Token): boolean => notation.variables.has(token.text.replace(/\^.*/, ''));
  if (!holds(tokens, isUnit) || holds(tokens, (token) => isUnit(token) && !isVariable(token))) return trees;
  const [last] = tokens.slice(-1);
  const statesQuantity =
    last &&
    isUnit(last) &&
    !holds(tokens.slice(0, -1), isUnit) &&
    (isLetter(tokens[0] as Token) || isRelation(tokens[0] as Token) || notation.physical);
  const unitless = statesQuantity ? undefined : trees.find((tree) => !holds(tokensOrNone(tree), isUnit));
  return unitless ? [unitless, ...trees.filter((tree) => tree !== unitless)] : trees;
}

/** `(x, y) = (6, 4)` is an equation for each entry. */
function byEntry(part: Part): Part[] {
  const [left, right, more] = part.sides;
  if (more || left.op !== 'matrix' || right?.op !== 'matrix' || !sameShape(left, right) || isConstant(left))
    return [part];
  return left.args.map((entry, at) => equation(entry, right.args[at] ?? entry));
}

/** "a = 1, b = 2" makes two claims, while "x = 1, x = 2" makes one. "x = 2, x > 0" makes a claim and a condition. */
function separate(statement: Statement, remarks: Remarks): Claim[] {
  const entries = statement.parts.length === 1 ? byEntry(statement.parts[0]) : [];
  if (entries.length > 1)
    return separate({ ...statement, parts: entries as Statement['parts'], joiner: 'and' }, remarks);
  const alone = statement.parts.map(statementOf);
  const conditions = alone.filter(({ parts }) => !parts[0].relations.every(isEquality));
  const [first, ...others] = statement.parts.filter(({ relations }) => relations.every(isEquality));
  if (first && conditions.length > 0 && statement.joiner !== 'or') {
    return [
      ...conditions.map((condition): Claim => ({ readings: [condition], assumed: true })),
      ...separate({ ...statement, parts: [first, ...others] }, { ...remarks, rejecting: true }),
    ];
  }
  const subjects = Object.values(
    statement.parts.reduce<Record<string, Part[]>>((groups, part) => {
      (groups[keyOf(part.sides[0])] ??= []).push(part);
      return groups;
    }, {}),
  );
  const isList =
    (statement.joiner !== 'or' || statement.parts.length > 3) &&
    (unknownsOf(statement).length > 1 ||
      statement.parts.every(({ sides }) => sides.length > 1 && sides.every(isConstant)));
  if (!isList || statement.lead || subjects.length === 1) return [{ ...remarks, readings: [statement] }];
  return subjects.map((parts, at) => ({
    ...remarks,
    readings: [{ parts: parts as Statement['parts'], joiner: 'or' }],
    assumed: remarks.assumed && (at === 0 || /\blet\b/.test(remarks.lead ?? '')),
    numbered: parts[0]?.sides[0].op !== 'symbol',
  }));
}

function readOnce(tree: Tree, notation: Notation, choose: Choose): Claim[] | undefined {
  let besideUnread = false;
  const claims = clausesOf(tokensOrNone(tree, choose)).flatMap(({ tokens, ...remarks }) => {
    try {
      return separate(readStatement(tokens, { notation, choose }), remarks);
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      spend(2000);
      besideUnread ||= tokens.some(isRelation) || !remarks.lead;
      return [];
    }
  });
  if (claims.length === 0 && (besideUnread || tree.length > 4 * MATHS_LIMITS.bracketDepth)) return undefined;
  return besideUnread ? claims.map((claim) => ({ ...claim, besideUnread })) : claims;
}

const signatureOf = (statement: Statement): string => sidesOf(statement).map(keyOf).join(';');

/** The doubts that the page or the line settles. */
function ruledOut({ text, tokens }: Written, { angleUnit, complex }: Notation): Doubt[] {
  const mayBeInRadians =
    /π|pi|rad/.test(text) || (/°|\\circ/.test(text) && !holds(tokens, isLetter) && !/sin|cos|tan/.test(text));
  const calculates = tokens.some(
    (token, at) =>
      at > 0 && /^(?:[+-]|\\times|\\frac|\*)$/.test(token.text) && !isRelation(tokens[at - 1] as Token),
  );
  return [
    ...(angleUnit === 'degrees' && !mayBeInRadians ? (['other angle unit'] as const) : []),
    ...(complex ? (['other meaning of i'] as const) : []),
    ...(calculates ? (['listing comma'] as const) : []),
  ];
}

/** The claims of a line, each with its plausible readings. Undefined when the line is not maths that we read. */
export function readLine(written: Written, notation: Notation): Claim[] | undefined {
  const versions: Claim[][] = [];
  for (const tree of written.tokens.length > 0 ? weighUnits(written, notation) : []) {
    // Each reading reveals the doubts that it met, and those are then tried the other way.
    const attempts: Doubt[][] = [[]];
    const met = new Set<Doubt>(ruledOut(written, notation));
    for (const taken of attempts) {
      if (versions.length >= MATHS_LIMITS.readingsPerLine) break;
      const claims = readOnce(tree, notation, (doubt) => {
        if (!met.has(doubt)) attempts.push(...attempts.map((earlier) => [...earlier, doubt]));
        met.add(doubt);
        return taken.includes(doubt);
      });
      if (claims) versions.push(claims);
      if (attempts.length > 4 * MATHS_LIMITS.readingsPerLine)
        attempts.length = 4 * MATHS_LIMITS.readingsPerLine;
    }
  }
  const likeliest = versions.find((version) => !version[0]?.besideUnread) ?? versions[0];
  return likeliest?.map((claim, at) => {
    const alike = [likeliest, ...versions.filter((version) => version.length === likeliest.length)];
    const readings = alike.flatMap((version) => version[at]?.readings ?? []);
    const unique = new Map(readings.map((reading) => [signatureOf(reading), reading]));
    return {
      ...claim,
      readings: [...unique.values()] as Claim['readings'],
      numbered: claim.numbered || written.numbered,
      rounded: written.rounded,
    };
  });
}
