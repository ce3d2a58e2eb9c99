import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentType, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, space, typography } from '../lib/theme';
import { AppText } from './AppText';
import { SheetTextInput } from './SheetTextInput';

interface Props extends TextInputProps {
  label: string;
  /** The label is for screen readers only, as on a search field. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  error?: string;
  hint?: string;
  /** Inside a bottom sheet, which then keeps the field above the keyboard. */
  inSheet?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  icon: Icon,
  error,
  hint,
  inSheet,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const Input: ComponentType<TextInputProps> = inSheet ? SheetTextInput : TextInput;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {Icon && (
          <View style={styles.icon}>
            <Icon size={18} color={colors.muted} />
          </View>
        )}
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, style]}
        />
      </View>
      {error ? (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      ) : (
        !!hint && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: space.md },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
