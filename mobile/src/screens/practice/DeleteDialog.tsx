import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';

interface Props {
  title: string;
  message: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function DeleteDialog({ onDelete, ...dialog }: Props): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const deletion = useMutation({ mutationFn: onDelete, onSuccess: dialog.onClose });
  return (
    <ConfirmDialog
      {...dialog}
      visible
      destructive
      confirmLabel={t('common:delete')}
      busy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
    >
      {deletion.isError && <Banner tone="danger" message={t('notSaved')} />}
    </ConfirmDialog>
  );
}
