"""The leisure.game skill."""

from chat.feature import ChatFeature, SkillRequest
from messaging.drafts import AttachmentSerializer, ReplyDraft
from routing.skills import Skill


class GameLinkAttachmentSerializer(AttachmentSerializer):
    """A button that opens the flower shop."""

    attachment_type = "gameLink"


def handle_game_request(request: SkillRequest) -> list[ReplyDraft]:
    attachment = GameLinkAttachmentSerializer.build_attachment()
    return [ReplyDraft("game.invited", attachment=attachment)]


FEATURE = ChatFeature(
    skill_handlers={Skill.LEISURE_GAME: handle_game_request},
    attachment_types=[GameLinkAttachmentSerializer],
)
