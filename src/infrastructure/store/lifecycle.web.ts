const LOCK = 'library';

let claim: Promise<void> | undefined;

/** Holds a lock for as long as the tab lives. A second tab waits, and takes over when the first closes. */
export function becomeSoleWriter(onWaiting: () => void): Promise<void> {
  return (claim ??= new Promise((resolve, reject) => {
    const hold = () => new Promise<never>(() => resolve());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        onWaiting();
        return navigator.locks.request(LOCK, hold);
      })
      .catch(reject);
  }));
}

export function onLeaving(listener: () => void) {
  window.addEventListener('pagehide', listener);
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) listener();
  });
}
