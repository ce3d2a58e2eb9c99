export { askerOf } from './askerOf';
export { createProvider } from './provider';
export type * from './types';
