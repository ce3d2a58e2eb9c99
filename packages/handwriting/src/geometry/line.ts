import {
  distance,
  gapAcross,
  gapDown,
  quantile,
  resample,
  toTrace,
  writingSize,
  type Path,
  type Trace,
} from './trace';

const OUTLINE_POINTS = 9;

function nearestApproach(points: Path, path: Path): number {
  let least = Infinity;
  for (let j = 2; j < path.length; j += 2) {
    const x = path[j - 2]!;
    const y = path[j - 1]!;
    const dx = path[j]! - x;
    const dy = path[j + 1]! - y;
    const squared = dx * dx + dy * dy || 1;
    for (let i = 0; i < points.length; i += 2) {
      const px = points[i]! - x;
      const py = points[i + 1]! - y;
      const along = (px * dx + py * dy) / squared;
      const share = along < 0 ? 0 : along > 1 ? 1 : along;
      const apart = (px - share * dx) * (px - share * dx) + (py - share * dy) * (py - share * dy);
      if (apart < least) least = apart;
    }
  }
  return Math.sqrt(least);
}

/** One line's strokes in the order of writing, with the measures that its features share. */
export class TracedLine {
  readonly traces: readonly Trace[];
  readonly unit: number;
  /** The usual space between one stroke and the next, in units. */
  readonly spacing: number;
  private readonly outlines: readonly Path[];
  private readonly gaps = new Map<number, number>();

  constructor(paths: readonly Path[]) {
    const traces = paths.map(toTrace);
    const spaces = traces.slice(1).map((trace, before) => gapAcross(trace, traces[before]!));
    const open = spaces.filter((space) => space > 0);
    this.traces = traces;
    this.unit = writingSize(traces);
    this.spacing = open.length > 0 ? quantile(open, 0.5) / this.unit : 0;
    this.outlines = traces.map(({ path }) => resample(path, OUTLINE_POINTS));
  }

  /** The space between two strokes' ink, in units. */
  gap(a: number, b: number): number {
    const key = Math.min(a, b) * this.traces.length + Math.max(a, b);
    let gap = this.gaps.get(key);
    if (gap === undefined) {
      const [first, second] = [this.traces[a]!, this.traces[b]!];
      gap = distance(Math.max(0, gapAcross(first, second)), Math.max(0, gapDown(first, second)));
      if (gap < 0.4 * this.unit) {
        const [one, other] = [this.outlines[a]!, this.outlines[b]!];
        gap = Math.min(nearestApproach(one, other), nearestApproach(other, one));
      }
      this.gaps.set(key, gap);
    }
    return gap / this.unit;
  }
}
