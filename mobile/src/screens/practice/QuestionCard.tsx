import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { RichText } from '../../components/richText';
import { colors, radius, space } from '../../lib/theme';
import type { SavedQuestion } from '../../storage/practice';
import { ReferenceButton, SolvedToggle } from './QuestionControls';

interface Props {
  question: SavedQuestion;
  /** The number of the question that it follows from. */
  parentNumber?: number;
  onOpen: () => void;
  onReference: () => void;
}

export function QuestionCard({ question, parentNumber, onOpen, onReference }: Props): ReactElement {
  const { t } = useTranslation('practice');
  const { number, relation, prompt } = question;
  const title = t('question.title', { number });
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" variant="itemTitle">
          {title}
        </AppText>
        {relation !== 'original' && parentNumber !== undefined && (
          <Pill text={t(`question.${relation}`, { number: parentNumber })} />
        )}
      </View>
      <RichText text={prompt} />
      <View style={[styles.row, styles.footer]}>
        <ReferenceButton question={question} onPress={onReference} />
        <SolvedToggle question={question} />
        <Button
          compact
          kind="secondary"
          icon={PenLine}
          label={t('question.open')}
          aria-label={t('question.openLabel', { number })}
          style={styles.last}
          onPress={onOpen}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    paddingBottom: space.md,
    marginBottom: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  footer: { marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  last: { marginLeft: 'auto' },
});
