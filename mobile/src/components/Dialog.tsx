import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MIN_TARGET, radius, space } from '../lib/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';

interface Props extends OverlayProps {
  /** Usually a `ButtonRow`. */
  actions?: ReactNode;
  maxWidth?: number;
  /** Puts a close button beside the title, for a dialog without one among its actions. */
  closable?: boolean;
}

export function Dialog({ children, actions, maxWidth = 540, closable, ...overlay }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlay}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.centre, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}
      >
        <View style={[styles.dialog, { maxWidth }]}>
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <AppText
              role="heading"
              variant="title"
              centered
              style={[styles.title, closable && styles.besideClose]}
            >
              {overlay.title}
            </AppText>
            {closable && (
              <IconButton icon={X} label={t('close')} style={styles.close} onPress={overlay.onClose} />
            )}
            <View style={styles.body}>{children}</View>
          </ScrollView>
          {actions != null && <View style={styles.actions}>{actions}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    flexShrink: 1,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  title: { padding: space.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  besideClose: { paddingHorizontal: MIN_TARGET + space.sm },
  close: { position: 'absolute', top: space.sm, right: space.sm },
  body: { gap: space.lg, padding: space.xl, paddingBottom: space.md },
  actions: { padding: space.xl, paddingTop: space.sm },
});
