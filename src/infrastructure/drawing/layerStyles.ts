/** A style for a view that is about to be shown. A phone decodes its images on mount, and needs none. */
export const drawnAhead = {};

export const clipped = { overflow: 'hidden' } as const;
