import { isDamaged } from '@whiteboard/sources';
import { degrees, StandardFonts, type PDFPage } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { drawLesson, drawPdf, drawScan, lessonPage, makeTextPdf } from '../../../test/makePdf';
import { readSource } from '../readSource';

type Draw = Parameters<typeof drawPdf>[0][number];

const read = async (...pages: Draw[]) => readSource(await drawPdf(pages), 'pdf');
const textsOf = async (...pages: Draw[]) => (await read(...pages)).passages.map(({ text }) => text);
const lines = (page: PDFPage, text: string[], x = 72, y = 700) => page.drawText(text.join('\n'), { x, y });

/** Sets pieces side by side, each `[text, rise, size]`. */
function typeset(pieces: [string, number?, number?][]): Draw {
  return async (page, pdf) => {
    const [roman, symbol] = [
      await pdf.embedFont(StandardFonts.TimesRoman),
      await pdf.embedFont(StandardFonts.Symbol),
    ];
    let x = 72;
    for (const [text, rise = 0, size = 11] of pieces) {
      const font = /[∑∫]/.test(text) ? symbol : roman;
      page.drawText(text, { x, y: 500 + rise, size, font });
      x += font.widthOfTextAtSize(text, size);
    }
  };
}

const LEFT = [
  'A wave carries energy from one place',
  'to another without carrying any of the',
  'matter that it passes through on its',
  'way, as ripples on a pond show well.',
];
const RIGHT = [
  'Sound needs a medium such as air to',
  'travel through, and so it cannot cross',
  'the empty space that lies between the',
  'planets and the stars beyond them.',
];

describe('reading order', () => {
  it('keeps each page apart and drops running headers and page numbers', async () => {
    const { passages, printedPages } = await readSource(await makeTextPdf(4), 'pdf');
    for (const page of [1, 2, 3, 4]) {
      expect(passages.filter((passage) => passage.page === page).map(({ text }) => text)).toEqual(
        lessonPage(page),
      );
    }
    expect(printedPages).toEqual({});
  });

  it('notes printed page numbers that differ from the physical ones', async () => {
    const { printedPages } = await read(
      ...[41, 42, 43].map(
        (number): Draw =>
          (page) =>
            drawLesson(page, number),
      ),
    );
    expect(printedPages).toEqual({ 1: '41', 2: '42', 3: '43' });
  });

  it.each([
    (n: number) => `The derivative of ${n}x with respect to x is ${n}.`,
    (n: number) => `Flash card ${n} on linear equations`,
    (n: number) => `${n}x + 1 = 7`,
  ])('keeps body text that differs from page to page only in its numbers (%#)', async (sentence) => {
    const pages = [2, 3, 4, 5].map(
      (n): Draw =>
        (page) =>
          lines(page, [sentence(n)], 72, 800),
    );
    expect(await textsOf(...pages)).toEqual([2, 3, 4, 5].map(sentence));
  });

  it.each<[string, Draw]>([
    [
      'a column at a time',
      (page) => [LEFT, RIGHT].forEach((column, index) => lines(page, column, 72 + 230 * index)),
    ],
    [
      'a row at a time',
      (page) =>
        LEFT.forEach((left, row) =>
          [left, RIGHT[row]!].forEach((text, index) => lines(page, [text], 72 + 230 * index, 700 - 14 * row)),
        ),
    ],
  ])('reads two columns that are drawn %s', async (_, draw) => {
    expect(await textsOf(draw)).toEqual([LEFT.join(' '), RIGHT.join(' ')]);
  });

  it('reads a page that is turned on its side', async () => {
    const turned: Draw = (page) => page.drawText(LEFT.join('\n'), { x: 100, y: 200, rotate: degrees(90) });
    expect(await textsOf(turned)).toEqual([LEFT.join(' ')]);
  });

  it('rejoins a broken word, but not a compound that the source uses elsewhere', async () => {
    const text = [
      'The well-known law says that the accelera-',
      'tion is set by the force, which is a well-',
      'known result.',
    ];
    expect(await textsOf((page) => lines(page, text))).toEqual([
      'The well-known law says that the acceleration is set by the force, which is a well-known result.',
    ]);
  });
});

