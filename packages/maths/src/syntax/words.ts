import { FALSE_FRIENDS, FUNCTIONS, NAMED_LETTERS, SHORT_WORDS, SPELLINGS } from './vocabulary';

const BUILT_FUNCTIONS = ['sqrt', 'cbrt', 'abs'];
/** These are names only when they stand alone: "mu" in "mux" and "min" in "mind" are not. */
const WHOLE_WORDS_ONLY = ['mu', 'min', 'max', 'lim', 'det', 'arg', 'tau', 'psi'];
const EMBEDDED_NAME = new RegExp(
  `(${[...FUNCTIONS, ...NAMED_LETTERS, ...BUILT_FUNCTIONS, 'cosec']
    .filter((name) => !WHOLE_WORDS_ONLY.includes(name))
    .sort((a, b) => b.length - a.length)
    .join('|')})`,
);
const LONGEST_PRODUCT = 3;

function commandFor(name: string): string | undefined {
  if (FUNCTIONS.has(name) || NAMED_LETTERS.has(name) || BUILT_FUNCTIONS.includes(name)) return `\\${name}`;
  return SPELLINGS.get(name);
}

function looksLikeProduct(letters: string): boolean {
  if (letters.length <= LONGEST_PRODUCT) return true;
  const alphabetical = [...letters].every((letter, at) => at === 0 || letter > letters.charAt(at - 1));
  return letters.length <= 5 && (!/[aeiouy]/i.test(letters) || (alphabetical && /^(abc|wxy)/i.test(letters)));
}

/**
 * Reads a run of letters as commands and single letters: "xsinx" gives x, \sin, x.
 * Gives undefined for a word of prose.
 */
export function readLetters(run: string): string[] | undefined {
  const lowerCase = run.toLowerCase();
  const command =
    commandFor(run) ?? (run.length > 2 && !NAMED_LETTERS.has(lowerCase) && commandFor(lowerCase));
  if (command) return [command];
  const capitals = run === run.toUpperCase() && run !== 'OR' && run !== 'AND';
  if (!capitals && (SHORT_WORDS.has(lowerCase) || FALSE_FRIENDS.has(lowerCase))) return undefined;

  const parts = run.split(EMBEDDED_NAME);
  if (parts.length === 1) return looksLikeProduct(run) ? [...run] : undefined;
  const between = parts.filter((_, at) => at % 2 === 0);
  if (between.some((letters, at) => letters.length > (at === 0 ? 2 : 1))) return undefined;
  return parts.flatMap((part, at) => (at % 2 === 0 ? [...part] : [commandFor(part) ?? part]));
}
