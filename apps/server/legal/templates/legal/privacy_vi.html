{% extends "legal/base.html" %}
{% block title %}Chính sách quyền riêng tư{% endblock %}
{% block content %}
<h1>Chính sách quyền riêng tư</h1>
<p class="date">Cập nhật ngày 10/01/2027</p>
<section class="summary">
  <h2>Tóm tắt</h2>
  <p>{{ operator_name }} lưu những gì bạn nhập để Xóm Nhỏ phục vụ bạn. Chúng tôi không hiển thị quảng cáo, không bán dữ liệu và không theo dõi bạn trên ứng dụng khác.</p>
</section>
<section>
  <h2>Dữ liệu được lưu</h2>
  <p>Các dữ liệu sau gắn với tài khoản của bạn:</p>
  <ul>
    <li>Địa chỉ email, tên hiển thị, ngôn ngữ, múi giờ và các trợ lý bạn chọn.</li>
    <li>Tin nhắn và ghi chép: thu chi, bữa ăn, từ vựng, lời nhắc, ngày giỗ, nhật ký, lượt rút bài và tiến trình trò chơi.</li>
    <li>Ảnh hoá đơn và món ăn bạn tải lên.</li>
    <li>Trạng thái gói đăng ký và mã giao dịch của cửa hàng. Chúng tôi không nhận thông tin thẻ của bạn.</li>
  </ul>
  <p>Địa chỉ IP của bạn được dùng để giới hạn số lần thử đăng nhập và có thể có trong nhật ký máy chủ. Nhật ký máy chủ không chứa tin nhắn hay mã đăng nhập.</p>
</section>
<section>
  <h2>Mục đích sử dụng</h2>
  <p>Chúng tôi dùng dữ liệu để đăng nhập, trả lời tin nhắn, lưu ghi chép và áp dụng giới hạn của gói. Tin nhắn và ảnh được phân tích trên máy chủ của chúng tôi, không gửi đến dịch vụ AI bên ngoài.</p>
</section>
<section>
  <h2>Các bên liên quan</h2>
  <ul>
    <li>Nhà cung cấp máy chủ và email lưu dữ liệu và gửi mã đăng nhập thay chúng tôi.</li>
    <li>Apple hoặc Google xử lý thanh toán và nhận một mã ngẫu nhiên để gắn giao dịch với tài khoản của bạn.</li>
    <li>Nhập bằng giọng nói dùng tính năng nhận dạng của điện thoại, có thể gửi âm thanh đến Apple hoặc Google. Chúng tôi chỉ nhận phần chữ.</li>
    <li>Máy chủ gửi từ khoá tìm phim, sách và địa điểm xem thời tiết đến nguồn bên ngoài, không kèm danh tính của bạn. Ảnh bìa và bài báo được tải từ nơi phát hành, nên họ thấy địa chỉ IP của bạn.</li>
  </ul>
</section>
<section>
  <h2>Trên điện thoại của bạn</h2>
  <p>Ứng dụng giữ một bản dữ liệu để dùng khi không có mạng và xoá bản này khi bạn đăng xuất. Máy ảnh, thư viện ảnh, micro và thông báo chỉ được dùng khi bạn cho phép; bạn có thể thu hồi trong cài đặt hệ thống.</p>
</section>
<section>
  <h2>Lưu giữ và xoá</h2>
  <p>Dữ liệu được giữ trong thời gian tài khoản tồn tại. Mục bạn xoá sẽ rời khỏi danh sách ngay; tin nhắn về mục đó và một bản sao kỹ thuật dùng để tránh lưu trùng có thể còn đến khi bạn xoá tài khoản.</p>
  <p>Khi bạn xoá tài khoản trong Cài đặt, mọi ghi chép và ảnh sẽ được xoá trong vòng 30 ngày.</p>
</section>
<section>
  <h2>Quyền của bạn</h2>
  <p>Bạn có thể xem, sửa và xoá ghi chép ngay trong ứng dụng. Để yêu cầu bản sao dữ liệu, rút lại sự đồng ý hoặc khiếu nại, hãy viết cho chúng tôi. Khi chính sách thay đổi, chúng tôi cập nhật trang này và ngày ở trên.</p>
</section>
{% endblock %}
