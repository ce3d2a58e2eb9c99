import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@whiteboard/contract';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { postAnswer } from '../../api/practice';
import { requestConsent } from '../../app/consent/consent';
import { useMarkSolved } from '../../app/practice/queries';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FailureNotice } from '../../components/FailureNotice';
import { MathLine, RichText } from '../../components/richText';
import { TextField } from '../../components/TextField';
import { colors, radius, space } from '../../lib/theme';
import { PracticeDialog } from './PracticeDialog';

const VERDICT_TONES = { right: 'success', wrong: 'danger', undecided: 'info' } as const;

interface Props {
  questionId: string;
  answerKey: string;
  /** Held by the panel, so that closing the dialog to look at the page loses nothing. */
  answer: string;
  onAnswer: (answer: string) => void;
  onClose: () => void;
}

export function AnswerDialog({ questionId, answerKey, answer, onAnswer, onClose }: Props): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const [revealed, setRevealed] = useState(false);
  const setSolved = useMarkSolved(questionId);
  const check = useMutation({
    mutationFn: (typed: string) => postAnswer(typed, answerKey),
    onSuccess: ({ verdict }) => verdict === 'right' && setSolved(true),
  });
  const typed = answer.trim();
  const tooLong = typed.length > LIMITS.lineLength;
  const canCheck = typed !== '' && !tooLong;
  const submit = (): void =>
    void (canCheck && requestConsent().then((allowed) => allowed && check.mutate(typed)));
  const verdict = check.data?.verdict;

  return (
    <PracticeDialog
      title={t('answer.title')}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button kind="secondary" label={t('common:close')} onPress={onClose} />
          <Button label={t('answer.check')} disabled={!canCheck} busy={check.isPending} onPress={submit} />
        </ButtonRow>
      }
    >
      <TextField
        label={t('answer.field')}
        hint={t('answer.hint')}
        error={tooLong ? t('answer.tooLong', { max: LIMITS.lineLength }) : undefined}
        value={answer}
        onChangeText={(text) => {
          check.reset();
          onAnswer(text);
        }}
        onSubmitEditing={submit}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {canCheck && <MathLine text={typed} />}
      {verdict && (
        <View aria-live="polite">
          <Banner tone={VERDICT_TONES[verdict]} message={t(`answer.${verdict}`)} />
        </View>
      )}
      {check.isError && <FailureNotice error={check.error} onRetry={submit} />}
      {revealed ? (
        <View role="group" aria-label={t('answer.key')} style={styles.key}>
          <AppText variant="label" color="secondary">
            {t('answer.key')}
          </AppText>
          <RichText text={answerKey} />
          <AppText variant="caption" color="secondary">
            {t('provisional')}
          </AppText>
        </View>
      ) : (
        <Button kind="plain" icon={Eye} label={t('answer.reveal')} onPress={() => setRevealed(true)} />
      )}
    </PracticeDialog>
  );
}

const styles = StyleSheet.create({
  key: { gap: space.sm, padding: space.lg, borderRadius: radius.card, backgroundColor: colors.tint },
});
