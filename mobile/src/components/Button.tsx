import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, MIN_TARGET, radius, space, type ColorName } from '../lib/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { fill: colors.strong, outline: colors.strong, ink: 'onStrong' },
  secondary: { fill: colors.tint, outline: colors.highlight, ink: 'strong' },
  danger: { fill: colors.danger, outline: colors.danger, ink: 'onStrong' },
  dangerOutline: { fill: colors.card, outline: colors.wrongFill, ink: 'danger' },
  plain: { fill: 'transparent', outline: 'transparent', ink: 'strong' },
} as const satisfies Record<string, { fill: string; outline: string; ink: ColorName }>;

interface Props extends Omit<TouchableProps, 'children'> {
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  kind = 'primary',
  icon: Icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const { fill, outline, ink } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: outline },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        Icon && <Icon size={compact ? 18 : 20} color={colors[ink]} strokeWidth={2.4} />
      )}
      <AppText variant={compact ? 'label' : 'heading'} color={ink} centered style={styles.label}>
        {rest.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TARGET, paddingHorizontal: space.md, borderRadius: radius.field },
  label: { flexShrink: 1 },
});
