import { OPERATORS, RELATIONS } from './labels';
import { isFraction, rowsUnder, type Row, type Term } from './tree';

const CLOSER_OF: Record<string, string> = { '(': ')', '[': ']', '\\{': '\\}' };
const CLOSERS = new Set(Object.values(CLOSER_OF));
const SIGNS = new Set([...RELATIONS, ...OPERATORS]);
const TAKE_NO_SCRIPT = new Set([...SIGNS, ...Object.keys(CLOSER_OF), '.', ',', ':', ';']);
const MAY_LEAD = new Set(['+', '-', '\\pm']);

const isSign = (term: Term | undefined): boolean => !!term && SIGNS.has(term.label) && !isFraction(term);

function bracketFaults(row: Row): number {
  const open: string[] = [];
  let faults = row.filter(({ label }) => label === '|').length % 2;
  for (const { label } of row) {
    if (CLOSER_OF[label]) open.push(CLOSER_OF[label]);
    else if (CLOSERS.has(label)) {
      const wanted = open.pop();
      // An interval may open with one kind and close with another.
      faults +=
        wanted === undefined ? 1 : wanted === label ? 0 : row.some((term) => term.label === ',') ? 0.1 : 0.7;
    }
  }
  return faults + open.length;
}

function termFaults(term: Term): number {
  const isRoot = term.label === '\\sqrt';
  if (isRoot !== !!term.inside || (isRoot && term.down)) return 2;
  return TAKE_NO_SCRIPT.has(term.label) && !isFraction(term) && rowsUnder(term).length > 0 ? 2 : 0;
}

/**
 * How many rules of notation a row breaks, such as a bracket left open or a power on a plus sign.
 * It looks at the kinds of symbol only, never at what a number is or whether the line is true.
 */
export function oddness(row: Row, isWholeLine = true): number {
  let faults = bracketFaults(row);
  row.forEach((term, at) => {
    faults += termFaults(term);
    for (const inner of rowsUnder(term)) faults += oddness(inner, false);
    if (!isSign(term)) return;
    const next = row[at + 1];
    if (at === 0 && !MAY_LEAD.has(term.label) && !(isWholeLine && RELATIONS.includes(term.label)))
      faults += 0.7;
    if (next ? CLOSERS.has(next.label) || (isSign(next) && !MAY_LEAD.has(next.label)) : row.length > 1)
      faults += 0.7;
  });
  return faults;
}
