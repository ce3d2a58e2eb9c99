import {
  describeFont,
  INDIC,
  mappedGlyph,
  unmappedGlyph,
  type Bar,
  type Font,
  type PageContent,
  type Run,
} from '@whiteboard/sources';
import type { PdfDocument } from './pdfium';

const OBJECT = { path: 2, image: 3, form: 5 };
const QUARTER_TURN = Math.PI / 2;
/** How PDFium writes a hyphen at the end of a line. */
const LINE_END_HYPHENS = [0x02, 0xad, 0xfffe];
/** PDFium reverses these two when right-to-left text has them as one glyph. */
const LAM = 'ل';
const ALEFS = /[اأإآ]/;
const MAX_FORM_DEPTH = 4;
/** A form with more parts than this is a drawn figure, not the wrapping of a scanned picture. */
const MAX_WRAPPED_OBJECTS = 4;

interface Placed {
  run: Run;
  /** Quarter turns from the page's x axis; not whole for slanted text, such as a watermark. */
  turns: number;
}

/** The position along the writing direction, for text that is turned by so many quarters. */
const along = (x: number, y: number, turns: number): number => [x, y, -x, -y][turns & 3] ?? x;

class RunReader {
  private hasRealSpaces = false;
  private readonly fonts = new Map<number, Font>();

  constructor(
    private readonly pdf: PdfDocument,
    private readonly textPage: number,
  ) {}

  read(): Placed[] {
    const { api } = this.pdf;
    const placed: Placed[] = [];
    const count = api.FPDFText_CountChars(this.textPage);
    let current: Placed | undefined;
    let currentObject = 0;
    let last = 0;
    let spaces = 0;
    for (let index = 0; index < count; index++) {
      const code = api.FPDFText_GetUnicode(this.textPage, index);
      if (
        code === 0x20 ||
        ((code === 0x0d || code === 0x0a) && api.FPDFText_IsGenerated(this.textPage, index))
      ) {
        if (code === 0x20 && this.isWordGap(index, current)) spaces++;
        continue;
      }
      const object = api.FPDFText_GetTextObject(this.textPage, index);
      if (!current || object !== currentObject) {
        if (current) this.extend(current, last);
        current = this.open(object, index);
        currentObject = object;
        placed.push(current);
      }
      const glyph = this.glyph(code, index, current.run.font);
      const { run } = current;
      if (glyph === LAM && ALEFS.test(run.text.slice(-1)) && this.sharesGlyph(last, index)) {
        run.text = run.text.slice(0, -1) + glyph + run.text.slice(-1);
      } else run.text += spaces > 0 ? ` ${glyph}` : glyph;
      spaces = 0;
      last = index;
    }
    if (current) this.extend(current, last);
    return placed;
  }

  /** PDFium takes the room that an Indic vowel sign needs for a space. A page with real spaces has no use for its guesses. */
  private isWordGap(index: number, before?: Placed): boolean {
    if (!INDIC.test(before?.run.text.slice(-1) ?? '')) return true;
    const guessed = this.pdf.api.FPDFText_IsGenerated(this.textPage, index) === 1;
    this.hasRealSpaces ||= !guessed;
    return !guessed || !this.hasRealSpaces;
  }

  private sharesGlyph(first: number, second: number): boolean {
    const { api, scratch } = this.pdf;
    api.FPDFText_GetCharOrigin(this.textPage, first, scratch, scratch + 8);
    api.FPDFText_GetCharOrigin(this.textPage, second, scratch + 16, scratch + 24);
    return this.pdf.double(0) === this.pdf.double(2);
  }

  private glyph(code: number, index: number, font: Font): string {
    if (code > 0x20 && code < 0x7f && !font.tex) return String.fromCharCode(code);
    if (LINE_END_HYPHENS.includes(code) && !font.tex) return '-';
    const unmapped = this.pdf.api.FPDFText_HasUnicodeMapError(this.textPage, index) === 1;
    return unmapped ? unmappedGlyph(code, font) : mappedGlyph(code, font);
  }

