/** The listener may finish its work before the error ends the app. */
export function onUncaughtError(listener: (error: unknown) => Promise<unknown>): void {
  const standard = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, fatal) =>
    listener(error).finally(() => standard(error, fatal)),
  );
}
