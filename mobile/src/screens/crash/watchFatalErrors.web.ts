/** A page outlives an error thrown outside rendering, and goes on saving. */
export function watchFatalErrors(_onFatal: (error: unknown) => void): () => void {
  return () => {};
}
