import { evaluate, near } from '../../expr/evaluate';
import { isVector } from '../../expr/matrices';
import { isComplex, isConstant, keyOf, symbol, type Expr } from '../../expr/tree';
import type { Case } from '../../numeric/solveAll';
import { isIdentity } from '../../numeric/values';
import { equation, lastSide, statementOf, subjectOf, type Part } from '../../read/statement';
import type { Assessment, Said, Target } from './model';
import { matches } from './scenes';
import { assertionsIn, follows, isWorkedOut, OPEN, together, type Claimed } from './targets';

interface Stated {
  said: Claimed;
  part: Part;
  /** The value in each reading. */
  values: Expr[];
}

/** The values that the working gives a letter, directly or as a coordinate. */
function valuesGiven(
  working: readonly Said[],
  letter: string,
  { axes = [], anyName }: SolutionOptions,
): Stated[] {
  const alone = axes.length < 2;
  const valueIn = (part: Part, head: Expr | undefined, isLast: boolean): Expr | undefined => {
    const value = lastSide(part);
    if (isVector(value) && value.args.length === axes.length && axes.length > 1)
      return value.args[axes.indexOf(letter)];
    const subject = subjectOf(head ? equation(head, value) : part);
    const isBare =
      (part.relations.length === 0 ? !head : subject?.name.startsWith('\\text{')) &&
      alone &&
      (isLast || /root|solution|factor/.test(subject?.name ?? ''));
    const isOwn =
      (anyName && subject && isComplex(subject.value)) ||
      subject?.name === letter ||
      subject?.name.replace(/_\d+$/, '') === letter;
    return isBare
      ? value
      : isOwn && !part.relations.some((relation) => relation !== '=' && relation !== '\\approx')
        ? subject?.value
        : undefined;
  };
  const assertions = working.filter((said): said is Claimed =>
    Boolean(said.claim && !said.claim.checking && (!said.claim.assumed || said.traced || said.partial)),
  );
  return assertions.flatMap((said) =>
    said.claim.readings[0].parts.flatMap((part, at) => {
      const values = said.claim.readings.flatMap(
        ({ parts }) => (parts[at] && valueIn(parts[at], said.head, said === assertions.at(-1))) ?? [],
      );
      return values[0] && isConstant(values[0]) ? [{ said, part, values }] : [];
    }),
  );
}

export interface SolutionOptions {
  /** The letters that a tuple lists, in order. */
  axes?: readonly string[];
  /** It is sure that every solution is asked for, and that no other can be. */
  certain?: boolean;
  /** Roots that the problem gives, which need not be repeated. */
  known?: readonly Expr[];
  /** The problem names no letter, so the working may use any. */
  anyName?: boolean;
}

