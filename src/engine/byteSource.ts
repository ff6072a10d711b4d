export interface ByteRange {
  offset: number;
  length: number;
}

/** A book's bytes. On a phone each read crosses the bridge, so make few and keep them small. */
export interface ByteSource {
  readonly size: number;
  /** Shorter than `length` only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Gives a file that the build script bundled with the engine, such as a WASM binary or a font. */
export type AssetLoader = (name: string) => Promise<Uint8Array>;
