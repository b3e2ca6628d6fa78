from datetime import datetime
from uuid import uuid4

import pytest

from nutrition.tests.factories import MealFactory


def build_item(**fields):
    return {"dishKey": "pho_bo", "name": "Phở bò", "quantity": 1, "servingKcal": 450, **fields}


def post_meal(client, *items):
    body = {"id": str(uuid4()), "eatenAt": "2027-01-05T07:30:00+07:00", "items": list(items)}
    return client.post("/meals", body)


def test_server_computes_the_estimates_of_a_known_dish(api_client):
    meal = post_meal(api_client, build_item(quantity=1.5, servingKcal=1, kcal=1)).json()

    assert (meal["totalKcal"], meal["items"][0]["proteinG"]) == (675, 39)


def test_custom_dish_uses_the_given_kcal(api_client):
    response = post_meal(api_client, build_item(dishKey=None, quantity=2, servingKcal=380))

    assert response.json()["totalKcal"] == 760


@pytest.mark.parametrize("quantity", [0, -1, 51, "NaN", "inf", "hai"])
def test_invalid_quantity_returns_400(api_client, quantity):
    assert post_meal(api_client, build_item(quantity=quantity)).status_code == 400


def test_meal_without_a_dish_returns_400(api_client):
    assert post_meal(api_client).status_code == 400


def test_patch_replaces_the_items(api_client, user):
    meal = MealFactory(user=user)

    api_client.patch(f"/meals/{meal.id}", {"items": [build_item(dishKey="bun_cha")]})

    assert api_client.get(f"/meals/{meal.id}").json()["totalKcal"] == 600


def test_patch_with_a_partial_item_returns_400(api_client, user):
    meal = MealFactory(user=user)

    assert api_client.patch(f"/meals/{meal.id}", {"items": [{"quantity": 2}]}).status_code == 400


def test_week_groups_meals_by_the_local_date_of_the_user(api_client, user, other_user):
    for time in ("2026-12-31T23:59", "2027-01-01T00:00", "2027-01-07T23:59", "2027-01-08T00:00"):
        MealFactory(user=user, eaten_at=datetime.fromisoformat(f"{time}+07:00"))
    MealFactory(user=other_user, eaten_at=datetime.fromisoformat("2027-01-03T12:00+07:00"))

    week = api_client.get("/meals/week?until=2027-01-07").json()

    assert [day["totalKcal"] for day in week["days"]] == [450, 0, 0, 0, 0, 0, 450]


def test_average_excludes_days_without_a_meal(api_client, user):
    MealFactory.create_batch(2, user=user)

    assert api_client.get("/meals/week").json()["averageKcal"] == 900
