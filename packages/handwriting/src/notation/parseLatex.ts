import { FUNCTIONS, LABEL_INDEX } from './labels';
import type { Row, Term } from './tree';

const SYNONYMS: Record<string, string> = {
  '\\le': '\\leq',
  '\\ge': '\\geq',
  '\\ne': '\\neq',
  '\\lt': '<',
  '\\gt': '>',
  '\\to': '\\rightarrow',
  '\\implies': '\\Rightarrow',
  '\\prime': "'",
  '\\varepsilon': '\\epsilon',
  '\\varphi': '\\phi',
  '\\Sigma': '\\sum',
  '%': '\\%',
};
const STYLING = /^(\s|\\(left|right|mathrm|mathbf|text|operatorname|displaystyle|limits|quad|[,;:! ]))$/;
const WORD_SPACE = '~';

/** The symbols that a person would write for some LaTeX. Spelling, styling and needless braces make no difference. */
export function parseLatex(latex: string): Row {
  const tokens = (latex.match(/\\[a-zA-Z]+|\\.|./gs) ?? []).filter((token) => !STYLING.test(token));
  let at = 0;

  function rowUntil(closer?: string): Row {
    const row: Row = [];
    while (at < tokens.length && tokens[at] !== closer) {
      const token = tokens[at]!;
      const base = row.at(-1);
      if (base && (token === '^' || token === '_')) {
        at++;
        base[token === '^' ? 'up' : 'down'] = argument();
      } else row.push(...argument());
    }
    at++;
    return row;
  }

  function argument(): Row {
    const token = tokens[at++];
    if (token === undefined) return [];
    if (token === '{') return rowUntil('}');
    if (token === WORD_SPACE)
      return argument().map((term, index) => (index ? term : { ...term, spaced: true }));
    if (/^\\[dt]?frac$/.test(token)) return [{ label: '-', up: argument(), down: argument() }];
    if (token === '\\sqrt') {
      const index = tokens[at] === '[' && ++at ? rowUntil(']') : undefined;
      return [{ label: token, up: index, inside: argument() }];
    }
    const label = SYNONYMS[token] ?? token;
    const isWord = !LABEL_INDEX.has(label) && FUNCTIONS.includes(label.slice(1));
    return isWord ? [...label.slice(1)].map((letter): Term => ({ label: letter })) : [{ label }];
  }

  return rowUntil();
}
