/** What the Worker asks of the web build. It reads everything by itself. */
export interface WorkerHostCalls {
  /** The app can show the file as soon as it has this call, and answers once the file is written. */
  store(params: { path: string; blob: Blob }): void;
  /** Hands over the pixels of the JPEG at `path`: decoded at some eighths, or with null as they were drawn. */
  show(params: { path: string; eighths: number | null; bitmap: ImageBitmap }): void;
}
