import path from 'node:path';

import { REPOSITORY_DIRECTORY, SERVER_DIRECTORY } from './lib/paths';
import { runServerPython } from './lib/python';

// npm runs scripts in the repository root. INIT_CWD is the caller's directory, against which
// relative file arguments must resolve. -P keeps that directory off the module search path.
runServerPython(['-P', ...process.argv.slice(2)], {
  cwd: process.env.INIT_CWD,
  env: { PYTHONPATH: [SERVER_DIRECTORY, REPOSITORY_DIRECTORY].join(path.delimiter) },
});
