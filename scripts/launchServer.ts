import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from './shell';

export interface RunningServer {
  url: string;
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** A command that starts the server, such as npx. */
interface Launcher {
  command: string;
  args: string[];
  cwd?: string;
}

const CHECKOUT: Launcher = { command: process.execPath, args: [join(ROOT, 'server/dist/main.js')] };

/** Starts the built server on a free port with a throwaway database, and none of the caller's own settings. */
export async function launchServer(
  settings: Record<string, string> = {},
  launcher?: Launcher,
): Promise<RunningServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'whiteboard-server-'));
  const { command, args, cwd } = launcher ?? CHECKOUT;
  const child = spawn(command, args, {
    cwd,
    // A launcher's children are stopped with it, as a process group.
    detached: launcher !== undefined,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, ...settings },
  });
  const exited = once(child, 'exit').then(() => rmSync(dataDir, { recursive: true, force: true }));
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    let address: string | undefined;
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        address ??= /http:\/\/localhost:\d+/.exec(output)?.[0];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });
  return {
    url,
    pid: child.pid ?? 0,
    output: () => output,
    stop(signal = 'SIGKILL') {
      if (launcher && child.pid) process.kill(-child.pid, signal);
      else child.kill(signal);
      return exited;
    },
  };
}
