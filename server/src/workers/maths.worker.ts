import * as maths from '@whiteboard/maths';
import type { MathsTask } from './MathsPool';

/** Compiles the hot paths before the first student's line is on the clock. */
export function ready(): void {
  maths.checkWorking({ problem: 'Solve $2x+3=11$', lines: [{ text: '2x=8' }, { text: 'x=\\frac{8}{3}' }] });
}

export default function run({ name, args }: MathsTask): unknown {
  return (maths[name] as (...args: unknown[]) => unknown)(...args);
}
