import { SOURCE_ERROR_CODES } from '@whiteboard/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ApiFailure } from '../../api/failure';
import { requestConsent } from '../../app/consent/consent';
import { useWorkspace } from '../../app/workspace/workspace';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { formatDay } from '../../lib/dates';
import { i18n } from '../../lib/i18n';
import { space } from '../../lib/theme';
import type { ShelvedSource } from '../../storage/practice';
import type { Source } from '../../storage/sources';
import { pageList } from './references';
import { SetRow } from './SetRow';
import { UploadProgress } from './UploadProgress';

export type SourceAction = 'generate' | 'delete';

interface Props {
  entry: ShelvedSource;
  spent: boolean;
  onAction: (action: SourceAction, entry: ShelvedSource) => void;
}

const KILOBYTE = 1024;

function summaryOf({ kind, pages, paragraphs, sizeBytes }: Source): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  return [
    i18n.t(`practice:source.kinds.${kind}`),
    pages && i18n.t('practice:source.pages', { count: pages }),
    !pages && paragraphs && i18n.t('practice:source.paragraphs', { count: paragraphs }),
    kilobytes >= KILOBYTE
      ? i18n.t('practice:source.megabytes', { size: Math.round((10 * kilobytes) / KILOBYTE) / 10 })
      : kilobytes && i18n.t('practice:source.kilobytes', { size: kilobytes }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Without an error code, the app was closed while the file was on its way. */
function UploadFailure({ source: { id, errorCode, errorMessage } }: { source: Source }): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const { uploads } = useWorkspace();
  const retry = (): void => void requestConsent().then((allowed) => allowed && uploads.start(id));
  if (!errorCode || errorCode === 'cancelled') {
    const action = <Button compact kind="secondary" label={t('common:retry')} onPress={retry} />;
    return <Banner tone="neutral" message={t('upload.stopped')} action={action} />;
  }
  if (errorMessage && SOURCE_ERROR_CODES.some((code) => code === errorCode)) {
    return <Banner tone="danger" message={errorMessage} />;
  }
  return <FailureNotice error={new ApiFailure(errorCode)} onRetry={retry} />;
}

export const SourceCard = memo(function SourceCard({ entry, spent, onAction }: Props): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const { source, sets, unanswered } = entry;
  const { uploads } = useWorkspace();
  const share = useStore(uploads.store, (running) => running[source.id]?.share);
  const { skippedPages } = source;
  const generate = (): void => onAction('generate', entry);

  function footer(): ReactElement | undefined {
    if (share !== undefined) {
      return (
        <>
          <UploadProgress share={share} />
          <Button
            compact
            kind="secondary"
            label={t('common:cancel')}
            onPress={() => uploads.cancel(source.id)}
          />
        </>
      );
    }
    if (source.uploadState !== 'parsed') return undefined;
    return (
      <>
        <AppText variant="caption" color="muted" style={styles.grow}>
          {t('source.added', { date: formatDay(source.createdAt) })}
        </AppText>
        <Button
          compact
          kind="secondary"
          icon={Sparkles}
          label={t('generate.title')}
          disabled={spent}
          onPress={generate}
        />
      </>
    );
  }

  return (
    <ListCard
      icon={source.kind === 'pdf' ? BookOpen : FileText}
      title={source.filename}
      action={
        <IconButton
          icon={Trash}
          label={t('source.delete', { filename: source.filename })}
          onPress={() => onAction('delete', entry)}
        />
      }
      preview={
        <View style={styles.preview}>
          <AppText variant="small" color="secondary">
            {summaryOf(source)}
          </AppText>
          {share === undefined && source.uploadState !== 'parsed' && <UploadFailure source={source} />}
          {skippedPages.length > 0 && (
            <Banner
              tone="warning"
              message={t('source.skipped', { count: skippedPages.length, pages: pageList(skippedPages) })}
            />
          )}
          {unanswered && (
            <Banner
              tone="neutral"
              message={t('generate.unanswered')}
              action={<Button compact kind="secondary" label={t('generate.resume')} onPress={generate} />}
            />
          )}
          {sets.map((set) => (
            <SetRow key={set.id} set={set} />
          ))}
        </View>
      }
      footer={footer()}
    />
  );
});

const styles = StyleSheet.create({ preview: { gap: space.sm }, grow: { flexGrow: 1 } });
