import { NO_RECIPIENT } from '@whiteboard/contract';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import TypeIcon from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answerConsent, useConsentQuestion } from '../app/consent/consent';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { IconLine } from '../components/IconLine';
import { Sheet } from '../components/Sheet';
import { currentRecipient, useConsent } from '../storage/consent';

export function ConsentSheet(): ReactElement {
  const { t } = useTranslation();
  const asking = useConsentQuestion(({ waiting }) => waiting.length > 0);
  const recipient = useConsent(currentRecipient);
  return (
    <Sheet visible={asking} title={t('consent.title')} onClose={() => answerConsent(false)}>
      <AppText color="secondary">{t('consent.intro')}</AppText>
      <IconLine icon={ImageIcon} text={t('consent.page')} />
      <IconLine icon={TypeIcon} text={t('consent.problem')} />
      <IconLine icon={FileText} text={t('consent.sources')} />
      <Banner
        message={
          recipient === NO_RECIPIENT ? t('consent.noRecipient') : t('consent.recipient', { recipient })
        }
      />
      <AppText variant="small" color="muted">
        {t('consent.withdraw')}
      </AppText>
      <ButtonRow>
        <Button kind="secondary" label={t('consent.notNow')} onPress={() => answerConsent(false)} />
        <Button label={t('consent.allow')} onPress={() => answerConsent(true)} />
      </ButtonRow>
    </Sheet>
  );
}
