import type { Stroke } from '../types';
import { strokeAlong } from './paths';

/** A line of zigzag symbols, 36 high and 30 apart, whose top left corner is at `x`, `y`. */
export function writtenLine(x: number, y: number, symbols: number, slope = 0): Stroke[] {
  return Array.from({ length: symbols }, (_, i) => {
    const [left, top] = [x + 30 * i, y + 30 * i * slope];
    return strokeAlong(
      [
        [left, top],
        [left + 20, top],
        [left, top + 36],
        [left + 20, top + 36],
      ],
      { id: `${x},${y},${i}`, color: '#111827', width: 4 },
    );
  });
}
