import type { Complex } from '../expr/complex';
import type { Point } from '../expr/evaluate';
import type { Expr } from '../expr/tree';
import type { Dimensions } from '../expr/units';
import type { Part, Relation } from '../read/statement';

/** Why a line is wrong: the rule that fired, and what it found. "Here" is the line, and "above" what it was held to. */
export type Evidence =
  | { rule: 'different values'; point: Point; here: number; above: number }
  | { rule: 'different slopes'; point: Point; here: number; above: number; integrand: boolean }
  | { rule: 'different number'; before: Expr; after: Expr }
  | { rule: 'different complex number'; part: 'real' | 'imaginary' | 'size' | 'angle' }
  | { rule: 'different entry'; row: number; column?: number }
  | { rule: 'divides by zero' }
  | { rule: 'adds unlike units'; where: 'here' | 'above' }
  | { rule: 'unlike units'; here: Dimensions; above: Dimensions }
  | { rule: 'unbalanced units'; left: Dimensions; right: Dimensions }
  | { rule: 'stray root'; point: Point; equation?: Part; boundary?: boolean }
  | { rule: 'stray complex root'; variable: string; root: Complex; equation?: Part }
  | { rule: 'lost root'; kept: number[]; lost: number[] }
  | { rule: 'lost complex root' | 'lost periodic root' | 'always true' }
  | { rule: 'formula misfit'; point: Point; equation: Part }
  | { rule: 'different range'; point: Point; holdsAbove: boolean | undefined; inequality?: Part }
  | { rule: 'system misfit'; kept: Part[]; broken?: { equation: Part; point: Point } }
  | { rule: 'false comparison'; left: number; relation: Relation; right: number }
  | { rule: 'broken identity'; shownBy: Evidence }
  | { rule: 'miscopied value'; written: Expr; given: Expr }
  | { rule: 'does not fit'; subject: string }
  | { rule: 'differs from the problem'; subject: string }
  | { rule: 'excluded value'; variable: string; value: number }
  | { rule: 'incomplete answer' | 'unconverted unit' }
  | { rule: 'fails on substitution'; condition?: boolean };

/** A remark on a line that is not wrong. */
export type Note =
  | 'rounded'
  | 'nearly'
  | 'estimate'
  | 'positive only'
  | 'some values only'
  | 'whole numbers only'
  | 'constant of integration'
  | 'limits of integration'
  | 'units on both sides'
  | 'extra values'
  | 'try each value'
  | 'never true'
  | 'trial fails'
  | 'one case'
  | 'one boundary'
  | 'boundaries'
  | 'another factor'
  | 'other turns'
  | 'rejected'
  | 'positive root kept'
  | 'negative root missed'
  | 'root dropped'
  | 'letters swapped';
