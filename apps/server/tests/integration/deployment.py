"""The processes of docs/deployment.md, with the production settings."""

import os
import re
import sys
from email import message_from_bytes, policy

import psycopg
from aiosmtpd.controller import Controller
from celery import Celery
from django.conf import settings

from tests.integration.services import (
    HOST,
    Service,
    create_postgresql,
    create_redis,
    find_free_port,
)
from tests.processes import PRODUCTION_ENVIRONMENT


class Mailbox:
    def __init__(self):
        self.codes_by_email = {}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        subject = message_from_bytes(envelope.content, policy=policy.default)["Subject"]
        self.codes_by_email[envelope.rcpt_tos[0]] = re.search(r"\d{6}", subject)[0]
        return "250 OK"


class Deployment:
    def __init__(self, directory):
        self.directory = directory
        postgresql_port, redis_port = find_free_port(), find_free_port()
        self.postgresql = create_postgresql(directory=directory, port=postgresql_port)
        self.redis = create_redis(directory=directory, port=redis_port)
        self.mailbox = Mailbox()
        self.smtp_server = Controller(self.mailbox, hostname=HOST, port=find_free_port())
        self.cluster_url = f"postgres://postgres@{HOST}:{postgresql_port}"
        self.database_url = f"{self.cluster_url}/postgres"
        self.redis_url = f"redis://{HOST}:{redis_port}"
        self.environment = {
            **PRODUCTION_ENVIRONMENT,
            "ALLOWED_HOSTS": HOST,
            "TRUSTED_PROXY_COUNT": "1",
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "EMAIL_HOST": HOST,
            "EMAIL_PORT": str(self.smtp_server.port),
            "EMAIL_USE_TLS": "false",
            "MEDIA_ROOT": str(directory / "media"),
            "LOG_LEVEL": "INFO",
        }
        self.api_ports = [find_free_port(), find_free_port()]
        self.api_servers = [self.create_api_server(port) for port in self.api_ports]
        self.worker = self.create_worker("celery")
        self.services = [self.postgresql, self.redis, *self.api_servers, self.worker]

    def create_python_service(self, name, command, *, ready_text, **variables):
        return Service(
            [sys.executable, "-m", *command.split()],
            log_path=self.directory / f"{name}.log",
            ready_text=ready_text,
            cwd=settings.BASE_DIR,
            env={"PATH": os.environ["PATH"], **self.environment, **variables},
        )

    def create_api_server(self, port, **variables):
        command = f"uvicorn config.asgi:application --port {port} --no-proxy-headers"
        return self.create_python_service(
            f"api-{port}", command, ready_text="Uvicorn running", **variables
        )

    def create_worker(self, queue, *, name=None, **variables):
        command = f"celery --app config worker --queues {queue} --hostname {queue}@%h"
        return self.create_python_service(
            name or queue, f"{command} --concurrency 1", ready_text=" ready.", **variables
        )

    def execute_sql(self, query, *parameters, database="postgres"):
        """Return the first column of the result's rows."""
        with psycopg.connect(f"{self.cluster_url}/{database}", autocommit=True) as connection:
            cursor = connection.execute(query, parameters)
            return [row[0] for row in cursor] if cursor.description else []

    def enqueue_task(self, task_name, *arguments):
        with (
            Celery(set_as_current=False) as app,
            app.connection_for_write(self.redis_url) as connection,
        ):
            app.send_task(task_name, arguments, connection=connection, ignore_result=True)
