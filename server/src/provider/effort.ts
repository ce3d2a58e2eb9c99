import type { generateText } from 'ai';
import type { Effort } from '../config/settings';

type ProviderOptions = NonNullable<Parameters<typeof generateText>[0]['providerOptions']>;

/** Providers count reasoning against the cap on output, so each call gets this much on top of its reply. */
export const REASONING_TOKENS: Record<Effort, number> = { low: 4000, medium: 10_000, high: 24_000 };

/** Each adapter reads the options under its own name. */
export function providerOptionsFor(model: string, effort?: Effort): ProviderOptions {
  if (!effort) return { openai: { store: false } };
  // Gemini 2 takes a budget, and later generations a level.
  const thinkingConfig = model.includes('gemini-2')
    ? { thinkingBudget: REASONING_TOKENS[effort] / 2 }
    : { thinkingLevel: effort };
  return {
    openai: { store: false, reasoningEffort: effort },
    compatible: { reasoningEffort: effort },
    anthropic: { effort },
    google: { thinkingConfig },
  };
}
