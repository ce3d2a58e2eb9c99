import type { StudyPassage } from '../material/material';
import { isHousekeeping } from '../material/sentences';

export type DraftKind = 'exercise' | 'proof' | 'reason' | 'definition' | 'naming' | 'recall' | 'blank';

/** A question that could be asked. */
export interface Draft {
  kind: DraftKind;
  passage: StudyPassage;
  excerpt: string;
  prompt: string;
  answerKey?: string;
  /** From 0 to 1: how much it is worth asking. */
  worth: number;
  /** The term that it tests, in lower case. */
  term?: string;
  /** Shared by the parts of one exercise. */
  group?: object;
}

/** A heading without its number, to tell the student what a question is about. */
export function topicOf({ heading }: StudyPassage): string | undefined {
  const topic = heading
    ?.replace(/^(?:chapter |section |part )?[\d.\uFFFD]*[:)]? ?/i, '')
    .replace(/[*_`]/g, '');
  if (
    !topic ||
    isHousekeeping(topic) ||
    topic.length > 70 ||
    /[!-~]{26}/.test(topic) ||
    /^(?:introduction|background|abstract|notes?|summary|overview|conclusions?|exercises|examples?|prospects|[ivx]+)$/i.test(
      topic,
    )
  ) {
    return undefined;
  }
  if (/\p{Ll}|=/u.test(topic)) return topic;
  return topic.replace(/(?<=\p{L}['’]?)\p{L}|(?<= )(?:OF|THE|AND|IN|ON|TO|AS?)\b/gu, (letters) =>
    letters.toLowerCase(),
  );
}

/** Puts the section's topic before a prompt, unless that would give away `answer`. */
export function withTopic(passage: StudyPassage, prompt: string, answer = ''): string {
  const topic = topicOf(passage);
  const stems = answer
    .toLowerCase()
    .split(/[ -]/)
    .filter((word) => word.length > 1)
    .map((word) => word.slice(0, 5));
  const telling = stems.some((stem) => topic?.toLowerCase().includes(stem));
  return topic && !telling ? `${prompt}\n\nTopic: ${topic}` : prompt;
}
