import { endsSentence, opensBlock, wordsOf } from '../passages/language';
import type { Line } from './lines';

export interface LinedPage {
  lines: Line[];
  top: number;
  bottom: number;
  pictured: boolean;
  landscape: boolean;
  /** The page's label in the PDF's own table, if it has one. */
  label: string;
}

const MARGIN_SHARE = 0.18;
const MAX_RUNNING_SHARE = 0.7;
const MAX_MARGIN_LINES = 5;
const PAGE_NUMBER = /^(?:page |p\. ?|[-–—] ?)?(\d{1,4}|[ivxl]{1,6})(?: ?(?:\/|of) ?\d{1,4}| ?[-–—])?$/i;

export function tally<Key>(keys: Iterable<Key>): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

const wording = (line: Line): string => line.text.replace(/[\d\s]+/g, '');
const lengthOf = (lines: Line[]): number => lines.reduce((sum, { text }) => sum + text.length, 0);
const slotOf = (line: Line): number => Math.round(line.y / 2);

/** The outermost lines of a page, as far in as a gap sets them apart from the body. */
function marginLines({ lines, top, bottom }: LinedPage): Line[] {
  const downwards = lines.toSorted((a, b) => b.y - a.y);
  const fromEdge = (ordered: Line[], edge: number): Line[] => {
    const apart = ordered.slice(0, MAX_MARGIN_LINES).findLastIndex((line, index) => {
      const next = ordered[index + 1];
      const inMargin = Math.abs(line.y - edge) < MARGIN_SHARE * (top - bottom);
      return inMargin && (!next || Math.abs(next.y - line.y) > 1.7 * line.size);
    });
    return ordered.slice(0, apart + 1);
  };
  return [...new Set([...fromEdge(downwards, top), ...fromEdge(downwards.toReversed(), bottom)])];
}

/** The numbers at either end of a line, one of which may be the page's. */
function edgeNumbers({ text }: Line): number[] {
  const found = [PAGE_NUMBER.exec(text), /^(\d{1,4}) /.exec(text), /\s(\d{1,4})$/.exec(text.slice(-6))];
  return found.map((match) => Number(match?.[1])).filter(Number.isInteger);
}

/** A number is the page's when a page nearby has one that counts on from it. */
function printedNumbers(margins: Line[][]): (number | undefined)[] {
  const offsets = margins.map((lines, index) => lines.flatMap(edgeNumbers).map((number) => number - index));
  return offsets.map((own, index) => {
    const nearby = [-2, -1, 1, 2].flatMap((step) => offsets[index + step] ?? []);
    const needed = Math.min(2, offsets.length - 1);
    const offset = own.find(
      (value) => nearby.filter((other) => other === value).length >= Math.max(1, needed),
    );
    return offset === undefined ? undefined : offset + index;
  });
}

/** Drops running headers, footers and page numbers from `pages`, and gives the numbers that were printed. */
export function stripMargins(pages: LinedPage[], bodySize: number): Record<number, string> {
  const isBodyText = (line: Line): boolean =>
    line.size > 1.12 * bodySize ||
    line.text.includes('=') ||
    (line.size > 0.95 * bodySize && endsSentence(line.text) && wordsOf(line.text).length > 3) ||
    (opensBlock(line.text) && /\?|^\D/.test(line.text));
  const margins = pages.map((page) =>
    marginLines(page).filter((line) => PAGE_NUMBER.test(line.text) || !isBodyText(line)),
  );
  const printed = printedNumbers(margins);
  const keyOf = (line: Line): string => `${slotOf(line)} ${wording(line)}`;
  const repeats = tally(margins.flatMap((lines) => [...new Set(lines.map(keyOf))]));
  const isRunning = (line: Line, index: number): boolean =>
    PAGE_NUMBER.test(line.text) ||
    edgeNumbers(line).includes(printed[index] ?? NaN) ||
    (repeats.get(keyOf(line)) ?? 0) >= (pages.length > 3 && line.size > 0.95 * bodySize ? 3 : 2);

  // A short section's header appears only once, but at the height where the others do.
  const running = tally(
    margins.flatMap((lines, index) => lines.filter((line) => isRunning(line, index)).map(slotOf)),
  );
  const all = tally(pages.flatMap((page) => page.lines.map(slotOf)));
  const inRunningSlot = (line: Line): boolean =>
    (running.get(slotOf(line)) ?? 0) >= Math.max(3, 0.4 * (all.get(slotOf(line)) ?? 0));

  const dropped = new Set(
    margins.flatMap((lines, index) => lines.filter((line) => isRunning(line, index) || inRunningSlot(line))),
  );
  // What makes up most of a file is its text, however alike the pages are.
  const typed = pages.flatMap((page) => (page.pictured ? [] : page.lines));
  if (lengthOf(typed.filter((line) => dropped.has(line))) > MAX_RUNNING_SHARE * lengthOf(typed)) {
    for (const line of typed) if (!PAGE_NUMBER.test(line.text)) dropped.delete(line);
  }

  const printedPages: Record<number, string> = {};
  for (const [index, page] of pages.entries()) {
    page.lines = page.lines.filter((line) => !dropped.has(line));
    const number = String(printed[index] ?? page.label).slice(0, 32);
    if (number && number !== String(index + 1)) printedPages[index + 1] = number;
  }
  return printedPages;
}
