import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { OpenAPI3 } from 'openapi-typescript';
import { parse } from 'yaml';

import { exitWithError } from '../lib/errors';
import { CACHE_DIRECTORY, REPOSITORY_DIRECTORY } from '../lib/paths';
import { runServerPython } from '../lib/python';
import { renderConstraints } from './constraints';
import { renderTypes } from './types';

const HEADER =
  '// Generated from apps/server/openapi.yaml by `npm run generate:api`. Do not edit.\n\n';

function renderOpenApi(): string {
  const outputFile = path.join(CACHE_DIRECTORY, 'openapi.yaml');
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runServerPython([
    'manage.py',
    'spectacular',
    '--file',
    outputFile,
    '--validate',
    '--fail-on-warn',
  ]);
  return readFileSync(outputFile, 'utf8');
}

async function renderFiles(): Promise<Record<string, string>> {
  const openApi = renderOpenApi();
  const document = parse(openApi) as OpenAPI3;
  return {
    'apps/server/openapi.yaml': openApi,
    'apps/mobile/src/api/constraints.ts': HEADER + renderConstraints(document),
    'apps/mobile/src/api/schema.ts': HEADER + (await renderTypes(document)),
  };
}

/** Writes the stale generated files or, with `--check`, fails on the first one. */
async function generateApi(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const [relativePath, content] of Object.entries(await renderFiles())) {
    const file = path.join(REPOSITORY_DIRECTORY, relativePath);
    if (existsSync(file) && readFileSync(file, 'utf8') === content) {
      continue;
    }
    if (options.check) {
      exitWithError(`${relativePath} is stale. Run: npm run generate:api`);
    }
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
    console.log(`Wrote ${relativePath}`);
  }
}

void generateApi();
