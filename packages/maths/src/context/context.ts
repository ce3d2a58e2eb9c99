import { evaluate } from '../expr/evaluate';
import { isPeriodic } from '../expr/roots';
import { hasOp, isConstant, literalOf, symbol } from '../expr/tree';
import type { Domains } from '../numeric/samples';
import { notationFor, readLine, write, type Claim, type Written } from '../read/line';
import { derivativeNamed, type AngleUnit, type Notation } from '../read/notation';
import { mapSides, sidesOf, statementOf, unknownsOf, UNNAMED, type Statement } from '../read/statement';
import { conditionsInWords, domainsOf, isCondition } from './conditions';
import { readProblemText, type ProblemText } from './problemText';
import { numbersIn, type Numbers } from './quantities';
import {
  asksToRound,
  changesItsMaths,
  isInstruction,
  isOtherAlgebra,
  isPhysical,
  letterOf,
  settingOf,
  taskOf,
  type Task,
} from './wording';

/** What a caller knows of the problem beyond its text. Maths is written as in a line of working. */
export interface Assumptions {
  conditions?: readonly string[];
  values?: readonly string[];
  angleUnit?: AngleUnit;
}

/** A piece of the problem's maths. */
export interface Stated {
  readings: Claim['readings'];
  /** The likeliest reading, which is the one on the screen. */
  statement: Statement;
  /** The n of its `⟨n⟩` in the prose. */
  place: number;
  /** The words on either side of it. */
  before: string;
  after: string;
  /** It is in the part being worked on, and not in the stem of several. */
  own: boolean;
  /** It comes from the caller's assumptions. */
  supplied?: boolean;
}

/** All that is known of a problem, or of one part of it, before any working. */
export interface Context extends Numbers {
  /** The stem and the part, as typed. */
  source: string;
  /** Their words, with `⟨n⟩` for each piece of maths. */
  prose: string;
  /** The words of the part alone, where it has an instruction of its own. */
  ask: string;
  task?: Task;
  /** The letter in "solve for x", "make r the subject" or "with respect to t". */
  letter?: string;
  stated: Stated[];
  conditions: Statement[];
  domains: Domains;
  notation: Notation;
  /** Only an instruction and its maths, so the working must start from that maths. */
  direct: boolean;
  /** About lengths, times and the like, where a negative root may be dropped without a word. */
  physical: boolean;
  /** Its numbers are measurements, or it asks for a rounded answer. */
  measured: boolean;
  /** Boolean, binary or modular algebra, where the rules of real numbers prove nothing. */
  otherAlgebra: boolean;
  /** Some of its maths can be read in two ways, or its words change that maths. */
  doubtful: boolean;
  /** The numbers that the working writes. */
  used: ReadonlySet<number>;
}

export interface ContextSource {
  stem?: string;
  part?: string;
  /** The lines of working, which show what the letters mean. */
  lines?: readonly (Written | undefined)[];
  assumptions?: Assumptions;
}

function statedIn(text: ProblemText, first: number, own: boolean, notation: Notation): Stated[] {
  return text.maths.flatMap((written, at) => {
    const place = first + at;
    const [before = '', after = ''] = text.prose.split(`⟨${place}⟩`);
    const words = { before: before.replace(/^.*⟩/s, ''), after: after.replace(/⟨.*/s, '') };
    return (readLine(written, notation) ?? []).map(({ readings }) => ({
      readings,
      statement: readings[0],
      place,
      own,
      ...words,
    }));
  });
}

/** "θ in [0, 2π)" and "on [0, 4]" are conditions on the problem's variable. */
function asCondition(
  { statement, before, place, supplied }: Stated,
  all: readonly Stated[],
  maths: readonly Written[],
): Statement | undefined {
  const others = all.map((other) => other.statement).filter((other) => other !== statement);
  const letters = [...new Set(others.flatMap(unknownsOf))];
  const angle = letters.find((name) => others.flatMap(sidesOf).some((side) => isPeriodic(side, name)));
  const variable = symbol(angle ?? (letters.length === 1 ? letters[0] : undefined) ?? 'x');
  const [pair] = statement.parts[0].sides;
  const isPair =
    pair.op === 'matrix' &&
    pair.args.length === 2 &&
    isConstant(pair) &&
    statement.parts[0].relations.length === 0;
  if (
    isPair &&
    /\b(?:in|on|over|interval|range|domain) $/.test(before) &&
    evaluate(pair.args[0]) < evaluate(pair.args[1] ?? pair)
  ) {
    const relation = maths[place]?.tokens[0]?.text === '[]' ? '\\le' : '<';
    return statementOf({
      sides: [pair.args[0], variable, pair.args[1] ?? pair],
      relations: [relation, relation],
    });
  }
  const named = mapSides(statement, (side) =>
    side.op === 'symbol' && side.name === UNNAMED ? variable : side,
  );
  return isCondition(named) && (supplied || !others.every(isCondition)) ? named : undefined;
}

