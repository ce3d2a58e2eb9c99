// Integrals, limits and sums of a function that can only be sampled. Each gives NaN unless two estimates agree.

type Curve = (x: number) => number;

/** Of the results here, relative to their size. */
export const ANALYSIS_ERROR = 1e-6;
const MOST_SPLITS = 9;
const MOST_TERMS = 5000;

/** Tanh-sinh quadrature, which bears a singular end. */
function quadrature(f: Curve, from: number, to: number, whole?: number, splits = MOST_SPLITS): number {
  const half = (to - from) / 2;
  let [fine, coarse, size] = [0, 0, 0];
  for (let step = -96; step <= 96; step++) {
    const angle = (Math.PI / 2) * Math.sinh(step / 32);
    const gap = (2 * half) / (1 + Math.exp(2 * Math.abs(angle)));
    const weight = (half * Math.PI * Math.cosh(step / 32)) / (64 * Math.cosh(angle) ** 2);
    const height = f(step < 0 ? from + gap : to - gap);
    // Next to a singular end, a double may not tell the point from the end.
    const area = Number.isNaN(height) && Math.abs(gap) < 1e-12 ? 0 : weight * height;
    fine += area;
    size += Math.abs(area);
    if (step % 2 === 0) coarse += 2 * area;
  }
  if (Math.abs(fine) < 1e-12 * size && Math.abs(coarse) < 1e-12 * size) return 0;
  const scale = whole ?? size;
  if (Math.abs(fine - coarse) <= (ANALYSIS_ERROR / 20) * scale) return fine;
  // Halving closes in on a corner, as of |x|. At a pole the two estimates never come close.
  if (splits === 0 || !(Math.abs(fine - coarse) < 0.02 * size)) return NaN;
  const left = quadrature(f, from, from + half, scale, splits - 1);
  return Number.isNaN(left) ? NaN : left + quadrature(f, from + half, to, scale, splits - 1);
}

export function integralOf(f: Curve, from: number, to: number): number {
  if (Number.isFinite(from) && Number.isFinite(to)) return quadrature(f, from, to);
  if (from === -Infinity && to === Infinity) return integralOf(f, from, 0) + integralOf(f, 0, to);
  if (from === -Infinity) return integralOf((x) => f(-x), -to, Infinity);
  const squeezed: Curve = (t) => f(from + (1 - t) / t) / t ** 2 || (t < 1e-2 ? 0 : f(from + (1 - t) / t));
  return to === Infinity ? quadrature(squeezed, 0, 1) : NaN;
}

/** Richardson's extrapolation of values whose step is halved each time, which needs no tiny step. */
function extrapolated(values: readonly number[]): number {
  let [best, bestError] = [NaN, Infinity];
  let above: number[] = [];
  for (const value of values) {
    const row = [value];
    above.slice(0, 7).forEach((earlier, order) => {
      const latest = row[order] ?? NaN;
      const next = latest + (latest - earlier) / (2 ** (order + 1) - 1);
      const error = Math.max(Math.abs(next - latest), Math.abs(next - earlier));
      if (error < bestError) [best, bestError] = [next, error];
      row.push(next);
    });
    above = Number.isNaN(value) ? [] : row;
  }
  const scale = Math.abs(values.find(Number.isFinite) ?? 0);
  if (Math.abs(best) + bestError < 1e-8 * Math.min(scale, 1)) return 0;
  return bestError <= (ANALYSIS_ERROR / 20) * Math.abs(best) ? best : NaN;
}

/** For a function that is not smooth at the point, as x ln x is not. `at` takes the distance from it. */
function approached(at: Curve, nearest: number): number {
  const values = [0.25, 0.5, 0.75, 1].map((share) => at(nearest ** share));
  const [first = NaN, second = NaN, third = NaN, last = NaN] = values;
  const [earlier, later] = [Math.abs(second - first), Math.abs(last - third)];
  if (Math.abs(last) > 10 && later > 0.99 * earlier && earlier > 1 && first * last > 0)
    return last * Infinity;
  if (Math.abs(last) < 1e-9 && Math.abs(last) < Math.abs(third)) return 0;
  return last !== 0 && later < (ANALYSIS_ERROR / 100) * Math.abs(last) ? last : NaN;
}

/** `side` is 1 from above, -1 from below and 0 from both. It may be infinite. */
export function limitOf(f: Curve, point: number, side: number): number {
  const from = (direction: number): number => {
    const at: Curve = (gap) => f(Number.isFinite(point) ? point + direction * gap : Math.sign(point) / gap);
    const first = Number.isFinite(point) ? 3 : 2;
    const smooth = extrapolated(Array.from({ length: 12 }, (_, halved) => at(2 ** -(halved + first))));
    return Number.isNaN(smooth) ? approached(at, point && Number.isFinite(point) ? 1e-12 : 1e-40) : smooth;
  };
  if (side !== 0 || !Number.isFinite(point)) return from(side);
  if (Number.isNaN(f(point - 1e-3))) return from(1);
  const [above, below] = [from(1), from(-1)];
  return above === below || Math.abs(above - below) < ANALYSIS_ERROR * Math.abs(above) ? above : NaN;
}

export function sumOf(term: Curve, from: number, to: number): number {
  if (!Number.isInteger(from) || (to !== Infinity && (!Number.isInteger(to) || to - from > MOST_TERMS)))
    return NaN;
  const partial: number[] = [];
  let [total, negligible] = [0, 0];
  for (let index = from; index <= to; index++) {
    const value = term(index);
    total += value;
    if (to !== Infinity) continue;
    negligible = Math.abs(value) < 1e-14 * Math.abs(total) ? negligible + 1 : 0;
    if (negligible > 4 || Number.isNaN(total)) return total;
    if (index - from + 1 === 8 << partial.length) partial.push(total);
    if (partial.length === 8) return Math.abs(value) < 0.01 * Math.abs(total) ? extrapolated(partial) : NaN;
  }
  return total;
}
