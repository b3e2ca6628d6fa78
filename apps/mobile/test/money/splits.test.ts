import { i18n } from '../../src/i18n';
import { buildSplitSummary } from '../../src/money/splits/describeSplit';
import {
  buildFormValues,
  getUnassignedAmount,
  listShares,
} from '../../src/money/splits/formValues';
import type { SplitValues } from '../../src/money/splits/queries';

const split: SplitValues = {
  title: 'Lẩu',
  total: 100_000,
  mode: 'custom',
  payerIndex: 0,
  members: [
    { name: 'An', share: 50_000, paid: true },
    { name: 'Hà', share: 30_000, paid: true },
    { name: 'Bảo', share: 20_000, paid: false },
  ],
};

test('the preview of equal shares gives the remainder to the first member', () => {
  expect(listShares(buildFormValues({ ...split, mode: 'equal' }))).toEqual([
    33_334, 33_333, 33_333,
  ]);
});

test('the unassigned amount is negative when the shares exceed the total', () => {
  expect(getUnassignedAmount(buildFormValues({ ...split, total: 99_000 }))).toBe(-1_000);
});

test('the summary lists each share and its state', () => {
  expect(buildSplitSummary(split, i18n.t).replaceAll('\u00a0', ' ').split('\n')).toEqual([
    'Lẩu: 100.000 ₫',
    '3 người · Chia riêng',
    '• An: 50.000 ₫ (Đã ứng tiền)',
    '• Hà: 30.000 ₫ (Đã trả)',
    '• Bảo: 20.000 ₫ (Chưa trả)',
  ]);
});
