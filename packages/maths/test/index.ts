import { CHAINS } from './chains';
import { COURSEWORK } from './coursework';
import { FURTHER_CHAINS } from './furtherChains';
import { HABITS } from './habits';
import { TRAPS } from './traps';

export const ALL_CHAINS: Record<string, string> = {
  ...CHAINS,
  ...FURTHER_CHAINS,
  ...TRAPS,
  ...HABITS,
  ...COURSEWORK,
};
