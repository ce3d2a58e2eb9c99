import { markBoilerplate } from '../passages/boilerplate';
import { wordsOf } from '../passages/language';
import type { ParsedSource } from '../passages/passage';
import { SourceRefusal } from '../passages/refusal';
import { inColumnOrder } from './columns';
import { groupRows, indexBars, toLine } from './lines';
import { stripMargins, type LinedPage } from './margins';
import type { PageContent } from './pageContent';
import { measureTypography, pagePassages } from './paragraphs';
import { stripScans } from './scans';

/** Puts a page's runs of text into lines, in reading order. `label` is the page's name in the file. */
export function linedPageOf({ runs, bars, ...frame }: PageContent, label: string): LinedPage {
  const barIndex = indexBars(bars);
  const lines = inColumnOrder(groupRows(runs))
    .map((row) => toLine(row, barIndex))
    .filter((line) => line.text !== '');
  return { ...frame, lines, label };
}

/** Takes all of a file's shares, in order. */
export function assemblePdf(shares: LinedPage[][]): ParsedSource {
  const pages = (shares[0] ?? []).flatMap((_, turn) => shares.flatMap((share) => share[turn] ?? []));
  const typography = measureTypography(pages);
  const printedPages = stripMargins(pages, typography.bodySize);
  const skippedPages = stripScans(pages);
  const passages = pages.flatMap((page, index) => pagePassages(page.lines, index + 1, typography));
  if (!passages.some(({ text }) => wordsOf(text).length > 0 || text.includes('=')))
    throw new SourceRefusal('scan');
  markBoilerplate(passages, pages.length);
  return { passages, pages: pages.length, printedPages, skippedPages };
}
