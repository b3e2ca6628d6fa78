{% extends "legal/base.html" %}
{% block title %}Điều khoản sử dụng{% endblock %}
{% block content %}
<h1>Điều khoản sử dụng</h1>
<p class="date">Cập nhật ngày 10/01/2027</p>
<section class="summary">
  <h2>Tóm tắt</h2>
  <p>Xóm Nhỏ là nhóm trợ lý cho việc hằng ngày, do {{ operator_name }} vận hành. Khi đăng nhập, bạn đồng ý với các điều khoản này. Những gì bạn ghi là của bạn, và bạn có thể rời đi bất cứ lúc nào.</p>
</section>
<section>
  <h2>Tài khoản của bạn</h2>
  <p>Xóm Nhỏ dành cho người trưởng thành. Bạn đăng nhập bằng mã dùng một lần gửi qua email, vì vậy hãy giữ hộp thư an toàn và không đưa mã cho người khác. Bạn có thể <a href="delete-account?locale=vi">xóa tài khoản</a> bất cứ lúc nào.</p>
</section>
<section>
  <h2>Giới hạn của các trợ lý</h2>
  <ul>
    <li>Trợ lý hoạt động tự động và có thể hiểu sai một câu nói hay tấm ảnh. Hãy xem lại thẻ xác nhận trước khi lưu.</li>
    <li>Số calo và dinh dưỡng là ước tính để tham khảo, không phải lời khuyên y tế và không thay thế bác sĩ hay chuyên gia dinh dưỡng.</li>
    <li>Giá vàng và tỷ giá chỉ để tham khảo, không phải lời khuyên đầu tư. Giá, thời tiết và tin tức lấy từ nguồn bên ngoài và có thể đã cũ.</li>
    <li>Trải bài chỉ để giải trí và chiêm nghiệm, không dự đoán tương lai và không nên dùng cho các quyết định quan trọng.</li>
    <li>Ứng dụng chỉ tra cứu thông tin phim và sách, không phát phim và không chứa nội dung sách.</li>
    <li>Lời nhắc phụ thuộc vào cài đặt thông báo và pin của điện thoại.</li>
    <li>Xu trong trò chơi tiệm hoa không có giá trị quy đổi thành tiền.</li>
  </ul>
</section>
<section>
  <h2>Gói miễn phí và Premium</h2>
  <ul>
    <li>Gói miễn phí có đủ mọi trợ lý, lưu tối đa 1.000 giao dịch và 1 ảnh mỗi ngày.</li>
    <li>Premium bỏ giới hạn giao dịch và cho phép 15 ảnh mỗi ngày. Đây là gói theo tháng hoặc theo năm, thanh toán qua App Store hoặc Google Play với giá hiển thị trước khi mua.</li>
    <li>Gói tự động gia hạn, trừ khi bạn hủy trong tài khoản cửa hàng ít nhất 24 giờ trước khi hết kỳ. Việc hoàn tiền theo chính sách của cửa hàng.</li>
    <li>Khi Premium hết hạn, bạn vẫn xem được mọi dữ liệu, và thêm được giao dịch khi đang lưu dưới 1.000 giao dịch.</li>
    <li>Xóa ứng dụng hay xóa tài khoản không hủy gói đăng ký.</li>
  </ul>
</section>
<section>
  <h2>Nội dung và cách sử dụng</h2>
  <p>Bạn cho phép chúng tôi lưu và xử lý nội dung bạn nhập chỉ để cung cấp ứng dụng cho bạn. Không tải lên nội dung trái pháp luật, truy cập tài khoản của người khác hay gây gián đoạn dịch vụ. Tài khoản vi phạm có thể bị tạm khóa.</p>
</section>
<section>
  <h2>Dịch vụ và thay đổi</h2>
  <p>Chúng tôi cố gắng giữ Xóm Nhỏ ổn định và chính xác, nhưng không thể cam kết không bao giờ có gián đoạn hay sai sót. Điều khoản này không hạn chế quyền của bạn theo luật bảo vệ người tiêu dùng. Khi có thay đổi, chúng tôi cập nhật trang này và ngày ở trên.</p>
</section>
{% endblock %}
