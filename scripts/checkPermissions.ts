// Fails when the native configuration asks for a permission that the app does not use.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { QUIET_EXPO, ROOT } from './shell';

interface Introspection {
  ios: { infoPlist: Record<string, unknown> };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

const output = execSync('npx expo config --type introspect --json', {
  cwd: join(ROOT, 'mobile'),
  env: { ...process.env, ...QUIET_EXPO },
  encoding: 'utf8',
});
const { ios, android }: Introspection = JSON.parse(output)._internal.modResults;

// The development client adds the local network prompt, and takes it out of release builds.
const prompts = Object.keys(ios.infoPlist).filter(
  (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
);
assert.deepEqual(prompts.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
for (const prompt of prompts)
  assert.match(String(ios.infoPlist[prompt]), /problem/, `${prompt} gives no reason`);

const requested = android.manifest.manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name']);
assert.deepEqual(requested.sort(), ['android.permission.INTERNET', 'android.permission.VIBRATE']);
console.log('The native configuration asks only for the permissions in use.');
