import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { useNotebook, useNotebookState } from '../../app/notebook/NotebookContext';
import { usePageActions } from '../../app/notebook/usePageActions';
import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { colors, radius, shadow, space } from '../../lib/theme';
import { PageThumbnail, THUMBNAIL } from './PageThumbnail';

const OUTLINE = 2;
const ITEM_WIDTH = THUMBNAIL.width + 2 * OUTLINE + space.sm;

function PageChoice({ pageId, number }: { pageId: string; number: number }) {
  const { t } = useTranslation('notebook');
  const notebook = useNotebook();
  const chosen = useNotebookState((state) => state.currentPageId === pageId);
  const page = notebook.findPage(pageId);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={t('pages.page', { number })}
      style={styles.item}
      onPress={() => void notebook.goToPage(pageId)}
    >
      <View style={[styles.sheet, chosen && styles.chosen]}>{page && <PageThumbnail page={page} />}</View>
      <AppText variant="badge" color={chosen ? 'strong' : 'muted'}>
        {number}
      </AppText>
    </Touchable>
  );
}

export function PageStrip(): ReactElement {
  const { t } = useTranslation(['notebook', 'common']);
  const notebook = useNotebook();
  const { addPage, deletePage } = usePageActions();
  const pageIds = useNotebookState(useShallow(({ pages }) => pages.map(({ id }) => id)));
  const currentId = useNotebookState((state) => state.currentPageId);
  const index = Math.max(0, pageIds.indexOf(currentId));
  const [confirming, setConfirming] = useState(false);
  const list = useRef<FlatList<string>>(null);

  const showCurrent = () => list.current?.scrollToOffset({ offset: Math.max(0, index - 2) * ITEM_WIDTH });
  useEffect(showCurrent, [index]);

  function askToDelete() {
    const page = notebook.findPage(currentId);
    const isBlank = page?.summary.strokeCount === 0 && page.damagedStrokes === 0 && !page.backgroundImagePath;
    if (isBlank) deletePage(currentId);
    else setConfirming(true);
  }

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="itemTitle" style={styles.title}>
          {t('pages.position', { number: index + 1, total: pageIds.length })}
        </AppText>
        <IconButton icon={Trash} label={t('pages.delete')} onPress={askToDelete} />
        <IconButton icon={Plus} color="strong" label={t('pages.add')} onPress={addPage} />
      </View>
      <FlatList
        ref={list}
        horizontal
        role="radiogroup"
        aria-label={t('pages.title')}
        data={pageIds}
        keyExtractor={(id) => id}
        initialNumToRender={6}
        windowSize={3}
        getItemLayout={(_ids, at) => ({ index: at, length: ITEM_WIDTH, offset: at * ITEM_WIDTH })}
        onContentSizeChange={showCurrent}
        renderItem={({ item, index: at }) => <PageChoice pageId={item} number={at + 1} />}
        style={styles.list}
      />
      <ConfirmDialog
        destructive
        visible={confirming}
        title={t('pages.deleteTitle', { number: index + 1 })}
        message={t('pages.deleteMessage')}
        confirmLabel={t('common:delete')}
        onClose={() => setConfirming(false)}
        onConfirm={() => {
          setConfirming(false);
          deletePage(currentId);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, borderRadius: radius.card, backgroundColor: colors.card, ...shadow },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  title: { flex: 1 },
  list: { marginHorizontal: space.sm, marginBottom: space.xs },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: 2 },
  sheet: { overflow: 'hidden', borderRadius: space.sm, borderWidth: OUTLINE, borderColor: colors.border },
  chosen: { borderColor: colors.strong },
});
