import { PDFDocument, StandardFonts, degrees, type PDFPage } from 'pdf-lib';
import { PNG } from 'pngjs';

/** Ten short lessons, each with a definition, a reason and an exercise. */
const LESSONS = [
  [
    'Velocity',
    'Velocity is the rate at which the position of a body changes with time.',
    'A runner who finishes a lap has an average velocity of zero because the displacement over the lap is zero.',
  ],
  [
    'Acceleration',
    'Acceleration is the rate at which the velocity of a body changes with time.',
    'A satellite in a circular orbit is accelerating because the direction of its motion keeps changing.',
  ],
  [
    'Inertia',
    'The tendency of a body to resist any change in its motion is called inertia.',
    'Passengers lurch forward in a braking bus because their bodies keep moving at the earlier speed.',
  ],
  [
    'Momentum',
    'Momentum is the product of the mass of a body and its velocity.',
    'A rifle recoils when fired because the total momentum of the rifle and the bullet stays zero.',
  ],
  [
    'Work',
    'Work is the energy that a force transfers when it moves a body through a distance.',
    'A porter holding a still suitcase does no work because the suitcase does not move.',
  ],
  [
    'Power',
    'Power is the rate at which energy is transferred from one store to another.',
    'A sprinter needs more power than a walker because the same work is done in less time.',
  ],
  [
    'Friction',
    'The force that opposes sliding between two surfaces in contact is called friction.',
    'Brake discs grow hot on a long descent because kinetic energy is turned into thermal energy.',
  ],
  [
    'Pressure',
    'Pressure is the force that acts at right angles on each unit of area.',
    'A sharp knife cuts better than a blunt knife because the force acts on a smaller area.',
  ],
  [
    'Density',
    'Density is the mass of a substance in each unit of its volume.',
    'Ice floats on water because water expands as it freezes into an open lattice.',
  ],
  [
    'Frequency',
    'Frequency is the number of complete oscillations that a wave makes in one second.',
    'A short string sounds higher than a long string because it vibrates more often each second.',
  ],
] as const;

/** The heading and paragraphs of page `number` of `makeTextPdf`. */
export function lessonPage(number: number): string[] {
  const [title, definition, reason] = LESSONS[(number - 1) % LESSONS.length] ?? LESSONS[0];
  const exercise = `Exercise ${number}. Solve ${number + 1}x + ${number + 4} = ${(number + 1) * 3 + number + 4}.`;
  return [title, definition, reason, exercise];
}

/** Draws on a new A4 page for each entry of `pages`. */
export async function drawPdf(
  pages: ((page: PDFPage, pdf: PDFDocument) => void | Promise<void>)[],
): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (const draw of pages) {
    const page = pdf.addPage([595, 842]);
    page.setFont(font);
    page.setFontSize(11);
    page.setLineHeight(14);
    await draw(page, pdf);
  }
  return Buffer.from(await pdf.save());
}

export function drawLesson(page: PDFPage, number: number): void {
  const [title = '', ...paragraphs] = lessonPage(number);
  page.drawText('A First Course in Mechanics', { x: 72, y: 800, size: 9 });
  page.drawText(title, { x: 72, y: 740, size: 18 });
  paragraphs.forEach((text, index) => page.drawText(text, { x: 72, y: 700 - 50 * index, maxWidth: 400 }));
  page.drawText(String(number), { x: 290, y: 40, size: 9 });
}

/** Covers the page with a picture of grey lines, as a scanner would. */
export async function drawScan(page: PDFPage, pdf: PDFDocument): Promise<void> {
  const picture = new PNG({ width: 60, height: 84 });
  picture.data.fill(255);
  for (let row = 8; row < 76; row += 3) {
    for (let column = 6; column < 54; column++)
      picture.data.fill(90, 4 * (60 * row + column), 4 * (60 * row + column) + 3);
  }
  page.drawImage(await pdf.embedPng(PNG.sync.write(picture).toString('base64')), { width: 595, height: 842 });
}

/** A PDF of study notes with real text on every page. */
export function makeTextPdf(pages: number): Promise<Buffer> {
  return drawPdf(Array.from({ length: pages }, (_, index) => (page) => drawLesson(page, index + 1)));
}

/** A PDF of pictures only. With `watermark`, that and the page numbers are its only text. */
export function makeScanPdf(pages = 2, watermark?: string): Promise<Buffer> {
  return drawPdf(
    Array.from({ length: pages }, (_, index) => async (page, pdf) => {
      await drawScan(page, pdf);
      if (!watermark) return;
      page.drawText(watermark, { x: 120, y: 300, size: 30, rotate: degrees(45) });
      page.drawText(watermark, { x: 120, y: 420 });
      page.drawText(String(index + 1), { x: 290, y: 40 });
    }),
  );
}
