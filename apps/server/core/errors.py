from collections.abc import Mapping
from typing import Any, ClassVar

from core.locales import LocalizedText, format_integer


class ApiError(Exception):
    """An error that the API returns as `{code, message, fields?}`.

    Keyword arguments fill the placeholders of `messages`; integers get digit grouping.
    `fields` maps a field path to its message, and `extra` adds keys to the response body.
    """

    status_code: ClassVar[int] = 400
    code: ClassVar[str]
    messages: ClassVar[LocalizedText]

    def __init__(
        self,
        *,
        fields: Mapping[str, LocalizedText] | None = None,
        extra: Mapping[str, Any] | None = None,
        **parameters: object,
    ) -> None:
        super().__init__(self.code)
        self.fields = fields or {}
        self.extra = extra or {}
        self.parameters = parameters

    def format_message(self, locale: str) -> str:
        return format_text(self.messages, locale, **self.parameters)

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"} if self.status_code == 401 else {}

    def build_body(self, locale: str) -> dict[str, Any]:
        body = {"code": self.code, "message": self.format_message(locale), **self.extra}
        if self.fields:
            body["fields"] = {path: [text[locale]] for path, text in self.fields.items()}
        return body


def format_text(text: LocalizedText, locale: str, **parameters: object) -> str:
    values = {
        name: format_integer(value, locale) if isinstance(value, int) else value
        for name, value in parameters.items()
    }
    return text[locale].format(**values)


class InvalidInputError(ApiError):
    code = "invalid_input"
    messages = {
        "vi": "Có thông tin chưa đúng. Bạn kiểm tra lại giúp nhé.",
        "en": "Some details aren't right. Please check them.",
    }

    def format_message(self, locale: str) -> str:
        if len(self.fields) == 1:
            return next(iter(self.fields.values()))[locale]
        return super().format_message(locale)


class MalformedRequestError(ApiError):
    code = "malformed_request"
    messages = {
        "vi": "Không đọc được yêu cầu này. Bạn thử lại hoặc cập nhật ứng dụng nhé.",
        "en": "This request couldn't be read. Please try again or update the app.",
    }


class NotAuthenticatedError(ApiError):
    status_code = 401
    code = "not_authenticated"
    messages = {
        "vi": "Bạn đăng nhập lại để tiếp tục nhé.",
        "en": "Please sign in again to continue.",
    }


class PermissionDeniedError(ApiError):
    status_code = 403
    code = "permission_denied"
    messages = {
        "vi": "Tài khoản của bạn không làm được việc này.",
        "en": "Your account isn't allowed to do this.",
    }


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    messages = {
        "vi": "Không tìm thấy mục này. Có thể nó đã được xóa.",
        "en": "This item wasn't found. It may have been deleted.",
    }


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    messages = {
        "vi": "Thao tác này không được hỗ trợ.",
        "en": "This action isn't supported.",
    }


class LengthRequiredError(MalformedRequestError):
    status_code = 411
    code = "content_length_required"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    messages = {
        "vi": "Nội dung gửi lên lớn quá, tối đa {limit_kilobytes} KB.",
        "en": "That's too much to send at once. The limit is {limit_kilobytes} KB.",
    }


class UnsupportedMediaTypeError(ApiError):
    status_code = 415
    code = "unsupported_media_type"
    messages = {
        "vi": "Định dạng nội dung này không được hỗ trợ.",
        "en": "This content format isn't supported.",
    }


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    messages = {
        "vi": "Bạn thao tác hơi nhanh rồi. Thử lại sau {retry_after_seconds} giây nhé.",
        "en": "That was a little fast. Please try again in {retry_after_seconds} s.",
    }

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.parameters["retry_after_seconds"])}


class ServerError(ApiError):
    status_code = 500
    code = "server_error"
    messages = {
        "vi": "Xóm Nhỏ đang gặp trục trặc. Bạn thử lại sau một lát nhé.",
        "en": "Something went wrong on our side. Please try again in a moment.",
    }
