import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { Button, Sheet, useToast, type SheetProps, type ToastOptions } from '../src';
import { renderWithTheme } from './renderWithTheme';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTimers(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function TestSheet(props: Partial<SheetProps>) {
  return <Sheet visible title="Sửa" closeLabel="Đóng" onClose={jest.fn()} {...props} />;
}

function ToastButton(options: ToastOptions) {
  const { showToast } = useToast();
  return <Button label="Xóa" onPress={() => showToast(options)} />;
}

test('Android back requests that the sheet close', () => {
  const onClose = jest.fn();
  renderWithTheme(<TestSheet onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet opens only after its closing sibling has unmounted', () => {
  const renderSheets = (visibleTitle: string) => (
    <>
      {['Một', 'Hai'].map(title => (
        <TestSheet key={title} title={title} visible={title === visibleTitle} />
      ))}
    </>
  );
  renderWithTheme(renderSheets('Hai'));

  screen.rerender(renderSheets('Một'));
  expect(screen.getByRole('heading')).toHaveTextContent('Hai');

  advanceTimers(400);
  expect(screen.getByRole('heading')).toHaveTextContent('Một');
});

test('a toast disappears after 3 seconds', () => {
  renderWithTheme(<ToastButton title="Đã xóa" />);
  fireEvent.press(screen.getByText('Xóa'));

  advanceTimers(2999);
  expect(screen.getByText('Đã xóa')).toBeOnTheScreen();

  advanceTimers(1);
  expect(screen.queryByText('Đã xóa')).toBeNull();
});

test('a toast action runs and dismisses the toast', () => {
  const onPress = jest.fn();
  renderWithTheme(<ToastButton title="Đã xóa" action={{ label: 'Hoàn tác', onPress }} />);
  fireEvent.press(screen.getByText('Xóa'));

  fireEvent.press(screen.getByText('Hoàn tác'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Đã xóa')).toBeNull();
});

test('a toast is rendered inside the open sheet', () => {
  renderWithTheme(
    <TestSheet>
      <ToastButton title="Đã xóa" />
    </TestSheet>
  );

  fireEvent.press(screen.getByText('Xóa'));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Đã xóa')).toBeOnTheScreen();
});
