export * from './client';
export * from './constraints';
export * from './credentials';
export * from './errorMessage';
export * from './errors';
export * from './fetchAllPages';
export * from './ignoreNotFound';
export * from './readResponse';
export type * from './types';
