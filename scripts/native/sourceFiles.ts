import { readdirSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from '../lib/paths';

export const IOS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios');
export const IOS_SOURCE_DIRECTORY = path.join(IOS_DIRECTORY, 'XomNho');
export const ANDROID_SOURCE_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android/app/src');

/** Returns the absolute path of every file and directory below `directory`. */
export function listPaths(directory: string): string[] {
  return readdirSync(directory, { encoding: 'utf8', recursive: true }).map(relativePath =>
    path.join(directory, relativePath)
  );
}
