import { deflateSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { unpackSource } from './packing';

it('still sets apart the licence of a source that 0.1.0 stored', () => {
  const stored =
    '{"passages":[{"kind":"prose","text":"All rights reserved","apparatus":true},{"kind":"prose","text":"Heat flows."}]}';
  const { passages } = unpackSource(deflateSync(stored));
  expect(passages.map(({ boilerplate }) => boilerplate)).toEqual([true, undefined]);
});
