import type { Extent } from './pieces';

/** Splits items wherever a gap wider than `minGap` runs clear through all of them. */
function splitAtGaps<T extends Extent>(
  items: readonly T[],
  from: keyof Extent,
  to: keyof Extent,
  minGap: number,
): T[][] {
  const parts: T[][] = [];
  let reach = -Infinity;
  for (const item of [...items].sort((a, b) => a[from] - b[from])) {
    if (item[from] - reach > minGap) parts.push([]);
    parts[parts.length - 1]!.push(item);
    reach = Math.max(reach, item[to]);
  }
  return parts;
}

/** Columns from left to right, each from top to bottom. */
export function inReadingOrder<T extends Extent>(lines: readonly T[]): T[] {
  return splitAtGaps(lines, 'minX', 'maxX', 1).flatMap((column) =>
    column.sort((a, b) => a.minY + a.maxY - b.minY - b.maxY),
  );
}
