import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../lib/theme';
import { useFormFactor } from '../lib/useFormFactor';
import { AppText } from './AppText';
import { Overlay, type OverlayProps } from './Overlay';
import { sheetChrome } from './sheetChrome';

const MAX_WIDTH = 540;

/** A modal bottom sheet, as tall as its content. */
export function Sheet({ children, ...overlay }: OverlayProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useFormFactor();
  return (
    <Overlay {...overlay}>
      <BottomSheet
        {...sheetChrome}
        enablePanDownToClose
        topInset={top + space.lg}
        onClose={overlay.onClose}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: bottom + space.xl }]}>
            <AppText role="heading" variant="title" centered>
              {overlay.title}
            </AppText>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingHorizontal: space.xl } });
