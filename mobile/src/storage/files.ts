import { Directory, File, Paths } from 'expo-file-system';
import { staysInside, type FileStore } from './fileStore';

const root = (): Directory => new Directory(Paths.document, 'workspace');

/** Paths are built from stored ids, and a restored backup can bring any. */
function fileAt(path: string): File {
  if (!staysInside(path)) throw new Error('The path leads outside the workspace');
  return new File(root(), path);
}

function fileToWrite(path: string): File {
  const file = fileAt(path);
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
  read: async (path) => fileAt(path).bytes(),
  exists: async (path) => fileAt(path).exists,
  uriOf: async (path) => fileAt(path).uri,
  async remove(path) {
    const file = fileAt(path);
    const { exists, isDirectory } = Paths.info(file.uri);
    if (exists) (isDirectory ? new Directory(root(), path) : file).delete();
  },
  list: async () => (root().exists ? pathsUnder(root(), '') : []),
};
