import { fireEvent, screen } from '@testing-library/react-native';

import { buildMessage } from '../chat/messages';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/services';

test('a review hides its meaning until it is tapped', async () => {
  const { server, services } = createTestServices();
  const attachment = { type: 'vocabulary' as const, entries: [], isLesson: true };
  server.setResponse('GET /messages', { next: null, results: [buildMessage({ attachment })] });
  server.setResponse('GET /vocabulary/lesson', {
    summary: { level: 'beginner', dueCount: 1, knownCount: 1, streakDays: 0 },
    words: [],
    reviews: [
      {
        id: 'word-1',
        word: 'market',
        status: 'known',
        partOfSpeech: 'noun',
        meaning: 'chợ',
        example: 'The market opens early.',
        exampleForm: 'market',
        translation: 'Chợ họp sớm.',
      },
    ],
  });
  renderApp(services);
  fireEvent.press(await screen.findByText('Mở bài học'));
  const revealButton = await screen.findByText('Xem nghĩa');
  expect(screen.queryByText('chợ')).toBeNull();

  fireEvent.press(revealButton);

  expect(screen.getByText('chợ')).toBeOnTheScreen();
});
