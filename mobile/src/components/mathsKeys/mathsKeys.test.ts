import { MATHS_KEYS, pressKey } from './mathsKeys';

test.each([
  ['squared', 'x+1', 1, 1, 'x^2|+1'],
  ['root', '2', 1, 1, '2sqrt(|)'],
  ['root', 'x+1=2', 3, 0, 'sqrt(x+1)|=2'],
  ['pi', '2ab', 1, 3, '2π|'],
  ['plus', 'x', Infinity, Infinity, 'x+|'],
])('%s in %s from %d to %d gives %s', (name, before, start, end, after) => {
  const { text, caret } = pressKey(
    before,
    { start, end },
    MATHS_KEYS.find((key) => key.name === name)!,
  );
  expect(`${text.slice(0, caret)}|${text.slice(caret)}`).toBe(after);
});
