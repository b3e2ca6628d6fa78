import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { exitWithError } from './errors';
import { SERVER_DIRECTORY } from './paths';

export const DEV_SETTINGS_ENVIRONMENT = { DJANGO_SETTINGS_MODULE: 'dev.settings' };

/** Returns the interpreter of the virtual environment that holds the server's packages. */
export function findServerPython(): string {
  const inProjectPython = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (existsSync(inProjectPython)) {
    return inProjectPython;
  }
  // Poetry creates no .venv when another virtual environment is active during the install.
  const { status, stdout } = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (status !== 0 || !existsSync(stdout.trim())) {
    exitWithError("The server's packages are not installed. Run: poetry -C apps/server install");
  }
  return stdout.trim();
}

/** Runs the server's Python with the dev settings; on failure, exits with the same status. */
export function runServerPython(args: string[], options: SpawnSyncOptions = {}): void {
  const { status, error } = spawnSync(findServerPython(), args, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...DEV_SETTINGS_ENVIRONMENT, ...options.env },
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
