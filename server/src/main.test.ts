import { expect, it, onTestFinished } from 'vitest';
import { launchServer } from '../../scripts/launchServer';
import { apiClient, signIn } from '../test/client';
import { scratchFolder } from '../test/scratch';

const DATA_DIR = `${scratchFolder()}/not/made/yet`;

async function launch(settings: Record<string, string>) {
  const server = await launchServer(settings);
  onTestFinished(() => server.stop());
  return server;
}

it('stops with the name of a wrong setting', async () => {
  await expect(launchServer({ NODE_ENV: 'production' })).rejects.toThrow(
    /TOKEN_SECRET: is required in production/,
  );
});

it('keeps its folder to itself, and its data and secret through a kill', { timeout: 120_000 }, async () => {
  const first = await launch({ DATA_DIR });
  const { accessToken } = await signIn(first.url);
  await Promise.all([
    expect(launch({ DATA_DIR })).rejects.toThrow(/DATA_DIR: .* is in use by another server/),
    expect(launch({ PORT: new URL(first.url).port })).rejects.toThrow(/PORT: \d+ is in use/),
  ]);
  await first.stop('SIGKILL');
  const second = await launch({ DATA_DIR });
  expect((await apiClient(second.url, accessToken).get('/entitlement')).status).toBe(200);
  await second.stop('SIGTERM');
});
