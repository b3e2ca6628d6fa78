import pytest
from rest_framework.test import APIClient

from accounts.models import SignInCode, User
from accounts.tests.factories import UserFactory
from config import settings as production_settings
from core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "lan@example.com"


@pytest.fixture(autouse=True)
def use_production_limits(settings, time_machine):
    time_machine.move_to("2027-01-28T00:00:00Z", tick=False)
    settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR = production_settings.SIGN_IN_CODES_PER_EMAIL_PER_HOUR


@pytest.fixture
def code(mailoutbox):
    request_code()
    return mailoutbox[0].subject[:6]


def request_code(email=EMAIL, **kwargs):
    return APIClient().post("/auth/code", {"email": email}, **kwargs)


def verify_code(code, email=EMAIL, **kwargs):
    return APIClient().post("/auth/verify", {"email": email, "code": code}, **kwargs)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_sign_in_creates_user_without_assistants(code):
    body = verify_code(code).json()

    response = APIClient().get("/me", headers={"Authorization": f"Bearer {body['accessToken']}"})

    assert response.json() == body["user"]
    assert (body["user"]["email"], body["user"]["assistantKeys"]) == (EMAIL, [])


def test_new_user_gets_locale_of_accept_language(code):
    response = verify_code(code, headers={"Accept-Language": "en"})

    assert response.json()["user"]["locale"] == "en"


def test_letter_case_and_surrounding_spaces_in_email_do_not_matter(mailoutbox):
    user = UserFactory(email=EMAIL)
    request_code(" Lan@Example.COM ")

    response = verify_code(mailoutbox[0].subject[:6], "LAN@example.com\u00a0")

    assert response.json()["user"]["id"] == str(user.id)


def test_spaces_in_pasted_code_do_not_matter(code):
    assert verify_code(f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize(
    "email",
    ["lan@", "lan@gmail", "lan@gmảil.com", "lân@gmail.com", "lan@localhost", "a b@gmail.com"],
)
def test_invalid_email_names_the_expected_format(email):
    response = request_code(email, headers={"Accept-Language": "en"})

    assert response.status_code == 400
    assert response.json()["fields"] == {
        "email": ["Enter an email address such as name@gmail.com."]
    }


def test_requesting_code_creates_no_user(code):
    assert not User.objects.exists()


def test_code_is_not_stored_in_plain_text(code):
    assert code not in SignInCode.objects.get().code_hash


def test_codes_differ_between_requests(mailoutbox):
    for index in range(5):
        request_code(f"user{index}@example.com")

    assert len({mail.subject for mail in mailoutbox}) > 1


def test_code_is_single_use(code):
    verify_code(code)

    assert verify_code(code).status_code == 401


def test_code_is_valid_only_for_its_email(code):
    request_code("minh@example.com")

    assert verify_code(code, "minh@example.com").status_code == 401


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(code, time_machine, age_seconds, expected_status):
    time_machine.shift(age_seconds)

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_void_after_five_wrong_attempts(code, wrong_count, expected_status):
    for _ in range(wrong_count):
        verify_code(build_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_concurrent_wrong_attempts_cannot_exceed_five(transactional_db, code):
    responses = run_concurrently(lambda: verify_code(build_wrong_code(code)), thread_count=8)

    assert [response.json()["code"] for response in responses].count("invalid_code") == 5


def test_concurrent_uses_of_one_code_sign_in_once(transactional_db, code):
    responses = run_concurrently(lambda: verify_code(code), thread_count=4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_resend_within_60_seconds_returns_429_with_retry_after(code, time_machine, mailoutbox):
    time_machine.shift(18)

    response = request_code()

    assert (response.status_code, response["Retry-After"]) == (429, "42")
    assert len(mailoutbox) == 1


def test_resend_replaces_a_void_code(code, time_machine, mailoutbox):
    for _ in range(5):
        verify_code(build_wrong_code(code))
    time_machine.shift(60)

    request_code()

    assert verify_code(mailoutbox[1].subject[:6]).status_code == 200


def test_new_code_can_be_requested_right_after_sign_in(code):
    verify_code(code)

    assert request_code().status_code == 204


def test_seventh_code_for_one_email_in_an_hour_returns_429(time_machine):
    status_codes = []
    for index in range(7):
        status_codes.append(request_code(REMOTE_ADDR=f"192.0.2.{index}").status_code)
        time_machine.shift(60)

    assert status_codes == [204] * 6 + [429]


def test_client_limit_spans_emails_and_both_routes(settings):
    settings.SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR = 2
    request_code("first@example.com")
    verify_code("123456", "second@example.com")

    assert request_code("third@example.com").status_code == 429
    assert request_code("third@example.com", REMOTE_ADDR="192.0.2.1").status_code == 204


def test_responses_do_not_reveal_whether_an_account_exists(mailoutbox):
    UserFactory(email=EMAIL, locale="en")

    def collect_responses(email):
        responses = [request_code(email), request_code(email)]
        responses.append(verify_code(build_wrong_code(mailoutbox[-1].subject[:6]), email))
        return [(response.status_code, response.content) for response in responses]

    assert collect_responses(EMAIL) == collect_responses("unknown@example.com")


def test_inactive_user_cannot_sign_in(code):
    UserFactory(email=EMAIL, is_active=False)

    assert verify_code(code).status_code == 401


def test_sending_a_code_deletes_expired_codes(code, time_machine):
    time_machine.shift(600)

    request_code("minh@example.com")

    assert list(SignInCode.objects.values_list("email", flat=True)) == ["minh@example.com"]
