// npm run train -- PATH [--seed N] [--share N]: makes the handwriting reader's weights again. See docs/handwriting.md.
import { fork, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import * as training from '@whiteboard/handwriting/training';
import { buildSync } from 'esbuild';
import pLimit from 'p-limit';
import { ROOT } from '../shell';
import { RECIPE, LINES_PER_FILE, type Network } from './recipe';
import { readSymbols } from './symbols';

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: {
    seed: { type: 'string', default: '1' },
    share: { type: 'string', default: '1' },
    out: { type: 'string', default: join(ROOT, 'packages/handwriting/weights') },
  },
});
const [seed, share] = [Number(values.seed), Number(values.share)];
const given = positionals[0] && resolve(process.env.INIT_CWD ?? '.', positionals[0]);
const symbols =
  given && ['handwriting/symbols', 'symbols', '.'].map((folder) => join(given, folder)).find(existsSync);
if (!symbols || readSymbols(symbols).length === 0 || !Number.isInteger(seed) || !(share > 0)) {
  console.error('Usage: npm run train -- PATH [--seed N] [--share N] [--out FOLDER]');
  console.error('PATH is a folder of .jsonl.gz files of symbols, or holds one named "symbols".');
  process.exit(2);
}

const python = process.env.PYTHON ?? 'python3';
const work = mkdtempSync(join(tmpdir(), 'handwriting-'));
const weightsOf = (network: Network): string => join(work, `${network}.json`);
const composer = join(work, 'writeExamples.mjs');
const inTurn = pLimit(Math.ceil(availableParallelism() / 2));

async function succeeded(child: ChildProcess, failure: string): Promise<void> {
  const [code] = (await once(child, 'exit').catch(() => [1])) as [number | null];
  if (code !== 0) throw new Error(failure);
}

/** Files are of a fixed size with a seed each, so the number of cores makes no difference to the examples. */
function writeExamples(network: Network): Promise<string[]> {
  console.log(`${network}: composing`);
  const lines = Math.ceil(RECIPE[network].lines * share);
  const first = 1000 * (3 * seed + Object.keys(RECIPE).indexOf(network));
  const files = Array.from({ length: Math.ceil(lines / LINES_PER_FILE) }, (_, file) =>
    inTurn(async () => {
      const out = join(work, `${network}-${file}.bin`);
      const count = Math.min(LINES_PER_FILE, lines - file * LINES_PER_FILE);
      const args = [network, symbols!, String(first + file), String(count), out, weightsOf('grouping')];
      await succeeded(fork(composer, args, { execArgv: ['--max-semi-space-size=64'] }), 'Composing failed.');
      return out;
    }),
  );
  return Promise.all(files);
}

async function fit(network: Network, examples: string[]): Promise<void> {
  const job = {
    ...RECIPE[network],
    network,
    seed,
    examples,
    out: weightsOf(network),
    shapeWeights: weightsOf('shapes'),

    labels: training.LABELS.length,
    one: training.FEATURE_ONE,
    groupFeatures: training.GROUP_FEATURES,
    shapeFeatures: training.SHAPE_FEATURES,
    placeFeatures: training.PLACE_FEATURES,
    pairFeatures: training.PAIR_FEATURES,
  };
  const args = [join(ROOT, 'scripts/train/fit.py'), JSON.stringify(job)];
  await succeeded(spawn(python, args, { stdio: 'inherit' }), `Fitting the ${network} network failed.`);
}

try {
  await succeeded(
    spawn(python, ['-c', 'import torch, numpy']),
    `Training needs PyTorch 2.4 or later and NumPy, which "${python}" lacks. PYTHON names another Python.`,
  );
  // Bundled, since code that runs through tsx is slower.
  buildSync({
    entryPoints: [join(ROOT, 'scripts/train/writeExamples.ts')],
    outfile: composer,
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  const train = async (network: Network): Promise<void> => fit(network, await writeExamples(network));
  const [, layoutExamples] = await Promise.all([
    train('shapes'),
    train('grouping').then(() => writeExamples('layout')),
  ]);
  await fit('layout', layoutExamples);
  // Only now, since the three belong together.
  for (const network of Object.keys(RECIPE) as Network[]) {
    copyFileSync(weightsOf(network), join(values.out, `${network}.json`));
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  rmSync(work, { recursive: true });
}
