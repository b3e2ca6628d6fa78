import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import { listExtensionValues } from '../../src/chat/registry';
import { selectSuggestions } from '../../src/chat/suggestions';
import { i18n } from '../../src/i18n';
import type { Suggestion } from '../../src/records';

interface OpenApiDocument {
  components: { schemas: Record<string, { discriminator: { mapping: object } }> };
}

const openApiPath = path.join(__dirname, '../../../server/openapi.yaml');
const { schemas } = (parse(readFileSync(openApiPath, 'utf8')) as OpenApiDocument).components;

test.each([
  ['PendingRecord', 'recordCards'],
  ['Attachment', 'attachments'],
] as const)('each member of %s has exactly one entry in %s', (schemaName, field) => {
  const registeredNames = listExtensionValues(field).flatMap(entries => Object.keys(entries));
  expect(registeredNames.sort()).toEqual(
    Object.keys(schemas[schemaName]!.discriminator.mapping).sort()
  );
});

test('suggestions rotate through the active assistants and end with shared ones', () => {
  const suggestions: Suggestion[] = [
    { getText: () => 'shared' },
    { assistantKey: 'money', getText: () => 'money 1' },
    { assistantKey: 'money', getText: () => 'money 2' },
    { assistantKey: 'money', getText: () => 'money 3' },
    { assistantKey: 'cards', getText: () => 'cards 1' },
    { assistantKey: 'info', getText: () => 'info 1' },
  ];
  const texts = selectSuggestions(suggestions, ['money', 'info']).map(({ getText }) =>
    getText(i18n.t)
  );
  expect(texts).toEqual(['money 1', 'info 1', 'money 2', 'shared']);
});
