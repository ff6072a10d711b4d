import type { StoredPath } from './contract';

/** Android's backup rules name what they take in the manifest, and a browser has no backups. */
export async function leaveOutOfBackups(_folder: StoredPath): Promise<void> {}
