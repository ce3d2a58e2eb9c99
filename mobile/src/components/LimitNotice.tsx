import { useNavigation } from '@react-navigation/native';
import type { CreditKind } from '@whiteboard/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllowance } from '../app/allowance/useAllowance';
import { formatDay } from '../lib/dates';
import { Banner } from './Banner';
import { Button } from './Button';

/** Stands beside every AI button, and shows only while that kind of credit is spent. */
export function LimitNotice({
  kind,
  onLeave,
}: {
  kind: CreditKind;
  onLeave?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useAllowance(kind);
  if (!balance?.spent) return null;
  const openPlans = (): void => {
    onLeave?.();
    navigation.navigate('Paywall');
  };
  return (
    <Banner
      tone="danger"
      message={t('allowance.limitReached', { date: formatDay(balance.resetAt) })}
      action={
        <Button compact kind="secondary" role="link" label={t('allowance.seePlans')} onPress={openPlans} />
      }
    />
  );
}
