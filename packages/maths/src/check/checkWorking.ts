import { assumptionsOf } from '../explain/assumptions';
import { counterexampleOf } from '../explain/counterexample';
import { NOTES } from '../explain/notes';
import { MATHS_LIMITS, withinBudget } from '../limits';
import type { Entry, Source } from '../steps/chain';
import { settleAnswer, type AnswerState } from './answer';
import { moveRingToFirstSlip } from './firstSlip';
import { inLineBudget, SectionCheck, type Finding } from './SectionCheck';
import { sectionsOf, type Working } from './sections';
import { setUp } from './setUp';

export interface LineCheck {
  /**
   * `right` is traced back to the problem. `follows` follows from a line that nobody has confirmed, or is true only
   * by itself. `carried` follows from a line that is wrong or carried.
   */
  verdict: 'right' | 'follows' | 'wrong' | 'carried' | 'unchecked';
  /** It starts something new, so there was nothing to check it against. */
  opens?: true;
  /** The index of the line that it was compared with. Absent when it is right or wrong by itself. */
  against?: Source;
  /** The rule that found it wrong. */
  rule?: string;
  /** Markdown, for every wrong line. It holds neither the fix nor the answer. */
  counterexample?: string;
  note?: string;
}

export interface WorkingCheck {
  /** One for each line given. */
  lines: LineCheck[];
  firstWrong?: number;
  /** Whether the working starts from the problem's own maths. If unchecked, the set-up may be wrong. */
  start: 'matches' | 'differs' | 'unchecked';
  /** For the whole page: right only if every part is. */
  answer: AnswerState;
  /** One for each part that has working. */
  parts: { label?: string; answer: AnswerState }[];
  /** What was taken to hold, as Markdown phrases. */
  assumed: string[];
}

function nameOf(against: Entry | undefined, index: number): string {
  if (!against) return "the problem's own value";
  const name =
    against.source === 'problem'
      ? `the problem's ${against.differentiated ? 'function' : against.kind}`
      : against.source === index
        ? 'what comes before it'
        : against.source === index - 1
          ? 'the line above'
          : 'the earlier line';
  return against.differentiated ? `the derivative of ${name}` : name;
}

function verdictOf(
  { outcome, tainted, standing }: Finding,
  answer: AnswerState,
  afterRing: boolean,
): LineCheck['verdict'] {
  if (outcome.verdict !== 'follows') return outcome.verdict;
  if (tainted) return 'carried';
  return !afterRing && (standing === 'traced' || (standing && answer === 'right')) ? 'right' : 'follows';
}

function described(finding: Finding, verdict: LineCheck['verdict']): LineCheck {
  const { outcome, against, opens, line } = finding;
  return {
    verdict,
    ...(opens && { opens }),
    ...(against && against.source !== line && { against: against.source }),
    ...(outcome.verdict === 'wrong'
      ? { rule: outcome.evidence.rule, counterexample: counterexampleOf(outcome, nameOf(against, line)) }
      : outcome.note && { note: NOTES[outcome.note] }),
  };
}

const PRECEDENCE: LineCheck['verdict'][] = ['wrong', 'unchecked', 'carried', 'follows', 'right'];

/** A line with several claims is as good as its worst. One that only states something new keeps it from a tick. */
function merged(checks: readonly LineCheck[], findings: readonly Finding[]): LineCheck {
  const isNew = (at: number): boolean => checks[at]?.verdict === 'unchecked' && Boolean(checks[at].opens);
  const [worst] = checks
    .filter((_, at) => !isNew(at))
    .sort((a, b) => PRECEDENCE.indexOf(a.verdict) - PRECEDENCE.indexOf(b.verdict));
  const statesMore = findings.some(
    ({ claim, standing }, at) =>
      isNew(at) && !claim?.assumed && !standing && claim?.readings[0].parts[0].sides.length !== 1,
  );
  return worst?.verdict === 'right' && statesMore
    ? { ...worst, verdict: 'follows' }
    : (worst ?? checks[0] ?? { verdict: 'unchecked' });
}

