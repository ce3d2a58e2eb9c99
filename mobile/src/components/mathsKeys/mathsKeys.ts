/** What each key shows, and what it types before and after the caret or the selected text. */
export const MATHS_KEYS = [
  { name: 'squared', face: 'x²', before: '^2' },
  { name: 'power', face: 'xⁿ', before: '^' },
  { name: 'root', face: '√', before: 'sqrt(', after: ')' },
  { name: 'fraction', face: '/', before: '/' },
  { name: 'brackets', face: '( )', before: '(', after: ')' },
  { name: 'equals', face: '=', before: '=' },
  { name: 'plus', face: '+', before: '+' },
  { name: 'minus', face: '−', before: '-' },
  { name: 'times', face: '×', before: '×' },
  { name: 'subscript', face: 'x₁', before: '_' },
  { name: 'pi', face: 'π', before: 'π' },
  { name: 'theta', face: 'θ', before: 'θ' },
  { name: 'atMost', face: '≤', before: '≤' },
  { name: 'atLeast', face: '≥', before: '≥' },
  { name: 'plusMinus', face: '±', before: '±' },
  { name: 'degrees', face: '°', before: '°' },
  { name: 'integral', face: '∫', before: '∫' },
] as const;

export type MathsKey = (typeof MATHS_KEYS)[number];

export interface Selection {
  start: number;
  end: number;
}

/** A key with two halves wraps the selected text. Any other replaces it, as a keyboard's keys do. */
export function pressKey(text: string, selection: Selection, key: MathsKey): { text: string; caret: number } {
  const start = Math.min(selection.start, selection.end, text.length);
  const end = Math.max(selection.start, selection.end);
  const selected = text.slice(start, end);
  const typed = 'after' in key ? key.before + selected + key.after : key.before;
  return {
    text: text.slice(0, start) + typed + text.slice(end),
    caret: start + (selected ? typed.length : key.before.length),
  };
}
