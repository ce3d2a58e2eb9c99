import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notebook } from '../../app/notebook/notebook';
import { NotebookContext } from '../../app/notebook/NotebookContext';
import { useBoardWiring, useOpening, useSaveOnLeaving } from '../../app/notebook/useNotebookScreen';
import { useWorkspace } from '../../app/workspace/workspace';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/routes';
import type { Session } from '../../storage/sessions';
import { NotebookLayout } from './NotebookLayout';
import { Providers } from './slots';

function OpenNotebook({ notebook, session, page }: { notebook: Notebook; session: Session; page?: number }) {
  useEffect(() => {
    const wanted = page && notebook.store.getState().pages[page - 1];
    if (wanted) void notebook.goToPage(wanted.id);
  }, [notebook, page]);
  useBoardWiring(notebook);
  useSaveOnLeaving(notebook);
  const context = useMemo(() => ({ notebook, session }), [notebook, session]);
  return (
    <NotebookContext value={context}>
      <Providers>
        <NotebookLayout />
      </Providers>
    </NotebookContext>
  );
}

export function NotebookScreen({ route, navigation }: RouteProps<'Notebook'>): ReactElement {
  const { t } = useTranslation(['notebook', 'common']);
  const opening = useOpening(useWorkspace().notebooks, route.params.sessionId);
  if (opening.status === 'open')
    return (
      <OpenNotebook
        key={opening.notebook.sessionId}
        notebook={opening.notebook}
        session={opening.session}
        page={route.params.page}
      />
    );
  if (opening.status === 'loading') return <Screen />;
  return (
    <Screen scroll>
      <EmptyState title={t(opening.status === 'missing' ? 'missing' : 'openFailed')}>
        {opening.status === 'failed' && <Button label={t('common:retry')} onPress={opening.retry} />}
        <Button kind="secondary" label={t('common:back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
