import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeStroke, encodeStroke } from './codec';
import { snapPressure, snapToGrid } from './stroke';
import { strokeThrough } from './testBoard';
import type { Stroke } from './types';

const SEEDED = { seed: 31, numRuns: 300 };
const onGrid = (limit: number) =>
  fc.integer({ min: -limit * 16, max: limit * 16 }).map((steps) => steps / 16 + 0);
const pressure = fc.integer({ min: 0, max: 64 }).map((steps) => steps / 64);
const samples = fc.constantFrom(0, 1, 3, 30_000).chain((reach) =>
  fc.array(
    fc.tuple(onGrid(reach), onGrid(reach), reach === 1 ? fc.constantFrom(0.5, 0.375, 0.390625) : pressure),
    {
      minLength: 1,
      maxLength: 200,
    },
  ),
);
const strokes: fc.Arbitrary<Stroke> = fc.record(
  {
    id: fc.oneof(fc.uuid(), fc.string({ unit: 'binary' })),
    tool: fc.constantFrom('pen', 'highlighter'),
    color: fc
      .integer({ min: 0, max: 0xffffff })
      .map((rgb) => `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`),
    width: fc.integer({ min: 1, max: 1000 }).map((steps) => steps / 16),
    points: samples.map((list) => new Float32Array(list.flat())),
  },
  { noNullPrototype: true },
);

describe('the stroke codec', () => {
  it('gives back any stroke exactly', () => {
    fc.assert(
      fc.property(strokes, (stroke) => void expect(decodeStroke(encodeStroke(stroke))).toEqual(stroke)),
      SEEDED,
    );
  });

  it('gives back a still pen that jumps from one far corner to the other', () => {
    const still = Array.from({ length: 200 }, () => [-30_000, -30_000]);
    const stroke = strokeThrough([...still, [30_000, 30_000], ...still]);
    expect(decodeStroke(encodeStroke(stroke))).toEqual(stroke);
  });

  it('refuses a stroke with a changed byte, or one cut short', () => {
    fc.assert(
      fc.property(strokes, fc.nat(), fc.integer({ min: 1, max: 255 }), (stroke, place, flip) => {
        const bytes = encodeStroke(stroke);
        const at = place % bytes.length;
        expect(decodeStroke(bytes.subarray(0, at))).toBeUndefined();
        bytes[at]! ^= flip;
        expect(decodeStroke(bytes)).toBeUndefined();
      }),
      SEEDED,
    );
  });

  it('refuses arbitrary bytes without throwing', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 80 }), (bytes) => decodeStroke(bytes) === undefined),
      SEEDED,
    );
  });

  it('stores a handwritten loop, id and pressure included, in 3 bytes a sample', () => {
    const loop = Array.from({ length: 40 }, (_, i) => [
      snapToGrid(900 + 12 * Math.cos(i / 5)),
      snapToGrid(2000 + 18 * Math.sin(i / 6)),
      snapPressure(0.45 + 0.15 * Math.sin(i / 5)),
    ]);
    const bytes = encodeStroke(strokeThrough(loop, { id: '0f8fad5b-d9cb-469f-a165-70867728950e' }));
    expect(bytes.length / loop.length).toBeLessThanOrEqual(3);
  });
});
