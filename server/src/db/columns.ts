import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export const moment = (name: string): PgTimestampBuilderInitial<string> =>
  timestamp(name, { withTimezone: true });

/** JSON kept as text, since jsonb refuses the NULs and lone surrogates that users' text may hold. */
export const jsonText = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (text) => JSON.parse(text),
});

export const bytes = customType<{ data: Uint8Array; driverData: Uint8Array }>({ dataType: () => 'bytea' });
