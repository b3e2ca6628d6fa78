from core.errors import ApiError


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "image_too_large"
    messages = {
        "vi": "Ảnh lớn quá, tối đa {limit_megabytes} MB và {limit_megapixels} megapixel.",
        "en": "The limit for a photo is {limit_megabytes} MB and {limit_megapixels} megapixels.",
    }


class ImageTooSmallError(ApiError):
    code = "image_too_small"
    messages = {
        "vi": "Ảnh nhỏ quá, mỗi chiều cần ít nhất {limit_pixels} điểm ảnh.",
        "en": "That photo is too small. Each side needs at least {limit_pixels} pixels.",
    }


class InvalidImageError(ApiError):
    code = "invalid_image"
    messages = {
        "vi": "Không mở được ảnh này. Bạn chọn một ảnh JPEG, PNG hoặc WebP khác nhé.",
        "en": "That file couldn't be opened. Please choose another JPEG, PNG or WebP photo.",
    }


class PhotoAttemptLimitError(ApiError):
    status_code = 429
    code = "photo_attempt_limit_reached"
    messages = {
        "vi": "Hôm nay đã có {limit} ảnh chưa đọc được. Bạn nhắn bằng chữ, mai gửi ảnh tiếp nhé.",
        "en": "{limit} photos couldn't be read today. Please type it in, and try again tomorrow.",
    }


class AnalysisError(ApiError):
    """An analysis that failed, and so used no quota."""

    status_code = 422
    code = "photo_analysis_failed"
    messages = {
        "vi": "Xóm Nhỏ chưa xem được ảnh này. Bạn gửi lại nhé, lượt ảnh vẫn còn nguyên.",
        "en": "We couldn't look at that photo. Please send it again; it didn't use your quota.",
    }


class ReceiptUnreadableError(AnalysisError):
    code = "receipt_unreadable"
    messages = {
        "vi": "Ủn chưa đọc ra tổng tiền. Bạn chụp lại trọn hóa đơn, hoặc nhắn số tiền cho Ủn nha.",
        "en": "Ủn couldn't find the total. Try a photo of the whole receipt, or type the amount.",
    }


class MealNotRecognizedError(AnalysisError):
    code = "meal_not_recognized"
    messages = {
        "vi": "Bơ chưa nhận ra món này. Bạn chọn món theo tên giúp Bơ nha.",
        "en": "Bơ couldn't tell what this dish is. You can pick it by name.",
    }


class MealRecognitionUnavailableError(AnalysisError):
    code = "meal_recognition_unavailable"
    messages = {
        "vi": "Lúc này Bơ chưa xem được ảnh món ăn. Bạn chọn món theo tên giúp Bơ nha.",
        "en": "Bơ can't look at meal photos right now. You can pick the dish by name.",
    }


def build_analysis_error(code: str) -> AnalysisError:
    classes_by_code = {subclass.code: subclass for subclass in AnalysisError.__subclasses__()}
    return classes_by_code.get(code, AnalysisError)()
