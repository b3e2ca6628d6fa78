import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { MOBILE_DIRECTORY } from '../lib/paths';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const mobileRequire = createRequire(path.join(MOBILE_DIRECTORY, 'package.json'));

/** Finds a package as Node does from apps/mobile, even if `exports` hides its package.json. */
export function resolvePackageFile(packageName: string, relativePath = ''): string {
  const packageDirectory = mobileRequire.resolve
    .paths(packageName)
    ?.map(directory => path.join(directory, packageName))
    .find(directory => existsSync(directory));
  if (!packageDirectory) {
    throw new Error(`Package ${packageName} is not installed. Run: npm ci`);
  }
  return path.join(packageDirectory, relativePath);
}

/** Runs `executable` in apps/mobile and returns its stdout; rejects on a non-zero exit status. */
export async function runCommand(executable: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, args, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    maxBuffer: Infinity,
  });
  return stdout;
}

export async function withTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>
): Promise<Result> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'xomnho-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { force: true, recursive: true });
  }
}
