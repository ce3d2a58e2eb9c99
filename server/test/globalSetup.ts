import { buildServerBundle } from '../../scripts/buildServer';

export default async function setup() {
  await buildServerBundle();
}
