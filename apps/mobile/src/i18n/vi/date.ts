export const date = {
  today: 'Hôm nay',
  yesterday: 'Hôm qua',
  tomorrow: 'Ngày mai',
  // Sunday first, as Date.getDay() counts.
  weekdays: ['Chủ Nhật', 'Thứ Hai', 'Thứ Ba', 'Thứ Tư', 'Thứ Năm', 'Thứ Sáu', 'Thứ Bảy'],
  shortWeekdays: ['CN', 'T2', 'T3', 'T4', 'T5', 'T6', 'T7'],
  pattern: {
    dayMonth: 'dd/MM',
    fullDate: 'dd/MM/yyyy',
    month: "'Tháng' M, yyyy",
    shortMonth: "'Thg' M, yyyy",
  },
};
