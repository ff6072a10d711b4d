import { files } from '../files/files';
import { safeFileName, type OutgoingFile } from './contract';

export async function shareFile({ path, name }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = await files.uri(path);
  link.download = safeFileName(name);
  link.click();
}
