import type { StudyPassage } from '../material/material';
import { asStatement, capitalised, pointsElsewhere, tidy, type Statement } from '../material/sentences';
import { isEnglishFunctionWord, wordsOf } from '../passages/language';
import { blankOut } from './blanks';
import { topicOf, withTopic, type Draft } from './draft';
import { isContentWord, singular, type Terms } from './terms';

const TERM = String.raw`(?:["“] ?)?(?<term>\p{L}[\p{L}’'-]*(?: [\p{L}’'-]+){0,4}?)[,.]?["”]?`;
const ASIDE = String.raw`(?: \([^()]{1,40}\))?`;

/** "… is called inertia." */
const NAMED = new RegExp(
  String.raw`^(?<meaning>.{20,}?),? (?:is|are) (?:\w+ly |also |often |sometimes )?(?:called|known as|termed|referred to as) (?<article>an? |the )?${TERM}${ASIDE}(?:[.;:]|,? (?:or|because|since|and|which)\b|$)`,
  'u',
);
/** "Velocity is the rate at which …" */
const DESCRIBED = new RegExp(
  String.raw`^(?:Definition[ \d.]*[.:] )?(?<article>An? |The )?${TERM}${ASIDE} (?<verb>is defined as|are defined as|refers to|means|is|are) (?<meaning>.{20,})$`,
  'u',
);
/** "Entropy: a measure of …" */
const LISTED = /^(?<term>\p{L}[\p{L}\d’' -]{1,40}?)(?::| [–—-]) (?<meaning>.{15,})$/u;
const NOT_A_TERM =
  /^(?:proof|note|notes|hint|example|solution|answer|question|remark|table|figure|procedure|source|title|author|date|warning|tip|step|definition|theorem|lemma|summary|for now|then|review|page)\b/i;
const OPINION =
  /^(?:an?|the) (?:very|bit|little|good|great|bad|simple|easy|useful|important|common|same|only|most|best|lot|rather|quite|fairly|much|more|reasonable|matter|one|first|last|key to|subject|\w+est)\b/;

const isTermLike = (term: string): boolean => {
  const words = term.split(' ');
  const small = words.filter((word) => isEnglishFunctionWord(word) && word !== 'of');
  return small.length === 0 && isContentWord(words[0] ?? '') && !NOT_A_TERM.test(term);
};

/** A sentence's first word is capitalised whether or not it is a name. */
const inSentenceCase = (term: string, passage: StudyPassage): string =>
  /^\p{Lu}\p{Ll}+(?:[ -]\p{Ll}+)*$/u.test(term) &&
  !new RegExp(`\\p{Ll} ${term}`, 'u').test(passage.text) &&
  !/['’]/.test(term)
    ? term.toLowerCase()
    : term;

function bothWays(
  passage: StudyPassage,
  statement: Statement,
  term: string,
  worth: number,
  next = '',
): Draft[] {
  const elaborates =
    /^(?:It|Its|They|This|That is)\b/.test(next) || next.toLowerCase().includes(term.toLowerCase());
  const more = elaborates && !pointsElsewhere(next) ? asStatement(next)?.text : undefined;
  const shared = { passage, excerpt: statement.excerpt, term: singular(term), worth };
  const asked = `Explain what is meant by “${term}”.`;
  const blanked = blankOut(statement.text, term);
  const telling = blanked.toLowerCase().includes(singular(term));
  return [
    {
      ...shared,
      kind: 'definition',
      prompt: withTopic(passage, asked, term),
      answerKey: more ? `${statement.text} ${more}` : statement.text,
    },
    {
      ...shared,
      kind: 'naming',
      prompt: `Name the term: ${blanked}`,
      answerKey: term,
      worth: telling ? worth / 3 : worth,
    },
  ];
}

export function definitionDrafts(
  passage: StudyPassage,
  statement: Statement,
  next: string | undefined,
  terms: Terms,
): Draft[] {
  const named = NAMED.exec(statement.text)?.groups;
  if (named?.term && isTermLike(named.term))
    return bothWays(
      passage,
      statement,
      named.term,
      statement.clarity *
        Math.min(1, 0.7 + terms.weightOf(named.term) / 2) *
        terms.generality(statement.text) ** 0.5,
      next,
    );

  const { term, article = '', verb = '', meaning = '' } = DESCRIBED.exec(statement.text)?.groups ?? {};
  if (!term || !isTermLike(term) || OPINION.test(meaning)) return [];
  const explicit = verb.includes(' ') || /^Definition/.test(passage.text);
  const classifies = /^(?:an?|the|any) /.test(meaning) || /^\w+s (?:that|which|whose|used)\b/.test(meaning);
  if (!explicit && !classifies) return [];
  const weight = terms.weightOf(term);
  // "The output is a square wave" tells of one output; "An inverter is a gate that …" defines a kind.
  const general = article !== 'The ' || (weight > 0.55 && /^the /.test(meaning));
  const specifies =
    /\b(?:that|which|where|whose|used|designed|in which)\b|^the \w+ of|\ba (?:measure|type|kind|form) of/.test(
      meaning,
    );
  if (!explicit && (!general || (!specifies && weight < 0.4))) return [];
  const worth = statement.clarity * (explicit ? 1 : Math.min(1, (specifies ? 0.75 : 0.45) + weight / 3));
  return bothWays(passage, statement, article ? term : inSentenceCase(term, passage), worth, next);
}

/** From a glossary entry, or a slide's "Features: …". */
export function entryDrafts(passage: StudyPassage, excerpt: string): Draft[] {
  if (excerpt.includes('](') || excerpt.endsWith(':')) return [];
  const { term, meaning } = LISTED.exec(tidy(excerpt))?.groups ?? {};
  const clarity = meaning ? asStatement(`${capitalised(meaning).replace(/\.$/, '')}.`)?.clarity : undefined;
  if (!term || !meaning || !clarity || !isTermLike(term) || term.split(' ').length > 4) return [];
  const stressed = passage.stressed?.some((phrase) => phrase.startsWith(term)) ?? false;
  const topic = topicOf(passage);
  if (/^(?:an?|the) /i.test(meaning) || !topic || /glossary|definitions|terms|vocabulary/i.test(topic)) {
    const worth = clarity * (stressed || wordsOf(meaning).length > 5 ? 0.85 : 0.4);
    return bothWays(passage, { excerpt, text: `${term}: ${meaning}`, clarity }, term, worth);
  }
  const prompt = `${topic}: what is given for “${term}”?`;
  return [
    {
      kind: 'recall',
      passage,
      excerpt,
      prompt,
      answerKey: meaning,
      worth: clarity * (stressed ? 0.75 : 0.45),
    },
  ];
}
