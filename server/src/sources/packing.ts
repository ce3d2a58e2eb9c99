import { deflateSync, inflateSync } from 'node:zlib';
import type { ParsedSource } from './passage';

/** Passages cross the main thread only as these bytes: to parse or copy them there would stall it. */
export const packSource = (source: ParsedSource): Uint8Array =>
  deflateSync(JSON.stringify(source), { level: 1 });

export const unpackSource = (packed: Uint8Array): ParsedSource => JSON.parse(inflateSync(packed).toString());
