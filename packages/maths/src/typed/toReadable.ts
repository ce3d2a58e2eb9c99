import { GREEK_LETTERS, SIGNS } from '../syntax/vocabulary';

const SYMBOLS = new Map(
  [...GREEK_LETTERS, ...SIGNS]
    .filter(([typed]) => typed.length === 1 && typed !== '~')
    .reverse()
    .map(([typed, latex]) => [latex, typed]),
);
for (const name of ['\\le', '\\ge', '\\ne']) SYMBOLS.set(`${name}q`, SYMBOLS.get(name) ?? '');

SYMBOLS.set('\\rightarrow', '→');

const SILENT = /\\(?:left|right|displaystyle|text\w*|math\w+|operatorname)\b|\\(?:begin|end)\{\w{1,20}\*?\}/g;
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** Braces are resolved from the inside out, this many levels deep. */
const NESTING = 6;

const bracketed = (part: string): string =>
  /^(?:[\d.]*|[A-Za-z]|\\[A-Za-z]+ ?|d[a-z])$/.test(part) ? part : `(${part})`;
const raise = (digits: string): string => digits.replace(/./g, (digit) => RAISED[Number(digit)] ?? '⁻');

/** A formula as ordinary characters, for where it cannot be typeset: \frac{x^2}{2} gives (x²)/2. */
export function toReadable(source: string): string {
  let text = source
    .replace(/^(?:\$\$?|\\[([])|(?:\$\$?|\\[)\]])$/g, '')
    .replace(/\^\{?\\circ\}?/g, '°')
    .replace(/\\(?:text|mathrm)\{([^{}]*)\}/g, '$1')
    .replace(SILENT, '')
    .replace(/\^(?:\{(-?\d+)\}|(-?\d+)(?![\d/]|\.\d))/g, (_, braced, bare) => raise(braced ?? bare));
  for (let level = 0; level < NESTING; level++) {
    text = text
      .replace(
        /\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}(?=(\w|\\(?:pi|sqrt)|\()?)/g,
        (_, top: string, under: string, factor?: string) => {
          const fraction = `${/^[\w.]*$/.test(top) ? top : bracketed(top)}/${bracketed(under)}`;
          return factor ? `(${fraction})` : fraction;
        },
      )
      .replace(
        /(\\sqrt|[_^])\{([^{}]*)\}/g,
        (_, mark, part) =>
          mark.replace('\\sqrt', '√') + (mark === '_' && /^\w*$/.test(part) ? part : bracketed(part)),
      );
  }
  return text
    .replace(/\\[,;:! \\]|\\q?quad\b|&/g, ' ')
    .replace(/\\[A-Za-z]+/g, (name) => SYMBOLS.get(name) ?? name.slice(1))
    .replace(/\bsqrt(?=[([])/g, '√')
    .replace(/\\([{}%$])/g, '$1')
    .trim();
}
