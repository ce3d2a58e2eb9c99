import BottomSheet from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback, useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotebook } from '../../app/notebook/NotebookContext';
import { snapshotsChanged } from '../../app/tutor/queries';
import {
  createTutorStore,
  TutorContext,
  useMarksLayer,
  useTutorState,
  useTutorStore,
} from '../../app/tutor/tutorState';
import { useWorkspace } from '../../app/workspace/workspace';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { sheetChrome } from '../../components/sheetChrome';
import { onHardwareBack } from '../../lib/onHardwareBack';
import { colors, radius, shadow, space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import { TutorDialogs } from './TutorDialogs';
import { TutorPanel } from './TutorPanel';

const PANEL_WIDTH = { wide: 380, narrow: 330 };
const SHEET_SHARE = { usual: 0.52, largeText: 0.62 };
const GRIP_HEIGHT = 28;

export function TutorProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createTutorStore);
  const { tutor: requests, handwriting } = useWorkspace();
  const tutor = useMemo(() => ({ store, requests, handwriting }), [store, requests, handwriting]);
  const notebook = useNotebook();
  useEffect(() => {
    const stop = store.subscribe(({ open }) => notebook.setSidePanelOpen(open));
    return () => {
      store.setState({ open: false });
      stop();
    };
  }, [store, notebook]);
  useEffect(
    () =>
      notebook.store.subscribe(
        (now, before) => now.pages.length < before.pages.length && void snapshotsChanged(),
      ),
    [notebook],
  );
  return (
    <TutorContext value={tutor}>
      {children}
      <TutorDialogs />
    </TutorContext>
  );
}

export function TutorButtons(): ReactElement {
  const { t } = useTranslation('tutor');
  const store = useTutorStore();
  const open = useTutorState((state) => state.open);
  const visible = useMarksLayer((layer) => layer.visible);
  return (
    <>
      <IconButton
        raised
        role="switch"
        aria-checked={visible}
        icon={visible ? Eye : EyeOff}
        color={visible ? 'strong' : 'secondary'}
        label={t('marksToggle')}
        onPress={() => useMarksLayer.setState({ visible: !visible })}
      />
      <Button
        compact
        icon={Sparkles}
        label={t('title')}
        aria-expanded={open}
        onPress={() => store.setState({ open: true })}
      />
    </>
  );
}

function useSitsBeside(): boolean {
  const { isTablet, width, height } = useFormFactor();
  return isTablet || width > height;
}

export function TutorSidePanel(): ReactElement | null {
  const open = useTutorState((state) => state.open);
  const { isWide } = useFormFactor();
  if (!useSitsBeside() || !open) return null;
  return (
    <View style={[styles.side, { width: PANEL_WIDTH[isWide ? 'wide' : 'narrow'] }]}>
      <TutorPanel inSheet={false} />
    </View>
  );
}

/** Not modal: the page above it stays in view, and can be written on. */
function OpenSheet() {
  const store = useTutorStore();
  const notebook = useNotebook();
  const { top, bottom } = useSafeAreaInsets();
  const { height, textZoom } = useFormFactor();
  const [raised, setRaised] = useState(false);
  const low = Math.round(height * SHEET_SHARE[textZoom > 1.4 ? 'largeText' : 'usual']);
  const high = height - top - space.xxl;
  useEffect(() => {
    notebook.setBottomInset(low);
    return () => notebook.setBottomInset(0);
  }, [notebook, low]);
  // Under the paywall the sheet is still open, and Back is not for it.
  useFocusEffect(
    useCallback(
      () =>
        onHardwareBack(() => {
          store.setState({ open: false });
          return true;
        }),
      [store],
    ),
  );
  // Picking out a line is asking to see it.
  useEffect(() => store.subscribe((now, before) => now.focus !== before.focus && setRaised(false)), [store]);
  return (
    <BottomSheet
      {...sheetChrome}
      index={raised ? 1 : 0}
      snapPoints={[low, high]}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enablePanDownToClose
      keyboardBehavior="extend"
      onChange={(index) => index >= 0 && setRaised(index > 0)}
      onClose={() => store.setState({ open: false })}
    >
      <View style={[styles.sheet, { maxHeight: (raised ? high : low) - GRIP_HEIGHT, paddingBottom: bottom }]}>
        <TutorPanel inSheet resize={{ raised, toggle: () => setRaised(!raised) }} />
      </View>
    </BottomSheet>
  );
}

export function TutorSheet(): ReactElement | null {
  const open = useTutorState((state) => state.open);
  return !useSitsBeside() && open ? <OpenSheet /> : null;
}

const styles = StyleSheet.create({
  side: { paddingTop: space.sm, borderRadius: radius.panel, backgroundColor: colors.card, ...shadow },
  sheet: { flex: 1 },
});
