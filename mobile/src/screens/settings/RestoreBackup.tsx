import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceWorkspace } from '../../app/workspace/replaceWorkspace';
import { archives } from '../../backup/archives';
import { BackupRefused } from '../../backup/format';
import { readBackup, type CheckedBackup } from '../../backup/readBackup';
import { restoreBackup } from '../../backup/restoreBackup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { formatDay } from '../../lib/dates';
import { notify } from '../../lib/notify';
import { database } from '../../storage/database';
import { countSessions } from '../../storage/sessions';

const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

export function RestoreBackup(): ReactElement {
  const { t } = useTranslation('settings');
  const opened = useMutation({
    mutationFn: async (uri: string) => ({
      backup: await readBackup(uri),
      replacedCount: await countSessions(database),
    }),
    gcTime: 0,
  });
  const restore = useMutation({
    mutationFn: (backup: CheckedBackup) =>
      replaceWorkspace((onReplaced) => restoreBackup(backup, onReplaced)),
    onSuccess: () => notify(t('data.restored'), 'success'),
    onSettled: close,
    gcTime: 0,
  });

  function close(): void {
    archives.clearScratch();
    opened.reset();
  }

  async function pick(): Promise<void> {
    const file = (await getDocumentAsync({ type: ZIP_TYPES, base64: false })).assets?.[0];
    if (!file) return;
    restore.reset();
    opened.mutate(file.uri);
  }

  const failure = opened.error ?? restore.error;
  const { backup, replacedCount } = opened.data ?? {};
  return (
    <>
      <Button
        kind="secondary"
        icon={ArchiveRestore}
        label={t('data.restore')}
        busy={opened.isPending}
        onPress={() => void pick()}
      />
      {failure && (
        <Banner
          tone="danger"
          message={
            failure instanceof BackupRefused ? t(`data.refused.${failure.fault}`) : t('data.restoreFailed')
          }
        />
      )}
      {backup && (
        <ConfirmDialog
          visible
          destructive
          title={t('data.restoreTitle')}
          message={t('data.restoreMessage', {
            date: formatDay(backup.createdAt),
            incoming: t('data.sessions', { count: backup.sessionCount }),
            current: t('data.sessions', { count: replacedCount }),
          })}
          confirmLabel={t('data.restoreConfirm')}
          busy={restore.isPending}
          onConfirm={() => restore.mutate(backup)}
          onClose={close}
        />
      )}
    </>
  );
}
