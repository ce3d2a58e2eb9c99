/** Resolves once this copy of the app is the only one using the workspace, which on a phone it always is. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}
