import { toLatex } from '@whiteboard/maths/typed';
import { useMemo, type ReactElement } from 'react';
import { Formula } from './Formula';
import type { Look } from './look';

/** One line of working, typeset whether it was typed plainly or in LaTeX. */
export function MathLine({ text, ...look }: Look & { text: string }): ReactElement {
  const latex = useMemo(() => toLatex(text), [text]);
  return <Formula latex={latex} source={text} display {...look} />;
}
