"""A request body that succeeds, for each operation that needs one."""

from io import BytesIO
from uuid import uuid4

from django.utils import timezone

from accounts.sessions import create_session, issue_tokens
from accounts.tests.clients import SignedInClient
from chat.tests.api import get_reply, post_save
from dev.logins import TEST_LOGIN_CODE
from dev.stores.simulation import create_purchase
from money.tests.factories import DebtFactory, build_transaction_payload
from photos.services import create_photo
from photos.tasks import run_photo_analysis
from photos.tests.images import draw_receipt, encode_image

# The bodies are valid at this time, which is 09:00 in Vietnam.
EXAMPLE_TIME = "2027-01-28T02:00:00Z"
EXAMPLE_DATE = "2027-01-28"
EXAMPLE_ID = "6f1c2b1e-8a53-4c0e-9d47-2f6b7a90c3d5"
EXAMPLE_EMAIL = "lan@example.test"
MESSAGE = {"id": EXAMPLE_ID, "text": "phở 45k", "sentAt": EXAMPLE_TIME}
OCCURRENCE = {"dueDate": EXAMPLE_DATE, "dueTime": "20:00"}

CONSTANT_BODIES = {
    "POST /anniversaries": {
        "id": EXAMPLE_ID,
        "name": "Giỗ ông nội",
        "lunarDay": 15,
        "lunarMonth": 7,
        "leapMonth": False,
        "leadDays": 3,
    },
    "POST /auth/code": {"email": EXAMPLE_EMAIL},
    "POST /budgets": {
        "id": EXAMPLE_ID,
        "category": "food",
        "monthlyLimit": 3_000_000,
        "month": "2027-01",
    },
    "POST /card-draws": {"spread": "tarot_three"},
    "POST /debts": {
        "id": EXAMPLE_ID,
        "counterparty": "Minh",
        "amount": 500_000,
        "direction": "owed",
        "dueOn": None,
    },
    "POST /device-exchanges": {
        **MESSAGE,
        "text": "12*35+7",
        "reply": {
            "id": "0b9f6a52-5f0c-4d0e-9a56-0c6f3a1f2b7d",
            "assistantKey": "money",
            "skill": "arithmetic",
            "text": "427",
            "expression": "happy",
        },
    },
    "PUT /game-save": {
        "moveCount": 10,
        "coins": 120,
        "level": 1,
        "inventory": {"daisy": 4, "rose": 2, "tulip": 0, "lotus": 0, "apricot": 0, "orchid": 0},
        "progress": "{}",
    },
    "POST /journal-entries/{id}/edit": {"text": "Trời mưa.", "baseVersion": 1},
    "POST /journal-entries/append": {"id": EXAMPLE_ID, "date": EXAMPLE_DATE, "text": "Trời đẹp."},
    "PUT /me/assistants": {"assistantKeys": ["money"]},
    "POST /meals": {
        "id": EXAMPLE_ID,
        "eatenAt": EXAMPLE_TIME,
        "items": [{"dishKey": "pho_bo", "name": "Phở bò", "quantity": 1, "servingKcal": 450}],
    },
    "POST /messages": MESSAGE,
    "POST /messages/{id}/reroute": {"id": EXAMPLE_ID},
    "POST /reminders": {"id": EXAMPLE_ID, "text": "Gọi mẹ", "repeat": "none", **OCCURRENCE},
    "POST /reminders/{id}/fire": OCCURRENCE,
    "POST /splits": {
        "id": EXAMPLE_ID,
        "title": "Lẩu",
        "total": 100_000,
        "mode": "equal",
        "payerIndex": 0,
        "members": [
            {"name": "An", "share": 50_000, "paid": True},
            {"name": "Hà", "share": 50_000, "paid": False},
        ],
    },
    "POST /splits/{id}/payment": {"memberIndex": 1, "paid": True},
    "POST /transactions": build_transaction_payload(id=EXAMPLE_ID),
    "PUT /vocabulary/settings": {"level": "advanced"},
}


def create_sign_in_body(user):
    SignedInClient(user).post("/auth/code", {"email": EXAMPLE_EMAIL})
    return {"email": EXAMPLE_EMAIL, "code": TEST_LOGIN_CODE}


def create_refresh_token_body(user):
    return {"refreshToken": issue_tokens(session=create_session(user=user)).refresh_token}


def create_repayment_body(user):
    debt = DebtFactory(user=user)
    return {"id": EXAMPLE_ID, "debtId": str(debt.id), "amount": 1_000, "paidOn": EXAMPLE_DATE}


def propose_record(user):
    [record] = get_reply(SignedInClient(user), MESSAGE["text"])["pendingRecords"]
    return record


def create_undo_body(user):
    record = propose_record(user)
    post_save(SignedInClient(user), [record])
    return {"ids": [record["id"]]}


def create_analyzed_photo_body(user):
    file = BytesIO(encode_image(draw_receipt()))
    photo = create_photo(
        user=user, photo_id=uuid4(), kind="receipt", sent_at=timezone.now(), file=file
    )
    run_photo_analysis(str(photo.id))
    return {"id": str(photo.id)}


def create_receipt_body(user):
    purchase = create_purchase(
        billing_account_id=user.billing_account_id, plan="monthly", platform="ios", is_pending=False
    )
    return {"platform": "ios", "receipt": purchase.key.store_id}


def create_answer_body(user):
    word = SignedInClient(user).get("/vocabulary/lesson").json()["words"][0]
    return {"id": EXAMPLE_ID, "wordId": word["id"], "isKnown": True, "answeredAt": EXAMPLE_TIME}


# Each creates the state that its body refers to.
BODY_FACTORIES = {
    "POST /auth/logout": create_refresh_token_body,
    "POST /auth/refresh": create_refresh_token_body,
    "POST /auth/verify": create_sign_in_body,
    "POST /debt-repayments": create_repayment_body,
    "POST /pending-records/cancel": lambda user: {"ids": [propose_record(user)["id"]]},
    "POST /pending-records/save": lambda user: {"records": [{"id": propose_record(user)["id"]}]},
    "POST /pending-records/undo": create_undo_body,
    "POST /photos": create_analyzed_photo_body,
    "POST /subscription/verify": create_receipt_body,
    "POST /vocabulary/answers": create_answer_body,
}


def create_example_body(operation, *, user):
    """Return an empty body for an operation without an entry, which suffices for a PATCH."""
    if create_body := BODY_FACTORIES.get(str(operation)):
        return create_body(user)
    return CONSTANT_BODIES.get(str(operation), {})
