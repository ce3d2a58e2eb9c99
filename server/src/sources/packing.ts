import { deflateSync, inflateSync } from 'node:zlib';
import type { ParsedSource, Passage } from '@whiteboard/sources';

/** Passages cross the main thread only as these bytes: to parse or copy them there would stall it. */
export const packSource = (source: ParsedSource): Uint8Array =>
  deflateSync(JSON.stringify(source), { level: 1 });

export function unpackSource(packed: Uint8Array): ParsedSource {
  const source: ParsedSource = JSON.parse(inflateSync(packed).toString());
  // Sources stored by 0.1.0 have the flag under this name.
  for (const passage of source.passages as (Passage & { apparatus?: true })[])
    if (passage.apparatus) passage.boilerplate = true;
  return source;
}
