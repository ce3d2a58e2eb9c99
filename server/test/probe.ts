import { randomUUID } from 'node:crypto';
import { idSchema, type CreditKind } from '@whiteboard/contract';
import { z } from 'zod';
import { charge, type Outcome } from '../src/allowance/charge';
import { STUDENT_ROUTES } from '../src/server';
import type { Routes } from '../src/services';
import type { CallOptions, TestStudent } from './client';

type Work = (signal: AbortSignal) => Promise<Outcome<object>>;

/** Adds a charged route whose work each test supplies, to try the core without any tutor. */
export function createProbe() {
  const works = new Map<string, Work>();
  const route: Routes = async (app, { services }) => {
    const body = z.object({ id: idSchema, kind: z.enum(['checks', 'creations']), work: z.string() });
    app.post('/probe', { schema: { body } }, ({ body: { id, kind, work } }, reply) =>
      charge(services, reply, { id, kind, work: works.get(work)! }),
    );
  };

  function spend(
    student: TestStudent,
    options: CallOptions & { id?: string; kind?: CreditKind; work?: Work } = {},
  ) {
    const {
      id = randomUUID(),
      kind = 'checks',
      work = async () => ({ reply: { text: randomUUID() } }),
    } = options;
    const name = randomUUID();
    works.set(name, work);
    return student.post('/probe', { id, kind, work: name }, options);
  }
  return { routes: [...STUDENT_ROUTES, route], spend };
}

/** Work that waits to be let go, and pays no attention to its signal. */
export function heldWork() {
  let onStart!: (signal: AbortSignal) => void;
  let finish!: (outcome: Outcome<object>) => void;
  const started = new Promise<AbortSignal>((resolve) => (onStart = resolve));
  const outcome = new Promise<Outcome<object>>((resolve) => (finish = resolve));
  const work: Work = (signal) => {
    onStart(signal);
    return outcome;
  };
  return { work, started, finish };
}

export const PATIENTLY = { timeout: 40_000, interval: 50 };

export const countStatuses = (answers: { status: number }[]) =>
  answers.reduce<Record<number, number>>(
    (counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }),
    {},
  );
