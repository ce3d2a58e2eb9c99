import { times } from '../expr/build';
import { differentiate } from '../expr/differentiate';
import { hasMatrix, workOutMatrices } from '../expr/matrices';
import { print } from '../expr/print';
import {
  hasConstant,
  isConstant,
  keyOf,
  mentions,
  node,
  operands,
  rewrite,
  substitute,
  symbol,
  variablesOf,
  type Expr,
} from '../expr/tree';
import { spend } from '../limits';
import { derivativeNamed, type Notation } from '../read/notation';
import { mapSides, subjectOf, type Statement } from '../read/statement';
import type { Entry } from './chain';

const VALUES_KEPT = 4;

/** Substitutes, changing the variable of an integral over `name` as it goes. */
export function plugIn(expr: Expr, name: string, value: Expr): Expr {
  spend(3);
  if (expr.op === 'symbol') return expr.name === name ? value : expr;
  if (!('args' in expr)) return expr;
  const args = expr.args.map((arg) => plugIn(arg, name, value));
  if (expr.op !== 'integral' || !mentions(operands(expr)[1], name)) return { ...expr, args } as Expr;
  const [variable] = variablesOf(value);
  if (expr.args.length > 2 || !variable) return expr;
  return node('integral', times(args[0] ?? value, differentiate(value, variable)), symbol(variable));
}

/** What the working has said that letters and functions stand for. */
export class Definitions {
  /** The latest first. A letter can have several: two roots, or one row of a table after another. */
  private readonly values = new Map<string, Expr[]>();
  private readonly formulas = new Map<string, { value: Expr; entry: Entry }>();
  private readonly parameters = new Map<string, string>();

  constructor(private readonly notation: Notation) {}

  learn(entry: Entry): void {
    for (const part of entry.readings[0].parts) {
      const subject = subjectOf(part);
      if (subject) this.define(subject.name, subject.value, entry);
    }
  }

  define(name: string, value: Expr, entry: Entry): void {
    if (!isConstant(value)) this.formulas.set(name, { value, entry });
    else {
      const others = this.valuesOf(name).filter((other) => keyOf(other) !== keyOf(value));
      this.values.set(name, [value, ...others].slice(0, VALUES_KEPT));
    }
  }

  valuesOf(name: string): Expr[] {
    return this.values.get(name) ?? [];
  }

  /** For y' or dy/dx with no formula of its own, the derivative of the formula for y. */
  formulaOf(name: string): { value: Expr; entry: Entry } | undefined {
    const own = this.formulas.get(name);
    const derivative = derivativeNamed(name);
    if (own || !derivative) return own;
    const { of, order } = derivative;
    const lower =
      order > 1
        ? [...this.formulas].find(
            ([key]) => derivativeNamed(key)?.of === of && derivativeNamed(key)?.order === order - 1,
          )?.[1]
        : undefined;
    const base = lower ?? this.formulas.get(of);
    if (!base) return undefined;
    const over = derivative.over ?? this.parameterOf(of, base.value);
    let value = base.value;
    for (const inner of variablesOf(value).filter((letter) => letter !== over && letter !== of)) {
      const formula = this.formulas.get(inner)?.value;
      if (formula && !mentions(formula, of)) value = plugIn(value, inner, formula);
      else if (this.notation.dependents.has(inner) || this.notation.functions.has(inner)) return undefined;
    }
    if (!over || !mentions(value, over)) return undefined;
    for (let taken = lower ? order - 1 : 0; taken < order; taken++) value = differentiate(value, over);
    return { value, entry: base.entry };
  }

  private parameterOf(name: string, formula: Expr): string | undefined {
    const variables = variablesOf(formula);
    return (
      this.parameters.get(name) ??
      (variables.length === 1 ? variables[0] : variables.find((letter) => letter === 'x'))
    );
  }

  /** f(x) becomes the letter f, and f(3) its value if f is known or else a letter of its own. */
  private resolveCall(name: string, argument: Expr): Expr {
    const base = derivativeNamed(name)?.of ?? name;
    if (
      argument.op === 'symbol' &&
      !this.parameters.has(base) &&
      !this.notation.functions.has(argument.name)
    ) {
      this.parameters.set(base, argument.name);
    }
    if (argument.op === 'symbol' && this.parameters.get(base) === argument.name) return symbol(name);
    const formula = this.formulaOf(name)?.value;
    const parameter = formula && this.parameterOf(base, formula);
    const recurs = formula && variablesOf(formula).some((letter) => letter.startsWith(`${base}(`));
    return formula && parameter && !recurs
      ? plugIn(formula, parameter, argument)
      : symbol(`${name}(${print(argument)})`);
  }

  /** Works out function calls, d/dx, [F] between limits and matrix products. */
  resolve(statement: Statement): Statement {
    const change = (part: Expr): Expr => {
      if (part.op === 'call') return this.resolveCall(part.name, part.args[0]);
      if (part.op !== 'derivative' && part.op !== 'between') return part;
      if (part.args.slice(2).some((limit) => hasConstant(limit, 'infinity'))) return part;
      const [body, variable, lower, upper] = part.args;
      const name = variable?.op === 'symbol' ? variable.name : '';
      if (lower && upper) {
        return node(
          'sub',
          substitute(body, new Map([[name, upper]])),
          substitute(body, new Map([[name, lower]])),
        );
      }
      const dependents = new Map(this.notation.dependents);
      let expanded = body;
      for (const letter of variablesOf(body).filter((other) => other !== name)) {
        const formula = this.formulas.get(letter)?.value;
        if (formula && mentions(formula, name)) expanded = plugIn(expanded, letter, formula);
        else if (this.notation.functions.has(letter) && !dependents.has(letter))
          dependents.set(letter, `${letter}'`);
      }
      return differentiate(expanded, name, dependents);
    };
    const isMatrix = (name: string): boolean => this.valuesOf(name)[0]?.op === 'matrix';
    return mapSides(statement, (side) => {
      const worked = rewrite(side, change);
      const matrices = side.op === 'symbol' ? [] : variablesOf(worked).filter(isMatrix);
      const whole = substitute(
        worked,
        new Map(matrices.map((name) => [name, this.valuesOf(name)[0] ?? side])),
      );
      return hasMatrix(whole) ? workOutMatrices(whole) : whole;
    });
  }
}
