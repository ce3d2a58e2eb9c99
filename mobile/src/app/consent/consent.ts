import { create } from 'zustand';
import { owePurge } from '../../api/purge';
import { currentRecipient, hasConsent, useConsent } from '../../storage/consent';

/** Holds the callers that wait for an answer while the consent sheet is open. */
export const useConsentQuestion = create<{ waiting: ((allowed: boolean) => void)[] }>(() => ({
  waiting: [],
}));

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
