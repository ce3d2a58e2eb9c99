import type { FileStore } from './fileStore';

const objectUrls = new Map<string, string>();

/** The folder that holds `path`, in the browser's private file system, and the name within it. */
async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const parts = ['workspace', ...path.split('/')];
  let folder = await navigator.storage.getDirectory();
  for (const part of parts.slice(0, -1)) folder = await folder.getDirectoryHandle(part, { create });
  return [folder, parts.at(-1) ?? ''];
}

async function open(path: string): Promise<File> {
  const [folder, name] = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

function ignoreMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

function forgetUrls(removed: string): void {
  for (const [path, url] of objectUrls) {
    if (!`${path}/`.startsWith(`${removed}/`)) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(path);
  }
}

async function put(path: string, content: Blob): Promise<void> {
  const [folder, name] = await locate(path, true);
  const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
  await content.stream().pipeTo(stream);
  forgetUrls(path);
}

async function pathsUnder(folder: FileSystemDirectoryHandle, prefix: string): Promise<string[]> {
  const paths: string[] = [];
  for await (const [name, entry] of folder.entries()) {
    paths.push(
      ...(entry instanceof FileSystemDirectoryHandle
        ? await pathsUnder(entry, `${prefix}${name}/`)
        : [prefix + name]),
    );
  }
  return paths;
}

export const files: FileStore = {
  write: (path, bytes) => put(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
  copyFrom: async (uri, path) => put(path, await (await fetch(uri)).blob()),
  read: async (path) => new Uint8Array(await (await open(path)).arrayBuffer()),
  exists: async (path) => (await open(path).catch(ignoreMissing)) !== undefined,
  async uriOf(path) {
    const url = objectUrls.get(path) ?? URL.createObjectURL(await open(path));
    objectUrls.set(path, url);
    return url;
  },
  async remove(path) {
    forgetUrls(path);
    await locate(path)
      .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
      .catch(ignoreMissing);
  },
  list: async () => pathsUnder((await locate('', true))[0], ''),
};
