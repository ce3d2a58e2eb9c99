import type { Context, Stated } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { FINDS, nameOf } from '../../context/wording';
import { evaluate } from '../../expr/evaluate';
import { hasMatrix, isVector } from '../../expr/matrices';
import {
  hasOp,
  isComplex,
  isConstant,
  literalOf,
  node,
  num,
  symbol,
  variablesOf,
  type Expr,
  type MatrixNode,
} from '../../expr/tree';
import { derivativeNamed } from '../../read/notation';
import { equation, isEquation, lastSide, linksOf, subjectOf, type Part } from '../../read/statement';

// The problem's maths, sorted by the part that it plays.

const TEMPLATE = /\b(?:form|formula for|written as|expressed as) $/i;
const GOAL = /\b(?:show|prove|verify|deduce|establish)\b(?! (?:all |your |each |the )?(?:work|step))[^.]*$/i;
/** The t = 0 of "when it next stops after t = 0". */
const LEFT_BEHIND = /\b(?:next|again|first)\b.* after $/i;
const HINTED_ROOT = /^,? (?:is|being) (?:an?|one) (?:root|solution|zero)/i;

const isBare = ({ statement: { parts } }: Stated): boolean =>
  parts.every(({ relations }) => relations.length === 0);
const isTemplate = ({ before }: Stated): boolean => TEMPLATE.test(before);

/** What is to be shown. It is no premise. */
export function goalOf({ stated, prose }: Context): Stated | undefined {
  const isShown = ({ place }: Stated): boolean => GOAL.test(prose.split(`⟨${place}⟩`)[0] ?? '');
  const shown = stated.filter(
    (one) => one.own && !isBare(one) && isShown(one) && !HINTED_ROOT.test(one.after),
  );
  return shown.find(({ before }) => !/\b(?:if|when|given(?: that)?|for|where) $/i.test(before));
}

export function statedEquations(context: Context): Stated[] {
  const goal = goalOf(context);
  return context.stated.filter(
    (one) =>
      isEquation(one.statement) &&
      one.statement.parts.length === 1 &&
      one !== goal &&
      !isTemplate(one) &&
      !LEFT_BEHIND.test(one.before) &&
      !HINTED_ROOT.test(one.after) &&
      !(
        /\b(?:root|solution) (?:is |at )?$/.test(one.before) &&
        isConstant(lastSide(one.statement.parts[0])) &&
        subjectOf(one.statement.parts[0])
      ),
  );
}

export const equationsOf = (context: Context): Part[] =>
  statedEquations(context).flatMap(({ statement }) =>
    linksOf(statement.parts[0]).map(({ left, right }) => equation(left, right)),
  );

/** The maths that is neither an equation nor a form to put the answer in. */
export const expressionsOf = ({ stated }: Context): Expr[] =>
  stated
    .filter((one) => isBare(one) && !isTemplate(one))
    .flatMap(({ statement }) => statement.parts.map(lastSide));

/** The AB of "find AB", or the 3A of "find 3A", which look like words until the letters have values. */
function productsInWords(context: Context): Expr[] {
  const names = definitionsOf(context).flatMap(({ name, value }) =>
    (hasMatrix(value) && !isVector(value)) || isComplex(value) ? [name] : [],
  );
  const words = context.ask.match(/(?<![\w⟨])(?:\d+[A-Za-z]{1,3}|[A-Za-z]{2,3})(?![\w⟩])/g) ?? [];
  return words.flatMap((word) => {
    const [, factor, letters = ''] = /^(\d*)(.*)$/.exec(word) ?? [];
    const factors = [...(factor ? [num(Number(factor))] : []), ...[...letters].map(symbol)];
    return [...letters].every((letter) => names.includes(letter))
      ? [factors.reduce((product, next) => node('mul', product, next))]
      : [];
  });
}

/** The expressions that the part asks for: all of them, or those after its "find". */
export function askedExpressions(context: Context): Expr[] {
  const { stated, prose } = context;
  const finds = prose.search(new RegExp(FINDS, 'i'));
  const bare = stated.filter(
    (one) => isBare(one) && !isTemplate(one) && !literalOf(one.statement.parts[0].sides[0]),
  );
  const own = bare.some((one) => one.own) ? bare.filter((one) => one.own) : bare;
  const after = own.filter(({ place }) => prose.indexOf(`⟨${place}⟩`) > finds);
  const written = (after.length > 0 ? after : own).flatMap(({ statement }) => statement.parts.map(lastSide));
  const products = productsInWords(context);
  return products.length > 0 ? [...products, ...written.filter((expr) => expr.op !== 'matrix')] : written;
}

