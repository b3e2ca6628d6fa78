import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { exitWithError } from '../lib/errors';
import { MOBILE_DIRECTORY } from '../lib/paths';
import {
  type Platform,
  PLATFORMS,
  resolvePackageFile,
  runCommand,
  withTemporaryDirectory,
} from './commands';

const MAX_BYTECODE_BYTES = 5_000_000;
// Source maps list each module by its path from the repository root, with a leading slash.
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(apps|packages)\/[^/]+\/(dev|test)\//,
  /\/node_modules\/(sql\.js|react-native-web)\//,
];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

/** Bundles as Gradle and Xcode do, and returns the paths of the bundled modules. */
async function buildBundle(platform: Platform, bundleFile: string): Promise<string[]> {
  const sourceMapFile = `${bundleFile}.map`;
  await runCommand(process.execPath, [
    resolvePackageFile('expo', 'bin/cli'),
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', path.join(MOBILE_DIRECTORY, 'index.ts')],
    ...['--bundle-output', bundleFile],
    ...['--sourcemap-output', sourceMapFile],
  ]);
  const { sources } = JSON.parse(await readFile(sourceMapFile, 'utf8')) as { sources: string[] };
  return sources.map(source => source.replaceAll('\\', '/'));
}

/** Compiles `bundleFile` to Hermes bytecode and returns its size in bytes. */
async function compileBundle(bundleFile: string): Promise<number> {
  const hermescPath =
    HERMESC_PATHS[process.platform] ?? exitWithError(`No hermesc build for ${process.platform}`);
  const bytecodeFile = `${bundleFile}.hbc`;
  await runCommand(resolvePackageFile('hermes-compiler', hermescPath), [
    ...['-w', '-O', '-emit-binary'],
    ...['-out', bytecodeFile],
    bundleFile,
  ]);
  return (await stat(bytecodeFile)).size;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

async function checkBundle(platform: Platform, outputDirectory: string): Promise<string[]> {
  const bundleFile = path.join(outputDirectory, `${platform}.js`);
  const sources = await buildBundle(platform, bundleFile);
  const byteCount = await compileBundle(bundleFile);
  console.log(`${platform}: ${sources.length} modules, ${formatMegabytes(byteCount)} of bytecode`);

  const errors = sources
    .filter(source => FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(source)))
    .map(source => `release bundle contains ${source}`);
  // If Metro changed its path format, FORBIDDEN_SOURCE_PATTERNS would silently match nothing.
  if (!sources.includes(ENTRY_SOURCE)) {
    errors.push(`source map does not list ${ENTRY_SOURCE}`);
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    errors.push(`bytecode must be <= ${MAX_BYTECODE_BYTES} bytes, got ${byteCount}`);
  }
  return errors.map(error => `${platform}: ${error}`);
}

async function checkBundles(): Promise<void> {
  const results = await Promise.all(
    PLATFORMS.map(platform => withTemporaryDirectory(directory => checkBundle(platform, directory)))
  );
  const errors = results.flat();
  if (errors.length > 0) {
    exitWithError(errors.join('\n'));
  }
}

void checkBundles();
