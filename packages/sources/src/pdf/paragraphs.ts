import {
  endsSentence,
  isMostlySymbols,
  lineJoint,
  LIST_MARK,
  opensBlock,
  startsInLowerCase,
} from '../passages/language';
import { withoutDamageMarks, type Passage, type PassageKind } from '../passages/passage';
import type { Line } from './lines';
import { tally, type LinedPage } from './margins';

export interface Typography {
  bodySize: number;
  /** Whether the body itself is in a fixed-width font, which then says nothing about code. */
  typewritten: boolean;
  slides: boolean;
  /** Hyphenated words that appear whole somewhere, and so keep their hyphen at the end of a line. */
  compounds: Set<string>;
}

const MAX_HEADING_LENGTH = 140;
/** A line such as "Features: …" on a slide. */
const FIELD = /^\p{Lu}[\p{L} ]{2,30}: /u;

export function measureTypography(pages: LinedPage[]): Typography {
  const sizes = new Map<number, number>();
  const compounds = new Set<string>();
  let [mono, total] = [0, 0];
  for (const line of pages.flatMap((page) => page.lines)) {
    const size = Math.round(line.size * 2) / 2;
    sizes.set(size, (sizes.get(size) ?? 0) + line.text.length);
    total += line.text.length;
    if (line.mono) mono += line.text.length;
    if (!line.text.includes('-')) continue;
    for (const word of line.text.match(/(?<!\p{L})\p{L}+-\p{L}+/gu) ?? []) compounds.add(word.toLowerCase());
  }
  const bodySize = [...sizes].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 10;
  const slides = pages.every((page) => page.landscape);
  return { bodySize, slides, typewritten: mono > 0.7 * total, compounds };
}

function kindOf(line: Line, { bodySize, typewritten }: Typography): PassageKind {
  if (line.mono && !typewritten) return 'code';
  if (isMostlySymbols(line.text)) return 'formula';
  if (line.cells) return 'table';
  const prominent = line.size > 1.12 * bodySize || (line.bold && line.size > 0.85 * bodySize);
  return prominent ? 'heading' : 'prose';
}

/** The commonest distance between the lines of a paragraph, in units of their size. */
function leadingOf(lines: Line[]): number {
  const steps = lines.flatMap((line, index) => {
    const next = lines[index + 1];
    const wraps = next && line.text.length > 30 && !endsSentence(line.text) && startsInLowerCase(next.text);
    return wraps && line.y > next.y ? [Math.round((20 * (line.y - next.y)) / line.size) / 20] : [];
  });
  return Math.min(2.6, [...tally(steps)].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 1.35);
}

interface Block {
  kind: PassageKind;
  lines: Line[];
  right: number;
}

