import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useTutor } from '../../../app/tutor/tutorState';
import { Banner } from '../../../components/Banner';

/** Shows only while the reader's weights have failed to load. */
export function ReaderNotice(): ReactElement | null {
  const { t } = useTranslation('tutor');
  const failed = useStore(useTutor().handwriting.status, (status) => status.failed);
  return failed ? <Banner tone="warning" message={t('readerFailed')} /> : null;
}
