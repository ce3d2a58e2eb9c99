import { endsSentence } from '../passages/language';
import { capitalised, sentencesOf, tidy } from './sentences';

export const NAMED_LABEL =
  /^[*_]{0,2}(?:(?:Worked )?Example|Exercise|Problem|Question|Task|Q|Aufgabe|Exercice|Ejercicio|問題?|練習) ?(?:[\d\uFFFD][\d.\uFFFD]{0,7}(?<!\.)[a-z]?(?![\p{L}\d])|(?=[.:]))(?: ?\([^()]{1,40}\))?[.:,)]?[*_]{0,2}(?:\s+|$)/iu;
export const NUMBER_LABEL = /^(?:\^\S{0,4}?)?[\d\uFFFD]{1,3}(?:\.\d{1,2})?[.)]\s+/;
export const PART_LABEL =
  /^(?:[•-] )?(?:\(?(?:[a-h]|[ivx]{1,4})\)|[a-h]\.|\d{1,2}[a-h]\)?(?= \(\d| \p{Lu}\p{Ll}))\s+/u;
export const ANSWER = /(?:^|\s)[*_]{0,2}(?:Answer|Solution|Ans|A(?=:)(?<=^A))[*_]{0,2}[.:][*_]{0,2}(?:\s+|$)/;
const MARKS = /[([]\d{1,3} ?(?:pts?|points?|marks?)[)\]]\s*/gi;

const CALCULATE =
  'Solve|Calculate|Compute|Evaluate|Simplify|Differentiate|Integrate|Factori[sz]e|Factor|Expand|Convert|Find|Determine|Work out';
const VERBS = `${CALCULATE}|Prove|Show|Derive|Describe|Explain|Design|Write|Sketch|Draw|State|Give|Identify|Estimate|Express|Verify|Implement|Compare|Define|List|Balance|Construct`;
const TASK = new RegExp(
  `^(?:${VERBS})\\b|^(?:Given|Using|If|For|Hence|Then|Now|Assuming)\\b[^,]{0,250},? (?:${VERBS.toLowerCase()}) |[?？]$|求めよ|示せ|解け`,
);
const CALCULATION = new RegExp(`^(?:${CALCULATE}|What is|How (?:many|much|far|long|fast))\\b`);

/** "Lesson 3: Solve …" */
const TITLE_BEFORE_TASK = new RegExp(`^\\p{L}{2,15} \\d{1,3}[:.] (?=(?:${CALCULATE}) )`, 'iu');

export const unlabelled = (text: string): string =>
  text
    .replace(TITLE_BEFORE_TASK, '')
    .replace(NAMED_LABEL, '')
    .replace(NUMBER_LABEL, '')
    .replace(PART_LABEL, '')
    .replace(MARKS, '');

export const isTask = (text: string): boolean =>
  sentencesOf(text).some((sentence) => TASK.test(capitalised(tidy(sentence))));

/** A task with values to work on, or one that introduces them. */
export const isCalculation = (text: string): boolean =>
  /\d|=|:$/.test(text) &&
  text.length < 500 &&
  sentencesOf(text).some((sentence) => CALCULATION.test(capitalised(sentence)));

/** A formula may end without a full stop, but a sentence may not. */
export const endsWhole = (text: string): boolean =>
  endsSentence(text) || /[\d\p{No})\]$%]$|[\d=] ?\p{L}{1,3}$|[^\p{L}]\p{L}$/u.test(text.slice(-8));

/** "Solve each equation:" is no question until an equation follows. */
export const awaitsItems = (task: string): boolean =>
  !endsWhole(task) || /\b(?:following|each of|these)\b[^.?\d]*\.$|^\w+ each\b[^\d]*$/.test(task.slice(-200));
