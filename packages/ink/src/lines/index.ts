export { findLines, type InkLine, type LineKind } from './findLines';
