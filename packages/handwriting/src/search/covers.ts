import type { Group } from '../geometry/groups';
import { byScore } from './byScore';

/** A way to part a line's strokes into symbols. */
export interface Cover {
  /** Positions among the groups given. */
  members: number[];
  score: number;
}

interface Start {
  score: number;
  member: number;
  before?: Start;
  /** Strokes past the first free one that members have already taken. */
  ahead: number[];
}

const BEAM = 12;

/** The choices of groups that take in each stroke once, best first by the sum of their scores. */
export function* bestCovers(
  groups: readonly Group[],
  scores: readonly number[],
  strokes: number,
): Generator<void, Cover[]> {
  const startingAt = Array.from({ length: strokes }, (): number[] => []);
  groups.forEach((group, index) => startingAt[group.strokes[0]!]!.push(index));
  const reaching = Array.from({ length: strokes + 1 }, (): Start[] => []);
  reaching[0]!.push({ score: 0, member: -1, ahead: [] });

  for (let stroke = 0; stroke < strokes; stroke++) {
    for (const before of fittest(reaching[stroke]!)) {
      for (const member of startingAt[stroke]!) {
        const own = groups[member]!.strokes;
        if (before.ahead.length > 0 && own.some((taken) => before.ahead.includes(taken))) continue;
        const taken = before.ahead.length > 0 ? [...before.ahead, ...own].sort((a, b) => a - b) : own;
        let passed = 0;
        while (taken[passed] === stroke + passed) passed++;
        reaching[stroke + passed]!.push({
          score: before.score + scores[member]!,
          member,
          before,
          ahead: taken.slice(passed),
        });
      }
    }
    yield;
  }
  return fittest(reaching[strokes]!).map((end) => {
    const members: number[] = [];
    for (let at = end; at.before; at = at.before) members.unshift(at.member);
    return { members, score: end.score };
  });
}

/** The best of each state is kept too, since the best overall may have taken a stroke that a later group needs. */
function fittest(starts: Start[]): Start[] {
  const states = new Set<string>();
  return starts.sort(byScore).filter(({ ahead }, rank) => {
    const isBestOfState = states.size < states.add(ahead.join()).size;
    return rank < BEAM || (isBestOfState && (ahead.length === 0 || states.size <= 4 * BEAM));
  });
}
