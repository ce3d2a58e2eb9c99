import { evaluate } from '../../expr/evaluate';
import { rootsOf, turnOf } from '../../expr/roots';
import { variablesOf, type Expr } from '../../expr/tree';
import { subjectOf } from '../../read/statement';
import type { Assessment, Said, Target } from '../core/model';
import { assertionsIn, OPEN } from '../core/targets';

const COUNTERS = ['n', 'k', 'm'];
const TURNS_COMPARED = 2;

/** `x = π/6 + 2πn` and its like, which together must give every root over a few turns and nothing else. */
export function generalSolutionTarget(residual: Expr, variable: string): Target {
  const turn = turnOf(residual, variable);
  const range = { from: 0.013 * turn, to: (TURNS_COMPARED + 0.013) * turn };
  const inRange = (x: number): boolean => x > range.from && x < range.to;
  const assess = (working: readonly Said[]): Assessment => {
    const families = assertionsIn(working).flatMap((said) =>
      said.claim.readings[0].parts.flatMap((part) => {
        const { name, value } = subjectOf(part) ?? {};
        const [counter = '', other] = value ? variablesOf(value) : [];
        if (name !== variable || !value || other || !COUNTERS.includes(counter)) return [];
        const members = Array.from({ length: 61 }, (_, at) => evaluate(value, { [counter]: at - 30 }));
        return [{ said, members: members.filter(inRange) }];
      }),
    );
    const last = families.at(-1)?.said;
    if (!last) return OPEN;
    const roots = rootsOf(residual, variable, {}, range).filter(inRange);
    const isAmong = (x: number, others: readonly number[]): boolean =>
      others.some((other) => Math.abs(other - x) < turn / 500);
    const stray = families.find(({ members }) => members.some((x) => !isAmong(x, roots)));
    const given = families.flatMap(({ members }) => members);
    if (!stray && roots.every((root) => isAmong(root, given)))
      return { state: 'met', by: families.map(({ said }) => said) };
    if (last !== assertionsIn(working).at(-1)) return OPEN;
    return stray
      ? { state: 'missed', by: stray.said, evidence: { rule: 'does not fit', subject: 'the problem' } }
      : { state: 'missed', by: last, evidence: { rule: 'incomplete answer' } };
  };
  return { assess };
}
