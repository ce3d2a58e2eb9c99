import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../lib/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  chosen: boolean;
  icon?: LucideIcon;
}

/** One of several choices by default; pass `role="checkbox"` where many can be chosen. */
export function Chip({ chosen, icon: Icon, role = 'radio', style, ...rest }: Props): ReactElement {
  const ink = chosen ? 'strong' : 'secondary';
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      style={[styles.chip, chosen && styles.chosen, style]}
    >
      {Icon && <Icon size={16} color={colors[ink]} />}
      <AppText variant="label" color={ink} style={styles.label}>
        {rest.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
});
