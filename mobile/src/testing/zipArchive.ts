// react-native-zip-archive's calls, over fflate and the real files of the device folder.
import { unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import path from 'node:path';

export const BEST_SPEED = 1;

const bytesOf = (file: string) => new Uint8Array(fs.readFileSync(file));

export async function zip(folder: string, target: string) {
  const names = (fs.readdirSync(folder, { recursive: true }) as string[]).filter((name) =>
    fs.statSync(path.join(folder, name)).isFile(),
  );
  const contents = Object.fromEntries(names.map((name) => [name, bytesOf(path.join(folder, name))]));
  // Not deflated, since fflate takes minutes over some damaged streams.
  fs.writeFileSync(target, zipSync(contents, { level: 0 }));
  return target;
}

export async function listContents(source: string) {
  return Object.entries(unzipSync(bytesOf(source))).map(([name, bytes]) => ({
    path: name,
    size: bytes.length,
    isDirectory: name.endsWith('/'),
  }));
}

export async function unzip(source: string, folder: string, { entries }: { entries: string[] }) {
  const contents = unzipSync(bytesOf(source));
  for (const name of entries) {
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    fs.writeFileSync(path.join(folder, name), contents[name]);
  }
  return folder;
}
