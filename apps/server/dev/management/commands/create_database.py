from typing import Any

import psycopg
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


class Command(BaseCommand):
    help = "Creates the database that DATABASE_URL names, unless it exists."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        parameters = {
            **connection.get_connection_params(),
            "autocommit": True,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        }
        if is_connectable(parameters):
            return
        database_name = parameters["dbname"]
        try:
            with psycopg.connect(**{**parameters, "dbname": "postgres"}) as server:
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                f"Cannot open or create the PostgreSQL database at DATABASE_URL: {reason}"
            ) from error
        self.stdout.write(f"Created database {database_name}.")


def is_connectable(parameters: dict[str, Any]) -> bool:
    try:
        psycopg.connect(**parameters).close()
    except psycopg.OperationalError:
        return False
    return True
