import { isCleared, UNCHECKED, worstOf } from '../numeric/outcome';
import { hasConstant, isConstant, isNumber, type Expr } from '../expr/tree';
import type { Claim } from '../read/line';
import {
  equation,
  isEquality,
  isEquation,
  isInequality,
  lastSide,
  mapParts,
  named,
  relationsOf,
  sidesOf,
  statementOf,
  subjectOf,
  unknownsOf,
  UNNAMED,
  type Statement,
} from '../read/statement';
import { acrossReadings, type Chain, type Judgement } from './chain';
import { carriedFrom, judgeBareExpression, judgeContinuation, startsFrom } from './expressionSteps';
import { judgeInequality } from './inequalitySteps';
import { breaksIdentity, judgeComparison, judgeFact, judgeLinks } from './links';
import { judgeEquation } from './newEquations';
import { unitSlip } from './valueSteps';

type Readings = Claim['readings'];

const eachReading = (claim: Claim, change: (reading: Statement, at: number) => Statement): Readings =>
  claim.readings.map(change) as Readings;

/** A line of equals signs: the equation that it states, if any, and whatever else they claim. */
function judgeEqualities(claim: Claim, written: Statement, chain: Chain): Judgement {
  const analyses = claim.readings.map((reading) =>
    reading.parts.map((part, at) => judgeLinks(part, written.parts[at] ?? part, claim, chain)),
  );
  const [likeliest = []] = analyses;
  const links = acrossReadings([undefined], analyses, (_, analysis) => {
    const outcomes = analysis.flatMap(({ outcome }) => outcome ?? []);
    return outcomes.length > 0 ? worstOf(outcomes) : undefined;
  });
  const [first] = claim.readings[0].parts;
  if (!likeliest.some((analysis) => analysis.equation)) {
    const isCalculation = sidesOf(claim.readings[0]).every(isConstant);
    const fact = judgeFact(first, links ?? UNCHECKED, claim, chain);
    const against =
      fact.against ?? (fact.outcome.verdict === 'follows' ? startsFrom(first, chain) : undefined);
    const aside = !against && (isCalculation || chain.recent('equation').length > 0);
    const tail = eachReading(claim, (reading) =>
      statementOf({ sides: [lastSide(reading.parts[0])], relations: [] }),
    );
    return {
      ...fact,
      against,
      keep: { kind: 'expression', readings: tail, aside: aside || fact.against !== undefined },
    };
  }
  const stated = (end: 'first' | 'last'): Readings =>
    eachReading(claim, (reading, at) => {
      const [one = reading.parts[0], ...others] =
        analyses[at]?.flatMap((analysis) => analysis.equation?.[end] ?? []) ?? [];
      return { ...reading, lead: undefined, parts: [one, ...others] };
    });
  const opening = stated('first');
  const keep = { kind: 'equation', readings: first.sides.length === 2 ? opening : stated('last') } as const;
  const judgement =
    breaksIdentity(opening[0], chain) ?? judgeEquation({ ...claim, readings: opening }, chain);
  if (!links || judgement.outcome.verdict === 'wrong') return { ...judgement, keep };
  if (links.verdict === 'wrong') return { outcome: links, keep };
  if (judgement.opens && links.verdict === 'follows') {
    return { ...judgement, outcome: links, keep };
  }
  return { ...judgement, outcome: worstOf([judgement.outcome, links]), keep };
}

