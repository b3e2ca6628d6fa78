import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import '../../src/i18n';
import { ServicesContext } from '../../src/native';
import { ErrorBoundary } from '../../src/navigation/ErrorBoundary';
import { createTestServices } from '../support/services';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

function renderFailingChild() {
  const getContent = jest.fn((): string => {
    throw new Error('Render failed');
  });
  const Child = () => <Text>{getContent()}</Text>;
  render(
    <ServicesContext value={createTestServices().services}>
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </ServicesContext>
  );
  return getContent;
}

test('a render error shows the crash screen', () => {
  renderFailingChild();

  expect(screen.getByText('Xóm vừa vấp một chút')).toBeOnTheScreen();
});

test('retry renders the children again', () => {
  renderFailingChild().mockReturnValue('Sổ tiền');

  fireEvent.press(screen.getByText('Thử lại'));

  expect(screen.getByText('Sổ tiền')).toBeOnTheScreen();
});
