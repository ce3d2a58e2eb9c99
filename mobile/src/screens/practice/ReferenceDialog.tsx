import { useQuery } from '@tanstack/react-query';
import type { Reference } from '@whiteboard/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView, StyleSheet, View } from 'react-native';
import { failureCodeOf } from '../../api/failure';
import { requestConsent } from '../../app/consent';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FailureNotice } from '../../components/FailureNotice';
import { colors, radius, space } from '../../lib/theme';
import { loadPagePicture } from './pagePicture';
import { PracticeDialog } from './PracticeDialog';
import { aroundExcerpt, referenceLabel } from './references';

const ENLARGED_WIDTH = 1000;

interface Props {
  sourceId: string;
  reference: Reference;
  onClose: () => void;
}

export function ReferenceDialog({ sourceId, reference, onClose }: Props): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const [enlarged, setEnlarged] = useState(false);
  const { page, heading, excerpt } = reference;
  const { before, after } = aroundExcerpt(reference);
  const picture = useQuery({
    queryKey: ['sourcePage', sourceId, page],
    queryFn: ({ signal }) => loadPagePicture(sourceId, page ?? 1, signal),
    enabled: page !== undefined,
    gcTime: 0,
  });
  const fetchAgain = (): void => void requestConsent().then((allowed) => allowed && picture.refetch());

  function pageView(): ReactElement | null {
    if (picture.data) {
      const { uri, aspectRatio } = picture.data;
      const image = (
        <Image
          accessible
          alt={t('reference.picture', { page })}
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
    if (picture.isFetching) return <ActivityIndicator aria-label={t('common:loading')} color={colors.strong} />;
    if (!picture.isError) return null;
    if (failureCodeOf(picture.error) !== 'no_consent') return <FailureNotice error={picture.error} onRetry={fetchAgain} />;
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
      {!enlarged && (
        <View style={styles.passage}>
          {!!heading && <AppText variant="heading">{heading}</AppText>}
          <AppText selectable color="secondary">
            {before}
            <AppText testID="excerpt" style={styles.excerpt}>
              {excerpt}
            </AppText>
            {after}
          </AppText>
        </View>
      )}
      {pageView()}
    </PracticeDialog>
  );
}

const styles = StyleSheet.create({
  passage: { gap: space.sm },
  excerpt: { backgroundColor: colors.highlight },
  page: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.field, overflow: 'hidden' },
});
