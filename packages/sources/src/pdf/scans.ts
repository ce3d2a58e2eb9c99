import { isFunctionWord, UNSPACED, wordsOf } from '../passages/language';
import { tally, type LinedPage } from './margins';

/** Fewer words than this on all of a file's pictured pages are a stamp or a caption, not its text. */
const MIN_WORDS_OVER_PICTURES = 30;
const MIN_PAGE_WORDS = 3;

const LATIN_WORD = /^(?:\p{Lu}?\p{Ll}+|\p{Lu}+)(?:['’-]\p{L}+)*$/u;
const isLatin = (word: string): boolean => /^\p{sc=Latin}/u.test(word);

function isSpeakable(token: string): boolean {
  if (UNSPACED.test(token)) return true;
  if (!isLatin(token)) return /^[\p{L}\p{M}]{2,}$/u.test(token) || /^\d[\d.,]*$/.test(token);
  return (
    LATIN_WORD.test(token) &&
    /[aeiouy\u00C0-\u024F]/i.test(token) &&
    !/[^aeiouy\u00C0-\u024F'’-]{6}|(.)\1\1/i.test(token)
  );
}

/** Failed recognition gives fragments that cannot be spoken, or none of the small words of any language. */
function isJunk(text: string): boolean {
  const tokens = text.split(/\s+/).map((token) => token.slice(0, 60).replace(/^[("“‘]+|[.,;:!?)"”’]+$/g, ''));
  const speakable = tokens.filter(isSpeakable).reduce((sum, token) => sum + token.length + 1, 0);
  if (speakable < 0.6 * text.length) return true;
  const latin = wordsOf(text).filter(isLatin);
  if (latin.length < 40 || latin.length < tokens.length / 2) return false;
  const meanLength = latin.join('').length / latin.length;
  return (
    meanLength < 3 ||
    latin.filter((word) => word.length > 2 && isFunctionWord(word)).length < 0.05 * latin.length
  );
}

const textOf = (page: LinedPage): string => page.lines.map((line) => line.text).join(' ');

/** A font without a usable character map leaves a page as unreadable as a scan. */
function isGarbled(page: LinedPage): boolean {
  const text = textOf(page);
  return text.length > 200 && (text.match(/[^\p{L}\p{N}\s.=+−()]/gu)?.length ?? 0) > 0.55 * text.length;
}

/** Empties the pages that are scans, and gives their numbers. A sound recognition layer is kept as text. */
export function stripScans(pages: LinedPage[]): number[] {
  const pictured = pages.filter((page) => page.pictured);
  const wording = (text: string): string => text.replace(/\d+/g, '');
  const repeats = tally(
    pictured.flatMap((page) => [...new Set(page.lines.map((line) => wording(line.text)))]),
  );
  const isWatermark = (text: string): boolean =>
    (repeats.get(wording(text)) ?? 0) > Math.max(1, pictured.length / 2);
  for (const page of pictured) page.lines = page.lines.filter((line) => !isWatermark(line.text));

  const legible = new Set(
    pictured.filter((page) => wordsOf(textOf(page)).length >= MIN_PAGE_WORDS && !isJunk(textOf(page))),
  );
  if (wordsOf([...legible].map(textOf).join(' ')).length < MIN_WORDS_OVER_PICTURES) legible.clear();

  return pages.flatMap((page, index) => {
    if (page.pictured ? legible.has(page) : !isGarbled(page)) return [];
    page.lines = [];
    return [index + 1];
  });
}
