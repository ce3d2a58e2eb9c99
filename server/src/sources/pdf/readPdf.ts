import { LIMITS } from '@whiteboard/contract';
import { linedPageOf, SourceRefusal, type LinedPage } from '@whiteboard/sources';
import { readPageContent } from './pageContent';
import { openPdf, type PdfDocument } from './pdfium';

const HEADER_BYTES = 1024;

function readPage(pdf: PdfDocument, index: number): LinedPage {
  const content = pdf.withPage(index, (page) => readPageContent(pdf, page));
  if (!content) throw new SourceRefusal('damaged');
  const label = pdf.string('utf16le', (to, size) => pdf.api.FPDF_GetPageLabel(pdf.handle, index, to, size));
  return linedPageOf(content, label);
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
