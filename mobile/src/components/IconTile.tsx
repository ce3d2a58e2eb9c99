import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../lib/theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon: Icon, size = 40, tone = 'info' }: Props): ReactElement {
  const { fill, ink } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: fill }]}
    >
      <Icon size={size * 0.55} color={colors[ink]} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
