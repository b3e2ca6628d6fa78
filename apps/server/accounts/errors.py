from core.errors import ApiError, RateLimitedError


class InvalidCodeError(ApiError):
    status_code = 401
    code = "invalid_code"
    messages = {
        "vi": "Mã chưa đúng hoặc đã hết hạn. Bạn kiểm tra lại hoặc gửi mã mới nhé.",
        "en": "That code is wrong or has expired. Check it, or request a new one.",
    }


class CodeAttemptsExceededError(ApiError):
    status_code = 401
    code = "code_attempts_exceeded"
    messages = {
        "vi": "Mã này đã bị nhập sai {limit} lần nên không dùng được nữa. Bạn gửi mã mới nhé.",
        "en": "This code no longer works after {limit} wrong tries. Please request a new one.",
    }


class AccountDeletedError(ApiError):
    status_code = 401
    code = "account_deleted"
    messages = {"vi": "Tài khoản này đã được xóa.", "en": "This account has been deleted."}


class ResendTooSoonError(RateLimitedError):
    code = "resend_too_soon"
    messages = {
        "vi": "Mã vừa được gửi đi. Bạn có thể gửi lại sau {retry_after_seconds} giây.",
        "en": "A code was just sent. You can request another in {retry_after_seconds} s.",
    }


class SignInRateLimitedError(RateLimitedError):
    messages = {
        "vi": "Bạn đã thử đăng nhập nhiều lần. Thử lại sau {retry_after_minutes} phút nhé.",
        "en": "Too many sign-in attempts. Please try again in {retry_after_minutes} min.",
    }


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    messages = {
        "vi": "Chưa gửi được email. Bạn kiểm tra địa chỉ rồi thử lại nhé.",
        "en": "We couldn't send the email. Please check the address and try again.",
    }


class TooManyAssistantsError(ApiError):
    code = "too_many_assistants"
    messages = {
        "vi": "Tắt bớt một trợ lý trước nhé. Bạn bật được tối đa {limit} trợ lý.",
        "en": "Turn one off first. Up to {limit} assistants can be on.",
    }


class NoAssistantError(ApiError):
    code = "no_assistant"
    messages = {
        "vi": "Bạn giữ lại ít nhất một trợ lý nhé.",
        "en": "Keep at least one assistant on.",
    }
