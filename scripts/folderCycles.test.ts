import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, posix } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { findFolderCycles } from './folderCycles';

/** Each import is "folder>folder". No two files import each other. */
function cyclesAmong(imports: string[]) {
  const root = mkdtempSync(join(tmpdir(), 'folders-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const [index, each] of imports.entries()) {
    const [from, to] = each.split('>').map((folder) => `src/${folder}`);
    for (const folder of [from, to]) mkdirSync(join(root, folder), { recursive: true });
    writeFileSync(join(root, to, 'leaf.ts'), 'export type Leaf = 1;');
    writeFileSync(
      join(root, from, `user${index}.ts`),
      `import type { Leaf } from './${posix.relative(from, to)}/leaf';`,
    );
  }
  return findFolderCycles(['src'], root);
}

it.each([
  ['two folders', ['a>b', 'b>a']],
  ['a ring of three', ['a>b', 'b>c', 'c>a']],
  ['a folder and its subfolder', ['a>a/x', 'a/x>a']],
  ['two folders, through different subfolders', ['a/x>b', 'b>a/y']],
])('finds %s that import each other', async (_name, imports) => {
  expect((await cyclesAmong(imports)).join()).toContain('src/a');
});

it('passes imports that run one way', async () => {
  expect(await cyclesAmong(['a>b', 'a/x>a', 'a/x>a/y', 'a/y>b', 'b>c'])).toEqual([]);
});
