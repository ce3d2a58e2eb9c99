import type { StudyPassage } from '../material/material';
import { asStatement, sentencesOf, tidy } from '../material/sentences';
import { LIST_MARK, wordsOf } from '../passages/language';
import { isDamaged } from '../passages/passage';
import { withTopic, type Draft } from './draft';

/** "The current is given by", before a displayed formula. */
const LEADS_IN = /(?: (?:is|are|as|by|equals|that)|:)$/;
/** "Kinetic energy: E = ½mv²" */
const NAMED_FORMULA = /^(?:[-•] )?(?<name>\p{Lu}[\p{L}’' -]{3,50}): (?<formula>[^:]{0,30}=.{1,120})$/u;
const MAX_FORMULA_LENGTH = 200;
const BARE_FORMULA_WORTH = 0.08;
const EQUATION_NUMBER = /\s\(\d{1,2}(?:\.\d{1,3})?\)$/;

/** One equation that relates quantities, not a line of arithmetic or a chain of working. */
const isLaw = (formula: string): boolean =>
  formula.length < MAX_FORMULA_LENGTH &&
  !isDamaged(formula) &&
  /^[^=]*\p{L}[^=]*(?:=|≈)[^=]*\p{L}[^=]*$/u.test(formula.replace(/_\{[^{}]*\}/g, ''));

/** An equation with nothing to say what it is, which is all that a formula sheet has. */
function bareFormulaDrafts(passage: StudyPassage): Draft[] {
  if (isDamaged(passage.text) || passage.text.length > MAX_FORMULA_LENGTH) return [];
  const formula = passage.text
    .replace(LIST_MARK, '')
    .replace(EQUATION_NUMBER, '')
    .replace(/^\$+ ?| ?\$*[.,]?$/g, '');
  const [left, right, ...more] = formula.split('=').map((side) => side.trim());
  if (!left || !right || more.length > 0) return [];
  const shown = (maths: string): string => (passage.text.includes('$') ? `$${maths}$` : maths);
  const shared = { passage, excerpt: passage.text, worth: BARE_FORMULA_WORTH };
  const unknowns = new Set(formula.match(/\p{L}/gu));
  if (unknowns.size === 1 && /\p{L}.*[-+−]|[-+−\d].*\p{L}/u.test(left) && /^[-−]?[\d.]+$/.test(right)) {
    return [{ ...shared, kind: 'exercise', prompt: `Solve ${shown(formula)}.` }];
  }
  const prompt = withTopic(passage, `Complete the formula: ${shown(`${left} =`)} …`);
  return [{ ...shared, kind: 'recall', prompt, answerKey: shown(right) }];
}

export function formulaDrafts(passage: StudyPassage, next?: StudyPassage): Draft[] {
  if (passage.kind === 'formula') return bareFormulaDrafts(passage);
  if (passage.kind !== 'prose' || passage.text.length > 2000) return [];
  const { name, formula } = NAMED_FORMULA.exec(tidy(passage.text))?.groups ?? {};
  if (
    name &&
    formula &&
    isLaw(formula) &&
    wordsOf(formula.replace(/\\\w+/g, '')).length < 4 &&
    !/^(?:then|answer|solution|example|proof|note)/i.test(name)
  ) {
    const prompt = withTopic(passage, `Write down the formula for “${name}”.`);
    return [{ kind: 'recall', passage, excerpt: passage.text, prompt, answerKey: formula, worth: 0.95 }];
  }

  if (next?.kind !== 'formula' || next.index !== passage.index + 1 || !LEADS_IN.test(passage.text)) return [];
  const answerKey = next.text.replace(EQUATION_NUMBER, '').replace(/[.,]$/, '');
  const lead = asStatement(`${sentencesOf(passage.text).at(-1)?.replace(/:$/, '')}.`);
  if (!lead || !isLaw(answerKey) || wordsOf(lead.text).length < 5) return [];
  const prompt = withTopic(passage, `Write down the formula. ${lead.text.slice(0, -1)} …`);
  return [
    { kind: 'recall', passage: next, excerpt: next.text, prompt, answerKey, worth: 0.9 * lead.clarity },
  ];
}
