import { comparable } from './quotes';
import { sentencesOf } from './sentences';

/** What the server keeps of a question. */
export interface SavedQuestion {
  prompt: string;
  answerKey?: string;
  page?: number;
  paragraph?: number;
  excerpt: string;
}

/** The clue of an easy question does not make it another question. */
const promptKey = (prompt: string): string =>
  comparable(prompt.replace(/ \([^()]{0,40}with “.”\)/u, '')).replace(/[.,:;?!]+(?!\d)/g, '');

/** The questions that a student already has from one source. */
export class Asked {
  private readonly prompts = new Set<string>();
  private readonly excerpts = new Set<string>();

  constructor(earlier: SavedQuestion[]) {
    for (const question of earlier) this.add(question);
  }

  add({ prompt, excerpt }: SavedQuestion): void {
    this.prompts.add(promptKey(prompt));
    this.excerpts.add(comparable(excerpt));
  }

  hasPrompt(prompt: string): boolean {
    return this.prompts.has(promptKey(prompt));
  }

  /** Whether any question was made from a part of this passage. */
  quotes(passage: string): boolean {
    return (
      this.excerpts.size > 0 &&
      sentencesOf(passage)
        .concat(passage)
        .some((part) => this.hasExcerpt(part))
    );
  }

  hasExcerpt(excerpt: string): boolean {
    return this.excerpts.has(comparable(excerpt));
  }
}
