/** A browser's Back belongs to its history, and react-native-web logs an error for any listener. */
export function onHardwareBack(_take: () => boolean): () => void {
  return () => {};
}
