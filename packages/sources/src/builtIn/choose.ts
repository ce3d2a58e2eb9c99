import type { Asked } from '../material/asked';
import type { Draft } from './draft';

/** Below this, a question is asked only when no better one is left. */
export const WORTH_ASKING = 0.25;
/** Below this, only to reach the smallest set. */
const LAST_RESORT = 0.1;
/** What is left of a question's worth when the set already has one like it. */
const REPEAT = { excerpt: 0.07, term: 0.35, passage: 0.6, kind: 0.93 };
/** What is left of it right beside a question already chosen. */
const CROWDED = 0.25;

/** Where each draft lies in the source, from 0 to 1, counting only the parts that have something to ask. */
function positionsOf(drafts: Draft[]): Map<Draft, number> {
  const places = [...new Set(drafts.map(({ passage }) => passage.page ?? passage.index))];
  const order = new Map(places.map((place, index) => [place, index / places.length]));
  return new Map(drafts.map((draft) => [draft, order.get(draft.passage.page ?? draft.passage.index) ?? 0]));
}

/**
 * Takes the best draft again and again, each time marking down those that are near it or like it, so that
 * the set covers the whole source. Once it has `least`, it stops short of `count` rather than take a poor one.
 */
export function chooseDrafts(drafts: Draft[], count: number, least: number, asked: Asked): Draft[] {
  const positions = positionsOf(drafts);
  const open = drafts
    .filter(({ prompt }) => !asked.hasPrompt(prompt))
    .map((draft) => ({
      draft,
      position: positions.get(draft) ?? 0,
      merit: draft.worth * (asked.hasExcerpt(draft.excerpt) ? REPEAT.excerpt : 1),
      variety: 1,
      distance: 1,
    }));
  const score = ({ merit, variety, distance }: (typeof open)[number]): number =>
    merit *
    variety *
    (CROWDED + (1 - CROWDED) * Math.min(1, distance * count * 1.2)) *
    (merit < WORTH_ASKING ? 0.3 : 1);

  const chosen: Draft[] = [];
  while (chosen.length < count) {
    const sound = open.filter(({ merit }) => merit >= LAST_RESORT);
    const choice = sound.length > 0 || chosen.length >= least ? sound : open.filter(({ merit }) => merit > 0);
    if (choice.length === 0) break;
    const best = choice.reduce((leader, other) => (score(other) > score(leader) ? other : leader));
    const { draft } = best;
    best.merit = 0;
    if (asked.hasPrompt(draft.prompt)) continue;
    chosen.push(draft);
    asked.add(draft);
    for (const other of open) {
      other.distance = Math.min(other.distance, Math.abs(other.position - best.position));
      if (other.draft.prompt === draft.prompt) other.merit = 0;
      if (other.draft.excerpt === draft.excerpt) other.merit *= REPEAT.excerpt;
      if (draft.term && other.draft.term === draft.term) other.variety *= REPEAT.term;
      if ((other.draft.group ?? other.draft.passage) === (draft.group ?? draft.passage))
        other.variety *= REPEAT.passage;
      if (other.draft.kind === draft.kind && draft.kind !== 'exercise') other.variety *= REPEAT.kind;
    }
  }
  return drafts.filter((draft) => chosen.includes(draft));
}
