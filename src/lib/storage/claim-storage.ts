/** Resolves once this copy of the app is the only one that writes. A phone runs one copy. */
export async function claimStorage(_onTaken: () => void): Promise<void> {}
