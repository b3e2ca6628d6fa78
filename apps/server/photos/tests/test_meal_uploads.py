import pytest
import time_machine

from accounts.tests.clients import SignedInClient
from nutrition.models import Meal
from photos.meals import DishPrediction
from photos.meals.tests.images import draw_noodle_soup
from photos.selectors import count_photos_today
from photos.tests.api import get_error, upload_photo
from photos.tests.images import encode_image

PREDICTIONS = [
    DishPrediction("pho", 0.7),
    DishPrediction("bun_bo_hue", 0.2),
    DishPrediction("hu_tieu", 0.1),
]


def upload_meal(client, monkeypatch, predictions, **fields):
    monkeypatch.setattr("photos.proposals.recognize_meal", lambda _: predictions)
    return upload_photo(client, kind="meal", **fields)


def test_likeliest_dish_is_proposed_with_two_alternatives(api_client, monkeypatch):
    parsed = upload_meal(api_client, monkeypatch, PREDICTIONS).json()["parsed"]

    assert [item["dishKey"] for item in parsed["items"]] == ["pho"]
    assert [item["dishKey"] for item in parsed["alternatives"]] == ["bun_bo_hue", "hu_tieu"]


def test_saving_the_card_creates_a_meal_with_source_photo(api_client, monkeypatch):
    (reply,) = upload_meal(api_client, monkeypatch, PREDICTIONS).json()["replies"]

    api_client.post(
        "/pending-records/save", {"records": [{"id": reply["pendingRecords"][0]["id"]}]}
    )

    assert (reply["assistantKey"], Meal.objects.get().source) == ("nutrition", "photo")


@pytest.mark.parametrize(
    ("sent_at", "expected_time"),
    [
        ("2027-01-12T19:30:00+07:00", "2027-01-12T12:30:00Z"),
        ("2027-02-01T19:30:00+07:00", "2027-01-13T01:00:00Z"),
    ],
)
@time_machine.travel("2027-01-13T01:00Z", tick=False)
def test_meal_time_is_sent_at_unless_that_is_in_the_future(
    user, monkeypatch, sent_at, expected_time
):
    response = upload_meal(SignedInClient(user), monkeypatch, PREDICTIONS, sentAt=sent_at)

    assert response.json()["parsed"]["eatenAt"] == expected_time


def test_unrecognized_meal_returns_422_and_uses_no_quota(api_client, user, monkeypatch):
    assert get_error(upload_meal(api_client, monkeypatch, [])) == (422, "meal_not_recognized")
    assert count_photos_today(user=user) == 0


def test_missing_backbone_has_its_own_code_and_is_logged(api_client, settings, tmp_path, caplog):
    settings.MEAL_BACKBONE_LOCATOR = "photos.meals.backbone.get_installed_backbone_path"
    settings.MODEL_DIRECTORY = str(tmp_path)

    response = upload_photo(api_client, kind="meal")

    assert get_error(response) == (422, "meal_recognition_unavailable")
    assert [item.levelname for item in caplog.records if item.name == "photos.proposals"] == [
        "ERROR"
    ]


def test_real_model_proposes_pho_for_a_drawn_noodle_soup(api_client):
    response = upload_photo(api_client, kind="meal", content=encode_image(draw_noodle_soup()))

    parsed = response.json()["parsed"]
    assert "pho" in [item["dishKey"] for item in parsed["items"] + parsed["alternatives"]]
