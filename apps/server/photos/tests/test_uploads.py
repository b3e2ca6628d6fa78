from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from accounts.tests.clients import SignedInClient
from money.transactions.models import Transaction
from money.transactions.services import learn_category
from photos.models import PhotoUpload
from photos.services import delete_user_photos
from photos.tasks import fail_expired_reservations, run_photo_analysis
from photos.tests.api import get_error, is_stored, upload_photo

pytestmark = pytest.mark.usefixtures("set_recognized_text")

ITEMS = [
    {"name": "Gạo thơm 5kg", "amount": 165_000},
    {"name": "Mứt gừng", "amount": 89_000},
    {"name": "Trứng gà", "amount": 32_000},
]


def get_record(response):
    (record,) = response.json()["replies"][0]["pendingRecords"]
    return record


def test_receipt_is_parsed(api_client):
    assert upload_photo(api_client).json()["parsed"] == {
        "total": 286_000,
        "isTotalUncertain": False,
        "date": "2026-01-05",
        "merchant": "TẠP HÓA CO BA",
        "items": ITEMS,
    }


def test_receipt_proposes_one_transaction_and_saves_nothing(api_client):
    record = get_record(upload_photo(api_client))

    assert record["payload"] == {
        "amount": 286_000,
        "direction": "out",
        "category": "food",
        "note": "TẠP HÓA CO BA",
        "occurredOn": "2026-01-05",
    }
    assert not Transaction.objects.exists()


def test_saving_the_card_creates_a_transaction_with_source_photo(api_client):
    record = get_record(upload_photo(api_client))

    api_client.post("/pending-records/save", {"records": [{"id": record["id"]}]})

    assert list(Transaction.objects.values_list("amount", "source")) == [(286_000, "photo")]


def test_learned_category_of_the_merchant_is_proposed(api_client, user):
    learn_category(user=user, note="Tạp hóa Cô Ba", category="family")

    assert get_record(upload_photo(api_client))["payload"]["category"] == "family"


def test_history_has_the_photo_and_the_receipt_details(api_client):
    photo_id = upload_photo(api_client).json()["photoId"]

    reply, message = api_client.get("/messages").json()["results"]

    assert message["attachment"] == {
        "type": "photo",
        "photoId": photo_id,
        "width": 120,
        "height": 80,
    }
    assert (reply["replyTo"], reply["attachment"]["items"]) == (photo_id, ITEMS)


def test_reply_says_when_the_total_is_uncertain(api_client, set_recognized_text):
    set_recognized_text("Tong cong | 45.000")

    (reply,) = upload_photo(api_client).json()["replies"]

    assert reply["attachment"]["isTotalUncertain"] is True
    assert "**45.000\u00a0₫** mà chưa chắc" in reply["text"]


@time_machine.travel("2027-01-13T18:00Z")
def test_receipt_without_a_date_gets_the_local_date(user, set_recognized_text):
    set_recognized_text("Tong cong | 45.000")

    assert get_record(upload_photo(SignedInClient(user)))["payload"]["occurredOn"] == "2027-01-14"


def test_unreadable_receipt_leaves_no_message_or_file(api_client, user, set_recognized_text):
    set_recognized_text("Cam on quy khach")
    photo_id = uuid4()

    assert get_error(upload_photo(api_client, photo_id=photo_id)) == (422, "receipt_unreadable")
    assert api_client.get("/messages").json()["results"] == []
    assert not is_stored(user, photo_id)


def test_unexpected_exception_fails_the_analysis(api_client, monkeypatch):
    monkeypatch.setattr("photos.proposals.recognize_text", lambda _: 1 / 0)

    assert get_error(upload_photo(api_client)) == (422, "photo_analysis_failed")


def test_unfinished_analysis_returns_202_and_the_id_alone_gets_the_result(
    api_client, queued_photo_ids
):
    response = upload_photo(api_client)
    run_photo_analysis(queued_photo_ids[0])
    retry = api_client.post("/photos", {"id": response.json()["photoId"]})

    assert (response.status_code, retry.status_code) == (202, 200)
    assert retry.json()["parsed"]["total"] == 286_000


def test_unknown_id_without_an_image_is_refused(api_client):
    response = api_client.post("/photos", {"id": str(uuid4())})

    assert (response.status_code, set(response.json()["fields"])) == (400, {"kind", "image"})


def test_repeated_task_adds_one_card(api_client, queued_photo_ids):
    upload_photo(api_client)

    run_photo_analysis(queued_photo_ids[0])
    run_photo_analysis(queued_photo_ids[0])

    assert len(api_client.get("/messages").json()["results"]) == 2


def test_retry_after_the_reservation_expired_returns_422(api_client, queued_photo_ids):
    photo_id = upload_photo(api_client).json()["photoId"]

    with time_machine.travel(timezone.now() + timedelta(seconds=121)):
        response = upload_photo(api_client, photo_id=photo_id)

    assert get_error(response) == (422, "photo_analysis_failed")


def test_periodic_task_deletes_the_file_of_an_abandoned_upload(api_client, user, queued_photo_ids):
    photo_id = upload_photo(api_client).json()["photoId"]

    with time_machine.travel(timezone.now() + timedelta(seconds=121)):
        fail_expired_reservations()

    assert not is_stored(user, photo_id)


def test_another_users_photo_id_returns_404(api_client, other_user):
    photo_id = upload_photo(SignedInClient(other_user)).json()["photoId"]

    assert get_error(upload_photo(api_client, photo_id=photo_id)) == (404, "not_found")


def test_unknown_kind_names_the_field(api_client):
    assert list(upload_photo(api_client, kind="selfie").json()["fields"]) == ["kind"]


def test_deleting_a_user_deletes_the_files(api_client, user, django_capture_on_commit_callbacks):
    photo_id = upload_photo(api_client).json()["photoId"]
    assert is_stored(user, photo_id)

    with django_capture_on_commit_callbacks(execute=True):
        type(user).objects.filter(id=user.id).delete()

    assert not is_stored(user, photo_id)


def test_delete_user_photos_keeps_those_of_other_users(api_client, user, other_user):
    photo_id = upload_photo(api_client).json()["photoId"]
    other_photo_id = upload_photo(SignedInClient(other_user)).json()["photoId"]

    delete_user_photos(user=user)

    assert (is_stored(user, photo_id), is_stored(other_user, other_photo_id)) == (False, True)
    assert PhotoUpload.objects.get().user == other_user
