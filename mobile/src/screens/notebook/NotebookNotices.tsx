import { LIMITS } from '@whiteboard/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotebook, useNotebookState } from '../../app/notebook/NotebookContext';
import { usePageActions } from '../../app/notebook/usePageActions';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';

export function SaveStatus(): ReactElement {
  const { t } = useTranslation('notebook');
  const status = useNotebookState((state) => state.saveStatus);
  return (
    <AppText variant="caption" color={status === 'failed' ? 'danger' : 'muted'}>
      {t(`saving.${status}`)}
    </AppText>
  );
}

export function NotebookNotices(): ReactElement {
  const { t } = useTranslation(['notebook', 'common']);
  const { autosave, store } = useNotebook();
  const { addPage } = usePageActions();
  const saveFailed = useNotebookState((state) => state.saveStatus === 'failed');
  const damaged = useNotebookState((state) => state.damagedStrokes);
  const pageFull = useNotebookState((state) => state.pageFull);
  const hasRoom = useNotebookState((state) => state.pages.length < LIMITS.pagesPerSession);
  const action = (label: string, onPress: () => void) => (
    <Button compact kind="secondary" label={label} onPress={onPress} />
  );
  return (
    <>
      {saveFailed && (
        <Banner
          tone="danger"
          message={t('saving.failure')}
          action={action(t('common:retry'), () => void autosave.save())}
        />
      )}
      {pageFull && (
        <Banner
          tone="warning"
          message={t(hasRoom ? 'pages.full' : 'pages.fullAtLimit')}
          action={hasRoom && action(t('pages.new'), addPage)}
        />
      )}
      {damaged > 0 && (
        <Banner
          tone="warning"
          message={t('pages.damaged', { count: damaged })}
          action={action(t('common:close'), () => store.setState({ damagedStrokes: 0 }))}
        />
      )}
    </>
  );
}
