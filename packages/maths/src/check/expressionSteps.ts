import { UNCHECKED, worstOf, type Outcome } from '../compare/outcome';
import { isIdentity } from '../compare/values';
import { differentiate } from '../expr/differentiate';
import { isConstant, isPlainValue, partsOf, sameNames, termsOf, variablesOf, type Expr } from '../expr/tree';
import type { Claim } from '../read/line';
import { lastSide, subjectOf, type Part, type Statement } from '../read/statement';
import { acrossReadings, againstEntries, type Chain, type Entry, type Judgement } from './chain';
import { compareInContext } from './valueSteps';

const tailOf = (entry: Entry): Expr => lastSide(entry.readings[0].parts[0]);

function carryOn(entry: Entry, claim: Claim, chain: Chain): Outcome | undefined {
  return acrossReadings(entry.readings, claim.readings, (before: Statement, after: Statement) => {
    if (before.parts.length !== after.parts.length) return undefined;
    const subject = entry.kind === 'equation' ? subjectOf(before.parts[0]) : undefined;
    const step = {
      ...chain.leewayFor(claim),
      fromFormula: subject !== undefined && !/[LR]HS/.test(subject.name),
    };
    const outcomes = before.parts.map((part, at) =>
      compareInContext(lastSide(part), (after.parts[at] ?? after.parts[0]).sides[0], chain, step),
    );
    return outcomes.every((outcome) => outcome !== undefined) ? worstOf(outcomes) : undefined;
  });
}

/** The line that `= ...` carries on: the one above, unless that only says what a letter stands for. */
export function carriedFrom(chain: Chain): Entry[] {
  const recent = chain.recent('expression', 'equation');
  const [latest] = recent;
  const main = recent.find(
    (entry) =>
      !entry.aside && (entry.kind === 'expression' || !entry.given || !subjectOf(entry.readings[0].parts[0])),
  );
  const interrupted = main && (main.kind === 'expression' || latest?.aside) && !isPlainValue(tailOf(main));
  const derivative =
    chain.problem.task === 'differentiate' ? recent.filter(({ source }) => source === 'problem') : [];
  const integral = chain.notation.hasIntegrals
    ? recent.filter((entry) => entry.kind === 'expression').slice(0, 3)
    : [];
  return [
    ...new Set([...(interrupted ? [main] : []), ...(latest ? [latest] : []), ...integral, ...derivative]),
  ];
}

/** The expression that `a = b = c` works out, if it starts from the latest one. */
export function startsFrom({ sides: [first] }: Part, chain: Chain): Entry | undefined {
  const latest = chain.recent().find(({ aside }) => !aside);
  return latest?.kind === 'expression' && isIdentity(tailOf(latest), first) ? latest : undefined;
}

/** A line that starts with = or ≈. */
export function judgeContinuation(claim: Claim, chain: Chain): Judgement {
  return (
    againstEntries(carriedFrom(chain), (entry) => carryOn(entry, claim, chain)) ?? { outcome: UNCHECKED }
  );
}

/** Whether it could be a piece of `whole`, or its derivative or antiderivative, worked on by itself. */
function isAside(expr: Expr, whole: Expr): boolean {
  if (
    partsOf(whole)
      .slice(0, 40)
      .some((part) => isIdentity(part, expr))
  )
    return true;
  const [variable] = variablesOf(whole);
  if (!variable) return false;
  return isIdentity(differentiate(whole, variable), expr) || isIdentity(differentiate(expr, variable), whole);
}

/** An expression with no equals sign is the next step if it has the same value, and may otherwise be side working. */
export function judgeBareExpression(claim: Claim, chain: Chain): Judgement {
  const expr = claim.readings[0].parts[0].sides[0];
  const judgement = againstEntries(chain.recent('expression').slice(0, 4), (entry) =>
    carryOn(entry, claim, chain),
  );
  const { outcome, against } = judgement ?? {};
  if (!judgement || !against || outcome?.verdict !== 'wrong')
    return judgement ?? { outcome: UNCHECKED, opens: true };
  const whole = against.written.parts[0].sides[0];
  const before = tailOf(against);
  const { direct, task } = chain.problem;
  const stepsWithoutEquals = (direct && task !== 'solve') || (!against.given && !against.written.lead);
  const isWholeStep = isConstant(expr)
    ? isConstant(before) &&
      (isPlainValue(expr)
        ? chain.upcoming.length === 0
        : termsOf(before).length > 1 && termsOf(expr).length > 1)
    : sameNames(variablesOf(expr), variablesOf(before)) &&
      (termsOf(expr).length > 1 || chain.upcoming.length === 0);
  const isLatest = against === chain.recent()[0];
  if (
    stepsWithoutEquals &&
    isWholeStep &&
    isLatest &&
    !isPlainValue(before) &&
    !isAside(expr, whole.op === 'derivative' || whole.op === 'integral' ? before : whole)
  ) {
    return judgement;
  }
  return { outcome: UNCHECKED, opens: true };
}
