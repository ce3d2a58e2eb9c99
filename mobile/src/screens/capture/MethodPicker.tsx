import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, radius, space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';

export type Method = 'typed' | 'camera' | 'image' | 'drawn';

export const METHOD_ICONS: Record<Method, LucideIcon> = {
  typed: Keyboard,
  camera: Camera,
  image: Images,
  drawn: PenLine,
};
const TILE_WIDTH = 66;

export function MethodPicker({
  value,
  onChange,
}: {
  value: Method;
  onChange: (method: Method) => void;
}): ReactElement {
  const { t } = useTranslation('capture');
  const { isTablet, textZoom } = useFormFactor();
  return (
    <View role="radiogroup" aria-label={t('method')} style={styles.row}>
      {(Object.entries(METHOD_ICONS) as [Method, LucideIcon][]).map(([method, Icon]) => {
        const chosen = method === value;
        const ink = chosen ? 'strong' : 'secondary';
        return (
          <Touchable
            key={method}
            role="radio"
            aria-checked={chosen}
            label={t(`methods.${method}`)}
            onPress={() => onChange(method)}
            style={[
              styles.tile,
              { flexBasis: TILE_WIDTH * textZoom },
              isTablet && styles.roomy,
              chosen && styles.chosen,
            ]}
          >
            <Icon size={22} color={colors[ink]} />
            <AppText variant={isTablet ? 'heading' : 'badge'} color={ink} centered style={styles.label}>
              {t(`methods.${method}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  roomy: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingVertical: space.lg },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
});
