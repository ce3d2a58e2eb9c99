import { findBareMaths } from './findBareMaths';
import { findBareCode, findFencedCode } from './findCode';
import { findDelimited } from './findDelimited';
import { fillGaps, type Segment } from './segment';

/** Each looks only at what the ones before it left over. */
const FINDERS = [findFencedCode, findBareCode, findDelimited, findBareMaths];

/** Splits a problem, question or reply into prose, maths and code. Their sources add up to the text. */
export function splitText(text: string): Segment[] {
  const split = (source: string, stage: number): Segment[] => {
    const find = FINDERS[stage];
    return find
      ? fillGaps(source, find(source), (gap) => split(gap, stage + 1))
      : [{ kind: 'prose', source }];
  };
  return split(text, 0);
}
