import { endsSentence, isTitle, wordsOf } from './language';
import type { Passage } from './passage';

const BOILERPLATE_TITLE =
  /^(?:[\dA-Z]{1,2}\.? )?(?:(?:table of |brief )?contents|list of (?:figures|tables)|(?:subject |author )?index|(?:selected )?bibliography|references(?: and .{1,30})?|works cited|(?:further|recommended) reading|see also|external links|acknowledge?ments?|contributors|about the authors?|(?:conclusions? and )acknowledge?ments?|preface|foreword|dedication|colophon|copyright|(?:.{0,40} )?licen[cs]e|keywords|(?:image )?(?:sources|credits)|inhalt(?:sverzeichnis)?|literatur(?:verzeichnis)?|table des matières|bibliographie|références|índice|bibliografía|referencias|содержание|литература|目次|目录|索引|参考文献.{0,12}|.{0,6}謝辞):?$/i;
const LEGAL =
  /©|\bcopyright\b|all rights reserved|creative commons|\blicen[cs]ed? (?:under|agreement)|\bISBN\b|project gutenberg|transcriber|permission is (?:hereby )?granted|without (?:any )?warranty|\bdoi:/i;
/** Dots that lead to a page number, a numbered citation, or an author followed by initials. */
const LISTING =
  /(?:\. ?){5}\s?[\divx]{1,4}(?: |$)|^\[\w{1,8}\] \p{Lu}|^\p{Lu}\p{Ll}+, (?:\p{Lu}\. ?){1,3}.{0,120}\b(?:19|20)\d\d\b/u;
const INDEX_ENTRY = /\p{L}, \d{1,4}(?:[,–-] ?\d{1,4}){0,9}(?= \p{L}|$)/gu;
const COVER_WORDS = 80;

const isRunningText = ({ kind, text }: Passage): boolean =>
  kind === 'prose' && text.length > 200 && endsSentence(text);

const continuesContents = (next: Passage[]): boolean =>
  next.filter(({ page, text }) => page === next[0]?.page && /\p{L}.* \d{1,4}$/u.test(text.slice(-200)))
    .length >= 3;

const isBoilerplateTitle = (passage?: Passage): boolean =>
  !!passage && passage.text.length < 60 && BOILERPLATE_TITLE.test(passage.text);

/** Entries of a contents list look like headings, so it ends with its last page or where sentences begin. */
function endOfContents(passages: Passage[], start: number): number {
  for (let index = start + 1; index < passages.length; index++) {
    const [previous, passage, ...next] = passages.slice(index - 1, index + 8);
    if (!passage || !previous) break;
    if (passage.page !== previous.page && !continuesContents([passage, ...next])) return index;
    const sentence =
      passage.kind === 'prose' && endsSentence(passage.text) && wordsOf(passage.text).length > 7;
    if (sentence && !LISTING.test(passage.text) && !/^\d+\. /.test(passage.text)) {
      return previous.kind === 'heading' && index > start + 1 ? index - 1 : index;
    }
  }
  return passages.length;
}

function endOfSection(passages: Passage[], start: number): number {
  const title = passages[start]?.text ?? '';
  if (/contents|inhalt|matières|índice|содержание|目次|目录/i.test(title))
    return endOfContents(passages, start);
  if (/^keywords/i.test(title)) return start + 2;
  for (let index = start + 1; index < passages.length; index++) {
    const passage = passages[index];
    if (!passage) break;
    // Where the title itself is in plain type, so is the one that ends its section.
    if (
      passages[start]?.kind !== 'heading' &&
      isTitle(passage.text) &&
      !LISTING.test(passage.text) &&
      passages.slice(index + 1, index + 2).some(isRunningText)
    )
      return index;
    // An index has a heading for each letter, and a section about array indices is no index.
    if (
      /index|索引/i.test(title)
        ? isRunningText(passage)
        : passage.kind === 'heading' && passage.text.length > 2
    )
      return index;
  }
  return passages.length;
}

function markTitledSections(passages: Passage[]): void {
  let end = 0;
  for (const [index, passage] of passages.entries()) {
    if (index >= end && isBoilerplateTitle(passage)) end = endOfSection(passages, index);
    if (index < end) passage.boilerplate = true;
  }
}

/** Project Gutenberg marks where the book itself starts and ends. */
function markOutsideBook(passages: Passage[]): void {
  const find = (edge: string): number =>
    passages.findIndex(({ text }) => text.startsWith('***') && new RegExp(`^\\*+ ?${edge} OF TH`).test(text));
  const [start, end] = [find('START'), find('END')];
  for (const [index, passage] of passages.entries()) {
    if (index <= start || (end >= 0 && index >= end)) passage.boilerplate = true;
  }
}

function isBoilerplatePage(page: Passage[], number: number, pageCount: number): boolean {
  const text = page.map((passage) => passage.text).join(' ');
  const listings = page.filter((passage) => LISTING.test(passage.text)).length;
  if (
    listings >= 4 &&
    listings > page.length / 2 &&
    page.filter(isRunningText).every((item) => LISTING.test(item.text))
  )
    return true;
  if ((text.match(INDEX_ENTRY)?.length ?? 0) > Math.max(8, text.length / 60)) return true;
  if (pageCount < 3 || number > 4) return false;
  if (
    LEGAL.test(text) &&
    text.length < 2000 &&
    page.filter(isRunningText).every((item) => LEGAL.test(item.text))
  ) {
    return page.filter((item) => LEGAL.test(item.text)).length >= page.length / 4;
  }
  const sentences = page.some(
    (passage) => /[=?]/.test(passage.text) || (endsSentence(passage.text) && passage.text.length > 30),
  );
  const titlePage = number === 1 || (pageCount > 30 && page.every(({ kind }) => kind === 'heading'));
  return titlePage && wordsOf(text).length < COVER_WORDS && !sentences;
}

/** Marks the cover, contents, licence, index and bibliography. */
export function markBoilerplate(passages: Passage[], pageCount = 0): void {
  markTitledSections(passages);
  markOutsideBook(passages);
  const pages = Array.from({ length: pageCount }, (): Passage[] => []);
  for (const passage of passages) {
    const opening = passage.text.slice(0, 600);
    if (LEGAL.test(opening) || LISTING.test(opening)) passage.boilerplate = true;
    if (passage.page) pages[passage.page - 1]?.push(passage);
  }
  for (const [index, page] of pages.entries()) {
    if (isBoilerplatePage(page, index + 1, pageCount)) for (const passage of page) passage.boilerplate = true;
  }
}
