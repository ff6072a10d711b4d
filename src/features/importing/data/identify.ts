import type { EngineErrorCode } from '@/src/engine/protocol/errors';
import { findBook, foreignFormat } from '@/src/engine/protocol/format';
import type { BookFormat } from '@/src/engine/protocol/values';
import type { StoredPath } from '@/src/infrastructure/files/contract';
import { files } from '@/src/infrastructure/files/files';
import { sha256 } from '@/src/infrastructure/files/sha256';
import { formatOfName } from '@/src/shared/fileName';

const HASHED_BYTES = 1024 * 1024;

/** SHA-256 of the bytes followed by the size in decimal digits, as hex. Stored hashes depend on this form. */
async function hashOf(head: Uint8Array, size: number): Promise<string> {
  const digits = new TextEncoder().encode(String(size));
  const message = new Uint8Array(head.length + digits.length);
  message.set(head);
  message.set(digits, head.length);
  return sha256(message);
}

/** The format is null for a file that is no book by its bytes or by its name, and `refusal` then says why. */
export async function identifyFile(
  path: StoredPath,
  size: number,
  name: string,
): Promise<{ fileHash: string; format: BookFormat | null; refusal: EngineErrorCode }> {
  const head = await files.readBytes(path, 0, HASHED_BYTES);
  return {
    fileHash: await hashOf(head, size),
    format: findBook(head)?.format ?? formatOfName(name),
    refusal: foreignFormat(head),
  };
}
