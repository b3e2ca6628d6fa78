from core.errors import ApiError


class StoreError(ApiError):
    """`reason` is for the log and the operator, and never contains a receipt."""

    def __init__(self, reason: str) -> None:
        super().__init__()
        self.reason = reason


class InvalidReceiptError(StoreError):
    code = "invalid_receipt"
    messages = {
        "vi": "Cửa hàng không xác nhận giao dịch mua này.",
        "en": "The store didn't confirm this purchase.",
    }


class StoreUnavailableError(StoreError):
    status_code = 503
    code = "store_unavailable"
    messages = {
        "vi": "Chưa kết nối được với cửa hàng. Gói của bạn vẫn giữ nguyên, bạn thử lại sau nhé.",
        "en": "The store can't be reached. Your plan hasn't changed; please try again later.",
    }


class PurchaseOwnedError(ApiError):
    status_code = 409
    code = "purchase_owned_by_another_account"
    messages = {
        "vi": "Gói này thuộc một tài khoản Xóm Nhỏ khác. Bạn đăng nhập tài khoản đó để dùng nhé.",
        "en": "This subscription belongs to another Xóm Nhỏ account. Sign in to it to use Premium.",
    }
