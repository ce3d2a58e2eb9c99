import type { ComponentProps, ReactElement } from 'react';
import { useConsentQuestion } from '../../app/consent/consent';
import { Dialog } from '../../components/Dialog';

/** A dialog that steps aside while the consent sheet is up, since iOS shows one modal at a time. */
export function PracticeDialog(props: Omit<ComponentProps<typeof Dialog>, 'visible'>): ReactElement {
  const askingConsent = useConsentQuestion(({ waiting }) => waiting.length > 0);
  return <Dialog {...props} visible={!askingConsent} />;
}
