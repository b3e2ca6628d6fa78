from datetime import datetime

from routing.context import RoutingContext
from routing.money.transactions import extract_transactions
from routing.sentence import Sentence

# A Wednesday.
NOW = datetime.fromisoformat("2027-01-13T10:00+07:00")


def extract_from_text(text, **context_fields):
    return extract_transactions(Sentence(text), RoutingContext(**{"now": NOW, **context_fields}))


def extract_field(text, field_name):
    return [getattr(record, field_name) for record in extract_from_text(text).records]
