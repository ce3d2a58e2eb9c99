import { findFolderCycles } from './folderCycles';
import { ROOT } from './shell';

const SOURCE = ['mobile/src', 'packages', 'server/src', 'bench', 'e2e', 'scripts'];

const asked = process.argv.slice(2);
const cycles = await findFolderCycles(asked.length > 0 ? asked : SOURCE, ROOT);
if (cycles.length > 0) {
  console.error(['These folders import each other. See docs/architecture.md.', ...cycles].join('\n'));
  process.exit(1);
}
