import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../lib/theme';
import { useFormFactor } from '../lib/useFormFactor';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Back, the title, and then any controls. */
export function ScreenHeader({
  title,
  onBack,
  children,
}: PropsWithChildren<{ title: string; onBack?: () => void }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gutter, isTablet } = useFormFactor();
  const crowded = !isTablet && children != null;
  return (
    <View style={[styles.header, { paddingHorizontal: gutter }, crowded && styles.crowded]}>
      <IconButton
        raised
        icon={ChevronLeft}
        color="text"
        label={t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText role="heading" variant={crowded ? 'heading' : 'title'} numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  crowded: { gap: space.sm, paddingHorizontal: space.md },
  title: { flex: 1 },
});
