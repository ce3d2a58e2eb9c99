import { unzipSync, Zip, ZipPassThrough } from 'fflate';
import type { ArchiveReader, Archives } from './archiveTypes';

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
      // Stored as it is: ink and images are packed already, and deflating the rest would treble the wait.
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
    const zip = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    const entries: ArchiveReader['entries'] = [];
    unzipSync(zip, {
      filter({ name, originalSize }) {
        if (!name.endsWith('/')) entries.push({ path: name, size: originalSize });
        return false;
      },
    });
    return {
      entries,
      async unpack(paths) {
        const wanted = new Set(paths);
        const contents = unzipSync(zip, { filter: ({ name }) => wanted.has(name) });
        return async (path) => contents[path] ?? Promise.reject(new Error('No such entry'));
      },
    };
  },
};
