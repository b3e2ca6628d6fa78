from core.errors import ApiError


class SearchUnavailableError(ApiError):
    status_code = 503
    code = "search_unavailable"
    messages = {
        "vi": "Nguồn tra cứu đang bận. Bạn thử lại sau một phút nhé.",
        "en": "The catalogue is busy. Please try again in a minute.",
    }
