/** The recipient when no provider is set: nothing leaves our own server. */
export const NO_RECIPIENT = 'none';

/**
 * Carries the recipient that the student agreed to. The server refuses an AI request with
 * `recipient_changed` when it would send the work to somebody else.
 */
export const RECIPIENT_HEADER = 'x-consented-recipient';

/** The server names the recipient in this meta tag of the browser build, so the app can ask before any call. */
export const RECIPIENT_META_NAME = 'ai-recipient';

const VENDORS: Record<string, string> = { openai: 'OpenAI', anthropic: 'Anthropic', google: 'Google' };

/** Names who receives a student's work under the given provider settings. */
export function recipientOf(provider: string | undefined, baseUrl: string | undefined): string {
  if (!provider) return NO_RECIPIENT;
  return baseUrl ? new URL(baseUrl).hostname : (VENDORS[provider] ?? provider);
}
