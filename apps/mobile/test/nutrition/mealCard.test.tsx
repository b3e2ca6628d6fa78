import { fireEvent, screen } from '@testing-library/react-native';

import { buildMessage } from '../chat/messages';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/services';
import { buildItem } from './items';

test('an alternative swaps with the proposed dish in one tap', async () => {
  const payload = {
    eatenAt: '2027-01-28T00:30:00Z',
    items: [buildItem('Phở')],
    alternatives: [buildItem('Hủ tiếu', 400), buildItem('Bún riêu', 470)],
    totalKcal: 450,
  };
  const card = buildMessage({
    assistantKey: 'nutrition',
    pendingRecords: [{ id: 'record-1', kind: 'meal', state: 'proposed', payload }],
  });
  const { server, services } = createTestServices();
  server.setResponse('GET /messages', { next: null, results: [card] });
  renderApp(services);

  fireEvent.press(await screen.findByText('Hủ tiếu'));

  expect(await screen.findByRole('button', { name: /^Phở$/ })).toBeOnTheScreen();
  expect(screen.getByTestId('card-kcal')).toHaveTextContent('≈ 400 kcal');
});
