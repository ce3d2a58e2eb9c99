import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../../storage/sessions';
import type { Notebook } from './notebook';
import type { NotebookState, PageOverlay } from './types';

export const NotebookContext = createContext<{ notebook: Notebook; session: Session } | undefined>(undefined);

function useOpenNotebook() {
  const value = use(NotebookContext);
  if (!value) throw new Error('This component belongs inside the Notebook screen');
  return value;
}

export const useNotebook = (): Notebook => useOpenNotebook().notebook;

export const useNotebookSession = (): Session => useOpenNotebook().session;

export function useNotebookState<Slice>(select: (state: NotebookState) => Slice): Slice {
  return useStore(useNotebook().store, select);
}

/** Shows a layer above the pen. Memoise it: each new object redraws the page. */
export function usePageOverlay(overlay: PageOverlay | undefined): void {
  const { store } = useNotebook();
  useEffect(() => {
    store.setState({ overlay });
    return () => store.setState({ overlay: undefined });
  }, [store, overlay]);
}
