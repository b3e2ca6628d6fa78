import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, TextInput } from 'react-native';

import * as assistantMessage from '../../src/chat/components/AssistantMessage';
import * as userMessage from '../../src/chat/components/UserMessage';
import * as formattedText from '../../src/records/components/FormattedText';
import type { Message } from '../../src/records';
import { buildErrorResponse, buildJsonResponse } from '../support/FakeServer';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/services';
import { buildMessage, buildRecord } from './messages';

const openCard = buildMessage({ pendingRecords: [buildRecord()] });

async function openChat(history: Message[]) {
  const { server, services } = createTestServices();
  server.setResponse('GET /messages', { next: null, results: history });
  renderApp(services);
  await screen.findByTestId(history.length > 0 ? 'message-list' : 'empty-chat');
  return { server, services };
}

function sendText(text: string) {
  fireEvent.changeText(screen.getByTestId('composer-input'), text);
  fireEvent.press(screen.getByTestId('composer-send'));
}

test('typing renders no message row', async () => {
  const renderSpies = [
    jest.spyOn(assistantMessage, 'AssistantMessage'),
    jest.spyOn(userMessage, 'UserMessage'),
    jest.spyOn(formattedText, 'FormattedText'),
  ];
  const listRenderCounts = () => renderSpies.map(spy => spy.mock.calls.length);
  await openChat([openCard, buildMessage({ id: 'message-1', role: 'user', sequence: 1 })]);
  expect(listRenderCounts()).not.toContain(0);
  jest.clearAllMocks();

  fireEvent.changeText(screen.getByTestId('composer-input'), 'phở');

  expect(screen.getByTestId('composer-input')).toHaveDisplayValue('phở');
  expect(listRenderCounts()).toEqual([0, 0, 0]);
});

test('a 10,000-message chat opens by reading one page', async () => {
  const { server, services } = createTestServices();
  const history = Array.from({ length: 10_000 }, (_, index) =>
    buildMessage({ id: `reply-${index}`, sequence: 10_000 - index, text: `Tin ${10_000 - index}` })
  );
  server.setHandler('GET /messages', ({ query }) => {
    const startIndex = Number(query.get('cursor'));
    const endIndex = startIndex + Number(query.get('limit') ?? 50);
    const next = endIndex < history.length ? String(endIndex) : null;
    return buildJsonResponse({ next, results: history.slice(startIndex, endIndex) });
  });

  renderApp(services);

  await screen.findByText('Tin 10000');
  expect(server.listRequests('GET /messages')).toHaveLength(1);
  expect(screen.getByTestId('message-list').props.data).toHaveLength(50);
});

test('the draft survives a relaunch', async () => {
  const { services } = await openChat([]);
  fireEvent.changeText(screen.getByTestId('composer-input'), 'phở 4');

  screen.unmount();
  renderApp(services);

  expect(await screen.findByTestId('composer-input')).toHaveDisplayValue('phở 4');
});

test('a suggestion that cannot be stored goes to the composer', async () => {
  const { services } = await openChat([]);
  jest.spyOn(services.database, 'execute').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  fireEvent.press(screen.getByText('hôm qua mua thịt gà 95k'));

  expect(await screen.findByDisplayValue('hôm qua mua thịt gà 95k')).toBeOnTheScreen();
});

async function receiveCard(createdAt = openCard.createdAt) {
  const { server } = await openChat([]);
  server.setResponse('POST /messages', {
    message: buildMessage({ id: 'message-1', role: 'user', sequence: 1 }),
    replies: [{ ...openCard, createdAt }],
    updatedMessages: [],
  });
  sendText('thịt gà 95k');
  await screen.findByTestId('confirm-card');
}

test("a reply is announced when the server's clock is behind the device's", async () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await receiveCard('2020-01-01T00:00:00Z');

  expect(announceSpy).toHaveBeenCalledWith('Ủn ghi vậy đúng chưa?');
});

test('the last reply of the loaded history is not announced', async () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await openChat([buildMessage({ createdAt: '2099-01-01T00:00:00Z' })]);

  expect(announceSpy).not.toHaveBeenCalled();
});

