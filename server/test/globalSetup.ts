import { buildServerBundle } from '../../scripts/buildServer';
import { prepareDump } from './databases';

export default async function setup() {
  await Promise.all([buildServerBundle(), prepareDump()]);
}
