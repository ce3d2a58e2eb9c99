import type { LineRole } from '@whiteboard/contract';
import type { Assumptions } from '../context/context';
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
  /** The book's answer, which takes the place of the one that is worked out. */
  key?: string;
  context?: Assumptions;
}

export interface SectionLine {
  index: number;
  text: string;
  side: boolean;
  written?: Written;
}

/** The lines that belong to one problem, or to one labelled part of it. */
export interface Section {
  problem?: string;
  label?: string;
  /** It comes after other working on the same problem. */
  laterPart: boolean;
  lines: SectionLine[];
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
    const label = written?.part;
    if (label ? label !== section.label : role === 'label' && section.lines.length > 0)
      start({ problem: section.problem, label, laterPart: section.laterPart || section.lines.length > 0 });
    if (role !== 'label' || (label && written.text))
      section.lines.push({ index, text, side: role === 'side', written });
  });
  return sections;
}
