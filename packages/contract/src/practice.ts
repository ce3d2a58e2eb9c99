import { z } from 'zod';
import { engineSchema, idSchema, refusalSchema } from './common';
import { LIMITS } from './limits';

export const sourceKindSchema = z.enum(['pdf', 'txt', 'md']);
export type SourceKind = z.infer<typeof sourceKindSchema>;

const KINDS_BY_EXTENSION = new Map<string, SourceKind>([
  ['pdf', 'pdf'],
  ['txt', 'txt'],
  ['md', 'md'],
  ['markdown', 'md'],
]);

export function sourceKindOf(filename: string): SourceKind | undefined {
  return KINDS_BY_EXTENSION.get(/\.(\w+)$/.exec(filename)?.[1]?.toLowerCase() ?? '');
}

export const sourceReplySchema = z.object({
  remoteId: idSchema,
  pages: z.int().optional(),
  paragraphs: z.int().optional(),
  skippedPages: z.array(z.int()).optional().describe('Scanned pages, from which no question can come'),
});
export type SourceReply = z.infer<typeof sourceReplySchema>;

export const sourcePageParamsSchema = z.object({ id: idSchema, page: z.coerce.number().int().min(1) });
export const sourcePageReplySchema = z.object({
  image: z.string().describe('A PNG picture in base64'),
  width: z.int(),
  height: z.int(),
});
export type SourcePageReply = z.infer<typeof sourcePageReplySchema>;

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export const difficultySchema = z.enum(DIFFICULTIES);
export type Difficulty = z.infer<typeof difficultySchema>;

export const referenceSchema = z.object({
  page: z.int().min(1).optional().describe('The physical page of a PDF'),
  printedPage: z.string().max(32).optional().describe('The number printed on that page, where it differs'),
  paragraph: z.int().min(1).optional(),
  heading: z.string().max(300).optional(),
  excerpt: z.string().max(4000),
  context: z.string().max(12_000).describe('The passage that holds the excerpt, word for word'),
});
export type Reference = z.infer<typeof referenceSchema>;

export const questionSchema = z.object({
  id: idSchema,
  prompt: z.string().max(LIMITS.problemLength),
  answerKey: z.string().max(LIMITS.problemLength).optional(),
  reference: referenceSchema,
});
export type Question = z.infer<typeof questionSchema>;

export const pageRangeSchema = z
  .object({ from: z.int().min(1), to: z.int().min(1) })
  .refine((range) => range.from <= range.to, { path: ['to'], error: 'must not come before "from"' });
export type PageRange = z.infer<typeof pageRangeSchema>;

export const setRequestSchema = z.object({
  id: idSchema,
  sourceId: idSchema,
  count: z.int().min(LIMITS.minQuestions).max(LIMITS.maxQuestions),
  difficulty: difficultySchema,
  pageRange: pageRangeSchema.optional(),
});
export type SetRequest = z.infer<typeof setRequestSchema>;

export const setReplySchema = z.union([
  z.object({
    questions: z.array(questionSchema),
    engine: engineSchema,
    notice: z.string().optional().describe('Says why the set is shorter than was asked'),
  }),
  refusalSchema,
]);
export type SetReply = z.infer<typeof setReplySchema>;

export const followUpRequestSchema = z.object({ id: idSchema });
export const followUpReplySchema = z.union([
  z.object({ question: questionSchema, engine: engineSchema }),
  refusalSchema,
]);
export type FollowUpReply = z.infer<typeof followUpReplySchema>;

/** The app's own copy of a set, sent again for free when the server no longer knows it. */
export const restoreSetRequestSchema = z.object({
  setId: idSchema.optional().describe('The id of the request that made the set, by which it is deleted'),
  sourceId: idSchema,
  difficulty: difficultySchema,
  questions: z.array(questionSchema).min(1).max(500),
});
export type RestoreSetRequest = z.infer<typeof restoreSetRequestSchema>;

export const answerCheckRequestSchema = z.object({
  answer: z.string().min(1).max(LIMITS.lineLength),
  answerKey: z.string().min(1).max(LIMITS.problemLength),
});
export const answerCheckReplySchema = z.object({ verdict: z.enum(['right', 'wrong', 'undecided']) });
export type AnswerCheckReply = z.infer<typeof answerCheckReplySchema>;
