import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { ROOT, sh } from './shell';

const address =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
if (!address) throw new Error('This computer has no network address that a phone could reach. Set HOST.');
process.env.HOST = address;

// Skia's install script puts its native libraries where a development build looks for them.
await sh('npm rebuild @shopify/react-native-skia');
await import('./start');
await sh(`npx expo start ${process.argv.includes('--go') ? '--go' : '--dev-client'}`, {
  cwd: join(ROOT, 'mobile'),
  env: { EXPO_PUBLIC_API_URL: `http://${address}:${process.env.PORT ?? 8787}`, EXPO_NO_TELEMETRY: '1' },
});
process.kill(process.pid, 'SIGTERM');
