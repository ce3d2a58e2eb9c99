import { reworded, UNCHECKED } from '../compare/outcome';
import { MATHS_LIMITS, withinBudget } from '../limits';
import { notationFor, readLine, type Claim } from '../read/line';
import { readProblemText } from '../read/problem';
import { Chain, type Entry, type Judgement, type Source } from './chain';
import { checkFinalAnswer, type AnswerState } from './finalAnswer';
import { judgeClaim } from './judgeClaim';
import { sectionsOf, type Section, type Working } from './sections';
import { startChain } from './startChain';

export interface LineCheck {
  /** `carried` follows from an earlier line that is wrong or carried. */
  verdict: 'follows' | 'wrong' | 'carried' | 'unchecked';
  /** It starts something new, so there was nothing to check it against. */
  opens?: true;
  /** The index of the line that it was compared with. Absent when it is right or wrong by itself. */
  against?: Source;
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
  /** The last line against the problem, or against the first line where the start is unchecked. */
  answer: AnswerState;
}

const inLineBudget = <T>(job: () => T): T | undefined => withinBudget(MATHS_LIMITS.workPerLine, job);

function nameOf(against: Entry, index: number): string {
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

/** Judges a claim, and adds it to the chain for later ones. */
function checkClaim(claim: Claim, index: number, chain: Chain): LineCheck {
  const judged = inLineBudget(() => judgeClaim(claim, chain));
  if (!judged) chain.loosen();
  let judgement: Judgement = judged ?? { outcome: UNCHECKED };
  const unproven = claim.unsure || chain.problem.otherAlgebra || judgement.against?.binding === false;
  if (judgement.outcome.verdict === 'wrong' && unproven)
    judgement = { outcome: UNCHECKED, opens: true, keep: judgement.keep };
  const { outcome, against, opens, keep } = judgement;
  const follows = outcome.verdict === 'follows';
  if (keep) {
    const restatesProblem =
      follows && against?.source === 'problem' && !against.differentiated && against.kind === 'equation';
    const entry: Entry = {
      ...keep,
      source: index,
      written: claim.readings[0],
      given: !against || (restatesProblem && !chain.problem.direct),
      binding: !claim.unsure,
      assumed: claim.assumed,
      confirmed: follows,
      tainted: outcome.verdict === 'wrong' || against?.tainted,
      parent: against,
      partial: follows && outcome.partial,
    };
    inLineBudget(() => chain.add(entry));
  }
  chain.rounded ||= follows && outcome.rounded === true;
  const worded = reworded(outcome, against ? nameOf(against, index) : 'the line above');
  return {
    verdict: follows && against?.tainted ? 'carried' : outcome.verdict,
    ...(opens && { opens }),
    ...(against && against.source !== index && { against: against.source }),
    ...(worded.verdict === 'wrong'
      ? { counterexample: worded.counterexample }
      : worded.note && { note: worded.note }),
  };
}

const PRECEDENCE = ['wrong', 'unchecked', 'carried', 'follows'];

/** A line with several claims is as good as its worst, leaving aside any that only state something new. */
function merged(checks: LineCheck[]): LineCheck {
  const judged = checks
    .filter(({ opens }) => !opens)
    .sort((a, b) => PRECEDENCE.indexOf(a.verdict) - PRECEDENCE.indexOf(b.verdict));
  return judged[0] ?? checks[0] ?? { verdict: 'unchecked' };
}

function checkSection(section: Section, checks: LineCheck[]): Chain | undefined {
  const chain = withinBudget(2 * MATHS_LIMITS.workPerLine, () => {
    const problem = readProblemText(section.problem);
    const notation = notationFor([...problem.maths, ...section.lines.map(({ written }) => written)]);
    const calculus = {
      hasCalculus: notation.hasCalculus || problem.task === 'differentiate',
      hasIntegrals: notation.hasIntegrals || problem.task === 'integrate',
    };
    return startChain(problem, { ...notation, ...calculus }, problem.direct && !section.laterPart);
  });
  if (!chain) return undefined;
  const read = new Map<number, Claim[] | undefined>();
  const claimsAt = (at: number): Claim[] | undefined => {
    const written = section.lines[at]?.written;
    if (written && !read.has(at))
      read.set(
        at,
        inLineBudget(() => readLine(written, chain.notation)),
      );
    return read.get(at);
  };
  section.lines.forEach(({ index, side, written }, at) => {
    const claims = claimsAt(at);
    if (!claims && !side && (!written || /[=<>≈≤≥]|\\(?:[lg]e|approx)/.test(written.text) || !written.text))
      chain.loosen();
    const later = section.lines
      .slice(at + 1, at + MATHS_LIMITS.reach)
      .flatMap((line, ahead) => (line.side ? [] : (claimsAt(at + 1 + ahead) ?? [])));
    const next = section.lines[at + 1]?.written?.latex[0] ?? '';
    const runsOn = /^=/.test(written?.text ?? '') && /^[+-][^=]*$/.test(next);
    const own = side ? new Chain({ ...chain.problem, direct: false }, chain.notation) : chain;
    own.rounded = chain.rounded;
    checks[index] = merged(
      (claims ?? []).map((claim, position, all) => {
        own.upcoming = [...all.slice(position + 1), ...(side ? [] : later)].slice(0, MATHS_LIMITS.reach);
        return checkClaim(runsOn ? { ...claim, unsure: true } : claim, index, own);
      }),
    );
    if (side) inLineBudget(() => own.recent('equation').forEach((entry) => chain.definitions.learn(entry)));
  });
  return chain;
}

/** The verdicts, and the chain of the last part for the tutor to go on from. Call it within a budget. */
export function followWorking(working: Working): { check: WorkingCheck; chain?: Chain } {
  const lines = working.lines.map((): LineCheck => ({ verdict: 'unchecked' }));
  const chains = sectionsOf(working).map((section) => checkSection(section, lines));
  const chain = chains.at(-1);
  const final = chain && inLineBudget(() => checkFinalAnswer(chain));
  const lastLine = lines[Number(chain?.recent()[0]?.source)];
  if (final?.note && lastLine && lastLine.verdict !== 'wrong') lastLine.note = final.note;
  const firstWrong = lines.findIndex(({ verdict }) => verdict === 'wrong');
  const starts = chains.map((one) =>
    one?.entries.find(({ source, aside }) => source !== 'problem' && !aside),
  );
  const fromProblem = (entry: Entry | undefined): boolean =>
    entry?.parent?.source === 'problem' && entry.parent.binding;
  const start = starts.some((entry) => fromProblem(entry) && entry?.tainted)
    ? 'differs'
    : starts.every((entry) => entry?.parent?.source === 'problem' && entry.confirmed)
      ? 'matches'
      : 'unchecked';
  return {
    chain,
    check: { lines, ...(firstWrong >= 0 && { firstWrong }), start, answer: final?.state ?? 'unchecked' },
  };
}

/** Judges each line of working by calculation. A line is wrong only with a counterexample, in every plausible reading. */
export function checkWorking(working: Working): WorkingCheck {
  return (
    withinBudget(MATHS_LIMITS.workPerCall, () => followWorking(working).check) ?? {
      lines: working.lines.map(() => ({ verdict: 'unchecked' })),
      start: 'unchecked',
      answer: 'unchecked',
    }
  );
}
