import type { Formulas } from '../../context/formulas';
import { hasMatrix, workOutMatrices } from '../../expr/matrices';
import { isSimplified } from '../../expr/simplified';
import {
  CALCULUS,
  hasOp,
  isConstant,
  isPlainValue,
  keyOf,
  rewrite,
  sameNames,
  symbol,
  variablesOf,
  within,
  type Expr,
} from '../../expr/tree';
import { compareFormulas } from '../../numeric/formulas';
import { compareInequalities, isSolvedInequality } from '../../numeric/inequalities';
import { bestOf, UNCHECKED, type Outcome } from '../../numeric/outcome';
import { integrationVariables, isIntegrationConstant } from '../../numeric/values';
import type { Claim } from '../../read/line';
import {
  equation,
  isEquation,
  lastSide,
  mapSides,
  named,
  relationsOf,
  statementOf,
  subjectOf,
  unknownsOf,
  type Part,
  type Statement,
} from '../../read/statement';
import type { Assessment, Said, Scene, Target } from './model';
import { judgeInScenes, matches } from './scenes';

export const OPEN: Assessment = { state: 'open' };
export type Claimed = Said & { claim: Claim };

/** The claims that could be an answer: not a trial, a condition or a check. */
export const assertionsIn = (working: readonly Said[]): Claimed[] =>
  working.filter(
    (said): said is Claimed => said.claim !== undefined && !said.claim.assumed && !said.claim.checking,
  );

export const bare = (value: Expr): Statement => statementOf({ sides: [value], relations: [] });
export const follows = ({ verdict }: Outcome): boolean => verdict === 'follows';

/** Nothing is left to do but perhaps to tidy it. */
export const isWorkedOut = (value: Expr): boolean =>
  !hasOp(value, ...CALCULUS, 'call', 'det', 'arg') &&
  (!isConstant(value) ||
    (hasMatrix(value) && value.op !== 'matrix') ||
    (value.op === 'matrix' ? value.args : [value]).every(
      (one) => hasOp(one, 'matrix', 'polar') || isSimplified(one),
    ));

export interface ValueOptions {
  /** The names that the answer goes by. A line that gives one of them another value has missed it. */
  names?: RegExp;
  /** The form that is asked for, such as a product of factors. */
  form?: (value: Expr) => boolean;
  /** Other values that answer the question as well. */
  or?: readonly Expr[];
  /** The expression as the problem writes it. Copying it out is no answer. */
  start?: Expr;
  /** It is all that is asked, so that a bare value on the last line is meant as it. */
  alone?: boolean;
  /** What the letters of the answer stand for, where it may keep them, as the y of a derivative. */
  formulas?: Formulas;
  /** All of its letters may, as in X = A⁻¹B. */
  anyLetters?: boolean;
  /** It need only be right on this curve. */
  scene?: Scene;
  /** The letters that it is to be given in, where they are not its own. */
  letters?: string[];
  /** One antiderivative will do, with no constant. */
  anyOne?: boolean;
  /** It may be given as this entry of a point. */
  coordinate?: number;
}

