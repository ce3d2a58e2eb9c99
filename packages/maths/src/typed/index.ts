export { searchWordsOf } from './searchWords';
export type { Segment } from './segment';
export { splitText } from './splitText';
export { toLatex } from '../syntax/parse';
export { suggestSubject, suggestTitle, toPlainText } from './suggest';
export { toReadable } from './toReadable';
