import type { LineReading, Reading } from '@whiteboard/handwriting';
import type { FeedbackLine } from './feedbackLines';

const MOST_OTHERS = 3;

const unspaced = (latex: string): string => latex.replace(/\s/g, '');

/**
 * What a line may say: the text that was judged, then a model's, then the device's. Only the device's own
 * readings have symbols to tap. Empty when nobody could read the line.
 */
export function choicesFor({ text, reading }: FeedbackLine, onDevice?: LineReading): Reading[] {
  const own = onDevice?.readings ?? [];
  const choices = new Map<string, Reading>();
  for (const latex of [text, reading?.otherReading ?? '', ...own.map((each) => each.latex)]) {
    const key = unspaced(latex);
    if (key && !choices.has(key))
      choices.set(key, own.find((each) => unspaced(each.latex) === key) ?? { latex, symbols: [] });
  }
  return [...choices.values()].slice(0, 1 + MOST_OTHERS);
}
