import { difficultySchema, LIMITS, setRequestSchema, type Difficulty } from '@whiteboard/contract';
import { z } from 'zod';
import { i18n } from '../../lib/i18n';
import type { SetOptions } from '../../storage/practice';

export interface SetForm {
  count: string;
  difficulty: Difficulty;
  from: string;
  to: string;
}

export const DEFAULT_OPTIONS: SetOptions = { count: 10, difficulty: 'medium' };

export function toSetForm({ count, difficulty, pageRange }: SetOptions): SetForm {
  return {
    count: String(count),
    difficulty,
    from: String(pageRange?.from ?? ''),
    to: String(pageRange?.to ?? ''),
  };
}

/** A blank page field means the source's first or last page. */
export function setFormSchema(pages: number): z.ZodType<SetOptions, SetForm> {
  const countError = i18n.t('practice:generate.countError', {
    min: LIMITS.minQuestions,
    max: LIMITS.maxQuestions,
  });
  const page = z
    .string()
    .trim()
    .refine((text) => text === '' || (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= pages), {
      error: i18n.t('practice:generate.pageError', { pages }),
    });
  return z
    .object({
      count: z
        .string()
        .refine((text) => setRequestSchema.shape.count.safeParse(Number(text)).success, countError),
      difficulty: difficultySchema,
      from: page,
      to: page,
    })
    .refine(({ from, to }) => !from || !to || Number(from) <= Number(to), {
      path: ['to'],
      error: i18n.t('practice:generate.orderError'),
    })
    .transform(({ count, difficulty, from, to }) => ({
      count: Number(count),
      difficulty,
      pageRange: from || to ? { from: Number(from || 1), to: Number(to || pages) } : undefined,
    }));
}
