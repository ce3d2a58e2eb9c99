import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Stroke } from '../types';
import { faultsOf } from './faults';
import { encloses, pathOf } from './paths';
import { placeMarks, type MarkKind } from './placeMarks';
import { writtenLine } from './writing.fixture';

const mark = (lines: Stroke[][], kinds: MarkKind[]) =>
  placeMarks(
    lines.flat(),
    kinds.map((kind, i) => ({ kind, line: lines[i % lines.length]!, number: i + 1 })),
    randomUUID,
  );
const spaced = (gap: number) => [0, 1, 2].map((i) => writtenLine(200, 200 + i * gap, 8));

describe('placeMarks', () => {
  it('gives each kind a shape of its own, in the order asked for', () => {
    const marks = mark(spaced(100), ['tick', 'error', 'carried', 'note']);
    expect(marks.map(({ shape }) => shape)).toEqual(['tick', 'ring', 'underline', 'pin']);
  });

  it.each([0, 0.12, -0.12])('rings the wrong line and no other, at a slope of %d', (slope) => {
    const lines = [0, 1, 2].map((i) => writtenLine(200, 300 + i * 80, 14, slope));
    const ring = pathOf(mark(lines, ['tick', 'error'])[1]!.strokes[0]!);
    const inside = lines.map((line) => line.flatMap(pathOf).filter((point) => encloses(ring, point)).length);
    expect(inside).toEqual([0, lines[1]!.flatMap(pathOf).length, 0]);
  });

  it('uses a bracket in the margin where lines are too tight for a ring', () => {
    const [, error] = mark(spaced(44), ['tick', 'error']);
    expect(error!.shape).toBe('bracket');
    expect(pathOf(error!.strokes[0]!).every(([x]) => x < 200)).toBe(true);
  });

  it('ticks on the left of a line that runs to the edge of the page', () => {
    const [tick] = mark([writtenLine(1360, 200, 8)], ['tick']);
    expect(tick!.box.x + tick!.box.width).toBeLessThan(1360);
  });

  it('marks a line that is a single dot', () => {
    const dot: Stroke = { ...writtenLine(0, 0, 1)[0]!, points: Float32Array.of(400, 400, 0.5) };
    const marks = mark([[dot]], ['error', 'carried', 'tick', 'note']);
    expect(marks).toHaveLength(4);
    expect(faultsOf(marks, [dot])).toEqual([]);
  });

  it('leaves out a mark that has no ink to point at, or no room', () => {
    expect(mark([[]], ['error'])).toEqual([]);
    const line = writtenLine(400, 400, 3);
    const flood: Stroke = { ...line[0]!, width: 900, points: Float32Array.of(440, 420, 0.5) };
    expect(placeMarks([flood, ...line], [{ kind: 'tick', line, number: 1 }], randomUUID)).toEqual([]);
  });

  it('never covers ink or another mark, or leaves the page', () => {
    const page = fc.record({
      x: fc.constantFrom(0, 10, 600, 1300),
      y: fc.constantFrom(0, 20, 900, 2150),
      gap: fc.integer({ min: 38, max: 90 }),
      slope: fc.constantFrom(0, 0.05, -0.1),
      lengths: fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 1, maxLength: 4 }),
      kinds: fc.array(fc.constantFrom<MarkKind>('tick', 'error', 'carried', 'note'), { maxLength: 8 }),
    });
    fc.assert(
      fc.property(page, ({ x, y, gap, slope, lengths, kinds }) => {
        const lines = lengths.map((length, i) => writtenLine(x, y + i * gap, length, slope));
        expect(faultsOf(mark(lines, kinds), lines.flat())).toEqual([]);
      }),
      { seed: 4, numRuns: 150 },
    );
  });

  it('is judged by a check that does notice faults', () => {
    const [ring] = mark(spaced(100), ['error']);
    expect(faultsOf([ring!, ring!], writtenLine(200, 170, 8))).toEqual([
      'covers ink',
      'covers ink',
      'covers a mark',
    ]);
    expect(faultsOf([{ ...ring!, strokes: writtenLine(-5, 0, 1) }], [])).toEqual(['leaves the page']);
  });
});
