import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { space } from '../../lib/theme';

export function UploadProgress({ share }: { share: number }): ReactElement {
  const { t } = useTranslation('practice');
  return (
    <View style={styles.progress}>
      <AppText variant="label" color="secondary">
        {share < 1 ? t('upload.sending', { percent: Math.floor(share * 100) }) : t('upload.reading')}
      </AppText>
      <ProgressBar label={t('upload.label')} share={share} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { flexGrow: 1, flexBasis: 140, gap: space.sm } });
