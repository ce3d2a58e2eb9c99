const SPELLINGS: [RegExp, string][] = [
  [/\\(?:left|right|displaystyle|q?quad)(?![a-z])|\\[,;:! ]|[~$]/g, ''],
  [/\\(?:text|mathrm|operatorname)\s*\{([^{}]*)\}/g, '$1'],
  [/\\[dt]frac/g, '\\frac'],
  [/\\(?:times|cdot)(?![a-z])|[×·]/g, '*'],
  [/\\leq?(?![a-z])|≤/g, '<='],
  [/\\geq?(?![a-z])|≥/g, '>='],
  [/\\neq?(?![a-z])|≠/g, '!='],
  [/−/g, '-'],
  [/\s+/g, ''],
  [/\{(\w|\\[a-zA-Z]+)\}/g, '$1'],
  [/[.,;]$/, ''],
];

const respelt = (text: string): string =>
  SPELLINGS.reduce((result, [pattern, spelling]) => result.replace(pattern, spelling), text);

/** Whether two transcriptions show the same symbols, however their LaTeX is spelt. */
export const isSameReading = (first: string, second: string): boolean => respelt(first) === respelt(second);

/** Whether one of the text's `$formulas$` is this formula, or ends by equalling it. */
export function quotesFormula(text: string, formula: string): boolean {
  const wanted = respelt(formula).replace(/^=/, '');
  return text
    .split(/\$+/)
    .some((part, index) => index % 2 === 1 && `=${respelt(part)}`.endsWith(`=${wanted}`));
}
