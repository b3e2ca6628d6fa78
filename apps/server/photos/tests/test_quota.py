from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from accounts.services import update_user
from accounts.tests.clients import SignedInClient
from accounts.tests.factories import UserFactory
from core.tests.concurrency import run_concurrently
from photos.models import PhotoState
from photos.selectors import count_photos_today
from photos.tasks import run_photo_analysis
from photos.tests.api import get_error, upload_photo
from photos.tests.factories import PhotoUploadFactory
from photos.tests.images import RECEIPT_TEXT

pytestmark = pytest.mark.usefixtures("set_recognized_text")


def upload_at(instant, user):
    with time_machine.travel(instant, tick=False):
        return upload_photo(SignedInClient(user)).status_code


def test_second_photo_of_a_free_user_returns_402(api_client):
    upload_photo(api_client)

    assert get_error(upload_photo(api_client)) == (402, "photo_limit_reached")


def test_premium_user_has_15_photos(db):
    user = UserFactory(premium_until=timezone.now() + timedelta(days=1))
    PhotoUploadFactory.create_batch(14, user=user)
    client = SignedInClient(user)

    assert [upload_photo(client).status_code for _ in range(2)] == [200, 402]


def test_repeated_upload_counts_once_and_returns_the_same_result(api_client, user):
    photo_id = uuid4()

    first, second = (upload_photo(api_client, photo_id=photo_id) for _ in range(2))

    assert (second.status_code, second.json()) == (200, first.json())
    assert count_photos_today(user=user) == 1


def test_failed_analysis_uses_no_quota(api_client, set_recognized_text):
    set_recognized_text("")
    assert upload_photo(api_client).status_code == 422
    set_recognized_text(RECEIPT_TEXT)

    assert upload_photo(api_client).status_code == 200


@pytest.mark.parametrize(
    ("error_code", "expected_status"), [("receipt_unreadable", 429), ("photo_analysis_failed", 200)]
)
def test_only_unrecognized_photos_count_toward_the_attempt_limit(
    api_client, user, error_code, expected_status
):
    PhotoUploadFactory.create_batch(10, user=user, state=PhotoState.FAILED, error_code=error_code)

    assert upload_photo(api_client).status_code == expected_status


def test_quota_resets_at_local_midnight(user):
    instants = ["2027-01-13T10:00+07:00", "2027-01-13T23:59:59+07:00", "2027-01-14T00:00+07:00"]

    assert [upload_at(instant, user) for instant in instants] == [200, 402, 200]


def test_changing_time_zone_does_not_reset_the_quota(user):
    upload_at("2027-01-13T20:00+07:00", user)
    update_user(user=user, time_zone="Pacific/Auckland")

    assert upload_at("2027-01-13T20:05+07:00", user) == 402


def test_moving_west_after_midnight_does_not_give_a_one_hour_day(user):
    upload_at("2027-01-13T20:00+07:00", user)
    update_user(user=user, time_zone="Asia/Dhaka")
    instants = ["2027-01-14T00:30+07:00", "2027-01-14T01:30+07:00"]

    assert [upload_at(instant, user) for instant in instants] == [200, 402]


def test_reservation_holds_quota_for_two_minutes(user, queued_photo_ids):
    instants = ["2027-01-13T10:00Z", "2027-01-13T10:01:59Z", "2027-01-13T10:02Z"]

    assert [upload_at(instant, user) for instant in instants] == [202, 402, 202]


def test_late_analysis_cannot_exceed_the_quota(user, queued_photo_ids):
    upload_at("2027-01-13T10:00Z", user)
    upload_at("2027-01-13T10:03Z", user)

    with time_machine.travel("2027-01-13T10:04Z"):
        for photo_id in queued_photo_ids:
            run_photo_analysis(photo_id)

        assert count_photos_today(user=user) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_cannot_exceed_the_quota(user):
    client = SignedInClient(user)

    statuses = run_concurrently(lambda: upload_photo(client).status_code, thread_count=6)

    assert sorted(statuses) == [200, 402, 402, 402, 402, 402]
