export { checkWorking, type LineCheck, type WorkingCheck } from './check/checkWorking';
export type { Working, WorkingLine } from './check/sections';
export { MATHS_LIMITS } from './limits';
