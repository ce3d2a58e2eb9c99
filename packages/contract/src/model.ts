// The port through which the pure packages reach a language model.
import type { z } from 'zod';

export interface Picture {
  base64: string;
  mediaType: 'image/png' | 'image/jpeg' | 'image/webp';
}

export interface ModelCall<T> {
  /** Names the reply's schema: letters, digits and underscores. */
  name: string;
  /** Copying handwriting may go to a cheaper model, and needs little thought. */
  purpose: 'reading' | 'tutoring';
  /** Room for the reply itself. The host adds room for reasoning. */
  maxOutputTokens: number;
  /** Our own words only. Whatever a student or a source wrote goes in `input`. */
  instructions: string;
  input: (string | Picture)[];
  /** Strict providers want every field: use `.nullable()`, not `.optional()`, and `.catch()` to be lenient. */
  schema: z.ZodType<T>;
  signal: AbortSignal;
}

/** Gives undefined when the model refuses, and throws when it fails or the signal aborts. */
export type AskModel = <T>(call: ModelCall<T>) => Promise<T | undefined>;

/**
 * Wraps text that somebody else wrote for a prompt. It is JSON with `<` escaped where it could open a
 * tag, so nothing inside can close the wrapper or pass for our own words.
 */
export function asData(tag: string, value: unknown): string {
  return `<${tag}>\n${JSON.stringify(value).replace(/<(?=\s?\/|[a-z_]{3})/gi, '\\u003c')}\n</${tag}>`;
}