export function valueTarget(value: Expr, options: ValueOptions = {}): Target {
  const {
    names,
    form = isWorkedOut,
    or = [],
    start,
    alone,
    formulas,
    anyLetters,
    scene,
    coordinate,
  } = options;
  const letters = options.letters ?? variablesOf(value);
  const isAnswerItself = start === value && names !== undefined;
  const isAntiderivative = integrationVariables(value).length > 0;
  const valuesOf = ({ claim }: Claimed): Expr[][] =>
    claim.readings[0].parts.map((_, at) =>
      claim.readings.flatMap(({ parts }) => {
        const part = parts[at];
        const isValue =
          part && part.relations.every((relation) => relation === '=' || relation === '\\approx');
        const written = isValue && !part.rejected ? lastSide(part) : undefined;
        return (written?.op === 'matrix' && coordinate ? written.args[coordinate] : written) ?? [];
      }),
    );
  const compare = (said: Claimed, written: Expr): Outcome => {
    const own = variablesOf(written).filter((name) => !isAntiderivative || !isIntegrationConstant(name));
    const worked =
      formulas && (anyLetters || own.every((name) => letters.includes(name) || name === 'y'))
        ? formulas.expand(written)
        : workOutMatrices(written);
    if (scene && letters.length > 0)
      return judgeInScenes(statementOf(equation(value, worked)), [scene], said.leeway) ?? UNCHECKED;
    return bestOf([value, ...or].map((one) => matches(one, worked, said.leeway)));
  };
  const isFinal = (written: Expr): boolean =>
    form(written) &&
    !hasOp(written, ...CALCULUS) &&
    (!start ||
      isPlainValue(start) ||
      keyOf(written) !== keyOf(start) ||
      start.op === 'matrix' ||
      (isAnswerItself && isSimplified(start)));
  const isAnnounced = ({ claim, head }: Claimed, last: boolean): boolean => {
    const [part] = claim.readings[0].parts;
    const subject = head ?? part.sides[0];
    const isBare =
      part.relations.length === 0 && (!head || claim.tending) && claim.readings[0].parts.length === 1;
    if (isBare)
      return (
        last &&
        Boolean(alone) &&
        (letters.length === 0 ||
          Boolean(claim.concluding) ||
          (isAntiderivative && variablesOf(part.sides[0]).some(isIntegrationConstant)))
      );
    return (
      (start !== undefined && keyOf(subject) === keyOf(start)) ||
      ((subject.op === 'symbol' || subject.op === 'call') && Boolean(names?.test(subject.name)))
    );
  };
  const assess = (working: readonly Said[]): Assessment => {
    const assertions = assertionsIn(working);
    for (const said of assertions.toReversed()) {
      const values = valuesOf(said).filter(([written]) => written && isFinal(written));
      if (values.some((readings) => readings.some((written) => follows(compare(said, written))))) {
        const lacksConstant =
          isAntiderivative &&
          !options.anyOne &&
          !values.flat().some((written) => variablesOf(written).some((name) => !letters.includes(name)));
        return lacksConstant
          ? { state: 'open', note: 'constant of integration' }
          : { state: 'met', by: [said] };
      }
      const [only, another] = values;
      const isAlike = (written: Expr): boolean =>
        within(
          variablesOf(written).filter((name) => !isIntegrationConstant(name)),
          letters,
        ) && (isConstant(written) ? letters.length === 0 : true);
      if (!only?.[0] || another || !isAlike(only[0]) || !isAnnounced(said, said === assertions.at(-1)))
        continue;
      const outcome = bestOf(only.map((written) => compare(said, written)));
      if (outcome.verdict !== 'wrong' || said.traced) return OPEN;
      const evidence =
        letters.length > 0
          ? outcome.evidence
          : ({ rule: 'differs from the problem', subject: 'the answer' } as const);
      return { state: 'missed', by: said, evidence: said.claim.unsure ? undefined : evidence };
    }
    return OPEN;
  };
  return { assess, key: [bare(value)], start };
}

/** Missed if any is, and met if all are. */
export function together(assessments: readonly Assessment[]): Assessment {
  const missed = assessments.filter((one) => one.state === 'missed');
  return (
    missed.find(({ evidence }) => evidence) ??
    missed[0] ??
    assessments.find(({ state }) => state === 'open') ?? {
      state: 'met',
      by: assessments.flatMap((one) => (one.state === 'met' ? one.by : [])),
    }
  );
}

