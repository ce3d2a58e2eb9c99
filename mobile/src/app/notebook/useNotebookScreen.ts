import { useFocusEffect } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';
import { i18n } from '../../lib/i18n';
import { notify } from '../../lib/notify';
import type { Session } from '../../storage/sessions';
import { sessionsChanged, useSession } from '../sessions/queries';
import type { Notebook } from './notebook';
import type { OpenNotebooks } from './openNotebooks';
import { toolChoiceOf, usePreferences, type NotebookPreferences } from './preferences';

const LEAST_MS_BETWEEN_TICKS = 80;
let lastTick = -Infinity;

/** A light haptic tick, on devices that have one. */
export function tick(): void {
  if (performance.now() - lastTick < LEAST_MS_BETWEEN_TICKS) return;
  lastTick = performance.now();
  selectionAsync().catch(() => undefined);
}

export type Opening =
  | { status: 'open'; notebook: Notebook; session: Session }
  | { status: 'loading' | 'missing' }
  | { status: 'failed'; retry: () => void };

export function useOpening(notebooks: OpenNotebooks, sessionId: string): Opening {
  const query = useSession(sessionId);
  const session = query.data;
  const exists = Boolean(session);
  const [notebook, setNotebook] = useState<Notebook | 'failed'>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!exists) return;
    const hold = notebooks.hold(sessionId);
    let wanted = true;
    void hold.notebook.catch(() => 'failed' as const).then((result) => wanted && setNotebook(result));
    return () => {
      wanted = false;
      setNotebook(undefined);
      void hold.release();
    };
  }, [notebooks, sessionId, exists, attempt]);

  if (session === null) return { status: 'missing' };
  if (notebook === 'failed') return { status: 'failed', retry: () => setAttempt(attempt + 1) };
  if (!session && query.isError) return { status: 'failed', retry: () => void query.refetch() };
  return session && notebook ? { status: 'open', notebook, session } : { status: 'loading' };
}

/** Keeps the board on the chosen tool, and gives its feedback. */
export function useBoardWiring({ board }: Notebook): void {
  useEffect(() => {
    function apply(preferences: NotebookPreferences) {
      board.chooseTool(toolChoiceOf(preferences));
      board.chooseFingerMode(preferences.fingerMode);
    }
    apply(usePreferences.getState());
    return usePreferences.subscribe(apply);
  }, [board]);

  useEffect(
    () =>
      board.subscribe((event) => {
        if (event === 'stylusSeen') usePreferences.setState({ fingerMode: 'pans' });
        if (event === 'erased' || (event === 'selection' && board.selection)) tick();
      }),
    [board],
  );
}

export function useSaveOnLeaving({ autosave }: Notebook): void {
  useFocusEffect(
    useCallback(
      () => () =>
        void autosave.flush().then((saved) => {
          if (!saved) notify(i18n.t('notebook:saving.leftUnsaved'), 'danger');
          return sessionsChanged();
        }),
      [autosave],
    ),
  );
}
