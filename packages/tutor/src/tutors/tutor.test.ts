import * as functions from '@whiteboard/maths';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { withCorrections } from '../working/corrections';
import { workOf } from '../working/workOf';
import { tutor, tutorAgain } from './tutor';

const maths = { call: async (name, ...args) => functions[name](...args) };
const PROBLEM = 'Solve $2x + 3 = 11$.';

const read = (text, confidence = 0.99) => ({ reading: { text, confidence } });
const pageOf = (lines, number = 1) => ({
  pageId: `p${number}`,
  number,
  revision: 1,
  lines: lines.map((line, index) => ({
    id: index + 1,
    ...(typeof line === 'string' ? { text: line } : line),
  })),
});
const send = (request) =>
  tutor({ maths, work: workOf({ id: 'a', mode: 'step_check', text: PROBLEM, ...request }) });
const check = async (lines, rest = {}) =>
  (await send({ pageRefs: [pageOf(lines, rest.earlier ? 2 : 1)], ...rest })).reply;
const marksOf = ({ annotations }) => annotations.map(({ lineId, kind }) => `${lineId} ${kind}`);
const askedOf = ({ confirm = [] }) => confirm.map(({ id }) => id);

describe('questions', () => {
  it.each([
    [
      'nothing of right work in a clear hand',
      [read('2x+3=11'), read('2x=8'), read('x=4')],
      [],
      ['1 tick', '2 tick', '3 tick'],
    ],
    [
      'a doubtful line, though it checks out',
      [read('2x+3=11'), read('2x=8', 0.1), read('x=4')],
      [2],
      ['1 tick'],
    ],
    [
      'the accused line and the one it is compared with',
      [read('2x+3=11'), read('2x=8'), read('x=5')],
      [2, 3],
      ['1 tick'],
    ],
    ['no line that the student has confirmed', ['2x+3=11', read('2x=14')], [2], ['1 tick']],
    ['the line behind a confirmed slip', [read('2x+3=11'), '2x=14'], [1], []],
    [
      'doubtful lines along with the accused',
      ['2x+3=11', read('2x=14'), read('x=7', 0.1)],
      [2, 3],
      ['1 tick'],
    ],
    ['nothing below a certain ring', ['2x+3=11', '2x=14', read('x=7', 0.1)], [], ['1 tick', '2 error']],
    ['unreadable ink that could hold the slip', ['2x+3=11', { role: 'unreadable' }, 'x=7'], [2], ['1 tick']],
    [
      'no diagram or crossed-out line',
      ['2x+3=11', { role: 'diagram' }, { role: 'crossed_out' }, 'x=7'],
      [],
      ['1 tick', '4 error'],
    ],
  ])('asks about %s', async (_, lines, asked, marks) => {
    const reply = await check(lines);
    expect([askedOf(reply), marksOf(reply)]).toEqual([asked, marks]);
  });

  it('rings the slip that was written, and nothing else, whatever was misread', async () => {
    const misreading = fc.record({ off: fc.constantFrom(0, 0, 10), confidence: fc.constantFrom(0.1, 0.99) });
    const pages = fc.record({
      x: fc.integer({ min: 2, max: 9 }),
      slipAt: fc.integer({ min: 0, max: 4 }),
      readings: fc.array(misreading, { minLength: 4, maxLength: 4 }),
    });
    await fc.assert(
      fc.asyncProperty(pages, async ({ x, slipAt, readings }) => {
        const lineOf = (at, root) =>
          [`2(x+1)+3=${2 * root + 5}`, `2x+5=${2 * root + 5}`, `2x=${2 * root}`, `x=${root}`][at];
        const rootAt = (at) => x + Number(at >= slipAt);
        const lines = readings.map(({ off, confidence }, at) =>
          read(lineOf(at, rootAt(at) + off), confidence),
        );
        let { work, reply } = await send({ text: `Solve $${lineOf(0, x)}$.`, pageRefs: [pageOf(lines)] });
        for (let round = 0; reply.confirm && round < lines.length; round++) {
          expect(marksOf(reply).join()).not.toContain('error');
          const answers = reply.confirm.map((line) => ({
            ...line,
            text: lineOf(line.id - 1, rootAt(line.id - 1)),
          }));
          ({ work, reply } = await tutorAgain({ maths, work: withCorrections(work, answers) }));
        }
        expect(marksOf(reply).filter((mark) => mark.endsWith('error'))).toEqual(
          slipAt < 4 ? [`${slipAt + 1} error`] : [],
        );
      }),
      { seed: 11, numRuns: 60 },
    );
  });
});

