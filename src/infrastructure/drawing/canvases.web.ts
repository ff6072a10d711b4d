/** Canvases are used again: the browser frees what one has shown only when it collects the element. */
const MOST_SPARE = 4;

const spare: HTMLCanvasElement[] = [];

function transfer(canvas: HTMLCanvasElement, bitmap: ImageBitmap | null) {
  // Sized first, or an emptied canvas is filled with as many black pixels as it held.
  canvas.width = bitmap?.width ?? 1;
  canvas.height = bitmap?.height ?? 1;
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
}

/** Fills `frame` with the bitmap, which is used up. */
export function showBitmap(frame: HTMLElement, bitmap: ImageBitmap): void {
  const canvas =
    frame.querySelector('canvas') ?? frame.appendChild(spare.pop() ?? document.createElement('canvas'));
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  transfer(canvas, bitmap);
}

export function releaseCanvas(frame: HTMLElement | null): void {
  const canvas = frame?.querySelector('canvas');
  if (!canvas) return;
  canvas.remove();
  transfer(canvas, null);
  if (spare.length < MOST_SPARE) spare.push(canvas);
}
