from money.tests.factories import TransactionFactory
from photos.tests.factories import PhotoUploadFactory


def test_usage_counts_only_the_users_rows(api_client, user, other_user):
    for owner in (user, other_user):
        TransactionFactory.create_batch(2, user=owner)
        PhotoUploadFactory(user=owner)

    assert api_client.get("/me/usage").json() == {
        "transactionCount": 2,
        "transactionLimit": 1000,
        "photosToday": 1,
        "photoLimit": 1,
    }
