import { aroundExcerpt, pageList, referenceLabel } from './references';
import { setFormSchema } from './setForm';

const passage = { excerpt: 'b', context: 'a b c' };

it('labels a reference by its physical page, with the printed number where that differs', () => {
  expect(referenceLabel({ ...passage, page: 12 })).toBe('p. 12');
  expect(referenceLabel({ ...passage, page: 12, printedPage: '12' })).toBe('p. 12');
  expect(referenceLabel({ ...passage, page: 12, printedPage: 'iv' })).toBe('p. 12 (printed iv)');
  expect(referenceLabel({ ...passage, paragraph: 4 })).toBe('¶ 4');
});

it('cuts a long passage at whole words', () => {
  const words = 'word '.repeat(400);
  const { before, after } = aroundExcerpt({ excerpt: 'KEY', context: `${words}KEY ${words}` });
  expect(before).toMatch(/^…(word ){90,100}$/);
  expect(after).toMatch(/^( word){90,100}…$/);
  expect(aroundExcerpt(passage)).toEqual({ before: 'a ', after: ' c' });
});

it('does not repeat the heading in the passage', () => {
  expect(aroundExcerpt({ excerpt: 'b', context: 'Work\n\na b', heading: 'Work' }).before).toBe('a ');
});

it('writes runs of pages as ranges', () => {
  expect(pageList([2, 5, 6, 7, 9])).toBe('2, 5–7, 9');
});

describe('the form for a set', () => {
  const read = (fields: object) =>
    setFormSchema(30).safeParse({ count: '5', difficulty: 'easy', from: '', to: '', ...fields });

  it('fills in a blank end of the page range', () => {
    expect(read({}).data).toEqual({ count: 5, difficulty: 'easy' });
    expect(read({ from: ' 7' }).data?.pageRange).toEqual({ from: 7, to: 30 });
    expect(read({ to: '7' }).data?.pageRange).toEqual({ from: 1, to: 7 });
  });

  it.each([
    [{ count: '4' }, 'count'],
    [{ count: '21' }, 'count'],
    [{ count: '5.5' }, 'count'],
    [{ count: '' }, 'count'],
    [{ from: '0' }, 'from'],
    [{ to: '31' }, 'to'],
    [{ from: '9', to: '8' }, 'to'],
  ])('refuses %j', (fields, field) => {
    expect(read(fields).error?.issues.map(({ path }) => path[0])).toEqual([field]);
  });
});
