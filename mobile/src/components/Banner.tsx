import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../lib/theme';
import { AppText } from './AppText';

const ICONS: Record<Tone, LucideIcon> = {
  info: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Banner({
  message,
  tone = 'info',
  action,
}: {
  message: string;
  tone?: Tone;
  action?: ReactNode;
}): ReactElement {
  const { fill, ink } = tones[tone];
  const Icon = ICONS[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.banner, { backgroundColor: fill }]}>
      <View style={styles.message}>
        <View>
          <Icon size={18} color={colors[ink]} />
        </View>
        <AppText variant="label" color={ink} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flex: 1 },
});