export interface CheckedSection {
  check: SectionCheck;
  answer: AnswerState;
}

/** The verdicts, and the last part for the tutor to go on from. Call it within a budget. */
export function followWorking(working: Working): { result: WorkingCheck; last?: CheckedSection } {
  const lines = working.lines.map((): LineCheck => ({ verdict: 'unchecked' }));
  const sections = sectionsOf(working);
  let ringed = false;
  const checked = sections.map((section): CheckedSection | undefined => {
    ringed &&= section.laterPart;
    const check = withinBudget(3 * MATHS_LIMITS.workPerLine, () => {
      const own = setUp(section, sections, working);
      return new SectionCheck(section, own, ringed && !own.independent);
    });
    if (!check) return undefined;
    let afterRing = check.afterRing;
    const answer = (check.run() && inLineBudget(() => settleAnswer(check))) ?? 'unconfirmed';
    moveRingToFirstSlip(check.findings, check.setUp.context);
    for (const { index, side } of section.lines) {
      const findings = check.findings.filter(({ line }) => line === index);
      const line = inLineBudget(() =>
        merged(
          findings.map((one) => described(one, verdictOf(one, answer, afterRing))),
          findings,
        ),
      );
      lines[index] = line ?? { verdict: 'unchecked' };
      afterRing ||= line?.verdict === 'wrong' && !side;
    }
    ringed ||= afterRing;
    return { check, answer };
  });
  return { last: checked.at(-1), result: summarised(lines, checked) };
}

function summarised(lines: LineCheck[], checked: readonly (CheckedSection | undefined)[]): WorkingCheck {
  const worked = checked.filter((one) => one?.check.section.lines.length !== 0);
  const parts = worked.map((one) => ({
    ...(one?.check.setUp.label && { label: one.check.setUp.label }),
    answer: one?.answer ?? 'unconfirmed',
  }));
  const starts = worked.map((one) =>
    one?.check.findings.find(
      ({ claim, opens, standing }) =>
        claim &&
        !claim.assumed &&
        !(opens && standing) &&
        (standing !== 'provisional' ||
          one.check.findings.length === 1 ||
          claim.readings[0].parts[0].sides.some((side) => side.op !== 'number')),
    ),
  );
  const differs = (first: Finding | undefined): boolean =>
    first?.outcome.verdict === 'wrong' &&
    !first.sound &&
    !first.outcome.within &&
    (first.against?.source ?? 'problem') === 'problem';
  const firstWrong = lines.findIndex(({ verdict }) => verdict === 'wrong');
  const isLeft = worked.some((one) => one?.check.setUp.partCount && one.check.setUp.partCount > parts.length);
  const answer = (['wrong', 'unfinished', 'unconfirmed'] as const).find((state) =>
    parts.some((part) => part.answer === state),
  );
  return {
    lines,
    ...(firstWrong >= 0 && { firstWrong }),
    start: starts.some(differs)
      ? 'differs'
      : starts.length > 0 &&
          starts.every((first) => first?.traced || (first?.sound && first.against?.source === 'problem'))
        ? 'matches'
        : 'unchecked',
    answer: answer ?? (parts.length === 0 ? 'unconfirmed' : isLeft ? 'unfinished' : 'right'),
    parts,
    assumed: [
      ...new Set(
        worked.flatMap((one) => (one && inLineBudget(() => assumptionsOf(one.check.setUp.context))) ?? []),
      ),
    ],
  };
}

/** Judges each line of working by calculation. A line is wrong only with a counterexample, in every plausible reading. */
export function checkWorking(working: Working): WorkingCheck {
  return (
    withinBudget(MATHS_LIMITS.workPerCall, () => followWorking(working).result) ??
    summarised(
      working.lines.map(() => ({ verdict: 'unchecked' })),
      [],
    )
  );
}
