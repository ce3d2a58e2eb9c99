import { LIMITS, type LineRole } from '@whiteboard/contract';
import { isSameReading } from '../working/sameReading';
import { isDoubtful, isMaths, type WorkLine } from '../working/work';

/** A model's copy of one line. */
export interface Copy {
  text: string;
  role?: LineRole;
  legible?: boolean;
}

type Reading = Pick<WorkLine, 'source' | 'text' | 'role'>;

export function readingOf({ text, role, legible = true }: Copy): Reading {
  const bare = role === 'code' ? text.trimEnd() : text.trim().replace(/^\$\$?([^$]+)\$\$?$/, '$1');
  const isWhole = bare !== '' && bare.length <= LIMITS.lineLength;
  return { source: legible && isWhole ? 'read' : 'unread', text: bare.slice(0, LIMITS.lineLength), role };
}

/** Adds a reading made without sight of the line's own. Two that agree settle it, and two that differ are asked about. */
export function withReading(line: WorkLine, copy: Copy | undefined): WorkLine {
  if (!copy) return line;
  const reading = readingOf({ ...copy, role: copy.role ?? line.role });
  if (line.source === 'unread') return { ...line, ...reading };
  if (isSameReading(line.text, reading.text)) return { ...line, source: 'agreed', role: reading.role };
  // The device knows only maths, so its poor reading of a heading or a sentence is no rival.
  if (!isMaths({ ...line, ...reading }) && isDoubtful(line))
    return { ...line, ...reading, confidence: undefined };
  return reading.text && reading.role !== 'diagram' ? { ...line, otherReading: reading.text } : line;
}
