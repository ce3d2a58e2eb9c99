import { FlashList } from '@shopify/flash-list';
import { LIMITS } from '@whiteboard/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwedDeletions } from '../../api/owedDeletions';
import { useAllowance } from '../../app/allowance/useAllowance';
import { requestConsent } from '../../app/consent/consent';
import { addSource, type PickFault } from '../../app/practice/addSource';
import { useShelf } from '../../app/practice/queries';
import { useWorkspace } from '../../app/workspace/workspace';
import { AllowancePill } from '../../components/AllowancePill';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderCard } from '../../components/HeaderCard';
import { LimitNotice } from '../../components/LimitNotice';
import { Screen } from '../../components/Screen';
import { space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import type { ShelvedSource } from '../../storage/practice';
import { DeleteDialog } from './DeleteDialog';
import { GenerateDialog } from './GenerateDialog';
import { SourceCard, type SourceAction } from './SourceCard';

const TWO_COLUMN_WIDTH = 760;
const CELL_PADDING = space.md / 2;
const FILE_LIMITS = { megabytes: LIMITS.sourceBytes / 2 ** 20, pages: LIMITS.sourcePages };

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const { width, gutter, isTablet, textZoom } = useFormFactor();
  const shelf = useShelf();
  const { uploads } = useWorkspace();
  const spent = useAllowance('creations')?.spent ?? false;
  const owed = useOwedDeletions(({ paths }) => paths.length);
  const [fault, setFault] = useState<PickFault>();
  const [dialog, setDialog] = useState<{ action: SourceAction; entry: ShelvedSource }>();
  const isEmpty = shelf.data?.length === 0;
  const closeDialog = (): void => setDialog(undefined);

  const onAction = useCallback((action: SourceAction, entry: ShelvedSource) => {
    if (action === 'delete') setDialog({ action, entry });
    else void requestConsent().then((allowed) => allowed && setDialog({ action, entry }));
  }, []);

  const addButton = (compact: boolean): ReactElement => (
    <Button
      compact={compact}
      icon={Plus}
      label={t('add')}
      onPress={() => void addSource(uploads).then(setFault, () => setFault('notCopied'))}
    />
  );

  const header = (
    <View style={styles.header}>
      <HeaderCard title={t('title')} action={!shelf.isPending && !isEmpty && addButton(!isTablet)}>
        <View style={styles.intro}>
          <AppText variant="small" color="secondary" style={styles.shrink}>
            {t('intro')}
          </AppText>
          <AllowancePill kind="creations" />
        </View>
        <LimitNotice kind="creations" />
        {fault && <Banner tone="danger" message={t(`faults.${fault}`, FILE_LIMITS)} />}
        {owed > 0 && <Banner tone="neutral" message={t('owed', { count: owed })} />}
      </HeaderCard>
    </View>
  );

  const empty = shelf.isError ? (
    <EmptyState title={t('loadFailed')}>
      <Button label={t('common:retry')} onPress={() => void shelf.refetch()} />
    </EmptyState>
  ) : isEmpty ? (
    <EmptyState title={t('empty.title')} message={t('empty.message', FILE_LIMITS)}>
      {addButton(false)}
    </EmptyState>
  ) : null;

  return (
    <Screen inTabs>
      <FlashList
        masonry
        data={shelf.data}
        extraData={spent}
        keyExtractor={({ source }) => source.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <SourceCard entry={item} spent={spent} onAction={onAction} />
          </View>
        )}
        numColumns={width >= TWO_COLUMN_WIDTH * textZoom ? 2 : 1}
        ListHeaderComponent={header}
        ListEmptyComponent={<View style={styles.cell}>{empty}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: gutter - CELL_PADDING }}
      />
      {dialog?.action === 'generate' && <GenerateDialog entry={dialog.entry} onClose={closeDialog} />}
      {dialog?.action === 'delete' && (
        <DeleteDialog
          title={t('source.deleteTitle')}
          message={t('source.deleteMessage', { filename: dialog.entry.source.filename })}
          onDelete={() => uploads.deleteSource(dialog.entry.source)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: CELL_PADDING, marginBottom: space.xs },
  intro: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  shrink: { flexShrink: 1 },
  cell: { padding: CELL_PADDING },
});
