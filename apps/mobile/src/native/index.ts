export type * from './database';
export type * from './dateTimePicker';
export type * from './networkMonitor';
export * from './services';
export type * from './tokenStore';
