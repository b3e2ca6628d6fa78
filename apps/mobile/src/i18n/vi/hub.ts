export const hub = {
  active: 'Đang bật',
  activeCount: 'Đang bật {{activeCount}}/{{maximum}}',
  money: {
    title: 'Sổ tiền',
    description: 'Thu chi, ngân sách',
    remaining: 'Còn {{amount}}',
    spent: 'Đã chi {{amount}}',
  },
  english: { title: 'Từ vựng', description: 'Vài từ mới mỗi ngày' },
  nutrition: { title: 'Dinh dưỡng', description: 'Đếm calo bữa ăn' },
  info: { title: 'Tin tức', description: 'Thời tiết, giá vàng' },
  cards: { title: 'Bói bài', description: 'Tarot và Lenormand' },
  leisure: { title: 'Giải trí', description: 'Phim, sách, tiệm hoa' },
};
