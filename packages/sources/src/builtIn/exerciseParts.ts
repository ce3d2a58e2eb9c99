import {
  ANSWER,
  awaitsItems,
  endsWhole,
  isTask,
  NUMBER_LABEL,
  PART_LABEL,
  unlabelled,
} from '../material/exerciseWording';
import { capitalised, isHousekeeping, pointsElsewhere, sentencesOf, tidy } from '../material/sentences';
import { isMostlySymbols, startsInLowerCase, wordsOf } from '../passages/language';
import { isDamaged } from '../passages/passage';
import type { Draft } from './draft';
import type { Paragraph } from './findExercises';

const NEEDS_A_PICTURE = /\b(?:fig(?:ure)?|diagram below|(?:the|in) table|shown|pictured)\b/i;
const SETS_UP = /=|^(?:Consider|Recall|Suppose|Use|Using|Repeat)\b/;
const MAX_PROMPT_LENGTH = 1600;

/** Drops remarks that send the student elsewhere. Undefined if the exercise cannot do without them. */
function selfContained(text: string): string | undefined {
  const whole = text.replace(/\[Hint:[^\]]{0,300}\]/g, (hint) =>
    pointsElsewhere(hint) || isDamaged(hint) ? '' : hint,
  );
  if (isDamaged(whole) || NEEDS_A_PICTURE.test(whole)) return undefined;
  const asides = sentencesOf(whole).filter(
    (sentence) => pointsElsewhere(tidy(sentence)) || isHousekeeping(sentence),
  );
  if (asides.some((sentence) => isTask(sentence) || SETS_UP.test(sentence))) return undefined;
  const rest = asides.reduce((kept, aside) => kept.replace(aside, ''), whole);
  return tidy(rest)
    .replace(/ {2,}/g, ' ')
    .replace(/^[•◦] /, '- ')
    .trim();
}

/** One exercise: a setting, then tasks, each of which is asked with the setting so far. */
export class ExerciseParts {
  readonly drafts: Draft[] = [];
  /** Undefined stands for something that cannot be shown, such as a figure. */
  private readonly setting: (string | undefined)[] = [];
  private answered = false;

  constructor(
    readonly worth: number,
    /** A task that waits for what it is to be done to, perhaps left open by the exercise before. */
    public instruction?: string,
  ) {}

  missSomething(): void {
    this.setting.push(undefined);
  }

  /** A `step` is a numbered line inside the exercise, which describes it and is no task of its own. */
  add(paragraph: Paragraph, { step }: { step: boolean }): void {
    const [body = '', answer] = unlabelled(paragraph.text).split(ANSWER, 2);
    const isPart = PART_LABEL.test(paragraph.text.replace(NUMBER_LABEL, ''));
    if (body && (!this.answered || isPart)) this.addBody(paragraph, body.trim(), isPart, step);
    if (answer === undefined) return;
    this.answered = true;
    const last = this.drafts.at(-1);
    if (last && answer && !isDamaged(answer) && endsWhole(answer)) last.answerKey ??= tidy(answer);
  }

  private addBody(paragraph: Paragraph, body: string, isPart: boolean, step: boolean): void {
    const [{ kind, page }] = paragraph.parts;
    if (kind === 'code') this.setting.push(page ? undefined : `\`\`\`\n${body}\n\`\`\``);
    else if (kind === 'table') this.setting.push(page ? undefined : body);
    else if (isTask(body) && !step) {
      this.instruction = awaitsItems(body) ? body : undefined;
      if (this.instruction) return;
      this.ask(paragraph, body, [body]);
      // What an opening task gives, the parts after it rely on.
      if (!isPart)
        this.setting.push(
          selfContained(
            sentencesOf(body)
              .filter((sentence) => !isTask(sentence))
              .join(' '),
          ),
        );
    } else if (this.instruction && (isPart || NUMBER_LABEL.test(paragraph.text) || isMostlySymbols(body))) {
      if (endsWhole(body) || body.length < 60) this.ask(paragraph, body, [this.instruction, body]);
    } else if (!isPart) {
      if (this.instruction) this.setting.push(selfContained(this.instruction));
      this.instruction = undefined;
      this.setting.push(selfContained(body));
    }
  }

  private ask({ parts: passages }: Paragraph, body: string, task: string[]): void {
    const parts = [...this.setting, ...task.map(selfContained)];
    const prompt = capitalised(parts.filter(Boolean).join('\n\n'));
    if (parts.includes(undefined) || !parts.at(-1) || prompt.length > MAX_PROMPT_LENGTH) return;
    if (
      (wordsOf(prompt).length < 4 && !/\d/.test(prompt)) ||
      (startsInLowerCase(body) && task.length === 1 && !body.includes('='))
    )
      return;

    const quotable = [body, ...sentencesOf(body).filter(isTask), ...sentencesOf(body)].filter(
      (text) => !isDamaged(text),
    );
    const excerpt = quotable.find((text) => passages.some((passage) => passage.text.includes(text)));
    const passage = passages.find(({ text }) => excerpt && text.includes(excerpt));
    if (!excerpt || !passage || !(passage.page ?? passage.paragraph)) return;
    const leansBack =
      this.setting.length === 0 &&
      /^[^.]*\b(?:this|these|your|the same|thereafter|earlier|(?<=^(?:Do|Did|Have|Are) )you)\b/.test(prompt);
    const worth = this.worth * (leansBack ? 0.2 : 1) * (prompt.length > 1000 ? 0.8 : 1);
    this.drafts.push({ kind: 'exercise', passage, excerpt, prompt, worth, group: this });
  }
}
