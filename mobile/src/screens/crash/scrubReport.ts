import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE = /(index\.android\.bundle|main\.jsbundle|[\w-]+-[0-9a-f]{32}\.js)$/;
const ERROR_CLASS = /^(Type|Range|Reference|Syntax|URI|Eval|Aggregate|Zod)?Error$|^ApiFailure$/;

/** A line of an error's message can parse as a frame, so a frame keeps only its place in our bundle. */
function scrubFrame({ filename = '', lineno, colno }: StackFrame): StackFrame[] {
  const bundle = BUNDLE.exec(filename)?.[0];
  return bundle ? [{ filename: `app:///${bundle}`, lineno, colno, in_app: true }] : [];
}

function scrubException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) ?? [] },
  };
}

/** Keeps only fields that cannot hold a student's work. An error's message can quote it, so that goes too. */
export function scrubReport(event: ErrorEvent): ErrorEvent | null {
  const { event_id, timestamp, level, platform, release, environment, debug_meta, exception } = event;
  if (!exception?.values || (level !== 'error' && level !== 'fatal')) return null;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    debug_meta,
    exception: { values: exception.values.map(scrubException) },
  };
}
