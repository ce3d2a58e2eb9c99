/** An error thrown outside rendering would close the app before the ink is saved. Returns a way to stop watching. */
export function watchFatalErrors(onFatal: (error: unknown) => void): () => void {
  const previous = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal && !__DEV__ ? onFatal(error) : previous(error, isFatal),
  );
  return () => ErrorUtils.setGlobalHandler(previous);
}
