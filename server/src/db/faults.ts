const MAX_CAUSES = 5;
/** SQLSTATE classes for connection, resource and shutdown faults, and the socket's own codes. */
const OUTAGE_CODE = /^(08|53|57P|25P03|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** node-postgres gives these faults no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* not queryable)/;

type Fault = Error & { code?: unknown };

/** The error and its causes, outermost first. Drizzle wraps the driver's error. */
export function causesOf(error: unknown): Fault[] {
  const causes: Fault[] = [];
  for (let at = error; at instanceof Error && causes.length < MAX_CAUSES; at = at.cause) causes.push(at);
  return causes;
}

export function faultCode(error: unknown): string | undefined {
  return causesOf(error)
    .map(({ code }) => code)
    .find((code) => typeof code === 'string');
}

export function isOutage(error: unknown): boolean {
  return (
    OUTAGE_CODE.test(faultCode(error) ?? '') ||
    causesOf(error).some(({ message }) => OUTAGE_MESSAGE.test(message))
  );
}

/** A row was written for something that has been deleted meanwhile. */
export const isOrphanedWrite = (error: unknown): boolean => faultCode(error) === '23503';
