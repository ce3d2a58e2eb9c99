import type { ModelCall } from '@whiteboard/contract/model';
import { APICallError, generateText, jsonSchema, Output, RetryError, type UserContent } from 'ai';
import { z } from 'zod';
import type { ProviderSettings } from '../config/settings';
import { languageModelFor } from './languageModel';
import { parseReplyJson } from './replyJson';
import type { ModelOutcome, Provider } from './types';

// The SDK prints its warnings to the console, past our logger and its redaction.
globalThis.AI_SDK_LOG_WARNINGS = false;

/** Asks for the schema but hands back the text, so that it can be repaired before it is parsed. */
function textShapedAs({ name, schema }: ModelCall<unknown>): ReturnType<typeof Output.text> {
  const wireSchema = z.toJSONSchema(schema, {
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

/** The SDK's errors hold the request body, so only the status is kept. */
function failureOf(error: unknown): ModelOutcome<never> {
  const last = RetryError.isInstance(error) ? error.lastError : error;
  const status = APICallError.isInstance(last) ? last.statusCode : undefined;
  if (status === 429) return { kind: 'failed', cause: 'rate_limited', status };
  if (status === undefined || status >= 500) return { kind: 'failed', cause: 'unavailable', status };
  return { kind: 'failed', cause: status >= 400 ? 'rejected' : 'off_schema', status };
}

export function createProvider(settings: ProviderSettings, beforeCall?: () => Promise<void>): Provider {
  const model = languageModelFor(settings);
  return {
    async ask<T>(call: ModelCall<T>): Promise<ModelOutcome<T>> {
      await beforeCall?.();
      try {
        const { finishReason, text } = await generateText({
          model,
          system: call.instructions,
          messages: [{ role: 'user', content: contentOf(call) }],
          output: textShapedAs(call),
          abortSignal: call.signal,
          providerOptions: { openai: { store: false } },
        });
        if (finishReason === 'content-filter') return { kind: 'refused' };
        if (finishReason === 'length') return { kind: 'failed', cause: 'truncated' };
        const reply = call.schema.safeParse(parseReplyJson(text));
        return reply.success
          ? { kind: 'answered', value: reply.data }
          : { kind: 'failed', cause: 'off_schema' };
      } catch (error) {
        return call.signal.aborted ? { kind: 'aborted' } : failureOf(error);
      }
    },
  };
}
