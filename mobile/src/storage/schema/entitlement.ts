export const entitlementTables = `
  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL,
    fetchedAt INTEGER NOT NULL
  );
`;
