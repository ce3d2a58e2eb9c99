import { describe, expect, it } from 'vitest';
import { readSource } from './readSource';

const PARAGRAPHS = [
  'Water boils at 100 °C at sea level, and at a lower temperature on a mountain, where the air above it presses down less.',
  'A café’s pressure cooker does the opposite: it traps the steam, so that the water inside stays liquid until it is far hotter.',
  'Salt raises the boiling point too, but by so little that no cook could tell the difference without a thermometer.',
];
const CLEAN = `${PARAGRAPHS.join('\n\n')}\n`;
const wrap = (text: string): string => text.replace(/(.{1,50})(?: |$)/gm, '$1\n').replace(/\n\n/g, '\n');
const utf16 = (text: string): Buffer => Buffer.from(`\uFEFF${text}`, 'utf16le');

async function passagesOf(content: string | Buffer, kind: 'txt' | 'md') {
  return (await readSource(Buffer.from(content), kind)).passages;
}

describe.each(['txt', 'md'] as const)('a .%s file', (kind) => {
  it.each<[string, string | Buffer]>([
    ['as it is', CLEAN],
    ['with CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['with CR', CLEAN.replaceAll('\n', '\r')],
    ['with a byte-order mark', `\uFEFF${CLEAN}`],
    ['in UTF-16 LE', utf16(CLEAN)],
    ['in UTF-16 BE', utf16(CLEAN).swap16()],
    ['in Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
    ['with decomposed accents', CLEAN.normalize('NFD')],
    ['hard-wrapped', PARAGRAPHS.map(wrap).join('\n')],
    ['with no blank lines', PARAGRAPHS.join('\n')],
    ['hard-wrapped with no blank lines', PARAGRAPHS.map(wrap).join('')],
    ['with spaces on its blank lines', PARAGRAPHS.join(' \n \t\n\n')],
  ])('gives the same paragraphs %s', async (_, content) => {
    const passages = await passagesOf(content, kind);
    expect(passages.map(({ paragraph, text }) => [paragraph, text])).toEqual(
      PARAGRAPHS.map((text, index) => [index + 1, text]),
    );
  });

  it.each([
    ['UTF-16 without a mark', Buffer.from(CLEAN, 'utf16le')],
    ['Windows-1251', Buffer.from([0xcf, 0xf0, 0xe8, 0xec, 0xe5, 0xf0, 0x2e])],
    ['Shift JIS', Buffer.from([0x82, 0xb1, 0x82, 0xea, 0x82, 0xcd, 0x8d, 0x73, 0x97, 0xf1])],
    ['UTF-8 with a stray byte', Buffer.concat([Buffer.from(CLEAN), Buffer.from([0xe9])])],
  ])('is refused, naming the encoding, in %s', async (_, content) => {
    await expect(passagesOf(content, kind)).rejects.toMatchObject({
      code: 'unreadable_file',
      message: expect.stringContaining('encoding'),
    });
  });

  it('joins wrapped Japanese without spaces', async () => {
    const lines = [
      '行列の積は、左の行列の行と右の行列の列の内積を並べ',
      'たものであり、一般には交換法則が成り立たないことが',
      '知られている。',
    ];
    expect((await passagesOf(lines.join('\n'), kind)).map(({ text }) => text)).toEqual([lines.join('')]);
  });

  it.each(['a', ' ', '[', '*a', '$$\n', '1. ', '> ', '. ', '|a', 'a-\n'])(
    'gets through a long run of %j',
    async (piece) => {
      expect((await passagesOf(`Start here.\n\n${piece.repeat(100_000)}.`, kind)).length).toBeGreaterThan(0);
    },
  );
});

it('keeps the blocks of Markdown whole and leaves out its front matter', async () => {
  const blocks = [
    '---\ntitle: Notes\n---',
    '# Sums',
    'A loop adds:',
    '```py\n# start\nt = 0\n\nt += 1\n```',
    '$$\na\n\n- b\n$$',
    '| n | sum |\n|---|---|\n| 1 | 1 |',
    '1. First.\n2. Second.',
  ];
  expect(
    (await passagesOf(blocks.join('\n\n'), 'md')).map(({ kind, paragraph, text }) => [kind, paragraph, text]),
  ).toEqual([
    ['heading', undefined, 'Sums'],
    ['prose', 1, 'A loop adds:'],
    ['code', 2, '# start\nt = 0\n\nt += 1'],
    ['formula', 3, '$$ a - b $$'],
    ['table', 4, '| n | sum |\n|---|---|\n| 1 | 1 |'],
    ['prose', 5, '1. First.'],
    ['prose', 6, '2. Second.'],
  ]);
});

it('finds the headings of plain text, and sets its contents and licence apart', async () => {
  const text = [
    'CONTENTS',
    '1. Boiling',
    '2. Freezing',
    'BOILING',
    PARAGRAPHS[0],
    'Licence',
    'You may copy these notes for a friend.',
  ];
  const studied = (await passagesOf(text.join('\n\n'), 'txt')).filter(({ boilerplate }) => !boilerplate);
  expect(studied).toMatchObject([
    { kind: 'heading', text: 'BOILING' },
    { kind: 'prose', text: PARAGRAPHS[0] },
  ]);
});
