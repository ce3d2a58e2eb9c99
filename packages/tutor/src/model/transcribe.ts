import { LIMITS, lineRoleSchema } from '@whiteboard/contract';
import { z } from 'zod';
import type { Pictures } from '../working/task';
import type { Work, WorkLine, WorkPage } from '../working/work';
import type { Ask } from './askModel';
import { READING_PROMPT, SECOND_READING_PROMPT } from './transcriptionPrompt';

const readingSchema = z.object({
  lines: z.array(
    z.object({
      line: z.coerce.number(),
      text: z.string(),
      role: lineRoleSchema.catch('working'),
      legible: z.boolean().catch(true),
    }),
  ),
});

export type Reading = Pick<WorkLine, 'source' | 'text' | 'role'>;

export interface Reader {
  ask: Ask;
  pictures: Pictures;
}

function readingOf({ text, role, legible }: z.infer<typeof readingSchema>['lines'][number]): Reading {
  const bare = role === 'code' ? text.trimEnd() : text.trim().replace(/^\$\$?([^$]+)\$\$?$/, '$1');
  const isWhole = bare !== '' && bare.length <= LIMITS.lineLength;
  return { source: legible && isWhole ? 'read' : 'unread', text: bare.slice(0, LIMITS.lineLength), role };
}

/** The call sees the ink and nothing else: knowing the problem, a model reads what ought to be there. */
async function readPage(
  { ask, pictures }: Reader,
  work: Work,
  page: WorkPage,
  wanted: WorkLine[],
  instructions: string,
): Promise<Map<number, Reading>> {
  const picture = pictures.ink.get(page.pageId);
  if (!picture) return new Map();
  const task = [
    `Page ${work.pages.indexOf(page) + 1}.`,
    !page.numbered && 'This page has no boxed numbers: number its lines yourself from 1, in reading order.',
    wanted.length > 0 && `Copy these lines: ${wanted.map((line) => line.id).join(', ')}.`,
  ];
  const { lines } = await ask({
    name: 'reading',
    instructions,
    input: [picture, task.filter(Boolean).join(' ')],
    schema: readingSchema,
  });
  const numbered = lines.filter(({ line }) => Number.isSafeInteger(line) && line >= 1);
  return new Map(numbered.slice(0, LIMITS.linesPerPage).map((line) => [line.line, readingOf(line)]));
}

/** Reads the lines that the student has not typed, all pages at once. */
export async function readInk(reader: Reader, work: Work): Promise<Work> {
  const pages = work.pages.map(async (page): Promise<WorkLine[]> => {
    const lines = work.lines.filter((line) => line.pageId === page.pageId);
    const wanted = lines.filter((line) => line.source === 'unread' && !line.ignored);
    if (page.numbered && wanted.length === 0) return lines;
    const readings = await readPage(reader, work, page, wanted, READING_PROMPT);
    if (!page.numbered)
      return [...readings].map(([id, reading]) => ({ pageId: page.pageId, id, ...reading }));
    return lines.map((line) => (wanted.includes(line) ? { ...line, ...readings.get(line.id) } : line));
  });
  return { ...work, lines: (await Promise.all(pages)).flat() };
}

/** Reads some lines again, without showing the first reading. */
export async function readAgain(
  reader: Reader,
  work: Work,
  lines: WorkLine[],
): Promise<Map<WorkLine, Reading | undefined>> {
  const pages = work.pages.map(async (page) => {
    const wanted = lines.filter((line) => line.pageId === page.pageId);
    if (wanted.length === 0) return [];
    const readings = await readPage(reader, work, page, wanted, SECOND_READING_PROMPT);
    return wanted.map((line) => [line, readings.get(line.id)] as const);
  });
  return new Map((await Promise.all(pages)).flat());
}
