import { Directory } from 'expo-file-system';

/** Backing out rejects, and so does a folder that the system will not hand over. */
export const pickDirectory = (): Promise<string | null> =>
  Directory.pickDirectoryAsync().then(
    ({ uri }) => uri,
    () => null,
  );
