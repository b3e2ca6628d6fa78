import fc from 'fast-check';

import {
  answerCalendarQuestion,
  answerRoutedQuestion,
} from '../../src/calendar/questions/answerQuestion';
import { i18n } from '../../src/i18n';
import { buildAnniversary } from './anniversaries';

const context = {
  today: '2027-01-28',
  anniversaries: [
    buildAnniversary('Giỗ ông nội', 12, 1),
    buildAnniversary('Giỗ bà ngoại', 15, 7),
    buildAnniversary('Giỗ ba', 3, 9),
  ],
};

function listBoldText(answer: string | null): string[] | undefined {
  return answer?.split('**').filter((_, index) => index % 2 === 1);
}

afterEach(() => i18n.changeLanguage('vi'));

describe('answerCalendarQuestion', () => {
  it.each([
    ['hôm nay âm lịch ngày mấy', '21 tháng Chạp, Bính Ngọ'],
    ['hom nay am lich ngay may', '21 tháng Chạp, Bính Ngọ'],
    ['HÔM NAY MÙNG MẤY?'.normalize('NFD'), '21 tháng Chạp, Bính Ngọ'],
    ['mai là ngày mấy âm', '22 tháng Chạp, Bính Ngọ'],
    ['thứ bảy tuần sau là ngày mấy âm', 'Mùng 1 tháng Giêng, Đinh Mùi'],
    ['20/2 dương là ngày mấy âm', '15 tháng Giêng, Đinh Mùi'],
    ['đổi 5-6-1995 sang âm lịch', 'Mùng 8 tháng Năm, Ất Hợi'],
    ['convert March 5 to the lunar calendar', '28 tháng Giêng, Đinh Mùi'],
    ['15/7 âm là ngày nào', 'Thứ Hai, 16/08/2027'],
    ['15/7 là ngày mấy dương', 'Thứ Hai, 16/08/2027'],
    ['when is lunar 15/7', 'Thứ Hai, 16/08/2027'],
    ['hai mươi ba tháng chạp là thứ mấy', 'Thứ Bảy, 30/01/2027'],
    ['mùng 1 tháng sáu nhuận năm 2025 là ngày nào', 'Thứ Sáu, 25/07/2025'],
    ['29 Tết là thứ mấy', 'Thứ Sáu, 05/02/2027'],
    ['mấy hôm nữa tới rằm', 'Thứ Bảy, 20/02/2027'],
    ['mùng 1 tháng sau là ngày nào', 'Thứ Bảy, 06/02/2027'],
    ['trung thu nam nay ngay nao', 'Thứ Tư, 15/09/2027'],
    ['Tết 2030 là ngày nào', 'Thứ Bảy, 02/02/2030'],
    ['giỗ tổ Hùng Vương là ngày nào', 'Thứ Sáu, 16/04/2027'],
    ['năm nay là năm con gì', 'Bính Ngọ'],
    ['tháng chạp này đủ hay thiếu', 'tháng thiếu'],
    ['khi nao gio ong noi', 'Thứ Tư, 17/02/2027'],
    ['giỗ bà là ngày nào', 'Thứ Hai, 16/08/2027'],
    ['giỗ ba là ngày nào', 'Thứ Bảy, 02/10/2027'],
  ])('answers "%s"', (text, expected) => {
    expect(listBoldText(answerCalendarQuestion(text, context))).toEqual([expected]);
  });

  it('counts the days until Tết', () => {
    expect(answerCalendarQuestion('còn bao nhiêu ngày nữa đến Tết', context)).toBe(
      'Tết Nguyên Đán: **Thứ Bảy, 06/02/2027** (Mùng 1 tháng Giêng), còn 9 ngày.'
    );
  });

  it('answers in the language of the app', async () => {
    await i18n.changeLanguage('en');

    expect(answerCalendarQuestion('How many days until Tết?', context)).toContain('in 9 days.');
  });

  it("adds the next date when this year's is past", () => {
    const answer = answerCalendarQuestion('Tết năm nay ngày nào', {
      ...context,
      today: '2027-11-01',
    });

    expect(listBoldText(answer)).toEqual(['Thứ Bảy, 06/02/2027', 'Thứ Tư, 26/01/2028']);
  });

  it('says that a short month has no day 30', () => {
    expect(answerCalendarQuestion('30 tháng chạp là ngày nào', context)).toBe(
      'Năm đó không có 30 tháng Chạp. 29 tháng Chạp, Bính Ngọ là **Thứ Sáu, 05/02/2027**, còn 8 ngày.'
    );
  });

  it.each(['31/2 dương là ngày mấy âm', '15/13 âm là ngày nào'])(
    'refuses the date in "%s"',
    text => {
      expect(answerCalendarQuestion(text, context)).toContain('không có ngày này');
    }
  );

  it.each(['1/1/1950 là ngày mấy âm', 'Tết 2200 là ngày nào'])('names the range for "%s"', text => {
    expect(answerCalendarQuestion(text, context)).toContain('từ Tết 1968 đến hết năm 2100');
  });

  it('keeps asterisks in a name from starting bold text', () => {
    const anniversaries = [buildAnniversary('Giỗ **cụ**', 12, 1)];

    const answer = answerCalendarQuestion('sắp tới có giỗ nào', { ...context, anniversaries });

    expect(listBoldText(answer)).toEqual(['Thứ Tư, 17/02/2027']);
  });

  it.each([
    'giỗ ông nội 15/7 âm',
    'sắm Tết 500k',
    'hôm nay chi bao nhiêu',
    'nhắc tôi cúng rằm ngày mai',
    'hôm nay ấm không',
    'bạn là con gì vậy',
    'giỗ mẹ là ngày nào',
    '15/7',
  ])('leaves "%s" to the server', text => {
    expect(answerCalendarQuestion(text, context)).toBeNull();
  });
});

describe('answerRoutedQuestion', () => {
  it('tolerates unknown words', () => {
    expect(listBoldText(answerRoutedQuestion('Quốc khánh được nghỉ hôm nào', context))).toEqual([
      'Thứ Năm, 02/09/2027',
    ]);
  });

  it('says that no saved anniversary has the name', () => {
    expect(answerRoutedQuestion('giỗ mẹ là ngày nào', context)).toContain('chưa thấy ngày giỗ');
  });

  it('declines to judge lucky days', () => {
    expect(answerRoutedQuestion('mai có phải ngày hoàng đạo ko', context)).toContain(
      'không xem được'
    );
  });

  it('gives examples for a question that it cannot read', () => {
    expect(answerRoutedQuestion('tiết lập xuân vào ngày nào', context)).toContain('thử hỏi');
  });

  it('gives a complete sentence for any sequence of calendar words', () => {
    const words =
      'ngày tháng năm nay sau rằm mùng tết giỗ âm dương nhuận ba mười 0 1 30 99 0/0 30/12 1/1/0001 1967 2101 ( * may đủ hay thiếu lễ'.split(
        ' '
      );
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...words), { maxLength: 8 }), sentence => {
        expect(answerRoutedQuestion(sentence.join(' '), context)).not.toMatch(
          /^$|undefined|NaN|\{\{/
        );
      }),
      { seed: 2027, numRuns: 1000 }
    );
  });
});
