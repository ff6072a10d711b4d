export function onUncaughtError(listener: (error: unknown) => Promise<unknown>): void {
  window.addEventListener('error', ({ error }) => listener(error));
  window.addEventListener('unhandledrejection', ({ reason }) => listener(reason));
}
