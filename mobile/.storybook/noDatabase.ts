// Takes expo-sqlite's place, whose worker only Metro can bundle. No story reads the database.
const refuse = (): Promise<never> => Promise.reject(new Error('Stories have no database'));

export { refuse as backupDatabaseAsync, refuse as deserializeDatabaseAsync, refuse as openDatabaseAsync };
