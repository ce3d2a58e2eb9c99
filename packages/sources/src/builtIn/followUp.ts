import type { Asked, SavedQuestion } from '../material/asked';
import type { StudyPassage } from '../material/material';
import { WORTH_ASKING } from './choose';
import type { Draft } from './draft';

/** How many passages away a question's merit has halved. */
const REACH = { similar: 25, next: 6 };

/** Above this, the next question is the nearest rather than the best. */
const GOOD_ENOUGH = 0.5;

function best(drafts: Draft[], merit: (draft: Draft) => number): Draft | undefined {
  const worthwhile = drafts.filter(({ worth }) => worth >= WORTH_ASKING);
  return (worthwhile.length > 0 ? worthwhile : drafts).reduce<Draft | undefined>(
    (leader, draft) => (!leader || merit(draft) > merit(leader) ? draft : leader),
    undefined,
  );
}

/** The same idea asked another way, or failing that the same kind of question from nearby. */
export function similarDraft(
  drafts: Draft[],
  parent: SavedQuestion,
  from: StudyPassage,
  asked: Asked,
): Draft | undefined {
  const original = drafts.find(({ prompt }) => prompt === parent.prompt);
  const fresh = drafts.filter(({ prompt }) => !asked.hasPrompt(prompt));
  return best(fresh, ({ worth, kind, term, passage, excerpt }) => {
    const sameTerm = term !== undefined && term === original?.term;
    const likeness =
      (sameTerm ? 3 : 1) * (kind === original?.kind ? 2 : 1) * (passage.heading === from.heading ? 2 : 1);
    const distance = Math.abs(passage.index - from.index) / REACH.similar;
    return (worth * likeness * (asked.hasExcerpt(excerpt) ? 0.08 : 1)) / (1 + distance);
  });
}

/** The first good question after the parent's excerpt. */
export function nextDraft(
  drafts: Draft[],
  parent: SavedQuestion,
  from: StudyPassage,
  asked: Asked,
): Draft | undefined {
  const comesAfter = ({ passage, excerpt }: Draft): boolean =>
    passage.index > from.index ||
    (passage.index === from.index && from.text.indexOf(excerpt) > from.text.indexOf(parent.excerpt));
  const later = drafts.filter((draft) => comesAfter(draft) && !asked.hasPrompt(draft.prompt));
  return best(later, ({ worth, passage, excerpt }) => {
    const distance = (passage.index - from.index) / REACH.next;
    return (
      ((Math.min(worth, GOOD_ENOUGH) + worth / 100) * (asked.hasExcerpt(excerpt) ? 0.2 : 1)) /
      (1 + distance ** 2)
    );
  });
}
