import { maths, print } from '../expr/print';
import type { Part, Statement } from './statement';

export function printPart({ sides, relations }: Part): string {
  return maths(
    sides
      .map((side, at) => `${print(side)} ${relations[at]?.replace('and', '\\text{ and }') ?? ''} `)
      .join(''),
  );
}

/** Markdown. */
export function printStatement({ parts, joiner, lead }: Statement): string {
  const printed = parts.map(printPart).join(joiner === 'comma' ? ', ' : ` ${joiner} `);
  return lead === '\\approx' ? `$${lead} ${printed.slice(1)}` : printed;
}
