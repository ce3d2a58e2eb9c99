import type { Context } from '../context/context';
import { printStatement } from '../read/printStatement';

/** What the checker took to hold, as Markdown phrases to show beside its verdicts. */
export function assumptionsOf({ conditions, stated, notation }: Context): string[] {
  const supplied = stated.filter(({ supplied: isSupplied }) => isSupplied).map(({ statement }) => statement);
  return [
    ...[...conditions, ...supplied].map(printStatement),
    ...(notation.angleUnit ? [`angles in ${notation.angleUnit}`] : []),
    ...(notation.imaginary === 'j' ? ['$j = \\sqrt{-1}$'] : []),
  ];
}
