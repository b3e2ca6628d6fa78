{% extends "legal/base.html" %}
{% block title %}{% if locale == "vi" %}Xóa tài khoản{% else %}Delete your account{% endif %}{% endblock %}
{% block content %}
<h1>{% if locale == "vi" %}Xóa tài khoản{% else %}Delete your account{% endif %}</h1>
{% if step != "no_account" %}
<section class="summary">
  {% if locale == "vi" %}
  <p>Khi xóa, tài khoản ngừng hoạt động ngay. Tin nhắn, sổ sách, nhật ký và ảnh sẽ bị xóa vĩnh viễn trong vòng 30 ngày.</p>
  <p><strong>Gói Premium không tự hủy.</strong> Bạn hủy gói trong App Store hoặc Google Play để không bị tính phí nữa.</p>
  {% else %}
  <p>A deleted account stops working at once. Messages, records, journal and photos are erased for good within 30 days.</p>
  <p><strong>Premium is not cancelled for you.</strong> Cancel it in the App Store or Google Play to stop being charged.</p>
  {% endif %}
</section>
{% endif %}
<section>
  {% if step == "done" %}
  <h2 role="status">{% if locale == "vi" %}Đã xóa tài khoản{% else %}Your account is deleted{% endif %}</h2>
  <p>{% if locale == "vi" %}Cảm ơn bạn đã ghé xóm.{% else %}Thank you for visiting.{% endif %}</p>
  {% elif step == "no_account" %}
  <h2 role="status">{% if locale == "vi" %}Không có tài khoản nào dùng email này{% else %}No account uses this email{% endif %}</h2>
  <p><a href="?locale={{ locale }}">{% if locale == "vi" %}Thử email khác{% else %}Try another address{% endif %}</a></p>
  {% else %}
  <form method="post" action="?locale={{ locale }}">
    {% if step == "email" %}
    <label for="email">{% if locale == "vi" %}Email của tài khoản{% else %}The account’s email{% endif %}</label>
    <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required>
    {% else %}
    <input name="email" type="hidden" value="{{ email }}">
    <label for="code">{% if locale == "vi" %}Mã đăng nhập 6 số vừa gửi tới{% else %}The 6-digit sign-in code sent to{% endif %} {{ email }}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
    {% endif %}
    {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
    {% if step == "email" %}
    <button>{% if locale == "vi" %}Gửi mã xác nhận{% else %}Send a code{% endif %}</button>
    {% else %}
    <button class="danger">{% if locale == "vi" %}Xóa vĩnh viễn{% else %}Delete for good{% endif %}</button>
    <p><a href="?locale={{ locale }}">{% if locale == "vi" %}Gửi mã mới{% else %}Send a new code{% endif %}</a></p>
    {% endif %}
  </form>
  {% endif %}
</section>
{% endblock %}
