import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { space } from '../../lib/theme';
import { METHOD_ICONS, type Method } from './MethodPicker';
import type { PictureFlow } from './usePicture';

/** What will be on page 1 when the problem is not typed. */
export function PictureCard({
  method,
  flow,
}: {
  method: Exclude<Method, 'typed'>;
  flow: PictureFlow;
}): ReactElement {
  const { t } = useTranslation('capture');
  const source = method === 'drawn' ? undefined : method;
  const picture = source && flow.cropped;
  const openSettings = (
    <Button compact kind="plain" label={t('openSettings')} onPress={() => void Linking.openSettings()} />
  );
  return (
    <Card>
      {source && flow.fault && (
        <Banner
          tone="danger"
          message={t(`faults.${flow.fault}`)}
          action={flow.fault === 'denied' && openSettings}
        />
      )}
      {picture ? (
        <Image
          source={{ uri: picture.uri }}
          accessibilityLabel={t('picture')}
          resizeMode="contain"
          style={styles.picture}
        />
      ) : (
        <View style={styles.explanation}>
          <IconTile icon={METHOD_ICONS[method]} size={56} />
          <AppText color="secondary" centered>
            {t(`explanations.${method}`)}
          </AppText>
        </View>
      )}
      {source && (
        <Button
          kind="secondary"
          label={t(picture ? `chooseAgain.${source}` : `choose.${source}`)}
          busy={flow.busy}
          onPress={() => void flow.pick(source)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 10 },
  explanation: { alignItems: 'center', gap: space.md, paddingVertical: space.lg },
});
