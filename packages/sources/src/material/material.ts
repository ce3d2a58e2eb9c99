import type { PageRange, Reference } from '@whiteboard/contract';
import { BLOCK_LABEL } from '../passages/language';
import { withoutDamageMarks, type ParsedSource, type Passage } from '../passages/passage';
import type { SavedQuestion } from './asked';
import { isCalculation, NAMED_LABEL, unlabelled } from './exerciseWording';
import { findQuote } from './quotes';
import { isAdministrative } from './sentences';

/** A passage that a question may come from. */
export interface StudyPassage extends Passage {
  /** Its place in reading order. The numbers skip what is not studied. */
  index: number;
  /** The place of the passage that it is, or is a piece of, in the parsed source. */
  origin: number;
  heading?: string;
}

/** No piece of prose is longer. */
export const PIECE_LENGTH = 1800;
const CONTEXT_LENGTH = 3000;
/** A PDF passage shorter than this is shown with its neighbours on the page. */
const SHORT_PASSAGE = 300;
const NEARBY_PASSAGES = 300;
const HEADING_LENGTH = 300;
const NUMBERED_HEADING = /^\d{1,2}(?:\.\d{1,2}){0,3}\.? \S/u;
/** What is studied of a very long source for one request, in characters, and in how many stretches. */
const SAMPLE = { length: 700_000, stretches: 100 };

/** The labels in a PDF's figures are as large as headings. Where sections are numbered, only those count. */
function sectionHeadings({ passages, pages }: ParsedSource): Set<Passage> {
  const headings = passages.filter(({ kind, text }) => kind === 'heading' && !BLOCK_LABEL.test(text));
  const numbered = headings.filter(({ text, boilerplate }) => !boilerplate && NUMBERED_HEADING.test(text));
  return new Set(pages && numbered.length >= 3 ? numbered : headings);
}

/** Leaves out the parts of a handout about deadlines and marks, unless that is all there is. */
function withoutAdministration(passages: StudyPassage[]): StudyPassage[] {
  let inside = false;
  const rest = passages.filter(({ kind, text }) => {
    const title = text.slice(0, 60);
    if (isAdministrative(title)) inside = true;
    else if (inside)
      inside = !(kind === 'heading' || NAMED_LABEL.test(title) || isCalculation(unlabelled(text)));
    return !inside;
  });
  return rest.some(({ kind }) => kind === 'prose') ? rest : passages;
}

/** Cuts a very long paragraph, such as a transcript, between sentences, so that all of it can be asked about. */
function piecesOf({ kind, text }: Passage): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (kind === 'prose' && text.length - start > PIECE_LENGTH) {
    const window = text.slice(start, start + PIECE_LENGTH);
    const sentenceEnd = Math.max(window.lastIndexOf('. '), window.lastIndexOf('。'));
    const length =
      [sentenceEnd, window.lastIndexOf(' ')].find((at) => at > PIECE_LENGTH / 4) ?? PIECE_LENGTH - 1;
    pieces.push(window.slice(0, length + 1).trim());
    start += length + 1;
  }
  return [...pieces, text.slice(start).trim()];
}

export function studyPassages(source: ParsedSource, range?: PageRange): StudyPassage[] {
  const headings = sectionHeadings(source);
  let heading: string | undefined;
  let count = 0;
  const studied = source.passages.flatMap((passage, origin) => {
    if (headings.has(passage))
      heading = passage.boilerplate ? undefined : passage.text.slice(0, HEADING_LENGTH);
    const outside = range && passage.page && (passage.page < range.from || passage.page > range.to);
    const pieces = piecesOf(passage).map((text) => ({ ...passage, text, origin, index: count++, heading }));
    return passage.boilerplate || outside ? [] : pieces;
  });
  return withoutAdministration(studied);
}

/** Stretches from all over a source that is too long to weigh whole. Each `turn` takes other ones. */
export function sampleOf(passages: StudyPassage[], turn: number): StudyPassage[] {
  const total = passages.reduce((sum, { text }) => sum + text.length + 20, 0);
  const stretch = SAMPLE.length / SAMPLE.stretches;
  const period = Math.ceil(total / SAMPLE.length);
  let offset = 0;
  return passages.filter(({ text }) => {
    const taken = Math.floor(offset / stretch) % period === turn % period;
    offset += text.length + 20;
    return taken;
  });
}

/** The passages near one, which is all that a follow-up needs. */
export function surroundings(passages: StudyPassage[], centre: StudyPassage): StudyPassage[] {
  const at = passages.indexOf(centre);
  return passages.slice(Math.max(0, at - NEARBY_PASSAGES), at + NEARBY_PASSAGES);
}

function contextOf({ passages }: ParsedSource, passage: StudyPassage, excerpt: string): string {
  const text = withoutDamageMarks(passage.text);
  if (text.length > CONTEXT_LENGTH) {
    const from = Math.max(0, text.indexOf(excerpt) - CONTEXT_LENGTH / 3);
    return text.slice(from, from + CONTEXT_LENGTH + excerpt.length);
  }
  if (!passage.page || text.length > SHORT_PASSAGE || passages[passage.origin]?.text !== passage.text)
    return text;
  return passages
    .slice(Math.max(0, passage.origin - 2), passage.origin + 3)
    .filter((other) => other.page === passage.page && other.text.length < CONTEXT_LENGTH / 2)
    .map((other) => withoutDamageMarks(other.text))
    .join('\n\n');
}

/** The page or paragraph comes from the passage alone, never from whoever wrote the question. */
export function referenceTo(source: ParsedSource, passage: StudyPassage, excerpt: string): Reference {
  const { page, paragraph, heading } = passage;
  const place = page ? { page, printedPage: source.printedPages?.[page] } : { paragraph };
  return { ...place, heading, excerpt, context: contextOf(source, passage, excerpt) };
}

/** The passage that a saved reference quotes, or failing that one at its page or paragraph. */
export function passageAt(
  passages: StudyPassage[],
  reference: SavedQuestion,
): { passage?: StudyPassage; excerpt?: string } {
  const there = passages.filter(({ page, paragraph }) =>
    page ? page === reference.page : paragraph !== undefined && paragraph === reference.paragraph,
  );
  for (const passage of there) {
    const excerpt = findQuote(withoutDamageMarks(passage.text), reference.excerpt);
    if (excerpt) return { passage, excerpt };
  }
  return { passage: there[0] };
}
