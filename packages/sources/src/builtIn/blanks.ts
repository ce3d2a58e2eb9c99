import type { Difficulty } from '@whiteboard/contract';
import type { StudyPassage } from '../material/material';
import type { Statement } from '../material/sentences';
import { UNSPACED } from '../passages/language';
import { withTopic, type Draft } from './draft';
import { singular, type Occurrence, type Terms } from './terms';

const BLANK = '______';
/** More than one blank of a sentence is asked only when a source has too little else. */
const BLANKS_PER_SENTENCE = 5;

/** Sentences that state a rule are worth more than those that narrate. */
const STATES_A_RULE =
  /\b(?:always|never|every|all|must|only if|if and only|equals?|equal to|proportional|consists? of|depends? on|independent of|is the|are the|law|principle|requires?|cannot)\b|である|等しい/i;

/** A running time, the right-hand side of a formula, or a quantity with its unit. */
const FACTS = [
  /\$[^$=]{1,30}=[^$=]{0,40}\p{L}[^$=]{0,40}\$/gu,
  /\$O\([^$]{1,30}\)\$|(?<![\w$])[OΘΩ]\((?:[^()]|\([^()]{1,20}\)){1,30}\)/g,
  /(?<=(?:^| )[\p{L}\p{N}()′]{1,8} = )(?:[\p{L}\p{N}()^/.]{1,12})(?: ?[-+−×·*/] ?[\p{L}\p{N}()^/.]{1,12}){0,6}(?<![.])(?=[,.;]? [a-z]{2}|[.,]?$)/gu,
  /(?<![\w.,/-])\d[\d,]{0,12}(?:\.\d+)?(?: ?[×x] ?10\S{1,5})? ?(?:%|°[CF]?|(?:[kMGmµnc]?(?:m\/s²?|Hz|Pa|[mgNJWVAΩK])|volts?|bits?|bytes?|degrees|seconds|percent)(?![\p{L}\d/]))/gu,
];

function factsIn(text: string): Occurrence[] {
  const outsideMaths = (index: number): boolean => text.slice(0, index).split('$').length % 2 === 1;
  return FACTS.flatMap((pattern, order) =>
    [...text.matchAll(pattern)]
      .filter(
        (match) =>
          outsideMaths(match.index) &&
          match[0].length > 1 &&
          match[0].split('(').length === match[0].split(')').length,
      )
      .map((match) => ({ text: match[0], weight: order < 3 ? 0.85 : 0.75 })),
  );
}

const WORD_EDGE = /[\p{L}\p{N}-]/u;

/** Blanks every mention, so that the sentence does not answer itself. */
export function blankOut(text: string, term: string): string {
  const folded = text.toLowerCase();
  const [searched, wanted] = folded.length === text.length ? [folded, term.toLowerCase()] : [text, term];
  const joins = (index: number): boolean => !UNSPACED.test(term) && WORD_EDGE.test(text.charAt(index));
  let blanked = '';
  let copied = 0;
  for (let at = searched.indexOf(wanted); at >= 0; at = searched.indexOf(wanted, at + wanted.length)) {
    const end = at + wanted.length;
    if (joins(at - 1) || joins(text[end] === 's' ? end + 1 : end)) continue;
    blanked += text.slice(copied, at) + BLANK;
    copied = end;
  }
  return blanked + text.slice(copied);
}

function clueTo(term: string): string {
  if (!/^\p{L}[\p{L} -]{3,}$/u.test(term)) return '';
  const words = term.split(' ').length;
  return ` (${words > 1 ? `${words} words, starting` : 'it starts'} with “${[...term][0]}”)`;
}

export function blankDrafts(
  passage: StudyPassage,
  statement: Statement,
  terms: Terms,
  difficulty: Difficulty,
): Draft[] {
  const { text, excerpt, clarity } = statement;
  const found = [...factsIn(text), ...terms.within(text)];
  const substance = Math.min(1, 0.55 + 0.15 * found.filter(({ weight }) => weight > 0.4).length);
  const worth = clarity * substance * (STATES_A_RULE.test(text) ? 1 : 0.75) * terms.generality(text);
  return found
    .sort((a, b) => b.weight - a.weight)
    .slice(0, BLANKS_PER_SENTENCE)
    .flatMap(({ text: answer, weight }) => {
      const blanked = blankOut(text, answer);
      const blanks = blanked.split(BLANK).length - 1;
      if (blanks === 0) return [];
      const telling = blanked.toLowerCase().includes(singular(answer));
      const task = `Fill in the ${blanks > 1 ? 'blanks, all with the same answer' : 'blank'}`;
      const prompt = `${task}${difficulty === 'easy' ? clueTo(answer) : ''}: ${blanked}`;
      return {
        kind: 'blank',
        passage,
        excerpt,
        prompt: withTopic(passage, prompt, answer),
        answerKey: answer,
        term: singular(answer),
        worth:
          worth *
          (weight > 0.1 ? 0.3 + 0.7 * weight : weight) *
          (telling ? 0.3 : 1) *
          (blanked.includes(`${BLANK} of `) && !answer.includes(' ') ? 0.6 : 1) *
          (blanks > 1 ? 0.7 : 1),
      };
    });
}
