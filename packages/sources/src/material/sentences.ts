import { endsSentence, LIST_MARK, wordsOf } from '../passages/language';
import { isDamaged } from '../passages/passage';

const BOUNDARY =
  /[.!?؟।]["'”’)*]{0,2}[⁰¹²³⁴-⁹]{0,2}\s+(?=["'“”‘([*$\uFFFD]{0,2}[\p{Lu}\p{Lo}\d])|[。．！？]\s*/gu;
const ABBREVIATION =
  /(?:^|[\s(])(?:e\.g|i\.e|cf|vs|figs?|eqs?|sec|ch|no|dr|mr|mrs|prof|st|al|approx|pp?)\.$|(?:^| )\p{Lu}\. \p{Lu}\.$/iu;
const MAX_PASSAGE_LENGTH = 20_000;

/** Each sentence is a word-for-word stretch of `text`. */
export function sentencesOf(text: string): string[] {
  const sentences: string[] = [];
  const read = text.slice(0, MAX_PASSAGE_LENGTH);
  let start = LIST_MARK.exec(read)?.[0].length ?? 0;
  for (const { index, 0: boundary } of read.matchAll(BOUNDARY)) {
    if (index < start || ABBREVIATION.test(read.slice(Math.max(0, index - 8), index + 1))) continue;
    sentences.push(read.slice(start, index + boundary.length).trim());
    start = index + boundary.length;
  }
  return [...sentences, read.slice(start).trim()].filter(Boolean);
}

/** Mentions of something that only the open source shows. */
const POINTER =
  /\b(?:fig(?:ure)?s?|tables?|eq(?:uation|n)?s?|sec(?:tion)?s?|chapters?|pages?|appendix|exercises?|problems?|theorems?|lemmas?|examples?|steps?|patterns?|slides?|homework|parts?|lines?|cases?)\.? ?\(?(?:[\d\uFFFD]|[IVX]+\b|[a-h]\))|\b(?:shown|pictured|illustrat\w+|depicted|aforementioned|foregoing|preceding)\b|\b(?:above|below)\b(?! (?:the|a|an|its|\d|zero|sea|ground|which))|\b(?:this|the|next|previous|last|following|earlier|later) (?:figure|diagram|schematic|picture|table|chapter|section|book|text|paper|page|slide|lecture|notes)\b|\b(?:previous|earlier|last|next) (?:example|exercise|problem|part|question|result)|\bas (?:before|claimed|described|stated|mentioned|discussed)\b|\((?:\d{1,2}(?:\.\d{1,2})?[a-z]?|[A-Za-z]{1,2}\d′?)\)(?<=(?:^|\s)\([^()]+\))|https?:|www\.|\w@\w|\.(?:gif|png|jpg|com|org)\b|!\[|[図表式] ?\d|以下|上記/i;
const HOUSEKEEPING =
  /\b(?:homeworks?|deadline|due date|submit\w*|hand(?:ed)? in|grad(?:ed|ing)|office hours|extra credits?|assignments?|todo|this (?:course|week)|last week|thanks?|reader|author)\b/i;
/** Text in a source that addresses a program is not something to study. */
const ADDRESSES_A_MODEL = /\b(?:ignore|disregard)\b.{0,40}\binstructions\b|\bsystem prompt\b/i;
const CONNECTIVE =
  /^(?:However|Thus|Hence|Therefore|Also|Now|So|But|And|Then|Furthermore|Moreover|Of course|In fact|In general|In other words|Simply put|Essentially|Basically|Typically|Consequently|Similarly|Likewise|Finally|First(?:ly)?|Second(?:ly)?|Again|Conversely|On the other hand|Note that|Notice that|Recall that|Remember that|Remember|As you can see|Actually|Obviously|Indeed|Incidentally|Interestingly|Unfortunately|Fortunately|Surprisingly|Alternatively|As a matter of fact)[,:]? (?:that )?/;
const LEANS_BACK =
  /^(?:It|Its|They|Their|That|He|She|His|Both|Each of|Another|Other|Others|Otherwise|Namely|Consider|Instead|Rather|Again|Together|Next|Or|Yet|For (?:example|instance)|The (?:other|same|result|answer|reason|rest|first|second|third|last|only))\b|\b(?:[Tt]his|[Tt]hese|[Tt]hose|[Ss]uch(?! as| that)|[Hh]ere|former|latter|following|follows|now|again)\b|^[^,]{0,40}, (?:they|it) |^(?:この|これ|その|それ|ここ|すなわち|あるいは|前の|また|さらに)/;
const CHATTY =
  /\b(?:I|[Ww]e|[Oo]ur|us|[Yy]ou|[Yy]our|[Mm]y|me|[Ll]et|[Pp]lease|[Ss]uppose|[Ii]magine|perhaps|probably|hopefully|might|[Cc]urrently)\b|[!?]/;

const ADMINISTRATIVE =
  /^(?:course |class )?(?:practicalities|grading|office hours|announcements|logistics)(?:$|[:.]| about| policy)|\bextra credits?\b/i;

/** Whether a title opens a part about running the course. */
export const isAdministrative = (title: string): boolean => ADMINISTRATIVE.test(title);

export const pointsElsewhere = (text: string): boolean => POINTER.test(text);

export const isHousekeeping = (text: string): boolean =>
  HOUSEKEEPING.test(text) || ADDRESSES_A_MODEL.test(text);

export const capitalised = (text: string): string =>
  /^[a-z]{2}|^a /.test(text) ? text.charAt(0).toUpperCase() + text.slice(1) : text;

/** Leaves out what only makes sense in place: links, citations, footnote marks and stress. */
export function tidy(text: string): string {
  return text
    .replace(/\[([^[\]]{1,200})\]\([^()\s]{1,300}\)/g, '$1')
    .replace(/ \[\d{1,3}(?:, ?\d{1,3})*\](?=[ .,])(?<=[a-z"”] \[[^[]+)/g, '')
    .replace(/(?<=\p{L}{3}[.,”])[⁰¹²³⁴-⁹]+/gu, '')
    .replace(/(?<![\w*])(\*{1,2}|_{1,2})(\p{L}[^*_$`]{0,200})\1(?![\w*])/gu, '$2')
    .replace(/(^|[ (])”(?=\S)/g, '$1“')
    .replace(/ ([;:,])(?= )/g, '$1');
}

export interface Statement {
  /** As the source has it. */
  excerpt: string;
  /** As a question shows it. */
  text: string;
  /** From 0 to 1: how well it reads away from the source. */
  clarity: number;
}

/** Undefined for a sentence that no question should rest on. */
export function asStatement(excerpt: string): Statement | undefined {
  if (excerpt.length > 450 || isDamaged(excerpt) || isHousekeeping(excerpt)) return undefined;
  const text = capitalised(tidy(excerpt).replace(CONNECTIVE, '').replace(CONNECTIVE, ''));
  const length = wordsOf(text).length;
  if (length < 2) return undefined;

  const unpaired = text.split('(').length !== text.split(')').length || text.split('$').length % 2 === 0;
  const whole =
    endsSentence(text) && /^[\p{Lu}\p{Lo}$]/u.test(text) && !/^\p{Ll}/u.test(excerpt) && !unpaired;
  const faults: [boolean, number][] = [
    [pointsElsewhere(text), 0.05],
    [!whole, 0.2],
    [LEANS_BACK.test(text), 0.3],
    [CHATTY.test(text), 0.55],
    [(length < 7 && !/\d|=/.test(text)) || length > 38, 0.7],
    [text.length < excerpt.length - 2 && CONNECTIVE.test(excerpt), 0.85],
  ];
  return {
    excerpt,
    text,
    clarity: faults.reduce((clarity, [found, share]) => (found ? clarity * share : clarity), 1),
  };
}
