/** A stretch of a text. `source` is that stretch exactly as it was typed. */
export type Segment =
  | { kind: 'prose'; source: string }
  | { kind: 'maths'; source: string; latex: string; display: boolean }
  | { kind: 'code'; source: string; code: string; block: boolean };

/** A segment that was found at `start` of a longer text. */
export interface Found {
  start: number;
  segment: Segment;
}

/** The found segments in order, with what lies between them read by `readGap`. */
export function fillGaps(
  text: string,
  found: readonly Found[],
  readGap: (gap: string) => Segment[],
): Segment[] {
  let at = 0;
  const upTo = (end: number): Segment[] => (end > at ? readGap(text.slice(at, end)) : []);
  const segments = found.flatMap(({ start, segment }) => {
    const gap = upTo(start);
    at = start + segment.source.length;
    return [...gap, segment];
  });
  return segments.concat(upTo(text.length));
}
