import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider, ToastProvider } from '@xomnho/design';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { FormSheet } from '../../src/forms';
import '../../src/i18n';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function TestForm({ onClose }: { onClose: () => void }) {
  return (
    <FormSheet form={useForm()} title="Sửa" onClose={onClose} onSubmit={jest.fn()}>
      {null}
    </FormSheet>
  );
}

test.each(['Hủy', 'Lưu'])('%s calls onClose once, after the exit animation', async label => {
  const onClose = jest.fn();
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ThemeProvider colorScheme="light" Gradient={() => null}>
        <ToastProvider>
          <TestForm onClose={onClose} />
        </ToastProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );

  fireEvent.press(screen.getByText(label));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(onClose).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(onClose).toHaveBeenCalledTimes(1);
});
