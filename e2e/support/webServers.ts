import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { buildExpoEnvironment } from '../../scripts/lib/environment';
import { CACHE_DIRECTORY, MOBILE_DIRECTORY, SERVER_DIRECTORY } from '../../scripts/lib/paths';
import { DEV_SETTINGS_ENVIRONMENT, findServerPython } from '../../scripts/lib/python';
import { PREVIEW_PORT, TEST_API_PORT } from './addresses';

const START_TIMEOUT_MS = 600_000;

/** The real API on a new database, and a static export of the preview. */
export function buildWebServers(): PlaywrightTestConfig['webServer'] {
  const python = `"${findServerPython()}"`;
  const apiScript = path.join(__dirname, 'serve_api.py');
  const exportDirectory = path.join(CACHE_DIRECTORY, 'preview');

  // An export inlines EXPO_PUBLIC_API_PORT, which is not part of Metro's cache key. Metro keeps
  // its cache in TMPDIR, so each port gets a directory of its own.
  const metroDirectory = path.join(CACHE_DIRECTORY, `metro-${TEST_API_PORT}`);
  mkdirSync(metroDirectory, { recursive: true });

  return [
    {
      name: 'api',
      command: `${python} -m routing.cli.train && ${python} "${apiScript}" ${TEST_API_PORT}`,
      cwd: SERVER_DIRECTORY,
      // Without REDIS_URL jobs run in this process, not in a worker on the development database.
      env: {
        ...DEV_SETTINGS_ENVIRONMENT,
        PYTHONPATH: SERVER_DIRECTORY,
        REDIS_URL: '',
        USE_LIVE_SOURCES: 'false',
      },
      port: TEST_API_PORT,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      timeout: START_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command: [
        `npx expo export --platform web --no-minify --output-dir "${exportDirectory}"`,
        `npx expo serve "${exportDirectory}" --port ${PREVIEW_PORT}`,
      ].join(' && '),
      cwd: path.join(MOBILE_DIRECTORY, 'dev'),
      env: { ...buildExpoEnvironment(TEST_API_PORT), TMPDIR: metroDirectory },
      port: PREVIEW_PORT,
      timeout: START_TIMEOUT_MS,
    },
  ];
}
