import { File } from 'expo-file-system';

export function discardTemporary(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It lies in the cache folder, which the system empties in time.
  }
}
