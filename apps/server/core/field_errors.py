"""Translates the error codes of DRF's fields and validators into messages for users."""

import re
from collections.abc import Iterator

from rest_framework.exceptions import ErrorDetail

from core.errors import format_text
from core.locales import Locale, LocalizedText

INVALID_MESSAGE = {"vi": "Giá trị này chưa hợp lệ.", "en": "This value isn't valid."}
REQUIRED_MESSAGE = {"vi": "Bạn điền mục này nhé.", "en": "Please fill this in."}
UNSUPPORTED_CHARACTER_MESSAGE = {
    "vi": "Nội dung có ký tự không được hỗ trợ.",
    "en": "This contains a character that isn't supported.",
}
MESSAGES_BY_CODE: dict[str | None, LocalizedText] = {
    "required": REQUIRED_MESSAGE,
    "null": REQUIRED_MESSAGE,
    "blank": REQUIRED_MESSAGE,
    "empty": {"vi": "Cần ít nhất một mục.", "en": "Add at least one item."},
    "null_characters_not_allowed": UNSUPPORTED_CHARACTER_MESSAGE,
    "surrogate_characters_not_allowed": UNSUPPORTED_CHARACTER_MESSAGE,
    "invalid_choice": {
        "vi": "Lựa chọn này không có trong danh sách.",
        "en": "This isn't one of the options.",
    },
    "invalid_email": {
        "vi": "Email chưa đúng định dạng, ví dụ: ten@gmail.com.",
        "en": "Enter an email address such as name@gmail.com.",
    },
    "invalid_date": {"vi": "Ngày này không hợp lệ.", "en": "This isn't a valid date."},
    "invalid_integer": {"vi": "Bạn nhập một số nguyên nhé.", "en": "Enter a whole number."},
    "invalid_time_zone": {"vi": "Múi giờ không hợp lệ.", "en": "This time zone isn't valid."},
    "min_value": {"vi": "Giá trị nhỏ nhất là {limit}.", "en": "The minimum is {limit}."},
    "max_value": {"vi": "Giá trị lớn nhất là {limit}.", "en": "The maximum is {limit}."},
    "min_length": {"vi": "Cần ít nhất {limit} ký tự.", "en": "Use at least {limit} characters."},
    "max_length": {"vi": "Tối đa {limit} ký tự.", "en": "Use at most {limit} characters."},
    "min_items": {"vi": "Cần ít nhất {limit} mục.", "en": "Add at least {limit} items."},
    "max_items": {"vi": "Tối đa {limit} mục.", "en": "Use at most {limit} items."},
}

# DRF reuses "invalid", "min_length" and "max_length" across field types and passes no
# parameters, so the type and the limit are available only in its English message.
SPECIFIC_CODES_BY_PATTERN = {
    re.compile(r"valid email"): "invalid_email",
    re.compile(r"^Date(time)? has wrong format"): "invalid_date",
    re.compile(r"valid integer"): "invalid_integer",
    re.compile(r"at least \d+ elements"): "min_items",
    re.compile(r"no more than \d+ elements"): "max_items",
}
LIMIT_PATTERN = re.compile(r"-?\d[\d.-]*\d|-?\d")


def localize_field_errors(details: object) -> dict[str, LocalizedText]:
    """Return the first error of each field, keyed by a dotted path such as `members.0.name`."""
    fields: dict[str, LocalizedText] = {}
    for path, detail in _flatten_details(details, ()):
        fields.setdefault(".".join(path) or "non_field_errors", _localize_detail(detail))
    return fields


def _flatten_details(
    details: object, path: tuple[str, ...]
) -> Iterator[tuple[tuple[str, ...], ErrorDetail]]:
    if isinstance(details, ErrorDetail):
        yield path, details
    elif isinstance(details, dict):
        for key, child in details.items():
            yield from _flatten_details(
                child, path if key == "non_field_errors" else (*path, str(key))
            )
    elif isinstance(details, list):
        for index, child in enumerate(details):
            is_message = isinstance(child, ErrorDetail)
            yield from _flatten_details(child, path if is_message else (*path, str(index)))


def _localize_detail(detail: ErrorDetail) -> LocalizedText:
    code = next(
        (code for pattern, code in SPECIFIC_CODES_BY_PATTERN.items() if pattern.search(detail)),
        detail.code,
    )
    text = MESSAGES_BY_CODE.get(code, INVALID_MESSAGE)
    limit = _find_limit(detail) if "{limit}" in text[Locale.EN] else None
    return {locale: format_text(text, locale, limit=limit) for locale in Locale.values}


def _find_limit(message: str) -> int | str:
    match = LIMIT_PATTERN.search(message)
    limit = match.group() if match else ""
    return int(limit) if limit.isdigit() else limit
