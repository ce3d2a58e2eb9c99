import {
  boundariesOf,
  compareInequalities,
  isSolvedInequality,
  testValues,
  truthOf,
} from '../numeric/inequalities';
import { excused, UNCHECKED, type Outcome } from '../numeric/outcome';
import { genericPoints } from '../numeric/samples';
import { near } from '../expr/evaluate';
import { distinct } from '../expr/roots';
import { isPlainValue, sameNames } from '../expr/tree';
import type { Claim } from '../read/line';
import {
  isInequality,
  named,
  sidesOf,
  subjectOf,
  unknownsOf,
  UNNAMED,
  type Statement,
} from '../read/statement';
import { acrossReadings, againstEntries, type Chain, type Entry, type Judgement } from './chain';

/** An innocent reason why two inequalities in one variable differ. */
function excuseFor(
  entry: Entry,
  before: Statement,
  after: Statement,
  variable: string,
  chain: Chain,
): Outcome | undefined {
  const edgesOf = (statement: Statement): number[] => boundariesOf(statement, { variable });
  const among = (edge: number, edges: number[]): boolean => edges.some((other) => near(edge, other));
  const [was, is] = [edgesOf(before), edgesOf(after)];
  const neighbours = [
    ...chain.upcoming,
    ...chain
      .recent('inequality')
      .filter((other) => other !== entry && !(other.assumed && other.source === 'problem')),
  ]
    .map(({ readings }) => readings[0])
    .filter((other) => isInequality(other) && sameNames(unknownsOf(other), [variable]));
  const isOtherCase = (other: Statement): boolean => {
    const edges = edgesOf(other);
    return edges.length > 0 && edges.every((edge) => among(edge, was) && !among(edge, is));
  };
  if (is.length > 0 && is.every((edge) => among(edge, was)) && neighbours.some(isOtherCase))
    return excused('one case');

  const givens = chain
    .recent('inequality')
    .filter(({ given, readings }) => given && sameNames(unknownsOf(readings[0]), [variable]));
  const combined = (joiner: 'and' | 'or', value: number): boolean =>
    givens[joiner === 'and' ? 'every' : 'some'](({ readings }) =>
      truthOf(readings[0], { [variable]: value }),
    );
  const values = testValues(distinct([...is, ...givens.flatMap(({ readings }) => edgesOf(readings[0]))]));
  const agrees = (joiner: 'and' | 'or'): boolean =>
    values.every((value) => combined(joiner, value) === Boolean(truthOf(after, { [variable]: value })));
  if (givens.length > 1 && (agrees('and') || agrees('or'))) return { verdict: 'follows' };

  const counts =
    variable === 'n' ||
    (!chain.problem.direct && chain.problem.prose.length > 40) ||
    /integer|whole/i.test(chain.problem.prose);
  const integers = [...was, ...is].flatMap((edge) => [-1, 0, 1].map((offset) => Math.round(edge) + offset));
  const sameIntegers = integers.every(
    (value) => truthOf(before, { [variable]: value }) === truthOf(after, { [variable]: value }),
  );
  if (counts && sameIntegers && is.every(Number.isInteger)) return excused('whole numbers only');
  const positives = testValues(distinct([0, ...was, ...is])).filter((value) => value > 0);
  const samePositives = positives.every(
    (value) => truthOf(before, { [variable]: value }) === truthOf(after, { [variable]: value }),
  );
  return chain.problem.physical && samePositives ? excused('positive only') : undefined;
}

export function judgeInequality(claim: Claim, chain: Chain): Judgement {
  const judgement = againstEntries(chain.recent('inequality'), (entry) =>
    acrossReadings(entry.readings, claim.readings, (before, reading) => {
      const [variable = '', ...others] = unknownsOf(before);
      const after = named(reading, variable);
      if (entry.assumed || !sameNames(unknownsOf(after), [variable, ...others])) return undefined;
      const point =
        others.length > 0 ? Object.fromEntries(others.map((name, at) => [name, 2 + at])) : undefined;
      const outcome = compareInequalities(before, after, { variable, point }, chain.leewayFor(claim));
      if (others.length === 0)
        return (outcome.verdict === 'wrong' && excuseFor(entry, before, after, variable, chain)) || outcome;
      return outcome.verdict === 'follows'
        ? compareInequalities(
            before,
            after,
            { variable, point: genericPoints(others)[0] },
            chain.leewayFor(claim),
          )
        : outcome;
    }),
  );
  const opens: Judgement = { outcome: UNCHECKED, opens: true };
  if (!judgement?.against || judgement.outcome.verdict !== 'wrong') return judgement ?? opens;
  const [before, after] = [judgement.against.readings[0], claim.readings[0]];
  const startsAfresh =
    isSolvedInequality(before) &&
    (!isSolvedInequality(after) ||
      (judgement.against.given &&
        !sidesOf(after).some((side) => side.op === 'symbol' && side.name === UNNAMED)));
  const isFinished = sidesOf(before).every((side) => side.op === 'symbol' || isPlainValue(side));
  const isRegion =
    unknownsOf(after).length > 1 &&
    judgement.against.given &&
    !judgement.against.parent &&
    !subjectOf(after.parts[0]);
  return claim.assumed || claim.numbered || (startsAfresh && isFinished) || isRegion ? opens : judgement;
}
