import { useQuery } from '@tanstack/react-query';
import type { CreditKind, Entitlement } from '@whiteboard/contract';
import { useEffect, useState } from 'react';
import { entitlementQuery } from '../../api/entitlement';
import { useSignIn } from '../../api/session';
import { useConsent } from '../../storage/consent';

export interface CreditBalance {
  used: number;
  limit: number;
  left: number;
  spent: boolean;
  resetAt: string;
}

/** A timer does not count the time that a device sleeps, so the clock is read again this often. */
const CLOCK_CHECK_MS = 60_000;

function useHasPassed(moment: string | undefined): boolean {
  const [now, setNow] = useState(Date.now);
  const due = moment === undefined ? Infinity : Date.parse(moment);
  useEffect(() => {
    if (now >= due || due === Infinity) return;
    const timer = setTimeout(() => setNow(Date.now()), Math.min(due - Date.now() + 1, CLOCK_CHECK_MS));
    return () => clearTimeout(timer);
  }, [due, now]);
  return now >= due;
}

/** The plan and its usage: cached on the device, and fetched only with consent. Null until first known. */
export function useEntitlement(): Entitlement | null {
  const allowed = useConsent((consent) => consent.aiAllowed);
  const signedOut = useSignIn(({ status }) => status === 'signed_out');
  const enabled = allowed && !signedOut;
  const { data = null, refetch } = useQuery({ ...entitlementQuery, enabled });
  const periodOver = useHasPassed(data?.periodResetAt);
  useEffect(() => {
    if (periodOver && enabled) void refetch({ cancelRefetch: false });
  }, [periodOver, enabled, refetch]);
  return data && periodOver ? { ...data, checksUsed: 0, creationsUsed: 0 } : data;
}

export function useAllowance(kind: CreditKind): CreditBalance | null {
  const entitlement = useEntitlement();
  if (!entitlement) return null;
  const used = entitlement[`${kind}Used`];
  const limit = entitlement[`${kind}Limit`];
  return {
    used,
    limit,
    left: Math.max(0, limit - used),
    spent: used >= limit,
    resetAt: entitlement.periodResetAt,
  };
}
