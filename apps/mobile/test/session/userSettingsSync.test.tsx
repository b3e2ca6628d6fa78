import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { buildUser, createTestServices } from '../support/services';

const OTHER_TIME_ZONE = 'Asia/Tokyo';

async function launchInOtherTimeZone() {
  const context = createTestServices(buildUser({ timeZone: OTHER_TIME_ZONE }));
  context.server.setResponse('PATCH /me', buildUser());
  renderApp(context.services);
  await waitFor(() => expect(context.server.listRequests('PATCH /me')).toHaveLength(1));
  return context;
}

test("the account takes the device's time zone", async () => {
  const { server } = await launchInOtherTimeZone();

  expect(server.listRequests('PATCH /me')).toMatchObject([{ body: { timeZone: 'Asia/Saigon' } }]);
});

test('a time zone that another device then sets is not overwritten', async () => {
  const { server, sockets } = await launchInOtherTimeZone();
  server.setResponse('GET /me', buildUser({ assistantKeys: ['cards'], timeZone: OTHER_TIME_ZONE }));

  act(() => sockets[0]?.onmessage?.({ data: 'me' }));

  await screen.findByLabelText('Đổi trợ lý. Đang bật: Mun');
  expect(server.listRequests('PATCH /me')).toHaveLength(1);
});
