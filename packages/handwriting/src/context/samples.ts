import { POINT_STRIDE, type Stroke } from '@whiteboard/ink';
import { around, toTrace, writingSize, type Path, type Trace } from '../geometry/trace';
import { SCRAWL } from '../notation/labels';

export type Ink = Pick<Stroke, 'points'>;

/** A symbol that the student confirmed. It holds the ink and not features of it, so it outlives a change of weights. */
export interface SymbolSample {
  label: string;
  /** Strokes parted by `;`, each its x and y in turn, in sixty-fourths of the line's writing size. */
  shape: string;
}

export const SAMPLES_PER_LABEL = 5;
export const SAMPLE_UNIT = 64;

export function pathOf({ points }: Ink): Path {
  const path: Path = [];
  for (let i = 0; i + 1 < points.length; i += POINT_STRIDE) path.push(points[i]!, points[i + 1]!);
  return path;
}

export function samplesOf(
  strokes: readonly Ink[],
  { symbols }: { symbols: readonly { label: string; strokes: readonly number[] }[] },
): SymbolSample[] {
  const traces = strokes.map((stroke) => toTrace(pathOf(stroke)));
  const scale = SAMPLE_UNIT / writingSize(traces);
  return symbols
    .filter(({ label }) => label !== SCRAWL)
    .map(({ label, strokes: own }) => {
      const members = own.map((stroke) => traces[stroke]!);
      const { left, top } = around(members);
      const written = members.map(({ path }) =>
        path.map((value, at) => Math.round((value - (at % 2 ? top : left)) * scale)),
      );
      return { label, shape: written.join(';') };
    });
}

/** Nothing for a shape that is damaged, as one from a backup may be. */
export function tracesOf({ shape }: SymbolSample): Trace[] | undefined {
  const paths = shape.split(';').map((path) => path.split(',').map(Number));
  return paths.every((path) => path.length % 2 === 0 && path.every(Number.isFinite))
    ? paths.map(toTrace)
    : undefined;
}
