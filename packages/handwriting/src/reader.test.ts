import { describe, expect, it } from 'vitest';
import { Dice, neatInk } from '../training';
import { finish, loadReader, MAX_LINE_STROKES, parseLatex, samplesOf, toLatex, withSymbol } from '.';

const reader = await loadReader();
const read = (ink, context?) => finish(reader.read(ink, context));
const first = (ink, context?) => read(ink, context).readings[0]?.latex;
const tidy = (latex) => toLatex(parseLatex(latex));
const stroke = (...points) => ({ points: Float32Array.from(points.flatMap(([x, y]) => [x, y, 0.5])) });
const HANDS = Array.from({ length: 20 }, (_, hand) => hand + 1);

describe('reading', () => {
  it.each(
    String.raw`2x+3=11
      x^2-5x+6=0
      \frac{x+1}{3}\leq 4
      x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}
      a_n=2a_{n-1}+7
      f'(x)=3x^2
      \sin^2\theta+\cos^2\theta=1
      \tan 45^\circ=1
      \log_2 8=3
      y=\ln(x+2)
      \lim_{x\rightarrow 0}\frac{\sin x}{x}
      \int_0^\pi x^2dx
      \sum_{k=1}^n k^2
      \frac{dy}{dx}=4x
      v=9.8~m/s
      x=2~or~x=-3
      let~u=x^2
      12\div 4\times 5\neq 7`.split(/\n */),
  )('reads %s in most neat hands', (latex) => {
    const readings = HANDS.map((hand) => first(neatInk(latex, hand).ink)?.replaceAll(' ', ''));
    expect(readings.filter((reading) => reading === tidy(latex).replaceAll(' ', '')).length).toBeGreaterThan(
      11,
    );
  });

  it('gives distinct readings that each account for every stroke once', () => {
    for (const hand of HANDS) {
      const { ink } = neatInk(String.raw`\frac{3x^2+1}{\sqrt{x}}=y_1`, hand);
      const { readings, confidence } = read(ink);
      expect(new Set(readings.map(({ latex }) => latex)).size).toBe(readings.length);
      expect(confidence).toBeGreaterThan(0);
      expect(confidence).toBeLessThanOrEqual(1);
      for (const { symbols } of readings) {
        expect(symbols.flatMap(({ strokes }) => strokes).sort((a, b) => a - b)).toEqual([...ink.keys()]);
        for (const { label, rivals } of symbols) expect(rivals).not.toContain(label);
      }
    }
  });

  it('reads the same wherever the line is and however large', () => {
    const { ink } = neatInk('7y^2-4=3y', 3);
    const moved = ink.map(({ points }) => ({
      points: points.map((value, at) => (at % 3 === 2 ? value : 4 * value + 900)),
    }));
    expect([first(ink), first(moved)]).toEqual(['7y^{2}-4=3y', '7y^{2}-4=3y']);
  });

  it('can read two lines by turns', () => {
    const inks = [neatInk('4x+1=9', 1).ink, neatInk('y^2=25', 2).ink];
    const works = inks.map((ink) => reader.read(ink));
    const results = [];
    while (!results[0] || !results[1]) works.forEach((work, at) => (results[at] ??= work.next().value));
    expect(results).toEqual(inks.map((ink) => read(ink)));
  });

  it('puts a tapped rival in the place of a symbol, which then becomes its rival', () => {
    const [reading] = read(neatInk(String.raw`\frac{x^2}{5}=3`, 1).ink).readings;
    const five = reading.symbols.findIndex(({ label }) => label === '5');
    const corrected = withSymbol(reading, five, 's');
    expect(corrected.latex).toBe(String.raw`\frac{x^{2}}{s}=3`);
    expect(corrected.symbols[five].rivals[0]).toBe('5');
  });
});

