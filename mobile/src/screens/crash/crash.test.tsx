import { fireEvent, screen } from '@testing-library/react-native';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Text } from 'react-native';
import { currentWorkspace } from '../../app/workspace/workspace';
import { freshWorkspace, renderInApp } from '../../testing/harness';
import { CrashBoundary } from './CrashBoundary';
import { reportCrash, startCrashReports } from './crashReports';
import { loadSentry } from './loadSentry';

const PRIVATE = ['3x + 4 = 19', 'My physics homework', 'lecture-notes.pdf', 'iVBORw0KGgo', '412.5'];

function Broken(): never {
  throw new Error('Broken');
}

it('shows a way back after a crash, and saves the ink', async () => {
  await freshWorkspace();
  const flush = jest.spyOn(currentWorkspace().notebooks, 'saveAll');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderInApp(<CrashBoundary>{(recovered) => (recovered ? <Text>Home</Text> : <Broken />)}</CrashBoundary>);
  await screen.findByText('Your ink is saved.');
  expect(flush).toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Back to Workspace' }));
  expect(screen.getByText('Home')).toBeTruthy();
});

it('does not start Sentry without a DSN', async () => {
  await startCrashReports(undefined);
  expect((await loadSentry()).getClient()).toBeUndefined();
});

it("sends a local receiver the error's place and none of the student's work", async () => {
  const received: string[] = [];
  const receiver = createServer(async (incoming, reply) => {
    received.push(Buffer.concat(await incoming.toArray()).toString());
    reply.end('{}');
  });
  await new Promise<void>((resolve) => receiver.listen(0, '127.0.0.1', resolve));
  // Under Jest the platform's fetch has no network behind it.
  globalThis.fetch = (url, init) =>
    new Promise((resolve) =>
      request(String(url), { method: 'POST', agent: false }, (reply) =>
        resolve({ status: reply.resume().statusCode, headers: new Map() } as never),
      ).end(init?.body),
    );
  // In development Sentry also asks Metro to look up each frame.
  jest.replaceProperty(globalThis as never as { __DEV__: boolean }, '__DEV__', false);
  await startCrashReports(`http://key@127.0.0.1:${(receiver.address() as AddressInfo).port}/1`);

  const sentry = await loadSentry();
  const work = PRIVATE.join(' ');
  sentry.addBreadcrumb({ message: work });
  sentry.captureMessage(work);
  const error = Object.assign(new TypeError(work, { cause: new Error(work) }), { ink: work });
  error.stack = `TypeError: ${work}\n    at ${work} (${PRIVATE[2]}:1:1)\n    at draw (address at index.android.bundle:1:2345)`;
  await reportCrash(error);
  await reportCrash({ title: work });
  await sentry.flush();
  await sentry.close();
  receiver.close();

  expect(received).toHaveLength(2);
  expect(received.join()).toMatch(/"type":"TypeError".*"colno":234\d/);
  for (const text of PRIVATE) expect(received.join()).not.toContain(text);
});
