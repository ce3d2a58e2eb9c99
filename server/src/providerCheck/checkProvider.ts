import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from '../config/settings';
import { StartError } from '../config/StartError';
import { askerOf, createProvider, type ModelOutcome, type Provider } from '../provider';
import { MathsPool } from '../workers/MathsPool';
import { REMEDIES, remedyFor } from './remedies';
import { runQuestionTrial, runTutorTrial, type Model, type TrialResult } from './runTrials';
import { TRIALS } from './trials';

/** Below this share of neat lines read exactly, most real pages would raise a question. */
const GOOD_READING = 0.9;
const COLUMN_WIDTHS = [26, 26, 12, 9, 7, 11];

interface Measured extends TrialResult {
  seconds: number;
  outcomes: ModelOutcome<unknown>[];
  remedy?: string;
}

const row = (...cells: (string | number)[]): string =>
  cells.map((cell, index) => String(cell).padEnd(COLUMN_WIDTHS[index] ?? 0)).join('');

async function measure(
  provider: Provider,
  { deadlineMs }: Settings,
  log: FastifyBaseLogger,
  trial: (model: Model) => Promise<TrialResult>,
): Promise<Measured> {
  const outcomes: Measured['outcomes'] = [];
  const watched: Provider = {
    ask: (call) => provider.ask(call).then((outcome) => (outcomes.push(outcome), outcome)),
  };
  const signal = AbortSignal.timeout(deadlineMs);
  const started = performance.now();
  const result = await trial({ ask: askerOf(watched, log), signal }).then(
    (done) => ({ ...done, remedy: done.fault && REMEDIES.weak }),
    (error: unknown) => {
      const failure = outcomes.find((outcome) => outcome.kind === 'failed');
      if (failure)
        return { fault: `failed: ${failure.cause} ${failure.status ?? ''}`, remedy: remedyFor(failure) };
      if (signal.aborted) return { fault: 'timed out', remedy: REMEDIES.slow };
      throw error;
    },
  );
  return { ...result, outcomes, seconds: (performance.now() - started) / 1000 };
}

function rowOf(name: string, { fault = 'ok', linesRead, linesDrawn, seconds, outcomes }: Measured): string {
  const tokens = (kind: 'input' | 'output'): number | string =>
    outcomes.some((outcome) => outcome.tokens)
      ? outcomes.reduce((sum, outcome) => sum + (outcome.tokens?.[kind] ?? 0), 0)
      : '?';
  const lines = linesDrawn ? `${linesRead} of ${linesDrawn}` : '';
  return row(name, fault, lines, seconds.toFixed(1), outcomes.length, tokens('input'), tokens('output'));
}

/** Sends pages of our own through every mode and a question set, and prints how it went. True if all went well. */
export async function checkProvider(
  settings: Settings,
  log: FastifyBaseLogger,
  print: (line: string) => void,
): Promise<boolean> {
  if (!settings.provider) throw new StartError('TUTOR_PROVIDER: is required to check a provider');
  const provider = createProvider(settings.provider);
  const maths = new MathsPool(log);
  const trials: [string, (model: Model) => Promise<TrialResult>][] = [
    ...TRIALS.map((trial): (typeof trials)[number] => [
      trial.name,
      (model) => runTutorTrial(trial, maths, model),
    ]),
    ['Question set', (model) => runQuestionTrial(maths, model)],
  ];
  print(`Checking ${settings.provider.name}, ${settings.provider.model}\n`);
  print(row('Request', 'Result', 'Lines read', 'Seconds', 'Calls', 'Tokens in', 'Tokens out'));
  const results: Measured[] = [];
  try {
    for (const [name, trial] of trials) {
      const result = await measure(provider, settings, log, trial);
      results.push(result);
      print(rowOf(name, result));
    }
  } finally {
    await maths.close();
  }

  const total = (field: 'linesRead' | 'linesDrawn'): number =>
    results.reduce((sum, result) => sum + (result[field] ?? 0), 0);
  const remedies = new Set(results.flatMap(({ remedy }) => remedy ?? []));
  if (total('linesRead') < GOOD_READING * total('linesDrawn')) remedies.add(REMEDIES.misread);
  const passed = results.filter(({ fault }) => !fault).length;
  print(
    `\n${passed} of ${results.length} requests went well, and ${total('linesRead')} of ${total('linesDrawn')} lines were read exactly.`,
  );
  for (const remedy of remedies) print(`- ${remedy}`);
  return remedies.size === 0;
}
