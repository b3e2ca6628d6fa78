import concurrently from 'concurrently';

import { API_PORT, buildExpoEnvironment, METRO_PORT } from './lib/environment';
import { exitWithError } from './lib/errors';
import { MOBILE_DIRECTORY, SERVER_DIRECTORY } from './lib/paths';
import { isPortOpen, waitForPort } from './lib/ports';
import { DEV_SETTINGS_ENVIRONMENT, findServerPython, runServerPython } from './lib/python';

async function checkPortsAreFree(): Promise<void> {
  for (const [variableName, port] of Object.entries({ API_PORT, METRO_PORT })) {
    if (await isPortOpen(port)) {
      exitWithError(`Port ${port} is in use. Stop its process or set ${variableName} in .env.`);
    }
  }
}

function prepareServer(): void {
  runServerPython(['manage.py', 'create_database']);
  runServerPython(['manage.py', 'migrate', '--no-input', '--verbosity', '0']);
  runServerPython(['-m', 'routing.cli.train']);
}

async function printAddressesWhenReady(): Promise<void> {
  await Promise.all([waitForPort(API_PORT), waitForPort(METRO_PORT)]);
  console.log(`
  Preview     http://localhost:${METRO_PORT}
  API         http://localhost:${API_PORT}
  Test login  any address at example.test (such as lan@example.test), code 000000
`);
}

async function startDev(): Promise<void> {
  await checkPortsAreFree();
  prepareServer();

  // The API listens on every interface so that a phone on the same network can reach it.
  const uvicornOptions = `--host 0.0.0.0 --port ${API_PORT} --reload`;
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `"${findServerPython()}" -m uvicorn config.asgi:application ${uvicornOptions}`,
        cwd: SERVER_DIRECTORY,
        env: { ...DEV_SETTINGS_ENVIRONMENT, PYTHONUNBUFFERED: '1' },
      },
      {
        name: 'app',
        command: `expo start dev --port ${METRO_PORT}`,
        cwd: MOBILE_DIRECTORY,
        env: buildExpoEnvironment(API_PORT),
      },
    ],
    { killOthersOn: ['success', 'failure'], prefix: 'name', prefixColors: ['auto'] }
  );
  void printAddressesWhenReady();
  // concurrently has already printed the exit code of each command.
  await result.catch(() => process.exit(1));
}

void startDev();
