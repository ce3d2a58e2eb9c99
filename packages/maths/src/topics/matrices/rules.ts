import type { Context } from '../../context/context';
import type { Formulas } from '../../context/formulas';
import { exact } from '../../expr/build';
import { evaluate, near } from '../../expr/evaluate';
import {
  entryOf,
  hasMatrix,
  identity,
  isSquare,
  isVector,
  matrixOf,
  workOutMatrices,
} from '../../expr/matrices';
import { rootsOf } from '../../expr/roots';
import {
  isConstant,
  node,
  num,
  operands,
  partsOf,
  symbol,
  variablesOf,
  type Expr,
  type MatrixNode,
} from '../../expr/tree';
import { equation, lastSide, sidesOf } from '../../read/statement';
import { equationModel } from '../core/equations';
import { expressionsOf, givensOf, numberAfter } from '../core/givens';
import type { Assessment, Model, Rule, Said, Scene } from '../core/model';
import { called, quantityModel, questionOf } from '../core/quantities';
import { solutionsTarget } from '../core/solutions';
import { OPEN, valueTarget } from '../core/targets';
import { vectors } from './vectors';

const LAMBDA = symbol('\\lambda');
const inverseOf = (matrix: Expr): Expr => workOutMatrices(node('pow', matrix, num(-1)));

/** The problem's first square matrix, and its names with I and a name for an unnamed matrix. */
function squareOf(context: Context): { matrix: MatrixNode; formulas: Formulas } | undefined {
  const { formulas } = givensOf(context);
  const all = context.stated
    .flatMap(({ statement }) => sidesOf(statement))
    .flatMap(partsOf)
    .filter(isSquare);
  const named = /\bof (?:the matrix )?([A-Z])\b/.exec(questionOf(context))?.[1];
  const chosen = named && formulas.has(named) ? formulas.expand(symbol(named)) : all[0];
  if (!chosen || !isSquare(chosen)) return undefined;
  const unnamed = formulas.names().length === 0 && all.length === 1 ? { A: chosen, M: chosen } : {};
  return { matrix: chosen, formulas: formulas.with({ I: identity(chosen.columns), ...unnamed }) };
}

function eigenvalues(context: Context): Model | undefined {
  const { matrix, formulas } = (/eigen|characteristic/i.test(context.ask) && squareOf(context)) || {};
  if (!matrix || !formulas || !isConstant(matrix)) return undefined;
  const shifted = (by: Expr): Expr => node('sub', matrix, node('mul', by, identity(matrix.columns)));
  const all = rootsOf(workOutMatrices(node('det', shifted(LAMBDA))), '\\lambda');
  const chosen = /eigenvector\b/i.test(context.ask)
    ? numberAfter('eigenvalue|corresponding to|for', context)
    : undefined;
  const roots = all.filter((root) => chosen === undefined || near(root, chosen) || root === chosen);
  const cases = roots.map((root) => new Map([['\\lambda', exact(root)]]));
  const directions = roots.flatMap((root) => {
    const adjugate = workOutMatrices(node('adj', shifted(exact(root))));
    const columns =
      adjugate.op === 'matrix'
        ? Array.from({ length: matrix.columns }, (_, column) =>
            Array.from({ length: matrix.columns }, (__, row) => evaluate(entryOf(adjugate, row, column))),
          )
        : [];
    return columns.filter((column) => Math.hypot(...column) > 1e-9).slice(0, 1);
  });
  const along = (letters: string[]): Scene => ({
    formulas,
    cases: directions.map(
      (entries) => new Map(entries.map((entry, at) => [letters[at] ?? '', exact(entry)])),
    ),
  });
  const isAlong = (vector: Expr, direction: number[]): boolean => {
    const entries = isVector(vector) ? vector.args.map((entry) => evaluate(entry)) : [];
    const dot = entries.reduce((total, entry, at) => total + entry * (direction[at] ?? NaN), 0);
    return Math.abs(dot) > (1 - 1e-5) * Math.hypot(...entries) * Math.hypot(...direction);
  };
  const assess = (working: readonly Said[]): Assessment => {
    const stated = working
      .flatMap(
        (said) =>
          said.claim?.readings[0].parts.map((part) => ({ said, vector: workOutMatrices(lastSide(part)) })) ??
          [],
      )
      .filter(
        ({ vector }) =>
          isVector(vector) && isConstant(vector) && vector.args.some((entry) => evaluate(entry)),
      );
    const stray = stated.find(({ vector }) => !directions.some((direction) => isAlong(vector, direction)));
    if (stray)
      return {
        state: 'missed',
        by: stray.said,
        evidence: { rule: 'differs from the problem', subject: 'the direction of an eigenvector' },
      };
    return directions.every((direction) => stated.some(({ vector }) => isAlong(vector, direction)))
      ? { state: 'met', by: stated.map(({ said }) => said) }
      : OPEN;
  };
  const isComplete = roots.length === matrix.columns;
  const wantsVectors = /eigenvector/i.test(context.ask);
  return {
    scenes: [
      { formulas, cases, firm: roots.length > 0, fixes: formulas.has },
      ...[
        ['x', 'y', 'z'],
        ['x_1', 'x_2', 'x_3'],
        ['v_1', 'v_2', 'v_3'],
        ['a', 'b', 'c'],
      ].map(along),
    ],
    targets:
      chosen !== undefined && directions.length === 1
        ? [{ assess }]
        : /eigenvector (?:for|corresponding to) the (?:larg|small)|polynomial/i.test(context.ask) ||
            roots.length === 0 ||
            (wantsVectors && !isComplete)
          ? []
          : [solutionsTarget(['\\lambda'], cases, { certain: true }), ...(wantsVectors ? [{ assess }] : [])],
  };
}

