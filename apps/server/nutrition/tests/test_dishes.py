from collections import Counter

from nutrition.dishes import load_dishes
from nutrition.proposals import propose_photo_meal
from nutrition.tests.test_sentences import NOW, list_portions
from nutrition.units import UNITS


def test_table_has_at_least_300_dishes():
    assert len(load_dishes()) >= 300


def test_every_dish_has_a_known_unit():
    assert {dish.unit for dish in load_dishes().values()} <= UNITS.keys()


def test_no_name_belongs_to_two_dishes():
    counts = Counter(
        name for dish in load_dishes().values() for name in {name.lower() for name in dish.names}
    )

    assert [name for name, count in counts.items() if count > 1] == []


def test_protein_supplies_no_more_than_the_energy_of_its_dish():
    assert [dish.key for dish in load_dishes().values() if dish.protein_g * 4 > dish.kcal] == []


def test_every_name_is_read_as_one_serving_of_its_dish():
    misread_names = [
        name
        for dish in load_dishes().values()
        for name in dish.names
        if list_portions(f"ăn {name}") != [(dish.key, 1)]
    ]

    assert misread_names == []


def test_photo_proposal_has_the_first_dish_and_its_alternatives(user):
    record = propose_photo_meal(["pho", "hu_tieu", "bun_rieu"], user=user, local_time=NOW)

    assert (record.kind, record.source, record.payload["total_kcal"]) == ("meal", "photo", 450)
    assert [item["name"] for item in record.payload["alternatives"]] == ["Hủ tiếu", "Bún riêu"]


def test_dish_names_follow_the_locale_of_the_user(api_client):
    api_client.patch("/me", {"locale": "en"})

    item = api_client.get("/dishes").json()["dishes"][1]["item"]

    assert (item["name"], item["unit"], item["kcal"]) == ("Beef pho", "bowl", 450)
