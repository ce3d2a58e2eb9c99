export { findLines, type InkLine } from './findLines';
export type { LineKind } from './kinds';