describe('a slip', () => {
  it('is read as written as often as the right line is, whatever the problem and earlier lines say', () => {
    const dice = new Dice(7);
    const tally = { right: 0, slipped: 0, mended: 0 };
    for (let hand = 0; hand < 150; hand++) {
      const [a, b, x] = [dice.whole(2, 9), dice.whole(1, 9), dice.whole(2, 9)];
      const right = `${a}x=${a * x + b}-${b}`;
      const slipped = dice.chance(0.3)
        ? right.replace('-', '+')
        : right.replace(/\d(?=-)/, (digit) => String((Number(digit) + dice.whole(1, 9)) % 10));
      const context = { problem: `Solve ${a}x + ${b} = ${a * x + b}`, confirmed: [right] };
      const reading = first(neatInk(slipped, hand).ink, context);
      tally.right += Number(first(neatInk(right, hand).ink, context) === right);
      tally.slipped += Number(reading === slipped);
      tally.mended += Number(reading === right);
    }
    expect(tally.mended).toBe(0);
    expect(tally.slipped).toBeGreaterThan(Math.max(125, tally.right - 8));
  });

  it("keeps a clear letter that is not the problem's", () => {
    const readings = HANDS.map((hand) => first(neatInk('3x+2y=8', hand).ink, { problem: 'Solve 5x = 8' }));
    expect(readings.filter((reading) => reading === '3x+2y=8').length).toBeGreaterThan(14);
  });

  it('cannot be hidden by the numbers or signs of the context, which have no effect at all', () => {
    for (const hand of HANDS) {
      const { ink } = neatInk('3x=17-5', hand);
      expect(read(ink, { problem: 'Solve 3x + 5 = 17', confirmed: ['3x=12'] })).toEqual(
        read(ink, { problem: 'Solve 8x - 9 > 46', confirmed: ['x/4=60'] }),
      );
    }
  });
});

describe('context', () => {
  const count = (latex, wanted, context) =>
    HANDS.filter((hand) => first(neatInk(latex, hand).ink, context) === wanted).length;

  it("settles look-alike letters by the problem's", () => {
    expect(count('2c=5', '2C=5', { problem: 'Find the capacitance C.' })).toBeGreaterThan(
      count('2c=5', '2C=5', {}) + 3,
    );
  });

  it('learns a form that only this student uses', () => {
    const leaning = ({ points }) => ({
      points: points.map((value, at) => (at % 3 ? value : 1.1 * value + 0.08 * points[at + 1])),
    });
    const readings = HANDS.map((hand) => {
      const { ink, symbols } = neatInk('3q+1', hand);
      const asG = symbols.map((symbol) => (symbol.label === 'q' ? { ...symbol, label: 'g' } : symbol));
      return first(ink, { samples: samplesOf(ink.map(leaning), { symbols: asG }) });
    });
    expect(count('3q+1', '3g+1', {})).toBeLessThan(3);
    expect(readings.filter((reading) => reading === '3g+1').length).toBeGreaterThan(12);
  });

  it('passes over damaged samples', () => {
    const { ink } = neatInk('x=4', 1);
    const samples = [
      { label: 'x', shape: '1,2,oops' },
      { label: 'nonsense', shape: '1,2' },
      { label: '4', shape: '' },
    ];
    expect(read(ink, { samples })).toEqual(read(ink));
  });
});

describe('what is not maths', () => {
  it.each([
    ['prose', 'divide~both~sides'],
    ['prose', 'check~the~answer'],
    ['code', 'return~total+1'],
    ['code', 'print(count)'],
  ])('is known as %s: %s', (kind, text) => {
    const kinds = HANDS.map((hand) => read(neatInk(text, hand, kind).ink).kind);
    expect(kinds.filter((found) => found === kind).length).toBeGreaterThan(15);
  });

  it('is spelt out for searching, and read as maths if the student says so', () => {
    const inks = HANDS.map((hand) => neatInk('the~speed', hand, 'code').ink);
    expect(inks.map((ink) => first(ink))).toContain('the speed');
    expect(inks.map((ink) => read(ink, { asMaths: true }).kind)).not.toContain('prose');
  });

  it.each([
    ['no strokes', []],
    ['a dot', [stroke([5, 5])]],
    ['a stroke with no points', [stroke()]],
    ['a point that is not a number', [stroke([0, 0], [NaN, 4])]],
    [
      'a scribble',
      [stroke(...Array.from({ length: 60 }, (_, at) => [at * 2 + (at % 2) * 25, (at % 2) * 40]))],
    ],
    [
      'too many strokes',
      Array.from({ length: MAX_LINE_STROKES + 1 }, (_, at) => stroke([at * 20, 0], [at * 20, 30])),
    ],
  ])('is left unread: %s', (_, ink) => {
    expect(read(ink)).toEqual({ kind: 'unreadable', readings: [], confidence: 0 });
  });

  it('never throws on random ink', () => {
    const dice = new Dice(1);
    for (let line = 0; line < 60; line++) {
      const reach = dice.pick([0, 3, 60, 900]);
      const ink = dice.times(1, 25, () =>
        stroke(...dice.times(1, 6, () => [dice.between(0, reach), dice.between(0, reach / 4)])),
      );
      const { confidence } = read(ink);
      expect(confidence >= 0 && confidence <= 1).toBe(true);
    }
  });
});
