export const toBlob = (...parts: Uint8Array[]) => new Blob(parts as Uint8Array<ArrayBuffer>[]);
