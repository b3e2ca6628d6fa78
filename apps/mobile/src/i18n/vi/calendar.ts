const months = 'Giêng,Hai,Ba,Tư,Năm,Sáu,Bảy,Tám,Chín,Mười,Mười Một,Chạp'.split(',');

export const calendar = {
  outOfRange:
    'Lịch âm của xóm chỉ có từ Tết {{firstYear}} đến hết năm {{lastYear}}. Bạn chọn ngày trong khoảng đó nhé.',
  lunar: {
    months,
    leapMonth: '{{month}} nhuận',
    day: '{{day}} tháng {{month}}',
    earlyDay: 'Mùng {{day}} tháng {{month}}',
    canChi: 'Ngày {{day}}, tháng {{month}}',
  },
  countdown: {
    today: 'hôm nay',
    future_one: 'còn {{count}} ngày',
    future_other: 'còn {{count}} ngày',
    past_one: '{{count}} ngày trước',
    past_other: '{{count}} ngày trước',
  },
  picker: { day: 'Ngày âm', month: 'Tháng âm', months, leapMonth: 'Tháng nhuận' },
};
