import { LIMITS, type PageLine } from '@whiteboard/contract';
import type { WorkingLine } from '../reading/workingLines';

/** What the server is told of a line's ink: its first reading, or why it has none. Nothing, without a reader. */
export function whatWasRead({ kind, reading }: WorkingLine): Pick<PageLine, 'reading' | 'role'> {
  if (kind === 'diagram' || kind === 'crossed_out') return { role: kind };
  if (!reading) return {};
  if (reading.kind !== 'maths') return { role: reading.kind };
  const text = reading.readings[0]?.latex;
  return text && text.length <= LIMITS.lineLength
    ? { reading: { text, confidence: reading.confidence } }
    : { role: 'unreadable' };
}