function continuesBlock(block: Block, line: Line, kind: PassageKind, leading: number): boolean {
  const last = block.lines.at(-1) ?? line;
  const em = last.size;
  const step = (last.y - line.y) / em;
  const close = step > 0.5 && step < leading * 1.2;
  const finished = endsSentence(last.text) || last.text.endsWith(':');
  const full = last.right > Math.max(block.right, line.right) - 3 * em && last.text.length > 25;
  if (kind === 'code' && block.kind === 'code') return step > 0 && step < 3 * leading;
  if (Math.abs(line.size - em) > 0.12 * em)
    return kind === 'formula' && block.kind === kind && Math.abs(step) < 2;
  // Bold words, code and symbols that merely fill a line of a sentence are part of it.
  if (
    close &&
    full &&
    !finished &&
    block.kind !== 'table' &&
    block.kind !== 'code' &&
    block.kind !== 'formula'
  ) {
    const outdented = line.left < last.left - 0.5 * em || /^[•◦▪■●]/.test(line.text);
    const sibling =
      LIST_MARK.test(block.lines[0]?.text ?? '') && line.left < (block.lines[0]?.left ?? 0) + 0.5 * em;
    if (opensBlock(line.text) && (outdented || sibling)) return false;
    const wrapped =
      last.text.length > 55 || block.lines.length > 1 || /\b\p{Ll}{1,4}$|[,-]$/u.test(last.text.slice(-6));
    const field = FIELD.test(line.text) && FIELD.test(block.lines[0]?.text ?? '');
    const runsOn =
      block.kind === 'prose' ? wrapped || !/^\p{Lu}/u.test(line.text) : kind === 'heading' || !last.bold;
    if (!field && (startsInLowerCase(line.text) || runsOn))
      return block.kind === 'prose' || kind === 'heading' || last.text.length > 55;
    return false;
  }
  if (kind !== block.kind || opensBlock(line.text)) return false;
  // Sound equations, one to a line, are separate. The rows of a matrix or a fraction belong together.
  if (kind === 'formula' && [last, line].every(({ text }) => /^[^=\uFFFD]+=[^=\uFFFD]+$/.test(text)))
    return false;
  if (kind === 'formula' || kind === 'table') return Math.abs(step) < 2.2;
  if (!close) {
    // The top of the next column, or a wider step: double spacing, or room for a tall formula.
    const reaches =
      step <= 0 ? last.right > block.right - 3 * em && last.text.length > 25 : full && step < 2.6;
    return kind === 'prose' && reaches && !finished && startsInLowerCase(line.text);
  }
  if (!finished)
    return (
      startsInLowerCase(line.text) || (kind === 'heading' && block.lines.length < 2 && !/^\d/.test(line.text))
    );
  const hanging = block.lines.length === 1 && opensBlock(last.text);
  const indented = line.left > last.left + 0.7 * em && !hanging;
  const nextWord = ((line.right - line.left) * (line.text.indexOf(' ') + 2)) / line.text.length;
  return !indented && last.right + nextWord + em > Math.max(block.right, line.right);
}

function joinLines(lines: Line[], compounds: Set<string>): string {
  return lines
    .map(({ text }, index) => {
      const next = lines[index + 1]?.text;
      if (next === undefined) return text;
      const stem = text.endsWith('-') ? /(-?)(\p{L}+)-$/u.exec(text.slice(-40)) : null;
      if (!stem) return text + lineJoint(text, next);
      const rest = /^\p{Ll}+/u.exec(next)?.[0];
      const compound = !rest || stem[1] || compounds.has(`${stem[2]}-${rest}`.toLowerCase());
      return compound ? text : text.slice(0, -1);
    })
    .join('');
}

function toPassage({ kind, lines }: Block, page: number, { compounds }: Typography): Passage {
  if (kind === 'code' || kind === 'table')
    return { kind, page, text: lines.map((line) => line.text).join('\n') };
  const text = joinLines(lines, compounds);
  const sentence = text.length > MAX_HEADING_LENGTH || (endsSentence(text) && text.length > 60);
  if (kind === 'heading' && !sentence) return { kind, page, text: withoutDamageMarks(text) };
  const stressed = lines.flatMap((line) => line.stressed);
  return { kind: kind === 'formula' ? kind : 'prose', page, text, ...(stressed.length > 0 && { stressed }) };
}

export function pagePassages(lines: Line[], page: number, typography: Typography): Passage[] {
  const leading = leadingOf(lines);
  const blocks: Block[] = [];
  // A slide's points may be larger than most of the deck's text, but are smaller than its title.
  const sizes = lines
    .filter((line) => !isMostlySymbols(line.text))
    .map((line) => line.size)
    .sort((a, b) => b - a);
  const bodySize = Math.max(
    typography.bodySize,
    (typography.slides ? sizes.find((size) => size < 0.95 * (sizes[0] ?? 0)) : 0) ?? 0,
  );
  for (const line of lines) {
    const kind = kindOf(line, { ...typography, bodySize });
    const block = blocks.at(-1);
    if (block && continuesBlock(block, line, kind, leading)) {
      const newColumn = line.y > (block.lines.at(-1)?.y ?? 0);
      block.right = newColumn ? line.right : Math.max(block.right, line.right);
      block.lines.push(line);
    } else blocks.push({ kind, lines: [line], right: line.right });
  }
  return blocks.map((block) => toPassage(block, page, typography));
}
