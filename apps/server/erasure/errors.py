from core.errors import ApiError


class InvalidEmailError(ApiError):
    code = "invalid_email"
    messages = {
        "vi": "Email chưa đúng định dạng, bạn xem lại nhé.",
        "en": "That does not look like an email address.",
    }
