import { shareAsync } from 'expo-sharing';

import type { OutgoingFile } from './contract';
import { namedCopy } from './namedCopy';

export async function shareFile(file: OutgoingFile): Promise<void> {
  const copy = await namedCopy(file, 'share');
  await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.name });
}
