import { INDIC, lineJoint } from '../passages/language';
import { DAMAGE } from '../passages/passage';
import { composeGlyphs, LOST_GLYPH, restoreLigatures, scriptText } from './glyphs';
import type { Bar, Run } from './pageContent';

export interface Line {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
  bold: boolean;
  mono: boolean;
  /** Whether wide gaps divide it, as in a row of a table. */
  cells: boolean;
  stressed: string[];
}

/** Runs that share a baseline, with the exponents, indices and stacked parts among them. */
export interface Row {
  runs: Run[];
  /** The run that sets the baseline and size. */
  base: Run;
}

const BIG_OPERATOR = /(?:[∑∏∫∮⋃⋂]|\blim|\bmax|\bmin)$/;
const SCRIPT_SIZE = 0.87;

/** These glyphs hang below their origin, which therefore says little about the baseline. */
const hangs = (run: Run): boolean => run.font.tex === 'extension' || /^ ?[√∑∏∫]$/.test(run.text);

const isSmaller = (run: Run, base: Run): boolean => run.size < SCRIPT_SIZE * base.size;

/** TeX draws a sum's upper limit before the sign. */
function limitsAfterOperators(runs: Run[]): Run[] {
  const ordered: Run[] = [];
  for (const run of runs) {
    let at = ordered.length;
    if (hangs(run) && BIG_OPERATOR.test(run.text)) {
      const isAbove = (limit?: Run): boolean =>
        !!limit &&
        isSmaller(limit, run) &&
        limit.y > run.y &&
        limit.y < run.y + 1.6 * run.size &&
        limit.right > run.left - 0.1 * run.size;
      while (ordered.length - at < 8 && isAbove(ordered[at - 1])) at--;
    }
    ordered.splice(at, 0, run);
  }
  return ordered;
}

function continuesRow({ runs, base }: Row, run: Run): boolean {
  const previous = runs.at(-1) ?? base;
  const em = Math.max(base.size, run.size);
  const rise = Math.abs(run.y - base.y) / em;
  if (rise < 0.2) return true;
  const gap = (run.left - previous.right) / em;
  if (hangs(run) || hangs(base)) return rise < 2 && gap > (isSmaller(run, base) ? -3 : -1.5) && gap < 3;
  const isLimit = isSmaller(run, base) && runs.slice(-8).some((other) => BIG_OPERATOR.test(other.text));
  return isLimit ? rise < 1.6 && Math.abs(gap) < 3 : rise < 0.85 && gap < 3 && gap > -12;
}

export function groupRows(runs: Run[]): Row[] {
  const rows: Row[] = [];
  for (const run of limitsAfterOperators(runs)) {
    const row = rows.at(-1);
    if (row && continuesRow(row, run)) {
      row.runs.push(run);
      const opensSmall = isSmaller(row.base, run) && row.base.text.length < 6;
      if (!hangs(run) && (hangs(row.base) ? !isSmaller(run, row.base) : opensSmall)) row.base = run;
    } else rows.push({ runs: [run], base: run });
  }
  return rows;
}

/** Finds the bars near a height without looking at all of a drawing's thousands. */
export function indexBars(bars: Bar[]): Map<number, Bar[]> {
  const byHeight = new Map<number, Bar[]>();
  for (const bar of bars) {
    const level = byHeight.get(Math.round(bar.y)) ?? [];
    if (level.length < 64) byHeight.set(Math.round(bar.y), [...level, bar]);
  }
  return byHeight;
}

/** Bars above, through or well below the row belong to a formula. One just below it is an underline. */
function formulaBars({ base }: Row, bars: Map<number, Bar[]>): Bar[] {
  const found: Bar[] = [];
  const em = Math.min(base.size, 40);
  for (let y = Math.floor(base.y - 0.65 * em); y <= base.y + em && bars.size > 0; y++) {
    for (const bar of bars.get(y) ?? []) {
      const rise = (bar.y - base.y) / em;
      if ((rise > 0.15 && rise < 0.95) || (rise < -0.3 && rise > -0.62)) found.push(bar);
    }
  }
  return found;
}

