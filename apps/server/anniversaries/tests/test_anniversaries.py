from uuid import uuid4

import pytest

from anniversaries.models import Anniversary
from anniversaries.tests.factories import AnniversaryFactory


def build_payload(**fields):
    return {
        "id": str(uuid4()),
        "name": "Giỗ ông nội",
        "lunarDay": 15,
        "lunarMonth": 7,
        "leapMonth": False,
        "leadDays": 3,
        **fields,
    }


def test_created_anniversary_is_listed(api_client):
    payload = build_payload(lunarDay=30, leapMonth=True)

    api_client.post("/anniversaries", payload)

    assert api_client.get("/anniversaries").json()["results"] == [payload]


def test_repeated_create_stores_one_row(api_client):
    payload = build_payload()

    responses = [api_client.post("/anniversaries", payload) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert Anniversary.objects.count() == 1


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("name", "a" * 101),
        ("lunarDay", 0),
        ("lunarDay", 31),
        ("lunarMonth", 13),
        ("leadDays", -1),
        ("leadDays", 31),
    ],
)
def test_invalid_field_is_named_in_the_error(api_client, field_name, value):
    response = api_client.post("/anniversaries", build_payload(**{field_name: value}))

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field_name]


def test_update_changes_only_the_given_field(api_client, user):
    anniversary = AnniversaryFactory(user=user, leap_month=True)

    body = api_client.patch(f"/anniversaries/{anniversary.id}", {"leadDays": 7}).json()

    assert (body["leadDays"], body["leapMonth"]) == (7, True)


def test_list_omits_anniversaries_of_other_users(api_client, other_user):
    AnniversaryFactory(user=other_user)

    assert api_client.get("/anniversaries").json()["results"] == []
