import { useIsFocused } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, ScrollView, StyleSheet, View } from 'react-native';
import { useNotebook, useNotebookState } from '../../app/notebook/NotebookContext';
import { usePreferences } from '../../app/notebook/preferences';
import { Whiteboard } from '../../canvas/Whiteboard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { colors, radius, space } from '../../lib/theme';
import { PageOverlays } from './slots';
import { FingerSwitch } from './toolButtons';
import { useBackground } from './useBackground';

function CurrentPage() {
  const { t } = useTranslation(['notebook', 'common']);
  const notebook = useNotebook();
  const pageId = useNotebookState((state) => state.currentPageId);
  const status = useNotebookState((state) => state.pageStatus);
  const overlay = useNotebookState((state) => state.overlay?.paint);
  const page = notebook.findPage(pageId);
  const background = useBackground(page?.backgroundImagePath);
  return (
    <>
      <Whiteboard
        board={notebook.board}
        page={status === 'ready' ? page?.ink : undefined}
        background={background}
        overlay={overlay}
        label={t('whiteboard')}
        active={useIsFocused()}
      />
      {status === 'ready' && (
        <View style={styles.layer}>
          <PageOverlays />
        </View>
      )}
      {status === 'loading' && <View style={styles.cover} />}
      {status === 'failed' && (
        <ScrollView style={styles.cover} contentContainerStyle={styles.failure}>
          <EmptyState title={t('pages.failedTitle')} message={t('pages.failed')}>
            <Button label={t('common:retry')} onPress={() => void notebook.goToPage(pageId)} />
          </EmptyState>
        </ScrollView>
      )}
    </>
  );
}

function DeleteSelection() {
  const { t } = useTranslation('notebook');
  const { board } = useNotebook();
  const hasSelection = useNotebookState((state) => state.selection !== undefined);
  if (!hasSelection) return null;
  return (
    <Button
      compact
      kind="dangerOutline"
      icon={Trash}
      label={t('deleteSelection')}
      onPress={() => board.deleteSelection()}
    />
  );
}

/** Names the state of saving, which a phone's header has no room to show, for tests. */
function SaveMarker() {
  return <View testID={`ink-${useNotebookState((state) => state.saveStatus)}`} />;
}

/** Its children take the place of the controls in its corner. */
export function PageArea({
  showsFingerSwitch,
  children,
}: PropsWithChildren<{ showsFingerSwitch: boolean }>): ReactElement {
  const notebook = useNotebook();
  const toolSide = usePreferences((preferences) => preferences.toolSide);
  const frame = useRef<View>(null);
  const measure = () =>
    frame.current?.measureInWindow((_x, y, _width, height) =>
      notebook.setSpaceBelowPage(Math.max(0, Dimensions.get('window').height - y - height)),
    );
  return (
    <View ref={frame} style={styles.frame} onLayout={measure}>
      <CurrentPage />
      {children || (
        <View style={[styles.layer, styles.corner, toolSide === 'right' && styles.mirrored]}>
          {showsFingerSwitch && <FingerSwitch raised />}
          <DeleteSelection />
        </View>
      )}
      <SaveMarker />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.card },
  failure: { flexGrow: 1, paddingHorizontal: space.lg },
  // On the tools' side, where the writing hand does not rest.
  corner: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, padding: space.sm },
  mirrored: { flexDirection: 'row-reverse' },
});
