import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';

const TEXTS = ['terms', 'privacy'] as const;
type LegalText = (typeof TEXTS)[number];

/** Opens the operator's own pages where they are configured, and the app's summary otherwise. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const [shown, setShown] = useState<LegalText>();
  const close = (): void => setShown(undefined);

  function open(text: LegalText): void {
    const url: unknown = Constants.expoConfig?.extra?.[`${text}Url`];
    if (typeof url === 'string') Linking.openURL(url).catch(() => setShown(text));
    else setShown(text);
  }

  return (
    <View style={styles.links}>
      {TEXTS.map((text) => (
        <Button
          key={text}
          compact
          kind="plain"
          role="link"
          label={t(`legal.${text}.title`)}
          onPress={() => open(text)}
        />
      ))}
      {shown && (
        <Dialog
          visible
          title={t(`legal.${shown}.title`)}
          onClose={close}
          actions={<Button kind="secondary" label={t('common:close')} onPress={close} />}
        >
          <AppText color="secondary">{t(`legal.${shown}.text`)}</AppText>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
