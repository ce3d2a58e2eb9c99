import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type ColorName } from '../lib/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  height?: number;
  color?: ColorName;
}

export function ProgressBar({ label, share, height = 8, color = 'accent' }: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
});
