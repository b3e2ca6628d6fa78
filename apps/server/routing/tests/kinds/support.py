from datetime import datetime

from routing.context import RoutingContext
from routing.kinds import extract_records

# A Wednesday.
CONTEXT = RoutingContext(now=datetime.fromisoformat("2027-01-13T10:00+07:00"))


def extract_record(skill, text, context=CONTEXT):
    records, problem = extract_records(skill, text, context)
    assert problem is None
    (record,) = records
    return record


def extract_problem(skill, text):
    records, problem = extract_records(skill, text, CONTEXT)
    assert records == ()
    return problem
