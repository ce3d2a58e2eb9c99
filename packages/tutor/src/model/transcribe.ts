import { LIMITS, lineRoleSchema } from '@whiteboard/contract';
import { z } from 'zod';
import { counts, type Work, type WorkLine, type WorkPage } from '../working/work';
import { askModel, type ModelTask } from './askModel';
import { readingOf, withReading, type Copy } from './readings';
import { TRANSCRIPTION_PROMPT } from './transcriptionPrompt';

const transcriptionSchema = z.object({
  lines: z.array(
    z.object({
      line: z.coerce.number(),
      text: z.string(),
      role: lineRoleSchema.catch('working'),
      legible: z.boolean().catch(true),
    }),
  ),
});

/** The call sees the ink and nothing else: knowing the problem or our reading, a model reads what ought to be there. */
async function copyPage(task: ModelTask, page: WorkPage, wanted: WorkLine[]): Promise<Map<number, Copy>> {
  const picture = task.pictures?.ink.get(page.pageId);
  if (!picture) return new Map();
  const order = page.numbered
    ? `Copy these lines: ${wanted.map((line) => line.id).join(', ')}.`
    : 'This page has no boxed numbers: number its lines yourself from 1, in reading order.';
  const { lines } = await askModel(task, {
    name: 'reading',
    purpose: 'reading',
    maxOutputTokens: 400 + 100 * (page.numbered ? wanted.length : 40),
    instructions: TRANSCRIPTION_PROMPT,
    input: [picture, `Page ${task.work.pages.indexOf(page) + 1}. ${order}`],
    schema: transcriptionSchema,
  });
  const numbered = lines.filter(({ line }) => Number.isSafeInteger(line) && line >= 1);
  return new Map(numbered.slice(0, LIMITS.linesPerPage).map((copy) => [copy.line, copy]));
}

async function readPage(task: ModelTask, page: WorkPage): Promise<WorkLine[]> {
  const { pageId, number, numbered } = page;
  const lines = task.work.lines.filter((line) => line.pageId === pageId);
  const wanted = lines.filter((line) => line.source !== 'typed' && counts(line));
  if (numbered && wanted.length === 0) return lines;
  const copies = await copyPage(task, page, wanted);
  if (!numbered) return [...copies].map(([id, copy]) => ({ pageId, page: number, id, ...readingOf(copy) }));
  return lines.map((line) => (wanted.includes(line) ? withReading(line, copies.get(line.id)) : line));
}

/** Has the model read the lines that the student has not typed or confirmed, all pages at once. */
export async function transcribe(task: ModelTask): Promise<Work> {
  const { work } = task;
  const pages = await Promise.all(work.pages.map((page) => readPage(task, page)));
  return { ...work, lines: [...work.lines.filter((line) => line.earlier), ...pages.flat()] };
}
