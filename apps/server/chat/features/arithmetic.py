from rest_framework import serializers

from chat.feature import ChatFeature, SkillRequest
from messaging.drafts import AttachmentSerializer, ReplyDraft
from routing.kinds.arithmetic import MAX_EXPRESSION_LENGTH, extract_expression, is_date_or_time
from routing.skills import Skill


class ArithmeticAttachmentSerializer(AttachmentSerializer):
    attachment_type = "arithmetic"

    expression = serializers.CharField(
        max_length=MAX_EXPRESSION_LENGTH,
        help_text='Decimals and + - * / ^ % √ ( ), separated by spaces: "1200.5 / 4". '
        "The device evaluates it.",
    )


def handle_arithmetic(request: SkillRequest) -> list[ReplyDraft]:
    if request.context.selected_skill is None and is_date_or_time(request.text):
        return [ReplyDraft("arithmetic.ambiguous")]
    expression = extract_expression(request.text)
    if expression is None:
        return [ReplyDraft("arithmetic.unreadable")]
    attachment = ArithmeticAttachmentSerializer.build_attachment(expression=expression)
    return [ReplyDraft("arithmetic.result", attachment=attachment)]


FEATURE = ChatFeature(
    skill_handlers={Skill.ARITHMETIC: handle_arithmetic},
    attachment_types=[ArithmeticAttachmentSerializer],
)