/** Reads the exponent or index that starts at `from`, and gives the position after it. */
function readScript({ runs, base }: Row, from: number): [text: string, next: number] {
  const first = runs[from] ?? base;
  let text = '';
  let next = from;
  for (let run = runs[next]; run && isSmaller(run, base); run = runs[++next]) {
    const shift = Math.abs(run.y - first.y) > 0.08 * base.size;
    if (shift && run.size > 0.95 * first.size) break;
    text += shift ? scriptText(run.text, run.y > first.y) : run.text;
  }
  return [text, next];
}

function rowText(row: Row, bars: Bar[]): string {
  const { runs, base } = row;
  const em = base.size;
  let text = '';
  let previous: Run | undefined;
  let scripts = '';
  for (let index = 0; index < runs.length;) {
    const run = runs[index] ?? base;
    const rise = (run.y - base.y) / em;
    const gap = previous ? Math.max(run.left - previous.right, previous.left - run.right) / em : 0;
    const barred = bars.some((bar) => bar.left < run.right - 1 && bar.right > run.left + 1);
    if (barred) text += DAMAGE;
    if (isSmaller(run, base) && !hangs(run) && (hangs(base) || rise > 0.15 || rise < -0.07)) {
      const [script, next] = readScript(row, index);
      const raised = rise > 0;
      // An index is written before the exponent, whichever was drawn first.
      scripts = raised ? scripts + scriptText(script, true) : scriptText(script, false) + scripts;
      previous = runs[next - 1];
      index = next;
      continue;
    }
    // The slant of a maths letter leaves a gap before punctuation.
    const closes = previous?.font.maths && gap < 0.3 && /^ ?[)\],.[]/.test(run.text);
    const spaced = run.text.startsWith(' ')
      ? !scripts || gap > 0.04
      : gap > (INDIC.test(run.text) ? 0.6 : 0.17);
    const word = (run.font.maths ? run.text : run.text.replaceAll(DAMAGE, LOST_GLYPH)).trimStart();
    text += scripts + (spaced && !closes && text ? lineJoint(text, word) : '');
    const stacked = Math.abs(rise) > 0.25 && !hangs(run) && !/^[\u20D7´¨ˆ˜¯˙ˇ˘˚•]$/.test(word);
    text += stacked ? DAMAGE + word : word;
    scripts = '';
    previous = run;
    index++;
  }
  return composeGlyphs(restoreLigatures(text + scripts)).replace(/ {2,}/g, ' ');
}

/** Consecutive runs in bold or italics, when the rest of the row is plain. */
function stressedPhrases(runs: Run[]): string[] {
  const phrases = [''];
  for (const { font, text } of runs) {
    if ((font.bold || font.italic) && !font.maths) phrases[phrases.length - 1] += text;
    else if (phrases.at(-1)) phrases.push('');
  }
  if (phrases.length === 1) return [];
  return phrases.map((phrase) => composeGlyphs(phrase).trim()).filter((phrase) => phrase.length > 2);
}

export function toLine(row: Row, bars: Map<number, Bar[]>): Line {
  const { runs, base } = row;
  let [left, right, length, bold, mono, gaps] = [Infinity, -Infinity, 0, 0, 0, 0];
  let longest = base;
  for (const run of runs) {
    if (length > 0 && run.left - right > 2 * base.size) gaps++;
    left = Math.min(left, run.left);
    right = Math.max(right, run.right);
    length += run.text.length;
    if (run.font.bold || run.font.maths) bold += run.text.length;
    if (run.font.mono) mono += run.text.length;
    if (run.text.length > longest.text.length && Math.abs(run.y - base.y) < 1) longest = run;
  }
  return {
    text: rowText(row, formulaBars(row, bars)).trim(),
    left,
    right,
    y: base.y,
    size: longest.size,
    bold: bold > 0.9 * length && base.font.bold,
    mono: mono > 0.9 * length,
    cells: gaps > 1,
    stressed: stressedPhrases(runs),
  };
}
