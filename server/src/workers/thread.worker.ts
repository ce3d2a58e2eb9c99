// The entry of every pool's threads. It loads the pool's own file, and says when a task starts to run.
import { parentPort, workerData } from 'node:worker_threads';

export interface NumberedTask {
  id: number;
  task: unknown;
}

async function load(file: string): Promise<(task: unknown) => unknown> {
  const { default: run, ready } = await import(file);
  await ready?.();
  return run;
}

const loading = load(workerData as string);
// Each task reports a failure to load.
loading.catch(() => {});

export default async function runTask({ id, task }: NumberedTask): Promise<unknown> {
  const run = await loading;
  parentPort?.postMessage(id);
  return run(task);
}
