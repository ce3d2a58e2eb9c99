import { expect, it, onTestFinished } from 'vitest';
import { scratchFolder } from '../../test/scratch';
import { WorkerPool, type PoolOptions } from './WorkerPool';

const folder = scratchFolder({
  'package.json': '{"type": "module"}',
  'sample.worker.js': `
    import { setTimeout as sleep } from 'node:timers/promises';
    import { threadId } from 'node:worker_threads';
    export function ready() {}
    export default async function (task) {
      if (task === 'spin') for (;;);
      if (task === 'hoard') for (const kept = []; ; ) kept.push(new Array(1e5).fill(1.5));
      if (task === 'throw') throw new Error('thrown');
      if (task === 'id') return threadId;
      if (task === 'exit') process.exit(1);
      return task === 'env' ? Object.keys(process.env) : sleep(task, task);
    }`,
  'slow.worker.js': `
    export const ready = () => new Promise((resolve) => setTimeout(resolve, 1500));
    export default (task) => task;`,
});

function openPool(options: Partial<PoolOptions> = {}) {
  const pool = new WorkerPool<string | number, unknown>({
    name: 'sample',
    folder,
    threads: 1,
    timeLimitMs: 30_000,
    memoryMb: 32,
    ...options,
  });
  onTestFinished(() => pool.close());
  return pool;
}

it('ends a task that spins, and serves the one behind it', async () => {
  const pool = openPool({ timeLimitMs: 1000 });
  const [spinning, behind] = [pool.run('spin'), pool.run(1)];
  await expect(spinning).rejects.toMatchObject({ limit: 'time' });
  expect(await behind).toBe(1);
});

it.each([
  ['hoard', { limit: 'memory' }],
  ['throw', { message: 'thrown' }],
  ['exit', { message: expect.stringContaining('exited') }],
])('recovers from a task that does "%s"', async (task, error) => {
  const pool = openPool();
  await expect(pool.run(task)).rejects.toMatchObject(error);
  expect(await pool.run(1)).toBe(1);
});

it('keeps the thread of a task that throws', async () => {
  const pool = openPool();
  const thread = await pool.run('id');
  await expect(pool.run('throw')).rejects.toThrow('thrown');
  expect(await pool.run('id')).toBe(thread);
});

it('leaves start-up and queueing off the clock', async () => {
  const pool = openPool({ name: 'slow', timeLimitMs: 1000 });
  expect(await Promise.all([pool.run(1), pool.run(2)])).toEqual([1, 2]);
});

it('lets other threads work beside a stuck one', async () => {
  const pool = openPool({ threads: 2 });
  const stop = new AbortController();
  const stuck = pool.run('spin', stop.signal);
  expect(await pool.run(1)).toBe(1);
  stop.abort(new Error('stopped'));
  await expect(stuck).rejects.toThrow('stopped');
});

it('drops a cancelled task from the queue, and refuses when the queue is full', async () => {
  const pool = openPool({ maxWaiting: 1 });
  const stop = new AbortController();
  const [running, queued] = [pool.run(50), pool.run('spin', stop.signal)];
  await expect(pool.run(1)).rejects.toMatchObject({ code: 'unavailable' });
  stop.abort(new Error('stopped'));
  await expect(queued).rejects.toThrow('stopped');
  expect(await Promise.all([running, pool.run(2)])).toEqual([50, 2]);
});

it("hides the server's secrets from its threads", async () => {
  expect(await openPool().run('env')).toEqual([]);
});

it('fails each task when the worker is missing', async () => {
  const pool = openPool({ name: 'missing' });
  for (const task of [1, 2]) await expect(pool.run(task)).rejects.toThrow(/missing\.worker\.js/);
});
