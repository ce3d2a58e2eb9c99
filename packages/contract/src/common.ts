import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w.:-]{1,128}$/, 'must be 1 to 128 letters, digits, - _ . or :');
export const idParamsSchema = z.object({ id: idSchema });

export const SUBJECTS = ['maths', 'physics', 'engineering', 'coding', 'other'] as const;
export const subjectSchema = z.enum(SUBJECTS);
export type Subject = z.infer<typeof subjectSchema>;

/** Who answered. The stand-in exists only in tests and stories. */
export const engineSchema = z.enum(['model', 'built-in', 'stand-in']);
export type Engine = z.infer<typeof engineSchema>;

/** A reply with no verdict and no guidance. It is never charged. */
export const refusalSchema = z.object({
  refusal: z.string(),
  reason: z.enum(['cannot_read_ink', 'needs_model', 'nothing_to_check', 'declined']).optional(),
  engine: engineSchema.optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const doneSchema = z.object({ ok: z.literal(true) });
