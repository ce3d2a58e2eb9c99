import { readFileSync } from 'node:fs';
import { DEFAULT_ALLOWANCES, type Allowance, type Plan } from '@whiteboard/contract';
import { z } from 'zod';
import { StartError } from './StartError';

const creditsSchema = z.int32().min(0);
const planOverDefault = ({ checks, creations }: Allowance) =>
  z
    .strictObject({ checks: creditsSchema.default(checks), creations: creditsSchema.default(creations) })
    .prefault({});

const plansFileSchema = z.strictObject({
  free: planOverDefault(DEFAULT_ALLOWANCES.free),
  study: planOverDefault(DEFAULT_ALLOWANCES.study),
  pro: planOverDefault(DEFAULT_ALLOWANCES.pro),
});

function readJson(path: string): unknown {
  try {
    return JSON.parse(readFileSync(path, 'utf8').trim());
  } catch (error) {
    const fault = error instanceof SyntaxError ? 'is not valid JSON' : 'cannot be read';
    throw new StartError(`PLANS_FILE: ${path} ${fault}`);
  }
}

/** Whatever the file leaves out keeps its default. */
export function readAllowances(path: string | undefined): Record<Plan, Allowance> {
  if (path === undefined) return DEFAULT_ALLOWANCES;
  const plans = plansFileSchema.safeParse(readJson(path));
  if (!plans.success) throw new StartError(`PLANS_FILE: ${path}\n${z.prettifyError(plans.error)}`);
  return plans.data;
}
