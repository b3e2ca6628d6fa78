import unicodedata
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from nutrition.sentences.meals import parse_meals

NOW = datetime(2027, 1, 28, 20, 5, tzinfo=ZoneInfo("Asia/Ho_Chi_Minh"))


def list_items(text):
    meals = parse_meals(text, now=NOW, locale="vi")
    return [item for items in meals.items_by_time.values() for item in items]


def list_portions(text):
    return [(item["dish_key"], item["quantity"]) for item in list_items(text)]


def list_times(text, now=NOW):
    return [f"{time:%d %H:%M}" for time in parse_meals(text, now=now, locale="vi").items_by_time]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("nửa tô bún bò", [("bun_bo_hue", 0.5)]),
        ("ăn 1/2 ổ bánh mì", [("banh_mi", 0.5)]),
        ("ăn 2 chén rưỡi cơm", [("com_trang", 2.5)]),
        ("ăn 1 tô cơm", [("com_trang", 2)]),
        ("ăn hai bát phở gà", [("pho_ga", 2)]),
        ("ăn phở bò tô lớn", [("pho_bo", 1.3)]),
        ("ăn 300g ức gà", [("uc_ga", 2)]),
        ("ăn 2 củ khoai lang", [("khoai_lang", 2)]),
        ("ăn 10 con tôm hấp", [("tom_hap", 1.5)]),
        ("ăn 2 miếng pizza", [("banh_pizza", 0.5)]),
        ("ăn bánh xèo, ăn 2 cái", [("banh_xeo", 2)]),
        ("ăn phở không", [("pho", 1)]),
        ("a bowl of rice", [("com_trang", 1)]),
        ("ăn phở 45k", [("pho", 1)]),
        ("uống trà sữa 50% đường", [("tra_sua", 1)]),
    ],
)
def test_portion_is_converted_to_usual_servings(text, expected):
    assert list_portions(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "ăn 2 chén cơm với cá kho",
        "an 2 chen com voi ca kho",
        "ĂN 2 CHÉN CƠM + CÁ KHO 😋",
        unicodedata.normalize("NFD", "ăn 2 chén cơm, cá kho"),
        "I had two servings of rice and braised fish",
    ],
)
def test_spelling_does_not_change_the_dishes(text):
    assert list_portions(text) == [("com_trang", 2), ("ca_kho_to", 1)]


@pytest.mark.parametrize(
    "text", ["Lan ăn bún chả", "ăn bún chả ở quán Hương Liên", "đói quá, ăn bún chả với mẹ"]
)
def test_people_and_locations_are_not_dishes(text):
    assert list_portions(text) == [("bun_cha", 1)]


@pytest.mark.parametrize(
    "text",
    ["ăn phở không quẩy", "an pho khong an quay", "không ăn cơm mà ăn phở", "1 tô phở, 0 chén cơm"],
)
def test_negated_dish_is_left_out(text):
    assert list_portions(text) == [("pho", 1)]


@pytest.mark.parametrize("name", ["Bún sứa", "Tiết canh", "Lasagna"])
def test_unknown_dish_has_no_estimate(name):
    assert [(item["name"], item["kcal"]) for item in list_items(f"ăn {name}")] == [(name, None)]


def test_stated_kcal_replace_the_estimate():
    assert [item["kcal"] for item in list_items("ăn bún cá 380 calo và trà đá")] == [380, 2]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("vừa ăn phở", ["28 20:05"]),
        ("tối nay ăn phở", ["28 20:05"]),
        ("trưa ăn phở", ["28 12:00"]),
        ("tối qua ăn phở", ["27 19:00"]),
        ("6h30 sáng ăn phở", ["28 06:30"]),
        ("3h chiều ăn chè", ["28 15:00"]),
        ("sáng ăn phở, trưa ăn cơm, canh", ["28 07:00", "28 12:00"]),
        ("pho for breakfast, rice for lunch", ["28 07:00", "28 12:00"]),
    ],
)
def test_time_follows_the_sentence(text, expected):
    assert list_times(text) == expected


def test_evening_meal_sent_after_midnight_belongs_to_the_previous_day():
    assert list_times("tối ăn phở", NOW.replace(hour=0)) == ["27 19:00"]
