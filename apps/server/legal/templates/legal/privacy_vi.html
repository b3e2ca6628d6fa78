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
    <li>Tin nhắn của bạn và câu trả lời của các trợ lý.</li>
    <li>Thu chi, ngân sách, khoản nợ và các lần chia tiền, kể cả tên người khác mà bạn nhập và danh mục bạn chọn cho từng khoản.</li>
    <li>Bữa ăn và số liệu ước tính, nhật ký và tâm trạng, lời nhắc và ngày giỗ.</li>
    <li>Tiến độ học từ vựng, lượt rút bài và trò chơi tiệm hoa.</li>
    <li>Ảnh hóa đơn và món ăn bạn tải lên, không kèm vị trí hay thông tin máy ảnh. Chỉ tài khoản của bạn mở được ảnh; ảnh không đọc được sẽ bị xóa ngay.</li>
    <li>Loại gói, trạng thái, thời hạn đăng ký và mã giao dịch của cửa hàng. Chúng tôi không nhận thông tin thẻ của bạn.</li>
  </ul>
  <p>Địa chỉ IP của bạn được dùng để giới hạn số lần thử đăng nhập và có thể có trong nhật ký máy chủ. Nhật ký máy chủ không chứa tin nhắn, từ khóa tìm kiếm hay mã đăng nhập. Ứng dụng không đọc vị trí hay danh bạ của bạn.</p>
</section>
<section>
  <h2>Mục đích sử dụng</h2>
  <p>Chúng tôi dùng dữ liệu để đăng nhập, trả lời tin nhắn, lưu ghi chép và áp dụng giới hạn của gói. Tin nhắn và ảnh được phân tích trên máy chủ của chúng tôi, không gửi đến dịch vụ AI bên ngoài.</p>
</section>
<section>
  <h2>Các bên liên quan</h2>
  <ul>
    <li>Nhà cung cấp máy chủ và email lưu dữ liệu và gửi mã đăng nhập thay chúng tôi.</li>
    <li>Apple hoặc Google xử lý thanh toán và nhận một mã ngẫu nhiên để gắn giao dịch với tài khoản của bạn. Chúng tôi không gửi email của bạn cho họ.</li>
    <li>Nhập bằng giọng nói dùng tính năng nhận dạng của điện thoại, có thể gửi âm thanh đến Apple hoặc Google. Chúng tôi chỉ nhận phần chữ.</li>
    <li>Máy chủ gửi từ khóa tìm phim, sách đến Wikidata, Wikipedia và Open Library, và tọa độ của địa phương bạn chọn đến MET Norway, không kèm danh tính của bạn. Ảnh bìa và bài báo được tải từ nơi phát hành, nên họ thấy địa chỉ IP của bạn.</li>
  </ul>
</section>
<section>
  <h2>Trên điện thoại của bạn</h2>
  <p>Ứng dụng giữ một bản dữ liệu để dùng khi không có mạng và xóa bản này khi bạn đăng xuất. Ảnh chờ tải lên nằm trên máy đến khi gửi xong và có thể có trong bản sao lưu của điện thoại. Tệp CSV xuất gần nhất nằm trong bộ nhớ đệm của ứng dụng đến lần xuất sau. Máy ảnh, thư viện ảnh, micro và thông báo chỉ được dùng khi bạn cho phép; bạn có thể thu hồi trong cài đặt hệ thống.</p>
</section>
<section>
  <h2>Lưu giữ và xóa</h2>
  <p>Dữ liệu được giữ trong thời gian tài khoản tồn tại. Mục bạn xóa sẽ rời khỏi danh sách ngay. Giao dịch đã xóa được giữ khoảng một ngày để bạn hoàn tác. Ảnh đã tải lên, tin nhắn, câu trả lời có nhắc đến một mục, các danh mục bạn đã chọn và một bản sao kỹ thuật dùng để tránh lưu trùng có thể còn đến khi bạn xóa tài khoản.</p>
  <p>Bạn có thể xóa tài khoản trong Cài đặt hoặc tại <a href="delete-account?locale=vi">trang xóa tài khoản</a>. Tài khoản ngừng hoạt động ngay; mọi ghi chép và ảnh, kể cả trong bản sao lưu, được xóa trong vòng 30 ngày. Việc này không hủy gói đăng ký ở cửa hàng.</p>
  <p>Sau đó chúng tôi giữ một mã tài khoản ngẫu nhiên, để tài khoản không xuất hiện lại khi khôi phục bản sao lưu, và thông tin giao dịch mua không còn gắn với bạn, để bạn khôi phục được gói. Thông báo từ cửa hàng được giữ 60 ngày.</p>
</section>
<section>
  <h2>Quyền của bạn</h2>
  <p>Bạn có thể xem, sửa và xóa ghi chép và xuất sổ thu chi ngay trong ứng dụng. Để yêu cầu bản sao dữ liệu, rút lại sự đồng ý hoặc khiếu nại, hãy viết cho chúng tôi. Khi chính sách thay đổi, chúng tôi cập nhật trang này và ngày ở trên.</p>
</section>
{% endblock %}