/** The letters that the part names by themselves, as in "find a and b". */
export function askedLetters({ ask }: Context): string[] {
  const words = ask
    .slice(Math.max(0, ask.search(new RegExp(`${FINDS}|solve|for wh`, 'i'))))
    .replace(/in terms of.*/, '');
  const letters = [...words.matchAll(/(?<![\w'\\])(?:[A-Za-z]\d?|[α-ω]|\\[a-z]+)(?![\w'])(?!-axis)/g)];
  return letters
    .filter(
      ({ 0: letter, index }) =>
        !/^[aAI]$/.test(letter) ||
        !/^ (?!and|if|when|for|in|given|such|so)[a-z]{2}/.test(words.slice(index + 1)),
    )
    .map(([letter]) => nameOf(letter));
}

export interface Definition {
  name: string;
  value: Expr;
  /** The x of f(x). */
  parameter?: string;
}

/** `f(x) = ...` or `y = ...`. */
export function definitionIn(part: Part): Definition | undefined {
  const [left] = part.sides;
  const value = lastSide(part);
  if ((left.op !== 'symbol' && left.op !== 'call') || variablesOf(value).includes(left.name))
    return undefined;
  if (left.op === 'symbol') return { name: left.name, value };
  const [parameter] = left.args;
  const defines =
    parameter.op === 'symbol' && variablesOf(value).includes(parameter.name) && !hasOp(value, 'call');
  return defines ? { name: left.name, value, parameter: parameter.name } : undefined;
}

export const definitionsOf = (context: Context): Definition[] =>
  equationsOf(context).flatMap((part) => definitionIn(part) ?? []);

/** The problem's functions, matrices and complex numbers, and the equations that are left to hold between them. */
export function givensOf(context: Context, variable?: string): { formulas: Formulas; equations: Part[] } {
  const formulas = new Formulas(variable);
  const equations = equationsOf(context).filter((part) => {
    const { name, value, parameter } = definitionIn(part) ?? {};
    const isObject =
      value &&
      (parameter ||
        hasMatrix(value) ||
        (isComplex(value) &&
          (isConstant(value) || (/^[zw]$/.test(name ?? '') && variablesOf(value).length === 2))));
    if (!name || !isObject || formulas.names().includes(name) || derivativeNamed(name)) return true;
    formulas.define(name, value, parameter);
    return false;
  });
  return { formulas, equations };
}

/** The points and vectors, named or not, in their order. */
export function pointsOf({ stated }: Context): { name?: string; at: MatrixNode }[] {
  return stated.flatMap(({ statement }) =>
    statement.parts.flatMap((part) => {
      const [first] = part.sides;
      const at = new Formulas().expand(lastSide(part));
      return isVector(at) && part.sides.length < 3
        ? [{ name: first.op === 'symbol' ? first.name : undefined, at }]
        : [];
    }),
  );
}

export const NUMBER = String.raw`(?:⟨\d+⟩|-?\d+(?:\.\d+)?(?:/\d+)?|-?π|pi\b|infinity|∞|e\b)`;

/** The value of something that `NUMBER` matched in the prose. */
export function valueOfWord(word: string | undefined, { stated }: Context): Expr | undefined {
  const place = /⟨(\d+)⟩/.exec(word ?? '')?.[1];
  if (place) return stated.find((one) => String(one.place) === place)?.statement.parts[0].sides.at(-1);
  const named = { π: Math.PI, '-π': -Math.PI, pi: Math.PI, e: Math.E }[word ?? ''];
  if (/inf|∞/.test(word ?? '')) return { op: 'constant', name: 'infinity', value: Infinity };
  const [above = NaN, below = 1] = word?.split('/').map(Number) ?? [];
  const value = named ?? above / below;
  return Number.isNaN(value) ? undefined : num(value);
}

export function numberAfter(pattern: string, context: Context): number | undefined {
  const value = valueOfWord(
    new RegExp(`(?:${pattern}) ?(${NUMBER})`, 'i').exec(context.prose)?.at(-1),
    context,
  );
  return value && isConstant(value) ? evaluate(value) : undefined;
}
