import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Subject } from '@whiteboard/contract';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionList, useUnreadPageCount } from '../../app/sessions/queries';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { HeaderCard } from '../../components/HeaderCard';
import { Screen } from '../../components/Screen';
import { subjectOptions } from '../../components/subjectOptions';
import { TextField } from '../../components/TextField';
import { space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import type { SessionFilter, SessionSummary } from '../../storage/sessionList';
import { SessionCard, type SessionAction } from './SessionCard';
import { SessionDialog, type DialogStep } from './SessionDialog';

const UNFILTERED: SessionFilter = { search: '' };
const TWO_COLUMN_WIDTH = 640;
const CELL_PADDING = space.md / 2;
/** A session that is edited moves to the top, where it should be seen. */
const DO_NOT_HOLD_POSITION = { disabled: true };

/** After an update or a restore, a search cannot yet see into every page. */
function UnreadPages() {
  const { t } = useTranslation('workspace');
  const count = useUnreadPageCount();
  return (
    count > 0 && (
      <AppText variant="caption" color="muted">
        {t('stillReading', { count })}
      </AppText>
    )
  );
}

export function WorkspaceScreen(): ReactElement {
  const { t } = useTranslation(['workspace', 'common']);
  const navigation = useNavigation();
  const { width, gutter, isTablet, textZoom } = useFormFactor();
  const [filter, setFilter] = useState(UNFILTERED);
  const [dialog, setDialog] = useState<{ session: SessionSummary; step: DialogStep }>();
  const list = useSessionList(filter);
  const filtered = filter.search.trim() !== '' || filter.subject !== undefined;
  const hasNone = list.sessions?.length === 0 && !filtered && !list.behind;

  const onAction = useCallback(
    (action: SessionAction, session: SessionSummary) =>
      action === 'open'
        ? navigation.navigate('Notebook', {
            sessionId: session.id,
            ...(session.foundOnPage && { page: session.foundOnPage }),
          })
        : setDialog({ session, step: action }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: SessionSummary }) => (
      <View style={styles.cell}>
        <SessionCard session={item} onAction={onAction} />
      </View>
    ),
    [onAction],
  );

  const newProblem = (compact: boolean): ReactElement => (
    <Button
      compact={compact}
      icon={Plus}
      label={t('newProblem')}
      onPress={() => navigation.navigate('Capture')}
    />
  );
  const header = (
    <View style={styles.header}>
      <HeaderCard title={t('title')} action={!hasNone && newProblem(!isTablet)}>
        {!hasNone && (
          <>
            <ChipGroup<Subject | 'all'>
              scroll
              label={t('subjectFilter')}
              options={[{ value: 'all', label: t('all') }, ...subjectOptions()]}
              value={filter.subject ?? 'all'}
              onChange={(subject) =>
                setFilter({ ...filter, subject: subject === 'all' ? undefined : subject })
              }
            />
            <TextField
              hideLabel
              role="searchbox"
              icon={Search}
              label={t('search')}
              placeholder={t('searchPlaceholder')}
              value={filter.search}
              onChangeText={(search) => setFilter({ ...filter, search })}
              autoCapitalize="none"
              autoCorrect={false}
              clearButtonMode="while-editing"
              returnKeyType="search"
            />
            {filter.search.trim() !== '' && <UnreadPages />}
          </>
        )}
      </HeaderCard>
    </View>
  );

  function emptyState(): ReactElement | null {
    if (list.failed) {
      return (
        <EmptyState title={t('loadFailed')}>
          <Button label={t('common:retry')} onPress={list.retry} />
        </EmptyState>
      );
    }
    if (hasNone)
      return (
        <EmptyState title={t('empty.title')} message={t('empty.message')}>
          {newProblem(false)}
        </EmptyState>
      );
    if (!list.sessions || !filtered) return null;
    return (
      <EmptyState title={t('noMatches.title')} message={t('noMatches.message')}>
        <Button kind="secondary" label={t('noMatches.clear')} onPress={() => setFilter(UNFILTERED)} />
      </EmptyState>
    );
  }

  return (
    <Screen inTabs>
      <FlashList
        data={list.sessions}
        keyExtractor={idOf}
        renderItem={renderItem}
        numColumns={width >= TWO_COLUMN_WIDTH * textZoom ? 2 : 1}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState()}
        onEndReached={list.loadMore}
        maintainVisibleContentPosition={DO_NOT_HOLD_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: gutter - CELL_PADDING }}
      />
      {dialog && (
        <SessionDialog
          {...dialog}
          onStep={(step) => setDialog({ ...dialog, step })}
          onClose={() => setDialog(undefined)}
        />
      )}
    </Screen>
  );
}

function idOf(session: SessionSummary): string {
  return session.id;
}

const styles = StyleSheet.create({
  header: { padding: CELL_PADDING, marginBottom: space.xs },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
