import { maths, print } from '../expr/print';
import type { Part, Statement } from './statement';

export function printPart({ sides, relations }: Part): string {
  return maths(sides.map((side, at) => `${print(side)} ${relations[at] ?? ''} `).join(''));
}

/** Markdown. */
export function printStatement({ parts, joiner }: Statement): string {
  return parts.map(printPart).join(joiner === 'comma' ? ', ' : ` ${joiner} `);
}
