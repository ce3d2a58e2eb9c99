export { findingLines, findLines, type InkLine } from './findLines';
export type { LineKind } from './kinds';
