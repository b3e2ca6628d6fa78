export const voice = {
  start: 'Nói một câu',
  listening: 'Xóm đang nghe…',
  prompt: 'Bạn nói một câu nhé',
  retry: 'Nói lại',
  openSettings: 'Mở cài đặt',
  typeInstead: 'Để mình gõ',
  interrupted: 'Xóm mới nghe được tới đây. Bạn xem lại rồi gửi nhé.',
  permissionDenied: {
    title: 'Xóm chưa được phép nghe',
    message: 'Bạn cho phép dùng micrô và nhận dạng giọng nói trong cài đặt của máy nhé.',
  },
  unavailable: {
    title: 'Máy này chưa nghe được',
    message: 'Máy chưa có dịch vụ nhận dạng giọng nói. Bạn gõ một câu cũng được nha.',
  },
  noSpeech: {
    title: 'Xóm chưa nghe rõ',
    message: 'Bạn nói lại gần micrô hơn một chút nhé.',
  },
  network: {
    title: 'Cần có mạng để nghe',
    message: 'Bạn kiểm tra mạng rồi nói lại, hoặc gõ một câu nhé.',
  },
  failed: {
    title: 'Micrô đang trục trặc',
    message: 'Có thể một ứng dụng khác đang dùng micrô. Bạn thử lại nhé.',
  },
};
