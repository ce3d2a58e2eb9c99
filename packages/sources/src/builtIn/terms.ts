import type { StudyPassage } from '../material/material';
import { isEnglishFunctionWord, isFunctionWord, UNSPACED } from '../passages/language';

/** Words that carry no subject of their own. */
const VAGUE = new Set(
  `able actual actually always amount answer anything basic best better called case cases certain chapter
  common consider course definition different difference easy either end entire example examples exercise fact few figure
  find first following form general given good great idea important instance its just kind kinds last later least
  left less let little long lot main manner matter means method might much need new next note nothing number numbers
  often once one ones order own page part particular place point points possible present problem problems purpose question quite
  rather reason rest result results right said second section sense set several shall shown simple simply single small
  so something sort special state still such sure term terms theorem therefore thing things third three thus time times two type
  types upon use used uses using usual value values various view way ways whole whose will without word words work works
  not no nor when why whether every any may must cannot does doing done either neither until within along among
  across against around behind beyond towards toward per via less onto itself themselves becomes become gives give makes`.split(
    /\s+/,
  ),
);
const INTRODUCERS = new Set([
  'a',
  'an',
  'the',
  'of',
  'its',
  'their',
  'each',
  'every',
  'called',
  'as',
  'with',
  'by',
  'in',
]);
const OBJECT_OPENERS = new Set(['a', 'an', 'the', 'its', 'their', 'all', 'each', 'us']);
const TOKEN =
  /[\p{sc=Han}\p{sc=Katakana}ー]{2,10}|[\p{sc=Hiragana}\p{sc=Han}]|[\p{L}\p{M}]+(?:[-'’][\p{L}\p{M}]+)*|\S/gu;
const MAX_TERM_WORDS = 3;

export const isContentWord = (word: string): boolean =>
  /^\p{L}/u.test(word) &&
  word.length > (UNSPACED.test(word) ? 1 : 2) &&
  !isEnglishFunctionWord(word) &&
  !VAGUE.has(word.toLowerCase());

export const singular = (term: string): string => term.toLowerCase().replace(/(?<=[^su])s$/, '');

export interface Occurrence {
  text: string;
  /** From 0 to 1: how central the term is to the source. */
  weight: number;
}

/** The phrases that a source keeps returning to, sets in italics or puts in its headings. */
export class Terms {
  readonly english: boolean;
  private readonly counts = new Map<string, number>();
  private readonly mentions: number;
  private readonly featured = new Set<string>();

  constructor(passages: StudyPassage[]) {
    const opening = passages.slice(0, 400).flatMap(({ text }) => text.slice(0, 500).split(' '));
    const common = opening.filter((word) => /^(?:the|of|and|is|to|that)$/.test(word)).length;
    this.english = common > 0.04 * opening.length;

    const headings = new Set(passages.flatMap(({ heading }) => heading ?? []));
    for (const heading of headings)
      for (const phrase of this.phrases(heading)) this.featured.add(singular(phrase.text));
    for (const { kind, text, stressed = [] } of passages) {
      if (kind !== 'prose') continue;
      for (const phrase of stressed) this.featured.add(singular(phrase.replace(/[.,:]$/, '')));
      for (const phrase of this.phrases(text.slice(0, 20_000))) {
        if (phrase.noun)
          this.counts.set(singular(phrase.text), (this.counts.get(singular(phrase.text)) ?? 0) + 1);
      }
    }
    this.mentions = [...this.counts.values()].reduce((sum, count) => sum + count, 0);
  }

  /** Runs of content words. In English, one that follows an article or the like is taken for a noun phrase. */
  private phrases(text: string): { text: string; noun: boolean }[] {
    const tokens = [...text.replace(/\$[^$]{0,300}\$|`[^`]{0,300}`/g, '§').matchAll(TOKEN)].map(
      (match) => match[0],
    );
    if (!this.english) {
      const words = tokens.filter((word) => isContentWord(word) && !isFunctionWord(word));
      return words.map((word) => ({ text: word, noun: UNSPACED.test(word) || word.length > 4 }));
    }
    const phrases = [];
    let start = 0;
    for (let index = 0; index <= tokens.length; index++) {
      const token = tokens[index] ?? '';
      // "The product creates a matrix": a word that takes an object is the verb.
      const isVerb = /[^su]s$|ed$|ing$/.test(token) && OBJECT_OPENERS.has(tokens[index + 1] ?? '');
      if (isContentWord(token) && !isVerb) continue;
      const words = tokens.slice(start, index);
      const introduced =
        INTRODUCERS.has(tokens[start - 1]?.toLowerCase() ?? '') ||
        (start === 0 && /^(?:is|are)$/.test(token));
      const nounLike = !/(?:[^e]ed|ly|ble|ous|ful|est|[a-z]{3}al)$/.test(words.at(-1) ?? '');
      if (words.length > 0)
        phrases.push({
          text: words.join(' '),
          noun: introduced && nounLike && words.length <= MAX_TERM_WORDS,
        });
      start = index + 1;
    }
    return phrases;
  }

  weightOf(term: string): number {
    const key = singular(term);
    const count = this.counts.get(key) ?? 0;
    const compound = /[ -]/.test(key) || (UNSPACED.test(key) && key.length > 2 && /\p{sc=Han}/u.test(key));
    const featured = this.featured.has(key) && (count > 0 || compound);
    if (count === 0 && !featured) return 0;
    // A word that is in every other sentence is too easily guessed.
    if (!compound && count > Math.max(8, this.mentions / 60)) return 0.15;
    const recurrence = Math.min(1, Math.log2(Math.max(1, count)) / 3);
    return (
      0.15 +
      (compound ? 0.15 + 0.4 * recurrence : 0.25 * recurrence) +
      (featured ? (compound ? 0.3 : 0.2) : 0)
    );
  }

  /** From 0 to 1: how likely a sentence holds in general, rather than for an example under discussion. */
  generality(sentence: string): number {
    const subject = /^The ((?:[\p{L}-]+ ){1,4})/u.exec(sentence)?.[1];
    const general =
      subject === undefined || /^The [^,]{3,50} (?:of|between|on|in) (?:an?|any|every|two) /.test(sentence);
    const known = general || (this.within(subject)[0]?.weight ?? 0) > 0.55 || / of /.test(subject);
    const particular =
      /[{}]|\b(?:is|are) (?:also )?(?:two|three|four|\d)|\b\p{Ll}{3,} [\dA-Z](?: and| or|,)|\b(?:was|were|had|will be|must then)\b|^There /u.test(
        sentence,
      );
    return (known ? 1 : 0.65) * (particular ? 0.5 : 1);
  }

  /** The terms of a sentence, the most central first. Any other content word comes after them. */
  within(sentence: string): Occurrence[] {
    const found = new Map<string, number>();
    for (const { text } of this.phrases(sentence)) {
      const words = text.split(' ');
      for (let from = 0; from < words.length; from++) {
        for (let to = from + 1; to <= Math.min(words.length, from + MAX_TERM_WORDS); to++) {
          const part = words.slice(from, to).join(' ');
          const weight = this.weightOf(part) * (to - from === words.length ? 1 : 0.75);
          if (weight > 0 || to === from + 1)
            found.set(part, Math.max(weight, Math.min(part.length, 10) / 100));
        }
      }
    }
    return [...found].map(([text, weight]) => ({ text, weight })).sort((a, b) => b.weight - a.weight);
  }
}