const asksForDerivative = ({ statement: { parts } }: Stated): boolean => {
  const [side, other] = parts[0].sides;
  return !other && (side.op === 'symbol' || side.op === 'call') && derivativeNamed(side.name) !== undefined;
};

export function readContext({ stem, part, lines = [], assumptions = {} }: ContextSource): Context {
  const shared = readProblemText(stem);
  const own = readProblemText(part, shared.maths.length);
  const source = `${shared.source} ${own.source}`;
  const prose = `${shared.prose} ${own.prose}`.trim();
  const ask = taskOf(own.prose) || own.prose.trim().length > 25 ? own.prose : prose;
  const numbers = numbersIn(source);
  const maths = [...shared.maths, ...own.maths];
  const supplied = [...(assumptions.values ?? []), ...(assumptions.conditions ?? [])].slice(0, 16).map(write);
  const setting = settingOf(source, prose, numbers.quantities.length > 0);
  const notation = notationFor([...maths, ...supplied, ...lines], {
    ...setting,
    angleUnit: assumptions.angleUnit ?? setting.angleUnit,
  });
  const all = [
    ...statedIn(shared, 0, part === undefined, notation),
    ...statedIn(own, shared.maths.length, true, notation),
    ...statedIn({ ...own, prose: '', maths: supplied }, maths.length, false, notation).map((one) => ({
      ...one,
      supplied: true,
    })),
  ];
  const written = all.map((one) => asCondition(one, all, maths));
  // The x of "x, y > 0" is part of the condition.
  const isListed = ({ statement, place }: Stated): boolean =>
    sidesOf(statement).every(({ op }) => op === 'symbol') &&
    all.some((other, at) => other.place === place && written[at]);
  const stated = all.filter((one, at) => !written[at] && !isListed(one));
  const statements = stated.map(({ statement }) => statement);
  const conditions = [
    ...written.filter((condition) => condition !== undefined),
    ...conditionsInWords(
      prose,
      source
        .replace(/\$/g, '')
        .replace(/\^\{?\\circ\}?/g, '°')
        .replace(/\\?pi\b/g, 'π'),
      statements,
      notation,
    ),
  ];
  const givesOnlyValues = statements.every(
    ({ parts: [{ sides }] }) =>
      sides.length > 1 && sides[0].op === 'symbol' && sides.slice(1).every((side) => literalOf(side)),
  );
  const direct = !givesOnlyValues && !shared.hasCode && !own.hasCode && isInstruction(prose);
  const hasTwoReadings = ({ text, trees, tokens }: Written): boolean =>
    trees.length > (/\^[2-9]\/\d/.test(text) ? 2 : 1) && !tokens.some(({ type }) => type === 'unit');
  return {
    ...numbers,
    source,
    prose,
    ask,
    task: stated.some((one) => one.own && asksForDerivative(one))
      ? 'differentiate'
      : (taskOf(ask) ?? taskOf(prose)),
    letter: letterOf(ask),
    stated,
    conditions,
    domains: domainsOf(conditions),
    notation,
    direct,
    physical: !direct && (isPhysical(prose) || numbers.quantities.length > 0),
    measured: numbers.quantities.length > 0 || asksToRound(prose) || (!direct && /[£$€%°]/.test(source)),
    used: new Set(lines.flatMap((line) => [...numbersIn(line?.text ?? '').numbers])),
    otherAlgebra: isOtherAlgebra(prose),
    doubtful:
      changesItsMaths(ask) ||
      maths.some(
        (one, at) =>
          hasTwoReadings(one) &&
          !all.some(
            ({ place, statement }) =>
              place === at && sidesOf(statement).some((side) => hasOp(side, 'matrix')),
          ),
      ),
  };
}
