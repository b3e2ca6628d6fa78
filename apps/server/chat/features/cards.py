from cards.content import CardDeck, CardDefinition, DrawnCard
from cards.models import CardSpread
from cards.readings import format_card_name
from cards.selectors import find_named_card
from cards.serializers import CardDrawSerializer, localize_draw
from cards.services import get_or_create_draw
from chat.feature import ChatFeature, SkillRequest
from live.publishing import publish_change
from messaging.drafts import AttachmentSerializer, ReplyDraft
from routing.queries.cards import CardsQuery, parse_cards_query
from routing.skills import Skill


class CardDrawAttachmentSerializer(AttachmentSerializer):
    attachment_type = "cardDraw"

    draw = CardDrawSerializer(allow_null=True, help_text="Null for a link to the Cards screen.")


def handle_cards_draw(request: SkillRequest) -> list[ReplyDraft]:
    query = parse_cards_query(request.text)
    if query.is_history:
        attachment = CardDrawAttachmentSerializer.build_attachment(draw=None)
        return [ReplyDraft("cards.history", attachment=attachment)]
    if query.is_meaning:
        if definition := _find_card(request.text, query):
            return [_build_meaning_reply(definition, query, locale=request.user.locale)]
        if not query.mentions_own_draw:
            return [ReplyDraft("cards.unknown_card")]
    notices = [ReplyDraft("cards.no_advice")] if query.is_advice else []
    return [*notices, _build_draw_reply(request, query)]


def _build_draw_reply(request: SkillRequest, query: CardsQuery) -> ReplyDraft:
    spread = _select_spread(query)
    draw, is_created = get_or_create_draw(
        user=request.user, spread=spread, drawn_on=request.local_time.date()
    )
    if is_created:
        publish_change(user_id=request.user.id, resource="card-draws")
        key = "cards.drawn"
    elif query.is_redraw or (query.card_count and draw.spread != spread):
        key = "cards.redraw_needs_confirmation"
    else:
        key = "cards.already_drawn"
    localized_draw = localize_draw(draw, locale=request.user.locale)
    attachment = CardDrawAttachmentSerializer.build_attachment(draw=localized_draw)
    return ReplyDraft(key, {"reading": localized_draw["reading"]}, attachment=attachment)


def _select_spread(query: CardsQuery) -> CardSpread:
    if query.is_lenormand:
        return CardSpread.LENORMAND_THREE
    return CardSpread.TAROT_THREE if query.card_count == 3 else CardSpread.TAROT_ONE


def _find_card(text: str, query: CardsQuery) -> CardDefinition | None:
    tarot_card = None if query.is_lenormand else find_named_card(text=text, deck=CardDeck.TAROT)
    return tarot_card or find_named_card(text=text, deck=CardDeck.LENORMAND)


def _build_meaning_reply(
    definition: CardDefinition, query: CardsQuery, *, locale: str
) -> ReplyDraft:
    card = DrawnCard(definition, query.is_reversed and definition.reversed_meaning is not None)
    parameters = {
        "name": format_card_name(card, locale=locale),
        "theme": card.meaning.theme[locale],
        "reflection": card.meaning.reflection[locale],
    }
    return ReplyDraft("cards.meaning", parameters)


FEATURE = ChatFeature(
    skill_handlers={Skill.CARDS_DRAW: handle_cards_draw},
    attachment_types=[CardDrawAttachmentSerializer],
)
