import { expect, it } from 'vitest';
import { findQuote } from './quotes';

it('gives a quote as the source has it, and does not take other values for it', () => {
  expect(findQuote('So the ﬁeld is x² − 1, as “shown”.', 'the field is x2 - 1')).toBe('the ﬁeld is x² − 1');
  expect(findQuote('The mass is 12 kg.', 'The mass is 13 kg.')).toBeUndefined();
});