function judgeCarriedOn(claim: Claim, written: Statement, chain: Chain): Judgement {
  const [statement] = claim.readings;
  const [above] = carriedFrom(chain);
  const subject = above?.kind === 'equation' ? subjectOf(above.readings[0].parts[0]) : undefined;
  const prefixed = (reading: Statement, left = above?.readings[0].parts[0].sides[0]): Statement =>
    mapParts({ ...reading, lead: undefined }, (part) =>
      left ? { sides: [left, ...part.sides], relations: [reading.lead ?? '=', ...part.relations] } : part,
    );
  if (subject && (statement.parts.length > 1 || (above?.readings[0].parts.length ?? 0) > 1)) {
    return judgeEqualities(
      { ...claim, readings: eachReading(claim, (reading) => prefixed(reading)) },
      prefixed(written),
      chain,
    );
  }
  const step = judgeContinuation(claim, chain);
  const rest = isEquation(statement)
    ? judgeEqualities(
        { ...claim, readings: eachReading(claim, (reading) => ({ ...reading, lead: undefined })) },
        written,
        chain,
      )
    : undefined;
  // Some students start each line of an equation with =, meaning "and so".
  if (rest?.keep?.kind === 'equation' && (isCleared(rest.outcome) || step.against?.kind === 'equation'))
    return rest;
  const left = step.against?.kind === 'equation' ? step.against.readings[0].parts[0].sides[0] : undefined;
  const readings = eachReading(claim, (reading) =>
    mapParts(reading, (part) =>
      left ? equation(left, lastSide(part)) : { sides: [lastSide(part)], relations: [] },
    ),
  );
  const keep =
    rest?.keep?.kind === 'equation'
      ? rest.keep
      : ({ kind: left ? 'equation' : 'expression', readings } as const);
  if (!rest || rest.opens || step.outcome.verdict === 'wrong') return { ...step, keep };
  return rest.outcome.verdict === 'wrong'
    ? { outcome: rest.outcome, keep }
    : { ...step, outcome: worstOf([step.outcome, rest.outcome]), keep };
}

/** The 0/0 that a student notes before taking a limit. */
const isIndeterminate = (expr: Expr): boolean =>
  expr.op === 'div' && expr.args.every((half) => isNumber(half, 0) || hasConstant(half, 'infinity'));

function judgeByKind(unresolved: Claim, chain: Chain): Judgement {
  const [written] = unresolved.readings;
  const claim = {
    ...unresolved,
    readings: eachReading(unresolved, (reading) => chain.definitions.resolve(reading)),
  };
  const [statement] = claim.readings;
  const relations = relationsOf(statement);
  const unknowns = unknownsOf(statement);
  if (statement.lead) {
    return [statement.lead, ...relations].every(isEquality)
      ? judgeCarriedOn(claim, written, chain)
      : { outcome: UNCHECKED };
  }
  if (relations.length === 0) {
    const isNote =
      statement.parts.length > 1 ||
      claim.unsure ||
      claim.assumed ||
      statement.parts[0].sides[0].op === 'symbol' ||
      isIndeterminate(statement.parts[0].sides[0]);
    return isNote
      ? { outcome: UNCHECKED, opens: true }
      : { ...judgeBareExpression(claim, chain), keep: { kind: 'expression', readings: claim.readings } };
  }
  if (isEquation(statement) && !unknowns.includes(UNNAMED)) return judgeEqualities(claim, written, chain);
  if (unknowns.length === 0) return judgeComparison(claim, chain);
  if (!isInequality(statement) || statement.parts.some((part) => part.relations.length === 0))
    return { outcome: UNCHECKED };
  const judgement = judgeInequality(claim, chain);
  const [variable] = judgement.against ? unknownsOf(judgement.against.readings[0]) : [];
  if (unknowns.includes(UNNAMED) && !variable) return { outcome: UNCHECKED };
  return {
    ...judgement,
    keep: {
      kind: 'inequality',
      readings: eachReading(claim, (reading) => named(reading, variable ?? UNNAMED)),
    },
  };
}

/** Works out what kind of claim it is and judges it as that. */
export function judgeClaim(claim: Claim, chain: Chain): Judgement {
  const judgement = judgeByKind(claim, chain);
  const { outcome, keep } = judgement;
  const slip = outcome.verdict !== 'wrong' && keep?.kind === 'equation' && unitSlip(keep.readings[0], chain);
  return slip ? { ...slip, keep } : judgement;
}
