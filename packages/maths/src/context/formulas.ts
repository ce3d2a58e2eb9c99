import { over, times } from '../expr/build';
import { differentiate } from '../expr/differentiate';
import { hasMatrix, workOutMatrices } from '../expr/matrices';
import { print } from '../expr/print';
import {
  hasConstant,
  mentions,
  node,
  replace,
  substitute,
  symbol,
  variablesOf,
  type Expr,
  type Operation,
} from '../expr/tree';
import { spend } from '../limits';
import { derivativeNamed } from '../read/notation';

const DEEPEST = 8;

/** A name that a topic knows without its being written, such as P(A ∪ B) or E(X²). */
export type Lookup = (name: string, argument?: Expr) => Expr | undefined;

/** What names stand for: values, functions and matrices, with their derivatives and differentials. */
export class Formulas {
  private readonly values = new Map<string, Expr>();
  private readonly parameters = new Map<string, string>();

  constructor(
    /** The letter that functions vary with, unless they name another. */
    readonly variable?: string,
    private readonly lookups: readonly Lookup[] = [],
  ) {}

  define(name: string, value: Expr, parameter?: string): this {
    this.values.set(name, value);
    if (parameter) this.parameters.set(name, parameter);
    return this;
  }

  forget(name: string): void {
    this.values.delete(name);
  }

  /** A copy that knows more names. */
  with(values: Record<string, Expr | undefined> = {}, lookup?: Lookup, variable = this.variable): Formulas {
    const copy = new Formulas(variable, lookup ? [...this.lookups, lookup] : this.lookups);
    this.values.forEach((value, name) => copy.define(name, value, this.parameters.get(name)));
    for (const [name, value] of Object.entries(values)) if (value) copy.define(name, value);
    return copy;
  }

  has = (name: string): boolean => this.valueOf(name, 0) !== undefined;
  names = (): string[] => [...this.values.keys()];

  /** With every known name replaced, and derivatives and matrix products worked out. */
  expand(expr: Expr): Expr {
    const expanded = this.expandAt(expr, 0);
    return hasMatrix(expanded) ? workOutMatrices(expanded) : expanded;
  }

  private lookUp(name: string, argument?: Expr): Expr | undefined {
    return this.lookups.reduce<Expr | undefined>(
      (found, lookup) => found ?? lookup(name, argument),
      undefined,
    );
  }

  private parameterOf(name: string, value: Expr): string | undefined {
    const letters = variablesOf(value);
    const named = this.parameters.get(derivativeNamed(name)?.of ?? name);
    return (
      named ??
      (this.variable && (letters.length !== 1 || letters[0] === this.variable) ? this.variable : letters[0])
    );
  }

  /** The rate of `value` with a letter, which may itself have a formula: dy/du, or dy/dx of a parametric curve. */
  private rate(value: Expr, letter: string, depth: number): Expr | undefined {
    const inner = this.valueOf(letter, depth);
    if (!inner)
      return mentions(value, letter) || letter === this.variable
        ? differentiate(value, letter, this.implicit(letter))
        : undefined;
    const base = this.parameterOf(letter, inner);
    return base ? over(differentiate(value, base), differentiate(inner, base)) : undefined;
  }

  /** The letters that have a slope but no formula, as y has on an implicit curve. */
  private implicit(letter: string): Map<string, string> {
    const names = letter === this.variable ? this.names().filter((name) => /^[^']+'$/.test(name)) : [];
    return new Map(names.map((name) => [name.slice(0, -1), name]));
  }

  private valueOf(name: string, depth: number): Expr | undefined {
    if (depth > DEEPEST) return undefined;
    const own = this.values.get(name) ?? this.lookUp(name);
    if (own) return this.expandAt(own, depth + 1);
    const differential = /^d (.+)$/.exec(name)?.[1];
    const whole = differential ? this.valueOf(differential, depth + 1) : undefined;
    if (whole && this.variable)
      return times(differentiate(whole, this.variable), symbol(`d ${this.variable}`));
    const { of, over: letter, order = 0 } = derivativeNamed(name) ?? {};
    if (!of) return undefined;
    const slope = (letter ?? this.variable) === this.variable ? this.values.get(`${of}'`) : undefined;
    let value = slope ? this.expandAt(slope, depth + 1) : this.valueOf(of, depth + 1);
    const parameter = value && (letter ?? this.parameterOf(of, value));
    for (let taken = slope ? 1 : 0; taken < order && value && parameter; taken++) {
      const next =
        this.rate(value, parameter, depth + 1) ?? (taken > 0 ? differentiate(value, parameter) : undefined);
      value = next && this.expandAt(next, depth + 1);
    }
    return parameter ? value : undefined;
  }

  private call(name: string, argument: Expr, depth: number): Expr {
    const known = this.lookUp(name, argument);
    if (known) return known;
    const value = this.valueOf(name, depth + 1);
    if (!value)
      return argument.op === 'symbol' && !/^(?:E|Var)$/.test(name)
        ? symbol(name)
        : symbol(`${name}(${print(argument)})`);
    if (argument.op === 'matrix')
      return substitute(value, new Map(argument.args.map((entry, at) => ['xyz'.charAt(at), entry])));
    const parameter = this.parameterOf(name, value);
    return parameter ? replace(value, parameter, argument) : value;
  }

  private calculus(expr: Operation, depth: number): Expr {
    const [body, variable = body, ...limits] = expr.args;
    const name = variable.op === 'symbol' ? variable.name : '';
    const inner = this.expandAt(body, depth);
    const formula = this.valueOf(name, depth + 1);
    if (expr.op === 'derivative')
      return this.expandAt(this.rate(inner, name, depth + 1) ?? differentiate(inner, name), depth + 1);
    if (limits.length === 0) {
      const base = formula && this.parameterOf(name, formula);
      return base
        ? node('integral', times(inner, differentiate(formula, base)), symbol(base))
        : node('integral', inner, variable);
    }
    const [lower = body, upper = body] = limits.map((limit) => this.expandAt(limit, depth));
    const kept = formula ? body : inner;
    return expr.op === 'between' && !limits.some((limit) => hasConstant(limit, 'infinity'))
      ? node('sub', replace(kept, name, upper), replace(kept, name, lower))
      : node(expr.op, kept, variable, lower, upper);
  }

  private expandAt(expr: Expr, depth: number): Expr {
    spend(4);
    if (expr.op === 'symbol') return this.valueOf(expr.name, depth) ?? expr;
    if (!('args' in expr)) return expr;
    if (expr.op === 'call') return this.call(expr.name, this.expandAt(expr.args[0], depth), depth);
    if (['derivative', 'integral', 'between', 'sum', 'limit'].includes(expr.op))
      return this.calculus(expr as Operation, depth);
    return { ...expr, args: expr.args.map((arg) => this.expandAt(arg, depth)) } as Expr;
  }
}
