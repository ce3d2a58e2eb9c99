import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { colors, fonts, radius, space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import { MATHS_KEYS, type MathsKey } from './mathsKeys';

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
      {onKey && (
        <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
          <View role="toolbar" aria-label={t('mathsKeys')} style={styles.keys}>
            {MATHS_KEYS.map((key) => (
              <Touchable
                key={key.name}
                label={t(`keys.${key.name}`)}
                onPress={() => onKey(key)}
                style={styles.key}
              >
                <AppText variant="title" style={styles.face}>
                  {key.face}
                </AppText>
              </Touchable>
            ))}
          </View>
        </ScrollView>
      )}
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
  keys: { flexDirection: 'row', gap: 6 },
  face: { fontFamily: fonts.regular },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.inset,
  },
});
