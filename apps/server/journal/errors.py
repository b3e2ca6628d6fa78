from core.errors import ApiError


class JournalEntryTooLongError(ApiError):
    code = "journal_entry_too_long"
    messages = {
        "vi": "Mỗi trang nhật ký chứa được {limit} ký tự. Bạn rút gọn bớt nhé.",
        "en": "A journal page holds {limit} characters. Please shorten it.",
    }
