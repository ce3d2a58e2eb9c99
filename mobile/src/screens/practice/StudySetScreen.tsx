import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { Reference } from '@whiteboard/contract';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { deleteSet, sessionForQuestion } from '../../app/practice/creations';
import { reportUnsaved, useStudySet } from '../../app/practice/queries';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import type { RouteProps } from '../../navigation/routes';
import { DeleteDialog } from './DeleteDialog';
import { QuestionCard } from './QuestionCard';
import { ReferenceDialog } from './ReferenceDialog';
import { SetSummary } from './SetSummary';

const SIDE_WIDTH = 360;

export function StudySetScreen({ route, navigation }: RouteProps<'StudySet'>): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const { gutter, isWide } = useFormFactor();
  const { setId } = route.params;
  const { data, isPending, isError, refetch } = useStudySet(setId);
  const [reference, setReference] = useState<Reference>();
  const [deleting, setDeleting] = useState(false);
  const { mutate: open } = useMutation({
    // In turn, so that a double tap makes one notebook.
    scope: { id: 'openQuestion' },
    mutationFn: sessionForQuestion,
    onSuccess: (sessionId) => navigation.navigate('Notebook', { sessionId }),
    onError: reportUnsaved,
  });
  const leave = (): void => navigation.popTo('Tabs', { screen: 'Practice' });

  if (isPending || (!data && deleting)) return <Screen />;
  if (!data) {
    return (
      <Screen scroll>
        <EmptyState title={t(isError ? 'loadFailed' : 'set.missing')}>
          {isError && <Button label={t('common:retry')} onPress={() => void refetch()} />}
          <Button kind="secondary" label={t('common:back')} onPress={leave} />
        </EmptyState>
      </Screen>
    );
  }

  const { set, source, questions } = data;
  const summary = <SetSummary {...data} onOpen={open} />;
  return (
    <Screen
      header={
        <ScreenHeader title={t('set.title', { number: set.number })} onBack={leave}>
          <IconButton raised icon={Trash} label={t('set.delete')} onPress={() => setDeleting(true)} />
        </ScreenHeader>
      }
    >
      <View style={styles.columns}>
        {isWide && (
          <ScrollView
            style={styles.side}
            contentContainerStyle={[styles.sideContent, { paddingLeft: gutter }]}
          >
            {summary}
          </ScrollView>
        )}
        <View style={styles.fill}>
          <FlashList
            data={questions}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <QuestionCard
                question={item}
                parentNumber={questions.find(({ id }) => id === item.parentQuestionId)?.number}
                onOpen={() => open(item.id)}
                onReference={() => setReference(item.reference)}
              />
            )}
            ListHeaderComponent={isWide ? null : summary}
            contentContainerStyle={{
              paddingLeft: isWide ? space.sm : gutter,
              paddingRight: gutter,
              paddingVertical: space.xs,
            }}
          />
        </View>
      </View>
      {reference && (
        <ReferenceDialog source={source} reference={reference} onClose={() => setReference(undefined)} />
      )}
      {deleting && (
        <DeleteDialog
          title={t('set.deleteTitle')}
          message={t('set.deleteMessage')}
          onDelete={() => deleteSet(setId).then(leave)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  side: { flexGrow: 0, width: SIDE_WIDTH },
  sideContent: { paddingTop: space.xs, paddingRight: space.sm },
});
