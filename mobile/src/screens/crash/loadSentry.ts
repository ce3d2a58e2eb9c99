import type * as Sentry from '@sentry/react-native';

/** A phone's bundle is one file, so loading late saves start-up time but needs no import(). */
export async function loadSentry(): Promise<typeof Sentry> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use
  return require('@sentry/react-native');
}
