import { createAnthropic } from '@ai-sdk/anthropic';
import { createGoogleGenerativeAI } from '@ai-sdk/google';
import { createOpenAI } from '@ai-sdk/openai';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { wrapLanguageModel } from 'ai';
import type { ProviderSettings } from '../config/settings';

type LanguageModel = Parameters<typeof wrapLanguageModel>[0]['model'];

/**
 * The address and key are always passed: left out, the SDK takes them from its own environment
 * variables, and could send the work to somebody whom the student has not agreed to.
 */
export function languageModelFor(
  { name, apiKey = '', baseUrl }: ProviderSettings,
  model: string,
): LanguageModel {
  switch (name) {
    case 'openai':
      // Chat Completions, because the SDK reports a refusal there and not in the Responses API.
      return createOpenAI({ apiKey, baseURL: baseUrl ?? 'https://api.openai.com/v1' }).chat(model);
    case 'anthropic':
      return createAnthropic({ apiKey, baseURL: baseUrl ?? 'https://api.anthropic.com/v1' })(model);
    case 'google':
      return createGoogleGenerativeAI({
        apiKey,
        baseURL: baseUrl ?? 'https://generativelanguage.googleapis.com/v1beta',
      })(model);
    case 'openai-compatible':
      if (!baseUrl) throw new Error('TUTOR_BASE_URL is needed when TUTOR_PROVIDER is openai-compatible');
      return createOpenAICompatible({
        name: 'compatible',
        apiKey,
        baseURL: baseUrl,
        supportsStructuredOutputs: true,
      })(model);
  }
}
