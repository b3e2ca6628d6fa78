<!doctype html>
{# Tables and inline styles, because mail clients drop style sheets and flexible layout. #}
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#FFF9F2;color:#33263A;font-family:Nunito,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;text-align:center">
    <tr>
      <td style="padding:22px 24px 16px;border-radius:24px 24px 0 0;background:#82DFC0;color:#0A3B31;font-size:24px;line-height:32px;font-weight:800">Xóm Nhỏ</td>
    </tr>
    <tr>
      <td style="background:#FFFFFF">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
          <tr>
            {% for stripe in "123456789"|make_list %}
            <td height="20" style="border-radius:0 0 24px 24px;background:{% cycle '#82DFC0' '#D9F5E9' %}"></td>
            {% endfor %}
          </tr>
        </table>
      </td>
    </tr>
    <tr>
      <td style="padding:28px 24px 32px;border-radius:0 0 24px 24px;background:#FFFFFF">
        <h1 style="margin:0 0 8px;font-size:24px;line-height:32px">{{ heading }}</h1>
        <p style="margin:0 0 20px;font-size:16px;line-height:24px;color:#63566A">{{ instruction }}</p>
        <p style="margin:0 0 20px;padding:16px 0 16px 8px;border-radius:16px;background:#D9F5E9;color:#0A3B31;font-size:36px;line-height:44px;font-weight:800;letter-spacing:8px">{{ code }}</p>
        <p style="margin:0;font-size:14px;line-height:22px;color:#63566A">{{ validity }}</p>
      </td>
    </tr>
    <tr>
      <td style="padding:20px 24px;font-size:13px;line-height:20px;color:#6E6273">{{ footer }}<br>{{ operator_name }}</td>
    </tr>
  </table>
</body>
</html>
