import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tryPurge, usePurge } from '../../api/purge';
import { requestConsent, withdrawConsent } from '../../app/consent/consent';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Toggle } from '../../components/Toggle';
import { useConsent } from '../../storage/consent';
import { Section } from './Section';

export function AiSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const allowed = useConsent((consent) => consent.aiAllowed);
  const purgeOwed = usePurge((purge) => purge.owed);
  return (
    <Section icon={Sparkles} title={t('ai.title')}>
      <Toggle
        label={t('ai.toggle')}
        on={allowed}
        onChange={(on) => (on ? void requestConsent() : withdrawConsent())}
      />
      <AppText variant="small" color="secondary">
        {t(allowed ? 'ai.on' : 'ai.off')}
      </AppText>
      {purgeOwed && (
        <Banner
          tone="warning"
          message={t('ai.purgeOwed')}
          action={<Button compact kind="secondary" label={t('common:retry')} onPress={tryPurge} />}
        />
      )}
    </Section>
  );
}
