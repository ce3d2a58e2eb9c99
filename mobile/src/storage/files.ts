import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './fileStore';

const root = (): Directory => new Directory(Paths.document, 'workspace');

function fileToWrite(path: string): File {
  const file = new File(root(), path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function pathsUnder(folder: Directory, prefix: string): string[] {
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? pathsUnder(entry, `${prefix}${entry.name}/`) : prefix + entry.name,
    );
}

export const files: FileStore = {
  write: async (path, bytes) => fileToWrite(path).write(bytes),
  copyFrom: async (uri, path) => new File(uri).copy(fileToWrite(path), { overwrite: true }),
  read: async (path) => new File(root(), path).bytes(),
  exists: async (path) => new File(root(), path).exists,
  uriOf: async (path) => new File(root(), path).uri,
  async remove(path) {
    const file = new File(root(), path);
    const { exists, isDirectory } = Paths.info(file.uri);
    if (exists) (isDirectory ? new Directory(root(), path) : file).delete();
  },
  list: async () => (root().exists ? pathsUnder(root(), '') : []),
};
