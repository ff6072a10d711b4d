/** Without a layer of its own, a browser decodes a hidden picture only at the moment that it is shown. */
export const drawnAhead = { willChange: 'transform, opacity' };
