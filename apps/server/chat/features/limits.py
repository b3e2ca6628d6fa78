"""Mentions the transaction limit to a free user who is close to it."""

from collections.abc import Sequence
from datetime import timedelta

from accounts.models import User
from chat.feature import ChatFeature, ConfirmedRecord
from core.errors import RateLimitedError
from core.locales import format_integer
from core.rate_limits import RateLimit
from messaging.drafts import ReplyDraft
from routing.records import TransactionRecord
from subscriptions.limits import TRANSACTION_NOTICE_THRESHOLD, get_transaction_limit

NOTICE_RATE_LIMIT = RateLimit("transaction_limit_notice", 1, timedelta(days=7))


def build_limit_notice(user: User, records: Sequence[ConfirmedRecord]) -> list[ReplyDraft]:
    limit = get_transaction_limit(user=user)
    if limit is None or all(record.kind != TransactionRecord.kind for record in records):
        return []
    transaction_count = user.transactions.count()
    if transaction_count < TRANSACTION_NOTICE_THRESHOLD:
        return []
    try:
        NOTICE_RATE_LIMIT.consume(user.id)
    except RateLimitedError:
        return []
    parameters = {
        "count": format_integer(transaction_count, user.locale),
        "limit": format_integer(limit, user.locale),
    }
    return [ReplyDraft("limits.transaction_notice", parameters)]


FEATURE = ChatFeature(after_save=build_limit_notice)
