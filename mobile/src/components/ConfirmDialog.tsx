import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import type { OverlayProps } from './Overlay';

interface Props extends OverlayProps {
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  onConfirm,
  destructive,
  busy,
  confirmDisabled,
  children,
  ...overlay
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...overlay}
      maxWidth={460}
      onClose={() => busy || overlay.onClose()}
      actions={
        <ButtonRow>
          <Button kind="secondary" label={t('cancel')} disabled={busy} onPress={overlay.onClose} />
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            disabled={confirmDisabled}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      {message !== undefined && (
        <AppText color="secondary" centered>
          {message}
        </AppText>
      )}
      {children}
    </Dialog>
  );
}
