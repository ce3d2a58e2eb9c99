import { describe, expect, it } from 'vitest';
import { measure } from './pieces';
import { splitAtReturns } from './returns';
import { column, fraction, row, withLimits, written, type Ink } from './working.fixture';

/** The strokes in each line that comes of taking all the ink for one group. */
function countsOf(...inks: Ink[]) {
  const { strokes } = written(column(inks, { gap: 0.1 }), { size: 1 });
  return splitAtReturns(strokes.map((stroke, order) => measure(stroke, order, 1, 0))).map(
    (line) => line.length,
  );
}

describe('splitAtReturns', () => {
  it('parts lines that were joined, also under the top of a T', () => {
    expect(countsOf(row('x=2'), row('T=10'), row('y=1'))).toEqual([5, 6, 5]);
  });

  it('leaves a fraction and a limit whole', () => {
    expect(countsOf(fraction(row('x+1'), row('x-2')))).toHaveLength(1);
    expect(countsOf(withLimits('lim', 'x→0'))).toHaveLength(1);
  });
});
