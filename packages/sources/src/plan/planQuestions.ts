import { LIMITS, type Difficulty, type Reference } from '@whiteboard/contract';
import { chooseDrafts } from '../builtIn/choose';
import type { Draft } from '../builtIn/draft';
import { draftQuestions } from '../builtIn/draftQuestions';
import { nextDraft, similarDraft } from '../builtIn/followUp';
import { Asked, type SavedQuestion } from '../material/asked';
import type { Goal, Relation, Unsaved } from '../material/goal';
import {
  passageAt,
  referenceTo,
  sampleOf,
  studyPassages,
  surroundings,
  type StudyPassage,
} from '../material/material';
import { firstStretches, spreadStretches, type Stretch } from '../model/shownPassages';
import type { ParsedSource } from '../passages/passage';

export interface PlanTask {
  earlier: SavedQuestion[];
  difficulty: Difficulty;
  goal: Goal;
  forModel: boolean;
}

export interface Plan {
  /** The built-in tutor's questions. */
  questions: Unsaved[];
  /** For a model: what to show it on each try. */
  rounds: Stretch[][];
  /** The parent's reference, if its excerpt is where it says. */
  parentReference?: Reference;
}

const ROUNDS = 3;
const STRETCHES_FOR_NEXT = 2;

const toQuestion = (source: ParsedSource, { prompt, answerKey, passage, excerpt }: Draft): Unsaved => ({
  prompt,
  answerKey,
  reference: referenceTo(source, passage, excerpt),
});

function planFollowUp(source: ParsedSource, task: PlanTask, relation: Relation, parent: SavedQuestion): Plan {
  const asked = new Asked(task.earlier);
  const all = studyPassages(source);
  const { passage, excerpt } = passageAt(all, parent);
  if (!passage) return { questions: [], rounds: [] };
  const parentReference = excerpt ? referenceTo(source, passage, excerpt) : undefined;

  if (task.forModel) {
    const from = all.indexOf(passage) + (relation === 'next' ? 1 : 0);
    const stretches = firstStretches(source, all.slice(from), STRETCHES_FOR_NEXT + 1, asked);
    const shown =
      relation === 'next'
        ? [stretches.slice(0, STRETCHES_FOR_NEXT), stretches]
        : [stretches.slice(0, 1), stretches];
    return { questions: [], rounds: shown, parentReference };
  }
  const drafts = draftQuestions(surroundings(all, passage), task.difficulty);
  const draft = (relation === 'next' ? nextDraft : similarDraft)(drafts, parent, passage, asked);
  return { questions: draft ? [toQuestion(source, draft)] : [], rounds: [], parentReference };
}

function planSet(source: ParsedSource, task: PlanTask, passages: StudyPassage[], count: number): Plan {
  const asked = new Asked(task.earlier);
  if (task.forModel)
    return { questions: [], rounds: spreadStretches(source, passages, count, ROUNDS, asked) };
  const drafts = chooseDrafts(draftQuestions(passages, task.difficulty), count, LIMITS.minQuestions, asked);
  return { questions: drafts.map((draft) => toQuestion(source, draft)), rounds: [] };
}

/** Drafts questions from a source, or chooses what to show a model. A long source takes seconds. */
export function planQuestions(source: ParsedSource, task: PlanTask): Plan {
  const { goal } = task;
  if ('parent' in goal) return planFollowUp(source, task, goal.relation, goal.parent);
  return planSet(
    source,
    task,
    sampleOf(studyPassages(source, goal.pageRange), task.earlier.length),
    goal.count,
  );
}
