import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAllowance } from '../../app/allowance/useAllowance';
import { sessionForQuestion } from '../../app/practice/creations';
import { useCreation } from '../../app/practice/useCreation';
import { useWorkspace } from '../../app/workspace/workspace';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LimitNotice } from '../../components/LimitNotice';
import { space } from '../../lib/theme';
import type { FollowUp, SavedQuestion } from '../../storage/practice';
import { CreationSetback, Waiting } from './CreationStatus';
import { PracticeDialog } from './PracticeDialog';

const RELATIONS: readonly FollowUp[] = ['similar', 'next'];

export function FollowUps({
  question,
  sourceId,
}: {
  question: SavedQuestion;
  sourceId: string;
}): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation();
  const { creations } = useWorkspace();
  const balance = useAllowance('creations');
  const creation = useCreation(
    (relation: FollowUp, signal) => creations.generateFollowUp(question, relation, signal),
    async (id) =>
      navigation.dispatch(StackActions.replace('Notebook', { sessionId: await sessionForQuestion(id) })),
  );
  const { input, waiting, error, refusal, dismiss } = creation;

  return (
    <>
      <View style={styles.row}>
        {RELATIONS.map((relation) => (
          <Button
            key={relation}
            compact
            kind="secondary"
            label={t(`followUp.${relation}`)}
            disabled={balance?.spent}
            style={styles.grow}
            onPress={() => creation.start(relation)}
          />
        ))}
      </View>
      <LimitNotice kind="creations" />
      {!balance?.spent && (
        <AppText variant="caption" color="muted" centered>
          {t('followUp.cost')}
          {balance && ` · ${t('common:allowance.creations', { count: balance.left })}`}
        </AppText>
      )}
      {input && (waiting || error !== undefined || refusal !== undefined) && (
        <PracticeDialog
          title={t(`followUp.${input}`)}
          maxWidth={460}
          onClose={dismiss}
          actions={
            <Button
              kind="secondary"
              label={t(waiting ? 'common:cancel' : 'common:close')}
              onPress={dismiss}
            />
          }
        >
          {waiting ? (
            <Waiting sourceId={sourceId} message={t(`followUp.waiting.${input}`)} />
          ) : (
            <CreationSetback creation={creation} onLeave={dismiss} />
          )}
        </PracticeDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1 },
});
