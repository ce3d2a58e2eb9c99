import type { Context } from '../context/context';
import { contains, isConstant } from '../expr/tree';
import { FOLLOWS, UNCHECKED, wrong } from '../numeric/outcome';
import { sidesOf } from '../read/statement';
import type { Finding } from './SectionCheck';

/** Such a problem has cases that lead nowhere, and following one of them is no slip. */
const hasDeadEnds = ({ stated }: Context): boolean =>
  stated.some(({ statement }) =>
    sidesOf(statement).some((side) =>
      contains(side, (part) => ['abs', 'root', 'ln', 'log'].includes(part.op) && !isConstant(part)),
    ),
  );

/**
 * A line that is false of the problem may be one case of several, so it is not ringed when it is met. If the working
 * never comes back from it before a ring, that line is where it went wrong.
 */
export function moveRingToFirstSlip(findings: readonly Finding[], context: Context): void {
  const ring = findings.findIndex(({ outcome, claim }) => outcome.verdict === 'wrong' && claim);
  const ringed = findings[ring];
  if (ringed?.outcome.verdict !== 'wrong') return;
  const { blames, evidence } = ringed.outcome;
  const blamed = findings.find(({ claim }) => blames && claim === blames);
  if (!blamed && (hasDeadEnds(context) || context.doubtful)) return;
  const from = findings.slice(0, ring).findLastIndex(({ isTrue }) => isTrue) + 1;
  const slip = blamed ?? findings.slice(from, ring).find(({ refutation }) => refutation);
  if (!slip || slip.line === ringed.line) return;
  Object.assign(slip, {
    outcome: wrong((!blamed && slip.refutation) || evidence),
    against: undefined,
    opens: false,
  });
  if (ringed.refutation || ringed.sound) ringed.outcome = ringed.sound ? FOLLOWS : UNCHECKED;
  for (const later of findings.slice(findings.indexOf(slip), ring + 1)) later.tainted = true;
}
