import { CASE_TWINS, FUNCTIONS, isLetters, OPERATORS, RELATIONS, SHORT_WORDS } from './labels';
import { isFraction, rowsUnder, termsOf, type Row, type Term } from './tree';

const CLOSER_OF: Record<string, string> = { '(': ')', '[': ']', '\\{': '\\}' };
const CLOSERS = new Set(Object.values(CLOSER_OF));
const SIGNS = new Set([...RELATIONS, ...OPERATORS]);
const STOPS = new Set(['.', ',', ':', ';']);
const TAKE_NO_SCRIPT = new Set([...SIGNS, ...STOPS, ...Object.keys(CLOSER_OF)]);
const MAY_LEAD = new Set(['+', '-', '\\pm']);
const ONLY_FOLLOW = new Set(["'", '!', '\\%', ',', ':', ';']);
const ENDS_A_WORD = new RegExp(`(${[...FUNCTIONS, ...SHORT_WORDS, 'j'].join('|')})$`, 'i');

const WRONG = 1;
const UNUSUAL = 0.6;
const UNCOMMON = 0.3;

const isSign = (term: Term | undefined): boolean => !!term && SIGNS.has(term.label) && !isFraction(term);
const isDigit = (term: Term | undefined): boolean => !!term && /^\d$/.test(term.label);
const isBare = (term: Term): boolean => rowsUnder(term).length === 0;
const spelling = (row: Row): string => row.map(({ label }) => label).join('');

function bracketFaults(row: Row): number {
  const open: string[] = [];
  let faults = row.filter(({ label }) => label === '|').length % 2;
  for (const { label } of row) {
    if (CLOSER_OF[label]) open.push(CLOSER_OF[label]);
    else if (CLOSERS.has(label)) {
      const wanted = open.pop();
      const isInterval = row.some((term) => term.label === ',');
      faults += wanted === undefined ? WRONG : wanted === label || isInterval ? 0 : UNUSUAL;
    }
  }
  return faults + open.length;
}

interface Spot {
  term: Term;
  /** The terms of its row that come before it. */
  before: Row;
  next: Term | undefined;
  /** What its row hangs from. */
  parent: Term | undefined;
}

const RULES: Record<string, [cost: number, isBroken: (spot: Spot) => boolean]> = {
  'only a root holds something, and it always does': [
    2 * WRONG,
    ({ term }) => (term.label === '\\sqrt' ? !term.inside || !!term.down : !!term.inside),
  ],
  'a sign takes no script': [
    2 * WRONG,
    ({ term }) => TAKE_NO_SCRIPT.has(term.label) && !isFraction(term) && !isBare(term),
  ],
  'a digit takes no subscript': [UNUSUAL, ({ term }) => isDigit(term) && !!term.down],
  'a sign has something before it': [
    UNUSUAL,
    ({ term, before, parent }) =>
      isSign(term) &&
      before.length === 0 &&
      !MAY_LEAD.has(term.label) &&
      (!!parent || !RELATIONS.includes(term.label)),
  ],
  'a sign has something after it': [
    UNUSUAL,
    ({ term, before, next }) =>
      isSign(term) &&
      (next ? CLOSERS.has(next.label) || (isSign(next) && !MAY_LEAD.has(next.label)) : before.length > 0),
  ],
  'a prime or a comma follows something': [
    WRONG,
    ({ term, before }) => ONLY_FOLLOW.has(term.label) && (before.length === 0 || isSign(before.at(-1))),
  ],
  'a degree sign is raised and alone': [
    WRONG,
    ({ term, before, parent }) => term.label === '\\circ' && (parent?.up?.[0] !== term || before.length > 0),
  ],
  'a number comes before its letter': [
    UNCOMMON,
    ({ term, before, next, parent }) =>
      isLetters(term.label) &&
      isBare(term) &&
      isDigit(next) &&
      parent?.down?.[0] !== (before[0] ?? term) &&
      !ENDS_A_WORD.test(spelling(before.slice(-6)) + term.label),
  ],
  'an arrow stands under lim, and under nothing else': [
    UNUSUAL,
    ({ term, before }) =>
      !!term.down &&
      !isFraction(term) &&
      term.down.some(({ label }) => label === '\\rightarrow') !==
        (spelling(before.slice(-2)) + term.label).endsWith('lim'),
  ],
};
const RULE_LIST = Object.values(RULES);

function rowFaults(row: Row, parent?: Term): number {
  let faults = bracketFaults(row);
  row.forEach((term, at) => {
    const spot = { term, before: row.slice(0, at), next: row[at + 1], parent };
    for (const [cost, isBroken] of RULE_LIST) if (isBroken(spot)) faults += cost;
    for (const inner of rowsUnder(term)) faults += rowFaults(inner, term);
  });
  return faults;
}

/**
 * How far a line strays from usual notation, such as by a bracket left open or both x and X.
 * It looks at the kinds of symbol only, never at what a number is or whether the line is true.
 */
export function oddness(row: Row): number {
  const labels = new Set(termsOf(row).map(({ label }) => label));
  const twins = CASE_TWINS.filter((letter) => labels.has(letter) && labels.has(letter.toUpperCase()));
  return rowFaults(row) + UNCOMMON * twins.length;
}
