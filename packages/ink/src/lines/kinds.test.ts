import { describe, expect, it } from 'vitest';
import { findLines } from './findLines';
import { Pen } from './pen.fixture';
import { Random } from './random.fixture';
import { isFoundIn, scene, SCENE_NAMES } from './scenes.fixture';
import {
  column,
  fraction,
  matrix,
  root,
  row,
  space,
  withLimits,
  written,
  type Path,
} from './working.fixture';

const SEEDS = Array.from({ length: 20 }, (_, at) => 500 + at);
const pen = () => new Pen(new Random(1));
const find = (...lines: Path[][]) => findLines(written(lines).strokes);
const kindsOf = (...lines: Path[][]) => find(...lines).map((line) => line.kind);

describe('the kinds of line', () => {
  it.each(SCENE_NAMES)('tells %s from the working around it on nine pages in ten', (name) => {
    const right = SEEDS.map((seed) => scene(name, seed)).filter((page) =>
      isFoundIn(findLines(page.strokes), page.lines),
    );
    expect(right.length).toBeGreaterThanOrEqual(0.9 * SEEDS.length);
  });

  it('leaves none of the working around them unread', () => {
    for (const { strokes, lines } of SCENE_NAMES.flatMap((name) => SEEDS.map((seed) => scene(name, seed)))) {
      const read = (all: typeof lines) =>
        all.flatMap((line) =>
          line.kind === 'writing' ? line.strokeIndices.filter((at) => !line.leftOut.includes(at)) : [],
        );
      expect(read(findLines(strokes))).toEqual(expect.arrayContaining(read(lines)));
    }
  });

  it.each([
    ['a long fraction', row('y=', fraction(row('2x+5y-7x+12y'), row('7')))],
    ['a long radical', row('y=', root(row('2x+5y-7x+12y')))],
    ['a large matrix', row('x=', matrix('120', '705', '217', '102'))],
    ['a sum', row(withLimits('Σ', 'i=1', '5'), 'i')],
    ['the bar of ±', row('x=±2')],
    ['a run of ones', row('111111111')],
  ])('takes %s for plain writing, also under a close line', (_, ink) => {
    const found = find(...column([row('2x+5y=1200-7'), ink], { gap: 0.3 }));
    expect(found).toMatchObject([
      { kind: 'writing', leftOut: [] },
      { kind: 'writing', leftOut: [] },
    ]);
  });

  it('crosses out every line under one large cross', () => {
    const lines = column([row('2x+5=17'), row('2x=12+5'), row('x=17-25')]);
    const cross = [pen().through([0, 0], [5.5, 4]), pen().through([5.5, 0], [0, 4])];
    const after = column([row('x=7')], { y: 5 });
    expect(kindsOf(...lines, cross, ...after)).toEqual([
      'crossed_out',
      'crossed_out',
      'crossed_out',
      'writing',
    ]);
  });

  it('reads the working between rules that divide the page', () => {
    const rules = [pen().through([12, -2], [12, 20]), pen().through([-2, 8], [26, 8])];
    const answers = [column([row('x=5')], { x: 3, y: 2 }), column([row('12')], { x: 16, y: 12 })].flat();
    expect(kindsOf(rules, ...answers).sort()).toEqual(['diagram', 'writing', 'writing']);
  });

  it('does not take the last symbol of an answer for part of its ring', () => {
    const { paths, width } = row('x=', matrix('12'));
    const ring = pen().ring([width / 2, 0], 0.6 * width + 0.2, 1.4);
    expect(find(paths, [ring])).toMatchObject([{ kind: 'writing', leftOut: [paths.length] }]);
  });

  it('keeps what was written again beside a struck line', () => {
    const wrong = row('2x+5=17');
    const { paths } = row(wrong, space(0.5), 'x=7');
    const count = wrong.paths.length;
    const strike = pen().through([0, 0.1], [wrong.width, 0.1]);
    expect(find(paths.slice(0, count), [strike], paths.slice(count))).toMatchObject([
      { kind: 'writing', leftOut: [...Array(count + 1).keys()] },
    ]);
  });

  it('leaves 20,000 long strokes over working unread', { timeout: 60_000 }, () => {
    const random = new Random(2);
    const spot = (): Path[number] => [random.between(0, 30), random.between(0, 40)];
    const tangle = Array.from({ length: 20_000 }, () => [spot(), spot()]);
    expect(kindsOf(...column([row('2x+5=17')]), tangle)).not.toContain('writing');
  });
});
