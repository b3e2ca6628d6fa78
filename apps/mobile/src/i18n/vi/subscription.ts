export const subscription = {
  premium: 'Premium',
  freePlan: 'Gói miễn phí',
  upgrade: 'Lên Premium',
  viewPremium: 'Xem Premium',
  restore: 'Khôi phục gói đã mua',
  unlimited: 'Không giới hạn',
  plans: { monthly: 'Gói tháng', yearly: 'Gói năm' },
  price: { monthly: '{{price}}/tháng', yearly: '{{price}}/năm' },
  stores: { ios: 'App\u00a0Store', android: 'Google Play' },
  usage: {
    transactions: 'Giao dịch',
    savedTransactions: 'Giao dịch đã lưu',
    photosToday: 'Ảnh hôm nay',
    photoReset: 'Lượt ảnh làm mới lúc 00:00.',
    loadFailed: 'Chưa tải được mức sử dụng.',
  },
  limit: {
    transactions: {
      title: 'Sổ đã đầy {{limit}} giao dịch',
      message: 'Khoản này chưa lưu được. Bạn xóa bớt khoản cũ hoặc lên Premium nha.',
    },
    partial: {
      title_one: 'Sổ chỉ còn chỗ cho {{count}} khoản',
      title_other: 'Sổ chỉ còn chỗ cho {{count}} khoản',
      message: 'Chưa khoản nào được lưu. Bạn bỏ chọn bớt, xóa khoản cũ hoặc lên Premium nha.',
    },
    photos: {
      title: 'Hôm nay hết lượt ảnh rồi',
      message: 'Lượt mới có lúc 00:00. Với Premium, bạn gửi được {{photoCount}} ảnh mỗi ngày.',
      premiumMessage: 'Lượt mới có lúc 00:00. Trong lúc chờ, bạn cứ gõ hoặc nói với xóm nha.',
    },
    cardMessage: 'Sổ không đủ chỗ nên chưa lưu được.',
    openTransactions: 'Mở sổ',
    readyToSave: 'Sổ có chỗ rồi. Bạn bấm Thử lại để lưu nhé.',
  },
  benefits: {
    free: 'Miễn phí',
    dailyPhotos: 'Ảnh mỗi ngày',
    assistants: 'Mọi trợ lý',
    comparison: '{{label}}: miễn phí {{free}}, Premium {{premium}}',
    included: '{{label}}: có trong cả hai gói',
  },
  paywall: {
    tagline: 'Sổ không bao giờ đầy, ảnh gấp {{photoCount}} lần.',
    plans: 'Chọn gói',
    eachMonth: 'mỗi tháng',
    currentPlan: 'Gói hiện tại',
    saving: 'Tiết kiệm {{percent}}%',
    buyAnyway: 'Vẫn mua gói mới',
    checkAgain: 'Kiểm tra lại',
    actions: {
      subscribe: 'Đăng ký',
      change: 'Đổi gói',
      retry: 'Thử lại',
    },
    terms: {
      monthly:
        'Gói tự gia hạn {{price}} mỗi tháng, trừ khi bạn hủy ít nhất 24 giờ trước kỳ mới. Hủy lúc nào cũng được trong cài đặt {{store}}.',
      yearly:
        'Gói tự gia hạn {{price}} mỗi năm, trừ khi bạn hủy ít nhất 24 giờ trước kỳ mới. Hủy lúc nào cũng được trong cài đặt {{store}}.',
    },
    changeTerms: {
      monthly: 'Giá gói tháng áp dụng từ kỳ gia hạn tới.',
      yearly: 'Gói năm bắt đầu ngay, phần chưa dùng được cửa hàng tính lại cho bạn.',
    },
    links: { terms: 'Điều khoản', privacy: 'Riêng tư' },
  },
  activated: {
    title: 'Cả xóm cảm ơn bạn!',
    message: 'Premium đã bật, dùng đến {{date}}.',
    transactions: 'Giao dịch không giới hạn',
    photos: '{{photoCount}} ảnh mỗi ngày',
    continue: 'Tiếp tục',
  },
  manage: {
    titles: { monthly: 'Quản lý gói tháng', yearly: 'Quản lý gói năm', unknown: 'Quản lý Premium' },
    names: { monthly: 'Premium gói tháng', yearly: 'Premium gói năm', unknown: 'Premium' },
    changeFrom: { monthly: 'Đổi sang gói năm', yearly: 'Đổi sang gói tháng' },
    openStore: 'Quản lý trong {{store}}',
    explanation:
      'Bạn hủy gia hạn hoặc đổi cách thanh toán trong {{store}}. Hết Premium, sổ sách vẫn còn nguyên.',
    renews: 'Gia hạn ngày {{date}}',
    ends: 'Dùng đến {{date}}, không gia hạn',
    suspendedIn: 'Gói đang tạm ngưng trong {{store}}',
    activeUntil: 'Dùng đến {{date}}',
    changesTo: {
      monthly: 'Chuyển sang gói tháng ngày {{date}}',
      yearly: 'Chuyển sang gói năm ngày {{date}}',
    },
  },
  problems: {
    gracePeriod: {
      title: 'Chưa gia hạn được',
      message: 'Bạn cập nhật cách thanh toán để giữ Premium nhé.',
      action: 'Cập nhật',
    },
    suspended: {
      title: 'Premium tạm tắt',
      message: '{{store}} chưa thu được tiền. Cập nhật cách thanh toán là Premium bật lại.',
      action: 'Cập nhật',
    },
    paused: {
      title: 'Gói đang tạm dừng',
      message: 'Bạn tiếp tục gói trong {{store}} để bật lại Premium.',
      action: 'Tiếp tục',
    },
    secondPlan: {
      title: 'Bạn còn một gói nữa',
      message: '{{store}} vẫn có thể tính tiền gói đó. Bạn hủy để không trả hai lần nhé.',
      action: 'Xem gói',
    },
  },
  outcomes: {
    entitled: { title: 'Premium đã bật', message: 'Gói của bạn đã được khôi phục.' },
    planChanged: { title: 'Đã đổi gói', message: 'Cửa hàng đã ghi nhận gói mới của bạn.' },
    pending: {
      title: 'Đang chờ thanh toán',
      message: 'Cửa hàng xác nhận xong là Premium tự bật. Bạn không cần mua lại.',
    },
    unverified: {
      title: 'Đang xác nhận gói bạn đã mua',
      message: 'Biên nhận đã lưu trên máy và sẽ tự gửi lại. Bạn không cần mua lại.',
    },
    cancelled: { title: 'Bạn đã hủy', message: 'Chưa có khoản nào bị trừ.' },
    notEntitled: {
      title: 'Gói trước đây không còn hiệu lực',
      message: 'Cửa hàng vừa trả về gói cũ. Bạn thử lại để đăng ký gói mới nhé.',
    },
    nothingToRestore: {
      title: 'Không có gói nào để khôi phục',
      message: 'Bạn xem máy đã đăng nhập đúng tài khoản cửa hàng chưa nhé.',
    },
    ownedByAnotherAccount: {
      title: 'Gói này thuộc tài khoản khác',
      message: 'Bạn đăng nhập Xóm Nhỏ bằng email đã dùng lúc mua nhé.',
    },
    differentStoreAccount: {
      title: 'Gói được mua bằng tài khoản cửa hàng khác',
      message: 'Bạn đổi gói bằng tài khoản đó để không bị tính tiền hai lần nhé.',
    },
    suspended: {
      title: 'Bạn đã có một gói đang tạm ngưng',
      message:
        'Gói đó vẫn có thể được tính tiền. Bạn bật lại hoặc hủy gói trong cửa hàng, để khỏi trả hai lần nhé.',
    },
    rejected: {
      title: 'Biên nhận chưa hợp lệ',
      message: 'Nếu đã bị trừ tiền, bạn bấm Khôi phục gói đã mua nhé.',
    },
    storeUnreachable: { title: 'Chưa kết nối được cửa hàng', message: 'Bạn thử lại nhé.' },
    serverUnreachable: {
      title: 'Chưa kết nối được Xóm Nhỏ',
      message: 'Chưa có khoản nào bị trừ. Bạn kiểm tra mạng rồi thử lại nhé.',
    },
    notAllowed: {
      title: 'Máy này chưa được phép mua',
      message: 'Bạn kiểm tra tài khoản cửa hàng và giới hạn mua hàng trên máy nhé.',
    },
    offerUnavailable: {
      title: 'Cửa hàng chưa bán gói này',
      message: 'Gói chưa có ở khu vực của bạn. Bạn thử lại sau nhé.',
    },
    failed: { title: 'Cửa hàng báo lỗi', message: 'Bạn thử lại giúp xóm nhé.' },
  },
};
