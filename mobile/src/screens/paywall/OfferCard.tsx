import type { Allowance } from '@whiteboard/contract';
import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanOffer } from '../../billing/billing';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { colors, radius, space } from '../../lib/theme';

interface Props {
  offer: PlanOffer;
  allowance: Allowance;
  current: boolean;
  busy: boolean;
  onChoose: () => void;
}

export function OfferCard({ offer, allowance, current, busy, onChoose }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const plan = t(`names.${offer.planId}`);
  const featured = offer.planId === 'study';
  return (
    <Card style={[styles.card, featured && styles.featured]}>
      {featured && (
        <View style={styles.badge}>
          <AppText variant="badge" color="onStrong">
            {t('featured')}
          </AppText>
        </View>
      )}
      <AppText role="heading" variant="pageTitle">
        {plan}
      </AppText>
      <AppText variant="title" color="strong">
        {t(`price.${offer.period}`, { price: offer.price })}
      </AppText>
      <IconLine icon={Check} text={t('checks', { count: allowance.checks })} />
      <IconLine icon={ListPlus} text={t('creations', { count: allowance.creations })} />
      <IconLine icon={ShieldCheck} text={t('noOverage')} />
      <Button
        kind={featured ? 'primary' : 'secondary'}
        label={current ? t('current') : t('choose', { plan })}
        disabled={current}
        busy={busy}
        onPress={onChoose}
        style={styles.choose}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 448,
    flexShrink: 1,
    borderRadius: radius.button,
    borderWidth: 4,
    borderColor: colors.card,
  },
  featured: { borderColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -14,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.strong,
  },
  choose: { marginTop: space.sm },
});
