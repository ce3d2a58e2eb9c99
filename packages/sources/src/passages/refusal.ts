import { LIMITS, type SourceErrorCode } from '@whiteboard/contract';

export const MAX_TEXT_LINES = 800_000;

const REFUSALS = {
  scan: [
    'no_readable_text',
    'No readable text. This PDF looks like a scan or holds only pictures. Choose one whose text can be selected.',
  ],
  blank: ['no_readable_text', 'No readable text. This file has no words in it.'],
  tooManyPages: [
    'too_many_pages',
    `This PDF has more than ${LIMITS.sourcePages} pages. Save the chapters that you need as a shorter file.`,
  ],
  tooLarge: [
    'too_large',
    `This file is larger than ${LIMITS.sourceBytes / 2 ** 20} MB. Choose a smaller one.`,
  ],
  tooManyLines: [
    'too_large',
    `This file has more than ${MAX_TEXT_LINES.toLocaleString('en')} lines. Choose a shorter one.`,
  ],
  password: ['password_protected', 'This PDF needs a password. Save a copy without one and add that.'],
  wrongType: ['unsupported_type', 'Only PDF, plain-text (.txt) and Markdown (.md) files can be added.'],
  wrongContent: [
    'unsupported_type',
    'This file is not of the type that its name says. Save it as PDF, plain text or Markdown.',
  ],
  damaged: ['unreadable_file', 'This PDF is damaged and cannot be opened. Download or export it again.'],
  encoding: [
    'unreadable_file',
    'This file’s text encoding is unclear, so its letters would be garbled. Save it as UTF-8 and add it again.',
  ],
  tooComplex: [
    'unreadable_file',
    'This file takes too much time or memory to read. Try a shorter part of it.',
  ],
} as const satisfies Record<string, readonly [SourceErrorCode, string]>;

export type RefusalCause = keyof typeof REFUSALS;

/** A file that cannot be used as a source, with what the student can do about it. */
export class SourceRefusal extends Error {
  readonly code: SourceErrorCode;

  constructor(readonly reason: RefusalCause) {
    const [code, message] = REFUSALS[reason];
    super(message);
    this.code = code;
  }
}
