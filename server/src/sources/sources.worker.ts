import type { SourceKind, SourceReply } from '@whiteboard/contract';
import { assemblePdf, SourceRefusal, type ParsedSource, type RefusalCause } from '@whiteboard/sources';
import { packSource } from './packing';
import { compilePdfium } from './pdf/pdfium';
import { readPages, type Share } from './pdf/readPdf';
import { renderPage } from './pdf/renderPage';
import { readSource } from './readSource';

export type Reading = Omit<SourceReply, 'remoteId'> & { passages: Uint8Array };

function toReading(source: ParsedSource): Reading {
  const skippedPages = source.skippedPages?.length ? source.skippedPages : undefined;
  return { passages: packSource(source), pages: source.pages, paragraphs: source.paragraphs, skippedPages };
}

/** A share's pages travel as one string, which the main thread can pass on without rebuilding them. */
const jobs = {
  readWhole: async (file: Uint8Array, kind: SourceKind) => toReading(await readSource(file, kind)),
  readShare: async (file: Uint8Array, share: Share) => JSON.stringify(await readPages(file, share)),
  assemble: async (shares: string[]) => toReading(assemblePdf(shares.map((share) => JSON.parse(share)))),
  draw: renderPage,
};

export type Jobs = typeof jobs;
export type JobName = keyof Jobs;
export interface SourceTask {
  name: JobName;
  args: unknown[];
}
export type SourceOutcome = { result: unknown } | { refused: RefusalCause };

export async function ready(): Promise<void> {
  await compilePdfium();
}

export default async function work({ name, args }: SourceTask): Promise<SourceOutcome> {
  try {
    return { result: await Reflect.apply(jobs[name], undefined, args) };
  } catch (error) {
    if (error instanceof SourceRefusal) return { refused: error.reason };
    if (error instanceof WebAssembly.RuntimeError) return { refused: 'damaged' };
    throw error;
  }
}
