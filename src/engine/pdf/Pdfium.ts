import { init, type Functions, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { EngineError } from '../protocol/errors';

type AsyncifyExport = `asyncify_${'start' | 'stop'}_${'unwind' | 'rewind'}`;
type WasmFunction = (...args: number[]) => number;

/** The raw exports: the package's own wrappers know nothing of suspension. */
export type PdfiumApi = Record<keyof Functions | AsyncifyExport | 'malloc' | 'free', WasmFunction> & {
  memory: WebAssembly.Memory;
};

interface Glue {
  addFunction(callback: WasmFunction, signature: string): number;
  removeFunction(pointer: number): void;
}

const SAVED_STACK_BYTES = 1024 * 1024;
const SCRATCH_BYTES = 256;

const utf16 = new TextDecoder('utf-16le');

/** A few kilobytes of a file can unpack to gigabytes, and a phone would end the engine long before that. */
function limitHeap({ env = {} }: WebAssembly.Imports, maxBytes: number) {
  const resize = env.emscripten_resize_heap as WasmFunction;
  env.emscripten_resize_heap = (wanted: number) => {
    if (wanted >>> 0 > maxBytes) throw new EngineError('page-too-large');
    return resize(wanted);
  };
}

/** One instance of PDFium, whose callbacks can wait for bytes. It runs one call at a time. */
export class Pdfium {
  /** Room for a call's out-parameters and short strings. */
  readonly scratch: number;
  private readonly savedStack: number;
  private awaited: Promise<unknown> | null = null;
  private state: 'idle' | 'running' | 'rewinding' = 'idle';

  private constructor(
    readonly api: PdfiumApi,
    private readonly glue: Glue,
  ) {
    this.scratch = this.allocate(SCRATCH_BYTES);
    this.savedStack = this.allocate(SAVED_STACK_BYTES);
  }

  static async start(module: WebAssembly.Module, maxHeapBytes: number): Promise<Pdfium> {
    const { pdfium } = await new Promise<WrappedPdfiumModule>((resolve, reject) => {
      init({
        instantiateWasm(imports: WebAssembly.Imports, receive: (instance: WebAssembly.Instance) => void) {
          limitHeap(imports, maxHeapBytes);
          WebAssembly.instantiate(module, imports).then(receive).catch(reject);
          return {};
        },
      }).then(resolve, reject);
    });
    const instance = new Pdfium(pdfium.wasmExports as PdfiumApi, pdfium);
    instance.api.PDFiumExt_Init();
    return instance;
  }

  get inMidCall(): boolean {
    return this.state !== 'idle';
  }

  get heapBytes(): number {
    return this.api.memory.buffer.byteLength;
  }

  /** Makes a call that may read the book or a font. `call` must be one export call, as it is repeated. */
  async run(call: () => number): Promise<number> {
    this.state = 'running';
    let result = call();
    while (this.awaited) {
      this.api.asyncify_stop_unwind();
      await this.awaited;
      this.awaited = null;
      this.state = 'rewinding';
      this.api.asyncify_start_rewind(this.savedStack);
      result = call();
    }
    this.state = 'idle';
    return result;
  }

  /**
   * A C function pointer, taking `arity` integers. When `answer` gives a promise, PDFium is suspended until
   * it resolves, and `answer` is then asked again.
   */
  callback(arity: number, answer: (...args: number[]) => number | Promise<unknown>): number {
    const suspending: WasmFunction = (...args) => {
      if (this.state === 'rewinding') {
        this.api.asyncify_stop_rewind();
        this.state = 'running';
      }
      const result = answer(...args);
      if (typeof result === 'number') return result;
      if (this.state === 'idle') throw new Error('PDFium needed data in a call that cannot wait');
      this.awaited = result;
      this.words(this.savedStack, 2).set([this.savedStack + 8, this.savedStack + SAVED_STACK_BYTES]);
      this.api.asyncify_start_unwind(this.savedStack);
      return 0;
    };
    return this.glue.addFunction(suspending, 'i'.repeat(arity + 1));
  }

  releaseCallback(pointer: number): void {
    this.glue.removeFunction(pointer);
  }

  allocate(length: number): number {
    const pointer = this.api.malloc(length);
    if (pointer === 0) throw new Error('PDFium is out of memory');
    return pointer;
  }

  /** A C struct of integers and pointers. */
  struct(fields: number[]): number {
    const pointer = this.allocate(fields.length * 4);
    this.words(pointer, fields.length).set(fields);
    return pointer;
  }

  // These views die when the heap grows, so none is kept across a call.
  bytes(pointer: number, length: number): Uint8Array {
    return new Uint8Array(this.api.memory.buffer, pointer, length);
  }

  words(pointer: number, length: number): Uint32Array {
    return new Uint32Array(this.api.memory.buffer, pointer, length);
  }

  /** The floats that the last call left in the scratch area. */
  floats(length: number): Float32Array {
    return new Float32Array(this.api.memory.buffer, this.scratch, length);
  }

  /** A dictionary key as a C string, valid until the scratch area is used again. */
  name(key: string): number {
    this.bytes(this.scratch, key.length + 1).set(new TextEncoder().encode(`${key}\0`));
    return this.scratch;
  }

  /** Like `output`, for UTF-16 text. */
  async text(call: (buffer: number, length: number) => number): Promise<string> {
    return utf16.decode(await this.output(call)).replace(/\p{Cc}+$/u, '');
  }

  /** For the calls that give a length when passed no buffer, and fill the buffer when passed one. */
  async output(call: (buffer: number, length: number) => number): Promise<Uint8Array> {
    const length = await this.run(() => call(0, 0));
    if (length === 0) return new Uint8Array();
    const buffer = this.allocate(length);
    await this.run(() => call(buffer, length));
    const bytes = this.bytes(buffer, length).slice();
    this.api.free(buffer);
    return bytes;
  }
}
