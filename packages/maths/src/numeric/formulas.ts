import { ratioOf } from '../expr/build';
import { evaluate, type Point } from '../expr/evaluate';
import { quotientOf } from '../expr/polynomial';
import { residualOf, subjectOf, unknownsOf, type Statement } from '../read/statement';
import { FOLLOWS, ROUNDED, UNCHECKED, wrong, type Outcome } from './outcome';
import type { Leeway } from './rounding';
import { easyPoints, genericPoints } from './samples';
import { at, differenceOf, type Unknown } from './solutions';

/** The variables, those that are easiest to solve for first. */
function pivotsOf(before: Statement, after: Statement): string[] {
  const variables = unknownsOf(before);
  const [point] = genericPoints(variables);
  const cost = (name: string): number =>
    [before, after].reduce((total, { parts: [part] }) => {
      return (
        total +
        (subjectOf(part)?.name === name ? 0 : (quotientOf(residualOf(part), name, point)?.[0].length ?? 20))
      );
    }, 0);
  return variables
    .map((name) => ({ name, cost: cost(name) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ name }) => name);
}

/** Two equations in several variables: values that fit the first must fit the second. */
export function compareFormulas(before: Statement, after: Statement, leeway: Leeway): Outcome {
  const pivots = pivotsOf(before, after);
  for (const variable of pivots.slice(0, 3)) {
    const others = pivots.filter((name) => name !== variable).sort();
    const failures = (points: Point[], onFit?: (rounded: boolean) => boolean): Point[] => {
      const failed: Point[] = [];
      for (const point of points) {
        const unknown: Unknown = { variable, point };
        const { kept, lost, rounded } = differenceOf(before, after, unknown, leeway);
        if (kept.length > 0 && onFit?.(rounded)) return [];
        const misfits = kept.length > 0 ? [] : lost.map((root) => at(unknown, root));
        failed.push(
          ...misfits
            .filter((misfit) => !Number.isNaN(evaluate(residualOf(after.parts[0]), misfit)))
            .slice(-1),
        );
      }
      return failed;
    };
    const fits: boolean[] = [];
    const failed = failures(genericPoints(others, leeway.domains), (rounded) => fits.push(rounded) > 1);
    if (fits.length > 1 && !fits.includes(true)) return FOLLOWS;
    if (fits.length > 1) return ROUNDED;
    if (fits.length === 1 && failed.length > 0 && !leeway.inherited && !fits[0]) return UNCHECKED;
    if (failed.length < 2) continue;
    const awkwardness = (point: Point): number => ratioOf(point[variable] ?? 0)?.[1] ?? 1e6;
    const [witness = {}] = [
      ...failures(easyPoints(others, leeway.domains)).sort((a, b) => awkwardness(a) - awkwardness(b)),
      ...failed,
    ];
    return wrong({ rule: 'formula misfit', point: witness, equation: after.parts[0] });
  }
  return UNCHECKED;
}