describe('after an earlier page', () => {
  const earlierPage = (texts, confidence?) => ({
    earlier: texts.map((text, index) => ({ text, page: 1, line: index + 1, confidence })),
  });

  it('ticks nothing that depends on its slip, and names the line', async () => {
    const reply = await check(['x=7'], earlierPage(['2x+3=11', '2x=14']));
    expect(marksOf(reply)).toEqual(['1 carried']);
    expect(reply.text).toContain('Line 1 only carries the error in line 2 of page 1 forward.');
    expect(reply.answer).not.toBe('right');
  });

  it('takes a correct fresh start as a new attempt', async () => {
    const reply = await check(['2x=8', 'x=4'], earlierPage(['2x+3=11', '2x=14', 'x=7']));
    expect([reply.answer, ...marksOf(reply)]).toEqual(['right', '1 tick', '2 tick']);
    expect(reply.text).not.toMatch(/slip|error/);
  });

  it.each([[['2x+3=11', '2x=8', 'x=4']], [['2x=8', 'x=4']]])(
    'does so where the set-up cannot be checked: %j',
    async (lines) => {
      const reply = await check(lines, {
        text: 'Ann has some sweets.',
        ...earlierPage(['2x+3=11', '2x=14', 'x=6']),
      });
      expect(marksOf(reply).slice(-2)).toEqual([`${lines.length - 1} follows`, `${lines.length} follows`]);
      expect(reply.text).not.toMatch(/slip|error/);
    },
  );

  it.each([
    [
      'Solve 3x + 2y = 16 and 5x - y = 18.',
      ['10x - 2y = 18', '13x = 34'],
      ['10x - 2y = 36', '13x = 52', 'x = 4', 'y = 2'],
    ],
    [
      'Expand (x + 2)(x - 5)',
      ['= x^2 - 5x + 2x - 10', '= x^2 + 3x - 10'],
      ['= x^2 - 5x + 2x - 10', '= x^2 - 3x - 10'],
    ],
    ['Solve (a) 2x = 6 (b) 3x = 12', ['(a) x = 3', '(b) x = 5'], ['(a) x = 3', '(b) x = 4']],
  ])('judges a second try at "%s" as it would a first', async (text, first, second) => {
    const [alone, again] = [
      await check(second, { text }),
      await check(second, { text, ...earlierPage(first) }),
    ];
    expect([again.answer, again.parts, marksOf(again)]).toEqual(['right', alone.parts, marksOf(alone)]);
  });

  it('names its slip even where no line is known to carry it', async () => {
    expect((await check(['\\oint \\Box'], earlierPage(['2x+3=11', '2x=14']))).text).toContain(
      'Go back to the error in line 2 of page 1.',
    );
  });

  it('rings a slip of the new attempt', async () => {
    const reply = await check(['2x=8', 'x=5'], earlierPage(['2x+3=11', '2x=14', 'x=7']));
    expect(marksOf(reply)).toEqual(['1 tick', '2 error']);
  });

  it('does so in a review too', async () => {
    const { reply } = await send({
      mode: 'review',
      pageRefs: [pageOf(['2x+3=11', '2x=14']), pageOf(['2x=8', 'x=4'], 2)],
    });
    expect(marksOf(reply)).toEqual(['1 tick', '2 error', '1 tick', '2 tick']);
  });

  it('rings nothing on the strength of its doubtful reading', async () => {
    const reply = await check(['x=5'], { text: 'Ann has some sweets.', ...earlierPage(['2x=8'], 0.1) });
    expect(reply.refusal).toContain('line 1 of page 1, which I could not read for certain');
  });
});

