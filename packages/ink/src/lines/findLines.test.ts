import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Stroke } from '../types';
import { findLines } from './findLines';
import {
  column,
  exponent,
  fraction,
  matrix,
  root,
  row,
  space,
  subscript,
  withLimits,
  WORKING,
  workingOf,
  written,
  type Path,
} from './working.fixture';

const linesOf = (strokes: Stroke[]) => findLines(strokes).map((line) => line.strokeIndices);
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

function expectLines(lines: Path[][], look?: Parameters<typeof written>[1]) {
  const { strokes, expected } = written(lines, look);
  expect(linesOf(strokes)).toEqual(expected);
}

describe('findLines', () => {
  it('keeps fractions, exponents and dots with their line at any size, slant and spacing', () => {
    fc.assert(
      fc.property(between(6, 120), between(-0.25, 0.25), between(0.2, 2), (size, slant, gap) =>
        expectLines(column(WORKING, { gap }), { size, slant }),
      ),
      { seed: 4 },
    );
  });

  it('gives any stroke that was added last to its own line', () => {
    const { strokes, expected } = written(column(WORKING, { gap: 0.3 }));
    for (const late of strokes) {
      const reordered = [...strokes.filter((stroke) => stroke !== late), late];
      const found = linesOf(reordered).map((line) => line.map((at) => Number(reordered[at]!.id)));
      expect(found.map((line) => line.sort((a, b) => a - b))).toEqual(expected);
    }
  });

  it('reads from the top whichever line was written first', () => {
    const { strokes, expected } = written(column(WORKING).reverse());
    expect(linesOf(strokes)).toEqual(expected.reverse());
  });

  it('does not take a minus between tight lines for a fraction bar', () => {
    expectLines(column([row('10207'), row('2-1=1'), row('10207')], { gap: 0.1 }));
  });

  it('keeps a fraction that is a whole line together', () => {
    expectLines(column([fraction(row('12'), row('20')), fraction(row('1'), row('2'))], { gap: 0.6 }));
  });

  it.each([
    ['a limit', row(withLimits('lim', 'x→0'), '2x+1')],
    ['a limit before a fraction', row(withLimits('lim', 'x→0'), fraction(row('x+1'), row('2x-7')))],
    ['the limits of a sum', row('y=', withLimits('Σ', 'i=1', '5'), '2i')],
    ['the limits of an integral', row('∫', exponent('2'), space(-0.9), subscript('0'), 'x+1')],
    ['low subscripts', row('x', subscript('i+2'), '=x', subscript('i'), '+1')],
    ['a long exponent', row('2', exponent('2x+7y-1'), '=5')],
    [
      'nested fractions',
      fraction(row('1+', fraction(row('1'), row('x'))), fraction(root(row('2')), row('y'))),
    ],
    ['wide spaces around an equals sign', row('x', space(3), '=', space(3), 'y')],
  ])('keeps %s in one line, alone or between others', (_, ink) => {
    expectLines(column([ink]));
    for (const gap of [0.3, 1]) expectLines(column([row('2x+5=7'), ink, row('x=1'), row('12')], { gap }));
  });

  it('does not take a short line, or the top of a T, for part of the line before', () => {
    expectLines(
      column([row('x+', fraction(row('1'), row('2')), '=7'), row('x=7'), row('T=2'), row('7')], { gap: 0.3 }),
    );
  });

  it('keeps two equations side by side apart', () => {
    expectLines([...column([row('x=2')]), ...column([row('y=5')], { x: 6.5 })]);
  });

  it('keeps a matrix in one line', () => {
    expectLines(column([row('x=', matrix('12', '70', '21')), row('y=2')]));
  });

  it('reads a heading, then the left column, then the right', () => {
    const heading = column([row('2x+5y-7x+12y-10x+y=1200+75-20')], { y: -2 });
    expectLines([...heading, ...column(WORKING), ...column(WORKING, { x: 14, y: 0.3 })]);
  });

  it('copes with writing of two sizes on one page', () => {
    expectLines([...column(WORKING), ...column(WORKING.slice(0, 2), { y: 20, scale: 3 })]);
  });

  it('leaves out highlighter strokes and still counts them in the indices', () => {
    const { strokes } = written(column([row('1+2')]));
    const highlight: Stroke = { ...strokes[0]!, tool: 'highlighter' };
    expect(linesOf([highlight, ...strokes])).toEqual([[1, 2, 3, 4]]);
    expect(findLines([highlight])).toEqual([]);
  });

  it('calls a lone dot a stray', () => {
    const { strokes } = written([...column([row('x=0.5')]), ...column([row('.')], { y: 6 })]);
    expect(findLines(strokes).map((line) => line.kind)).toEqual(['writing', 'stray']);
  });

  it('bounds a line in page units', () => {
    const { strokes } = written(column([row('-')], { x: 2, y: 3 }), { size: 10 });
    expect(findLines(strokes)[0]!.box).toEqual({ x: 20, y: 30, width: 6, height: 0 });
  });

  it('puts every stroke of any scribble in exactly one line', () => {
    const path = fc.array(fc.tuple(between(0, 50), between(0, 75)), { minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(fc.array(path, { maxLength: 60 }), (paths) => {
        const found = linesOf(written([paths]).strokes).flat();
        expect(found.sort((a, b) => a - b)).toEqual([...paths.keys()]);
      }),
      { seed: 4 },
    );
  });

  it('handles 20,000 strokes of working, or of shading in one spot', { timeout: 60_000 }, () => {
    expectLines(workingOf(20_000));
    const shading = Array.from({ length: 20_000 }, () => row('1').paths).flat();
    expect(findLines(written([shading]).strokes)).toHaveLength(1);
  });
});
