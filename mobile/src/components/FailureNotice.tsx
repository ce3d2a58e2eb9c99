import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../api/failure';
import { signIn, useSignIn } from '../api/session';
import { Banner } from './Banner';
import { Button } from './Button';

/** A failed call, with Retry. When the student is signed out it offers to sign in first. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  const signedOut = useSignIn(({ status }) => status === 'signed_out');
  const signingIn = useMutation({ mutationFn: signIn, onSuccess: () => onRetry?.() });
  const action = signedOut ? (
    <Button
      compact
      kind="secondary"
      label={t('signIn')}
      busy={signingIn.isPending}
      onPress={() => signingIn.mutate()}
    />
  ) : (
    onRetry && <Button compact kind="secondary" label={t('retry')} onPress={() => onRetry()} />
  );
  return <Banner tone="danger" message={describeFailure(signingIn.error ?? error)} action={action} />;
}
