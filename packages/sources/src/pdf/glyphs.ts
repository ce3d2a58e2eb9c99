import { DAMAGE } from '../passages/passage';

export interface Font {
  bold: boolean;
  italic: boolean;
  mono: boolean;
  /** TeX's maths fonts often lack a Unicode map, so their glyphs are known by position. */
  tex?: 'extension' | 'symbols' | 'letters' | 'blackboard' | 'ornaments';
  maths: boolean;
}

export function describeFont(name: string): Font {
  let tex: Font['tex'];
  if (/CMEX|Extension|[tp]xex|MTEX|esint/i.test(name)) tex = 'extension';
  else if (/CMB?SY|MathSymbols|Math.*-Symbol-|[tp]xsy/i.test(name)) tex = 'symbols';
  else if (/CMMI|MathItalic/i.test(name)) tex = 'letters';
  else if (/MSBM|dsrom/i.test(name)) tex = 'blackboard';
  else if (/MSAM|wasy|Dingbat|MathDesignSymbol/i.test(name)) tex = 'ornaments';
  return {
    bold: /Bold|Black|Medi(?!um)|Demi|CMBX|SF[BS]X/i.test(name),
    italic: /Ital|Obli|Slant|CMTI|CMSL|SFTI|SFSL/i.test(name),
    mono: /Mono|Courier|Consol|Menlo|CMTT|SFTT|MonL/i.test(name),
    maths: tex !== undefined || /Math|Symbol|MS[AB]M/i.test(name),
    tex,
  };
}

const byPosition = (first: number, glyphs: string | string[]): [number, string][] =>
  [...glyphs].map((glyph, index) => [first + index, glyph]);

/** Tall brackets are left out on purpose: they hold a matrix or a fraction, which a line of text cannot. */
const TEX_EXTENSION = new Map([
  ...byPosition(0x00, '()[]⌊⌋⌈⌉{}⟨⟩'),
  ...byPosition(0x10, '()'),
  ...byPosition(0x48, '∮∮'),
  ...byPosition(0x50, '∑∏∫⋃⋂⊎⋀⋁∑∏∫⋃⋂⊎⋀⋁'),
]);
const TEX_SYMBOLS = new Map([
  ...byPosition(0x00, '−·×∗÷⋄±∓⊕⊖⊗⊘⊙◯∘•≍≡⊆⊇≤≥⪯⪰∼≈⊂⊃≪≫≺≻←→↑↓↔↗↘≃⇐⇒⇑⇓⇔↖↙∝′∞∈∋△▽\u0338'),
  ...byPosition(0x38, '∀∃¬∅ℜℑ⊤⊥ℵABCDEFGHIJKLMNOPQRSTUVWXYZ∪∩⊎∧∨⊢⊣⌊⌋⌈⌉{}⟨⟩|‖'),
  ...byPosition(0x70, '√⨿∇∫'),
]);
const TEX_LETTERS = new Map([
  ...byPosition(0x00, 'ΓΔΘΛΞΠΣΥΦΨΩαβγδϵζηθικλμνξπρστυϕχψωεϑϖϱςφ'),
  ...byPosition(0x3a, '.,</>⋆∂'),
  ...byPosition(0x60, 'ℓ'),
]);
const LIGATURES = ['ff', 'fi', 'fl', 'ffi', 'ffl'];
const TEX_TEXT = new Map([
  ...byPosition(0x0b, LIGATURES),
  ...byPosition(0x10, '“”„«»–—'),
  ...byPosition(0x1b, LIGATURES),
  ...byPosition(0x88, '•'),
]);
/** Word's bullets, and the Symbol font, whose glyphs are given private code points. */
const PRIVATE_USE = new Map([
  ...byPosition(0xf02b, '+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ'),
  ...byPosition(0xf061, 'αβχδεφγηιϕκλμνοπθρστυϖωξψζ'),
  ...byPosition(0xf0a3, '≤⁄∞ƒ•'),
  ...byPosition(0xf0b0, '°±″≥×∝∂•÷≠≡≈'),
  ...byPosition(0xf0e5, '∑'),
  ...byPosition(0xf0f2, '∫'),
  ...byPosition(0xf730, '0123456789'),
  ...byPosition(0xf761, 'abcdefghijklmnopqrstuvwxyz'),
]);

const BLACKBOARD = new Map([...'CNPQRZ'].map((letter, index) => [letter.charCodeAt(0), 'ℂℕℙℚℝℤ'[index]]));
/** A PDF saved again on macOS gives the first positions of a TeX font the signs of keyboard keys. */
const MACOS_POSITIONS = new Map(
  [
    ...byPosition(0x02, '⇥⇤⌅⇧⌃⌥'),
    ...byPosition(0x0a, '⌦↵'),
    ...byPosition(0x0f, '✏⇣⌘✓◆'),
    ...byPosition(0x17, '⌫⇠⇡⇢'),
  ].map(([position, sign]) => [sign.charCodeAt(0), position]),
);

