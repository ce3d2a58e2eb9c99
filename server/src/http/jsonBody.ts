import type { FastifyInstance } from 'fastify';
import { ApiError } from './ApiError';

/** Several times what the largest valid request, a full review, has. */
const MAX_STRUCTURE_CHARACTERS = 1_000_000;

function endOfString(json: string, opening: number): number {
  for (let quote = json.indexOf('"', opening + 1); quote >= 0; quote = json.indexOf('"', quote + 1)) {
    let backslashes = 0;
    while (json[quote - backslashes - 1] === '\\') backslashes += 1;
    if (backslashes % 2 === 0) return quote;
  }
  return json.length;
}

/**
 * A body may be large for its pictures, but the same bytes as millions of tiny values would cost
 * seconds and a gigabyte to parse. So what lies outside strings has a limit of its own.
 */
function hasTooMuchStructure(json: string): boolean {
  if (json.length <= MAX_STRUCTURE_CHARACTERS) return false;
  let seen = 0;
  for (let at = 0; at < json.length; at++) {
    if (++seen > MAX_STRUCTURE_CHARACTERS) return true;
    if (json[at] === '"') at = endOfString(json, at);
  }
  return false;
}

export function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many clients name a content type on a DELETE that has no body.
    if (body === '') return done(null);
    if (hasTooMuchStructure(body)) return done(new ApiError('too_large', 'The request has too many values.'));
    return parseJson(request, body, done);
  });
}
