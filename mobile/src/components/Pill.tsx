import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../lib/theme';
import { AppText } from './AppText';

export function Pill({
  text,
  tone = 'info',
  icon: Icon,
}: {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
}): ReactElement {
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {Icon && <Icon size={13} color={colors[ink]} strokeWidth={2.6} />}
      <AppText variant="badge" color={ink} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  text: { flexShrink: 1 },
});
