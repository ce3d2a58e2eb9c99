import { sh } from '../../scripts/shell';

export default () => sh('npx tsx scripts/build.ts');
