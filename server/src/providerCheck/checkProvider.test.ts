import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { ProviderMock } from '../../test/providerMock';
import { BUNDLE_DIR } from '../config/paths';
import { drawPage } from './drawPage';
import { TRIALS } from './trials';

let mock: ProviderMock;
beforeAll(async () => void (mock = await ProviderMock.start()));
beforeEach(() => void mock.reset());
afterAll(() => mock.close());

const run = (env = mock.env(), command = 'check-provider') =>
  promisify(execFile)(process.execPath, [join(BUNDLE_DIR, 'main.js'), command], { env }).then(
    (output) => ({ ...output, code: 0 }),
    (failure) => failure,
  );

const drawn = new Map(TRIALS.flatMap(({ pages }) => pages).map((lines) => [drawPage(lines).base64, lines]));

function goodModel({ kind, images, text }) {
  if (kind === 'reading')
    return { lines: drawn.get(images[0]).map((text, index) => ({ line: index + 1, text })) };
  if (text.includes('I think of a number'))
    return { feedback: 'Which comes first?', judgements: [{ line: 1, verdict: 'wrong_setup' }] };
  if (kind !== 'other') return undefined;
  const passages = JSON.parse(/^<passages>\n(.*)$/m.exec(text)[1]).flatMap((group) => group.passages);
  return {
    questions: passages.map(({ id, text }) => ({ passage: id, quote: text, prompt: `Explain idea ${id}.` })),
  };
}

it('passes a good model, with the time and tokens of each request', async () => {
  mock.answers(goodModel);
  const { code, stdout } = await run();
  expect(stdout).toMatch(/^Check step, with a slip +ok +3 of 3 +[\d.]+ +2 +\d{3,} +\d+$/m);
  expect(stdout).toContain('7 of 7 requests went well, and 14 of 14 lines were read exactly.');
  expect(code).toBe(0);
});

it('says what to change for a model that misreads and misjudges', async () => {
  mock.reads(['1', '1', '1'], ['1']);
  const { code, stdout } = await run();
  expect(stdout).toMatch(
    /wrong set-up +missed the error +0 of 3[^]+stronger TUTOR_MODEL[^]+stronger TUTOR_READING_MODEL/,
  );
  expect(code).toBe(1);
});

it.each([
  [401, 'Check TUTOR_API_KEY'],
  ['insufficient_quota', 'out of credit'],
] as const)('says what to change after %s', async (failure, remedy) => {
  mock.fails(failure);
  expect(await run()).toMatchObject({ code: 1, stdout: expect.stringContaining(remedy) });
});

it('names a missing setting, and an unknown command', async () => {
  expect(await run({})).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('TUTOR_PROVIDER: is required'),
  });
  expect(await run({}, 'check')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('check-provider'),
  });
});
