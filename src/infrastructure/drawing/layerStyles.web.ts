/** Without a layer of its own, a browser decodes a hidden picture only at the moment that it is shown. */
export const drawnAhead = { willChange: 'transform, opacity' };

/** With `hidden`, a browser would scroll the view to reveal a focused control, and leave it shifted. */
export const clipped = { overflow: 'clip' };
