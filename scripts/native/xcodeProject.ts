import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type PbxObject, project } from 'xcode';

import { REPOSITORY_DIRECTORY } from '../lib/paths';
import { IOS_DIRECTORY, IOS_SOURCE_DIRECTORY, listPaths } from './sourceFiles';

const PROJECT_FILE = path.join(IOS_DIRECTORY, 'XomNho.xcodeproj/project.pbxproj');
const FONT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'packages/design/assets/fonts');
const TARGET_FILE_PATTERN = /\.(m|mm|storyboard|strings|swift|xcassets|xcprivacy)$/;

/** Returns the paths that the Sources and Resources phases build. */
function listTargetPaths(): string[] {
  const sections = project(PROJECT_FILE).parseSync().hash.project.objects;
  const listObjects = (isa: string) =>
    Object.values(sections[isa] ?? {}).filter(entry => typeof entry !== 'string');
  const entriesById = new Map(Object.values(sections).flatMap(section => Object.entries(section)));

  function getObject(id = ''): PbxObject {
    const entry = entriesById.get(id);
    if (typeof entry !== 'object') {
      throw new Error(`project.pbxproj refers to undefined object id "${id}"`);
    }
    return entry;
  }

  const builtObjects = new Set(
    [...listObjects('PBXSourcesBuildPhase'), ...listObjects('PBXResourcesBuildPhase')]
      .flatMap(phase => phase.files ?? [])
      .map(buildFile => getObject(getObject(buildFile.value).fileRef))
  );

  function listBuiltPaths(object: PbxObject, parentPath: string, isParentBuilt: boolean): string[] {
    const basePath = object.sourceTree === 'SOURCE_ROOT' ? IOS_DIRECTORY : parentPath;
    const objectPath = path.join(basePath, object.path?.replaceAll('"', '') ?? '');
    // A localized resource is built through its variant group.
    const isBuilt = isParentBuilt || builtObjects.has(object);
    if (object.children) {
      return object.children.flatMap(child =>
        listBuiltPaths(getObject(child.value), objectPath, isBuilt)
      );
    }
    return isBuilt ? [objectPath] : [];
  }

  return listBuiltPaths(getObject(listObjects('PBXProject')[0]?.mainGroup), IOS_DIRECTORY, false);
}

export function checkXcodeTarget(): string[] {
  const targetPaths = listTargetPaths();
  // `pod install` adds references to files that it generates under Pods/.
  const podsDirectory = path.join(IOS_DIRECTORY, 'Pods');
  const missingPaths = targetPaths.filter(
    file => !file.startsWith(podsDirectory) && !existsSync(file)
  );
  const unlistedPaths = listPaths(IOS_SOURCE_DIRECTORY).filter(
    file => TARGET_FILE_PATTERN.test(file) && !targetPaths.includes(file)
  );
  return [
    ...missingPaths.map(file => `${file} is in the Xcode target but does not exist`),
    ...unlistedPaths.map(file => `${file} is not in the Xcode target`),
  ];
}

export function checkIosFonts(): string[] {
  const infoPlist = readFileSync(path.join(IOS_SOURCE_DIRECTORY, 'Info.plist'), 'utf8');
  return readdirSync(FONT_DIRECTORY)
    .filter(file => file.endsWith('.ttf') && !infoPlist.includes(`<string>fonts/${file}</string>`))
    .map(file => `fonts/${file} is not in UIAppFonts of Info.plist`);
}
