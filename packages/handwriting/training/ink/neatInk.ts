import type { Ink } from '../../src/context/samples';
import type { LineKind } from '../../src/notation/labels';
import { parseLatex } from '../../src/notation/parseLatex';
import { Dice } from '../random/dice';
import { compose, type ComposedLine } from './compose';
import { Library } from './library';

const drawnOnly = new Library([]);
const NEAT = 0.4;

/** A line in a neat hand, from the drawn forms alone, for tests and benchmarks that have no collected symbols. */
export function neatInk(
  latex: string,
  seed: number,
  kind: LineKind = 'maths',
): ComposedLine & { ink: Ink[] } {
  const line = compose(new Dice(seed), drawnOnly, parseLatex(latex), kind, NEAT);
  const withPressure = (path: number[]): number[] =>
    path.flatMap((value, at) => (at % 2 ? [value, 0.5] : [value]));
  return { ...line, ink: line.paths.map((path) => ({ points: Float32Array.from(withPressure(path)) })) };
}
