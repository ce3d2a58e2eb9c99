import { LIMITS } from '@whiteboard/contract';
import { markApparatus } from '../apparatus';
import { wordsOf } from '../language';
import type { ParsedSource } from '../passage';
import { SourceRefusal } from '../refusal';
import { inColumnOrder } from './columns';
import { groupRows, indexBars, toLine } from './lines';
import { stripMargins, type LinedPage } from './margins';
import { readPageContent } from './pageContent';
import { measureTypography, pagePassages } from './paragraphs';
import { openPdf, type PdfDocument } from './pdfium';
import { stripScans } from './scans';

const HEADER_BYTES = 1024;

function readPage(pdf: PdfDocument, index: number): LinedPage {
  const content = pdf.withPage(index, (page) => readPageContent(pdf, page));
  if (!content) throw new SourceRefusal('damaged');
  const { runs, bars, ...frame } = content;
  const barIndex = indexBars(bars);
  const lines = inColumnOrder(groupRows(runs))
    .map((row) => toLine(row, barIndex))
    .filter((line) => line.text !== '');
  const label = pdf.string('utf16le', (to, size) => pdf.api.FPDF_GetPageLabel(pdf.handle, index, to, size));
  return { ...frame, lines, label };
}

/** Every `of`-th page from the `index`-th, counted from 0. */
export interface Share {
  index: number;
  of: number;
}

/** Nearly all of the time goes here, so threads may each take a share of the pages. */
export async function readPages(file: Uint8Array, share: Share): Promise<LinedPage[]> {
  if (file.length === 0) throw new SourceRefusal('damaged');
  if (!Buffer.from(file.subarray(0, HEADER_BYTES)).includes('%PDF-')) throw new SourceRefusal('wrongContent');
  const pdf = await openPdf(file);
  if (pdf.pageCount > LIMITS.sourcePages) throw new SourceRefusal('tooManyPages');
  if (pdf.pageCount < 1) throw new SourceRefusal('damaged');
  const pages: LinedPage[] = [];
  for (let index = share.index; index < pdf.pageCount; index += share.of) pages.push(readPage(pdf, index));
  return pages;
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
  markApparatus(passages, pages.length);
  return { passages, pages: pages.length, printedPages, skippedPages };
}
