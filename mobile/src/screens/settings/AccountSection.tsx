import { useMutation } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseAccount } from '../../api/account';
import { refreshEntitlement } from '../../api/entitlement';
import { describeFailure } from '../../api/failure';
import { settlePurge } from '../../api/purge';
import { signIn, signOut, useSignIn } from '../../api/session';
import { withdrawConsent } from '../../app/consent/consent';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Pill } from '../../components/Pill';
import { notify } from '../../lib/notify';
import { Section } from './Section';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const status = useSignIn((account) => account.status);
  const signedIn = status === 'signed_in';
  const [confirming, setConfirming] = useState(false);
  const switchStatus = useMutation({
    mutationFn: () => (signedIn ? signOut() : signIn().then(refreshEntitlement)),
  });
  const erase = useMutation({
    async mutationFn() {
      // A request or purge that ran after the erasure would open a new account.
      withdrawConsent();
      await settlePurge();
      await eraseAccount();
    },
    onSuccess() {
      setConfirming(false);
      notify(t('account.erased'), 'success');
    },
  });

  return (
    <Section
      icon={UserRound}
      title={t('account.title')}
      status={<Pill tone={signedIn ? 'success' : 'neutral'} text={t(`account.status.${status}`)} />}
    >
      <AppText variant="small" color="secondary">
        {t('account.about')}
      </AppText>
      {switchStatus.isError && <Banner tone="danger" message={describeFailure(switchStatus.error)} />}
      <ButtonRow>
        <Button
          compact
          kind="secondary"
          label={signedIn ? t('account.signOut') : t('common:signIn')}
          busy={switchStatus.isPending}
          onPress={() => switchStatus.mutate()}
        />
        {status !== 'new' && (
          <Button
            compact
            kind="dangerOutline"
            label={t('account.erase')}
            onPress={() => setConfirming(true)}
          />
        )}
      </ButtonRow>
      <ConfirmDialog
        destructive
        visible={confirming}
        title={t('account.eraseTitle')}
        message={t('account.eraseMessage')}
        confirmLabel={t('account.erase')}
        busy={erase.isPending}
        onConfirm={() => erase.mutate()}
        onClose={() => {
          setConfirming(false);
          erase.reset();
        }}
      >
        {erase.isError && <Banner tone="danger" message={describeFailure(erase.error)} />}
      </ConfirmDialog>
    </Section>
  );
}
