from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from accounts.models import Session
from accounts.sessions import create_session, issue_tokens
from core.tests.concurrency import run_concurrently


@pytest.fixture
def tokens(user, time_machine):
    time_machine.move_to("2027-01-28T00:00:00Z")
    return issue_tokens(session=create_session(user=user))


def get_me(access_token):
    return APIClient().get("/me", headers={"Authorization": f"Bearer {access_token}"})


def post_refresh(refresh_token, **kwargs):
    return APIClient().post("/auth/refresh", {"refreshToken": refresh_token}, **kwargs)


def post_logout(refresh_token):
    return APIClient().post("/auth/logout", {"refreshToken": refresh_token})


def test_authentication_costs_one_query(tokens, django_assert_num_queries):
    headers = {"Authorization": f"Bearer {tokens.access_token}"}

    # An unsupported method is refused after authentication and before any view code.
    with django_assert_num_queries(1):
        assert APIClient().post("/me", headers=headers).status_code == 405


def test_refresh_replaces_an_expired_access_token(tokens, time_machine):
    time_machine.shift(timedelta(minutes=31))
    assert get_me(tokens.access_token).status_code == 401

    response = post_refresh(
        tokens.refresh_token, headers={"Authorization": f"Bearer {tokens.access_token}"}
    )

    assert get_me(response.json()["accessToken"]).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(tokens):
    post_refresh(tokens.refresh_token)

    assert post_refresh(tokens.refresh_token).status_code == 200


def test_concurrent_refreshes_all_return_valid_tokens(transactional_db, tokens):
    responses = run_concurrently(lambda: post_refresh(tokens.refresh_token), thread_count=4)

    refresh_tokens = [response.json()["refreshToken"] for response in responses]
    assert [post_refresh(token).status_code for token in refresh_tokens] == [200] * 4


def test_refresh_extends_the_session(tokens, time_machine):
    time_machine.shift(timedelta(days=100))
    refresh_token = post_refresh(tokens.refresh_token).json()["refreshToken"]
    time_machine.shift(timedelta(days=100))
    Session.delete_expired_rows()

    assert post_refresh(tokens.refresh_token).status_code == 401
    assert post_refresh(refresh_token).status_code == 200


def test_logout_revokes_every_token_of_the_session(tokens):
    newer_tokens = post_refresh(tokens.refresh_token).json()

    assert post_logout(newer_tokens["refreshToken"]).status_code == 204

    assert post_refresh(tokens.refresh_token).status_code == 401
    assert post_refresh(newer_tokens["refreshToken"]).status_code == 401
    assert get_me(newer_tokens["accessToken"]).status_code == 401


def test_logout_leaves_other_devices_signed_in(tokens, api_client):
    post_logout(tokens.refresh_token)

    assert api_client.get("/me").status_code == 200


def test_repeated_logout_returns_204(tokens):
    post_logout(tokens.refresh_token)

    assert post_logout(tokens.refresh_token).status_code == 204


def test_tokens_of_deleted_user_return_401(tokens, user):
    user.delete()

    assert post_refresh(tokens.refresh_token).status_code == 401
    assert get_me(tokens.access_token).status_code == 401


def test_tokens_of_inactive_user_return_401(tokens, user):
    user.is_active = False
    user.save()

    assert post_refresh(tokens.refresh_token).status_code == 401
    assert get_me(tokens.access_token).status_code == 401


def test_token_types_are_not_interchangeable(tokens):
    assert post_refresh(tokens.access_token).status_code == 401
    assert get_me(tokens.refresh_token).status_code == 401
