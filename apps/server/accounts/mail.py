from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string

from accounts.codes import CODE_LIFETIME

SIGN_IN_MAIL_TEXTS = {
    "vi": {
        "subject": "{code} là mã đăng nhập Xóm Nhỏ",
        "heading": "Mời bạn vào xóm",
        "instruction": "Nhập mã này trong ứng dụng nhé:",
        "validity": "Mã dùng được một lần, trong {minutes} phút. Bạn đừng đưa mã cho ai nhé.",
        "footer": "Nếu bạn không yêu cầu mã này, bạn cứ bỏ qua email.",
    },
    "en": {
        "subject": "{code} is your Xóm Nhỏ sign-in code",
        "heading": "Come on in",
        "instruction": "Enter this code in the app to sign in:",
        "validity": "It works once, for {minutes} minutes. Please don't share it with anyone.",
        "footer": "If you didn't ask for this code, you can ignore this email.",
    },
}


def send_sign_in_mail(*, email: str, code: str, locale: str) -> None:
    minutes = CODE_LIFETIME // timedelta(minutes=1)
    texts = {
        name: text.format(code=code, minutes=minutes)
        for name, text in SIGN_IN_MAIL_TEXTS[locale].items()
    }
    context = {**texts, "code": code, "locale": locale, "operator_name": settings.OPERATOR_NAME}
    send_mail(
        subject=texts["subject"],
        message=render_to_string("accounts/sign_in_mail.txt", context),
        html_message=render_to_string("accounts/sign_in_mail.html", context),
        from_email=None,
        recipient_list=[email],
    )
