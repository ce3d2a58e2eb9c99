import type { TracedLine } from './line';
import { around, gapAcross, gapDown, middleX, sizeOf, type Bounds } from './trace';

/** Strokes that may be one symbol. */
export interface Group extends Bounds {
  /** Ascending. */
  strokes: number[];
}

const LONGEST_RUN = 4;
const LATE_HOSTS = 2;

export function groupOf({ traces }: TracedLine, strokes: number[]): Group {
  const { left, top, right, bottom } = around(strokes.map((stroke) => traces[stroke]!));
  return { left, top, right, bottom, strokes };
}

const runFrom = (first: number, length: number): number[] =>
  new Array<number>(length).fill(first).map((_, at) => first + at);

function holdsTogether({ traces, unit }: TracedLine, strokes: readonly number[]): boolean {
  const members = strokes.map((stroke) => traces[stroke]!).sort((a, b) => a.left - b.left);
  let reach = members[0]!.right;
  for (const { left, right } of members) {
    if (left - reach > 0.45 * unit) return false;
    reach = Math.max(reach, right);
  }
  return true;
}

/** The earlier strokes that this one may finish, as a dot or a bar does when it is added after a word. */
function hostsOf(line: TracedLine, late: number): number[] {
  const { traces, unit } = line;
  const stroke = traces[late]!;
  const isDot = sizeOf(stroke) < 0.35 * unit;
  const isNear = (host: Bounds): boolean =>
    gapAcross(host, stroke) < (isDot ? 0.4 : 0.15) * unit &&
    gapDown(host, stroke) < (isDot ? 1.2 : 0.5) * unit;
  const remoteness = (host: number): number =>
    line.gap(host, late) + (0.3 * Math.abs(middleX(traces[host]!) - middleX(stroke))) / unit;
  return runFrom(0, Math.max(0, late - 1))
    .filter((host) => isNear(traces[host]!))
    .sort((a, b) => remoteness(a) - remoteness(b))
    .slice(0, LATE_HOSTS);
}

/** The groups that end with a stroke: runs in the order of writing, and earlier runs that it comes back to. */
export function groupsEndingAt(line: TracedLine, last: number): Group[] {
  const found = new Map<string, number[]>();
  const add = (strokes: number[]): void => {
    if (strokes[0]! >= 0 && holdsTogether(line, strokes)) found.set(strokes.join(), strokes);
  };
  for (let length = 1; length <= LONGEST_RUN; length++) add(runFrom(last - length + 1, length));
  for (const host of hostsOf(line, last)) {
    add([host, last]);
    for (const partner of [host - 1, host + 1]) {
      if (partner >= 0 && line.gap(host, partner) < 0.15) add([...runFrom(Math.min(host, partner), 2), last]);
    }
  }
  return [...found.values()].map((strokes) => groupOf(line, strokes));
}
