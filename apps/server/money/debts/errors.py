from core.errors import ApiError


class RepaymentTooLargeError(ApiError):
    code = "repayment_too_large"
    messages = {
        "vi": "Khoản nợ chỉ còn {remaining_amount} ₫. Bạn xem lại số tiền trả nhé.",
        "en": "Only {remaining_amount} ₫ is left to repay. Please check the amount.",
    }


class DebtBelowRepaymentsError(ApiError):
    code = "debt_below_repayments"
    messages = {
        "vi": "Khoản này đã trả {repaid_amount} ₫, nên số tiền nợ không thể ít hơn.",
        "en": "{repaid_amount} ₫ has been repaid, so the debt can't be less than that.",
    }


class DebtFullyRepaidError(ApiError):
    code = "debt_fully_repaid"
    messages = {
        "vi": "Khoản này đã trả đủ. Muốn mở lại, bạn xóa một lần trả nhé.",
        "en": "This debt is fully repaid. To reopen it, delete one of its repayments.",
    }


class NoOpenDebtError(ApiError):
    code = "no_open_debt"
    messages = {
        "vi": "Sổ nợ không còn khoản nào như vậy với {counterparty}.",
        "en": "There's no such open debt with {counterparty}.",
    }
