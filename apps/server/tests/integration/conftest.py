from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.integration.deployment import Deployment
from tests.processes import run_manage


@pytest.fixture(scope="package")
def migrated_deployment():
    with ExitStack() as stack:
        # Under root, PostgreSQL's account could not enter pytest's own temporary directory.
        deployment = Deployment(Path(stack.enter_context(TemporaryDirectory())))
        for service in deployment.services:
            stack.callback(service.stop)
        deployment.smtp_server.start()
        stack.callback(deployment.smtp_server.stop)
        deployment.postgresql.start()
        result = run_manage("migrate", environment=deployment.environment)
        assert result.returncode == 0, result.stderr
        yield deployment


@pytest.fixture
def deployment(migrated_deployment):
    """The deployment, after starting any service that an earlier test stopped."""
    for service in migrated_deployment.services:
        service.start()
    return migrated_deployment
