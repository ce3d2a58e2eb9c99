import { useEffect } from 'react';
import { create } from 'zustand';
import type { Typeset } from './typeset';

const useLoaded = create<{ typeset?: Typeset }>(() => ({}));

/** MathJax is fetched when the first formula is shown. If that fails, the next formula tries again. */
export function useTypeset(): Typeset | undefined {
  const loaded = useLoaded((state) => state.typeset);
  useEffect(() => {
    if (loaded) return;
    import('./typeset').then(
      ({ typeset }) => useLoaded.setState({ typeset }),
      () => undefined,
    );
  }, [loaded]);
  return loaded;
}
