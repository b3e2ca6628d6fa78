import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Language, type Node, Parser } from 'web-tree-sitter';

import { resolvePackageFile } from './commands';
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  listPaths,
} from './sourceFiles';

const FILE_PATTERNS_BY_GRAMMAR = {
  kotlin: /\.kt$/,
  objc: /\.(h|m|mm)$/,
  ruby: /Podfile$/,
  swift: /\.swift$/,
};

/** There is no Objective-C++ grammar: removes the C++ names that a Turbo Module adapter needs. */
function removeCppSyntax(source: string): string {
  return source
    .replace(/\b\w+::/g, '')
    .replace(/\b(shared_ptr|make_shared)<\w+>/g, '$1')
    .replace(/ &\)/g, ')');
}

function findErrorNode(node: Node): Node {
  const child = node.children.find(candidate => candidate?.hasError);
  return child ? findErrorNode(child) : node;
}

export async function checkSyntax(): Promise<string[]> {
  await Parser.init();
  const parser = new Parser();
  const files = [
    ...listPaths(ANDROID_SOURCE_DIRECTORY),
    ...listPaths(IOS_SOURCE_DIRECTORY),
    path.join(IOS_DIRECTORY, 'Podfile'),
  ];
  const errors: string[] = [];
  for (const [grammar, filePattern] of Object.entries(FILE_PATTERNS_BY_GRAMMAR)) {
    const grammarFile = resolvePackageFile('tree-sitter-wasms', `out/tree-sitter-${grammar}.wasm`);
    parser.setLanguage(await Language.load(grammarFile));
    for (const file of files.filter(candidate => filePattern.test(candidate))) {
      const source = readFileSync(file, 'utf8');
      const rootNode = parser.parse(
        file.endsWith('.mm') ? removeCppSyntax(source) : source
      )?.rootNode;
      if (!rootNode || rootNode.hasError) {
        const lineNumber = rootNode ? findErrorNode(rootNode).startPosition.row + 1 : 1;
        errors.push(`${file}:${lineNumber}: ${grammar} syntax error`);
      }
    }
  }
  return errors;
}
