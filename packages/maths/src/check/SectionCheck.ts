import { isWordy } from '../context/story';
import { hasOp, isConstant, literalOf, mentions, variablesOf, within, type Expr } from '../expr/tree';
import { MATHS_LIMITS, withinBudget } from '../limits';
import type { Evidence } from '../numeric/evidence';
import { UNCHECKED, type Outcome } from '../numeric/outcome';
import { readLine, type Claim } from '../read/line';
import { derivativeNamed } from '../read/notation';
import { lastSide, subjectOf, unknownsOf } from '../read/statement';
import { Chain, type Entry, type Judgement, type Standing } from '../steps/chain';
import { judgeClaim } from '../steps/judgeClaim';
import { startChain } from '../steps/startChain';
import type { Said } from '../topics/core/model';
import { isExcused, restsOnReading } from './excuses';
import { judgeAgainstProblem, reconcile, type Reconciled } from './reconcile';
import type { Section, SectionLine } from './sections';
import type { SetUp } from './setUp';

/** All that was found out about one claim. */
export interface Finding extends Said {
  outcome: Outcome;
  against?: Entry;
  opens?: boolean;
  standing?: Standing;
  /** It is wrong, or comes from a line that is. */
  tainted?: boolean;
  /** It is not true of the problem, though no ring says so. */
  untrue?: boolean;
  refutation?: Evidence;
  /** The problem's own solutions, or its formulas, bear it out. */
  isTrue?: boolean;
}

export const inLineBudget = <T>(job: () => T): T | undefined => withinBudget(MATHS_LIMITS.workPerLine, job);

const ABBREVIATIONS = /^[uvw]$/;

/** Goes through the working on one problem or part, a claim at a time. */
export class SectionCheck {
  readonly chain: Chain;
  readonly findings: Finding[] = [];
  private readonly read = new Map<number, Claim[] | undefined>();
  private readonly abbreviations = new Set<string>();

  constructor(
    readonly section: Section,
    readonly setUp: SetUp,
    /** A line that this part may depend on has been ringed. */
    public afterRing: boolean,
  ) {
    this.chain = startChain(
      setUp.context,
      setUp.model.targets.flatMap(({ start }) => start ?? []),
      !setUp.model.unsure,
    );
  }

  run(): this {
    this.section.lines.forEach((line, at) => this.checkLine(line, at));
    return this;
  }

  /** A wordy problem may have been misread, until a line of the working agrees with the reading. */
  get mayBeMisread(): boolean {
    const { context, model, keyed } = this.setUp;
    // The units tell which quantity is which.
    if (keyed || model.topic === 'quantities') return false;
    return isWordy(context.prose) && !this.findings.some(({ isTrue }) => isTrue);
  }

  private claimsAt(at: number): Claim[] | undefined {
    const written = this.section.lines[at]?.written;
    if (written && !this.read.has(at))
      this.read.set(
        at,
        inLineBudget(() => readLine(written, this.chain.notation)),
      );
    return this.read.get(at);
  }

  private checkLine({ index, side, text, written }: SectionLine, at: number): void {
    const { chain, section } = this;
    const claims = this.claimsAt(at);
    const hasRelation = !written?.text || /[=<>≈≤≥]|\\(?:[lg]e|approx)/.test(written.text);
    if (!claims && !side && hasRelation) chain.loosen();
    if (!claims?.length && !side) {
      const said = { line: index, text, traced: false, sound: false, partial: false, leeway: {} };
      this.findings.push({ ...said, outcome: UNCHECKED, untrue: !claims && hasRelation ? undefined : false });
    }
    const later = section.lines
      .slice(at + 1, at + MATHS_LIMITS.reach)
      .flatMap((line, ahead) => (line.side ? [] : (this.claimsAt(at + 1 + ahead) ?? [])));
    const runsOn =
      /^=/.test(written?.text ?? '') && /^[+-][^=>]*$/.test(section.lines[at + 1]?.written?.text ?? '');
    const own = side ? chain.aside() : chain;
    claims?.forEach((claim, position) => {
      own.upcoming = [...claims.slice(position + 1), ...(side ? [] : later)].slice(0, MATHS_LIMITS.reach);
      this.checkClaim(runsOn ? { ...claim, unsure: true } : claim, index, text, own);
    });
    if (side) inLineBudget(() => own.recent('equation').forEach((entry) => chain.definitions.learn(entry)));
  }

  private step(claim: Claim, chain: Chain): Judgement {
    const judged = claim.tending
      ? { outcome: UNCHECKED, opens: true }
      : inLineBudget(() => judgeClaim(claim, chain));
    if (!judged) chain.loosen();
    const { outcome = UNCHECKED, against, keep } = judged ?? {};
    return outcome.verdict === 'wrong' && isExcused(outcome, claim, against, chain.problem)
      ? { outcome: UNCHECKED, opens: true, keep }
      : { ...judged, outcome };
  }

  /** "Let u = x² + 1" gives the problem's scenes a name, and claims nothing. */
  private abbreviates({ readings: [{ parts }], assumed }: Claim): boolean {
    const { scenes } = this.setUp.model;
    const { name = '', value } =
      (parts.length === 1 && parts[0].sides[0].op === 'symbol' && subjectOf(parts[0])) || {};
    const isKnown = (letter: string): boolean =>
      scenes.some(
        ({ formulas, cases }) =>
          formulas.has(letter) || formulas.variable === letter || cases?.[0]?.has(letter),
      );
    const isNew =
      (!isKnown(name) || this.abbreviations.has(name)) && !derivativeNamed(name) && !name.startsWith('d ');
    if (
      !value ||
      !isNew ||
      isConstant(value) ||
      !(assumed || ABBREVIATIONS.test(name)) ||
      hasOp(value, 'integral')
    )
      return false;
    if (
      !variablesOf(value).every(isKnown) ||
      mentions(value, name) ||
      this.chain.problem.notation.variables.size === 0
    )
      return false;
    if (this.abbreviations.has(name) && !assumed && name !== 'u') return false;
    for (const { formulas } of scenes) formulas.define(name, value);
    this.abbreviations.add(name);
    return true;
  }

