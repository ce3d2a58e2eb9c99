import type { Work, WorkLine } from '../working/work';

const list = new Intl.ListFormat('en-GB');

/** "2, 3 and 5 to 9" */
function numbersOf(lines: WorkLine[]): string {
  const runs: number[][] = [];
  for (const { id } of lines) {
    const run = runs.at(-1);
    if (run?.at(-1) === id - 1) run.push(id);
    else runs.push([id]);
  }
  return list.format(
    runs.flatMap((run) => (run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run.map(String))),
  );
}

/** "line 2", or across pages "lines 2 and 3 of page 1 and line 1 of page 4" */
export function nameOf(work: Work, ...lines: WorkLine[]): string {
  const firstOfEachPage = lines.filter((line, index) => line.pageId !== lines[index - 1]?.pageId);
  const names = firstOfEachPage.map(({ pageId, page, earlier }) => {
    if (page === undefined) return 'the working on the page before';
    const own = lines.filter((line) => line.pageId === pageId);
    const name = `${own.length > 1 ? 'lines' : 'line'} ${numbersOf(own)}`;
    return earlier || work.pages.length > 1 ? `${name} of page ${page}` : name;
  });
  return list.format(names);
}

/** Names a line beside another, with its page only where the two differ. */
export const nameBeside = (work: Work, line: WorkLine, other: WorkLine): string =>
  line.pageId === other.pageId ? `line ${line.id}` : nameOf(work, line);
