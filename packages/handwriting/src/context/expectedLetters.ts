import { FUNCTIONS, GREEK, JOINED, LABEL_INDEX, LABELS, LATIN } from '../notation/labels';

const GREEK_SIGNS = 'αβγδεηθλμπρστφωΔΩ';
const LETTERS = new Set([...LATIN, ...GREEK]);
const PROSE = new Set(
  'a A I of to in is it if an as at be by do he on or so up we no If In It An At'.split(' '),
);
const SIGN_NEXT = /^ ?[=<>+−] /;

/** Nine in ten of a line's letters are the problem's, against a third by chance. These are the logs of the two ratios. */
const EXPECTED = 1;
const UNEXPECTED = -1.9;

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

/**
 * What to add to each label's log-probability, given the problem and confirmed lines. Only letters and the names of
 * functions count: a digit or a sign is never likelier for having been written before, since that would hide a slip.
 */
export function expectedLetters(texts: readonly string[]): number[] {
  const found = texts.map(lettersIn);
  const variables = new Set(found.flatMap((text) => text.variables));
  const functions = found.flatMap((text) => text.functions);
  const bias = LABELS.map((label): number => (variables.size > 0 && LETTERS.has(label) ? UNEXPECTED : 0));
  for (const name of functions) {
    for (const letter of name) bias[LABEL_INDEX.get(letter)!] = 0;
    for (const joined of JOINED) if (name.includes(joined)) bias[LABEL_INDEX.get(joined)!] = EXPECTED;
  }
  for (const variable of variables) if (LETTERS.has(variable)) bias[LABEL_INDEX.get(variable)!] = EXPECTED;
  return bias;
}
