import { useQuery } from '@tanstack/react-query';
import { DEFAULT_ALLOWANCES, periodSchema, type Period } from '@whiteboard/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../app/allowance/useAllowance';
import { billing } from '../../billing';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import { LegalLinks } from './LegalLinks';
import { OfferCard } from './OfferCard';
import { StoreActions } from './StoreActions';
import { usePurchases } from './usePurchases';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { isWide } = useFormFactor();
  const entitlement = useEntitlement();
  const [period, setPeriod] = useState<Period>(entitlement?.period ?? 'monthly');
  const offers = useQuery({ queryKey: ['offers'], queryFn: () => billing.getPlans() });
  const { buy } = usePurchases();
  const allowances = entitlement?.allowances ?? DEFAULT_ALLOWANCES;

  return (
    <Screen scroll maxWidth={968} header={<ScreenHeader title={t('title')} />}>
      <AppText centered color="secondary">
        {t('intro')}
      </AppText>
      {billing.isLocal && <Banner tone="warning" message={t('local')} />}
      <View style={styles.centred}>
        <ChipGroup
          label={t('billingPeriod')}
          value={period}
          onChange={setPeriod}
          options={periodSchema.options.map((value) => ({ value, label: t(`periods.${value}`) }))}
        />
      </View>
      {offers.isError && (
        <Banner
          tone="danger"
          message={t('pricesFailed')}
          action={
            <Button
              compact
              kind="secondary"
              label={t('common:retry')}
              onPress={() => void offers.refetch()}
            />
          }
        />
      )}
      <View style={[styles.offers, isWide && styles.sideBySide]}>
        {offers.data
          ?.filter((offer) => offer.period === period)
          .map((offer) => (
            <OfferCard
              key={offer.planId}
              offer={offer}
              allowance={allowances[offer.planId]}
              current={entitlement?.plan === offer.planId && entitlement.period === period}
              busy={buy.isPending}
              onChoose={() => buy.mutate(offer)}
            />
          ))}
      </View>
      <AppText centered variant="small" color="muted">
        {t('smallPrint')}
      </AppText>
      <View style={styles.storeActions}>
        <StoreActions />
      </View>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  offers: { alignItems: 'center', gap: space.xxl, paddingTop: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'stretch', justifyContent: 'center' },
  storeActions: { width: '100%', maxWidth: 448, alignSelf: 'center' },
});