describe('formulas', () => {
  it('keeps exponents, subscripts, sums and integrals', async () => {
    const draw = typeset([
      ['Both '],
      ['∑'],
      [' a'],
      ['i', -2, 7],
      [' and '],
      ['∫'],
      [' x'],
      ['2', 4, 7],
      [' grow like 2'],
      ['qn', 4, 7],
      [' does.'],
    ]);
    expect(await textsOf(draw)).toEqual(['Both ∑ aᵢ and ∫ x² grow like 2^(qn) does.']);
  });

  it.each([
    [
      'a fraction',
      (page: PDFPage) => {
        page.drawText('a + b', { x: 140, y: 507 });
        page.drawLine({ start: { x: 138, y: 503 }, end: { x: 166, y: 503 }, thickness: 0.4 });
        page.drawText('2', { x: 150, y: 492 });
      },
    ],
    [
      'a bar over a letter',
      (page: PDFPage) => {
        page.drawText('A', { x: 140, y: 500 });
        page.drawLine({ start: { x: 140, y: 509 }, end: { x: 148, y: 509 }, thickness: 0.4 });
      },
    ],
  ])('marks %s as damaged, and not the underlined sentence beside it', async (_, draw) => {
    const texts = await textsOf((page) => {
      page.drawText('An underline is only stress.', { x: 72, y: 560 });
      page.drawLine({ start: { x: 72, y: 558.5 }, end: { x: 150, y: 558.5 }, thickness: 0.4 });
      page.drawText('The result is', { x: 72, y: 500 });
      draw(page);
    });
    expect(texts.map(isDamaged)).toEqual([false, true]);
  });
});

describe('scans', () => {
  const recognised =
    (text: string[]): Draw =>
    async (page, pdf) => {
      await drawScan(page, pdf);
      page.drawText(text.join('\n'), { x: 72, y: 600, opacity: 0 });
    };

  it.each([
    ['stray marks', ["l1I ,;. rn~ '' |i| ..: 1l0 vv^ ;;j", 'f|t ~~ Il1 rrn :.: tt, ii! (,) wN3']],
    ['random letters', ['oqua zeby fimo ratu weka olip sudo', 'byre kalu mipo dexa runo tavi hesk']],
  ])('refuses one whose recognition layer is %s', async (_, junk) => {
    await expect(read(recognised(Array(6).fill(junk).flat()))).rejects.toMatchObject({
      code: 'no_readable_text',
    });
  });

  it('refuses a single page with only a stamp', async () => {
    await expect(read(recognised(['Scanned with a phone for personal use only']))).rejects.toMatchObject({
      code: 'no_readable_text',
    });
  });

  it('accepts a sound recognition layer', async () => {
    expect((await textsOf(recognised([...LEFT, ...RIGHT]))).join(' ')).toBe([...LEFT, ...RIGHT].join(' '));
  });
});

it('sets the cover, licence, contents, bibliography and index apart from the lessons', async () => {
  const titled =
    (title: string, text: string[]): Draw =>
    (page) => {
      page.drawText(title, { x: 72, y: 740, size: 18 });
      lines(page, text);
    };
  const { passages } = await read(
    titled('Mechanics for Beginners', ['by A. Teacher']),
    (page) => lines(page, ['Copyright 2020 by the author. All rights reserved.']),
    titled('Contents', ['Velocity . . . . . . . . 4', 'Inertia . . . . . . . . 5']),
    (page) => drawLesson(page, 4),
    (page) => drawLesson(page, 5),
    titled('Bibliography', ['Newton wrote the first book on the subject in 1687.']),
    titled('Index', ['inertia, 5', 'velocity, 4']),
  );
  expect(passages.filter(({ boilerplate }) => !boilerplate).map(({ text }) => text)).toEqual([
    ...lessonPage(4),
    ...lessonPage(5),
  ]);
});
