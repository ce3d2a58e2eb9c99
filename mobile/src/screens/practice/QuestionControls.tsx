import BookOpen from 'lucide-react-native/icons/book-open';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMarkSolved } from '../../app/practice/queries';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import { colors, radius, space } from '../../lib/theme';
import type { SavedQuestion } from '../../storage/practice';
import { referenceLabel } from './references';

export function ReferenceButton({
  question,
  onPress,
}: {
  question: SavedQuestion;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('practice');
  return (
    <Button
      compact
      kind="plain"
      icon={BookOpen}
      label={referenceLabel(question.reference)}
      accessibilityHint={t('reference.hint')}
      style={styles.narrow}
      onPress={onPress}
    />
  );
}

export function SolvedToggle({ question: { id, solved } }: { question: SavedQuestion }): ReactElement {
  const { t } = useTranslation('practice');
  const setSolved = useMarkSolved(id);
  const Icon = solved ? CircleCheck : Circle;
  const ink = solved ? 'success' : 'secondary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={solved}
      label={t('question.solved')}
      style={[styles.toggle, styles.narrow, solved && styles.solved]}
      onPress={() => setSolved(!solved)}
    >
      <Icon size={20} color={colors[ink]} />
      <AppText variant="label" color={ink}>
        {t('question.solved')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  narrow: { paddingHorizontal: space.sm },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.field },
  solved: { backgroundColor: colors.successTint },
});
