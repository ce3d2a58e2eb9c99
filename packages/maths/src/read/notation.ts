/** What letters mean on one page. It takes the whole page to tell: f(d + 2) is a product if f also stands alone. */
export interface Notation {
  functions: ReadonlySet<string>;
  /** Letters that are written with a prime or in dy/dx, each with the name of its derivative. */
  dependents: ReadonlyMap<string, string>;
  /** Letters that are variables here, though they could be units. */
  variables: ReadonlySet<string>;
  eIsVariable: boolean;
  iIsVariable: boolean;
  hasCalculus: boolean;
  hasIntegrals: boolean;
  /** x_1 and x_2 are the two roots of a quadratic in x. */
  numbersItsRoots: boolean;
}

export function leibniz(of: string, over: string, order: number): string {
  const power = order > 1 ? `^${order}` : '';
  return `\\frac{d${power}${of}}{d${over}${power}}`;
}

/** What a symbol such as y'' or dy/dx is the derivative of. */
export function derivativeNamed(name: string): { of: string; over?: string; order: number } | undefined {
  const [, letter, primes] = /^([^']+)('+)$/.exec(name) ?? [];
  if (letter && primes) return { of: letter, order: primes.length };
  const [, order = '1', of, over] = /^\\frac\{d(?:\^(\d))?(.+)\}\{d([^^]+)(?:\^\d)?\}$/.exec(name) ?? [];
  return of ? { of, over, order: Number(order) } : undefined;
}

const lettersIn = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? match[2] ?? '');

export function notationOf(latexLines: readonly string[]): Notation {
  const latex = latexLines.join('\n');
  const page = latex
    .replace(/\\(?:text|mathrm)\{(?:[^{}]|\{[^{}]{0,9}\}){0,200}\}/g, '§')
    .replace(/\\(?:left|right)/g, '')
    .replace(/\\[A-Za-z]+/g, '#');
  const alone = new Set(lettersIn(page, /([A-Za-z])(?![('^]|\}\{d)|([A-Za-z])\^(?!\{-1\}\()/g));
  const functions = [
    ...lettersIn(page, /([A-Za-z])'{1,3}\(/g),
    ...lettersIn(page, /([fghO])(?:\^\{-1\})?\(/g).filter((name) => !alone.has(name)),
    ...lettersIn(page, /^([A-Za-z])\((?!\1)[A-Za-z#]\)=/gm),
  ];
  const dependents = new Map(
    [...page.matchAll(/([A-Za-z])'|\{d([A-Za-z])\}\{d([A-Za-z])\}/g)].map(
      ([primed, letter, of = '', over = '']) => (letter ? [letter, primed] : [of, leibniz(of, over, 1)]),
    ),
  );
  const hasIntegrals = latex.includes('\\int');
  return {
    functions: new Set(functions),
    dependents,
    variables: new Set(lettersIn(page, /([A-Za-z])/g)),
    eIsVariable: /(?:^|[,#§])e=(?!2\.7)|=e$/m.test(page) && !/e\^|\\ln/.test(latex),
    iIsVariable: /^i[=<>]|j/m.test(page),
    hasCalculus: hasIntegrals || dependents.size > 0 || latex.includes('\\frac{d}'),
    hasIntegrals,
    numbersItsRoots: /x\^\{?[23]|x.{0,20}\)(?:\(|\^)/.test(page) && !/[a-wyz]_|x_\{0/.test(page),
  };
}
