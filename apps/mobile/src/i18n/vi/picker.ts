export const picker = {
  title: 'Ai sẽ đi cùng bạn?',
  subtitle: 'Chọn tối đa 3 trợ lý. Đổi lúc nào cũng được.',
  sharedSkills: 'Bạn nào cũng biết nhắc việc, xem lịch âm, ghi nhật ký và tính nhẩm.',
  save: 'Lưu và vào xóm · {{selectedCount}}/{{maximum}}',
  maximum: { title: 'Tắt bớt một trợ lý trước nhé', message: 'Mỗi lúc chỉ bật được tối đa 3 bạn.' },
  minimum: { title: 'Giữ lại một trợ lý nhé', message: 'Cần ít nhất 1 bạn để trò chuyện.' },
};
