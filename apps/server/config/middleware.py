import logging

import psycopg
from django.db import Error as DatabaseError
from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin

from core.errors import ServerError
from core.views import build_error_response

logger = logging.getLogger(__name__)

# Connection exception, read-only standby, transaction rollback, insufficient resources, operator
# intervention. Other errors can depend on the request, whose retries would block the app's outbox.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "25006", "40", "53", "57")


class DatabaseUnavailableError(ServerError):
    status_code = 503
    code = "database_unavailable"


class DatabaseOutageMiddleware(MiddlewareMixin):
    """Answers 503 during an outage: the app retries that without limit, and a 500 only 5 times."""

    def process_exception(self, request: HttpRequest, exception: Exception) -> HttpResponse | None:
        if not is_transient_database_error(exception):
            return None
        logger.error("PostgreSQL is unavailable: %s", type(exception.__cause__).__name__)
        return build_error_response(request, DatabaseUnavailableError())


def is_transient_database_error(exception: Exception) -> bool:
    cause = exception.__cause__
    if not isinstance(exception, DatabaseError) or not isinstance(cause, psycopg.Error):
        return False
    if cause.sqlstate is None:
        # The server sent no error: the connection was lost, or the pool timed out.
        return isinstance(cause, psycopg.OperationalError)
    return cause.sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES)
