"""The money.query skill."""

from dataclasses import replace

from chat.feature import ChatFeature, SkillRequest
from messaging.drafts import ReplyDraft
from money.questions import balances, serializers, transactions
from money.questions.scope import QuestionScope
from routing.queries.money import SINGLE_DIRECTION_TOPICS, Topic, parse_money_question
from routing.queries.money_periods import InvalidPeriodError
from routing.skills import Skill

BALANCE_ANSWERS = {
    Topic.BUDGETS: balances.answer_budgets,
    Topic.DEBTS: balances.answer_debts,
    Topic.SPLITS: balances.answer_splits,
}
TRANSACTION_ANSWERS = {
    Topic.AVERAGE: transactions.answer_average,
    Topic.BALANCE: transactions.answer_balance,
    Topic.LARGEST: transactions.answer_first_row,
    Topic.LATEST: transactions.answer_first_row,
    Topic.LIST: transactions.answer_list,
    Topic.PEAK_DAY: transactions.answer_peak,
    Topic.PEAK_MONTH: transactions.answer_peak,
    Topic.SMALLEST: transactions.answer_first_row,
    Topic.TOP_CATEGORY: transactions.answer_top_category,
    Topic.TOTAL: transactions.answer_total,
}


def handle_money_query(request: SkillRequest) -> list[ReplyDraft]:
    today = request.local_time.date()
    try:
        question = parse_money_question(request.text, today)
    except InvalidPeriodError:
        return [ReplyDraft("money_questions.invalid_period")]
    questions = [question]
    if question.direction is None and question.topic in SINGLE_DIRECTION_TOPICS:
        questions = [replace(question, direction="in"), replace(question, direction="out")]
    return [_answer_question(QuestionScope(request.user, item, today)) for item in questions]


def _answer_question(scope: QuestionScope) -> ReplyDraft:
    question = scope.question
    if question.topic is Topic.EXPORT:
        attachment = serializers.MoneyExportAttachmentSerializer.build_attachment()
        return scope.build_reply("export", attachment)
    if question.topic in BALANCE_ANSWERS:
        return BALANCE_ANSWERS[question.topic](scope)
    if question.period and question.baseline_period:
        return transactions.answer_comparison(scope, question.period, question.baseline_period)
    matches = transactions.find_matches(scope)
    if matches is None:
        is_amount_search = question.amount_condition and question.topic is not Topic.TOTAL
        return scope.build_reply("no_matching_amount" if is_amount_search else "no_transactions")
    return TRANSACTION_ANSWERS[question.topic](scope, matches)


FEATURE = ChatFeature(
    skill_handlers={Skill.MONEY_QUERY: handle_money_query},
    attachment_types=[
        serializers.MoneyBudgetsAttachmentSerializer,
        serializers.MoneyCategoriesAttachmentSerializer,
        serializers.MoneyDebtsAttachmentSerializer,
        serializers.MoneyExportAttachmentSerializer,
        serializers.MoneyPeriodsAttachmentSerializer,
        serializers.MoneySharesAttachmentSerializer,
        serializers.MoneyTransactionsAttachmentSerializer,
    ],
)
