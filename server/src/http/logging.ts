import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream } from 'pino';
import type { Settings } from '../config/settings';
import { causesOf } from '../db/faults';

const FRAMES_KEPT = 8;

function framesOf({ stack = '', message }: Error): string[] {
  const messageAt = stack.indexOf(message);
  if (messageAt < 0) return [];
  return stack
    .slice(messageAt + message.length)
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .slice(0, FRAMES_KEPT)
    .map((line) => line.trim());
}

/** Leaves out messages and properties: Drizzle's quote the query's values, and the AI SDK's the request. */
const describeError = (error: unknown) =>
  causesOf(error).map((cause) => ({
    type: cause.name,
    code: typeof cause.code === 'string' ? cause.code : undefined,
    status: 'statusCode' in cause && typeof cause.statusCode === 'number' ? cause.statusCode : undefined,
    at: framesOf(cause),
  }));

/** A logger that is safe to hand any error, as `{ err }`. */
export function createLogger(
  { logLevel }: Settings,
  destination: DestinationStream = process.stderr,
): FastifyBaseLogger {
  return pino(
    {
      level: logLevel,
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
      hooks: {
        // Pino and Fastify both fall back on an error's own message as the line's text.
        logMethod(args, write) {
          const [first, text] = args;
          const err = first instanceof Error ? first : (first as { err?: Error } | undefined)?.err;
          if (err && (text === undefined || text === err.message)) write.call(this, { err }, 'error');
          else write.apply(this, args);
        },
      },
    },
    destination,
  );
}
