import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Image, Linking, ScrollView } from 'react-native';
import { MathLine, RichText } from './';
import { typeset } from './typeset';

const formulas = () => screen.queryAllByRole('img').map((formula) => formula.props['aria-label']);

test('typesets plain, Unicode and LaTeX maths, each with a name for screen readers', () => {
  render(<RichText text={'Solve x^2 = 4, then \\(\\sqrt{y}\\) and z² ≤ π.\n\n$$\\frac{a}{b}$$'} />);
  expect(formulas()).toEqual(['x² = 4', '√y', 'z² ≤ π', 'a/b']);
});

test.each([
  'Pens cost $5 and $6.',
  'Simplify $\\frac{1}{$ now',
  'An open \\( stays, as does $\\nosuchcommand$',
  '<script>alert(1)</script> &amp; <img src="x">',
  'cost*count*days and __init__',
  '[1]: a footnote',
  '[tap](javascript:alert(1))',
  '$\\mmlToken{mi}[href="https://example.com"]{x}$',
])('shows %s as typed', (text) => {
  render(<RichText text={text} />);
  expect(screen.root).toHaveTextContent(text);
  expect(formulas()).toEqual([]);
  expect(screen.queryByRole('link')).toBeNull();
});

test('keeps the numbers of questions', () => {
  render(<RichText text={'3. First\n7. Second'} />);
  expect(screen.getByText('7. Second')).toBeTruthy();
});

test('breaks a line inside emphasis', () => {
  render(<RichText text={'**First  \nsecond** third'} />);
  expect(screen.getByText('second third')).toBeTruthy();
});

test('keeps the indentation of code', () => {
  render(<RichText text={'Trace:\ndef f(n):\n\treturn n*2*n'} />);
  expect(screen.getByText('def f(n):\n    return n*2*n', { normalizer: (text) => text })).toBeTruthy();
});

test('loads no image, and opens a link only when it is tapped', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<RichText text="![graph](https://example.com/graph.png)" />);
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  expect(openURL).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('link'));
  expect(openURL).toHaveBeenCalledWith('https://example.com/graph.png');
});

test('a formula scrolls only where it does not fit', () => {
  render(<MathLine text={`${'x + '.repeat(20)}1`} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 5000 } } });
  expect(screen.UNSAFE_queryByType(ScrollView)).toBeNull();
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.UNSAFE_queryByType(ScrollView)).not.toBeNull();
});

test('measures the part of a formula that hangs below the baseline', () => {
  const depthOf = (latex: string) => {
    const { height, ascent } = typeset(latex, true)!;
    return height - ascent;
  };
  expect(depthOf('x')).toBeCloseTo(0, 1);
  expect(depthOf('\\frac{1}{2}')).toBeGreaterThan(0.5);
});

test.each(['\\hspace{99999em}x', '\\begin{array}{*{99999999}{c}}1\\end{array}', '\\def\\a{\\a}\\a'])(
  'refuses to draw %s',
  (latex) => expect(typeset(latex, true)).toBeUndefined(),
);

test('draws any mixture of Markdown and maths', () => {
  const pieces = [
    ...'$*_`#>|[]()\\ \n-x2',
    '\ue000',
    '$$',
    '\n\n',
    '  \n',
    '|-|-|\n',
    '](https://a.b)',
    '1. ',
    '```',
    'x^2',
  ];
  const warn = jest.spyOn(console, 'warn');
  const { rerender } = render(<RichText text="" />);
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...pieces), maxLength: 40, size: 'max' }), (text) => {
      rerender(<RichText text={text} />);
      expect(screen.root).not.toHaveTextContent(/\ue001/);
    }),
    { seed: 3, numRuns: 300 },
  );
  expect(warn).not.toHaveBeenCalled();
});
