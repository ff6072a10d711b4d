import { openPdf } from '../pdf/openPdf';
import type { PdfBook } from '../pdf/PdfBook';
import { adoptPdfium } from '../pdf/sharedPdfium';
import type { TextWorkerCalls, TextWorkerHostCalls } from '../pdf/textWorkers';
import { createPeer, type Message } from '../protocol/peer';

let book: PdfBook;

const engine = createPeer<TextWorkerCalls, TextWorkerHostCalls>((message) => postMessage(message), {
  async open({ pdfium, size }) {
    adoptPdfium(pdfium);
    const read = (offset: number, length: number): Promise<Uint8Array> =>
      engine.call('read', { offset, length });
    book = await openPdf({ size, read }, (name) => engine.call('loadAsset', { name }));
  },
  text: ({ page }) => book.plainText(page),
});

addEventListener('message', ({ data }: MessageEvent<Message>) => engine.receive(data));
