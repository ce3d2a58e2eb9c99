import stopword from 'stopword';

const { eng, deu, fra, spa, ita, por, nld, swe, dan, fin, pol, ces, ron, hun, tur, ind, vie, rus } = stopword;

const ENGLISH_FUNCTION_WORDS = new Set(eng);
const FUNCTION_WORDS = new Set(
  [eng, deu, fra, spa, ita, por, nld, swe, dan, fin, pol, ces, ron, hun, tur, ind, vie, rus].flat(),
);

/** Scripts that are written without spaces between words. */
export const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}ー、。，．]/u;
export const INDIC = /[\u0900-\u0DFF]/u;
const WORD = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]{1,2}|\p{L}[\p{L}\p{M}]+/gu;

export const SENTENCE_END = /[.!?。．！？؟।]["'”’)\]*_]{0,3}[⁰¹²³⁴-⁹]{0,3}$/u;

/** A bullet, or a label such as "3.", "(b)" or "iv)". */
export const LIST_MARK =
  /^(?:[•◦▪■□●○►▶‣∙·*+–-]\s|[•・]|\(?(?:\d{1,3}[a-z]?|[a-z]|[ivx]{2,4})\)\s|(?:\d{1,3}|[a-h])\.\s)/u;

/** The opening of an exercise, a theorem or the like: "Problem 2.1", "Q3.", "Proof:". */
export const BLOCK_LABEL =
  /^(?:(?:Exercise|Problem|Question|Task|Example|Theorem|Lemma|Corollary|Proposition|Definition|Q) ?\d[\d.]{0,8}[a-z]?(?:[.:)]|$| \(| \p{Lu})|(?:Exercise|Problem|Question|Example|Theorem|Definition|Proof|Solution|Answer|Q|A)[.:] )/u;

/** Words of two letters or more. In a script without spaces, two characters count as one word. */
export const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

export const isFunctionWord = (word: string): boolean => FUNCTION_WORDS.has(word.toLowerCase());

export const isEnglishFunctionWord = (word: string): boolean =>
  ENGLISH_FUNCTION_WORDS.has(word.toLowerCase());

/** What goes between two lines of one paragraph. */
export function lineJoint(before: string, after: string): string {
  return UNSPACED.test(before.at(-1) ?? '') && UNSPACED.test(after[0] ?? '') ? '' : ' ';
}

export const endsSentence = (text: string): boolean => SENTENCE_END.test(text.slice(-8));

export const startsInLowerCase = (text: string): boolean => /^\p{Ll}/u.test(text);

export const opensBlock = (text: string): boolean => LIST_MARK.test(text) || BLOCK_LABEL.test(text);

/** Whether a line is mostly symbols, as a displayed formula is. */
export function isMostlySymbols(text: string): boolean {
  const sample = text.slice(0, 300);
  const words = sample.replace(/\b(?:sin|cos|tan|log|exp|lim|min|max|arg|det)\b/g, '');
  if (sample.includes('=') && !UNSPACED.test(sample)) return !/(?:^| )\p{L}{3,}[,:]?(?: |$)/u.test(words);
  return !/\p{L}{3}.*\p{L}{3}|[\p{L}\p{M}]{4}/u.test(words) && !UNSPACED.test(sample);
}

/** Whether a line on its own reads as a heading. */
export function isTitle(text: string): boolean {
  if (
    text.length > 120 ||
    !/^[#\d. ]*[\p{Lu}\p{Lo}]/u.test(text) ||
    /[=<>+]|^(?:Answer|Solution|Ans|A|Q)[.:] |[,;:]$|: file /.test(text)
  )
    return false;
  if (/^#+ /.test(text)) return true;
  if (endsSentence(text) || !/\p{L}{3}|\p{Lo}{2}/u.test(text)) return false;
  if (!/\p{Ll}|\p{Lo}/u.test(text)) return true;
  const statement = /\D{12}: |\d ?[+*/^-] ?\d|\b(?:is|are|we|have|has)\b| (?:that|the|of|by|to|as)$/.test(
    text,
  );
  return text.length < 70 && text.split(' ').length <= 9 && !statement;
}
