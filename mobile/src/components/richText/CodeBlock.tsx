import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../lib/theme';
import { AppText } from '../AppText';

export const CODE_FONT: string = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Code keeps its lines and indentation, and scrolls sideways. */
export function CodeBlock({ code }: { code: string }): ReactElement {
  return (
    <ScrollView horizontal nestedScrollEnabled tabIndex={0} style={styles.block}>
      <AppText selectable variant="small" style={styles.code}>
        {code.replace(/\r/g, '').replace(/\t/g, '    ')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 0, marginVertical: space.xs, borderRadius: radius.field, backgroundColor: colors.inset },
  code: { padding: space.md, fontFamily: CODE_FONT },
});
