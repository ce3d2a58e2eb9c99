import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatDay } from '../../lib/dates';
import { colors, radius, space } from '../../lib/theme';
import type { ShelvedSource } from '../../storage/practice';
import { SetProgress } from './SetProgress';

export function SetRow({ set }: { set: ShelvedSource['sets'][number] }): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const title = `${t('set.title', { number: set.number })} · ${t(`difficulties.${set.difficulty}`)}`;
  const progress = t('set.progress', { done: set.solved.filter(Boolean).length, count: set.solved.length });
  return (
    <Touchable
      label={`${title}, ${progress}`}
      style={styles.row}
      onPress={() => navigation.navigate('StudySet', { setId: set.id })}
    >
      <View style={styles.main}>
        <View style={styles.top}>
          <AppText variant="itemTitle">{title}</AppText>
          <AppText variant="caption" color="muted">
            {formatDay(set.createdAt)}
          </AppText>
        </View>
        <SetProgress solved={set.solved} />
      </View>
      <ChevronRight size={20} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  main: { flex: 1, gap: space.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
