import type { Row } from './lines';
import type { Run } from './pageContent';

const MIN_ROWS = 3;
const MIN_COLUMN_CHARACTERS = 22;
const TOLERANCE = 3;

const rowOf = (runs: Run[]): Row[] => (runs[0] ? [{ runs, base: runs[0] }] : []);

/** The left edge of a second column, when several rows hold a line of text on each side of one gap. */
function findGutter(rows: Row[]): number | undefined {
  const votes = new Map<number, number>();
  for (const { runs, base } of rows) {
    const total = runs.reduce((sum, run) => sum + run.text.length, 0);
    let before = 0;
    for (const [index, run] of runs.entries()) {
      const wide = run.left - (runs[index - 1] ?? run).right > 0.9 * base.size;
      if (wide && Math.min(before, total - before) >= MIN_COLUMN_CHARACTERS) {
        const edge = Math.round(run.left);
        votes.set(edge, (votes.get(edge) ?? 0) + 1);
        break;
      }
      before = wide ? -Infinity : before + run.text.length;
    }
  }
  const [edge, count = 0] = [...votes].sort((a, b) => b[1] - a[1])[0] ?? [];
  return edge !== undefined && count >= Math.max(MIN_ROWS, rows.length / 4) ? edge - TOLERANCE : undefined;
}

/** Most PDFs draw a column at a time. This untangles those that draw each row across the page. */
export function inColumnOrder(rows: Row[], columnsLeft = 4): Row[] {
  const gutter = columnsLeft > 1 ? findGutter(rows) : undefined;
  if (gutter === undefined) return rows;
  const ordered: Row[][] = [];
  let rightColumn: Row[] = [];
  for (const row of rows) {
    if (row.runs.some((run) => run.left < gutter && run.right > gutter)) {
      ordered.push(inColumnOrder(rightColumn, columnsLeft - 1), [row]);
      rightColumn = [];
    } else {
      ordered.push(rowOf(row.runs.filter((run) => run.left < gutter)));
      rightColumn.push(...rowOf(row.runs.filter((run) => run.left >= gutter)));
    }
  }
  return [...ordered.flat(), ...inColumnOrder(rightColumn, columnsLeft - 1)];
}
