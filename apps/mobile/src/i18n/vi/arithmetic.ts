export const arithmetic = {
  divisionByZero: 'Chia cho 0 thì cả xóm cũng chịu. Bạn thử một số chia khác nhé.',
  tooLarge: 'Số này lớn quá, xóm chỉ tính được tới 30 chữ số thôi.',
  unsupported: 'Phép này xóm chưa tính được. Bạn thử viết cách khác nhé.',
  suggestion: '15% của 2 triệu',
};
