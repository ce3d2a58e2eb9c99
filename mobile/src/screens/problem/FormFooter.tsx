import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MathsKeyRow } from '../../components/mathsKeys/MathsKeyRow';
import type { MathsKey } from '../../components/mathsKeys/mathsKeys';
import { colors, space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';

const ONE_ROW_WIDTH = 640;

function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setOpen(true));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setOpen(false));
    return () => [shown, hidden].forEach((listener) => listener.remove());
  }, []);
  return open;
}

interface Props {
  /** Without it there are no maths keys. */
  onKey?: (key: MathsKey) => void;
  label: string;
  busy: boolean;
  disabled?: boolean;
  onSubmit: () => void;
}

/** The maths keys and the form's button. On a phone the button makes way while the keyboard is open. */
export function FormFooter({ onKey, onSubmit, ...button }: Props): ReactElement {
  const { t } = useTranslation('problem');
  const { width, gutter } = useFormFactor();
  const oneRow = width >= ONE_ROW_WIDTH;
  const makesWay = useKeyboardOpen() && !oneRow && onKey !== undefined;
  return (
    <View style={[styles.footer, { paddingHorizontal: gutter }, (oneRow || makesWay) && styles.oneRow]}>
      {onKey && <MathsKeyRow onKey={onKey} />}
      {makesWay ? (
        <IconButton icon={KeyboardOff} label={t('hideKeyboard')} onPress={() => Keyboard.dismiss()} />
      ) : (
        <Button {...button} onPress={onSubmit} style={oneRow && styles.beside} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  oneRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.md },
  beside: { minWidth: 200 },
});
