export const assistants = {
  money: { name: 'Ủn', role: 'Giữ tiền', skills: 'Thu chi, ngân sách,\nsổ nợ, chia tiền' },
  english: { name: 'Két', role: 'Tiếng Anh', skills: 'Vài từ mới mỗi ngày,\nôn lại nhẹ nhàng' },
  nutrition: { name: 'Bơ', role: 'Dinh dưỡng', skills: 'Đếm calo từ lời kể\nhoặc ảnh món ăn' },
  info: { name: 'Mây', role: 'Tin tức', skills: 'Thời tiết, giá vàng,\ntỷ giá, bản tin tối' },
  cards: { name: 'Mun', role: 'Bói bài', skills: 'Tarot và Lenormand\ncho hôm nay' },
  leisure: { name: 'Bông', role: 'Giải trí', skills: 'Tìm phim, tìm sách,\ntiệm hoa chợ đêm' },
};
