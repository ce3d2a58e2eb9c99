export { findLines, type InkLine } from './findLines';
