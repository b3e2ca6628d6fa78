import { buildTimeline } from '../../src/chat/timeline';
import type { OutboxItem } from '../../src/storage';
import { buildMessage } from './messages';

function buildItem(id: string, status: OutboxItem['status'], sentAt: string): OutboxItem {
  return {
    id: `item-${id}`,
    type: 'chat.sendMessage',
    payload: { id, sentAt, text: 'phở 45k' },
    createdAt: sentAt,
    status,
    error: null,
    internalErrorCount: 0,
  };
}

const history = [
  buildMessage({ id: 'third', createdAt: '2027-01-28T03:00:00Z' }),
  buildMessage({ id: 'second', createdAt: '2027-01-28T02:29:00Z' }),
  buildMessage({ id: 'first', createdAt: '2027-01-28T02:00:00Z' }),
];

function listIds(items: OutboxItem[]) {
  return buildTimeline(history, items).map(entry => entry.id);
}

test('queued messages follow the history in the order of the outbox', () => {
  const items = [
    buildItem('a', 'queued', '2027-01-28T01:00:00Z'),
    buildItem('b', 'queued', '2027-01-28T01:01:00Z'),
  ];
  expect(listIds(items)).toEqual(['b', 'a', 'third', 'second', 'first']);
});

test('a failed message stays at the time when it was typed', () => {
  expect(listIds([buildItem('a', 'failed', '2027-01-28T02:10:00Z')])).toEqual([
    'third',
    'second',
    'a',
    'first',
  ]);
});

test('a queued message that the history already has appears once', () => {
  expect(listIds([buildItem('third', 'queued', '2027-01-28T03:00:00Z')])).toEqual([
    'third',
    'second',
    'first',
  ]);
});

test('a separator precedes the first message and a gap of 30 minutes', () => {
  expect(buildTimeline(history, []).map(entry => entry.hasSeparator)).toEqual([true, false, true]);
});
