import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from '../lib/paths';
import { type Platform, resolvePackageFile, runCommand, withTemporaryDirectory } from './commands';
import { listPaths } from './sourceFiles';

interface MobilePackage {
  codegenConfig: { name: string };
  dependencies: Record<string, string>;
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Partial<Record<Platform, object | null>> }>;
}

interface ExpoModules {
  modules: { packageName: string }[];
}

const NATIVE_CODE_DIRECTORIES: Record<Platform, string[]> = {
  android: ['android', 'platforms/android'],
  ios: ['apple', 'ios', 'platforms/ios'],
};

const mobilePackage = JSON.parse(
  readFileSync(path.join(MOBILE_DIRECTORY, 'package.json'), 'utf8')
) as MobilePackage;

async function runAutolinking<Output>(command: string, platform: string): Promise<Output> {
  const script = resolvePackageFile('expo', 'bin/autolinking');
  const output = await runCommand(process.execPath, [
    script,
    command,
    '--json',
    '--platform',
    platform,
  ]);
  return JSON.parse(output) as Output;
}

export async function checkAutolinking(platform: Platform): Promise<string[]> {
  const [{ dependencies }, { modules }] = await Promise.all([
    runAutolinking<ReactNativeConfig>('react-native-config', platform),
    runAutolinking<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform),
  ]);
  const hasNativeCode = (name: string) =>
    NATIVE_CODE_DIRECTORIES[platform].some(directory =>
      existsSync(resolvePackageFile(name, directory))
    );
  const isLinked = (name: string) =>
    Boolean(dependencies[name]?.platforms[platform]) ||
    modules.some(({ packageName }) => packageName === name);

  return Object.keys(mobilePackage.dependencies)
    .filter(name => hasNativeCode(name) && !isLinked(name))
    .map(name => `${name} has ${platform} code but is not autolinked`);
}

/** Generates the app's Turbo Module interfaces; rejects if a spec uses an unsupported type. */
export async function checkCodegen(): Promise<string[]> {
  return withTemporaryDirectory(async outputDirectory => {
    await runCommand(process.execPath, [
      resolvePackageFile('react-native', 'scripts/generate-codegen-artifacts.js'),
      ...['--path', MOBILE_DIRECTORY],
      ...['--targetPlatform', 'all'],
      ...['--outputPath', outputDirectory],
    ]);
    const header = `${mobilePackage.codegenConfig.name}.h`;
    const isGenerated = listPaths(outputDirectory).some(file => path.basename(file) === header);
    return isGenerated ? [] : [`React Native codegen did not write ${header}`];
  });
}
