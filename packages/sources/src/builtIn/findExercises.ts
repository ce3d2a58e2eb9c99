import {
  ANSWER,
  awaitsItems,
  isCalculation,
  isTask,
  NAMED_LABEL,
  NUMBER_LABEL,
  PART_LABEL,
  unlabelled,
} from '../material/exerciseWording';
import type { StudyPassage } from '../material/material';
import { endsSentence, isMostlySymbols, startsInLowerCase } from '../passages/language';
import type { Draft } from './draft';
import { ExerciseParts } from './exerciseParts';

const EXERCISE_SECTION = /\b(?:exercises?|problems|questions|worksheet|quiz|practice|homework|exam)\b/i;
const MAX_PASSAGE_LENGTH = 2000;

/** How sure it is that a task is set for the student, and is not a step of a method or a rhetorical question. */
const WORTH = { set: 1, calculation: 0.8, example: 0.5, doubtful: 0.25 };

/** A paragraph with the rest of it from the next page. */
export interface Paragraph {
  text: string;
  parts: [StudyPassage, ...StudyPassage[]];
}

function acrossPages(passages: StudyPassage[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const passage of passages) {
    const turned = passage.page !== undefined && paragraphs.at(-1)?.parts.at(-1)?.page === passage.page - 1;
    // Footnotes may stand between the two halves.
    const cut = paragraphs.slice(-3).findLast(({ text }) => !/^[¹²³⁴-⁹^]/.test(text));
    if (turned && cut && startsInLowerCase(passage.text) && !endsSentence(cut.text)) {
      cut.text += ` ${passage.text}`;
      cut.parts.push(passage);
    } else paragraphs.push({ text: passage.text, parts: [passage] });
  }
  return paragraphs;
}

/** Follows a source from start to end, noting where each exercise opens and closes. */
class ExerciseFinder {
  readonly exercises: ExerciseParts[] = [];
  readonly used = new Set<StudyPassage>();
  private open?: { exercise: ExerciseParts; by: 'name' | 'number' | 'wording' };
  private inSection = false;
  /** Whether the numbered items at hand are the steps of something that was just introduced. */
  private inSteps = false;

  read(paragraph: Paragraph): void {
    const { text, parts } = paragraph;
    const [{ kind, heading, page }] = parts;
    const body = unlabelled(text.slice(0, MAX_PASSAGE_LENGTH));
    const named = NAMED_LABEL.test(text);
    const numbered = NUMBER_LABEL.test(text);
    if (kind === 'heading' && !named && !isTask(body)) {
      const exercises = EXERCISE_SECTION.test(text);
      // Large labels in a figure are not a new section.
      if (page && heading !== text && !exercises) this.open?.exercise.missSomething();
      else [this.open, this.inSection] = [undefined, exercises];
      return;
    }

    const answers = ANSWER.exec(text)?.index === 0;
    const instructed = this.open?.exercise.instruction !== undefined && (numbered || isMostlySymbols(body));
    if (this.open?.by === 'wording' && !answers && !instructed && !PART_LABEL.test(text))
      this.open = undefined;
    if (named)
      this.begin(
        'name',
        /^\W*(?:Worked )?Example/i.test(text) && !isCalculation(body) ? WORTH.example : WORTH.set,
      );
    else if (numbered && (instructed || this.open?.by !== 'name')) this.beginNumbered(body, instructed);
    else if (!this.open && kind !== 'code' && kind !== 'table' && isTask(body)) {
      if (isCalculation(body) && !this.inSteps) this.begin('wording', WORTH.calculation);
      else if (this.inSection) this.begin('wording', body.endsWith('?') ? WORTH.set : WORTH.example);
    }
    if (!numbered && !isMostlySymbols(body))
      this.inSteps = text.endsWith(':') && !isTask(body) && !this.inSection;

    if (!this.open) return;
    const { exercise, by } = this.open;
    if (text.length > MAX_PASSAGE_LENGTH) exercise.missSomething();
    else exercise.add(paragraph, { step: numbered && by === 'name' });
    if (exercise.worth > WORTH.example) for (const part of parts) this.used.add(part);
    if (answers && !this.inSection && !exercise.instruction) this.open = undefined;
  }

  private beginNumbered(body: string, instructed: boolean): void {
    const instruction = this.open?.exercise.instruction;
    this.open = undefined;
    if (this.inSection) this.begin('number', WORTH.set, instruction);
    else if (instructed) this.begin('wording', WORTH.set, instruction);
    else if (isTask(body) && !this.inSteps) {
      this.begin(
        'wording',
        isCalculation(body) || awaitsItems(body) || body.endsWith('?') ? WORTH.set : WORTH.doubtful,
      );
    }
  }

  private begin(by: 'name' | 'number' | 'wording', worth: number, instruction?: string): void {
    this.open = { exercise: new ExerciseParts(worth, instruction), by };
    this.exercises.push(this.open.exercise);
  }
}

/** The source's own exercises and worked examples, and the passages that they take up. */
export function findExercises(passages: StudyPassage[]): { drafts: Draft[]; used: Set<StudyPassage> } {
  const finder = new ExerciseFinder();
  for (const paragraph of acrossPages(passages)) finder.read(paragraph);
  return { drafts: finder.exercises.flatMap(({ drafts }) => drafts), used: finder.used };
}
