import { randomUUID as mockRandomUUID } from 'node:crypto';

import { renderHook } from '@testing-library/react-native';

import { ApiError, NetworkError } from '../../src/api';
import { useCreateRow } from '../../src/money/useCreateRow';

jest.mock('../../src/session', () => ({
  useSession: () => ({ services: { generateId: () => mockRandomUUID() } }),
}));

interface Values {
  amount: number;
}

/** Like the server, it ignores a repeated id, also after the row's deletion. */
function renderForm() {
  const amountsById = new Map<string, number>();
  const usedIds = new Set<string>();
  const sendResponse = jest.fn<Promise<void>, []>().mockResolvedValue();
  const createRow = jest.fn((_session: unknown, { id, amount }: Values & { id: string }) => {
    if (!usedIds.has(id)) amountsById.set(id, amount);
    usedIds.add(id);
    return sendResponse();
  });
  const deleteRow = jest.fn((_session: unknown, id: string) => {
    amountsById.delete(id);
    return sendResponse();
  });
  const submitRow = renderHook(() => useCreateRow<Values>({ createRow, deleteRow })).result.current;
  return { amountsById, createRow, deleteRow, sendResponse, submitRow };
}

async function renderFormAfterLostResponse() {
  const form = renderForm();
  form.sendResponse.mockRejectedValueOnce(new NetworkError());
  await expect(form.submitRow({ amount: 100 })).rejects.toThrow(NetworkError);
  return form;
}

test('an unchanged retry keeps the first row', async () => {
  const { amountsById, deleteRow, submitRow } = await renderFormAfterLostResponse();

  await submitRow({ amount: 100 });

  expect([...amountsById.values()]).toEqual([100]);
  expect(deleteRow).not.toHaveBeenCalled();
});

test('an edited retry replaces the first row', async () => {
  const { amountsById, submitRow } = await renderFormAfterLostResponse();

  const id = await submitRow({ amount: 200 });

  expect([...amountsById]).toEqual([[id, 200]]);
});

test("the first values are stored again after the deletion's response is lost", async () => {
  const { amountsById, sendResponse, submitRow } = await renderFormAfterLostResponse();
  sendResponse.mockResolvedValueOnce().mockRejectedValueOnce(new NetworkError());
  await expect(submitRow({ amount: 200 })).rejects.toThrow(NetworkError);

  await submitRow({ amount: 100 });

  expect([...amountsById.values()]).toEqual([100]);
});

test('an edit after a refusal deletes nothing', async () => {
  const { createRow, deleteRow, submitRow } = renderForm();
  createRow.mockRejectedValueOnce(new ApiError(400, { code: 'invalid_input', message: '' }));
  await expect(submitRow({ amount: 0 })).rejects.toThrow(ApiError);

  await submitRow({ amount: 200 });

  expect(deleteRow).not.toHaveBeenCalled();
});
