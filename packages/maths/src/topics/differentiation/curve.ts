import type { Context } from '../../context/context';
import { Formulas } from '../../context/formulas';
import { negate, over } from '../../expr/build';
import { differentiate } from '../../expr/differentiate';
import { rootsOf } from '../../expr/roots';
import { hasOp, isConstant, num, partsOf, symbol, variablesOf, type Expr } from '../../expr/tree';
import { genericPoints } from '../../numeric/samples';
import type { Case } from '../../numeric/solveAll';
import { derivativeNamed } from '../../read/notation';
import { residualOf, sidesOf, type Part } from '../../read/statement';
import { definitionIn, definitionsOf, equationsOf, expressionsOf } from '../core/givens';
import type { Scene } from '../core/model';

/** What is to be differentiated. */
export interface Curve {
  kind: 'explicit' | 'parametric' | 'implicit';
  /** The letter that is differentiated, and the one that everything varies with. */
  name: string;
  variable: string;
  formulas: Formulas;
  /** dy/dx, and for an explicit curve its formula. */
  slope: Expr;
  body?: Expr;
  /** The equation of an implicit curve. */
  equation?: Part;
  scene: Scene;
}

const isRate = (name: string): boolean => derivativeNamed(name) !== undefined || name.startsWith('d ');

function variableOf(context: Context, body: Expr): string | undefined {
  const letters = variablesOf(body);
  const asked = context.stated
    .flatMap(({ statement }) => variablesOf(...sidesOf(statement)))
    .map((name) => derivativeNamed(name)?.over);
  const named = /respect to (\w)\b/.exec(context.prose)?.[1];
  return [named, ...asked, 'x', 't', '\\theta', letters.length === 1 ? letters[0] : ''].find(
    (name) => name && letters.includes(name),
  );
}

function explicit(
  context: Context,
  formulas: Formulas,
  name: string,
  written: Expr,
  parameter?: string,
): Curve | undefined {
  const body = formulas.expand(written);
  const variable = parameter ?? variableOf(context, body);
  if (!variable) return undefined;
  const aliases = ['y', 'f'].filter((alias) => !formulas.has(alias) && !variablesOf(body).includes(alias));
  const partials = (partial: string): Expr | undefined => {
    const letters = new RegExp(`^${name.replace(/\W/g, '.')}_([xyz]{1,2})$`).exec(partial)?.[1];
    return letters ? [...letters].reduce((value, letter) => differentiate(value, letter), body) : undefined;
  };
  const all = formulas.with(Object.fromEntries(aliases.map((alias) => [alias, body])), partials, variable);
  const fixes = (other: string): boolean =>
    isRate(other) ||
    definitionsOf(context).some((one) => one.name === other && variablesOf(one.value).some(isRate)) ||
    (other !== 'y' && formulas.names().includes(other) && context.notation.functions.has(other)) ||
    partials(other) !== undefined;
  return {
    kind: 'explicit',
    name,
    variable,
    formulas: all,
    body,
    slope: differentiate(body, variable),
    scene: { formulas: all, fixes },
  };
}

function implicit(equation: Part): Curve {
  const residual = residualOf(equation);
  const slope = negate(over(differentiate(residual, 'x'), differentiate(residual, 'y')));
  const formulas = new Formulas('x').define("y'", slope);
  const cases = [0.43, 1.19, 2.31, -0.77, 3.7, -2.9, 7.3].flatMap((x): Case[] => {
    const others = genericPoints(variablesOf(residual))[0];
    return rootsOf(residual, 'y', { ...others, x })
      .slice(-1)
      .map((y) => new Map(Object.entries({ ...others, x, y }).map(([name, value]) => [name, num(value)])));
  });
  return {
    kind: 'implicit',
    name: 'y',
    variable: 'x',
    formulas,
    slope,
    equation,
    scene: { formulas, cases: cases.slice(0, 4), sampled: true, firm: true },
  };
}

export function curveOf(context: Context): Curve | undefined {
  const equations = equationsOf(context);
  const definitions = equations
    .flatMap((part) => definitionIn(part) ?? [])
    .filter(({ name, value }) => !isConstant(value) && !isRate(name) && !hasOp(value, 'matrix'));
  const formulas = new Formulas();
  for (const { name, value, parameter } of definitions.toReversed()) formulas.define(name, value, parameter);
  const [x, y] = ['x', 'y'].map((name) => definitions.find((one) => one.name === name)?.value);
  const [parameter] = x && y ? variablesOf(x).filter((name) => variablesOf(y).includes(name)) : [];
  if (x && y && parameter) {
    const all = formulas.with({}, undefined, parameter);
    const slope = over(differentiate(y, parameter), differentiate(x, parameter));
    return {
      kind: 'parametric',
      name: 'y',
      variable: parameter,
      formulas: all,
      slope,
      scene: { formulas: all, fixes: isRate },
    };
  }
  const written = expressionsOf(context)
    .flatMap(partsOf)
    .find(({ op }) => op === 'derivative');
  if (written?.op === 'derivative') {
    const inner = partsOf(written).findLast((part) => part.op === 'derivative');
    const [body = written, variable] = inner?.op === 'derivative' ? inner.args : [];
    return explicit(context, formulas, 'y', body, variable?.op === 'symbol' ? variable.name : undefined);
  }
  const [main] = definitions.filter(
    ({ name }) =>
      name !== 'x' ||
      (definitions.length === 1 && !variablesOf(definitions[0]?.value ?? symbol('')).includes('y')),
  );
  if (main) return explicit(context, formulas, main.name, main.value, main.parameter);
  const relation = equations.find(
    (part) =>
      ['x', 'y'].every((name) => variablesOf(...part.sides).includes(name)) &&
      !variablesOf(...part.sides).some(isRate),
  );
  if (relation) return implicit(relation);
  const bare = expressionsOf(context).find(
    (expr) => !isConstant(expr) && !hasOp(expr, 'call', 'matrix') && !variablesOf(expr).some(isRate),
  );
  return bare && explicit(context, formulas, 'y', bare);
}
