import type { CreditKind } from '@whiteboard/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllowance } from '../app/allowance/useAllowance';
import { Pill } from './Pill';

/** The credits left, once the device knows them. */
export function AllowancePill({ kind }: { kind: CreditKind }): ReactElement | null {
  const { t } = useTranslation();
  const balance = useAllowance(kind);
  return (
    balance && (
      <Pill tone={balance.spent ? 'danger' : 'info'} text={t(`allowance.${kind}`, { count: balance.left })} />
    )
  );
}
