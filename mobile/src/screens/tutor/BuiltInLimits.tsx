import { NO_RECIPIENT } from '@whiteboard/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotebookSession, useNotebookState } from '../../app/notebook/NotebookContext';
import { Banner } from '../../components/Banner';
import { currentRecipient, useConsent } from '../../storage/consent';

/** Says what a server without a model cannot do for this problem, before the student sends anything. */
export function BuiltInLimits(): ReactElement | null {
  const { t } = useTranslation('tutor');
  const { subject, problemText } = useNotebookSession();
  const hasPhoto = useNotebookState(({ pages }) => pages.some((page) => page.backgroundImagePath));
  const isBuiltIn = useConsent(currentRecipient) === NO_RECIPIENT;
  const limit = subject === 'coding' ? 'code' : hasPhoto && !problemText ? 'photo' : undefined;
  return isBuiltIn && limit ? <Banner message={t(`builtInLimits.${limit}`)} /> : null;
}
