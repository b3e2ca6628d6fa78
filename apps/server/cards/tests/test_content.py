import re
import unicodedata
from uuid import UUID

import pytest

from cards.content import CardDeck, DrawnCard, load_deck
from cards.models import CardDraw, CardSpread
from cards.readings import build_reading, format_card_name, format_reading, load_templates
from messaging.catalogue import load_catalogue
from messaging.tests.test_tone import find_judging_words

PREDICTION_OR_ADVICE_TERM = re.compile(
    r"\b(sẽ|chắc chắn|định mệnh|số phận|tiền|đầu tư|bệnh|thuốc|luật|kiện tụng"
    r"|will|destiny|fate|money|invest|illness|doctor|medicine|lawyer|lawsuit)\b"
)


def list_oriented_cards(deck):
    definitions = load_deck(deck).values()
    return [DrawnCard(card) for card in definitions] + [
        DrawnCard(card, is_reversed=True) for card in definitions if card.reversed_meaning
    ]


def list_texts(locale):
    meanings = [card.meaning for deck in CardDeck for card in list_oriented_cards(deck)]
    return [text[locale] for meaning in meanings for text in (meaning.theme, meaning.reflection)]


def count_words(text):
    return len(text.split())


@pytest.mark.parametrize(
    ("deck", "card_count", "meaning_count"), [("tarot", 78, 156), ("lenormand", 36, 36)]
)
def test_deck_is_complete(deck, card_count, meaning_count):
    assert len(load_deck(deck)) == card_count
    assert len(list_oriented_cards(deck)) == meaning_count


@pytest.mark.parametrize("locale", ["vi", "en"])
class TestLocale:
    @pytest.mark.parametrize(("deck", "expected_count"), [("tarot", 78), ("lenormand", 36)])
    def test_every_card_has_its_own_name(self, locale, deck, expected_count):
        names = {card.name[locale] for card in load_deck(deck).values()}

        assert len(names - {""}) == expected_count

    def test_every_meaning_has_its_own_theme_and_reflection(self, locale):
        assert len(set(list_texts(locale)) - {""}) == 384

    def test_text_is_in_nfc(self, locale):
        assert unicodedata.is_normalized("NFC", " ".join(list_texts(locale)))

    def test_text_has_no_prediction_or_advice_term(self, locale):
        assert PREDICTION_OR_ADVICE_TERM.findall(" ".join(list_texts(locale)).lower()) == []

    def test_text_has_no_judging_word(self, locale):
        assert find_judging_words(" ".join(list_texts(locale))) == []

    @pytest.mark.parametrize("spread", CardSpread)
    def test_longest_chat_reply_is_under_120_words(self, locale, spread):
        cards = list_oriented_cards(spread.deck)
        longest_card = max(
            cards,
            key=lambda card: count_words(
                f"{format_card_name(card, locale=locale)} {card.meaning.theme[locale]}"
            ),
        )
        # The reflection comes from the last card in Tarot and the middle card in Lenormand.
        readings = [
            format_reading(template, combination[-spread.card_count :], locale=locale)
            for template in load_templates()[spread][locale]
            for card in cards
            for combination in (
                [longest_card, longest_card, card],
                [longest_card, card, longest_card],
            )
        ]
        replies = [
            template.format(assistant="Mun", reading=max(readings, key=count_words))
            for name in ("drawn", "already_drawn", "redraw_needs_confirmation")
            for template in load_catalogue()[f"cards.{name}"].list_templates(locale, "cards")
        ]

        assert max(map(count_words, replies)) < 120


def build_draw(spread, keys, reversed_key=None):
    cards = [{"key": key, "reversed": key == reversed_key} for key in keys]
    return CardDraw(id=UUID(int=0), deck=spread.deck, spread=spread, cards=cards)


def test_tarot_reading_relates_each_card_to_its_position():
    draw = build_draw(CardSpread.TAROT_THREE, ["star", "three-of-cups", "sun"], "star")

    assert build_reading(draw, locale="en") == (
        "Looking back, The Star (reversed) recalls hope behind clouds. For the present, Three of "
        "Cups speaks of good times with friends. From there, The Sun invites you to consider "
        "unguarded joy.\n\nJoy needs no grand reason. What last made you laugh out loud?"
    )


def test_lenormand_reading_relates_the_middle_card_to_its_neighbours():
    draw = build_draw(CardSpread.LENORMAND_THREE, ["letter", "house", "heart"])

    assert build_reading(draw, locale="vi").startswith(
        "Ở giữa, Ngôi Nhà nói về mái nhà thân thuộc. Bên trái, Lá Thư gắn điều ấy với những điều "
        "muốn viết ra; bên phải, Trái Tim thêm vào tình thương."
    )
