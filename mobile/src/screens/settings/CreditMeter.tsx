import type { CreditKind } from '@whiteboard/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAllowance } from '../../app/allowance/useAllowance';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { space } from '../../lib/theme';

export function CreditMeter({ kind }: { kind: CreditKind }): ReactElement | null {
  const { t } = useTranslation('settings');
  const balance = useAllowance(kind);
  if (!balance) return null;
  const { used, limit, spent } = balance;
  return (
    <View style={styles.meter}>
      <View style={styles.figures}>
        <AppText variant="heading" color="secondary">
          {t(`plan.${kind}`)}
        </AppText>
        <AppText variant="pageTitle" color={spent ? 'danger' : 'strong'}>{`${used}/${limit}`}</AppText>
      </View>
      <ProgressBar
        label={t(`plan.${kind}`)}
        share={spent ? 1 : used / limit}
        height={24}
        color={spent ? 'danger' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
