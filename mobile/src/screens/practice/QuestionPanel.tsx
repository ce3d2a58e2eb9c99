import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLinkedQuestion } from '../../app/practice/queries';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { radius, space } from '../../lib/theme';
import { AnswerDialog } from './AnswerDialog';
import { FollowUps } from './FollowUps';
import { ReferenceButton, SolvedToggle } from './QuestionControls';
import { ReferenceDialog } from './ReferenceDialog';

/** What a notebook offers for the practice question that it belongs to. Nothing, once the set is deleted. */
export function QuestionPanel({ questionId }: { questionId: string }): ReactElement | null {
  const { t } = useTranslation('practice');
  const linked = useLinkedQuestion(questionId);
  const [dialog, setDialog] = useState<'reference' | 'answer'>();
  const [answer, setAnswer] = useState('');
  if (!linked) return null;
  const { question, source } = linked;
  const { answerKey, number, reference } = question;
  const close = (): void => setDialog(undefined);

  return (
    <Card role="group" aria-label={t('question.title', { number })} style={styles.card}>
      <View style={styles.row}>
        <ReferenceButton question={question} onPress={() => setDialog('reference')} />
        <SolvedToggle question={question} />
        {answerKey !== null && (
          <Button compact label={t('answer.title')} style={styles.grow} onPress={() => setDialog('answer')} />
        )}
      </View>
      <FollowUps question={question} sourceId={source.id} />
      {dialog === 'reference' && <ReferenceDialog source={source} reference={reference} onClose={close} />}
      {dialog === 'answer' && answerKey !== null && (
        <AnswerDialog
          questionId={questionId}
          answerKey={answerKey}
          answer={answer}
          onAnswer={setAnswer}
          onClose={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  grow: { flexGrow: 1 },
});
