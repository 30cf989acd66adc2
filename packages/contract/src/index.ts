export * from './account';
export * from './auth';
export * from './errors';
export * from './feedback';
export * from './paths';
export * from './records';
export * from './settings';
export * from './sync';