/** The values for which an inequality holds. */
export function rangeTarget(wanted: Statement, variable: string, certain = true): Target {
  const assess = (working: readonly Said[]): Assessment => {
    const last = assertionsIn(working).findLast(
      ({ claim }) =>
        !isEquation(claim.readings[0]) &&
        relationsOf(claim.readings[0]).length > 0 &&
        unknownsOf(claim.readings[0]).length > 0,
    );
    const readings =
      last?.claim.readings.map((reading) => named(mapSides(reading, asLetter), variable)) ?? [];
    if (!last || !readings.every((one) => isSolvedInequality(one) && sameNames(unknownsOf(one), [variable])))
      return OPEN;
    const unknown = { variable, range: last.leeway.domains?.[variable] };
    const outcome = bestOf(
      readings.map((reading) =>
        compareInequalities(wanted, reading, unknown, { ...last.leeway, inherited: true, final: true }),
      ),
    );
    if (outcome.verdict !== 'wrong') return follows(outcome) ? { state: 'met', by: [last] } : OPEN;
    const isLast = last === assertionsIn(working).at(-1);
    return certain && isLast && !last.traced && !last.partial
      ? { state: 'missed', by: last, evidence: last.claim.unsure ? undefined : outcome.evidence }
      : OPEN;
  };
  return { assess, key: [wanted] };
}

/** f(x) as the letter f. */
export const asLetter = (expr: Expr): Expr =>
  rewrite(expr, (part) => (part.op === 'call' && part.args[0].op === 'symbol' ? symbol(part.name) : part));

/** An equation in several letters, such as that of a line. `subject` must stand alone, if it is given. */
export function equationTarget(
  wanted: Part,
  { subject, certain = true }: { subject?: string; certain?: boolean } = {},
): Target {
  const letters = variablesOf(...wanted.sides);
  const assess = (working: readonly Said[]): Assessment => {
    const last = assertionsIn(working).at(-1);
    const readings =
      last?.claim.readings.map((one) =>
        mapSides(last.head ? statementOf(equation(last.head, lastSide(one.parts[0]))) : one, asLetter),
      ) ?? [];
    const [first] = readings;
    if (!last || !first || !isEquation(first)) return OPEN;
    if (subject && subjectOf(first.parts[0])?.name !== subject) return OPEN;
    const own = unknownsOf(first);
    if (own.length === 0 || !within(own, letters)) return OPEN;
    const outcome = bestOf(
      readings.map((reading) => compareFormulas(statementOf(wanted), reading, last.leeway)),
    );
    if (outcome.verdict !== 'wrong') return follows(outcome) ? { state: 'met', by: [last] } : OPEN;
    const evidence = { rule: 'differs from the problem', subject: 'the equation that is asked for' } as const;
    return sameNames(own, letters) && !last.traced
      ? { state: 'missed', by: last, evidence: certain && !last.claim.unsure ? evidence : undefined }
      : OPEN;
  };
  return { assess, key: [statementOf(wanted)] };
}

/** A conclusion in words, such as "converges". */
export function wordTarget(right: RegExp, wrong: RegExp): Target {
  const assess = (working: readonly Said[]): Assessment => {
    const last = working.findLast(({ text }) => right.test(text) || wrong.test(text));
    if (!last || (right.test(last.text) && wrong.test(last.text)) || /\bnot\b|n't|\bif\b/.test(last.text))
      return OPEN;
    return right.test(last.text)
      ? { state: 'met', by: working.filter(({ line }) => line === last.line) }
      : {
          state: 'missed',
          by: last,
          evidence: { rule: 'differs from the problem', subject: 'the conclusion' },
        };
  };
  return { assess };
}

/** Met if any of them is, and missed only if none is left open. */
export function anyOf(first: Target, ...others: Target[]): Target {
  const assess = (working: readonly Said[]): Assessment => {
    const each = [first, ...others].map((target) => target.assess(working));
    return each.find(({ state }) => state === 'met') ?? each.find(({ state }) => state === 'missed') ?? OPEN;
  };
  return { ...first, assess };
}

/** Stands for something that is asked and that no rule can judge, so that the answer is not confirmed without it. */
export const UNJUDGED: Target = { assess: () => OPEN, unjudged: true };
