import type { StudyPassage } from '../material/material';
import { asStatement, capitalised, type Statement } from '../material/sentences';
import { wordsOf } from '../passages/language';
import { withTopic, type Draft } from './draft';
import type { Terms } from './terms';

const CLAIM_FIRST =
  /^(?<claim>.{18,}?)(?<!\b(?:not|just|only|is|simply|partly|named|called|has|have)),? (?:because|(?<=, )since|due to the fact that) .{15,}$/;
const REASON_FIRST = /^(?:Because|Since) [^,]{15,}, (?<claim>[^,]{25,})$/;
const REASON_FOLLOWS = /^(?:This|That) is (?:because|due to)|^The reason (?:for this )?is/;
const CONTRAST = /^(?<claim>.{20,}?),? (?:whereas|while) (?<rest>.{20,})$/;
const CONDITION =
  /^(?<condition>(?:If|When|Whenever) (?!it )[^,]{15,160}), (?:then )?(?<outcome>[^,]{20,})\.$/;

const unstopped = (text: string): string => text.replace(/[,.]$/, '');

/** Questions that ask why something holds, or what follows from it. */
export function reasonDrafts(
  passage: StudyPassage,
  statement: Statement,
  next: string | undefined,
  terms: Terms,
): Draft[] {
  const { text, excerpt } = statement;
  const draft = (shown: string, prompt: string, answerKey: string, share: number): Draft[] => {
    const clarity = asStatement(`${capitalised(unstopped(shown))}.`)?.clarity ?? 0;
    if (clarity < 0.3) return [];
    const subject = terms.within(shown)[0]?.weight ?? 0;
    const worth =
      share *
      Math.min(clarity, 2 * statement.clarity) *
      Math.min(1, 0.65 + 0.5 * subject) *
      terms.generality(shown) ** 2 *
      (shown.length > 200 ? 0.7 : 1);
    return worth > 0
      ? [{ kind: 'reason', passage, excerpt, prompt: withTopic(passage, prompt), answerKey, worth }]
      : [];
  };
  const why = (claim: string, answer: string): Draft[] =>
    draft(claim, `${capitalised(unstopped(claim))}. Explain why.`, answer, 1);

  const claim = (CLAIM_FIRST.exec(text) ?? REASON_FIRST.exec(text))?.groups?.claim;
  if (claim && wordsOf(claim).length >= 4) return why(claim, text);
  const explanation = next && REASON_FOLLOWS.test(next) ? asStatement(next) : undefined;
  if (explanation) return why(text, explanation.text);

  const condition = CONDITION.exec(text)?.groups?.condition;
  if (condition && statement.clarity > 0.6)
    return draft(condition, `${condition}, what follows?`, text, 0.45);
  const contrast = CONTRAST.exec(text)?.groups?.claim;
  return contrast
    ? draft(contrast, `Complete the contrast: ${unstopped(contrast)}, whereas …`, text, 0.7)
    : [];
}
