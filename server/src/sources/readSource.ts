import type { SourceKind } from '@whiteboard/contract';
import { markApparatus } from './apparatus';
import type { ParsedSource } from './passage';
import { assemblePdf, readPages } from './pdf/readPdf';
import { MAX_TEXT_LINES, SourceRefusal } from './refusal';
import { decodeText } from './text/decode';
import { markdownPassages } from './text/markdown';
import { plainTextPassages } from './text/plainText';

/** The first bytes of a PDF, a zip or Office file, a PNG, a JPEG, a GIF and rich text. */
const OTHER_FORMATS = [
  '%PDF-',
  'PK\x03\x04',
  '\xD0\xCF\x11\xE0',
  '\x89PNG',
  '\xFF\xD8\xFF',
  'GIF8',
  '{\\rtf',
];

function readText(file: Uint8Array, markdown: boolean): ParsedSource {
  const opening = Buffer.from(file.subarray(0, 8)).toString('latin1');
  if (OTHER_FORMATS.some((magic) => opening.startsWith(magic))) throw new SourceRefusal('wrongContent');
  const text = decodeText(file);
  if (text.split('\n', MAX_TEXT_LINES + 1).length > MAX_TEXT_LINES) throw new SourceRefusal('tooManyLines');
  const passages = markdown ? markdownPassages(text) : plainTextPassages(text);
  if (!passages.some((passage) => /[\p{L}\p{N}]/u.test(passage.text))) throw new SourceRefusal('blank');
  // A file of nothing but short lines is a list, not a set of headings.
  if (passages.every(({ kind }) => kind === 'heading'))
    for (const passage of passages) passage.kind = 'prose';
  let paragraphs = 0;
  for (const passage of passages) if (passage.kind !== 'heading') passage.paragraph = ++paragraphs;
  markApparatus(passages);
  return { passages, paragraphs };
}

/** Divides a file into passages, or throws a `SourceRefusal`. It can take seconds: call it in a worker. */
export async function readSource(file: Uint8Array, kind: SourceKind): Promise<ParsedSource> {
  return kind === 'pdf'
    ? assemblePdf([await readPages(file, { index: 0, of: 1 })])
    : readText(file, kind === 'md');
}
