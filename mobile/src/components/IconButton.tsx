import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, shadow, type ColorName } from '../lib/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  color?: ColorName;
  /** A white circle, for use on the page colour. */
  raised?: boolean;
  /** Looks chosen. Say so to screen readers too, with a role and `aria-checked`. */
  active?: boolean;
}

export function IconButton({
  icon: Icon,
  color = 'secondary',
  raised,
  active,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Touchable {...rest} style={[styles.button, raised && styles.raised, active && styles.active, style]}>
      <Icon size={22} color={colors[active ? 'strong' : color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  raised: { borderRadius: radius.pill, backgroundColor: colors.card, ...shadow },
  active: { backgroundColor: colors.tint },
});