const SOME_MATRICES = [
  [2, 1, 1, 3],
  [1, 4, -2, 5],
  [3, -1, 7, 2],
].map(([a = 0, b = 0, c = 0, d = 0]) =>
  matrixOf([
    [num(a), num(b)],
    [num(c), num(d)],
  ]),
);

/** AX = B or XA = B. With no numbers given, any matrices that do not commute will show a wrong order. */
function matrixEquation(context: Context): Model | undefined {
  const { formulas: given, equations } = givensOf(context);
  const [part, other] = equations;
  if (!part || other || part.sides[0].op !== 'mul') return undefined;
  const isAbstract =
    /matri/i.test(context.prose) &&
    !context.stated.some(({ statement }) => sidesOf(statement).some(hasMatrix));
  const letters = variablesOf(...part.sides).filter((name) => !given.has(name));
  const unknown =
    letters.length === 1 ? letters[0] : isAbstract ? letters.find((name) => /x/i.test(name)) : undefined;
  if (!unknown) return undefined;
  const formulas = given.with(
    Object.fromEntries(
      letters.filter((name) => name !== unknown).map((name, at) => [name, SOME_MATRICES[at]]),
    ),
  );
  const isUnknown = (expr: Expr): boolean => expr.op === 'symbol' && expr.name === unknown;
  const [first, second] = operands(part.sides[0]);
  const factor = formulas.expand(isUnknown(second) ? first : second);
  const right = formulas.expand(lastSide(part));
  if (!(isUnknown(first) || isUnknown(second)) || !isSquare(factor) || right.op !== 'matrix')
    return undefined;
  const value = workOutMatrices(
    isUnknown(second) ? node('mul', inverseOf(factor), right) : node('mul', right, inverseOf(factor)),
  );
  const all = formulas.with({
    [unknown]: value,
    I: identity(factor.columns),
    '\\text{det}': workOutMatrices(node('det', factor)),
  });
  const target = valueTarget(value, {
    names: called(unknown),
    formulas: isAbstract ? formulas : undefined,
    anyLetters: isAbstract,
  });
  return {
    scenes: [{ formulas: all, fixes: all.has }],
    targets: [isAbstract ? { assess: target.assess } : target],
  };
}

function matrixQuantities(context: Context): Model | undefined {
  const { matrix, formulas } = squareOf(context) ?? {};
  const { equations } = givensOf(context);
  if (!matrix || !formulas) {
    const hasOne = context.stated.some(({ statement }) =>
      sidesOf(statement)
        .flatMap(partsOf)
        .some((part) => part.op === 'matrix' && !isVector(part)),
    );
    return hasOne && equations.length === 0
      ? quantityModel(context, givensOf(context).formulas, [])
      : undefined;
  }
  const determinant = workOutMatrices(node('det', matrix));
  const named = formulas.with({ '\\text{det}': determinant });
  if (!isConstant(matrix) || equations.length > 0) {
    const isSingular =
      /singular|no inverse|not invertible|(?:equal to|is|be) (?:0|zero)/i.test(context.prose) &&
      !/non-?singular/i.test(context.prose);
    const all = isSingular ? [...equations, equation(determinant, num(0))] : equations;
    return (
      equationModel(context, { formulas: named, equations: all, understood: true }) ??
      quantityModel(context, named, [])
    );
  }
  const isPlain = expressionsOf(context).every(
    (expr) => expr.op === 'matrix' || expr.op === 'symbol' || expr.op === 'det' || expr.op === 'abs',
  );
  const ifPlain = (pattern: RegExp): RegExp | undefined =>
    isPlain && !/of [A-Z]{2}/.test(context.ask) ? pattern : undefined;
  const diagonal = Array.from({ length: matrix.columns }, (_, at) => entryOf(matrix, at, at));
  return quantityModel(context, formulas, [
    {
      asked: ifPlain(/determinant/i),
      names: called('D \\Delta', 'det|determinant'),
      value: determinant,
      sure: isPlain && givensOf(context).formulas.names().length < 2,
    },
    {
      asked: ifPlain(/inverse|invert/i),
      names: called('', 'inverse'),
      value: inverseOf(matrix),
      form: () => true,
    },
    {
      asked: ifPlain(/transpose/i),
      names: called('', 'transpose'),
      value: workOutMatrices(node('pow', matrix, symbol('T'))),
    },
    {
      asked: ifPlain(/trace/i),
      names: called('', 'trace'),
      value: diagonal.reduce((total, entry) => node('add', total, entry)),
    },
  ]);
}

export const MATRIX_RULES: Rule[] = [
  {
    name: 'eigenvalues',
    example: ['Find the eigenvalues of [[6, 2], [3, 1]]', '$\\lambda  = 0$ or $\\lambda  = 7$'],
    read: eigenvalues,
  },
  {
    name: 'matrix equation',
    example: ['Solve [[4, 1], [-1, 3]]x = (13, 26)', '$(1, 9)$'],
    read: matrixEquation,
  },
  {
    name: 'matrix arithmetic',
    example: ['Find the determinant of [[2, -2], [4, 3]]', '$14$'],
    read: matrixQuantities,
  },
  {
    name: 'vectors',
    example: ['Find the dot product of u = (3, 5, 2) and v = (-4, 3, 6)', '$15$'],
    read: vectors,
    byKeyword: true,
  },
];
