import type { Group } from '../geometry/groups';

/** A way to part a line's strokes into symbols. */
export interface Cover {
  /** Positions among the groups given. */
  members: number[];
  score: number;
}

interface Partial {
  score: number;
  member: number;
  before?: Partial;
  /** Strokes past the current one that a member has already taken. */
  ahead: number[];
}

const BEAM = 24;

/** The choices of groups that take in each stroke once, best first by the sum of their scores. */
export function* bestCovers(
  groups: readonly Group[],
  scores: readonly number[],
  strokes: number,
): Generator<void, Cover[]> {
  const startingAt = Array.from({ length: strokes }, (): number[] => []);
  groups.forEach((group, index) => startingAt[group.strokes[0]!]!.push(index));

  let beam: Partial[] = [{ score: 0, member: -1, ahead: [] }];
  for (let stroke = 0; stroke < strokes; stroke++) {
    const next = beam.flatMap((partial): Partial[] => {
      if (partial.ahead.includes(stroke))
        return [{ ...partial, ahead: partial.ahead.filter((taken) => taken !== stroke) }];
      return startingAt[stroke]!.filter(
        (member) => !groups[member]!.strokes.some((own) => partial.ahead.includes(own)),
      ).map((member) => ({
        score: partial.score + scores[member]!,
        member,
        before: partial,
        ahead: partial.ahead.concat(groups[member]!.strokes.slice(1)),
      }));
    });
    // The best way to each state is always kept, so the search cannot end empty-handed.
    const states = new Set<string>();
    beam = next
      .sort((a, b) => b.score - a.score)
      .filter(({ ahead }, rank) => {
        const isFirst = states.size < states.add(ahead.join()).size;
        return rank < BEAM || (isFirst && states.size <= 4 * BEAM) || (isFirst && ahead.length === 0);
      });
    yield;
  }
  return beam.map((end) => {
    const members: number[] = [];
    for (let at = end; at.before; at = at.before) members.unshift(at.member);
    return { members, score: end.score };
  });
}
