"""Checks responses against openapi.yaml with Schemathesis, in this process."""

from contextlib import contextmanager
from uuid import uuid4

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from rest_framework.status import is_success
from schemathesis import GenerationMode
from schemathesis.specs.openapi import checks

from accounts.models import ActiveAssistant, AssistantKey
from accounts.sessions import create_session, issue_tokens
from accounts.tests.clients import SignedInClient
from photos.tests.images import encode_image
from routing.skills import Skill
from tests.examples import EXAMPLE_TIME, create_example_body
from tests.operations import OPERATIONS, ROW_FACTORIES, SCHEMA

pytestmark = [
    pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous"),
    pytest.mark.filterwarnings("ignore::django.core.cache.CacheKeyWarning"),
]

GENERATED_CASE_COUNT = 15
SENTENCES_PER_SKILL = 8
JSON_TYPE = "application/json"
# For a list without an entry in ROW_FACTORIES, the POST whose example adds a row to it.
WRITE_PATHS_BY_LIST_PATH = {
    "/card-draws": "/card-draws",
    "/card-draws/today": "/card-draws",
    "/vocabulary/history": "/vocabulary/answers",
}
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


@contextmanager
def keep_database_connection():
    """Disconnect the signals that would close the connection of the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    try:
        yield
    finally:
        for signal in (request_started, request_finished):
            signal.connect(close_old_connections)


@pytest.fixture(autouse=True)
def move_to_example_time(time_machine):
    time_machine.move_to(EXAMPLE_TIME)


@pytest.fixture
def check_case(user):
    """Send a case as `user`, who has every assistant on, and validate the response."""
    for assistant_key in AssistantKey:
        ActiveAssistant.objects.create(user=user, assistant_key=assistant_key)
    access_token = issue_tokens(session=create_session(user=user)).access_token
    application = get_wsgi_application()

    def send_and_validate(case):
        case.operation.app = application
        with keep_database_connection():
            response = case.call(headers={"Authorization": f"Bearer {access_token}"})
        case.validate_response(response, checks=CHECKS)
        return response

    return send_and_validate


def read_training_sentences(skill):
    path = settings.BASE_DIR / "routing" / "training" / f"{skill}.txt"
    sentences = path.read_text(encoding="utf-8").splitlines()
    return sentences[:: len(sentences) // SENTENCES_PER_SKILL]


def build_post_case(path, body):
    return API_SCHEMA[path]["POST"].Case(body=body, media_type=JSON_TYPE)


def create_listed_row(path, user):
    if create_row := ROW_FACTORIES.get(f"{path}/{{id}}"):
        create_row(user=user)
    elif write_path := WRITE_PATHS_BY_LIST_PATH.get(path):
        body = create_example_body(f"POST {write_path}", user=user)
        assert is_success(SignedInClient(user).post(write_path, body).status_code)


def create_example_case(operation, user):
    """Create the rows that the request needs: without one, a list is empty and an id is a 404."""
    if operation.method == "GET":
        create_listed_row(operation.path, user)
    fields = {"path_parameters": operation.create_row_parameters(owner=user)}
    if operation.json_body_schema:
        fields |= {"body": create_example_body(operation, user=user), "media_type": JSON_TYPE}
    return API_SCHEMA[operation.path][operation.method].Case(**fields)


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_example_request_succeeds(check_case, user, operation):
    response = check_case(create_example_case(operation, user))

    assert is_success(response.status_code), response.text


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_generated_requests_get_documented_responses(check_case, user, operation):
    example = create_example_case(operation, user)
    strategies = [example.operation.as_strategy(generation_mode=mode) for mode in GenerationMode]

    def check_and_roll_back(case):
        with transaction.atomic():
            check_case(case)
            transaction.set_rollback(True)

    @hypothesis_settings(
        max_examples=GENERATED_CASE_COUNT,
        phases=[Phase.generate],
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(strategies), st.data())
    def check_generated_case(case, data):
        case.path_parameters = example.path_parameters
        check_and_roll_back(case)
        # A wholly generated body seldom passes validation, so one field also goes into the example.
        if case.media_type == JSON_TYPE and isinstance(case.body, dict) and case.body:
            field_name = data.draw(st.sampled_from(list(case.body)))
            case.body = {**example.body, field_name: case.body[field_name]}
            check_and_roll_back(case)

    check_generated_case()


def test_upload_that_awaits_analysis_matches_the_schema(check_case, settings):
    settings.PHOTO_RESULT_TIMEOUT_SECONDS = 0
    body = {"id": str(uuid4()), "kind": "meal", "image": encode_image()}
    case = API_SCHEMA["/photos"]["POST"].Case(body=body, media_type="multipart/form-data")

    assert check_case(case).status_code == 202


# Generated text reaches almost no skill, and so none of the attachments and cards.
@pytest.mark.parametrize("skill", Skill)
def test_replies_and_saved_cards_match_the_schema(check_case, skill):
    for text in read_training_sentences(skill):
        body = {"id": str(uuid4()), "text": text, "sentAt": EXAMPLE_TIME}

        replies = check_case(build_post_case("/messages", body)).json()["replies"]

        records = [{"id": item["id"]} for reply in replies for item in reply["pendingRecords"]]
        if records:
            check_case(build_post_case("/pending-records/save", {"records": records}))
