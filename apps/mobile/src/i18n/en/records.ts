import type { records as vi } from '../vi/records';

export const records: typeof vi = {
  cancelled: 'Cancelled, not saved',
  waitingToSend: 'Waiting. It sends once you’re online',
  waitingToSave: 'Saves once you’re online',
  waitingToUndo: 'Waiting. It’s undone once you’re online',
  transaction: {
    newTitle: { out: 'New expense', in: 'New income' },
    direction: 'Expense or income',
    directions: { out: 'Out', in: 'In' },
    editAmount: 'Edit the amount, {{amount}}',
    editTitle: 'Edit this item',
    count: {
      out_one: '{{count}} expense',
      out_other: '{{count}} expenses',
      in_one: '{{count}} income item',
      in_other: '{{count}} income items',
      mixed_one: '{{count}} item',
      mixed_other: '{{count}} items',
    },
    saveCount_one: 'Save {{count}} item',
    saveCount_other: 'Save {{count}} items',
    saved: 'Saved to Money',
    openTransactions: 'View',
    suggestions: {
      expense: 'bought chicken 95k yesterday',
      severalItems: 'lunch 45k, taxi 70k',
      income: 'got my salary 15 million',
    },
  },
};
