from datetime import timedelta

from core.jobs import periodic_task
from money.transactions.services import purge_deleted_transactions


@periodic_task(timedelta(hours=1))
def purge_expired_transactions() -> None:
    purge_deleted_transactions()
