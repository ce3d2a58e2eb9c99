import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../lib/theme';
import { useFormFactor } from '../lib/useFormFactor';

/** Buttons of equal width, which stack when there is no room for them side by side. */
export function ButtonRow({
  minWidth = 136,
  children,
}: PropsWithChildren<{ minWidth?: number }>): ReactElement {
  const { textZoom } = useFormFactor();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis: minWidth * textZoom }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
