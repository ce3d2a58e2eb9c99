import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useTutorState, useTutorStore, type TutorState } from '../../app/tutor/tutorState';

/** Long enough for what has just unfolded to be laid out. */
const LAYOUT_MS = 80;

export const PanelScroll = createContext<(view: View) => void>(() => undefined);

/** In a sheet, a field has to be lifted above the keyboard. */
export const PanelInSheet = createContext(false);

/** A ref for the view that the panel scrolls to when `target` is asked for and `isMine`. */
export function useScrollTarget(target: TutorState['scrollTarget'], isMine: boolean): RefObject<View | null> {
  const store = useTutorStore();
  const scrollTo = use(PanelScroll);
  const view = useRef<View>(null);
  const wanted = useTutorState((state) => isMine && state.scrollTarget === target);
  useEffect(() => {
    if (!wanted) return;
    const timer = setTimeout(() => {
      if (view.current) scrollTo(view.current);
      store.setState({ scrollTarget: undefined });
    }, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [wanted, scrollTo, store]);
  return view;
}
