"""Replies to a money sentence from which routing could extract no record."""

from collections.abc import Mapping

from chat.feature import SkillRequest
from messaging.drafts import ReplyDraft
from routing.context import Problem
from routing.money.follow_ups import complete_text
from routing.sentence import Sentence


def build_problem_reply(
    request: SkillRequest, *, reply_keys: Mapping[Problem, str], missing_amount_key: str
) -> ReplyDraft:
    """Return the reply that reply_keys has for the problem, or else ask for the amount in đồng."""
    problem = request.result.problem
    if problem and problem in reply_keys:
        return ReplyDraft(reply_keys[problem])
    # The message may itself answer a question, and then the item is in the earlier sentence.
    text = complete_text(Sentence(request.text), request.context) or request.text
    if problem is Problem.FOREIGN_CURRENCY:
        return ReplyDraft("transactions.foreign_currency", incomplete_text=text)
    return ReplyDraft(missing_amount_key, incomplete_text=text)
