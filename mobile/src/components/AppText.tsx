import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../lib/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', centered, style, ...rest }: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...rest}
      style={[typography[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
    />
  );
}
