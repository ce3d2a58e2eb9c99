import { DIGITS, GREEK, JOINED, LABELS, LATIN, SCRAWL, type LineKind } from '../../src/notation/labels';
import { parseLatex } from '../../src/notation/parseLatex';
import { termsOf, type Row } from '../../src/notation/tree';
import type { Dice, Odds } from '../random/dice';
import { CODE_NAMES, MATHS_RULES, OTHER_RULES, PROSE_WORDS } from './rules';

function parseOdds(text: string): Odds<string> {
  return text.split('¦').map((choice) => {
    const [, weight, value] = /^\s*([\d.]+) (.*\S)/s.exec(choice)!;
    return [Number(weight), `${value} `];
  });
}

const RULES = new Map(
  (MATHS_RULES + OTHER_RULES)
    .trim()
    .split(/\n+(?=\w)/)
    .map((rule) => [rule.slice(0, rule.indexOf(':')), parseOdds(rule.slice(rule.indexOf(':') + 1))]),
);

const UNKNOWNS =
  parseOdds(String.raw`30 x ¦ 16 x y ¦ 6 x y z ¦ 7 a b ¦ 6 a b c ¦ 1.5 a b c d ¦ 4 t ¦ 4 n ¦ 3 y ¦ 3 z ¦ 2 u v ¦ 2 p q ¦ 1.5 m n
  ¦ 2 x t ¦ 1.5 x h ¦ 1.5 r h ¦ 1 n k ¦ 1 s t ¦ 1.5 A B ¦ 1.5 A B C ¦ 1.2 X Y ¦ 0.8 X ¦ 0.6 p ¦ 0.6 m ¦ 0.6 s ¦ 0.6 k ¦ 0.6 u ¦ 0.5 v ¦ 0.5 w ¦ 1.5 \alpha \beta ¦ 1 z w ¦ 1.5 r \theta ¦ 2 x a`);
const CONSTANTS = parseOdds(
  String.raw`6 a ¦ 5 b ¦ 4 c ¦ 1.5 d ¦ 2 k ¦ 1.5 m ¦ 1 n ¦ 1 p ¦ 0.7 q ¦ 0.7 r ¦ 0.7 A ¦ 0.5 B ¦ 0.5 C ¦ 0.7 \lambda ¦ 0.7 \alpha ¦ 1 \pi`,
);
const FUNCTION_NAMES = parseOdds('10 f ¦ 4 g ¦ 1.5 h ¦ 2 F ¦ 1.5 P ¦ 1 y ¦ 1 u ¦ 1 v ¦ 1 p ¦ 0.5 G');
const INDICES = parseOdds('10 n ¦ 6 i ¦ 5 k ¦ 1.5 j ¦ 1.5 m ¦ 1 r ¦ 0.7 p ¦ 0.7 t');
const ANGLES = parseOdds(
  String.raw`8 x ¦ 7 \theta ¦ 2 \alpha \beta ¦ 1.5 A B ¦ 1.5 x y ¦ 1.5 t ¦ 1 a b ¦ 1 \alpha ¦ 0.8 \phi ¦ 0.5 z`,
);
/** People avoid letters that look like digits. */
const SHUNNED_LETTERS = new Set(['o', 'O']);
const RARE_LETTERS = new Set(
  'l J Z U K W D Q \\omega \\phi  \\eta \\tau \\rho \\sigma \\delta \\epsilon \\Omega \\gamma'.split(' '),
);
const LETTERS: Odds<string> = [...LATIN, ...GREEK].map((letter) => [
  (SHUNNED_LETTERS.has(letter) ? 0.12 : RARE_LETTERS.has(letter) ? 0.35 : 1) *
    (/^[a-z]$/.test(letter) ? 1.7 : 1),
  `${letter} `,
]);
const LOOSE = LABELS.filter((label) => ![...JOINED, ...DIGITS, SCRAWL, '\\sqrt', '\\circ'].includes(label));
const KINDS: Odds<LineKind> = [
  [95, 'maths'],
  [3.3, 'prose'],
  [1.7, 'code'],
];
const MAX_DEPTH = 14;

/** A line keeps to a few letters, which is how `x` is told from `X` or `n` from `h`. */
function ownWords(dice: Dice): Record<string, () => string> {
  const family = (odds: Odds<string>): string[] => dice.weighted(odds).trim().split(' ');
  const letters = dice.times(2, 7, () => dice.weighted(LETTERS));
  const unknowns = dice.chance(0.2) ? letters.slice(0, dice.whole(1, 3)) : family(UNKNOWNS);
  const [angles, name, index] = [family(ANGLES), dice.weighted(FUNCTION_NAMES), dice.weighted(INDICES)];
  const word = (words: readonly string[]): string =>
    dice.chance(0.12) ? dice.pick(words).replace(/./, (first) => first.toUpperCase()) : dice.pick(words);
  return {
    v: () => `${unknowns[0]} `,
    w: () => `${dice.pick(unknowns)} `,
    t: () => `${dice.pick(angles)} `,
    k: () => dice.weighted(CONSTANTS),
    f: () => (dice.chance(0.75) ? name : dice.weighted(FUNCTION_NAMES)),
    i: () => (dice.chance(0.8) ? index : dice.weighted(INDICES)),
    letter: () => (dice.chance(0.5) ? dice.pick(letters) : dice.weighted(LETTERS)),
    any: () => `${dice.pick(dice.chance(0.15) ? DIGITS : LOOSE)} `,
    word: () => word(PROSE_WORDS),
    longWord: () => word(PROSE_WORDS.filter(({ length }) => length > 4)),
    id: () => dice.pick(CODE_NAMES),
  };
}

export function writeLine(dice: Dice): { kind: LineKind; row: Row } {
  const kind = dice.weighted(KINDS);
  const longest = kind === 'maths' ? dice.pick([14, 18, 26, 34]) : 26;
  for (;;) {
    const own = ownWords(dice);
    const expand = (text: string, depth: number): string =>
      text.replace(/<(\w+)>/g, (_, name: string) => {
        if (depth > MAX_DEPTH) return '2';
        return own[name]?.() ?? expand(dice.weighted(RULES.get(name)!), depth + 1);
      });
    const row = parseLatex(expand(kind === 'maths' ? '<line>' : `<${kind}>`, 0));
    if (termsOf(row).length <= longest) return { kind, row };
  }
}

const JUMBLED = [
  ...LABELS.filter((label) => ![...JOINED, SCRAWL, '\\sqrt'].includes(label)),
  ...LATIN.slice(0, 26),
];

/** Symbols in no order, the rare as often as the common. */
export function writeJumble(dice: Dice): { kind: LineKind; row: Row } {
  const words = ['\\sin', '\\cos', '\\tan', '\\log', '\\ln', '\\lim', 'or', 'so', 'let'];
  return {
    kind: 'maths',
    row: parseLatex(dice.times(6, 12, () => dice.pick(dice.chance(0.07) ? words : JUMBLED)).join(' ')),
  };
}
