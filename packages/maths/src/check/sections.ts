import type { LineRole } from '@whiteboard/contract';
import { MATHS_LIMITS, withinBudget } from '../limits';
import { write, type Written } from '../read/line';

export interface WorkingLine {
  /** LaTeX or plainly typed maths. */
  text: string;
  /** Working, unless it says otherwise. */
  role?: LineRole;
}

export interface Working {
  problem?: string;
  lines: readonly WorkingLine[];
}

/** The lines that belong to one problem, or to one labelled part of it. */
export interface Section {
  problem?: string;
  /** It comes after other working on the same problem, so it need not start from the problem's maths. */
  laterPart: boolean;
  lines: { index: number; side: boolean; written?: Written }[];
}

/** A transcribed line has its words in \text{...}, and a problem has them as prose. */
const asProse = (text: string): string =>
  text.length > MATHS_LIMITS.lineLength || text.includes('$')
    ? text
    : text.replace(/\\text\{([^{}]*[a-z]{2}[^{}]*)\}/g, ' $1 ');

export function sectionsOf({ problem, lines }: Working): Section[] {
  let section: Section = { problem, laterPart: false, lines: [] };
  const sections = [section];
  let copied = '';
  const start = (next: Omit<Section, 'lines'>): void => {
    if (section.lines.length === 0) sections.pop();
    section = { ...next, lines: [] };
    sections.push(section);
  };
  lines.forEach(({ text, role = 'working' }, index) => {
    if (role === 'problem') {
      copied = `${section.lines.length === 0 ? copied : ''}\n${asProse(text)}`;
      // A typed problem is surer than a reading of its handwritten copy.
      if (!problem?.trim() || sections.length > 1 || section.lines.length > 0)
        start({ problem: copied, laterPart: false });
    }
    if (role !== 'working' && role !== 'side' && role !== 'label') return;
    const written = withinBudget(MATHS_LIMITS.workPerLine, () => write(text));
    if ((role === 'label' || written?.startsPart) && section.lines.length > 0) {
      start({ problem: section.problem, laterPart: true });
    }
    if (role !== 'label' || (written?.startsPart && written.text))
      section.lines.push({ index, side: role === 'side', written });
  });
  return sections;
}