function assessLetter(
  working: readonly Said[],
  letter: string,
  roots: readonly Expr[],
  options: SolutionOptions,
): Assessment {
  const stated = valuesGiven(working, letter, options);
  const kept = stated.filter(({ part }) => !part.rejected);
  const last = kept.at(-1)?.said;
  const isRoot = ({ said, values }: Stated, root: Expr): boolean =>
    values.some((value) => follows(matches(root, value, said.leeway)));
  const fits = (one: Stated): boolean => roots.some((root) => isRoot(one, root));
  const isSame = (a: Stated, b: Stated): boolean =>
    near(evaluate(a.values[0] as Expr), evaluate(b.values[0] as Expr), 0.01) ||
    keyOf(a.values[0] as Expr) === keyOf(b.values[0] as Expr);
  if (
    roots.every(isComplex) &&
    working.some(({ text }) =>
      /no (?:real )?(?:solution|root)|inconsistent|∅|\\(?:emptyset|varnothing)/i.test(text),
    )
  )
    return { state: 'met', by: working.slice(-1) };
  if (!last) return OPEN;
  const final = kept.filter(({ said }) => said.line === last.line);
  // A line that repeats some of an earlier list takes its place.
  const superseded = (one: Stated): boolean =>
    one.said.line < last.line &&
    kept.some((other) => other.said.line === one.said.line && final.some((own) => isSame(own, other)));
  const { from = -Infinity, to = Infinity } = last.leeway.domains?.[letter] ?? {};
  const isOutside = ({ values: [value] }: Stated): boolean =>
    value !== undefined && (evaluate(value) < from || evaluate(value) > to);
  const isDismissed = (one: Stated): boolean =>
    (one.said.line < last.line && (isOutside(one) || final.every(({ part }) => isVector(lastSide(part))))) ||
    stated.some((other) => other.part.rejected && isSame(one, other)) ||
    (one.said !== last &&
      one.said.line <= last.line &&
      (last.claim.rejecting ||
        last.claim.concluding ||
        (one.said.line === last.line &&
          kept.some(
            (other) => other.said === last && kept.some((own) => own.said === one.said && isSame(own, other)),
          )))) ||
    working.some(
      ({ line, claim, text }) =>
        line >= one.said.line &&
        (claim ? claim.rejecting && line > one.said.line : /reject|extraneous|not valid|invalid/i.test(text)),
    );
  const standing = kept.filter((one) => !superseded(one) && (fits(one) || !isDismissed(one)));
  const stray = standing.findLast((one) => !fits(one));
  const isLastLine = !assertionsIn(working).some(({ line }) => line > last.line);
  const isSure = options.certain && isLastLine && !last.claim.unsure;
  if (stray) {
    const isWrong = stray.values.every((value) =>
      roots.every((root) => matches(root, value, stray.said.leeway).verdict === 'wrong'),
    );
    if (
      !isWrong ||
      (stray.said.line < last.line && roots.every((root) => standing.some((one) => isRoot(one, root))))
    )
      return OPEN;
    const value = evaluate(stray.values[0] as Expr);
    const evidence = Number.isNaN(value)
      ? ({ rule: 'does not fit', subject: 'the problem' } as const)
      : ({ rule: 'excluded value', variable: letter, value } as const);
    const isCandidateList = standing.some(fits) && !last.claim.concluding && !isSimplifiedList(final);
    return isCandidateList
      ? { state: 'open', note: 'try each value' }
      : {
          state: 'missed',
          by: stray.said,
          evidence: isSure && stray.said.line === last.line ? evidence : undefined,
        };
  }
  const wanted = roots.filter((root) => !options.known?.some((one) => isIdentity(one, root)));
  if (wanted.some((root) => !standing.some((one) => isRoot(one, root))))
    return isSure && !last.partial && standing.length > 0
      ? { state: 'missed', by: last, evidence: { rule: 'incomplete answer' } }
      : OPEN;
  const isTidy = wanted.every((root) =>
    standing.some(
      (one) =>
        isRoot(one, root) && (isWorkedOut(one.values[0] as Expr) || !Number.isInteger(12 * evaluate(root))),
    ),
  );
  return isTidy
    ? { state: 'met', by: stated.filter((one) => fits(one) || one.part.rejected).map(({ said }) => said) }
    : OPEN;
}

const isSimplifiedList = (list: readonly Stated[]): boolean =>
  list.every(({ values }) => values.some(isWorkedOut));

/** Every value of each letter, and no others. */
export function solutionsTarget(
  letters: readonly string[],
  cases: readonly Case[],
  options: SolutionOptions = {},
): Target {
  const rootsOf = (letter: string): Expr[] => [
    ...new Map(cases.flatMap((one) => one.get(letter) ?? []).map((root) => [keyOf(root), root])).values(),
  ];
  const partsOf = (one: Case): Part[] =>
    letters.map((letter) => equation(symbol(letter), one.get(letter) ?? symbol(letter)));
  const [first, ...others] = cases.flatMap(partsOf);
  const mispaired = (said: Claimed): boolean =>
    said.claim.readings[0].parts
      .map(lastSide)
      .some(
        (point) =>
          isVector(point) &&
          isConstant(point) &&
          point.args.length === options.axes?.length &&
          !cases.some((one) =>
            point.args.every(
              (entry, at) =>
                matches(one.get(options.axes?.[at] ?? '') ?? entry, entry, said.leeway).verdict !== 'wrong',
            ),
          ),
      );
  return {
    key: !first
      ? undefined
      : letters.length === 1
        ? [{ parts: [first, ...others], joiner: 'or' }]
        : cases.flatMap(partsOf).map(statementOf),
    assess(working) {
      const each = letters.map((letter) =>
        assessLetter(working, letter, rootsOf(letter), { axes: letters, ...options }),
      );
      const pair = assertionsIn(working).slice(-1).find(mispaired);
      if (pair)
        return {
          state: 'missed',
          by: pair,
          evidence: options.certain ? { rule: 'does not fit', subject: 'the problem' } : undefined,
        };
      return together(each);
    },
  };
}
