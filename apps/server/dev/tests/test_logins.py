import pytest

from dev import logins


def test_example_test_address_signs_in_with_fixed_code(anonymous_client):
    anonymous_client.post("/auth/code", {"email": "Lan@Example.test"})

    response = anonymous_client.post(
        "/auth/verify", {"email": "lan@example.test", "code": "000000"}
    )

    assert response.status_code == 200


@pytest.mark.parametrize("email", ["lan@example.com", "lan@notexample.test"])
def test_other_addresses_get_random_codes(email):
    assert len({logins.generate_code(email) for _ in range(5)}) > 1
