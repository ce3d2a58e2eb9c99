import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radius, space } from '../../lib/theme';

/** A segment for each question, filled once it is solved. */
export function SetProgress({
  solved,
  large,
}: {
  solved: readonly boolean[];
  large?: boolean;
}): ReactElement {
  const { t } = useTranslation('practice');
  const done = solved.filter(Boolean).length;
  return (
    <View style={styles.progress}>
      <AppText variant={large ? 'title' : 'caption'} color={large ? 'text' : 'secondary'}>
        {t('set.progress', { done, count: solved.length })}
      </AppText>
      <View
        aria-hidden
        style={[styles.segments, { height: large ? 12 : 6, gap: solved.length > 30 ? 1 : 3 }]}
      >
        {solved.map((isSolved, index) => (
          <View key={index} style={[styles.segment, isSolved && styles.filled]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  segments: { flexDirection: 'row', overflow: 'hidden' },
  segment: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.border },
  filled: { backgroundColor: colors.strong },
});
