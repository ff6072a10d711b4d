/** The package's own extractors keep the whole archive and every output in memory, so we drive its module. */
declare module 'node-unrar-js/esm/js/unrar.js' {
  interface Status {
    errCode: number;
  }

  export interface UnrarArchive {
    open(path: string, password: string, listOnly: boolean): { state: Status };
    getFileHeader(): { state: Status };
    readFile(skip: boolean): Status;
    delete(): void;
  }

  export interface UnrarFiles {
    open(path: string): number;
    create(path: string): number;
    close(handle: number): void;
    read(handle: number, address: number, length: number): number;
    write(handle: number, address: number, length: number): boolean;
    tell(handle: number): number;
    seek(handle: number, offset: number, from: 'SET' | 'CUR' | 'END'): boolean;
  }

  export interface Unrar {
    HEAPU8: Uint8Array;
    RarArchive: new () => UnrarArchive;
    extractor: UnrarFiles;
  }

  export default function createUnrar(options: { wasmBinary: Uint8Array }): Promise<Unrar>;
}
