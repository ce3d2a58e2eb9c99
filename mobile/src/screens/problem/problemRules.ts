import { LIMITS, subjectSchema } from '@whiteboard/contract';
import { z } from 'zod';
import { i18n } from '../../lib/i18n';
import type { Draft } from '../../storage/drafts';

function atMost(limit: number, key: 'textTooLong' | 'titleTooLong'): z.core.$ZodCheck<string> {
  return z.maxLength(limit, {
    error: ({ input }) => i18n.t(`problem:errors.${key}`, { limit, excess: String(input).length - limit }),
  });
}

const titleLength = atMost(LIMITS.titleLength, 'titleTooLong');

export const titleSchema = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('problem:errors.titleMissing') })
  .check(titleLength);

const optionalText = z.string().check(atMost(LIMITS.problemLength, 'textTooLong'));

const TEXT_RULES = {
  required: optionalText.regex(/\S/, { error: () => i18n.t('problem:errors.textMissing') }),
  optional: optionalText,
  /** The field is hidden, and what it holds is kept for later. */
  unused: z.string(),
};
export type TextRule = keyof typeof TEXT_RULES;

export function draftSchema(text: TextRule): z.ZodType<Draft, Draft> {
  return z.object({
    text: TEXT_RULES[text],
    title: z.string().trim().check(titleLength).nullable(),
    subject: subjectSchema.nullable(),
  });
}
