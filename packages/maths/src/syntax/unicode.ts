const SUPERSCRIPTS = /[⁰¹²³⁴-⁹⁺⁻⁼⁽⁾ⁿⁱˣʸᵃᵇᵏᵐᵗ]+/g;
const SUBSCRIPTS = /[₀-₉₊₋₌₍₎ₐₑₒₓₖₘₙₚₜᵢⱼᵣ]+/g;
const VULGAR_FRACTIONS = /[¼-¾⅐-⅞]/g;
/** Word's equation editor and PDFs use styled letters (𝑥) and full-width forms. */
const STYLED = /\ud835[\udc00-\udfff]|[\uff01-\uff5eℎ\u2126\u212a\u00b5]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060-\u2064\ufeff]/g;

const ACCENTS: Record<string, string> = {
  '\u0304': '\\bar',
  '\u0305': '\\bar',
  '\u0302': '\\hat',
  '\u0307': '\\dot',
  '\u0308': '\\ddot',
  '\u20d7': '\\vec',
};
const ACCENTED = /(?<![A-Za-z]{2})([A-Za-z])([\u0302\u0304\u0305\u0307\u0308\u20d7])/g;

const LOOKALIKES: [RegExp, string][] = [
  [/\s/g, ' '],
  [/[−‐-―]/g, '-'],
  [/[∕⁄]/g, '/'],
  [/∗/g, '*'],
  [/[’‘′]/g, "'"],
  [/[″”“]/g, "''"],
  [/[º˚]/g, '°'],
  [/℃/g, '°C'],
  [/∆/g, 'Δ'],
];

/** Rewrites the typography of pasted maths as the keyboard characters that mean the same. */
export function toKeyboardForm(text: string): string {
  const flattened = text
    .replace(INVISIBLE, '')
    .replace(ACCENTED, (_, letter: string, mark: string) => `${ACCENTS[mark]}{${letter}}`)
    .replace(/[ẋẏȳ]/g, (letter) => toKeyboardForm(letter.normalize('NFD')))
    .replace(SUPERSCRIPTS, (run) => `^{${run.normalize('NFKC')}}`)
    .replace(SUBSCRIPTS, (run) => `_{${run.normalize('NFKC')}}`)
    .replace(VULGAR_FRACTIONS, (fraction) => `\\frac{${fraction.normalize('NFKC').replace('⁄', '}{')}}`)
    .replace(STYLED, (letter) => letter.normalize('NFKC'));
  return LOOKALIKES.reduce((result, [pattern, plain]) => result.replace(pattern, plain), flattened);
}
