import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/routes';
import type { Session } from '../../storage/sessions';
import type { Notebook } from './notebook';
import { NotebookContext } from './NotebookContext';
import { NotebookLayout } from './NotebookLayout';
import { Providers } from './slots';
import { useBoardWiring, useOpening, useSaveOnLeaving } from './useNotebookScreen';

function OpenNotebook({ notebook, session }: { notebook: Notebook; session: Session }) {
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
  const opening = useOpening(route.params.sessionId);
  if (opening.status === 'open')
    return (
      <OpenNotebook key={opening.notebook.sessionId} notebook={opening.notebook} session={opening.session} />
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
