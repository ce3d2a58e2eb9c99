import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../app/allowance/useAllowance';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { formatDay } from '../../lib/dates';
import { StoreActions } from '../paywall/StoreActions';
import { CreditMeter } from './CreditMeter';
import { Section } from './Section';

export function PlanSection(): ReactElement {
  const { t } = useTranslation(['settings', 'plans']);
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const plan = t(`plans:names.${entitlement?.plan ?? 'free'}`);
  return (
    <Section icon={Gauge} title={t('plan.title')} status={<Pill text={t('plan.name', { plan })} />}>
      <CreditMeter kind="checks" />
      <CreditMeter kind="creations" />
      <AppText variant="small" color="secondary">
        {entitlement ? t('plan.resets', { date: formatDay(entitlement.periodResetAt) }) : t('plan.unknown')}
      </AppText>
      <Button label={t('plan.upgrade')} onPress={() => navigation.navigate('Paywall')} />
      <StoreActions />
    </Section>
  );
}
