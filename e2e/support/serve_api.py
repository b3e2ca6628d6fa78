"""Serves the API on a temporary database, named after DATABASE_URL's with the suffix _e2e."""

import sys

import django
import uvicorn
from django.core.management import call_command
from django.db import connection


def serve_api(port: int) -> None:
    django.setup()
    # Reports an unreachable PostgreSQL server in one line.
    call_command("create_database")
    connection.settings_dict["TEST"]["NAME"] = f"{connection.settings_dict['NAME']}_e2e"
    connection.creation.create_test_db(verbosity=0, autoclobber=True, serialize=False)
    connection.close()
    try:
        uvicorn.run("config.asgi:application", port=port, log_level="warning")
    finally:
        connection.creation.destroy_test_db(verbosity=0)


if __name__ == "__main__":
    serve_api(int(sys.argv[1]))
