import type { budgets as vi } from '../vi/budgets';

export const budgets: typeof vi = {
  title: 'Budgets',
  add: 'Add budget',
  edit: 'Edit budget',
  saved: 'Budget saved',
  cardTitle: 'Monthly budget',
  monthlyLimit: 'Monthly limit',
  startMonth: 'Applies from',
  remainingTotal: 'Left to spend',
  exceededTotal: 'Over the plan by',
  ofTotal: 'of {{amount}}',
  remainingDays_one: '{{count}} day left',
  remainingDays_other: '{{count}} days left',
  lastDay: 'last day',
  levels: {
    within: '{{amount}} left',
    near: 'Nearly there, {{amount}} left.',
    reached: 'Right at the limit.',
    exceeded: "{{amount}} over. That's okay.",
  },
  paceHint: "The small mark shows today's pace for an evenly spent month.",
  noteHint: 'Ủn will gently let you know at 80% and 100% of this budget.',
  deleteTitle: 'Delete this budget?',
  deleteMessage: 'It stops from {{month}}. Earlier months stay as they are.',
  emptyTitle: 'No budgets yet',
  exampleMessage: 'ngân sách ăn uống 3 triệu',
};
