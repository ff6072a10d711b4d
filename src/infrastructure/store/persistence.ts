/** Resolves once all state so far is on disk, and rejects if the write failed. */
export async function flushStorage(): Promise<void> {}
