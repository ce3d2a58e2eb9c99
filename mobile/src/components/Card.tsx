import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadow, space } from '../lib/theme';
import { useFormFactor } from '../lib/useFormFactor';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const { gutter } = useFormFactor();
  return <View {...rest} style={[styles.card, { padding: gutter }, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: space.md, borderRadius: radius.panel, backgroundColor: colors.card, ...shadow },
});
