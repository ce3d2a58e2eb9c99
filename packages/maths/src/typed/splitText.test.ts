import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parse } from '../syntax/parse';
import { splitText, suggestSubject, suggestTitle, toPlainText } from './index';

/** The text with its maths in ⟦ ⟧ and its code in « ». */
const marked = (text: string) =>
  splitText(text)
    .map(({ kind, source }) => ({ prose: source, maths: `⟦${source}⟧`, code: `«${source}»` })[kind])
    .join('');

describe('splitText', () => {
  it.each([
    'Solve ⟦x^2 + 3x = 10⟧ for x.',
    '(a) Find ⟦sqrt(2)/2⟧ (b) Compute ⟦2*3*4⟧ and ⟦a_1⟧.',
    'If ⟦f(x) = 3x\u00a0−\u00a02⟧, find ⟦f(4)⟧. Is “⟦x² ≤ π⟧” true?',
    'A 5 kg block accelerates at ⟦9.8 m/s²⟧, so use ⟦F = ma⟧ (2 marks)',
    'Solve ⟦2(x + 3) = 14⟧ (where ⟦x > 0⟧)',
    'Question 2 ⟦x^2 = 4⟧',
    'Solve ⟦2 x+3=7⟧',
    'Solve:⟦x^2=4⟧',
    'Solve ⟦- 2x = 6⟧, then calculate ⟦12-5⟧',
    'Solve for x ⟦2x + 3 = 7⟧',
    'Is **⟦x = 2⟧** a root?',
    '- ⟦2x + 1 = 5⟧\n- ⟦3 x 4⟧',
    'Take ⟦$x$⟧, ⟦\\(y\\)⟧, ⟦$$z$$⟧, ⟦\\[w\\]⟧ and ⟦\\frac{1}{2}⟧.',
    '⟦\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}⟧',
    'Pens cost $5 and $6.',
    'Pens cost $5-$6, or 5$ and 6$ abroad.',
    'Pens cost $5, so ⟦$5x = 20$⟧.',
    'The x-axis, and/or pages 2-3, on 1/2/2024, e.g. my_name in C++ at https://example.com/?a=1',
    'An open $ sign, an open \\( and an open ` stay.',
    'Call «`f($a, $b)`» now.',
    'What prints?\n«def f(x):\n    return x*2\n\nprint(f(3))»\nExplain.',
    'Trace:\n«int total = 0;\nfor (int i = 0; i < n; i++) {\n\ttotal += i;\n}»',
    'Fix:\n«```js\nlet a = $b;\n```»\nthen ⟦x = 1⟧',
    '⟦x = 3⟧\n⟦y = 4⟧',
  ])('%s', (expected) => expect(marked(expected.replace(/[⟦⟧«»]/g, ''))).toBe(expected));
});

describe('suggestions', () => {
  it.each([
    ['Solve x^2 + 3x = 10. Show your working.', 'Solve x² + 3x = 10', 'maths'],
    ['Q3. Simplify $\\frac{a+b}{2} \\le \\sqrt{\\pi}$', 'Simplify (a+b)/2 ≤ √π', 'maths'],
    [
      'A 2.5 kg block slides with friction. Find its speed.',
      'A 2.5 kg block slides with friction',
      'physics',
    ],
    ['Find the shear force in the beam', 'Find the shear force in the beam', 'engineering'],
    ['def f(n):\n    return n', 'def f(n): return n', 'coding'],
    ['Why did Rome fall?', 'Why did Rome fall?', 'other'],
    ['word '.repeat(40), `${'word '.repeat(12).trim()}…`, 'other'],
    [' \n', '', 'other'],
  ])('%s', (text, title, subject) => {
    expect([suggestTitle(text), suggestSubject(text)]).toEqual([title, subject]);
  });
});

describe('any text', () => {
  const PIECES = [
    ...'$$\\\\^_/*(){}[]|` \n\t-+=.,12xe²√π°𝑥\u00a0',
    ...String.raw`\( \) \[ \] \frac \left \right \text{ \begin{a} \end{a} sqrt sin or kg m/s def constructor`.split(
      ' ',
    ),
    '```',
  ];
  const readAll = (text: string) => {
    expect(splitText(text).reduce((joined, { source }) => joined + source, '')).toBe(text);
    expect(parse(text).length).toBeLessThanOrEqual(5);
    expect(suggestTitle(text).length).toBeLessThanOrEqual(80);
    toPlainText(text);
    suggestSubject(text);
  };

  it('is read without an error, and nothing of it is lost', () => {
    const soup = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 60, size: 'max' });
    fc.assert(fc.property(fc.oneof(soup, fc.string({ unit: 'binary' })), readAll), {
      seed: 7,
      numRuns: 3000,
    });
  });

  it('is read at the length limit however it repeats', () => {
    for (const piece of [...PIECES, 'x^', '1/', '(1/', '$a ', '1 m ', 'x + ', '\\sqrt']) {
      readAll(piece.repeat(5000 / piece.length));
    }
  });
});
