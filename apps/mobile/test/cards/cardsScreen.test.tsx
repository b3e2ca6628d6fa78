import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../support/FakeServer';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/services';

const DRAW = {
  id: 'draw-1',
  deck: 'tarot',
  spread: 'tarot_one',
  drawnOn: '2026-03-02',
  reading: 'Lá Ngôi Sao mời bạn nghĩ về niềm hy vọng.',
  cards: [
    {
      key: 'star',
      name: 'Ngôi Sao',
      reversed: false,
      theme: 'niềm hy vọng',
      reflection: 'Trời càng tối càng dễ thấy sao.',
      face: { glyph: 'star', tint: 'cards' },
    },
  ],
};

/** Without `draws`, the request for today's draws fails. */
async function openAssistantsTab(draws?: object[]) {
  const { server, services } = createTestServices();
  server.setResponse('GET /messages', { next: null, results: [] });
  server.setResponse('GET /card-draws', { next: null, results: [] });
  if (draws) server.setResponse('GET /card-draws/today', { draws });
  renderApp(services);
  fireEvent.press(await screen.findByText('Trợ lý'));
  return server;
}

async function openCardsScreen(draws?: object[]) {
  const server = await openAssistantsTab(draws);
  fireEvent.press(await screen.findByTestId('assistant-tile-cards'));
  return server;
}

test.each([
  ['Hôm nay chưa rút bài', []],
  ['Hôm nay: Ngôi Sao', [DRAW]],
])('the tile reads "%s"', async (expectedSummary, draws) => {
  await openAssistantsTab(draws);

  expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
});

test('a failed load keeps the disclaimer and recovers on retry', async () => {
  const server = await openCardsScreen();
  const retryButton = await screen.findByText('Thử lại');
  expect(screen.getByText(/Bài không đoán tương lai/)).toBeOnTheScreen();
  server.setResponse('GET /card-draws/today', { draws: [DRAW] });

  fireEvent.press(retryButton);

  expect(await screen.findByText(DRAW.reading)).toBeOnTheScreen();
});

test('an empty history shows its empty state', async () => {
  await openCardsScreen([]);

  fireEvent.press(await screen.findByLabelText('Lịch sử rút bài'));

  expect(await screen.findByText('Chưa có lần rút nào')).toBeOnTheScreen();
});

test('a failed redraw shows the error and keeps the reading', async () => {
  const server = await openCardsScreen([DRAW]);
  server.setHandler('POST /card-draws', () => buildErrorResponse(400, 'invalid', 'Chưa rút được.'));
  fireEvent.press(await screen.findByText('Rút lại'));
  await screen.findByText('Rút lại bài hôm nay?');

  fireEvent.press(screen.getByTestId('confirm-redraw'));

  expect(await screen.findByText('Chưa rút được.')).toBeOnTheScreen();
  expect(screen.getByText(DRAW.reading)).toBeOnTheScreen();
});
