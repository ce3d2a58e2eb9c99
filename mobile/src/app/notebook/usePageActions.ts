import { LIMITS } from '@whiteboard/contract';
import { useTranslation } from 'react-i18next';
import { notify } from '../../lib/notify';
import { useNotebook } from './NotebookContext';

/** Adding and deleting pages, with a notice when either cannot be done. */
export function usePageActions(): { addPage: () => void; deletePage: (pageId: string) => void } {
  const { t } = useTranslation('notebook');
  const notebook = useNotebook();
  const reportFailure = () => notify(t('pages.changeFailed'), 'danger');
  return {
    addPage() {
      const limit = LIMITS.pagesPerSession;
      if (notebook.store.getState().pages.length >= limit) notify(t('pages.limit', { limit }));
      else notebook.addPage().catch(reportFailure);
    },
    deletePage: (pageId) => void notebook.deletePage(pageId).catch(reportFailure),
  };
}
