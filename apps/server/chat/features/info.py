"""The info skills. The app fills each card from a GET, so a slow source cannot delay a reply."""

from dataclasses import asdict

from rest_framework import serializers

from chat.feature import ChatFeature, SkillRequest
from info.digest.articles import NewsTopic
from info.models import MarketKind
from info.weather.cities import find_city
from messaging.drafts import AttachmentSerializer, ReplyDraft
from routing.queries.info import (
    names_foreign_place,
    parse_exchange_question,
    parse_forecast_days,
    parse_gold_question,
    parse_news_topics,
)
from routing.skills import Skill


class MarketAttachmentSerializer(AttachmentSerializer):
    attachment_type = "market"

    kind = serializers.ChoiceField(MarketKind.choices)
    codes = serializers.ListField(child=serializers.CharField(), help_text="The quotes asked for.")
    quantity = serializers.FloatField(allow_null=True, help_text="Units of the first quote.")
    dong_amount = serializers.IntegerField(allow_null=True, help_text="A sum to convert to units.")


class WeatherAttachmentSerializer(AttachmentSerializer):
    attachment_type = "weather"

    city_id = serializers.CharField(allow_null=True, help_text="Null for the user's own city.")
    dates = serializers.ListField(child=serializers.DateField(), help_text="The days asked for.")


class DigestAttachmentSerializer(AttachmentSerializer):
    attachment_type = "digest"

    topics = serializers.ListField(
        child=serializers.ChoiceField(NewsTopic.choices), help_text="Empty for the user's own."
    )


def handle_info_gold(request: SkillRequest) -> list[ReplyDraft]:
    fields = asdict(parse_gold_question(request.text))
    attachment = MarketAttachmentSerializer.build_attachment(kind=MarketKind.GOLD, **fields)
    return [ReplyDraft("info.gold", attachment=attachment)]


def handle_info_fx(request: SkillRequest) -> list[ReplyDraft]:
    fields = asdict(parse_exchange_question(request.text))
    attachment = MarketAttachmentSerializer.build_attachment(kind=MarketKind.FX, **fields)
    return [ReplyDraft("info.fx", attachment=attachment)]


def handle_info_weather(request: SkillRequest) -> list[ReplyDraft]:
    city = find_city(request.text)
    if city is None and names_foreign_place(request.text):
        return [ReplyDraft("info.foreign_weather")]
    attachment = WeatherAttachmentSerializer.build_attachment(
        city_id=city.id if city else None,
        dates=parse_forecast_days(request.text, request.local_time.date()),
    )
    if city is None:
        return [ReplyDraft("info.own_city_weather", attachment=attachment)]
    return [ReplyDraft("info.weather", {"city": city.name}, attachment=attachment)]


def handle_info_digest(request: SkillRequest) -> list[ReplyDraft]:
    attachment = DigestAttachmentSerializer.build_attachment(topics=parse_news_topics(request.text))
    return [ReplyDraft("info.digest", attachment=attachment)]


FEATURE = ChatFeature(
    skill_handlers={
        Skill.INFO_GOLD: handle_info_gold,
        Skill.INFO_FX: handle_info_fx,
        Skill.INFO_WEATHER: handle_info_weather,
        Skill.INFO_DIGEST: handle_info_digest,
    },
    attachment_types=[
        MarketAttachmentSerializer,
        WeatherAttachmentSerializer,
        DigestAttachmentSerializer,
    ],
)
