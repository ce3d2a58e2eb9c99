import { markBoilerplate } from '../passages/boilerplate';
import type { ParsedSource } from '../passages/passage';
import { MAX_TEXT_LINES, SourceRefusal } from '../passages/refusal';
import { markdownPassages } from './markdown';
import { plainTextPassages } from './plainText';

/** Divides a text file into numbered paragraphs, or throws a `SourceRefusal`. */
export function readText(text: string, kind: 'txt' | 'md'): ParsedSource {
  if (text.split('\n', MAX_TEXT_LINES + 1).length > MAX_TEXT_LINES) throw new SourceRefusal('tooManyLines');
  const passages = kind === 'md' ? markdownPassages(text) : plainTextPassages(text);
  if (!passages.some((passage) => /[\p{L}\p{N}]/u.test(passage.text))) throw new SourceRefusal('blank');
  // A file of nothing but short lines is a list, not a set of headings.
  if (passages.every(({ kind }) => kind === 'heading'))
    for (const passage of passages) passage.kind = 'prose';
  let paragraphs = 0;
  for (const passage of passages) if (passage.kind !== 'heading') passage.paragraph = ++paragraphs;
  markBoilerplate(passages);
  return { passages, paragraphs };
}
