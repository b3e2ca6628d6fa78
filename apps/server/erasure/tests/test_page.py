from urllib.parse import urlencode

import pytest

from accounts.tests.factories import UserFactory

EMAIL = "lan@example.test"


@pytest.fixture
def submit_form(anonymous_client):
    def post_fields(**fields):
        return anonymous_client.post(
            "/delete-account?locale=en",
            urlencode(fields),
            content_type="application/x-www-form-urlencoded",
        )

    return post_fields


def test_page_warns_that_the_store_subscription_continues(anonymous_client):
    response = anonymous_client.get("/delete-account?locale=en")

    assert "Premium is not cancelled for you" in response.text


def test_mailed_code_deletes_the_account(submit_form):
    user = UserFactory(email=EMAIL)
    submit_form(email=EMAIL)

    submit_form(email=EMAIL, code="000000")

    user.refresh_from_db()
    assert not user.is_active


def test_address_without_an_account_is_not_reported_as_deleted(submit_form):
    submit_form(email=EMAIL)

    response = submit_form(email=EMAIL, code="000000")

    assert "No account uses this email" in response.text


def test_wrong_code_deletes_nothing(submit_form):
    user = UserFactory(email=EMAIL)
    submit_form(email=EMAIL)

    response = submit_form(email=EMAIL, code="123456")

    user.refresh_from_db()
    assert user.is_active
    assert "That code is wrong or has expired" in response.text


def test_invalid_address_is_shown_as_text(submit_form):
    response = submit_form(email='"><b>')

    assert "That does not look like an email address" in response.text
    assert 'value="&quot;&gt;&lt;b&gt;"' in response.text
