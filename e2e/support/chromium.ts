import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

import { exitWithError } from '../../scripts/lib/errors';

// The headless shell, where it is installed, needs less CPU than the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name))
      );
  return (
    candidates.find(existsSync) ??
    exitWithError('Chromium was not found. Add it to PATH or set CHROMIUM_PATH to its executable.')
  );
}

export function buildLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      // Phones do not hint text, and hinting changes its width.
      '--font-render-hinting=none',
    ],
  };
}
