import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceWorkspace } from '../../app/workspace/replaceWorkspace';
import { archives } from '../../backup/archives';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextField } from '../../components/TextField';
import { notify } from '../../lib/notify';
import { wipeWorkspace } from '../../storage/wipe';

const CONFIRMATION_WORD = 'DELETE';

function Confirmation({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [typed, setTyped] = useState('');
  const wipe = useMutation({
    mutationFn: () => replaceWorkspace((onReplaced) => wipeWorkspace(onReplaced).then(archives.clearScratch)),
    onSuccess() {
      onClose();
      notify(t('data.deleted'), 'success');
    },
  });
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('data.deleteTitle')}
      message={t('data.deleteMessage')}
      confirmLabel={t('common:delete')}
      confirmDisabled={typed.trim() !== CONFIRMATION_WORD}
      busy={wipe.isPending}
      onConfirm={() => wipe.mutate()}
      onClose={onClose}
    >
      <TextField
        label={t('data.deleteField', { word: CONFIRMATION_WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        error={wipe.isError ? t('data.deleteFailed') : undefined}
      />
    </ConfirmDialog>
  );
}

export function DeleteLocalData(): ReactElement {
  const { t } = useTranslation('settings');
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Button
        kind="dangerOutline"
        icon={Trash}
        label={t('data.delete')}
        onPress={() => setConfirming(true)}
      />
      {confirming && <Confirmation onClose={() => setConfirming(false)} />}
    </>
  );
}
