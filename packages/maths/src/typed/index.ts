export { searchWordsOf } from './searchWords';
export type { Segment } from './segment';
export { splitText } from './splitText';
export { readingsOf, toLatex } from './toLatex';
export { suggestSubject, suggestTitle, toPlainText } from './suggest';
export { toReadable } from './toReadable';
