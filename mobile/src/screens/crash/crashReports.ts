import { loadSentry } from './loadSentry';
import { scrubReport } from './scrubReport';

let sentry: ReturnType<typeof loadSentry> | undefined;

/** Without a DSN, Sentry is never loaded. */
export async function startCrashReports(dsn: string | undefined): Promise<void> {
  if (!dsn) return;
  sentry = loadSentry();
  (await sentry).init({
    dsn,
    beforeSend: scrubReport,
    // The native SDK sends its own events, which would not pass through beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
}

export async function reportCrash(error: unknown): Promise<void> {
  (await sentry)?.captureException(error);
}
