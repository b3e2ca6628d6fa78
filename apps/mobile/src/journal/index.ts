import type { Feature } from '../session';
import { appendOperation } from './writes';

export * from './components/JournalView';
export * from './extractJournalNote';
export { queueJournalNote } from './writes';

export const journalFeature: Feature = { outboxOperations: [appendOperation] };
