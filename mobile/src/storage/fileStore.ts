/** Paths are relative, with `/` between parts: `sessions/<id>/…` or `sources/<id>/…`. */
export interface FileStore {
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies in what a picker returned. */
  copyFrom(uri: string, path: string): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  exists(path: string): Promise<boolean>;
  /** An address that an image or an upload can load. */
  uriOf(path: string): Promise<string>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The path of every file. */
  list(): Promise<string[]>;
}

export const sessionFolder = (sessionId: string): string => `sessions/${sessionId}`;
export const sourceFolder = (sourceId: string): string => `sources/${sourceId}`;

/** Whether a relative path stays within the folder that it starts from. */
export function staysInside(path: string): boolean {
  return (
    !/[\\\0]|^\w+:|%(2e|2f|5c)/i.test(path) &&
    path.split('/').every((part) => !['', '.', '..'].includes(part))
  );
}
