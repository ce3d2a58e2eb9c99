import type { ModelCall } from '@whiteboard/contract/model';
import {
  APICallError,
  generateText,
  jsonSchema,
  Output,
  RetryError,
  wrapLanguageModel,
  type LanguageModelMiddleware,
  type UserContent,
} from 'ai';
import { z } from 'zod';
import type { Effort, ProviderSettings } from '../config/settings';
import { providerOptionsFor, REASONING_TOKENS } from './effort';
import { languageModelFor } from './languageModel';
import { parseReplyJson } from './replyJson';
import type { ModelOutcome, Provider } from './types';

// The SDK prints its warnings to the console, past our logger and its redaction.
globalThis.AI_SDK_LOG_WARNINGS = false;

/** Asks for the schema but hands back the text, so that it can be repaired before it is parsed. */
function textShapedAs({ name, schema }: ModelCall<unknown>): ReturnType<typeof Output.text> {
  const { $schema: _, ...wireSchema } = z.toJSONSchema(schema, {
    target: 'draft-7',
    // `.catch()` and `.default()` write a keyword that strict providers refuse.
    override: ({ jsonSchema: node }) => delete node.default,
  });
  const shape = jsonSchema(wireSchema as Parameters<typeof jsonSchema>[0]);
  return { ...Output.text(), responseFormat: Output.object({ name, schema: shape }).responseFormat };
}

function contentOf({ input }: ModelCall<unknown>): UserContent {
  return input.map((part) =>
    typeof part === 'string'
      ? { type: 'text', text: part }
      : { type: 'image', image: part.base64, mediaType: part.mediaType },
  );
}

const errorBodySchema = z.object({
  error: z.object({ code: z.unknown().optional(), type: z.unknown().optional() }),
});

function hasCode(error: unknown, code: string): boolean {
  const body = APICallError.isInstance(error) ? errorBodySchema.safeParse(error.data).data : undefined;
  return body?.error.code === code || body?.error.type === code;
}

class QuotaSpent extends Error {}

/** A spent quota comes as a 429, which the SDK would try again. */
const stopAtSpentQuota: LanguageModelMiddleware = {
  specificationVersion: 'v3',
  wrapGenerate: ({ doGenerate }) =>
    Promise.resolve(doGenerate()).catch((error: unknown) => {
      throw hasCode(error, 'insufficient_quota') ? new QuotaSpent() : error;
    }),
};

/** The SDK's errors hold the request body, so only the status is kept. */
function outcomeOf(error: unknown): ModelOutcome<never> {
  const last = RetryError.isInstance(error) ? error.lastError : error;
  if (last instanceof QuotaSpent) return { kind: 'failed', cause: 'quota_spent', status: 429 };
  if (hasCode(last, 'invalid_prompt')) return { kind: 'refused' };
  const status = APICallError.isInstance(last) ? last.statusCode : undefined;
  if (status === 429) return { kind: 'failed', cause: 'rate_limited', status };
  if (status === undefined || status >= 500) return { kind: 'failed', cause: 'unavailable', status };
  return { kind: 'failed', cause: status >= 400 ? 'rejected' : 'off_schema', status };
}

async function callModel<T>(
  settings: ProviderSettings,
  name: string,
  call: ModelCall<T>,
  effort?: Effort,
): Promise<ModelOutcome<T>> {
  try {
    const { finishReason, text, usage } = await generateText({
      model: wrapLanguageModel({ model: languageModelFor(settings, name), middleware: stopAtSpentQuota }),
      system: call.instructions,
      messages: [{ role: 'user', content: contentOf(call) }],
      output: textShapedAs(call),
      maxOutputTokens: call.maxOutputTokens + REASONING_TOKENS[effort ?? 'low'],
      abortSignal: call.signal,
      providerOptions: providerOptionsFor(name, effort),
    });
    const tokens =
      usage.inputTokens === undefined
        ? undefined
        : { input: usage.inputTokens, output: usage.outputTokens ?? 0 };
    if (finishReason === 'content-filter') return { kind: 'refused', tokens };
    if (finishReason === 'length') return { kind: 'failed', cause: 'truncated', tokens };
    const reply = call.schema.safeParse(parseReplyJson(text));
    return reply.success
      ? { kind: 'answered', value: reply.data, tokens }
      : { kind: 'failed', cause: 'off_schema', tokens };
  } catch (error) {
    return call.signal.aborted ? { kind: 'aborted' } : outcomeOf(error);
  }
}

const isBadRequest = (outcome: ModelOutcome<unknown>): boolean =>
  outcome.kind === 'failed' && outcome.status === 400;

export function createProvider(settings: ProviderSettings, beforeCall?: () => Promise<void>): Provider {
  const takesNoEffort = new Set<string>();
  return {
    async ask<T>(call: ModelCall<T>): Promise<ModelOutcome<T>> {
      await beforeCall?.();
      const isReading = call.purpose === 'reading';
      const model = (isReading && settings.readingModel) || settings.model;
      if (takesNoEffort.has(model)) return callModel(settings, model, call);
      const outcome = await callModel(settings, model, call, (!isReading && settings.effort) || 'low');
      if (!isBadRequest(outcome)) return outcome;

      // A model that does not reason refuses to be told how hard to, and its name does not say which kind it is.
      const plain = await callModel(settings, model, call);
      if (plain.kind === 'answered') takesNoEffort.add(model);
      return plain;
    },
  };
}
