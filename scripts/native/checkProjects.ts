import { exitWithError } from '../lib/errors';
import { PLATFORMS } from './commands';
import { checkAutolinking, checkCodegen } from './nativeModules';
import { checkSyntax } from './syntax';
import { checkIosFonts, checkXcodeTarget } from './xcodeProject';

/** Runs the checks of android/ and ios/ that need no SDK. They do not compile or type-check. */
async function checkProjects(): Promise<void> {
  const results = await Promise.all([
    checkSyntax(),
    checkCodegen(),
    ...PLATFORMS.map(platform => checkAutolinking(platform)),
  ]);
  const errors = [...checkXcodeTarget(), ...checkIosFonts(), ...results.flat()];
  if (errors.length > 0) {
    exitWithError(errors.join('\n'));
  }
  console.log('The Android and iOS projects pass the static checks.');
}

void checkProjects();
