import { z } from 'zod';
import { engineSchema, idSchema, refusalSchema, subjectSchema } from './common';
import { LIMITS } from './limits';

export const TUTOR_MODES = ['hint', 'step_check', 'explain', 'review'] as const;
export const tutorModeSchema = z.enum(TUTOR_MODES);
export type TutorMode = z.infer<typeof tutorModeSchema>;

export const hintLevelSchema = z.literal([1, 2, 3]);
export type HintLevel = z.infer<typeof hintLevelSchema>;

const lineIdSchema = z.int().min(1).describe("The line's number on its page, from 1");
const lineTextSchema = z.string().max(LIMITS.lineLength);
const imageSchema = z.string().min(1).describe('A PNG, JPEG or WebP picture in base64');

export const pageLineSchema = z.object({
  id: lineIdSchema,
  box: z
    .object({ x: z.number(), y: z.number(), width: z.number().min(0), height: z.number().min(0) })
    .optional()
    .describe("Where the line's ink is, in page units. Absent for working that was only typed"),
  text: lineTextSchema.optional().describe('Present when the student typed or corrected the line'),
  ignore: z.boolean().optional(),
  focus: z.boolean().optional().describe('The student lassoed this line to ask about it'),
});
export type PageLine = z.infer<typeof pageLineSchema>;

export const pageRefSchema = z.object({
  pageId: idSchema,
  revision: z.int().min(0),
  number: z
    .int()
    .min(1)
    .optional()
    .describe("The page's number in the notebook, for a review's text to name"),
  lines: z.array(pageLineSchema).max(LIMITS.linesPerPage).optional(),
});
export type PageRef = z.infer<typeof pageRefSchema>;

export const tutorRequestSchema = z.object({
  id: idSchema,
  mode: tutorModeSchema,
  subject: subjectSchema.optional(),
  text: z.string().max(LIMITS.problemLength).optional().describe('The problem'),
  image: z
    .union([imageSchema, z.array(imageSchema).max(LIMITS.pagesPerReview)])
    .optional()
    .describe('The ink: one picture, or for a review one for each of pageRefs'),
  photo: imageSchema.optional().describe('The problem image with whatever is written on it'),
  ask: z.string().max(LIMITS.askLength).optional(),
  hintLevel: hintLevelSchema.optional(),
  questionId: idSchema.optional(),
  earlier: z
    .array(lineTextSchema)
    .max(LIMITS.earlierLines)
    .optional()
    .describe('What was last read of the working on earlier pages'),
  pageRefs: z.array(pageRefSchema).min(1).max(LIMITS.pagesPerReview),
});
export type TutorRequest = z.infer<typeof tutorRequestSchema>;

export const annotationSchema = z.object({
  pageId: idSchema,
  lineId: z.int(),
  kind: z.enum(['tick', 'error', 'carried', 'note']),
  note: z.string().optional(),
});
export type Annotation = z.infer<typeof annotationSchema>;

export const LINE_ROLES = [
  'working',
  'side',
  'problem',
  'label',
  'prose',
  'code',
  'diagram',
  'crossed_out',
] as const;
export const lineRoleSchema = z.enum(LINE_ROLES);
export type LineRole = z.infer<typeof lineRoleSchema>;

export const readLineSchema = z.object({
  pageId: idSchema,
  id: z.int(),
  text: z.string().describe('What was read: LaTeX or plainly typed maths, or plain text for prose and code'),
  verdict: z.enum(['follows', 'wrong', 'carried', 'unchecked']),
  by: z.enum(['calculation', 'model']).optional(),
  role: lineRoleSchema.optional(),
  ignored: z.boolean().optional(),
  otherReading: z
    .string()
    .optional()
    .describe('A second reading that differed: ask the student which is right'),
});
export type ReadLine = z.infer<typeof readLineSchema>;

export const feedbackSchema = z.object({
  text: z.string().describe('Markdown, with maths between $ signs'),
  engine: engineSchema,
  annotations: z.array(annotationSchema),
  lines: z.array(readLineSchema),
});
export type Feedback = z.infer<typeof feedbackSchema>;

export const tutorReplySchema = z.union([feedbackSchema, refusalSchema]);
export type TutorReply = z.infer<typeof tutorReplySchema>;

export const recheckRequestSchema = z.object({
  lines: z
    .array(
      z.object({
        pageId: idSchema,
        id: lineIdSchema,
        text: lineTextSchema.optional(),
        ignore: z.boolean().optional(),
      }),
    )
    .min(1)
    .max(LIMITS.linesPerPage * LIMITS.pagesPerReview),
});
export type RecheckRequest = z.infer<typeof recheckRequestSchema>;

export const reportRequestSchema = z.object({
  requestId: idSchema,
  reason: z.enum(['wrong', 'gave_answer', 'offensive', 'other']),
  feedback: z.string().max(20_000).describe("The tutor's reply, as the student saw it"),
  comment: z.string().max(LIMITS.reportCommentLength).optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
