export { capture } from './capture';
export { common } from './common';
export { notebook } from './notebook';
export { practice } from './practice';
export { problem } from './problem';
export { workspace } from './workspace';
export { plans } from './plans';
export { settings } from './settings';
