import Constants from 'expo-constants';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeaderCard } from '../../components/HeaderCard';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { space } from '../../lib/theme';
import { useFormFactor } from '../../lib/useFormFactor';
import { LegalLinks } from '../paywall/LegalLinks';
import { AccountSection } from './AccountSection';
import { AiSection } from './AiSection';
import { DeleteLocalData } from './DeleteLocalData';
import { ExportBackup } from './ExportBackup';
import { PlanSection } from './PlanSection';
import { RestoreBackup } from './RestoreBackup';
import { Section } from './Section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { isWide } = useFormFactor();
  const column = [styles.stack, isWide && styles.half];
  return (
    <Screen scroll inTabs>
      <HeaderCard
        title={t('title')}
        action={<Pill tone="neutral" text={t('version', { version: Constants.expoConfig?.version ?? '' })} />}
      />
      <View style={[styles.stack, isWide && styles.sideBySide]}>
        <View style={column}>
          <AiSection />
          <PlanSection />
        </View>
        <View style={column}>
          <AccountSection />
          <Section icon={HardDrive} title={t('data.title')}>
            <AppText variant="small" color="secondary">
              {t('data.about')}
            </AppText>
            <ExportBackup />
            <RestoreBackup />
            <DeleteLocalData />
          </Section>
        </View>
      </View>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
