import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Message } from '../../src/records';
import { buildMessage, buildRecord } from '../chat/messages';
import { renderApp } from '../support/renderApp';
import { buildUser, createTestServices } from '../support/services';

async function openChat(messages: Message[] = []) {
  const { server, services } = createTestServices();
  server.setResponse('GET /messages', { next: null, results: messages });
  server.setResponse('GET /me/usage', {
    photoLimit: 1,
    photosToday: 0,
    transactionCount: 0,
    transactionLimit: 1000,
  });
  renderApp(services);
  await screen.findByTestId('composer-photo');
  return { device: services.photoDevice, server };
}

function buildReceiptReply(itemCount: number, isTotalUncertain = false) {
  const items = Array.from({ length: itemCount }, () => ({ amount: 5_000, name: 'Rau' }));
  return buildMessage({
    attachment: { isTotalUncertain, items, merchant: 'Tạp hóa Cô Ba', type: 'receipt' },
    pendingRecords: [buildRecord()],
  });
}

async function pickPhoto(sourceLabel: string) {
  fireEvent.press(screen.getByTestId('composer-photo'));
  fireEvent.press(await screen.findByText(sourceLabel));
}

test('a denied camera explains why and offers the library', async () => {
  const { device } = await openChat();
  device.isCameraDenied = true;

  await pickPhoto('Chụp ảnh');
  await screen.findByText(/Xóm cần quyền máy ảnh/);
  fireEvent.press(screen.getByText('Chọn từ thư viện'));

  await waitFor(() => expect(device.uploadFile).toHaveBeenCalled());
});

test('the default kind follows a change of assistants', async () => {
  const { server } = await openChat();
  server.setResponse('PUT /me/assistants', buildUser({ assistantKeys: ['nutrition'] }));
  fireEvent.press(screen.getByTestId('tab-settings'));
  fireEvent.press(await screen.findByText('Trợ lý đang bật'));
  fireEvent.press(await screen.findByText(/Lưu và vào xóm/));

  fireEvent.press(await screen.findByTestId('composer-photo'));

  expect(await screen.findByRole('radio', { name: 'Món ăn' })).toBeChecked();
});

test('a text message is sent while a photo is still uploading', async () => {
  const { device, server } = await openChat();
  let abortUpload: () => void = () => undefined;
  device.uploadFile.mockImplementationOnce(({ onProgress }) => {
    onProgress(0.4);
    return new Promise((_, reject) => (abortUpload = () => reject(new Error('Aborted'))));
  });
  await pickPhoto('Chọn từ thư viện');
  await screen.findByText('Đang gửi ảnh… 40%', { includeHiddenElements: true });

  fireEvent.changeText(await screen.findByTestId('composer-input'), 'cà phê 30k');
  fireEvent.press(screen.getByTestId('composer-send'));

  await waitFor(() => expect(server.listRequests('POST /messages')).toHaveLength(1));
  screen.unmount();
  abortUpload();
});

test('an uncertain total is marked on the card', async () => {
  await openChat([buildReceiptReply(0, true)]);

  expect(await screen.findByTestId('confirm-card')).toHaveTextContent(/Ủn chưa chắc số này/);
});

test('a long receipt shows four items until it is expanded', async () => {
  await openChat([buildReceiptReply(12)]);
  expect(await screen.findAllByTestId('receipt-item')).toHaveLength(4);

  fireEvent.press(screen.getByText('Xem cả 12 món'));

  expect(screen.getAllByTestId('receipt-item')).toHaveLength(12);
});
