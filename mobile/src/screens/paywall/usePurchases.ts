import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { redeemPurchase } from '../../api/account';
import { describeFailure } from '../../api/failure';
import { billing } from '../../billing';
import type { PlanOffer, StorePurchase } from '../../billing/billing';
import { notify } from '../../lib/notify';

interface Purchases {
  buy: UseMutationResult<void, Error, PlanOffer>;
  restore: UseMutationResult<void, Error, void>;
}

export function usePurchases(): Purchases {
  const { t } = useTranslation('plans');
  const onError = (error: Error): void => notify(describeFailure(error), 'danger');

  async function redeem(purchase: StorePurchase | null): Promise<void> {
    const plan = purchase ? (await redeemPurchase(purchase.proof)).plan : 'free';
    if (plan === 'free') notify(t('nothingToRestore'));
    else notify(t('active', { plan: t(`names.${plan}`) }), 'success');
  }

  return {
    buy: useMutation({
      async mutationFn({ planId, period }: PlanOffer) {
        const purchase = await billing.purchase(planId, period);
        if (purchase) await redeem(purchase);
      },
      onError,
    }),
    restore: useMutation({ mutationFn: async () => redeem(await billing.restore()), onError }),
  };
}
