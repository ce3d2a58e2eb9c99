import { Formulas } from '../../context/formulas';
import { sum, times } from '../../expr/build';
import { complexRoots, fromComplex } from '../../expr/complexRoots';
import { differentiate } from '../../expr/differentiate';
import {
  contains,
  hasOp,
  isConstant,
  mentions,
  node,
  num,
  operands,
  substitute,
  symbol,
  variablesOf,
  within,
  type Expr,
} from '../../expr/tree';
import { excused, FOLLOWS, wrong, type Outcome } from '../../numeric/outcome';
import { solveAll } from '../../numeric/solveAll';
import { isIdentity } from '../../numeric/values';
import type { Claim } from '../../read/line';
import { derivativeNamed } from '../../read/notation';
import { equation, isEquation, lastSide, type Part } from '../../read/statement';
import { matchingConstants } from '../core/constants';
import type { Assessment, Said, Scene } from '../core/model';
import { assertionsIn, OPEN } from '../core/targets';
import { primed, withPrimes, type DifferentialEquation } from './problem';
import { constantsIn, fitConditions, fitTrial, followsSlope, leftOver, vanishes } from './substitution';

const AUXILIARY_LETTERS = ['m', 'r', '\\lambda', 'k', 'p', 's', 'D', '\\alpha'];
const FACTOR_NAMES = /^(?:IF|I|R|\\mu|\\text\{(?:integrating factor|i f|if)\})$/;
const COMPLEMENTARY = /^(?:CF|[xy][ch]|\w_(?:c|h|cf|CF|H|C)|\\text\{(?:complementary|homogeneous).*\})$/;
const PARTICULAR = /^(?:PI|[xy]p|\\pi|\w_(?:p|pi|PI|P)|\\text\{particular.*\})$/;
const FAILS = wrong({ rule: 'fails on substitution' });
const MISSES_CONDITION = wrong({ rule: 'fails on substitution', condition: true });

const decided = (holds: boolean | undefined): Outcome | undefined =>
  holds === undefined ? undefined : holds ? FOLLOWS : FAILS;

function auxiliaryScenes({ name, order, residual, parameters }: DifferentialEquation): Scene[] {
  const coefficients = Array.from({ length: order + 1 }, (_, at) =>
    differentiate(residual, primed(name, at)),
  );
  if (order < 2 || !coefficients.every(isConstant)) return [];
  const roots = complexRoots(
    sum(coefficients.map((one, at) => times(one, node('pow', symbol('m'), num(at))))),
    'm',
  );
  return AUXILIARY_LETTERS.filter((letter) => !parameters.includes(letter)).map((letter) => ({
    formulas: new Formulas(),
    cases: roots.map((root) => new Map([[letter, fromComplex(root)]])),
    firm: /[mr]$|lambda/.test(letter),
  }));
}

/** Follows the working, learning its general solution and its trial function as they appear. */
export class Solution {
  readonly scenes: Scene[];
  private readonly homogeneous: DifferentialEquation;
  private readonly isForced: boolean;
  private learnt: Scene[] = [];
  /** The latest function that was seen to meet the equation and every condition. */
  particular?: Expr;

  constructor(private readonly ode: DifferentialEquation) {
    this.scenes = auxiliaryScenes(ode);
    const forcing = leftOver(ode, num(0));
    this.isForced = vanishes(node('add', forcing, times(num(0), symbol(ode.variable)))) === false;
    this.homogeneous = { ...ode, residual: node('sub', ode.residual, forcing) };
  }

  /** A constant such as C may be used afresh from one form of the solution to the next. */
  private learn(scene: Scene, keepEarlier: boolean): void {
    for (const earlier of this.learnt) earlier.firm &&= keepEarlier;
    this.learnt = [...this.learnt, scene];
    this.scenes.unshift(scene);
  }

  private trial(value: Expr, names: string[]): Outcome | undefined {
    const { cases, complete } = fitTrial(this.ode, value);
    if (!complete || cases.length !== 1) return undefined;
    const isTaken = (scene: Scene): boolean =>
      constantsIn(this.ode, value).some((name) => scene.cases?.[0]?.has(name));
    for (const scene of this.scenes.filter((one) => isTaken(one) && !this.learnt.includes(one)))
      scene.cases = [];
    const formulas = new Formulas(this.ode.variable).with(
      Object.fromEntries(names.map((name) => [name, value])),
    );
    this.learn({ formulas, cases, firm: true, fixes: (name) => derivativeNamed(name) !== undefined }, true);
    return excused('estimate');
  }

