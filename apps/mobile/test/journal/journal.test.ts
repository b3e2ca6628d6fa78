import { extractJournalNote } from '../../src/journal';
import { applyAppend, type JournalEntry } from '../../src/journal/entries';

test.each([
  ['nhật ký: Trời đẹp', 'Trời đẹp'],
  ['NHẬT KÝ: NGÀY ĐẦU ĐI LÀM'.normalize('NFD'), 'NGÀY ĐẦU ĐI LÀM'],
  ['nk hôm nay: mệt\nngủ sớm', 'mệt\nngủ sớm'],
  ['Ghi nhật kí giúp mình. Chạy được 5km.', 'Chạy được 5km.'],
  ['ghi vao nhat ky la minh nho me', 'minh nho me'],
  ['ghi nhật ký hôm nay đi dạo hồ', 'hôm nay đi dạo hồ'],
  ['dear diary, today was rough', 'today was rough'],
  ['nhật ký: 😔', '😔'],
])('the note of %j is %j', (text, note) => {
  expect(extractJournalNote(text)).toBe(note);
});

test.each([
  'nhật ký:',
  'mở nhật ký',
  'viết nhật ký là gì',
  'nhật ký hôm qua: về quê',
  'mua sổ nhật ký, 50k',
  'nhắc tôi viết nhật ký: 21h',
])('%j is left to the server', text => {
  expect(extractJournalNote(text)).toBeNull();
});

describe('applyAppend', () => {
  const entry: JournalEntry = {
    id: 'a',
    date: '2027-01-27',
    text: 'Sáng',
    mood: 'happy',
    version: 1,
    appendIds: ['a'],
  };
  const append = { id: 'b', date: '2027-01-27', text: 'Tối', mood: null };

  test('adds a line and keeps the mood', () => {
    expect(applyAppend([entry], append)).toEqual([
      { ...entry, text: 'Sáng\nTối', version: 2, appendIds: ['a', 'b'] },
    ]);
  });

  test('skips an append that the entry already has', () => {
    expect(applyAppend([entry], { ...append, id: 'a' })).toEqual([entry]);
  });

  test('inserts a new date in order', () => {
    const entries = applyAppend([entry], { ...append, date: '2027-01-28' });

    expect(entries.map(({ date }) => date)).toEqual(['2027-01-28', '2027-01-27']);
  });
});
