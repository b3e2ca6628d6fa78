import type { Message, PendingRecord } from '../../src/records';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'reply-1',
    sequence: 2,
    role: 'assistant',
    assistantKey: 'money',
    skill: 'money.record',
    text: 'Ủn ghi vậy đúng chưa?',
    expression: 'happy',
    createdAt: '2027-01-28T02:41:00Z',
    replyTo: null,
    pendingRecords: [],
    attachment: null,
    ...overrides,
  };
}

export function buildRecord(
  state: PendingRecord['state'] = 'proposed',
  id = 'record-1',
  amount = 95_000
): PendingRecord {
  return {
    id,
    kind: 'transaction',
    state,
    payload: {
      amount,
      category: 'food',
      direction: 'out',
      note: 'Thịt gà',
      occurredOn: '2027-01-27',
    },
  };
}
