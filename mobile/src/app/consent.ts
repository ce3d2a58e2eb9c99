import { create } from 'zustand';
import { owePurge } from '../api/purge';
import { persistedStore } from '../lib/persistedStore';
import { configuredRecipient } from '../lib/serverSettings';

export interface Consent {
  aiAllowed: boolean;
  decidedAt?: number;
  agreedRecipient?: string;
  /** The server named another recipient than this build was configured with. */
  learned?: { recipient: string; insteadOf: string };
}

export const useConsent = persistedStore<Consent>('consent', { aiAllowed: false });

/** Holds the callers that wait for an answer while the consent sheet is open. */
export const useConsentQuestion = create<{ waiting: ((allowed: boolean) => void)[] }>(() => ({
  waiting: [],
}));

export function currentRecipient({ learned }: Consent): string {
  return learned?.insteadOf === configuredRecipient ? learned.recipient : configuredRecipient;
}

export function hasConsent(consent: Consent = useConsent.getState()): boolean {
  return consent.aiAllowed && consent.agreedRecipient === currentRecipient(consent);
}

export function learnRecipient(recipient: string): void {
  useConsent.setState({ learned: { recipient, insteadOf: configuredRecipient } });
}

/** Resolves to whether AI may be used, asking the student first if need be. */
export async function requestConsent(): Promise<boolean> {
  if (hasConsent()) return true;
  return new Promise((resolve) =>
    useConsentQuestion.setState(({ waiting }) => ({ waiting: [...waiting, resolve] })),
  );
}

export function withdrawConsent(): void {
  const wasAllowed = useConsent.getState().aiAllowed;
  useConsent.setState({ aiAllowed: false, agreedRecipient: undefined, decidedAt: Date.now() });
  if (wasAllowed) owePurge();
}

export function answerConsent(allowed: boolean): void {
  if (allowed) {
    useConsent.setState((consent) => ({
      aiAllowed: true,
      agreedRecipient: currentRecipient(consent),
      decidedAt: Date.now(),
    }));
  } else {
    withdrawConsent();
  }
  const { waiting } = useConsentQuestion.getState();
  useConsentQuestion.setState({ waiting: [] });
  for (const resolve of waiting) resolve(allowed);
}
