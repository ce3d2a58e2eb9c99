import { CASE_TWINS, FUNCTIONS, GREEK, JOINED, LABELS, LATIN } from '../notation/labels';

const GREEK_SIGNS = 'αβγδεηθλμπρστφωΔΩ';
const LETTERS = new Set([...LATIN, ...GREEK]);
const PROSE = new Set(
  'a A I of to in is it if an as at be by do he on or so up we no If In It An At'.split(' '),
);
const SIGN_NEXT = /^ ?[=<>+−] /;

/** Nine in ten of a line's letters are the problem's, against a third by chance. These are the logs of the two ratios. */
const EXPECTED = 1;
const UNEXPECTED = -1.9;
/** Someone given x who seems to write X has most likely written x large. */
const OTHER_CASE = -1.5;
const STRAY = -2.5;

function lettersIn(text: string): { variables: string[]; functions: string[] } {
  const variables: string[] = [];
  const functions: string[] = [];
  const isAllMaths = !/[a-z]{3,}[:.]? +[a-z]{2,}|\$/i.test(text.replace(/\\[a-z]+/gi, ''));
  for (const { 0: token, index } of text.matchAll(/\\?[a-zA-Z]+|[Α-ω]/g)) {
    const word = token.replace('\\', '');
    const name = FUNCTIONS.find((name) => word.startsWith(name) && word.length <= name.length + 1);
    const after = text.slice(index + token.length, index + token.length + 3);
    const standsInProse =
      /^[\s.,:?]{0,2}$/.test((text[index - 1] ?? '') + after.slice(0, 1)) && !SIGN_NEXT.test(after);
    if (GREEK_SIGNS.includes(token)) variables.push(GREEK[GREEK_SIGNS.indexOf(token)]!);
    else if (LETTERS.has(`\\${word}`)) variables.push(`\\${word}`);
    else if (name) {
      functions.push(name);
      variables.push(...word.slice(name.length));
    } else if (token !== word) continue;
    else if (isAllMaths || !standsInProse ? word.length <= 3 : word.length <= 2 && !PROSE.has(word)) {
      variables.push(...word);
    }
  }
  return { variables, functions };
}

export interface Expectation {
  /** What to add to each label's log-probability. */
  labels: number[];
  /** What to add to a whole reading's, for letters that were let in as a function's and stand outside one. */
  ofReading: (latex: string) => number;
}

const otherCase = (letter: string): string =>
  letter === letter.toLowerCase() ? letter.toUpperCase() : letter.toLowerCase();

/**
 * What the problem and confirmed lines lead one to expect. Only letters and the names of functions count: a digit or
 * a sign is never likelier for having been written before, since that would hide a slip.
 */
export function expectedLetters(texts: readonly string[]): Expectation {
  const found = texts.map(lettersIn);
  const variables = new Set(found.flatMap((text) => text.variables));
  const functions = [...new Set(found.flatMap((text) => text.functions))];
  const spelling = new Set([...functions.join('')].filter((letter) => !variables.has(letter)));
  const labels = LABELS.map((label): number => {
    if (variables.has(label)) return EXPECTED;
    if (JOINED.includes(label)) return functions.some((name) => name.includes(label)) ? EXPECTED : 0;
    if (variables.size === 0 || !LETTERS.has(label) || spelling.has(label)) return 0;
    return (
      UNEXPECTED +
      (CASE_TWINS.includes(label.toLowerCase()) && variables.has(otherCase(label)) ? OTHER_CASE : 0)
    );
  });
  const strays = (latex: string): string[] =>
    [...latex.replace(/\\text\{.*?\}|\\[a-z]+/gi, '')].filter((letter) => spelling.has(letter));
  return { labels, ofReading: (latex) => STRAY * new Set(strays(latex)).size };
}
