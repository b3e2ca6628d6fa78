import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/server');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
export const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache');
