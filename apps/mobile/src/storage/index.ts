export * from './migrations';
export * from './observable';
export * from './outbox';
export type * from './outboxItem';
export * from './outboxTable';
export * from './queryPersistence';
export * from './valueStore';
