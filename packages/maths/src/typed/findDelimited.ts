import type { Found, Segment } from './segment';
import { toLatex } from '../syntax/parse';
import { readLetters } from '../syntax/words';

const OPENER = /\\\\|\\\$|`+|\$\$?|\\[([]|\\begin\{[a-zA-Z]{1,20}\*?\}/g;
const CLOSERS: Record<string, string> = { '\\(': '\\)', '\\[': '\\]' };

/** Inline code, and maths between $, $$, \( \), \[ \] or \begin and \end. */
export function findDelimited(text: string): Found[] {
  const found: Found[] = [];
  const neverClosed = new Set<string>();
  const opener = new RegExp(OPENER);
  for (let match = opener.exec(text); match; match = opener.exec(text)) {
    const [open] = match;
    if (open === '\\\\' || open === '\\$' || neverClosed.has(open)) continue;
    const close = CLOSERS[open] ?? open.replace('begin', 'end');
    const from = match.index + open.length;
    let end = text.indexOf(close, from);
    while (open === '$' && end > 0 && text[end - 1] === '\\') end = text.indexOf(close, end + 1);
    if (end < 0) {
      neverClosed.add(open);
      continue;
    }
    const source = text.slice(match.index, end + close.length);
    const segment = read(open, text.slice(from, end), source, text.charAt(end + close.length));
    if (!segment) continue;
    found.push({ start: match.index, segment });
    opener.lastIndex = end + close.length;
  }
  return found;
}

function read(open: string, body: string, source: string, following: string): Segment | undefined {
  if (!body.trim()) return undefined;
  if (open.startsWith('\\begin')) return { kind: 'maths', source, latex: source, display: true };
  if (open !== '$$' && open !== '\\[' && /\n[ \t\r]*\n/.test(body)) return undefined;
  if (open.startsWith('`')) return { kind: 'code', source, code: body, block: false };
  if (open === '$' && isMoney(body, following)) return undefined;
  // Students also put plainly typed maths between dollars: $sqrt(2)/2$.
  const latex = /[\\{]/.test(body) ? body.trim() : toLatex(body);
  return { kind: 'maths', source, latex, display: open === '$$' || open === '\\[' };
}

/** Whether two dollar signs belong to prices, as in "$5 and $6" or "5$ or 6$". */
function isMoney(body: string, following: string): boolean {
  if (/\d/.test(following) && !/[\\^_]/.test(body)) return true;
  const opensWithSpace = /^[\s.,;]/.test(body);
  const closesWithSpace = /[\s(]$/.test(body);
  if (closesWithSpace && !opensWithSpace && /^\d/.test(body) && following.trim()) return true;
  if (body.includes('\\')) return false;
  const hasProse = (body.match(/[A-Za-z]{2,}/g) ?? []).some((word) => !readLetters(word));
  return hasProse && (opensWithSpace || closesWithSpace || (/^\d/.test(body) && !/[=<>^]/.test(body)));
}
