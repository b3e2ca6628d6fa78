export * from './connectivity';
export * from './contexts';
export type * from './feature';
export type { Session } from './openSession';
export * from './outboxHooks';
export * from './preferences';
export * from './sessionManager';
export * from './user';
export * from './UserSettingsSync';
