import type { SourceKind } from '@whiteboard/contract';
import { assemblePdf, readText, SourceRefusal, type ParsedSource } from '@whiteboard/sources';
import { decodeText } from './decodeText';
import { readPages } from './pdf/readPdf';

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

function textOf(file: Uint8Array): string {
  const opening = Buffer.from(file.subarray(0, 8)).toString('latin1');
  if (OTHER_FORMATS.some((magic) => opening.startsWith(magic))) throw new SourceRefusal('wrongContent');
  return decodeText(file);
}

/** Divides a file into passages, or throws a `SourceRefusal`. It can take seconds: call it in a worker. */
export async function readSource(file: Uint8Array, kind: SourceKind): Promise<ParsedSource> {
  return kind === 'pdf'
    ? assemblePdf([await readPages(file, { index: 0, of: 1 })])
    : readText(textOf(file), kind);
}
