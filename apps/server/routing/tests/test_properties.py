from hypothesis import given, settings
from hypothesis import strategies as st

from routing.context import RoutingContext
from routing.lexicon import load_phrase_lists
from routing.records import TransactionRecord
from routing.router import route_message
from routing.spelling import CUE_FILE_NAMES
from routing.tests.money_helpers import NOW, extract_field
from routing.text import fold_text

DIGIT_WORDS = ("không", "một", "hai", "ba", "bốn", "năm", "sáu", "bảy", "tám", "chín")
SCALE_WORDS = ((10**9, "tỷ"), (10**6, "triệu"), (1000, "nghìn"), (1, "đồng"))
OPEN_RECORD = TransactionRecord(45_000, "out", "food", "Phở", NOW.date())

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=300)
amounts = st.builds(
    lambda digits, exponent: digits * 10**exponent, st.integers(10, 999_999), st.integers(2, 6)
)
cue_phrases = [
    phrase.removeprefix("=")
    for file_name in CUE_FILE_NAMES
    for phrases in load_phrase_lists(file_name).values()
    for phrase in phrases[:4]
]
fragments = st.one_of(
    st.sampled_from(cue_phrases),
    st.from_regex(r"[0-9]{1,4}([.,/:-][0-9]{1,4}){0,2}(k|tr|đ|%)?", fullmatch=True),
    st.sampled_from([",", "\n", "phở", "45k", "2tr"]),
)


def spell_group(value, *, is_leading):
    hundreds, tens, units = value // 100, value // 10 % 10, value % 10
    words = [DIGIT_WORDS[hundreds], "trăm"] if hundreds or not is_leading else []
    if tens:
        words += ["mười"] if tens == 1 else [DIGIT_WORDS[tens], "mươi"]
    elif units and words:
        words.append("linh")
    if units == 5 and tens:
        words.append("lăm")
    elif units == 1 and tens > 1:
        words.append("mốt")
    elif units:
        words.append(DIGIT_WORDS[units])
    return words


def spell_amount(amount):
    words = []
    for scale, scale_word in SCALE_WORDS:
        if group := amount // scale % 1000:
            words += [*spell_group(group, is_leading=not words), scale_word]
    return " ".join(words)


def list_written_forms(amount):
    forms = [f"{amount}đ", spell_amount(amount)]
    forms += [f"{amount:,} VND".replace(",", separator) for separator in ",. "]
    for scale, suffix in ((1000, "k"), (10**6, "tr"), (10**6, " triệu "), (10**9, " tỷ ")):
        whole, rest = divmod(amount, scale)
        fraction = f"{rest:0{len(str(scale)) - 1}}".rstrip("0")
        if 0 < whole < 1000 and len(fraction) <= 3:
            forms += [f"{whole}{suffix}{fraction}", f"{whole},{fraction or 0}{suffix}"]
    return forms


@seeded
@given(amounts)
def test_every_written_form_parses_back(amount):
    for form in list_written_forms(amount):
        text = f"mua áo hết {form}"
        assert extract_field(text, "amount") == [amount], text
        assert extract_field(fold_text(text), "amount") == [amount], text


@seeded
@given(st.one_of(st.text(), st.lists(fragments, max_size=14).map(" ".join)))
def test_any_text_gives_only_valid_transactions(text):
    contexts = [
        RoutingContext(NOW),
        RoutingContext(NOW, open_records=(OPEN_RECORD,)),
        RoutingContext(NOW, incomplete_text="đổ xăng"),
    ]

    records = [record for context in contexts for record in route_message(text, context).records]

    assert all(1 <= record.amount <= 10**12 for record in records if record.kind == "transaction")
