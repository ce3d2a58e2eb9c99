import { describe, expect, it } from 'vitest';
import { parseLatex, toLatex } from '../src';
import { toRow } from '../src/notation/tree';
import { weights } from '../weights/weights';
import { GROUP_FEATURES, LABELS, neatInk, PAIR_FEATURES, PLACE_FEATURES, SHAPE_FEATURES } from '.';

describe('composing', () => {
  const latex = String.raw`y=\frac{\sqrt[3]{x^2+1}}{\log_2(a_n)}-\sum_{k=1}^n\sin k`;

  it('gives the same ink for the same seed', () => {
    expect(neatInk(latex, 5)).toEqual(neatInk(latex, 5));
    expect(neatInk(latex, 5).paths).not.toEqual(neatInk(latex, 6).paths);
  });

  it('labels every stroke once, with a tree that spells the line', () => {
    for (let seed = 0; seed < 200; seed++) {
      const { paths, symbols } = neatInk(latex, seed);
      expect(paths.flat().every(Number.isFinite)).toBe(true);
      expect(symbols.flatMap(({ strokes }) => strokes).sort((a, b) => a - b)).toEqual([...paths.keys()]);
      expect(toLatex(toRow(symbols))).toBe(toLatex(parseLatex(latex)));
    }
  });
});

describe('the weights', () => {
  it("fit today's features and labels", () => {
    const inputs = ({ weights, scales }) => atob(weights).length / scales.length;
    const { grouping, shapes, layout } = weights;
    expect(
      [grouping['layer.0'], shapes['layer.0'], layout.place, layout.pair, layout.shape].map(inputs),
    ).toEqual([GROUP_FEATURES, SHAPE_FEATURES, PLACE_FEATURES, PAIR_FEATURES, LABELS.length + 1]);
    expect(layout.label.scales).toHaveLength(LABELS.length);
  });

  it('stay under 2 MB', () => {
    expect(JSON.stringify(weights).length).toBeLessThan(2_000_000);
  });
});
