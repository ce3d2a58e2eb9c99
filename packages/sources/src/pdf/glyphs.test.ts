import { expect, it } from 'vitest';
import { isDamaged } from '../passages/passage';
import {
  composeGlyphs,
  describeFont,
  LOST_GLYPH,
  mappedGlyph,
  restoreLigatures,
  unmappedGlyph,
} from './glyphs';

it("knows TeX's glyphs by their position when the PDF does not name them", () => {
  const [extension, symbols, letters] = [
    describeFont('ABC+CMEX10'),
    describeFont('CMSY10'),
    describeFont('CMMI10'),
  ];
  expect(['X', 'Z', 'P'].map((glyph) => mappedGlyph(glyph.charCodeAt(0), extension))).toEqual([
    '∑',
    '∫',
    '∑',
  ]);
  expect([unmappedGlyph(0x14, symbols), unmappedGlyph(0x19, letters), mappedGlyph(0x21e1, letters)]).toEqual([
    '≤',
    'π',
    'π',
  ]);
  expect(isDamaged(unmappedGlyph(0x32, extension))).toBe(true);
});

it('restores ligatures and accents without flattening exponents', () => {
  expect(composeGlyphs('ﬁnd Schr¨odinger’s 𝑥²')).toBe('find Schrödinger’s x²');
  expect(restoreLigatures(`di${LOST_GLYPH}erent and e${LOST_GLYPH}cient`)).toBe('different and efficient');
  expect(isDamaged(restoreLigatures(`in 19${LOST_GLYPH}`))).toBe(true);
});
