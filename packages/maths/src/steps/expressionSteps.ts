import { differentiate } from '../expr/differentiate';
import {
  hasOp,
  isConstant,
  isPlainValue,
  keyOf,
  partsOf,
  sameNames,
  termsOf,
  variablesOf,
  type Expr,
} from '../expr/tree';
import { UNCHECKED, worstOf, type Outcome } from '../numeric/outcome';
import { isIdentity } from '../numeric/values';
import type { Claim } from '../read/line';
import { lastSide, subjectOf, unknownsOf, type Part, type Statement } from '../read/statement';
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
      !entry.aside &&
      !entry.assumed &&
      !unknownsOf(entry.written).some((name) => name.startsWith('d ')) &&
      (entry.kind === 'expression' || !entry.given || !subjectOf(entry.readings[0].parts[0])),
  );
  const interrupted =
    main &&
    (main.kind === 'expression' || latest?.aside) &&
    (main.source === 'problem' ? main.binding : !isPlainValue(tailOf(main)));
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
  const judgement = againstEntries(carriedFrom(chain), (entry) => carryOn(entry, claim, chain));
  const [latest] = chain.recent('expression', 'equation');
  const goesOnFromLatest =
    latest && latest !== judgement?.against && latest.source !== 'problem' && !isSetUp(latest);
  return judgement?.outcome.verdict === 'wrong' && judgement.against?.source === 'problem' && goesOnFromLatest
    ? { outcome: carryOn(latest, claim, chain) ?? UNCHECKED, against: latest }
    : (judgement ?? { outcome: UNCHECKED });
}

/** Side working, or a substitution that is being prepared. */
function isSetUp({ aside, assumed, written }: Entry): boolean {
  const subject = subjectOf(written.parts[0])?.name ?? '';
  return (
    Boolean((aside && unknownsOf(written).length === 0) || assumed) ||
    /^[uvw]'?$|frac\{d[uv]/.test(subject) ||
    unknownsOf(written).some((name) => name.startsWith('d '))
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

const sizeOf = (expr: Expr): number => partsOf(expr).filter((part) => !('args' in part)).length;

/** It is about as large as what the problem asks for, and all the working goes on from it. */
function restatesProblem(expr: Expr, against: Entry, chain: Chain): boolean {
  const asked = against.readings[0].parts[0].sides[0];
  const written = against.written.parts[0].sides[0];
  const goesOn =
    chain.upcoming.length > 0 &&
    chain.upcoming.every(({ readings, checking, unsure }) => readings[0].lead ?? (checking || unsure));
  const size = Math.min(sizeOf(written), chain.problem.numbers.size + 2 * variablesOf(written).length + 2);
  const isAlike = hasOp(asked, 'integral', 'limit')
    ? hasOp(expr, asked.op, 'between')
    : sizeOf(expr) >= 0.8 * Math.min(sizeOf(written), size + 2);
  return (
    against.source === 'problem' &&
    goesOn &&
    isAlike &&
    variablesOf(expr).length === variablesOf(asked).length
  );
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
  const isLatest =
    against ===
    chain
      .recent()
      .find(
        ({ aside, assumed, kind }) => !aside && !assumed && (kind === 'expression' || expr.op !== 'integral'),
      );
  if (
    ((stepsWithoutEquals && isWholeStep && !isPlainValue(before)) || restatesProblem(expr, against, chain)) &&
    isLatest &&
    ((isConstant(expr) &&
      !isPlainValue(expr) &&
      !partsOf(whole).some((part) => keyOf(part) === keyOf(expr)) &&
      restatesProblem(expr, against, chain)) ||
      !isAside(expr, whole.op === 'derivative' || whole.op === 'integral' ? before : whole))
  ) {
    return judgement;
  }
  return { outcome: UNCHECKED, opens: true };
}
