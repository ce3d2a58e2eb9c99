import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, fonts, radius, space } from '../../lib/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { MATHS_KEYS, type MathsKey } from './mathsKeys';

export function MathsKeyRow({ onKey }: { onKey: (key: MathsKey) => void }): ReactElement {
  const { t } = useTranslation('problem');
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
      <View role="toolbar" aria-label={t('mathsKeys')} style={styles.keys}>
        {MATHS_KEYS.map((key) => (
          <Touchable
            key={key.name}
            label={t(`keys.${key.name}`)}
            onPress={() => onKey(key)}
            style={styles.key}
          >
            <AppText variant="title" style={styles.face}>
              {key.face}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: 6 },
  face: { fontFamily: fonts.regular },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.inset,
  },
});