  private fitsSomeParameters(value: Expr, rest: Expr): boolean {
    const fits =
      matchingConstants(rest, num(0), this.ode.variable, 0.2).cases.length === 1 &&
      fitConditions(this.ode, value).cases.length > 0;
    if (fits) this.particular = value;
    return fits;
  }

  explicit(value: Expr, order: number): Outcome | undefined {
    const { ode } = this;
    const constants = constantsIn(ode, value);
    const rest = leftOver(ode, value, order);
    if (variablesOf(rest).some((name) => name.replace(/'/g, '') === ode.name)) return undefined;
    // The working may have found the equation's own constants by now.
    if (!within(ode.parameters, variablesOf(value)))
      return constants.length === 0 && this.fitsSomeParameters(value, rest) ? FOLLOWS : undefined;
    const holds = vanishes(rest);
    if (!holds) return holds === undefined ? undefined : FAILS;
    const { cases, complete } = fitConditions(ode, value, order);
    const isParticularIntegral =
      constants.length === 0 && this.isForced && ode.order > 1 && mentions(ode.residual, ode.name);
    if (cases.length === 0 && complete && ode.parameters.length === 0)
      return isParticularIntegral ? excused('one case') : MISSES_CONDITION;
    const [fitted, second] =
      complete && order === 0 && ode.conditions.length > 0 ? cases.map((one) => substitute(value, one)) : [];
    if (fitted && !second && within(variablesOf(fitted), [ode.variable])) this.particular = fitted;
    const formulas = new Formulas(ode.variable).define(primed(ode.name, order), value);
    if (constants.length + ode.parameters.length > 0)
      this.learn(
        { formulas, cases, firm: complete, fixes: (name) => derivativeNamed(name) !== undefined },
        false,
      );
    else if (order === 0)
      this.learn({ formulas: formulas.define(ode.name, (this.particular = value)) }, true);
    return FOLLOWS;
  }

  private named(name: string, value: Expr, { assumed }: Claim): Outcome | undefined {
    const { ode } = this;
    const isExponent = (part: Expr): boolean =>
      part.op === 'pow' &&
      constantsIn(ode, operands(part)[1]).some((letter) => AUXILIARY_LETTERS.includes(letter));
    if (contains(value, isExponent) || hasOp(value, 'integral')) return undefined;
    const hasConstants = constantsIn(ode, value).length > 0;
    if (FACTOR_NAMES.test(name) && name !== ode.name) {
      const growth = node('div', differentiate(value, ode.variable), value);
      const holds = vanishes(node('add', growth, differentiate(ode.highest, ode.name)));
      return ode.order > 1 || holds === undefined
        ? undefined
        : holds
          ? FOLLOWS
          : wrong({ rule: 'differs from the problem', subject: 'the integrating factor' });
    }
    if (COMPLEMENTARY.test(name)) return decided(vanishes(leftOver(this.homogeneous, value)));
    if (PARTICULAR.test(name) || (assumed && name === ode.name))
      return hasConstants
        ? this.trial(value, [name, ode.name])
        : assumed
          ? undefined
          : decided(vanishes(leftOver(ode, value)));
    if (name !== ode.name) return undefined;
    const outcome = this.explicit(value, 0);
    if (outcome !== FAILS || !this.isForced || !hasConstants) return outcome;
    return vanishes(leftOver(this.homogeneous, value))
      ? excused('one case')
      : ((ode.order > 1 ? this.trial(value, [name]) : undefined) ?? FAILS);
  }

  private relation({ sides: [left, right = left] }: Part): Outcome | undefined {
    const { ode } = this;
    const { name, variable } = ode;
    const formulas = new Formulas(variable)
      .define(`${name}'`, ode.highest)
      .define(`d ${name}`, times(ode.highest, symbol(`d ${variable}`)));
    const written = node('sub', left, right);
    const relation = formulas.expand(written);
    if (hasOp(written, 'derivative') || variablesOf(written).some(formulas.has))
      return constantsIn(ode, relation).some((letter) => !letter.startsWith('d '))
        ? undefined
        : decided(vanishes(relation));
    if (!mentions(relation, name) || !mentions(relation, variable) || constantsIn(ode, relation).length > 1)
      return undefined;
    const outcome = decided(followsSlope(ode, relation));
    if (outcome !== FOLLOWS || hasOp(relation, 'integral')) return outcome;
    const fitted = solveAll(
      ode.conditions.map(({ at, value }) =>
        equation(
          substitute(
            relation,
            new Map([
              [variable, at],
              [name, value],
            ]),
          ),
          num(0),
        ),
      ),
    );
    if (fitted.cases.length === 0 && constantsIn(ode, relation).length === 0 && ode.parameters.length === 0)
      return MISSES_CONDITION;
    if (constantsIn(ode, relation).length > 0)
      this.learn(
        { formulas: new Formulas(), cases: fitted.cases, firm: fitted.complete && fitted.cases.length > 0 },
        false,
      );
    return FOLLOWS;
  }

  partOf(claim: Claim, head?: Expr): Part {
    const [part] = claim.readings[0].parts;
    const plain = (side: Expr): Expr =>
      withPrimes(side.op === 'call' && !isConstant(side) ? symbol(side.name) : side, this.ode.name);
    return equation(plain(head ?? part.sides[0]), withPrimes(lastSide(part), this.ode.name));
  }

  judge(claim: Claim, head?: Expr): Outcome | undefined {
    const { ode } = this;
    const [statement] = claim.readings;
    const part = this.partOf(claim, head);
    const [left, value = left] = part.sides;
    if (statement.parts[0].sides.length === 1 && !head)
      return /try/.test(claim.lead ?? '') ? this.trial(value, [ode.name]) : undefined;
    if (!isEquation(statement) && !head) return undefined;
    if (this.isForced && isIdentity(node('sub', left, value), this.homogeneous.residual))
      return excused('one case');
    const isOfVariable =
      mentions(value, ode.variable) &&
      !variablesOf(value).some((name) => name.replace(/'/g, '') === ode.name);
    const order =
      left.op === 'symbol' && derivativeNamed(left.name)?.of === ode.name
        ? derivativeNamed(left.name)?.order
        : undefined;
    if (left.op === 'symbol' && order === undefined && (isOfVariable || PARTICULAR.test(left.name))) {
      const outcome = this.named(left.name, value, claim);
      if (outcome || left.name !== ode.name) return outcome;
    }
    if (order && this.learnt.some(({ formulas }) => formulas.has(ode.name))) return undefined;
    if (order && order < ode.order && isOfVariable) return this.explicit(value, order);
    return ode.order === 1 && !claim.assumed && !(order && isConstant(value)) && !isConstant(left)
      ? this.relation(part)
      : undefined;
  }

  assess(working: readonly Said[]): Assessment {
    const { ode } = this;
    const last = assertionsIn(working).findLast(({ claim, head }) => {
      const { sides } = this.partOf(claim, head);
      return (
        variablesOf(...sides).includes(ode.name) &&
        mentions(node('sub', sides[0], sides[1] ?? sides[0]), ode.variable)
      );
    });
    if (!last) return OPEN;
    const [left, value = left] = this.partOf(last.claim, last.head).sides;
    const whole = node('sub', left, value);
    const isExplicit = left.op === 'symbol' && left.name === ode.name && !mentions(value, ode.name);
    if (
      hasOp(whole, 'integral', 'derivative') ||
      variablesOf(whole).some((name) => derivativeNamed(name) || name.startsWith('d '))
    )
      return OPEN;
    const free = constantsIn(ode, whole).filter(
      (name) => vanishes(differentiate(whole, name)) === false,
    ).length;
    const isSolution = isExplicit ? this.explicit(value, 0) === FOLLOWS : ode.order === 1 && last.traced;
    const wanted = Math.max(ode.order - ode.conditions.length, 0);
    if (isSolution && free === wanted) return { state: 'met', by: [last] };
    const isLast = last === assertionsIn(working).at(-1);
    const fails =
      isExplicit &&
      isLast &&
      free <= wanted &&
      (free < wanted || !isSolution) &&
      this.explicit(value, 0) !== undefined;
    return fails
      ? {
          state: 'missed',
          by: last,
          evidence: isSolution
            ? { rule: 'incomplete answer' }
            : { rule: 'fails on substitution', condition: vanishes(leftOver(ode, value)) },
        }
      : OPEN;
  }
}
