import { existsSync } from 'node:fs';
import path from 'node:path';

import { exitWithError } from './errors';
import { REPOSITORY_DIRECTORY } from './paths';

const MAX_PORT = 65535;

// Variables that are already set take precedence over the file.
const environmentFile = path.join(REPOSITORY_DIRECTORY, '.env');
if (existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  if (!value) {
    return defaultPort;
  }
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    exitWithError(`${variableName} must be an integer from 1 to ${MAX_PORT}, got "${value}".`);
  }
  return port;
}

export const API_PORT = readPort('API_PORT', 8000);
export const METRO_PORT = readPort('METRO_PORT', 8081);

/** Variables for Expo CLI. The dev entries call the API on `apiPort` of Metro's host. */
export function buildExpoEnvironment(apiPort: number): Record<string, string> {
  return {
    EXPO_PUBLIC_API_PORT: String(apiPort),
    // The project uses no Expo account or hosted service.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Without this, start-up downloads the React Native DevTools desktop application.
    EXPO_UNSTABLE_HEADLESS: '1',
  };
}
