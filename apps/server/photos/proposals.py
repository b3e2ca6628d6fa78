"""Turns an image into the reply that carries its confirm card."""

import logging
from collections import Counter
from dataclasses import asdict, dataclass, replace
from datetime import datetime

from PIL import Image

from accounts.models import AssistantKey, User
from chat.features.photos import ReceiptAttachmentSerializer
from chat.features.transactions import TRANSACTION_KIND
from messaging.drafts import JsonObject, ReplyDraft
from messaging.formatting import format_amount
from money.transactions.selectors import get_learned_categories
from nutrition.proposals import propose_photo_meal
from photos.errors import (
    MealNotRecognizedError,
    MealRecognitionUnavailableError,
    ReceiptUnreadableError,
)
from photos.meals import BackboneUnavailableError, recognize_meal
from photos.receipts.ocr import recognize_text
from photos.receipts.parser import Receipt, parse_receipt
from photos.serializers import ParsedReceiptSerializer
from routing.money.categories import DEFAULT_CATEGORY, find_category
from routing.records import TransactionRecord
from routing.sentence import Sentence
from routing.skills import Skill
from routing.text import build_item_key

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Proposal:
    skill: Skill
    draft: ReplyDraft
    # The `parsed` field of the response.
    parsed: JsonObject


def propose_receipt(image: Image.Image, user: User, local_time: datetime) -> Proposal:
    receipt = parse_receipt(recognize_text(image), today=local_time.date())
    if receipt is None:
        raise ReceiptUnreadableError
    note = receipt.merchant or ", ".join(item.name for item in receipt.items[:3])
    record = TransactionRecord(
        amount=receipt.total,
        direction="out",
        category=get_learned_categories(user=user).get(build_item_key(note))
        or _choose_category(receipt),
        note=note,
        occurred_on=receipt.date or local_time.date(),
    )
    parsed = dict(ParsedReceiptSerializer(asdict(receipt)).data)
    draft = ReplyDraft(
        _select_receipt_reply_key(receipt),
        {"amount": format_amount(receipt.total, locale=user.locale)},
        records=[replace(TRANSACTION_KIND.propose_record(record), source="photo")],
        attachment=ReceiptAttachmentSerializer.build_attachment(**parsed),
        assistant_key=AssistantKey.MONEY,
    )
    return Proposal(Skill.MONEY_RECORD, draft, parsed)


def propose_meal(image: Image.Image, user: User, local_time: datetime) -> Proposal:
    try:
        predictions = recognize_meal(image)
    except BackboneUnavailableError as error:
        logger.error("Meal recognition is unavailable: %s", error)
        raise MealRecognitionUnavailableError from error
    if not predictions:
        raise MealNotRecognizedError
    dish_keys = [prediction.dish_key for prediction in predictions]
    record = propose_photo_meal(dish_keys, user=user, local_time=local_time)
    draft = ReplyDraft(
        "nutrition.photo_meal",
        {"dish": record.payload["items"][0]["name"]},
        records=[record],
        assistant_key=AssistantKey.NUTRITION,
    )
    return Proposal(Skill.NUTRITION_RECORD, draft, record.payload)


def _choose_category(receipt: Receipt) -> str:
    """Return the category on which most was spent, or else the one that the merchant names."""
    amounts_by_category: Counter[str] = Counter()
    for item in receipt.items:
        if category := _find_category(item.name):
            amounts_by_category[category] += item.amount
    if amounts_by_category:
        return amounts_by_category.most_common(1)[0][0]
    return _find_category(receipt.merchant or "") or DEFAULT_CATEGORY


def _find_category(text: str) -> str | None:
    sentence = Sentence(text)
    return find_category(sentence, [sentence.span])


def _select_receipt_reply_key(receipt: Receipt) -> str:
    if receipt.is_total_uncertain:
        return "photos.uncertain_receipt"
    return "photos.receipt" if receipt.date else "photos.receipt_without_date"
