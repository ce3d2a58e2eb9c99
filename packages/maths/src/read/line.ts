import { keyOf } from '../expr/tree';
import { MATHS_LIMITS, spend } from '../limits';
import { readingsOf } from '../typed';
import { clausesOf, removeLabels, type Remarks, type Unlabelled } from './clauses';
import { notationOf, type Notation } from './notation';
import { isEquality, readStatement, sidesOf, unknownsOf, type Statement } from './statement';
import { tokenize, Unreadable, type Choose, type Doubt } from './tokens';

/** One claim of a line. */
export interface Claim extends Remarks {
  /** The likeliest first. */
  readings: [Statement, ...Statement[]];
  numbered?: boolean;
}

/** A line as LaTeX, before the page's notation is known. */
export interface Written extends Unlabelled {
  latex: string[];
}

/** A division with a remainder, a time of day, a limit or a matrix: nothing in them is read as it looks. */
const NOT_ALGEBRA =
  /\d ?[rR] ?\d|\d:\d\d|\\(?:lim|begin|sum|prod|[pb]?mod|cancel|vec|hat|mathbf)|\bmod\b|\blim\b/;
const SYSTEM_BRACE = /\\(?:begin|end)\{(?:cases|aligned)\}/g;

export function write(text: string): Written {
  if (text.length > MATHS_LIMITS.lineLength) return { ...removeLabels(''), latex: [] };
  spend(100 + 30 * text.length);
  const isSystem = text.includes('\\begin{cases}');
  const unlabelled = removeLabels(text.replace(SYSTEM_BRACE, '').replaceAll('\\\\', isSystem ? ',' : ';'));
  return { ...unlabelled, latex: NOT_ALGEBRA.test(unlabelled.text) ? [] : readingsOf(unlabelled.text) };
}

export const notationFor = (lines: readonly (Written | undefined)[]): Notation =>
  notationOf(lines.flatMap((line) => line?.latex.slice(0, 1) ?? []));

/** "2 m + 3 = 7" has a variable where the page solves for m, while "s = 5 m" and "F = 6N" end in a unit. */
function weighUnits({ latex }: Written, notation: Notation): string[] {
  const [first = ''] = latex;
  const units = [...first.matchAll(/\\mathrm\{([^}^]*)/g)].map((match) => match[1] ?? '');
  const unitless = latex.find((reading) => !reading.includes('\\mathrm'));
  const statesQuantity =
    /^(?:[A-Za-z](?:_\{\w+\})?)?=[^=]*\\mathrm\{[^=]*\}$/.test(first) && units.length === 1;
  if (
    unitless &&
    !statesQuantity &&
    units.length > 0 &&
    units.every((unit) => notation.variables.has(unit))
  ) {
    return [unitless, ...latex.filter((reading) => reading !== unitless)];
  }
  const withUnit = first.replace(
    /(?<=^(?:[A-Za-z](?:_\{\w{1,9}\})?)?(?:=|\\approx) ?-?[\d.]{1,20})(?:\\[,; ])?([NJWVAKmsg])$/,
    '\\mathrm{$1}',
  );
  return withUnit === first ? latex : [...latex, withUnit];
}

/** "a = 1, b = 2" makes two claims, while "x = 1, x = 2" makes one. "x = 2, x > 0" makes a claim and a condition. */
function separate(statement: Statement, remarks: Remarks): Claim[] {
  const alone = statement.parts.map((part): Statement => ({ parts: [part], joiner: 'or' }));
  const conditions = alone.filter(({ parts }) => !parts[0].relations.every(isEquality));
  const [first, ...others] = statement.parts.filter(({ relations }) => relations.every(isEquality));
  if (first && conditions.length > 0 && statement.joiner !== 'or') {
    return [
      ...conditions.map((condition): Claim => ({ readings: [condition], assumed: true })),
      ...separate({ ...statement, parts: [first, ...others] }, { ...remarks, rejecting: true }),
    ];
  }
  const isList = statement.joiner !== 'or' && alone.length > 1 && unknownsOf(statement).length > 1;
  const subjects = new Set(statement.parts.map((part) => keyOf(part.sides[0])));
  if (!isList || statement.lead || subjects.size === 1) return [{ ...remarks, readings: [statement] }];
  return alone.map((one, at) => ({
    ...remarks,
    readings: [one],
    assumed: remarks.assumed && at === 0,
    numbered: one.parts[0].sides[0].op !== 'symbol',
  }));
}

function readOnce(latex: string, notation: Notation, choose: Choose): Claim[] | undefined {
  try {
    return clausesOf(tokenize(latex, choose)).flatMap(({ tokens, ...remarks }) =>
      separate(readStatement(tokens, { notation, choose }), remarks),
    );
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    spend(5000);
    return undefined;
  }
}

const signatureOf = (statement: Statement): string => sidesOf(statement).map(keyOf).join(';');

/** The claims of a line, each with its plausible readings. Undefined when the line is not maths that we read. */
export function readLine(written: Written, notation: Notation): Claim[] | undefined {
  const versions: Claim[][] = [];
  for (const latex of weighUnits(written, notation)) {
    // Each reading reveals the doubts that it met, and those are then tried the other way.
    const attempts: Doubt[][] = [[]];
    const met = new Set<Doubt>();
    for (const taken of attempts) {
      if (versions.length >= MATHS_LIMITS.readingsPerLine) break;
      const claims = readOnce(latex, notation, (doubt) => {
        if (!met.has(doubt)) attempts.push(...attempts.map((earlier) => [...earlier, doubt]));
        met.add(doubt);
        return taken.includes(doubt);
      });
      if (claims) versions.push(claims);
      if (attempts.length > 4 * MATHS_LIMITS.readingsPerLine)
        attempts.length = 4 * MATHS_LIMITS.readingsPerLine;
    }
  }
  const [likeliest] = versions;
  return likeliest?.map((claim, at) => {
    const alike = versions.filter((version) => version.length === likeliest.length);
    const readings = alike.flatMap((version) => version[at]?.readings ?? []);
    const unique = new Map(readings.map((reading) => [signatureOf(reading), reading]));
    return {
      ...claim,
      readings: [...unique.values()] as Claim['readings'],
      numbered: claim.numbered || written.numbered,
      rounded: written.rounded,
    };
  });
}
