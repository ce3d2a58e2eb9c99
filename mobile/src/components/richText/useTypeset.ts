import type { Typeset } from './typeset';

/** MathJax is large, so it is evaluated when the first formula is shown. */
export function useTypeset(): Typeset | undefined {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at launch
  return (require('./typeset') as typeof import('./typeset')).typeset;
}
