/** A browser clicks whatever lies under a lifted finger, even a sheet that opened while it was down. */
export function ignoreStrayClicks(): void {
  let touch: { x: number; y: number; path: EventTarget[] } | null = null;
  const onDown = (event: PointerEvent) => {
    const { pointerType, clientX: x, clientY: y } = event;
    touch = pointerType === 'mouse' ? null : { x, y, path: event.composedPath() };
  };
  const onClick = (event: MouseEvent) => {
    const ended = touch;
    touch = null;
    if (!ended || event.detail === 0) return;
    const control = document.elementFromPoint(ended.x, ended.y)?.closest('[tabindex], input, textarea');
    if (!control || ended.path.includes(control)) return;
    event.preventDefault();
    event.stopPropagation();
  };
  window.addEventListener('pointerdown', onDown, true);
  window.addEventListener('click', onClick, true);
}
