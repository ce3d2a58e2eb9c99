import { extentOf, overlapY, type Extent } from './pieces';
import { splitAtGaps } from './spatial';

interface Placed extends Extent {
  /** When the line was begun, as the position of its first stroke. */
  begun: number;
}

const begun = (lines: readonly Placed[]): number =>
  lines.reduce((first, line) => Math.min(first, line.begun), Infinity);

/** What lies right of a gutter is a new column, unless it is only an earlier line that was indented. */
function columnsOf<T extends Placed>(lines: readonly T[], gutter: number): T[][] {
  const columns: T[][] = [];
  let left: T[] | undefined;
  for (const part of splitAtGaps(lines, 'X', gutter)) {
    if (left && overlapY(extentOf(left), extentOf(part)) <= 0 && begun(part) < begun(left)) {
      for (const line of part) columns[columns.length - 1]!.push(line);
    } else {
      columns.push([...part]);
    }
    left = part;
  }
  return columns;
}

/** Cuts the page across at each line that spans the gutter, such as a heading over two columns. */
function sectionsOf<T extends Placed>(lines: readonly T[], gutter: number): T[][] {
  const sections: T[][] = [];
  let outline: Extent[] = [];
  for (const band of splitAtGaps(lines, 'Y', 0)) {
    const shared = splitAtGaps<Extent>([...outline, ...band], 'X', gutter);
    if (outline.length > 1 && shared.length > 1) {
      for (const line of band) sections[sections.length - 1]!.push(line);
      outline = shared.map(extentOf);
    } else {
      sections.push(band);
      outline = splitAtGaps(band, 'X', gutter).map(extentOf);
    }
  }
  return sections;
}

/** Columns from left to right, each from top to bottom. */
export function inReadingOrder<T extends Placed>(lines: readonly T[], gutter: number): T[] {
  return columnsOf(lines, gutter)
    .flatMap((column) => sectionsOf(column, gutter))
    .flatMap((section) => columnsOf(section, gutter))
    .flatMap((column) => column.sort((a, b) => a.minY + a.maxY - b.minY - b.maxY));
}
