export interface ArchiveWriter {
  add(path: string, bytes: Uint8Array): Promise<void>;
  /** Finishes the zip and hands it to the user. */
  share(filename: string): Promise<void>;
}

export interface ArchiveReader {
  entries: { path: string; size: number }[];
  /** Unpacks these entries, and returns a way to read each. */
  unpack(paths: string[]): Promise<(path: string) => Promise<Uint8Array>>;
}

export interface Archives {
  create(): ArchiveWriter;
  open(uri: string): Promise<ArchiveReader>;
  /** Removes the working copies that earlier calls left. */
  clearScratch(): void;
}