  private open(object: number, index: number): Placed {
    const { pdf, textPage } = this;
    const { api, scratch } = pdf;
    const font = this.font(api.FPDFTextObj_GetFont(object));
    api.FPDFText_GetMatrix(textPage, index, scratch);
    const angle = Math.atan2(pdf.float(1), pdf.float(0)) / QUARTER_TURN;
    const turns = Math.abs(angle - Math.round(angle)) < 0.06 ? Math.round(angle) & 3 : angle;
    const size = Math.abs(api.FPDFText_GetFontSize(textPage, index)) * Math.hypot(pdf.float(2), pdf.float(3));
    api.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
    const [x, y] = [pdf.double(0), pdf.double(1)];
    const left = along(x, y, turns);
    return { turns, run: { text: '', left, right: left, y: along(x, y, turns + 1), size, font } };
  }

  private extend({ run, turns }: Placed, index: number): void {
    const { pdf } = this;
    pdf.api.FPDFText_GetLooseCharBox(this.textPage, index, pdf.scratch);
    const start = along(pdf.float(0), pdf.float(1), turns);
    const end = along(pdf.float(2), pdf.float(3), turns);
    run.right = Math.max(run.right, start, end);
    if (Math.max(start, end) < run.left) run.left = Math.min(start, end);
    // Bitmap fonts give a size that has nothing to do with their glyphs.
    if (run.size < 2) run.size = Math.max(2, (2 * (run.right - run.left)) / run.text.length);
  }

  private font(handle: number): Font {
    let font = this.fonts.get(handle);
    if (!font) {
      const { pdf } = this;
      font = describeFont(
        pdf.string('latin1', (to, size) => pdf.api.FPDFFont_GetBaseFontName(handle, to, size)),
      );
      this.fonts.set(handle, font);
    }
    return font;
  }
}

function holdsImage(pdf: PdfDocument, form: number, depth = 0): boolean {
  const { api } = pdf;
  const count = depth < MAX_FORM_DEPTH ? api.FPDFFormObj_CountObjects(form) : 0;
  for (let index = 0; index < count && count <= MAX_WRAPPED_OBJECTS; index++) {
    const object = api.FPDFFormObj_GetObject(form, index);
    const type = api.FPDFPageObj_GetType(object);
    if (type === OBJECT.image) return true;
    if (type === OBJECT.form && holdsImage(pdf, object, depth + 1)) return true;
  }
  return false;
}

function readDrawings(pdf: PdfDocument, page: number): { bars: Bar[]; pictureArea: number } {
  const { api, scratch } = pdf;
  const bars: Bar[] = [];
  let pictureArea = 0;
  const count = api.FPDFPage_CountObjects(page);
  for (let index = 0; index < count; index++) {
    const object = api.FPDFPage_GetObject(page, index);
    const type = api.FPDFPageObj_GetType(object);
    const picture = type === OBJECT.image || (type === OBJECT.form && holdsImage(pdf, object));
    if (!picture && type !== OBJECT.path) continue;
    api.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
    const [left, bottom, right, top] = [pdf.float(0), pdf.float(1), pdf.float(2), pdf.float(3)];
    if (top - bottom < 2.5 && right - left > 3 && right - left < 220)
      bars.push({ left, right, y: (top + bottom) / 2 });
    else if (picture) pictureArea += (right - left) * (top - bottom);
  }
  return { bars, pictureArea };
}

export function readPageContent(pdf: PdfDocument, page: number): PageContent {
  const { api } = pdf;
  const textPage = api.FPDFText_LoadPage(page);
  const placed = new RunReader(pdf, textPage).read();
  api.FPDFText_ClosePage(textPage);

  const lengths = [0, 1, 2, 3].map((turns) =>
    placed.reduce((sum, item) => sum + (item.turns === turns ? item.run.text.length : 0), 0),
  );
  const upright = lengths.indexOf(Math.max(...lengths));
  const { bars, pictureArea } = readDrawings(pdf, page);
  const [width, height] = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];
  api.FPDF_GetPageBoundingBox(page, pdf.scratch);
  const edges = [
    along(pdf.float(0), pdf.float(1), upright + 1),
    along(pdf.float(2), pdf.float(3), upright + 1),
  ];
  return {
    runs: placed.filter((item) => item.turns === upright).map((item) => item.run),
    bars: upright === 0 ? bars : [],
    top: Math.max(...edges),
    bottom: Math.min(...edges),
    pictured: pictureArea > 0.5 * width * height,
    landscape: width > height,
  };
}
