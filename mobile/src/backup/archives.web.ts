import { Zip, ZipPassThrough } from 'fflate';
import { unzip } from 'unzipit';
import type { Archives } from './archiveTypes';

const DOWNLOAD_START_MS = 60_000;

function download(content: Blob, filename: string): void {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(content),
    download: filename,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export const archives: Archives = {
  clearScratch() {},
  create() {
    const parts: Blob[] = [];
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
    });
    return {
      // Stored as it is: ink and images are packed already, and deflating the rest would take most of the time.
      async add(path, bytes) {
        const entry = new ZipPassThrough(path);
        zip.add(entry);
        entry.push(bytes, true);
      },
      async share(filename) {
        zip.end();
        download(new Blob(parts, { type: 'application/zip' }), filename);
      },
    };
  },
  async open(uri) {
    // Unlike fflate's reader, this one reads in place, and does not stall on a damaged entry.
    const { entries } = await unzip(await (await fetch(uri)).blob());
    return {
      entries: Object.values(entries)
        .filter(({ isDirectory }) => !isDirectory)
        .map(({ name, size }) => ({ path: name, size })),
      unpack: async () => async (path) => new Uint8Array(await entries[path]!.arrayBuffer()),
    };
  },
};
