import { findingsOf, type Finding } from '../verdicts/verdicts';
import { calculate, type Calculation } from '../working/calculation';
import type { Calculator } from '../working/calculator';
import { isSameReading } from '../working/sameReading';
import type { Work, WorkLine } from '../working/work';
import { readAgain, type Reader } from './transcribe';

const keyOf = (line: WorkLine): string => `${line.id} ${line.pageId}`;
const linesBehind = ({ line, basis }: Finding): WorkLine[] => (basis ? [basis, line] : [line]);

/** Reads each accused line and the one before it a second time, and each at most once in a request. */
export class Confirmation {
  private readonly readTwice = new Set<string>();

  constructor(
    private readonly reader: Reader,
    private readonly maths: Calculator,
  ) {}

  /** Returns the work with a doubt on each line whose two readings differ. */
  async confirm(work: Work, calculation: Calculation): Promise<Work> {
    const errors = findingsOf(work, calculation).filter((finding) => finding.verdict === 'wrong');
    const suspects = [...new Set(errors.flatMap(linesBehind))].filter(
      (line) => line.source === 'read' && line.role !== 'diagram' && !this.readTwice.has(keyOf(line)),
    );
    suspects.forEach((line) => this.readTwice.add(keyOf(line)));
    const second = await readAgain(this.reader, work, suspects);

    const differing = new Set(
      suspects.filter((line) => {
        const reading = second.get(line);
        return reading?.source !== 'read' || !isSameReading(line.text, reading.text);
      }),
    );
    if (differing.size === 0) return work;

    // `x/2` and `\frac{x}{2}` are one reading if they fail in just the same way.
    const reread = work.lines.map((line) =>
      differing.has(line) ? { ...line, source: 'unread' as const, ...second.get(line) } : line,
    );
    const { steps } = await calculate(this.maths, { ...work, lines: reread });
    const shaken = errors.filter(({ line, step }) => {
      const again = steps[work.lines.indexOf(line)];
      return step.verdict !== 'wrong' || again?.counterexample !== step.counterexample;
    });
    const doubted = new Set(shaken.flatMap(linesBehind).filter((line) => differing.has(line)));

    const lines = work.lines.map((line): WorkLine => {
      if (!doubted.has(line)) return line;
      const other = second.get(line)?.text;
      return other && !isSameReading(line.text, other)
        ? { ...line, otherReading: other }
        : { ...line, source: 'unread' };
    });
    return { ...work, lines };
  }
}
