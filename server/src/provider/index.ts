export { answerOf } from './answerOf';
export { asData } from './asData';
export { createProvider } from './provider';
export type * from './types';
