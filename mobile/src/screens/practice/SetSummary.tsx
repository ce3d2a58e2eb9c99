import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { space } from '../../lib/theme';
import type { OpenSet } from '../../storage/practice';
import { SetProgress } from './SetProgress';

interface Props extends OpenSet {
  onOpen: (questionId: string) => void;
}

export function SetSummary({ set, source, questions, onOpen }: Props): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const next = questions.find(({ solved }) => !solved);
  const engines = [...new Set(questions.map(({ engine }) => engine))];
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="secondary" numberOfLines={2}>
        {source.filename}
      </AppText>
      <SetProgress large solved={questions.map(({ solved }) => solved)} />
      <View style={styles.pills}>
        <Pill text={t(`difficulties.${set.difficulty}`)} />
        {set.firstPage !== null && set.lastPage !== null && (
          <Pill text={t('set.pages', { from: set.firstPage, to: set.lastPage })} />
        )}
        {engines.map((engine) => (
          <Pill key={engine} tone="neutral" text={t(`common:engines.${engine}`)} />
        ))}
      </View>
      {set.notice !== null && <Banner tone="warning" message={set.notice} />}
      {next ? (
        <Button label={t('set.next', { number: next.number })} onPress={() => onOpen(next.id)} />
      ) : (
        <Banner tone="success" message={t('set.finished')} />
      )}
      <AppText variant="caption" color="muted">
        {t('provisional')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.lg },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
