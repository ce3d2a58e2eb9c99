export { capture } from './capture';
export { common } from './common';
export { problem } from './problem';
export { workspace } from './workspace';
