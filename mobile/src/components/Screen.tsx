import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { colors, space } from '../lib/theme';
import { useFormFactor } from '../lib/useFormFactor';

interface Props extends PropsWithChildren {
  /** Stays put above the content. */
  header?: ReactNode;
  /** Stays put below the content, above the keyboard. */
  footer?: ReactNode;
  /** Pads the content and scrolls it. Without this the content fills the screen, for a list or a canvas. */
  scroll?: boolean;
  maxWidth?: number;
  /** The tab bar already keeps clear of one edge. */
  inTabs?: boolean;
}

export function Screen({ header, footer, scroll, maxWidth, inTabs, children }: Props): ReactElement {
  const { gutter, isTablet } = useFormFactor();
  const edges = (['top', 'right', 'bottom', 'left'] satisfies Edge[]).filter(
    (edge) => !inTabs || edge !== (isTablet ? 'left' : 'bottom'),
  );
  return (
    <SafeAreaView role="main" edges={edges} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
            <View
              style={[styles.content, { padding: gutter, maxWidth }, header != null && styles.belowHeader]}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: space.lg },
  belowHeader: { paddingTop: space.xs },
});
