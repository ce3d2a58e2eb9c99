import { describe, expect, it } from 'vitest';
import { strokesTouch } from '../marks/faults';
import { boxAround, pathOf } from '../marks/paths';
import { writtenLine } from '../marks/writing.fixture';
import type { Stroke } from '../types';
import { planSnapshot } from '.';

const plan = (lines: Stroke[][]) => planSnapshot(lines.flat(), lines, 1568)!;
const frames = (lines: Stroke[][]) =>
  plan(lines)
    .numbers.filter(({ id }) => id.endsWith('-0'))
    .map((frame) => boxAround(pathOf(frame)));

describe('planSnapshot', () => {
  it('has no picture of an empty page', () => {
    expect(planSnapshot([], [], 1568)).toBeUndefined();
  });

  it('crops to the ink and its numbers, wherever they are on the page', () => {
    const lines = [writtenLine(0, 2000, 6), writtenLine(40, 2080, 4)];
    const { crop, numbers } = plan(lines);
    const drawn = boxAround([...lines.flat(), ...numbers].flatMap(pathOf));
    expect(drawn.x).toBeGreaterThan(crop.x);
    expect(drawn.y).toBeGreaterThan(crop.y);
    expect(drawn.x + drawn.width).toBeLessThan(crop.x + crop.width);
    expect(drawn.y + drawn.height).toBeLessThan(crop.y + crop.height);
    expect(crop.height).toBeLessThan(200);
  });

  it('keeps a full page within the longest side', () => {
    const { width, height } = plan([writtenLine(0, 0, 50), writtenLine(0, 2360, 50)]);
    expect(Math.max(width, height)).toBe(1568);
  });

  it('numbers lines in one margin, level with each line', () => {
    const [first, second] = frames([writtenLine(200, 200, 6), writtenLine(260, 300, 6)]);
    expect(first!.x).toBe(second!.x);
    expect(first!.x + first!.width).toBeLessThan(200);
    expect(second!.y + second!.height / 2).toBeCloseTo(318);
  });

  it('numbers a second column beside its own lines, clear of the ink', () => {
    const lines = [writtenLine(100, 200, 6), writtenLine(100, 260, 6), writtenLine(420, 200, 6)];
    expect(frames(lines)[2]!.x).toBeGreaterThan(270);
    expect(plan(lines).numbers.some((part) => lines.flat().some((ink) => strokesTouch(part, ink)))).toBe(
      false,
    );
  });
});
