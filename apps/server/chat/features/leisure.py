"""The leisure.film and leisure.book skills."""

from functools import partial

from rest_framework import serializers

from chat.feature import ChatFeature, SkillRequest
from leisure.phrases import find_named_genre
from leisure.sentences import extract_query
from leisure.works import Catalog
from messaging.drafts import AttachmentSerializer, ReplyDraft
from routing.skills import Skill


class CatalogSearchAttachmentSerializer(AttachmentSerializer):
    """A search that the app runs, so that a slow source does not delay the reply."""

    attachment_type = "catalogSearch"

    catalog = serializers.ChoiceField(Catalog.choices)
    query = serializers.CharField(allow_blank=True)


def handle_catalog_request(catalog: Catalog, request: SkillRequest) -> list[ReplyDraft]:
    query = extract_query(request.text, request.user.locale)
    is_suggestion = not query or find_named_genre(query)
    return [
        ReplyDraft(
            f"leisure.{catalog}_suggested" if is_suggestion else "leisure.searched",
            {"query": query},
            attachment=CatalogSearchAttachmentSerializer.build_attachment(
                catalog=catalog, query=query
            ),
        )
    ]


FEATURE = ChatFeature(
    skill_handlers={
        Skill.LEISURE_FILM: partial(handle_catalog_request, Catalog.FILMS),
        Skill.LEISURE_BOOK: partial(handle_catalog_request, Catalog.BOOKS),
    },
    attachment_types=[CatalogSearchAttachmentSerializer],
)
