import { cruise, type ICruiseResult, type IModule } from 'dependency-cruiser';

/** It only gathers a package's exports, so it stands above every folder of the package. */
const PACKAGE_ENTRY = /^packages\/[^/]+\/src\/index\.ts$/;

/**
 * dependency-cruiser's rule compares the folders that hold the two files. This also compares the folders where
 * their paths part, which finds a folder and its own subfolder, and `a/x` → `b` → `a/y`.
 */
function nestedCycles(modules: readonly IModule[]): string[] {
  const edges = new Map<string, string>();
  for (const { source, dependencies } of modules.filter((module) => !PACKAGE_ENTRY.test(module.source))) {
    for (const { resolved } of dependencies.filter(({ followable }) => followable)) {
      const [from, to] = [source.split('/').slice(0, -1), resolved.split('/').slice(0, -1)];
      let depth = 0;
      while (depth < from.length && from[depth] === to[depth]) depth++;
      const [a, b] = [from, to].map((parts) => parts.slice(0, depth + 1).join('/'));
      if (a !== b) edges.set(`${a}\n${b}`, `${source} → ${resolved}`);
    }
  }
  return [...edges].flatMap(([pair, example]) => {
    const [a = '', b = ''] = pair.split('\n');
    const back = edges.get(`${b}\n${a}`);
    return back && a < b ? `${a} ⇄ ${b}: ${example}, and ${back}` : [];
  });
}

/** Describes each set of folders that import each other. Type imports count; tests and stories do not. */
export async function findFolderCycles(folders: string[], baseDir: string): Promise<string[]> {
  const { output } = await cruise(
    folders,
    {
      baseDir,
      validate: true,
      tsPreCompilationDeps: true,
      exclude:
        'node_modules|/dist/|\\.(test|spec|stories)\\.tsx?$|^mobile/src/testing/|^server/test/|^bench/(out|peers)/',
      ruleSet: {
        forbidden: [
          { name: 'no-folder-cycle', severity: 'error', scope: 'folder', from: {}, to: { circular: true } },
        ],
      },
    },
    { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  );
  const { summary, modules } = output as ICruiseResult;
  const cycles = summary.violations.map(({ from, cycle = [] }) =>
    [from, ...cycle.map(({ name }) => name)].join(' → '),
  );
  return [...cycles, ...nestedCycles(modules)];
}
