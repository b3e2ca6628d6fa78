import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider, ToastProvider } from '@xomnho/design';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { FormSheet } from '../../src/forms';
import '../../src/i18n';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function TestForm(props: { onClose: () => void; onSubmit: () => void }) {
  return (
    <FormSheet form={useForm()} title="Sửa" {...props}>
      {null}
    </FormSheet>
  );
}

function renderForm() {
  const callbacks = { onClose: jest.fn(), onSubmit: jest.fn() };
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ThemeProvider colorScheme="light" Gradient={() => null}>
        <ToastProvider>
          <TestForm {...callbacks} />
        </ToastProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );
  return callbacks;
}

test.each(['Hủy', 'Lưu'])('%s calls onClose once, after the exit animation', async label => {
  const { onClose } = renderForm();

  fireEvent.press(screen.getByText(label));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(onClose).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a press during the exit animation does not submit again', async () => {
  const { onSubmit } = renderForm();
  fireEvent.press(screen.getByText('Lưu'));
  await act(() => jest.advanceTimersByTimeAsync(5));

  fireEvent.press(screen.getByText('Lưu'));
  await act(() => jest.advanceTimersByTimeAsync(300));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
