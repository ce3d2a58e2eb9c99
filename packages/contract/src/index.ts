export * from './accounts';
export * from './common';
export * from './errors';
export * from './limits';
export * from './plans';
export * from './practice';
export * from './recipient';
export * from './tutor';
