import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A labelled switch whose whole row can be tapped. */
export function Toggle({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}): ReactElement {
  return (
    <Touchable role="switch" aria-checked={on} label={label} onPress={() => onChange(!on)} style={styles.row}>
      <AppText variant="heading" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.strong },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.card },
});