  /** Whether the letters that a step puts in for, or takes out, got their values from lines that are right. */
  private usesOnlyTraced(claim: Claim, against: Entry, chain: Chain): boolean {
    const [was, is] = [unknownsOf(against.readings[0]), unknownsOf(claim.readings[0])];
    const unshared = [...was, ...is].filter((name) => !was.includes(name) || !is.includes(name));
    return chain
      .recent('equation')
      .every(
        (entry) =>
          entry.standing !== undefined ||
          entry === against ||
          !(
            entry.given
              ? unknownsOf(entry.readings[0])
              : entry.readings[0].parts.map((part) => subjectOf(part)?.name ?? '')
          ).some((name) => unshared.includes(name) || (entry.given && within([name], is))),
      );
  }

  private standingOf(
    claim: Claim,
    { outcome, against, truth, opens }: Reconciled,
    chain: Chain,
  ): Standing | undefined {
    if (
      outcome.verdict !== 'follows' ||
      truth === 'false' ||
      chain !== this.chain ||
      chain.problem.otherAlgebra
    )
      return undefined;
    const isPartial = outcome.partial || truth === 'partial' || claim.assumed || claim.besideUnread;
    if (truth) return isPartial ? 'provisional' : 'traced';
    if (!against) return opens ? undefined : 'provisional';
    const standing = this.usesOnlyTraced(claim, against, chain) ? against.standing : undefined;
    return standing && isPartial ? 'provisional' : standing;
  }

  private checkClaim(claim: Claim, index: number, text: string, chain: Chain): void {
    const { model } = this.setUp;
    const step = this.step(claim, chain);
    const [statement] = claim.readings;
    const carriesOn = statement.lead !== undefined || claim.tending;
    const isBareStep = statement.parts[0].sides.length === 1 && step.against !== undefined;
    const head: Expr | undefined = carriesOn
      ? (step.against ?? chain.recent('equation', 'expression')[0])?.head
      : isBareStep
        ? step.against?.head
        : undefined;
    const leeway = chain.leewayFor(claim);
    const truth =
      chain === this.chain ? inLineBudget(() => judgeAgainstProblem(claim, head, model, leeway)) : undefined;
    const isUnproven = truth?.verdict === 'wrong' && restsOnReading(truth) && this.mayBeMisread;
    const found = reconcile(claim, step, truth, model, this.afterRing || isUnproven);
    const isAbbreviation =
      found.outcome.verdict !== 'wrong' && !found.truth && inLineBudget(() => this.abbreviates(claim));
    const { outcome, against, opens, keep } = found;
    const standing = isAbbreviation ? 'traced' : inLineBudget(() => this.standingOf(claim, found, chain));
    const follows = outcome.verdict === 'follows';
    const tainted =
      outcome.verdict === 'wrong' || against?.tainted || (this.afterRing && found.truth === 'false');
    const partial =
      Boolean(
        step.outcome.verdict === 'follows'
          ? step.outcome.partial
          : step.outcome.verdict === 'unchecked' && step.outcome.note === 'one case',
      ) || Boolean(against?.partial || against?.branch);
    if (keep) {
      const restatesProblem =
        follows && against?.source === 'problem' && !against.differentiated && against.kind === 'equation';
      const entry: Entry = {
        ...keep,
        source: index,
        written: statement,
        head: head ?? statement.parts[0].sides[0],
        given: (!against && !(found.truth && follows)) || (restatesProblem && !chain.problem.direct),
        binding: !claim.unsure,
        assumed: claim.assumed,
        standing,
        tainted,
        parent: against,
        partial: follows && outcome.partial,
        branch: partial,
      };
      inLineBudget(() => chain.add(entry));
    }
    const result = lastSide(statement.parts[0]);
    // A result that could not be checked may have been rounded too.
    const mayBeRounded =
      outcome.verdict === 'unchecked' &&
      chain.problem.measured &&
      /\.\d/.test(literalOf(result)?.digits ?? '') &&
      !chain.problem.numbers.has(literalOf(result)?.value ?? 0);
    if ((follows && outcome.rounded) || mayBeRounded) chain.noteRounding(result);
    this.afterRing ||= outcome.verdict === 'wrong' && chain === this.chain;
    const traced =
      standing === 'traced' || (standing === 'provisional' && Boolean(found.truth ?? against?.standing));
    const said = {
      line: index,
      text,
      claim: chain === this.chain ? claim : undefined,
      head,
      leeway,
      partial,
      traced,
      sound: follows && !opens,
    };
    this.findings.push({
      ...said,
      outcome,
      against,
      opens,
      standing,
      tainted,
      untrue:
        found.truth === 'false' &&
        !claim.assumed &&
        !claim.rejecting &&
        !isCleared(step) &&
        !(truth?.verdict === 'wrong' && truth.unlessRedeemed),
      refutation: found.refutation,
      isTrue: found.truth === 'whole' || found.truth === 'partial',
    });
  }
}

const isCleared = ({ outcome, opens }: Judgement): boolean =>
  (outcome.verdict === 'follows' && !opens) || Boolean(outcome.verdict === 'unchecked' && outcome.excused);
