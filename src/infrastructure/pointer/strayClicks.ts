/** On a phone a touch stays with the view where it began, so nothing else can take it. */
export function ignoreStrayClicks(): void {}
