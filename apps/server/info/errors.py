from core.errors import ApiError


class InfoUnavailableError(ApiError):
    status_code = 503
    code = "info_unavailable"
    messages = {
        "vi": "Nguồn tin đang gián đoạn. Bạn thử lại sau ít phút nhé.",
        "en": "The source isn't responding. Please try again in a few minutes.",
    }
