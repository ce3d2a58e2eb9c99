import { isUtf8 } from 'node:buffer';
import { stripVTControlCharacters } from 'node:util';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { SourceRefusal } from '@whiteboard/sources';

/** What no writer types: bytes that Windows-1252 leaves unused, or runs of accents and stray signs. */
const GARBLED =
  /[\u0081\u008D\u008F\u0090\u009D]|[À-ÖØ-öø-ÿ]{5}|Ã[¡-¿]|Â[°-¹]|â€|[a-z][³¹¿¥£][a-z]{2}|(?:[‚ƒ][^ -~]){2}/;

/** A byte-order mark decides the encoding. Without one, a file that is not UTF-8 is Windows-1252. */
export function decodeText(file: Uint8Array): string {
  const unicode = isUtf8(file);
  const text = legacyHookDecode(file, unicode ? 'utf-8' : 'windows-1252');
  if (text.includes('\0') || (!unicode && GARBLED.test(text))) throw new SourceRefusal('encoding');
  return stripVTControlCharacters(text)
    .replace(/\r\n?|[\f\v\u0085\u2028\u2029]/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(/[^\P{Cc}\n\t]|[\uFEFF\u200B\u00AD]/gu, '')
    .normalize('NFC');
}
