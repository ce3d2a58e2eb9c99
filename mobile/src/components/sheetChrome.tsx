import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from '../lib/theme';

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Grip(): ReactElement {
  return (
    <View style={styles.gripArea}>
      <View style={styles.grip} />
    </View>
  );
}

/** Our look for a bottom sheet. The library's own parts call themselves sliders and hide the content from screen readers. */
export const sheetChrome = {
  backgroundComponent: Background,
  handleComponent: Grip,
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  keyboardBlurBehavior: 'restore',
} satisfies Partial<BottomSheetProps>;

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...shadow,
  },
  gripArea: { alignItems: 'center', paddingVertical: space.md },
  grip: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.highlight },
});