test.each([
  { isComposerFocused: true, expectedCount: 1 },
  { isComposerFocused: false, expectedCount: 0 },
])('a new card dismisses only the keyboard of the composer: %o', async testCase => {
  jest.spyOn(TextInput.prototype, 'isFocused').mockReturnValue(testCase.isComposerFocused);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await receiveCard();

  expect(dismissSpy).toHaveBeenCalledTimes(testCase.expectedCount);
});

test('a message over the length limit is kept and cannot be sent', async () => {
  await openChat([]);

  fireEvent.changeText(screen.getByTestId('composer-input'), 'a'.repeat(2_001));

  expect(screen.getByText(/tối đa 2\.000 ký tự/)).toBeOnTheScreen();
  expect(screen.getByTestId('composer-send')).toBeDisabled();
});

test("a refused save keeps the card and its edits, and shows the server's message", async () => {
  const { server } = await openChat([openCard]);
  server.setHandler('POST /pending-records/save', () =>
    buildErrorResponse(402, 'limit', 'Sổ đã đầy')
  );
  fireEvent.press(screen.getByRole('tab', { name: 'Thu' }));

  fireEvent.press(screen.getByTestId('card-save'));

  expect(await screen.findByText('Sổ đã đầy')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Thu' })).toBeSelected();
});

test("a 409 adopts the server's state of the card", async () => {
  const { server } = await openChat([openCard]);
  const updatedMessages = [buildMessage({ pendingRecords: [buildRecord('saved')] })];
  server.setResponse(
    'POST /pending-records/cancel',
    { code: 'record_already_decided', message: 'Đã lưu rồi', updatedMessages },
    409
  );

  fireEvent.press(screen.getByTestId('card-cancel'));

  expect(await screen.findByText('Đã lưu vào Sổ tiền')).toBeOnTheScreen();
});

test('a corrected card keeps the edits of its other fields', async () => {
  const { server } = await openChat([openCard]);
  server.setResponse('POST /messages', {
    message: buildMessage({ id: 'message-2', role: 'user', sequence: 3 }),
    replies: [
      buildMessage({
        id: 'reply-2',
        sequence: 4,
        pendingRecords: [buildRecord('proposed', 'record-2', 54_000)],
      }),
    ],
    updatedMessages: [buildMessage({ pendingRecords: [buildRecord('cancelled')] })],
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Thu' }));

  sendText('nhầm, 54k');

  await screen.findByTestId('cancelled-card');
  expect(screen.getByTestId('confirm-card')).toHaveTextContent(/54\.000/);
  expect(screen.getByRole('tab', { name: 'Thu' })).toBeSelected();
});

test('a skill button reroutes the sentence to that skill', async () => {
  const options = [{ label: 'Ghi khoản chi', skill: 'money.record' as const }];
  const { server } = await openChat([
    buildMessage({ attachment: { isUsed: false, options, type: 'skillChoice' } }),
  ]);

  fireEvent.press(screen.getByRole('button', { name: 'Ghi khoản chi' }));

  await waitFor(() =>
    expect(server.listRequests('POST /messages/reply-1/reroute')).toMatchObject([
      { body: { skill: 'money.record' } },
    ])
  );
});

test('an attachment type from a newer server asks for an update', async () => {
  await openChat([buildMessage({ attachment: { type: 'unknown' } as never })]);

  expect(screen.getByText('Bạn cập nhật ứng dụng để xem phần này nhé.')).toBeOnTheScreen();
});

test.each([
  ['95.000\u00a0₫', 2],
  ['1.000.000.000.000\u00a0₫', 1.37],
])('a reply with the amount %s scales up to %d times', async (amount, expectedScale) => {
  await openChat([buildMessage({ text: `Bạn đã thu **${amount}**.` })]);

  const reply = await screen.findByText(`Bạn đã thu ${amount}.`);

  expect(reply).toHaveProp('maxFontSizeMultiplier', expect.closeTo(expectedScale));
});
