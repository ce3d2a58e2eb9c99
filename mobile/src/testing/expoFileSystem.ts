// The part of expo-file-system that the app uses, over a real temporary folder.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Part = string | { uri: string };

export const diskPath = (part: Part) => (typeof part === 'string' ? part : part.uri).replace('file://', '');
export const deviceFolder = path.join(
  tmpdir(),
  `whiteboard-device-${process.pid}-${Math.random().toString(36).slice(2)}`,
);

class Entry {
  readonly uri: string;
  constructor(...parts: Part[]) {
    this.uri = `file://${path.join(...parts.map(diskPath))}`;
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(diskPath(this));
  }
  get parentDirectory(): Directory {
    return new Directory(path.dirname(diskPath(this)));
  }
  delete() {
    fs.rmSync(diskPath(this), { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder exists');
    if (!this.exists) fs.mkdirSync(diskPath(this), { recursive: intermediates });
  }
  list() {
    return Array.from(fs.readdirSync(diskPath(this), { withFileTypes: true }), (entry) =>
      entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name),
    );
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(diskPath(this)).size : 0;
  }
  write(content: string | Uint8Array) {
    fs.writeFileSync(diskPath(this), content);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(diskPath(this)));
  }
  async copy(target: File, { overwrite = false } = {}) {
    fs.copyFileSync(diskPath(this), diskPath(target), overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
}

function systemFolder(name: string) {
  const folder = new Directory(deviceFolder, name);
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

export const Paths = {
  get document() {
    return systemFolder('document');
  },
  get cache() {
    return systemFolder('cache');
  },
  info(uri: string) {
    const stats = fs.statSync(diskPath(uri), { throwIfNoEntry: false });
    return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
  },
};
