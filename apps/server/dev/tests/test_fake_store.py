import pytest

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def run_tasks_inline(settings):
    settings.CELERY_TASK_ALWAYS_EAGER = True


def buy_plan(client, user, **fields):
    body = {"billingAccountId": str(user.billing_account_id), "plan": "monthly", **fields}
    receipt = client.post("/dev/store/purchases", body).json()["receipt"]
    client.post("/subscription/verify", {"platform": "ios", "receipt": receipt})
    return receipt


def test_simulated_purchase_raises_the_limits(api_client, user):
    buy_plan(api_client, user, platform="android")

    usage = api_client.get("/me/usage").json()

    assert (usage["transactionLimit"], usage["photoLimit"]) == (None, 15)


def test_pending_purchase_grants_premium_when_approved(api_client, user):
    receipt = buy_plan(api_client, user, isPending=True)
    assert api_client.get("/me").json()["tier"] == "free"

    api_client.post(f"/dev/store/purchases/{receipt}/events", {"event": "approve"})

    assert api_client.get("/me").json()["tier"] == "premium"


@pytest.mark.parametrize(
    ("event", "expected_status", "expected_plan", "expected_tier"),
    [
        ("renew", "active", "monthly", "premium"),
        ("cancel_renewal", "active", "monthly", "premium"),
        ("upgrade", "active", "yearly", "premium"),
        ("payment_problem", "grace_period", "monthly", "premium"),
        ("hold", "billing_retry", "monthly", "free"),
        ("pause", "paused", "monthly", "free"),
        ("expire", "expired", "monthly", "free"),
        ("refund", "revoked", "monthly", "free"),
    ],
)
def test_simulated_event_changes_the_entitlement(
    api_client, user, event, expected_status, expected_plan, expected_tier
):
    receipt = buy_plan(api_client, user)

    api_client.post(f"/dev/store/purchases/{receipt}/events", {"event": event})

    entitlement = api_client.get("/subscription").json()
    assert (entitlement["status"], entitlement["plan"]) == (expected_status, expected_plan)
    assert api_client.get("/me").json()["tier"] == expected_tier


def test_seeding_route_ignores_the_transaction_limit(api_client):
    api_client.post("/dev/transactions", {"count": 1001})

    assert api_client.get("/me/usage").json()["transactionCount"] == 1001
