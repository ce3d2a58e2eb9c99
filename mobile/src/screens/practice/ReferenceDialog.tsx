import type { Reference } from '@whiteboard/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView, StyleSheet, View } from 'react-native';
import { failureCodeOf } from '../../api/failure';
import { requestConsent } from '../../app/consent/consent';
import { usePagePicture } from '../../app/practice/pagePicture';
import { useWorkspace } from '../../app/workspace/workspace';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FailureNotice } from '../../components/FailureNotice';
import { colors, radius } from '../../lib/theme';
import type { Source } from '../../storage/sources';
import { Passage } from './Passage';
import { PracticeDialog } from './PracticeDialog';
import { referenceLabel } from './references';

const ENLARGED_WIDTH = 1000;

interface Props {
  source: Source;
  reference: Reference;
  onClose: () => void;
}

export function ReferenceDialog({ source, reference, onClose }: Props): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const [enlarged, setEnlarged] = useState(false);
  const { page } = reference;
  const picture = usePagePicture(useWorkspace().uploads, source.id, page);
  const fetchAgain = (): void => void requestConsent().then((allowed) => allowed && void picture.refetch());

  function pageView(): ReactElement | null {
    if (picture.data && page !== undefined) {
      const { uri, aspectRatio } = picture.data;
      const image = (
        <Image
          accessible
          aria-label={t('reference.picture', { page })}
          source={{ uri }}
          style={{ aspectRatio, width: enlarged ? ENLARGED_WIDTH : '100%' }}
        />
      );
      return (
        <View style={styles.page}>
          {enlarged ? (
            <ScrollView horizontal tabIndex={0}>
              {image}
            </ScrollView>
          ) : (
            image
          )}
        </View>
      );
    }
    if (picture.isFetching)
      return <ActivityIndicator aria-label={t('common:loading')} color={colors.strong} />;
    if (!picture.isError) return null;
    if (failureCodeOf(picture.error) !== 'no_consent')
      return <FailureNotice error={picture.error} onRetry={fetchAgain} />;
    const action = <Button compact kind="secondary" label={t('reference.showPage')} onPress={fetchAgain} />;
    return <Banner tone="neutral" message={t('reference.needsConsent')} action={action} />;
  }

  return (
    <PracticeDialog
      title={referenceLabel(reference)}
      maxWidth={720}
      onClose={onClose}
      actions={
        <ButtonRow>
          {picture.data && (
            <Button
              kind="secondary"
              label={t(enlarged ? 'reference.fit' : 'reference.enlarge')}
              onPress={() => setEnlarged(!enlarged)}
            />
          )}
          <Button label={t('common:close')} onPress={onClose} />
        </ButtonRow>
      }
    >
      {!enlarged && <Passage reference={reference} isMarkdown={source.kind === 'md'} />}
      {pageView()}
    </PracticeDialog>
  );
}

const styles = StyleSheet.create({
  page: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.field, overflow: 'hidden' },
});
