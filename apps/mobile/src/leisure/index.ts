import type { ChatExtension } from '../records';
import { CatalogSearchAttachment } from './components/CatalogSearchAttachment';

export { CatalogSearch } from './components/CatalogSearch';
export type { Catalog } from './queries';

export const leisureChatExtension: ChatExtension = {
  attachments: { catalogSearch: { Component: CatalogSearchAttachment, placement: 'row' } },
  suggestions: (['film', 'book'] as const).map(name => ({
    assistantKey: 'leisure',
    getText: t => t(`leisure.suggestedSentences.${name}`),
  })),
};
