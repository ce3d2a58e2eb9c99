import type * as Sentry from '@sentry/react-native';

export function loadSentry(): Promise<typeof Sentry> {
  return import('@sentry/react-native');
}