it('vouches for no answer while the last line is unread', async () => {
  expect((await check(['2x=8', 'x=4', { role: 'unreadable' }])).answer).toBe('unconfirmed');
});

it('refuses a check that could judge only the problem, copied out', async () => {
  expect(await check(['2x+3=11', '\\oint \\Box'])).toMatchObject({ reason: 'needs_model' });
  expect(marksOf(await check(['2x=8', '\\oint \\Box']))).toEqual(['1 tick']);
});

it('lets no explanation rest on an unconfirmed slip', async () => {
  const explained = async (lines) => (await check(lines, { mode: 'explain' })).text;
  expect(await explained([read('2x+3=11'), read('2x=14')])).toBe(await explained(['2x+3=11']));
  expect(await explained(['2x+3=11', '2x=14'])).not.toBe(await explained(['2x+3=11']));
});

it('states the answer of each part', async () => {
  const { answer, parts } = await check(['(a) x = 3', '(b) x = 5'], { text: 'Solve (a) 2x = 6 (b) 3x = 12' });
  expect([answer, parts]).toEqual([
    'wrong',
    [
      { label: 'a', answer: 'right' },
      { label: 'b', answer: 'wrong' },
    ],
  ]);
});

describe("with the book's answer", () => {
  const keyed = async (lines) => {
    const work = workOf({
      id: 'a',
      mode: 'step_check',
      text: 'Ann has some sweets.',
      pageRefs: [pageOf(lines)],
    });
    return (await tutor({ maths, work, answerKey: 'x = 4' })).reply;
  };

  it('confirms or refutes an answer that calculation alone could not', async () => {
    expect([(await keyed(['2x=8', 'x=4'])).answer, (await keyed(['2x=10', 'x=5'])).answer]).toEqual([
      'right',
      'wrong',
    ]);
  });

  it('asks before it calls an unconfirmed answer wrong', async () => {
    const reply = await keyed(['2x=10', read('x=5')]);
    expect([askedOf(reply), reply.answer]).toEqual([[2], undefined]);
  });
});

describe("with a model's context", () => {
  const advised = async (lines, reply) => {
    const work = workOf({
      id: 'a',
      mode: 'step_check',
      text: 'Simplify sqrt(x^2) for a debt x.',
      pageRefs: [pageOf(lines)],
    });
    const model = {
      ask: async () => ({ feedback: 'Go on.', ...reply }),
      signal: new AbortController().signal,
    };
    return (await tutor({ maths, work, model })).reply;
  };

  it('lifts a ring, shows what it assumed, and gives no tick for it', async () => {
    const lines = ['= -x'];
    expect(marksOf(await advised(lines, {}))).toEqual(['1 error']);
    const reply = await advised(lines, { facts: ['x < 0'], judgements: [{ line: 1, verdict: 'follows' }] });
    expect([marksOf(reply), reply.answer]).toEqual([['1 follows'], 'unconfirmed']);
    expect(reply.assumed.join()).toMatch(/x ?< ?0/);
  });

  it('rings nothing on its strength alone', async () => {
    expect(marksOf(await advised(['y = 2k', 'y = 6'], { facts: ['k = 5'] })).join()).not.toContain('error');
  });
});

it('asks about a middling reading where the checker loses the thread, and not about a clear one', async () => {
  const asked = async (confidence) =>
    askedOf(
      await check([read('2x+3=q', confidence), read('2y=14'), read('y=7')], { text: 'Ann has some sweets.' }),
    );
  expect([await asked(0.7), await asked(0.99)]).toEqual([[1], []]);
});
