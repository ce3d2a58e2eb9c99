import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNotebookSession } from '../../app/notebook/NotebookContext';
import { usePreferences } from '../../app/notebook/preferences';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TutorBubble } from '../../components/TutorBubble';
import { space } from '../../lib/theme';

const COMPACT_HEIGHT = 96;

/** `compact` is for above the page, where large text must scroll instead of pushing the page away. */
export function WelcomeGuide({ compact }: { compact?: boolean }): ReactElement | null {
  const { t } = useTranslation('notebook');
  const { origin } = useNotebookSession();
  const dismissed = usePreferences((preferences) => preferences.guideDismissed);
  if (origin !== 'welcome' || dismissed) return null;
  return (
    <TutorBubble>
      <View style={styles.row}>
        <ScrollView
          tabIndex={0}
          style={[styles.steps, compact && styles.compact]}
          contentContainerStyle={styles.list}
        >
          <AppText variant="small">{t('guide.write')}</AppText>
          <AppText variant="small">{t('guide.ask')}</AppText>
        </ScrollView>
        <IconButton
          icon={X}
          label={t('guide.dismiss')}
          style={styles.dismiss}
          onPress={() => usePreferences.setState({ guideDismissed: true })}
        />
      </View>
    </TutorBubble>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  steps: { flex: 1 },
  compact: { maxHeight: COMPACT_HEIGHT },
  list: { gap: space.xs },
  dismiss: { marginTop: -space.md, marginRight: -space.md },
});
