"""Checks responses against openapi.yaml with Schemathesis, in this process."""

from uuid import uuid4

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.specs.openapi import checks

from accounts.models import ActiveAssistant, AssistantKey
from accounts.sessions import create_session, issue_tokens
from routing.skills import Skill
from tests.operations import OPERATIONS, ROW_FACTORIES, SCHEMA

pytestmark = [
    pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous"),
    pytest.mark.filterwarnings("ignore::django.core.cache.CacheKeyWarning"),
]

EXAMPLE_COUNT = 15
SENTENCES_PER_SKILL = 8
CHECKS = [
    schemathesis.checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]
# test_authorization.py covers bad tokens.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
API_SCHEMA = schemathesis.openapi.from_dict(SCHEMA, config=CONFIG)


@pytest.fixture
def check_case(user):
    """Sends a case as `user`, who has every assistant on, and validates the response."""
    for assistant_key in AssistantKey:
        ActiveAssistant.objects.create(user=user, assistant_key=assistant_key)
    access_token = issue_tokens(session=create_session(user=user)).access_token
    application = get_wsgi_application()

    def send_and_validate(case):
        case.operation.app = application
        response = case.call(headers={"Authorization": f"Bearer {access_token}"})
        case.validate_response(response, checks=CHECKS)
        return response

    # These signals would close the connection that holds the test's transaction.
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield send_and_validate
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def read_training_sentences(skill):
    path = settings.BASE_DIR / "routing" / "training" / f"{skill}.txt"
    sentences = path.read_text(encoding="utf-8").splitlines()
    return sentences[:: len(sentences) // SENTENCES_PER_SKILL]


def build_post_case(path, body):
    return API_SCHEMA[path]["POST"].Case(body=body, media_type="application/json")


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_generated_requests_get_documented_responses(check_case, user, operation):
    api_operation = API_SCHEMA[operation.path][operation.method]
    # Without a row, a list is empty and every id is a 404.
    row_parameters = operation.create_row_parameters(owner=user)
    if create_listed_row := ROW_FACTORIES.get(f"{operation.path}/{{id}}"):
        create_listed_row(user=user)

    @seed(1)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of([api_operation.as_strategy(generation_mode=mode) for mode in GenerationMode]))
    def check_generated_case(case):
        case.path_parameters = {**case.path_parameters, **row_parameters}
        with transaction.atomic():
            check_case(case)
            transaction.set_rollback(True)

    check_generated_case()


# Generated text reaches almost no skill, and so none of the attachments and cards.
@pytest.mark.parametrize("skill", Skill)
def test_replies_and_saved_cards_match_the_schema(check_case, skill):
    for text in read_training_sentences(skill):
        body = {"id": str(uuid4()), "text": text, "sentAt": "2026-01-13T09:00:00+07:00"}

        replies = check_case(build_post_case("/messages", body)).json()["replies"]

        records = [{"id": item["id"]} for reply in replies for item in reply["pendingRecords"]]
        if records:
            check_case(build_post_case("/pending-records/save", {"records": records}))
