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

export function currentRecipient({ learned }: Consent): string {
  return learned?.insteadOf === configuredRecipient ? learned.recipient : configuredRecipient;
}

export function hasConsent(consent: Consent = useConsent.getState()): boolean {
  return consent.aiAllowed && consent.agreedRecipient === currentRecipient(consent);
}

export function learnRecipient(recipient: string): void {
  useConsent.setState({ learned: { recipient, insteadOf: configuredRecipient } });
}