/** The text of a glyph for which the PDF gives no Unicode value, only its position in the font. */
export function unmappedGlyph(code: number, font: Font): string {
  if (font.tex === 'extension') return TEX_EXTENSION.get(code) ?? DAMAGE;
  if (font.tex === 'symbols') return TEX_SYMBOLS.get(code) ?? DAMAGE;
  if (font.tex === 'blackboard') return BLACKBOARD.get(code) ?? DAMAGE;
  if (font.tex === 'ornaments') return DAMAGE;
  const known = (font.tex ? TEX_LETTERS : TEX_TEXT).get(code);
  return known ?? (code >= 0x20 && code < 0x7f ? String.fromCharCode(code) : DAMAGE);
}

export function mappedGlyph(code: number, font: Font): string {
  if (code === 0) return DAMAGE;
  if (font.tex === 'extension') {
    if (code >= 0x48 && code <= 0x5a) return unmappedGlyph(code, font);
    return /[∑∏∫∮⋃⋂()[\]{}]/.test(String.fromCharCode(code)) ? String.fromCharCode(code) : DAMAGE;
  }
  const position = font.maths ? MACOS_POSITIONS.get(code) : undefined;
  if (position !== undefined)
    return (font.tex === 'symbols' ? TEX_SYMBOLS : TEX_LETTERS).get(position) ?? DAMAGE;
  // These fonts have few of ASCII's signs, so such a value is only the glyph's position.
  const kept = font.tex === 'letters' ? /[^!-'@`]/ : /[^!-)+-[\]-z]/;
  if (font.tex && !kept.test(String.fromCharCode(code))) return unmappedGlyph(code, font);
  if (font.tex === 'ornaments' && code < 0x100) return DAMAGE;
  if (code === 0x09 || code === 0xa0) return ' ';
  if (code < 0x20 || (code >= 0x7f && code < 0xa0)) return unmappedGlyph(code, font);
  if (code >= 0xe000 && code <= 0xf8ff) return PRIVATE_USE.get(code) ?? DAMAGE;
  // Pieces of tall brackets.
  if ((code >= 0x239b && code <= 0x23b3) || code > 0x10ffff) return DAMAGE;
  return String.fromCodePoint(code);
}

const pairs = (plain: string, raised: string): Map<string, string> =>
  new Map([...plain].map((character, index) => [character, [...raised][index] ?? character]));

const SUPERSCRIPTS = pairs('0123456789+-−=()nikxtTm′∗*°◦∘†', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿⁱᵏˣᵗᵀᵐ′∗*°°°†');
const SUBSCRIPTS = pairs('0123456789+-−=()aeijkmnprstx', '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₐₑᵢⱼₖₘₙₚᵣₛₜₓ');

/** An exponent or index: in Unicode's raised or lowered characters where they exist, else as ^(…) or _(…). */
export function scriptText(text: string, raised: boolean): string {
  const characters = [...text.replaceAll(' ', '')];
  const forms = characters.map((character) => (raised ? SUPERSCRIPTS : SUBSCRIPTS).get(character));
  if (forms.every(Boolean)) return forms.join('');
  if (raised && /^(?:st|nd|rd|th)$/.test(text)) return text;
  return `${raised ? '^' : '_'}${characters.length > 1 ? `(${characters.join('')})` : characters.join('')}`;
}

const ACCENTS = pairs('´¨ˆ˜¯˙ˇ˘˚\u20D7', '\u0301\u0308\u0302\u0303\u0304\u0307\u030C\u0306\u030A\u20D7');

const LIGATURE_WORDS =
  /differ|offer|[ea]ffect|suffer|effort|buffer|coffee|st[aiu]ff|off$|offset|uffman|diffus|efficien|sufficien|suffic|difficult|offic|traffic|suffix|affin|uffl|defin|first|fi[nr]d|field|figur|final|finit|specifi|ifie[ds]|ificat|file|fixed|flow|flux|reflect|fluid|influen/i;

/** Stands for a glyph of a text font that has no text, until `restoreLigatures` has had its turn. */
export const LOST_GLYPH = '\uFFFC';

/** Some PDFs give no text for a ligature. It is put back where that makes a common word. */
export function restoreLigatures(text: string): string {
  if (!text.includes(LOST_GLYPH)) return text;
  const restored = text.replace(/(?<!\p{L})\p{L}*\uFFFC\p{L}*/gu, (word) => {
    const spellings = LIGATURES.map((ligature) => word.replace(LOST_GLYPH, ligature));
    return (
      (!LIGATURE_WORDS.test(word) && spellings.find((spelling) => LIGATURE_WORDS.test(spelling))) || word
    );
  });
  return restored.replaceAll(LOST_GLYPH, DAMAGE);
}

/** Joins what a typesetter draws as two glyphs, and opens ligatures and styled maths letters. */
export function composeGlyphs(text: string): string {
  if (!/[^ -~]/.test(text)) return text;
  return text
    .replace(/[\uFB00-\uFB06\u2F00-\u2FDF\uFB50-\uFEFC\u{1D400}-\u{1D7FF}]/gu, (glyph) =>
      glyph.normalize('NFKC'),
    )
    .replace(
      /([\u20D7´¨ˆ˜¯˙ˇ˘˚]) ?(\p{L})/gu,
      (_, accent: string, letter: string) => letter + ACCENTS.get(accent),
    )
    .replace(/ ?\u0338 ?([=∈⊂⊆≡<>])/g, ' $1\u0338')
    .replace(/∈ ?\/|\/ ?∈/g, '∉')
    .normalize('NFC');
}
