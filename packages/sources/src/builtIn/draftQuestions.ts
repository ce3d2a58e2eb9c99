import type { Difficulty } from '@whiteboard/contract';
import { isTask } from '../material/exerciseWording';
import type { StudyPassage } from '../material/material';
import { asStatement, sentencesOf } from '../material/sentences';
import { blankDrafts } from './blanks';
import { blockDrafts } from './blocks';
import { definitionDrafts, entryDrafts } from './definitions';
import type { Draft, DraftKind } from './draft';
import { findExercises } from './findExercises';
import { reasonDrafts } from './reasons';
import { Terms } from './terms';

/** Easy questions ask to recognise, medium ones to recall and use, hard ones to work out and justify. */
const FIT: Record<Difficulty, Record<DraftKind, number>> = {
  easy: { naming: 1.1, blank: 1, recall: 0.9, definition: 0.8, exercise: 0.75, reason: 0.6, proof: 0.3 },
  medium: { exercise: 1.1, definition: 1.05, reason: 1, recall: 0.9, naming: 0.8, blank: 0.8, proof: 0.7 },
  hard: { exercise: 1.2, proof: 1.2, reason: 1.15, definition: 0.85, recall: 0.75, blank: 0.6, naming: 0.4 },
};

const ASIDE = /^(?:[¹²³⁴-⁹*†^—]|["“”].*["”]$|(?:Fig(?:ure|\.)|Table)\b|Proof\b)/;

function sentenceDrafts(passage: StudyPassage, terms: Terms, difficulty: Difficulty): Draft[] {
  const sentences = sentencesOf(passage.text);
  return sentences.flatMap((sentence, index) => {
    const statement = asStatement(sentence);
    if (!statement) return [];
    if (isTask(sentence)) statement.clarity /= 5;
    return [
      ...(index === 0 ? entryDrafts(passage, sentence) : []),
      ...definitionDrafts(passage, statement, sentences[index + 1], terms),
      ...reasonDrafts(passage, statement, sentences[index + 1], terms),
      ...blankDrafts(passage, statement, terms, difficulty),
    ];
  });
}

/** Every question that the passages allow, in their order, with its worth at this difficulty. */
export function draftQuestions(passages: StudyPassage[], difficulty: Difficulty): Draft[] {
  const terms = new Terms(passages);
  const exercises = findExercises(passages);
  const fromSentences = passages
    .filter(({ kind, page }) => kind === 'prose' || (kind === 'heading' && page))
    .flatMap((passage) => {
      // Footnotes, captions, proofs and the settings of exercises say little that holds on its own.
      const minor =
        passage.kind === 'heading' || exercises.used.has(passage) || ASIDE.test(passage.text.slice(0, 500));
      const drafts = sentenceDrafts(passage, terms, difficulty);
      return minor ? drafts.map((draft) => ({ ...draft, worth: draft.worth / 5 })) : drafts;
    });
  return [...exercises.drafts, ...blockDrafts(passages), ...fromSentences]
    .map((draft) => ({ ...draft, worth: draft.worth * FIT[difficulty][draft.kind] }))
    .sort((a, b) => a.passage.index - b.passage.index);
}
