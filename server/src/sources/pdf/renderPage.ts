import type { SourcePageReply } from '@whiteboard/contract';
import { SourceRefusal } from '@whiteboard/sources';
import { openPdf } from './pdfium';

const LONG_SIDE_PIXELS = 1600;
const WHITE = 0xffffffff;
const WITH_ANNOTATIONS = 0x01;
const RGBA_ORDER = 0x10;
const PNG_COMPRESSION = 6;

export async function renderPage(file: Uint8Array, pageNumber: number): Promise<SourcePageReply> {
  const pdf = await openPdf(file);
  const { api } = pdf;
  const picture = pdf.withPage(pageNumber - 1, (page) => {
    const points = { width: api.FPDF_GetPageWidthF(page), height: api.FPDF_GetPageHeightF(page) };
    const scale = LONG_SIDE_PIXELS / Math.max(points.width, points.height);
    const width = Math.max(1, Math.round(points.width * scale));
    const height = Math.max(1, Math.round(points.height * scale));
    const bitmap = api.FPDFBitmap_Create(width, height, 1);
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | RGBA_ORDER);
    const [pixels, stride] = [api.FPDFBitmap_GetBuffer(bitmap), api.FPDFBitmap_GetStride(bitmap)];
    const size = api.EPDF_PNG_EncodeRGBA(pixels, width, height, stride, PNG_COMPRESSION, pdf.scratch);
    return { image: Buffer.from(api.memory.buffer, pdf.pointer(), size).toString('base64'), width, height };
  });
  if (!picture?.image) throw new SourceRefusal('damaged');
  return picture;
}
