import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { billing } from '../../billing';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { usePurchases } from './usePurchases';

export function StoreActions(): ReactElement {
  const { t } = useTranslation('plans');
  const { restore } = usePurchases();
  return (
    <ButtonRow minWidth={170}>
      <Button
        compact
        kind="secondary"
        label={t('restore')}
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
      <Button compact kind="secondary" label={t('manage')} onPress={() => void billing.openManagement()} />
    </ButtonRow>
  );
}
