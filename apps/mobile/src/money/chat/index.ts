import type { ChatExtension } from '../../records';
import { summarizeTransaction } from './describeTransaction';
import { ProposedTransactionCard } from './ProposedTransactionCard';
import { SavedTransactionCard } from './SavedTransactionCard';

export const moneyChatExtension: ChatExtension = {
  recordCards: {
    transaction: {
      ProposedCard: ProposedTransactionCard,
      SavedCard: SavedTransactionCard,
      summarizeRecord: summarizeTransaction,
      queryKeys: [['transactions']],
    },
  },
  suggestions: (['expense', 'severalItems', 'income'] as const).map(name => ({
    assistantKey: 'money',
    getText: t => t(`records.transaction.suggestions.${name}`),
  })),
};
