from core.errors import ApiError, RateLimitedError


class AmountTooSmallError(ApiError):
    status_code = 400
    code = "amount_too_small"
    messages = {
        "vi": "Số tiền cần lớn hơn 0\u00a0₫",
        "en": "The amount must be more than 0\u00a0₫",
    }


class AmountTooLargeError(ApiError):
    status_code = 400
    code = "amount_too_large"
    messages = {
        "vi": "Số tiền tối đa là 1.000 tỷ\u00a0₫",
        "en": "The amount can be at most 1,000 billion\u00a0₫",
    }


class MessageRateLimitedError(RateLimitedError):
    messages = {
        "vi": "Mỗi phút gửi được tối đa {limit} tin. Thử lại sau {retry_after_seconds} giây nhé.",
        "en": "The limit is {limit} messages a minute. Try again in {retry_after_seconds} s.",
    }


class NoActiveAssistantError(ApiError):
    status_code = 409
    code = "no_active_assistant"
    messages = {
        "vi": "Bạn bật ít nhất một trợ lý rồi nhắn lại nha.",
        "en": "Switch on at least one assistant, then send this again.",
    }


class RecordAlreadyDecidedError(ApiError):
    status_code = 409
    code = "record_already_decided"
    messages = {
        "vi": "Thẻ này đã được lưu hoặc hủy trước đó rồi.",
        "en": "This card was already saved or cancelled.",
    }
