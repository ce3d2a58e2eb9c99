import { useTranslation } from 'react-i18next';
import { useNotebookState } from '../../../app/notebook/NotebookContext';
import type { LineRef } from '../../../app/tutor/feedbackLines';
import type { StoredRequest } from '../../../storage/tutorRequests';

/** "Line 2", with its page when the request has several. */
export function useLineName({ asked }: StoredRequest): (line: LineRef) => string {
  const { t } = useTranslation('tutor');
  const pages = useNotebookState((state) => state.pages);
  return ({ pageId, lineId: line }) => {
    const page = pages.findIndex(({ id }) => id === pageId) + 1;
    return t(page > 0 && asked.pageRefs.length > 1 ? 'lineOfPage' : 'line', { page, line });
  };
}
