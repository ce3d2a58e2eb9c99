import type { SourceKind, SourcePageReply, SourceReply } from '@whiteboard/contract';
import { packSource } from './packing';
import { compilePdfium } from './pdf/pdfium';
import { renderPage } from './pdf/renderPage';
import { readSource } from './readSource';
import { SourceRefusal, type RefusalCause } from './refusal';

export interface ReadTask {
  file: Uint8Array;
  kind: SourceKind;
}
export type Reading = Omit<SourceReply, 'remoteId'> & { passages: Uint8Array };

export interface DrawTask {
  file: Uint8Array;
  page: number;
}

export type SourceOutcome = Reading | SourcePageReply | { refused: RefusalCause };

export async function ready(): Promise<void> {
  await compilePdfium();
}

export default async function work(task: ReadTask | DrawTask): Promise<SourceOutcome> {
  try {
    if ('page' in task) return await renderPage(task.file, task.page);
    const source = await readSource(task.file, task.kind);
    const skippedPages = source.skippedPages?.length ? source.skippedPages : undefined;
    return { passages: packSource(source), pages: source.pages, paragraphs: source.paragraphs, skippedPages };
  } catch (error) {
    if (error instanceof SourceRefusal) return { refused: error.reason };
    if (error instanceof WebAssembly.RuntimeError) return { refused: 'damaged' };
    throw error;
  }
}
