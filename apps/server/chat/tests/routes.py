from chat.prompts import build_assistant_offer
from messaging.models import Message
from messaging.services import append_assistant_message


def create_assistant_offer(*, user):
    message = Message.objects.create(
        user=user, role="user", text="phở 45k", time_zone=user.time_zone
    )
    return append_assistant_message(
        user=user,
        assistant_key="info",
        draft=build_assistant_offer("money"),
        skill="money.record",
        reply_to=message,
    )


ROW_FACTORIES = {"/messages/{id}": create_assistant_offer}
