import { z } from 'zod';
import { engineSchema, idSchema, refusalSchema, subjectSchema } from './common';
import { LIMITS } from './limits';

export const TUTOR_MODES = ['hint', 'step_check', 'explain', 'review'] as const;
export const tutorModeSchema = z.enum(TUTOR_MODES);
export type TutorMode = z.infer<typeof tutorModeSchema>;

/** Whether the mode judges the working, as opposed to guiding it. */
export const checksWorking = (mode: TutorMode): boolean => mode === 'step_check' || mode === 'review';

export const hintLevelSchema = z.literal([1, 2, 3]);
export type HintLevel = z.infer<typeof hintLevelSchema>;

const lineIdSchema = z.int().min(1).describe("The line's number on its page, from 1");
const lineTextSchema = z.string().max(LIMITS.lineLength);
const confidenceSchema = z
  .number()
  .min(0)
  .max(1)
  .describe('The chance that the text is exactly what is written');
const imageSchema = z.string().min(1).describe('A PNG, JPEG or WebP picture in base64');

export const pageLineSchema = z.object({
  id: lineIdSchema,
  box: z
    .object({ x: z.number(), y: z.number(), width: z.number().min(0), height: z.number().min(0) })
    .optional()
    .describe("Where the line's ink is, in page units. Absent for working that was only typed"),
  text: lineTextSchema.optional().describe('Present when the student typed or confirmed the line'),
  reading: z
    .object({ text: lineTextSchema, confidence: confidenceSchema })
    .optional()
    .describe("The device's first reading of the ink, as LaTeX. `text` overrides it"),
  role: z
    .enum(['diagram', 'prose', 'code', 'crossed_out', 'unreadable'])
    .optional()
    .describe('What the device took the ink for, if not for maths. `text` overrides it'),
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

export const earlierLineSchema = z.object({
  text: lineTextSchema.describe('Empty for ink that could not be read'),
  page: z.int().min(1).describe("The page's number in the notebook"),
  line: lineIdSchema,
  confidence: confidenceSchema.optional().describe('Absent when the student typed or confirmed the line'),
});
export type EarlierLine = z.infer<typeof earlierLineSchema>;

export const threadTurnSchema = z.object({
  from: z.enum(['student', 'tutor']),
  text: z.string().max(LIMITS.threadTurnLength),
});
export type ThreadTurn = z.infer<typeof threadTurnSchema>;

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
  thread: z
    .array(threadTurnSchema)
    .max(LIMITS.threadTurns)
    .optional()
    .describe('What was said before `ask`, oldest first'),
  hintLevel: hintLevelSchema.optional(),
  questionId: idSchema.optional(),
  answerKey: z
    .string()
    .max(LIMITS.lineLength)
    .optional()
    .describe("The book's answer, as the student entered it"),
  earlier: z
    .array(z.union([lineTextSchema, earlierLineSchema]))
    .max(LIMITS.earlierLines)
    .optional()
    .describe('What was last read of the working on earlier pages'),
  pageRefs: z.array(pageRefSchema).min(1).max(LIMITS.pagesPerReview),
});
export type TutorRequest = z.infer<typeof tutorRequestSchema>;

export const annotationSchema = z.object({
  pageId: idSchema,
  lineId: z.int(),
  kind: z
    .enum(['tick', 'follows', 'error', 'carried', 'note'])
    .describe('`tick`: right, traced back to the problem. `follows`: only follows from an unconfirmed line'),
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

export const answerStateSchema = z.enum(['right', 'wrong', 'unfinished', 'unconfirmed']);
export type AnswerState = z.infer<typeof answerStateSchema>;

export const feedbackSchema = z.object({
  text: z.string().describe('Markdown, with maths between $ signs'),
  engine: engineSchema,
  annotations: z.array(annotationSchema),
  lines: z.array(readLineSchema),
  confirm: z
    .array(z.object({ pageId: idSchema, id: z.int() }))
    .optional()
    .describe('Ask the student what these lines say, and send the answers to the recheck'),
  answer: answerStateSchema.optional().describe('The final answer, in a step check or a review'),
  parts: z
    .array(z.object({ label: z.string(), answer: answerStateSchema }))
    .optional()
    .describe('The answer of each part that was attempted, for a problem with parts'),
  assumed: z.array(z.string()).optional().describe('What the calculation took for granted, in Markdown'),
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
