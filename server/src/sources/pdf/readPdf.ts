import { LIMITS } from '@whiteboard/contract';
import { wordsOf } from '../language';
import { withoutDamageMarks, type ParsedSource } from '../passage';
import { SourceRefusal } from '../refusal';
import { inColumnOrder } from './columns';
import { groupRows, indexBars, toLine } from './lines';
import { stripMargins, type LinedPage } from './margins';
import { readPageContent } from './pageContent';
import { measureTypography, pagePassages } from './paragraphs';
import { openPdf, type PdfDocument } from './pdfium';
import { stripScans } from './scans';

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

export async function readPdf(file: Uint8Array): Promise<ParsedSource> {
  const pdf = await openPdf(file);
  if (pdf.pageCount > LIMITS.sourcePages) throw new SourceRefusal('tooManyPages');
  if (pdf.pageCount < 1) throw new SourceRefusal('damaged');

  const pages = Array.from({ length: pdf.pageCount }, (_, index) => readPage(pdf, index));
  const typography = measureTypography(pages);
  const printedPages = stripMargins(pages, typography.bodySize);
  const skippedPages = stripScans(pages);
  const passages = pages.flatMap((page, index) => pagePassages(page.lines, index + 1, typography));
  if (!passages.some(({ text }) => wordsOf(withoutDamageMarks(text)).length > 0))
    throw new SourceRefusal('scan');
  return { passages, markdown: false, pages: pdf.pageCount, printedPages, skippedPages };
}
